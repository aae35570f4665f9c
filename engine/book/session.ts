import pLimit from 'p-limit';
import type { PageGeometry } from '../layout/geometry';
import { holds, type TextRange } from '../layout/page';
import { Cancelled } from '../pacing';
import type { Book } from './book';
import { currentHeading, headingAt } from './headings';
import { Pagination, type PageShape } from './pagination';
import { snippetAt, textIn } from './passages';
import type { Direction, Heading, Reading } from './reading';
import { searchBook, type OnFound } from './search';
import { excerptOf, type Excerpt } from './sentences';
import { describePages, type PagesInView, type SessionState } from './sessionState';
import { wordAt, type Word } from './words';

export type { PageShape, SessionState };

/** Each report redraws the screen, so the count makes one only when it has come this much further. */
const REPORTED_PROGRESS = 0.05;
const REPORTED_BYTES = 1024 * 1024;

interface SessionOptions {
  place: number;
  shape: PageShape;
  savedIndex: string | null;
  saveIndex(text: string): void;
  /** Resolves once the page just published has had its chance to be drawn. */
  afterDrawing(): Promise<void>;
}

/** One open work: the reader's place and the pages round it. Its pages are counted between the reader's moves. */
export class ReadingSession implements Reading {
  private readonly pagination: Pagination;
  private pages: PagesInView = { current: null, next: null, previous: null };
  private state: SessionState;
  private readonly listeners = new Set<() => void>();
  /** Everything that changes the state runs here, one after another. */
  private readonly queue = pLimit(1);
  private latestJump = 0;
  /** Settles once the latest page is drawn and its neighbours are laid out. The count waits for it. */
  private showing: Promise<unknown> = Promise.resolve();
  private counting: Promise<void> | null = null;

  constructor(
    private readonly book: Book,
    private readonly options: SessionOptions,
  ) {
    const { shape, savedIndex, place } = options;
    this.pagination = new Pagination(book, shape, savedIndex);
    const described = describePages(this.pagination, this.pages, place);
    this.state = { ...described, place, moves: 0, turns: 0, error: null };
    void this.enqueue(() => this.showPlace());
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState = (): SessionState => this.state;

  pageOf = (position: number): number | null => this.pagination.index.pageOf(position);
  snippetAt = (position: number): Promise<string> => snippetAt(this.book, position);
  textIn = (range: TextRange): Promise<string> => textIn(this.book, range);
  wordAt = (position: number): Promise<Word | null> => wordAt(this.book, position);
  excerptOf = (range: TextRange): Promise<Excerpt> => excerptOf(this.book, range);
  search = (query: string, onFound: OnFound, signal?: AbortSignal): Promise<void> =>
    searchBook(this.book, query, onFound, signal);

  chapterAt(position: number): Heading | null {
    const { headings } = this.state;
    return headings[headingAt(headings, position)] ?? null;
  }

  chapterOfPage(pageNumber: number): Heading | null {
    const { headings } = this.state;
    const range = this.pagination.rangeOfPage(pageNumber);
    return (range && headings[currentHeading(headings, range, range.start)]) ?? null;
  }

  goToPage(pageNumber: number): void {
    const range = this.pagination.rangeOfPage(pageNumber);
    if (range) this.jump((moves) => this.showPlace({ place: range.start, moves }));
  }

  /** The page on screen stays if it holds the position, as it often does for the next match of a search. */
  goToPosition(place: number): void {
    this.jump(async (moves) => {
      const { pageRange } = this.state;
      if (pageRange && holds(pageRange, place)) this.publish({ place, moves });
      else await this.showPlace({ place, moves });
    });
  }

  /** Resolves to false at an end of the work. */
  async turn(direction: Direction): Promise<boolean> {
    const hasTurned = await this.enqueue(async () => {
      const { current: left, [direction]: known } = this.pages;
      const current = left && (await this.pagination.finder.beside(left, direction, known));
      if (!current) return false;
      const isForward = direction === 'next';
      const { moves, turns } = this.state;
      this.show(
        { current, next: isForward ? null : left, previous: isForward ? left : null },
        { place: current.page.start, moves: moves + 1, turns: turns + (isForward ? 1 : -1) },
      );
      return true;
    });
    return hasTurned ?? false;
  }

  /** Lays the work out for another page shape. The place stays. */
  reshape(geometry: PageGeometry): void {
    void this.enqueue(async () => {
      if (this.pagination.reshape(geometry)) await this.showPlace();
    });
  }

  /** Resolves once the pages are counted and the neighbours are laid out. */
  async whenIdle(): Promise<void> {
    for (let seen; seen !== this.state;) {
      seen = this.state;
      await this.showing;
      await this.counting;
      await this.enqueue(async () => {});
    }
  }

  close(): void {
    this.book.pacer.cancel();
    this.listeners.clear();
    // Even an unfinished count has found section starts, which save time when the work is next read.
    if (this.state.current) this.saveIndex();
  }

  private enqueue<T>(task: () => Promise<T>): Promise<T | void> {
    return this.queue(() => {
      this.book.pacer.startSlice();
      return task();
    }).catch(this.fail);
  }

  private fail = (error: unknown): void => {
    if (!(error instanceof Cancelled)) this.publish({ error });
  };

  /** A jump that is still waiting when the next is asked for is never made. */
  private jump(move: (moves: number) => Promise<void>): void {
    const jump = ++this.latestJump;
    void this.enqueue(async () => {
      if (jump === this.latestJump) await move(this.state.moves + 1);
    });
  }

  private async showPlace(changes: Partial<SessionState> = {}): Promise<void> {
    const current = await this.pagination.finder.holding(changes.place ?? this.state.place);
    this.show({ current, next: null, previous: null }, changes);
  }

  private show(pages: PagesInView, changes: Partial<SessionState>): void {
    this.pages = pages;
    this.publish(changes);
    this.showing = this.options.afterDrawing().then(async () => {
      if (this.pages.current !== pages.current) return;
      // Counting a novel again is quicker than painting two pages, so they wait for a new count's first report.
      if (this.counting || this.pagination.isComplete) await this.enqueue(() => this.findNeighbours());
      if (!this.pagination.isSaved) this.counting ??= this.count().catch(this.fail);
    });
  }

  private async findNeighbours(): Promise<void> {
    const { pagination, pages } = this;
    const current = pages.current!;
    const next = await pagination.finder.beside(current, 'next', pages.next);
    const previous = await pagination.finder.beside(current, 'previous', pages.previous);
    // Only the count can tell that the place is on a blank page which a sheet break adds.
    const isOnBlankPage = next !== null && next.page.start <= this.state.place;
    if (pagination.dropStaleCount() || isOnBlankPage) return this.showPlace();
    if (next === pages.next && previous === pages.previous) return;
    this.pages = { current, next, previous };
    this.publish();
  }

  private async count(): Promise<void> {
    // A change of shape may come while the last report is being drawn.
    do {
      await this.pagination.count(async () => {
        await this.showing;
        if (this.hasNews()) await this.enqueue(async () => this.reportCount());
      });
      await this.options.afterDrawing();
    } while (!this.pagination.isComplete);
    this.counting = null;
    this.saveIndex();
  }

  private reportCount(): void {
    this.publish();
    void this.options.afterDrawing().then(() => this.enqueue(() => this.findNeighbours()));
  }

  private hasNews(): boolean {
    const { finder, index, isComplete } = this.pagination;
    const { pageNumber, indexed } = this.state;
    const step = Math.max(REPORTED_PROGRESS, REPORTED_BYTES / this.book.end);
    const hasReachedPage = pageNumber === null && finder.numberOf(this.pages.current!) !== null;
    return isComplete || hasReachedPage || index.progress - indexed >= step;
  }

  private saveIndex(): void {
    if (!this.pagination.isSaved) this.options.saveIndex(this.pagination.save());
  }

  private publish(changes: Partial<SessionState> = {}): void {
    const state = { ...this.state, ...changes };
    this.state = { ...state, ...describePages(this.pagination, this.pages, state.place) };
    for (const listener of this.listeners) listener();
  }
}
