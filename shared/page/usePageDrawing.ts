import type { SkCanvas } from '@shopify/react-native-skia';
import { useEffect, useMemo, useReducer } from 'react';
import type { Page, TextRange } from '@/engine/layout/page';
import { rubiesIn } from '@/engine/layout/pagePositions';
import type { PagePainter } from '@/paint/pagePainter';

export interface PageDrawing {
  painter: PagePainter;
  page: Page;
  width: number;
  height: number;
  /** Text whose readings are drawn though the painter hides readings. */
  revealed?: TextRange;
}

export function drawPage(canvas: SkCanvas, { painter, page, width, height, revealed }: PageDrawing): void {
  painter.paint(canvas, page, width, height);
  if (revealed) painter.paintReadings(canvas, rubiesIn(page, revealed));
}

/**
 * Gives a new object whenever the page must be drawn again. A page is drawn at once, without the pictures and rare
 * glyphs that are still loading, and again as they arrive.
 */
export function usePageDrawing({ painter, page, width, height, revealed }: PageDrawing): PageDrawing {
  const [loads, countLoad] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    let isWanted = true;
    void painter.prepare(page)?.then(() => isWanted && countLoad());
    return () => void (isWanted = false);
  }, [painter, page, loads]);
  return useMemo(
    () => ({ painter, page, width, height, revealed, loads }),
    [painter, page, width, height, revealed, loads],
  );
}
