import { createPicture, SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { drawPage, usePageDrawing, type PageDrawing } from './usePageDrawing';

const record = (drawing: PageDrawing): SkPicture =>
  createPicture((canvas) => drawPage(canvas, drawing), { width: drawing.width, height: drawing.height });

/** Records a page that is not shown, so that the next one finds its glyphs looked up and shaped. */
export function rehearsePage(drawing: PageDrawing): void {
  record(drawing).dispose();
}

/** Records the page once, so that sliding it costs the JavaScript thread nothing. */
export function PageCanvas(props: PageDrawing) {
  const drawing = usePageDrawing(props);
  const picture = useMemo(() => record(drawing), [drawing]);
  // It holds the page's decoded images, which the garbage collector cannot see. The view has its own reference.
  useEffect(() => () => picture.dispose(), [picture]);
  return <SkiaPictureView picture={picture} style={{ width: props.width, height: props.height }} />;
}
