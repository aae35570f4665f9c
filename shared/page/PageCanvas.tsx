import { createPicture, SkiaPictureView } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { usePageResources, type PageCanvasProps } from './usePageResources';

/** Records the page once, so that sliding it costs the JavaScript thread nothing. */
export const PageCanvas = memo(function PageCanvas({ painter, page, width, height }: PageCanvasProps) {
  const loads = usePageResources(painter, page);
  const { picture } = useMemo(
    () => ({
      loads,
      picture: createPicture((canvas) => painter.paint(canvas, page, width, height), { width, height }),
    }),
    [painter, page, width, height, loads],
  );
  return <SkiaPictureView picture={picture} style={{ width, height }} />;
});
