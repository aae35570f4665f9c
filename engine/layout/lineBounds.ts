import type { ParagraphFormat } from '../notation/content';
import { CELL } from './metrics';

/** The bounds of a paragraph's lines, in ticks from the top. */
interface LineBounds {
  firstIndent: number;
  wrappedIndent: number;
  /** Where a full line ends. */
  limit: number;
  /** The space kept under raised text. */
  raise: number;
  /** The room of the shortest line, which whatever is kept whole must fit. */
  leastRoom: number;
}

/** Caps each amount at half the line, and leaves every line at least one cell. */
export function lineBoundsOf(format: ParagraphFormat, charsPerLine: number): LineBounds {
  const capped = (cells: number): number => Math.min(cells, charsPerLine >> 1) * CELL;
  const firstIndent = capped(format.first);
  const wrappedIndent = capped(format.wrapped);
  const deepestIndent = Math.max(firstIndent, wrappedIndent);
  const byLength = Math.min(firstIndent, wrappedIndent) + (format.longest ?? charsPerLine) * CELL;
  const limit = Math.max(deepestIndent + CELL, Math.min(charsPerLine * CELL - capped(format.foot), byLength));
  const raise = Math.min(capped(format.raise ?? 0), limit - deepestIndent - CELL);
  return { firstIndent, wrappedIndent, limit, raise, leastRoom: limit - deepestIndent - raise };
}
