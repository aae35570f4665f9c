import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { memo, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePageResources, type PageCanvasProps } from './usePageResources';

function rasterise({ painter, page, width, height }: PageCanvasProps, scale: number): ImageData {
  const size = {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
  const surface = Skia.Surface.Make(size.width, size.height)!;
  const canvas = surface.getCanvas();
  canvas.scale(scale, scale);
  painter.paint(canvas, page, width, height);
  const pixels = canvas.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  surface.dispose();
  return new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), size.width, size.height);
}

/** A page is still, so Skia paints it once in memory. That is quicker than starting WebGL, and works without it. */
export const PageCanvas = memo(function PageCanvas({ painter, page, width, height }: PageCanvasProps) {
  const element = useRef<HTMLCanvasElement>(null);
  const { scale } = useWindowDimensions();
  const loads = usePageResources(painter, page);
  useLayoutEffect(() => {
    const image = rasterise({ painter, page, width, height }, scale);
    const canvas = Object.assign(element.current!, { width: image.width, height: image.height });
    canvas.getContext('2d', { alpha: false })!.putImageData(image, 0, 0);
  }, [painter, page, width, height, scale, loads]);
  return <canvas ref={element} style={{ width, height, display: 'block' }} />;
});
