import type { TextRange } from '../layout/page';
import type { HeadingLevel } from '../notation/content';
import type { OnFound } from './search';
import type { Excerpt } from './sentences';
import type { Word } from './words';

export type Direction = 'next' | 'previous';

/** An entry of the Headings list, and the chapter that runs from it to the next of its level or above. */
export interface Heading {
  level: HeadingLevel;
  text: string;
  charOffset: number;
  /** The position of the last visible character before it in its file, if there is one. */
  textBefore?: number;
  /** No annotation names it: it is a file of a sequence, or a numbered line. */
  isInferred?: boolean;
}

export interface ReadingState {
  /** The reader's place. Only the reader's own moves change it. */
  place: number;
  /** The positions on the page on screen. Null before the first page. */
  pageRange: TextRange | null;
  /** The number of the page on screen. Null until the page index reaches it. */
  pageNumber: number | null;
  /** Null until the page index is complete. */
  totalPages: number | null;
  isLastPage: boolean;
  /** How much of the work the page index covers, from 0 to 1. */
  indexed: number;
  /** The headings found so far. Complete once `totalPages` is known. */
  headings: readonly Heading[];
  /** The one of `headings` that the reader is under. */
  chapter: Heading | null;
  /** The pages after this one that hold any of the chapter. Null until they are counted. */
  pagesLeftInChapter: number | null;
}

/** What the screens round the page may ask of the open work. */
export interface Reading {
  subscribe(listener: () => void): () => void;
  getState(): ReadingState;
  /** Cheap to call at every step of a drag: only the latest request is laid out. */
  goToPage(pageNumber: number): void;
  goToPosition(position: number): void;
  /** The page that holds a position under the current settings. Null until the index reaches it. */
  pageOf(position: number): number | null;
  /** The last heading at or before a position. */
  chapterAt(position: number): Heading | null;
  /** The first heading on a page, or else the last before it. */
  chapterOfPage(pageNumber: number): Heading | null;
  /** The 20 displayed characters from a position on. */
  snippetAt(position: number): Promise<string>;
  /** The displayed text of a range, with a line feed between paragraphs. */
  textIn(range: TextRange): Promise<string>;
  /** The ruby group at a position, or else its run of one script. Null where there is no character. */
  wordAt(position: number): Promise<Word | null>;
  /** A range in its sentence. */
  excerptOf(range: TextRange): Promise<Excerpt>;
  /** Reports the matches in order, and resolves at the end of the work or once `signal` is aborted. */
  search(query: string, onFound: OnFound, signal?: AbortSignal): Promise<void>;
}
