import { createPicture, SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { usePageResources, type PageCanvasProps } from './usePageResources';

const record = ({ painter, page, width, height }: PageCanvasProps): SkPicture =>
  createPicture((canvas) => painter.paint(canvas, page, width, height), { width, height });

/** Records a page that is not shown, so that the next one finds its glyphs looked up and shaped. */
export function rehearsePage(props: PageCanvasProps): void {
  record(props).dispose();
}

/** Records the page once, so that sliding it costs the JavaScript thread nothing. */
export const PageCanvas = memo(function PageCanvas({ painter, page, width, height }: PageCanvasProps) {
  const loads = usePageResources(painter, page);
  const { picture } = useMemo(
    () => ({
      loads,
      picture: record({ painter, page, width, height }),
    }),
    [painter, page, width, height, loads],
  );
  return <SkiaPictureView picture={picture} style={{ width, height }} />;
});
