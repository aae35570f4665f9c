import { LRUCache } from 'lru-cache';
import type { PageGeometry } from '../layout/geometry';
import type { MeasureSideways } from '../layout/metrics';
import type { TextRange } from '../layout/page';
import type { Book } from './book';
import { HeadingCollector } from './headings';
import { PageFinder } from './pageFinder';
import { PageIndex } from './pageIndex';
import { Paginator } from './paginator';
import type { Heading } from './reading';
import { restoreSavedIndex, writeSavedIndex } from './savedIndex';

/** Enough for both rotations, and for trying a few sizes and going back. */
const REMEMBERED_SHAPES = 6;

export interface PageShape {
  geometry: PageGeometry;
  measure: MeasureSideways;
  /** Differs for any two fonts that could measure differently. */
  fontKey: string;
}

/** A book's pages and headings in the current page shape: counted step by step, or restored from a saved index. */
export class Pagination {
  /** Replaced whenever the pages may have moved. */
  finder: PageFinder;
  private collector: HeadingCollector;
  private readonly indexes = new LRUCache<string, PageIndex>({ max: REMEMBERED_SHAPES });
  private isRestored: boolean;
  /** The shape whose complete count is in the saved index. */
  private savedShapeKey: string | undefined;

  /** The book must not have been read yet if there is a saved index. */
  constructor(
    private readonly book: Book,
    private shape: PageShape,
    savedIndex: string | null = null,
  ) {
    const count = restoreSavedIndex(book, savedIndex);
    if (count) this.indexes.set(count.shapeKey, new PageIndex(count.starts));
    this.isRestored = count !== null;
    this.savedShapeKey = count?.shapeKey;
    this.collector = new HeadingCollector(book, count?.headings);
    this.finder = this.newFinder();
  }

  get index(): PageIndex {
    return this.finder.index;
  }

  get headings(): readonly Heading[] {
    return this.collector.list;
  }

  get isComplete(): boolean {
    return this.index.isComplete && this.collector.isComplete;
  }

  get isSaved(): boolean {
    return this.isComplete && this.savedShapeKey === this.shapeKey;
  }

  /** The positions on a page. Null if the index has no such page yet. */
  rangeOfPage(pageNumber: number): TextRange | null {
    const { starts } = this.index;
    const start = starts[pageNumber - 1] as number | undefined;
    return start === undefined ? null : { start, end: starts[pageNumber] ?? this.book.end };
  }

  /** Returns false if the geometry is the one in use. */
  reshape(geometry: PageGeometry): boolean {
    if (JSON.stringify(geometry) === JSON.stringify(this.shape.geometry)) return false;
    this.shape = { ...this.shape, geometry };
    this.finder = this.newFinder();
    return true;
  }

  /** A saved count was made with every file readable. Drops it, and returns true, once one has proved not to be. */
  dropStaleCount(): boolean {
    if (!this.isRestored || !this.book.hasUnreadablePart) return false;
    this.isRestored = false;
    this.indexes.clear();
    this.collector = new HeadingCollector(this.book);
    this.finder = this.newFinder();
    return true;
  }

  /** Counts to the end in whichever shape is current. Only one count may run at a time. */
  async count(afterStep?: () => Promise<void>): Promise<void> {
    while (!this.isComplete) {
      await this.book.pacer.breathe();
      const { index, paginator } = this.finder;
      await this.collector.readTo(await index.extend(paginator));
      await afterStep?.();
    }
  }

  /** The text to store as the saved index. */
  save(): string {
    const { shapeKey, index, headings } = this;
    const count = this.isComplete ? { shapeKey, starts: index.starts, headings } : null;
    this.savedShapeKey = count?.shapeKey;
    return writeSavedIndex(this.book, count);
  }

  /** The same for any two shapes that have the same pages, as when only a margin differs. */
  private get shapeKey(): string {
    const { bodySize, rubySize, charsPerLine, linesPerPage, cellPitch, linePitch } = this.shape.geometry;
    const { autoTcy, showImages } = this.book.options;
    const sizes = [bodySize, rubySize, charsPerLine, linesPerPage, cellPitch, linePitch];
    return JSON.stringify([this.shape.fontKey, sizes, autoTcy, showImages]);
  }

  private newFinder(): PageFinder {
    const { book, shape, shapeKey, indexes } = this;
    const index = indexes.get(shapeKey) ?? new PageIndex();
    indexes.set(shapeKey, index);
    return new PageFinder(new Paginator(book, shape.geometry, shape.measure), index);
  }
}
