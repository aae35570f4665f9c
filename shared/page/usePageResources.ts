import { useEffect, useReducer } from 'react';
import type { Page } from '@/engine/layout/page';
import type { PagePainter } from '@/paint/pagePainter';

export interface PageCanvasProps {
  painter: PagePainter;
  page: Page;
  width: number;
  height: number;
}

/** Loads the pictures and rare glyphs of a page. The number changes each time that more of it can be painted. */
export function usePageResources(painter: PagePainter, page: Page): number {
  const [loads, countLoad] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    let isWanted = true;
    void painter.prepare(page)?.then(() => isWanted && countLoad());
    return () => void (isWanted = false);
  }, [painter, page, loads]);
  return loads;
}
