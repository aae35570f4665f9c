import { AlphaType, ColorType, Skia, type SkSurface } from '@shopify/react-native-skia';
import type { PageCanvasProps } from './usePageResources';

/** One for the Reader's pages and one for the preview's. Making a surface costs a third of painting it. */
const MOST_SURFACES = 2;
const surfaces = new Map<string, SkSurface>();

function surfaceOf(width: number, height: number): SkSurface {
  const key = `${width}x${height}`;
  const surface = surfaces.get(key) ?? Skia.Surface.Make(width, height)!;
  surfaces.delete(key);
  surfaces.set(key, surface);
  for (const [oldKey, old] of surfaces) {
    if (surfaces.size <= MOST_SURFACES) break;
    old.dispose();
    surfaces.delete(oldKey);
  }
  return surface;
}

/** Has Skia paint a page in memory, at `scale` pixels a dp. */
export function rasterise({ painter, page, width, height }: PageCanvasProps, scale: number): ImageData {
  const size = {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
  const canvas = surfaceOf(size.width, size.height).getCanvas();
  canvas.save();
  canvas.scale(scale, scale);
  painter.paint(canvas, page, width, height);
  canvas.restore();
  const pixels = canvas.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  return new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), size.width, size.height);
}
