import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Region } from '../engine/layout/geometry';
import { dataOf, LINEAR_FILTER, LINEAR_MIPMAP, type SkiaApi } from './skia';

/** More than a phone's screen shows. */
const LONGEST_SIDE = 2560;

export function paintImage(
  skia: SkiaApi,
  canvas: SkCanvas,
  image: SkImage,
  { x, y, width, height }: Region,
): void {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const paint = skia.Paint();
  canvas.drawImageRectOptions(image, source, { x, y, width, height }, LINEAR_FILTER, LINEAR_MIPMAP, paint);
  paint.dispose();
}

/** Null if the bytes are no picture. Skia would decode at each drawing, so this decodes once, to screen size. */
export function decodePicture(skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  const encoded = skia.Image.MakeImageFromEncoded(dataOf(skia, bytes));
  if (!encoded) return null;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(encoded.width(), encoded.height()));
  const [width, height] = [Math.ceil(encoded.width() * scale), Math.ceil(encoded.height() * scale)];
  const surface = skia.Surface.Make(width, height)!;
  surface.getCanvas().clear(skia.Color('transparent'));
  paintImage(skia, surface.getCanvas(), encoded, { x: 0, y: 0, width, height });
  const decoded = surface.makeImageSnapshot();
  surface.dispose();
  encoded.dispose();
  return decoded;
}
