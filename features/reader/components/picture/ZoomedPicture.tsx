import { Canvas, FilterMode, Group, Image, MipmapMode, Rect, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ResumableZoom, useTransformationState, type Size } from 'react-native-zoom-toolkit';
import { decodeInBackground } from '@/lib/reading/pictureDecoder';
import { PICTURE_GROUND } from '@/paint/pagePainter';

/** The largest texture that every phone's graphics chip takes. */
const LONGEST_SIDE = 4096;
/** Without mipmaps, a map that is shrunk to fit loses its thin lines. */
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

export interface ZoomedPictureProps {
  bytes: Uint8Array;
  /** Its size before any pinch. */
  size: Size<number>;
  onError(): void;
}

/** The gestures move an empty view, and the canvas draws the picture where that is, so that it stays sharp. */
export function ZoomedPicture({ bytes, size, onError }: ZoomedPictureProps) {
  const screen = useSafeAreaFrame();
  const { onUpdate, transform } = useTransformationState('common');
  const [image, setImage] = useState<SkImage | null>(null);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const decoding = decodeInBackground(bytes, LONGEST_SIDE);
    void decoding.then((decoded) => (decoded ? setImage(decoded) : fail()));
    return () => void decoding.then((decoded) => decoded?.dispose());
  }, [bytes]);

  const centre = { x: screen.width / 2, y: screen.height / 2 };
  const box = { x: centre.x - size.width / 2, y: centre.y - size.height / 2, ...size };
  return (
    <>
      <Canvas style={StyleSheet.absoluteFill}>
        {image && (
          <Group origin={centre} transform={transform}>
            <Rect {...box} color={PICTURE_GROUND} />
            <Image {...box} image={image} fit="fill" sampling={SAMPLING} />
          </Group>
        )}
      </Canvas>
      <ResumableZoom extendGestures onUpdate={onUpdate}>
        <View style={size} />
      </ResumableZoom>
    </>
  );
}
