import { useLayoutEffect, useRef } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { rasterise } from './rasterise';
import { usePageDrawing, type PageDrawing } from './usePageDrawing';

/** Paints a page that is not shown, so that the next one finds its glyphs and its memory ready. */
export function rehearsePage(drawing: PageDrawing): void {
  rasterise(drawing, PixelRatio.get());
}

/** A page is still, so Skia paints it once in memory. That is quicker than starting WebGL, and works without it. */
export function PageCanvas(props: PageDrawing) {
  const element = useRef<HTMLCanvasElement>(null);
  const { scale } = useWindowDimensions();
  const drawing = usePageDrawing(props);
  useLayoutEffect(() => {
    const image = rasterise(drawing, scale);
    const canvas = Object.assign(element.current!, { width: image.width, height: image.height });
    canvas.getContext('2d', { alpha: false })!.putImageData(image, 0, 0);
  }, [drawing, scale]);
  return <canvas ref={element} style={{ width: props.width, height: props.height, display: 'block' }} />;
}
