import { lastAtMost } from '../binarySearch';
import type { Cursor } from './book';
import type { Paginator } from './paginator';

/** Few enough to count well within a slice, even in one huge paragraph. */
const PAGES_AT_ONCE = 4;

/** Where each page starts, and nothing more. It grows in steps while the reader is already reading. */
export class PageIndex {
  readonly starts: number[];
  /** How much of the work it covers, from 0 to 1. */
  progress: number;
  /** Where the next page is cut from: undefined before the first step, and null after the last. */
  private frontier: Cursor | null | undefined;

  /** `saved` are the starts of all the pages, from an earlier count. */
  constructor(saved?: number[]) {
    this.starts = saved ?? [];
    this.progress = saved ? 1 : 0;
    this.frontier = saved ? null : undefined;
  }

  get isComplete(): boolean {
    return this.frontier === null;
  }

  /** A work with nothing to show still has one blank page. */
  get totalPages(): number | null {
    return this.isComplete ? Math.max(1, this.starts.length) : null;
  }

  /** Null until the page after it is known too, since only then is its end certain. */
  pageOf(position: number): number | null {
    const { starts } = this;
    const page = Math.max(1, lastAtMost(starts.length, (i) => starts[i], position) + 1);
    return page < starts.length || this.isComplete ? page : null;
  }

  /** Counts a few more pages. Returns how far it has come, which is null at the end. */
  async extend(paginator: Paginator): Promise<Cursor | null> {
    const { starts } = this;
    let frontier = this.frontier === undefined ? await paginator.book.locate(0) : this.frontier;
    for (let counted = 0; frontier && counted < PAGES_AT_ONCE; counted++) {
      const cut = await paginator.cutFrom(frontier, starts.length % 2 === 1);
      if (cut) starts.push(cut.position);
      frontier = cut && cut.end;
    }
    this.progress = frontier ? paginator.book.progressAt(frontier) : 1;
    return (this.frontier = frontier);
  }
}
