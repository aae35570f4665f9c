import { AlphaType, ColorType, Skia, type SkSurface } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import { drawPage, type PageDrawing } from './usePageDrawing';

/** By size: one for the Reader's pages and one for the preview's. Making a surface costs a third of painting it. */
const surfaces = new LRUCache<string, SkSurface, { width: number; height: number }>({
  max: 2,
  memoMethod: (_key, _stale, { context }) => Skia.Surface.Make(context.width, context.height)!,
  dispose: (surface) => surface.dispose(),
});

/** Has Skia paint a page in memory, at `scale` pixels a dp. */
export function rasterise(drawing: PageDrawing, scale: number): ImageData {
  const size = {
    width: Math.max(1, Math.round(drawing.width * scale)),
    height: Math.max(1, Math.round(drawing.height * scale)),
  };
  const canvas = surfaces.memo(`${size.width}x${size.height}`, { context: size }).getCanvas();
  // The last page left its scale on this canvas.
  canvas.restoreToCount(1);
  canvas.save();
  canvas.scale(scale, scale);
  drawPage(canvas, drawing);
  const pixels = canvas.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  return new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), size.width, size.height);
}
