import { z } from 'zod';
import { countSchema } from '@/lib/storage/countSchema';
import { unitedById } from '@/lib/storage/listShape';

export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;
export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;

export const bookmarkSchema = z.object({
  id: z.uuid(),
  charOffset: countSchema,
  /** Null when the page index had not reached the place. */
  pageAtSave: z.number().int().nullable(),
  /** Empty until the reader names it. */
  label: z.string(),
  snippet: z.string(),
  createdAt: z.iso.datetime(),
  auto: z.boolean(),
});

export const highlightSchema = z.object({
  id: z.uuid(),
  start: countSchema,
  end: countSchema,
  color: z.enum(HIGHLIGHT_COLORS),
  note: z.string(),
  /** The displayed text, as it was when the reader marked it. */
  text: z.string(),
  createdAt: z.iso.datetime(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
export type BookmarkedPlace = Pick<Bookmark, 'charOffset' | 'pageAtSave' | 'snippet'>;
export type Highlight = z.infer<typeof highlightSchema>;

/** All that the reader has marked in one work. */
export interface WorkMarks {
  bookmarks: readonly Bookmark[];
  highlights: readonly Highlight[];
}

export const NO_MARKS: WorkMarks = { bookmarks: [], highlights: [] };

/** Puts both lists in reading order. Of the automatic bookmarks only the first stays, and it leads the rest. */
export function tidyMarks({ bookmarks, highlights }: WorkMarks): WorkMarks {
  const ordinary = bookmarks.filter(({ auto }) => !auto).sort((a, b) => a.charOffset - b.charOffset);
  return {
    bookmarks: [...bookmarks.filter(({ auto }) => auto).slice(0, 1), ...ordinary],
    highlights: [...highlights].sort((a, b) => a.start - b.start),
  };
}

/** Of two versions of one mark the first stays, unless only the second has the reader's words. The latest made leads. */
function united<T extends Bookmark | Highlight>(
  first: readonly T[],
  second: readonly T[],
  wordsOf: (mark: T) => string,
): T[] {
  const worded = unitedById(first.filter(wordsOf), second.filter(wordsOf));
  return unitedById(worded, unitedById(first, second)).sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

export function unitedMarks(first: WorkMarks, second: WorkMarks): WorkMarks {
  return tidyMarks({
    bookmarks: united(first.bookmarks, second.bookmarks, ({ label }) => label),
    highlights: united(first.highlights, second.highlights, ({ note }) => note),
  });
}

/** Cuts what the reader typed to a limit, and never inside a surrogate pair. */
export const clipped = (text: string, limit: number): string =>
  Array.from(text.trim()).slice(0, limit).join('');
