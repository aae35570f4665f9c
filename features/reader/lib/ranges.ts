import { holds, overlaps, type TextRange } from '@/engine/layout/page';
import type { Bookmark } from '@/lib/bookmarks/schema';

/** The reader's own bookmarks that lie anywhere on a page. */
export const bookmarksOn = (page: TextRange | null, bookmarks: readonly Bookmark[]): Bookmark[] =>
  bookmarks.filter(({ auto, charOffset }) => !auto && holds(page, charOffset));

export const overlapping = <T extends TextRange>(range: TextRange, others: readonly T[]): T[] =>
  others.filter((other) => overlaps(other, range));
