import type { PageGeometry } from '../layout/geometry';
import type { Page } from '../layout/page';
import { chapterEnd, currentHeading } from './headings';
import type { FoundPage } from './pageFinder';
import type { Pagination } from './pagination';
import type { Direction, ReadingState } from './reading';

/** The page on screen and its neighbours. */
export type PagesInView = Record<Direction | 'current', FoundPage | null>;

/** What only the reader's own moves change. */
export interface Moves {
  place: number;
  /** How many moves the reader has made. Relayout is none. */
  moves: number;
  /** Pages turned forward less pages turned back, which tells a turn from a jump. */
  turns: number;
}

export interface SessionState extends ReadingState, Moves {
  /** The page on screen and its neighbours, and the geometry that they were laid out for. */
  current: Page | null;
  next: Page | null;
  previous: Page | null;
  geometry: PageGeometry;
  /** The displayed text of the page on screen, for a screen reader. */
  pageText: string;
  error: unknown;
}

/** The part of a session's state that follows from its pages and from how far they have been counted. */
export function describePages(
  pagination: Pagination,
  { current, next, previous }: PagesInView,
  place: number,
): Omit<SessionState, keyof Moves | 'error'> {
  const { finder, index, headings } = pagination;
  const pageNumber = current && finder.numberOf(current);
  const totalPages = pagination.isComplete ? index.totalPages : null;
  const chapter = current ? currentHeading(headings, current.page, place) : -1;
  const end = chapterEnd(headings, chapter);
  const lastPage = end === null ? totalPages : index.pageOf(end);
  return {
    current: current?.page ?? null,
    next: next?.page ?? null,
    previous: previous?.page ?? null,
    geometry: finder.paginator.geometry,
    pageText: current?.text ?? '',
    pageRange: current?.page ?? null,
    pageNumber,
    totalPages,
    isLastPage: current !== null && finder.isLast(current),
    indexed: index.progress,
    headings,
    chapter: headings[chapter] ?? null,
    pagesLeftInChapter: pageNumber && lastPage && Math.max(0, lastPage - pageNumber),
  };
}
