import type { Page } from '../layout/page';
import type { Cursor } from './book';
import { startEndingAt, startHolding } from './looseStarts';
import type { PageIndex } from './pageIndex';
import type { Paginator } from './paginator';

export type Direction = 'next' | 'previous';

/** A laid-out page and its bounds in the book. */
export interface Leaf {
  page: Page;
  start: Cursor | null;
  end: Cursor | null;
}

const NO_TEXT: Leaf = {
  page: { offset: 0, start: 0, end: 0, lines: [], pictures: [] },
  start: null,
  end: null,
};

/** Finds pages by the index where it reaches, and from the text itself where it does not yet. */
export class PageFinder {
  constructor(
    readonly paginator: Paginator,
    readonly index: PageIndex,
  ) {}

  async holding(position: number): Promise<Leaf> {
    const number = this.index.pageOf(position);
    const indexed = number === null ? null : await this.numbered(number);
    const leaf = indexed ?? (await this.leafFrom(await startHolding(this.paginator, position)));
    if (leaf) return leaf;
    const { readers } = this.paginator.book;
    if (readers.every(({ failure }) => failure)) throw readers[0].failure;
    return NO_TEXT;
  }

  /**
   * Beside a page that is not in the index, the indexed neighbour may repeat lines but never skips one.
   * `ready` is the neighbour found earlier, which is kept if it is still the right one.
   */
  async beside(leaf: Leaf, direction: Direction, ready: Leaf | null): Promise<Leaf | null> {
    const { index, paginator } = this;
    const { start, end, page } = leaf;
    if (!start) return null;
    const number = index.pageOf(page.offset);
    if (number !== null) {
      const isIndexed = index.starts[number - 1] >= page.offset;
      const wanted = direction === 'next' ? number + 1 : isIndexed ? number - 1 : number;
      return ready && ready.page.offset === index.starts[wanted - 1] ? ready : this.numbered(wanted);
    }
    if (ready) return ready;
    if (direction === 'next') return this.leafFrom(await paginator.pageStartFrom(end, false));
    return this.leafFrom(await startEndingAt(paginator, await paginator.book.unitBefore(start)));
  }

  private async numbered(number: number): Promise<Leaf | null> {
    const position = this.index.starts[number - 1] as number | undefined;
    return position === undefined ? null : this.leafFrom(await this.paginator.book.locate(position));
  }

  private async leafFrom(start: Cursor | null): Promise<Leaf | null> {
    return start && { start, ...(await this.paginator.layOut(start)) };
  }
}
