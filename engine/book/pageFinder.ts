import type { Page } from '../layout/page';
import type { Book } from './book';
import { FloatingPages } from './floatingPages';
import type { PageIndex } from './pageIndex';
import type { PageCut, Paginator } from './paginator';
import { textIn } from './passages';
import type { Direction } from './reading';
import { cursorOf } from './rows';

/** This far into a file, cutting all the pages before a position takes about two frames on a phone. */
const NEAR_FILE_START = 100_000;

/** A laid-out page, with what is needed to find its neighbours. */
export interface FoundPage {
  page: Page;
  /** Its displayed text. */
  text: string;
  /** Null for the one blank page of a work with nothing to show. */
  cut: PageCut | null;
}

/** Finds pages by the index where it reaches, and from the text itself where it does not yet. */
export class PageFinder {
  private readonly book: Book;
  private readonly floating: FloatingPages;

  constructor(
    readonly paginator: Paginator,
    readonly index: PageIndex,
    private readonly nearFileStart = NEAR_FILE_START,
  ) {
    this.book = paginator.book;
    this.floating = new FloatingPages(paginator, index);
  }

  async holding(position: number): Promise<FoundPage> {
    const cut = (await this.regularCut(position)) ?? (await this.floatingCut(position));
    if (cut) return this.layOut(cut);
    const { readers, end } = this.book;
    if (readers.every(({ failure }) => failure)) throw readers[0].failure;
    const page = { start: 0, end, lines: [], pictures: [] };
    return { page, text: '', cut };
  }

  /**
   * The page before or after `found`. `known`, the neighbour found earlier, is reused unless counting has since
   * put a blank page (改丁) between them.
   */
  async beside(found: FoundPage, direction: Direction, known: FoundPage | null): Promise<FoundPage | null> {
    if (known && this.numberOf(known) === null) return known;
    if (!found.cut) return null;
    const cut = await (direction === 'next' ? this.cutAfter(found.cut) : this.cutBefore(found.cut));
    if (!cut) return null;
    if (known && (cut.rows.length > 0 || cut.position === known.page.start)) return known;
    return this.layOut(cut, direction === 'next' ? undefined : found.page.start);
  }

  isLast({ page }: FoundPage): boolean {
    return page.end === this.book.end;
  }

  /** A floating page takes the number of the page that it starts on, except that the last is always the total. */
  numberOf(found: FoundPage): number | null {
    return this.isLast(found) ? this.index.totalPages : this.index.pageOf(found.page.start);
  }

  /** The page that the index has, or will have, at a position. Null if that would take long to tell. */
  private async regularCut(position: number): Promise<PageCut | null> {
    const { book, index, paginator } = this;
    const number = index.pageOf(position);
    if (number !== null) {
      return paginator.cutFrom(await book.locate(index.starts[number - 1] ?? 0), number % 2 === 0);
    }
    const { charStart } = book.parts[book.partAt(position)];
    if (position - charStart >= this.nearFileStart) return null;
    return this.cutOnTo(position, await paginator.cutFrom(await book.locate(charStart)));
  }

  private async floatingCut(position: number): Promise<PageCut | null> {
    const { book, paginator, floating } = this;
    const wanted = await book.locate(position);
    const first = wanted && (await paginator.cutFrom(await floating.startFor(wanted)));
    return first ? this.cutOnTo(position, first) : floating.cutBefore(null);
  }

  /** Cuts page after page, up to the one that holds a position. */
  private async cutOnTo(position: number, first: PageCut | null): Promise<PageCut | null> {
    for (let cut = first; cut;) {
      const next = await this.paginator.cutFrom(cut.end);
      if (!next || next.position > position) return cut;
      cut = next;
      await this.book.pacer.breathe();
    }
    return null;
  }

  private cutAfter({ position, rows, end }: PageCut): Promise<PageCut | null> {
    const lastRow = rows.at(-1);
    const number = this.index.pageOf(lastRow ? this.book.positionOf(cursorOf(lastRow)) : position);
    return this.paginator.cutFrom(end, number !== null && number % 2 === 1);
  }

  private async cutBefore({ position, start }: PageCut): Promise<PageCut | null> {
    const regular = position > 0 ? await this.regularCut(position - 1) : null;
    const meets = regular && (await this.cutAfter(regular))?.position === position;
    return meets ? regular : this.floating.cutBefore(start);
  }

  private async layOut(cut: PageCut, knownEnd?: number): Promise<FoundPage> {
    const { book, paginator } = this;
    const page = paginator.compose(cut, knownEnd ?? (await this.cutAfter(cut))?.position ?? book.end);
    return { page, text: await textIn(book, page), cut };
  }
}
