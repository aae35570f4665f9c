import type { PageGeometry } from '../layout/geometry';
import type { MeasureSideways } from '../layout/metrics';
import type { Page } from '../layout/page';
import { Cancelled } from '../pacing';
import type { Book } from './book';
import { SavedOutline, writeOutline } from './outline';
import { PageFinder, type Direction, type Leaf } from './pageFinder';
import { PageIndex } from './pageIndex';
import { Paginator } from './paginator';
import type { Reading, ReadingState } from './reading';
import { snippetAt } from './snippet';

/** A short work is counted before anyone could turn a page, so its neighbours wait until then. */
const FIRST_REPORT_MS = 60;
const REPORT_EVERY_MS = 250;

export interface PageShape {
  geometry: PageGeometry;
  measure: MeasureSideways;
  /** Differs for any two fonts that could measure differently. */
  fontKey: string;
}

export interface SessionState extends ReadingState {
  /** The page on screen and its neighbours, and the geometry that they were laid out for. */
  current: Page | null;
  next: Page | null;
  previous: Page | null;
  geometry: PageGeometry;
  /** How many moves the reader has made. Relayout is none. */
  moves: number;
  /** Pages turned forward less pages turned back, which tells a turn from a jump. */
  turns: number;
  error: unknown;
}

export interface SessionOptions {
  place: number;
  shape: PageShape;
  savedOutline: string | null;
  saveOutline(outline: string): void;
  /** Resolves once the page just published has had its chance to be drawn. */
  afterDrawing(): Promise<void>;
}

const shapeKeyOf = ({ geometry, fontKey }: PageShape): string => {
  const { bodySize, rubySize, charsPerLine, linesPerPage, cellPitch, linePitch } = geometry;
  return JSON.stringify([fontKey, bodySize, rubySize, charsPerLine, linesPerPage, cellPitch, linePitch]);
};

/** One open work: the reader's place, the pages round it, and the index growing behind them. */
export class ReadingSession implements Reading {
  private state: SessionState;
  private shape: PageShape;
  private finder: PageFinder;
  private leaves: Record<Direction | 'current', Leaf | null> = { current: null, next: null, previous: null };
  private readonly listeners = new Set<() => void>();
  /** Moves run one after another, and a jump makes those queued before it pointless. */
  private queue: Promise<unknown> = Promise.resolve();
  private latestJump = 0;
  private indexing: Promise<void> | null = null;
  private readonly saved: SavedOutline;
  private isRestored = false;

  constructor(
    private readonly book: Book,
    private readonly options: SessionOptions,
  ) {
    const { shape, savedOutline, place } = options;
    this.saved = new SavedOutline(book, savedOutline);
    this.shape = shape;
    this.finder = this.finderFor(this.savedOrNewIndex());
    const pages = { current: null, next: null, previous: null, geometry: shape.geometry };
    this.state = {
      ...pages,
      place,
      pageNumber: null,
      totalPages: null,
      indexed: 0,
      headings: [],
      moves: 0,
      turns: 0,
      error: null,
    };
    this.jump(null);
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState = (): SessionState => this.state;

  pageOf(charOffset: number): number | null {
    return this.finder.index.pageOf(charOffset);
  }

  snippetAt(charOffset: number): Promise<string> {
    return snippetAt(this.book, charOffset);
  }

  goToPage(pageNumber: number): void {
    const position = this.finder.index.starts[pageNumber - 1] as number | undefined;
    if (position !== undefined) this.jump(position);
  }

  goToPosition(charOffset: number): void {
    this.jump(charOffset);
  }

  /** Resolves to false at an end of the work. */
  turn(direction: Direction): Promise<boolean> {
    return this.enqueue(async () => {
      const { current } = this.leaves;
      const leaf = current && (await this.finder.beside(current, direction, this.leaves[direction]));
      if (!leaf) return false;
      const behind =
        direction === 'next' ? { previous: current, next: null } : { next: current, previous: null };
      const turns = this.state.turns + (direction === 'next' ? 1 : -1);
      this.show(
        { current: leaf, ...behind },
        { place: leaf.page.offset, moves: this.state.moves + 1, turns },
      );
      return true;
    }).then((turned) => turned ?? false);
  }

  /** Lays the work out for another page shape. The place stays. */
  reshape(geometry: PageGeometry): void {
    if (JSON.stringify(geometry) === JSON.stringify(this.shape.geometry)) return;
    const shape = { ...this.shape, geometry };
    const keepsPages = shapeKeyOf(shape) === shapeKeyOf(this.shape) && this.finder.index.isComplete;
    this.shape = shape;
    this.restart(keepsPages ? this.finder.index : this.savedOrNewIndex());
  }

  /** Resolves once the index is complete and the neighbours are laid out. */
  async whenIdle(): Promise<void> {
    for (let seen; seen !== this.queue;) {
      seen = this.queue;
      await seen;
      await this.options.afterDrawing();
      await this.indexing;
    }
  }

  close(): void {
    this.book.pacer.cancel();
    this.listeners.clear();
    if (!this.finder.index.isComplete && this.state.current) this.saveOutline();
  }

  private savedOrNewIndex(): PageIndex {
    const restored = this.saved.indexFor(shapeKeyOf(this.shape));
    this.isRestored = restored !== null;
    return restored ?? new PageIndex();
  }

  private finderFor(index: PageIndex): PageFinder {
    return new PageFinder(new Paginator(this.book, this.shape.geometry, this.shape.measure), index);
  }

  private restart(index: PageIndex): void {
    if (index !== this.finder.index) this.finder.index.abandon();
    this.indexing = null;
    this.finder = this.finderFor(index);
    this.jump(null);
  }

  private enqueue<T>(task: () => Promise<T>): Promise<T | undefined> {
    const result = this.queue.then(task).catch((error) => this.fail(error));
    this.queue = result;
    return result;
  }

  private fail(error: unknown): undefined {
    if (!(error instanceof Cancelled)) this.publish({ error });
  }

  /** Moves to a position, or with null shows the place as it is by then, which is no move. */
  private jump(position: number | null): void {
    const isMove = position !== null;
    const ticket = isMove ? ++this.latestJump : 0;
    void this.enqueue(async () => {
      if (isMove && ticket !== this.latestJump) return;
      const place = position ?? this.state.place;
      const { finder } = this;
      const current = await finder.holding(place);
      const changes = {
        place,
        geometry: finder.paginator.geometry,
        moves: this.state.moves + (isMove ? 1 : 0),
      };
      this.show({ current, next: null, previous: null }, changes);
    });
  }

  private show(leaves: ReadingSession['leaves'], changes: Partial<SessionState>): void {
    this.leaves = leaves;
    this.publish(changes);
    // An index saved with every part readable no longer holds once one is not.
    if (this.isRestored && this.book.readers.some(({ failure }) => failure)) {
      this.isRestored = false;
      return this.restart(new PageIndex());
    }
    const { finder } = this;
    void this.options.afterDrawing().then(() => {
      if (finder !== this.finder) return;
      if (!finder.index.isComplete && !this.indexing)
        this.indexing = this.buildIndex().catch((error) => this.fail(error));
      else if (this.leaves.current === leaves.current) this.findNeighbours();
    });
  }

  private findNeighbours(): void {
    void this.enqueue(async () => {
      const { finder, leaves } = this;
      const { current } = leaves;
      if (!current || finder.paginator.geometry !== this.state.geometry) return;
      const next = await finder.beside(current, 'next', leaves.next);
      const previous = await finder.beside(current, 'previous', leaves.previous);
      if (next === leaves.next && previous === leaves.previous) return;
      this.leaves = { current, next, previous };
      this.publish({});
    });
  }

  private async buildIndex(): Promise<void> {
    const { finder } = this;
    const { index } = finder;
    let reportAt = performance.now() + FIRST_REPORT_MS;
    const report = (): void => {
      if (!index.isComplete && performance.now() < reportAt) return;
      reportAt = performance.now() + REPORT_EVERY_MS;
      this.publish({});
      void this.options.afterDrawing().then(() => finder === this.finder && this.settleLoosePage());
    };
    await index.build(finder.paginator, report);
    if (finder !== this.finder) return;
    report();
    await this.options.afterDrawing();
    if (finder === this.finder) this.saveOutline();
  }

  /** The page on screen stays when the index reaches it, unless it is a blank page that no longer exists. */
  private settleLoosePage(): void {
    const { index } = this.finder;
    const page = this.state.current;
    const isBlank = this.leaves.current?.start && page?.lines.length === 0 && page.pictures.length === 0;
    const isGone = isBlank && index.pageOf(page.offset) !== null && !index.starts.includes(page.offset);
    if (isGone) this.jump(null);
    else this.findNeighbours();
  }

  private saveOutline(): void {
    this.options.saveOutline(writeOutline(this.book, this.finder.index, shapeKeyOf(this.shape)));
  }

  private publish(changes: Partial<SessionState>): void {
    const { index } = this.finder;
    const { current, next, previous } = this.leaves;
    const { place, headings } = { ...this.state, ...changes };
    // Headings do not depend on the page shape, so a recount never shortens the list.
    const found = index.headings.length > headings.length ? index.headings.slice() : headings;
    this.state = {
      ...this.state,
      ...changes,
      current: current?.page ?? null,
      next: next?.page ?? null,
      previous: previous?.page ?? null,
      pageNumber: index.pageOf(place),
      totalPages: index.totalPages,
      indexed: index.progress,
      headings: found,
    };
    for (const listener of this.listeners) listener();
  }
}
