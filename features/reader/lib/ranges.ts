import type { TextRange } from '@/engine/layout/page';
import type { Bookmark } from '@/lib/bookmarks/schema';

export const holds = (range: TextRange | null, position: number): boolean =>
  range !== null && range.start <= position && position < range.end;

/** The reader's own bookmarks that lie anywhere on a page. */
export const bookmarksOn = (page: TextRange | null, bookmarks: readonly Bookmark[]): Bookmark[] =>
  bookmarks.filter(({ auto, charOffset }) => !auto && holds(page, charOffset));

export const overlapping = <T extends TextRange>(range: TextRange, others: readonly T[]): T[] =>
  others.filter(({ start, end }) => start < range.end && end > range.start);
