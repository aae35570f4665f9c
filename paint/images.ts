import type { SkCanvas, SkData, SkImage } from '@shopify/react-native-skia';
import type { Region } from '../engine/layout/geometry';
import { Refusal } from '../engine/refusal';
import { inspectPicture } from '../engine/source/inspectPicture';
import type { PictureSize } from '../engine/source/textPart';
import { dataOf, LINEAR_FILTER, LINEAR_MIPMAP, type SkiaApi } from './skia';

/** More than a phone's screen shows. */
export const LONGEST_SIDE = 2560;

export function paintImage(skia: SkiaApi, canvas: SkCanvas, image: SkImage, region: Region): void {
  'worklet';
  const { x, y, width, height } = region;
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const paint = skia.Paint();
  canvas.drawImageRectOptions(image, source, { x, y, width, height }, LINEAR_FILTER, LINEAR_MIPMAP, paint);
  paint.dispose();
}

export function shrunkTo(longestSide: number, { width, height }: PictureSize): PictureSize {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Null if Skia cannot read the picture. Left encoded, Skia would decode it again at each drawing. */
export function decodeAtSize(skia: SkiaApi, data: SkData, size: PictureSize): SkImage | null {
  'worklet';
  const { width, height } = size;
  const encoded = skia.Image.MakeImageFromEncoded(data);
  if (!encoded) return null;
  const surface = skia.Surface.Make(width, height)!;
  surface.getCanvas().clear(skia.Color('transparent'));
  paintImage(skia, surface.getCanvas(), encoded, { x: 0, y: 0, width, height });
  const decoded = surface.makeImageSnapshot();
  surface.dispose();
  encoded.dispose();
  return decoded;
}

/** Decodes on this thread. Null if the picture cannot be drawn. */
export function decodePicture(skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  const size = inspectPicture(bytes);
  return size instanceof Refusal
    ? null
    : decodeAtSize(skia, dataOf(skia, bytes), shrunkTo(LONGEST_SIDE, size));
}
