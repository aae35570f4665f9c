export interface Heading {
  level: 1 | 2 | 3;
  text: string;
  charOffset: number;
}

export interface ReadingState {
  /** The reader's place. Only the reader's own moves change it. */
  place: number;
  /** The number of the page on screen. Null until the page index reaches it. */
  pageNumber: number | null;
  /** Null until the page index is complete. */
  totalPages: number | null;
  /** How much of the work the page index covers, from 0 to 1. */
  indexed: number;
  /** The headings found so far. Complete once `totalPages` is known. */
  headings: readonly Heading[];
}

/** What the screens round the page may ask of the open work. */
export interface Reading {
  subscribe(listener: () => void): () => void;
  getState(): ReadingState;
  /** Cheap to call at every step of a drag: only the latest request is laid out. */
  goToPage(pageNumber: number): void;
  goToPosition(charOffset: number): void;
  /** The page that holds a position under the current settings. Null until the index reaches it. */
  pageOf(charOffset: number): number | null;
  /** The 20 displayed characters from a position on. */
  snippetAt(charOffset: number): Promise<string>;
}
