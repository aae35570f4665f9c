import { memo, useLayoutEffect, useRef } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { rasterise } from './rasterise';
import { usePageResources, type PageCanvasProps } from './usePageResources';

/** Paints a page that is not shown, so that the next one finds its glyphs and its memory ready. */
export function rehearsePage(props: PageCanvasProps): void {
  rasterise(props, PixelRatio.get());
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
