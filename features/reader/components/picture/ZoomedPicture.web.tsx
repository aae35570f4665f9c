import { useCallback } from 'react';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { PICTURE_GROUND } from '@/paint/pagePainter';
import type { ZoomedPictureProps } from './ZoomedPicture';

/** A browser decodes the picture itself, and keeps it sharp at any scale with no need of WebGL. */
export function ZoomedPicture({ bytes, size, onError }: ZoomedPictureProps) {
  const show = useCallback(
    (element: HTMLImageElement) => {
      const url = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
      element.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [bytes],
  );
  const style = { ...size, background: PICTURE_GROUND, pointerEvents: 'none' } as const;
  return (
    <ResumableZoom extendGestures>
      <img ref={show} alt="" onError={onError} style={style} />
    </ResumableZoom>
  );
}
