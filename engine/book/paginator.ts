import { composePage } from '../layout/composePage';
import { fitPicture } from '../layout/fitPicture';
import type { PageGeometry } from '../layout/geometry';
import { LineBreaker } from '../layout/lineBreaker';
import { Metrics, type MeasureSideways } from '../layout/metrics';
import type { Page } from '../layout/page';
import { BLANK_PAGE, PICTURE, SHEET_BREAK } from '../notation/charClasses';
import { kindAt, opensPart, type Book, type Cursor } from './book';
import { closingHeadings, cursorOf, hasContent, isBreakOrBlank, type BookRow } from './rows';

/** What goes on a page, before any glyph is positioned. A blank page has no rows. */
export interface PageCut {
  /** The position at which the page starts. */
  position: number;
  start: Cursor;
  /** Where the next page is cut from, or null at the end of the work. */
  end: Cursor | null;
  rows: BookRow[];
  /** Whether a break or the end of a file closes the page, rather than its being full. */
  isClosed: boolean;
}

type Filling = Pick<PageCut, 'end' | 'rows' | 'isClosed'>;

/** Cuts a book into pages of one shape. Every page is made from its start alone. */
export class Paginator {
  private readonly metrics: Metrics;
  private breaker: LineBreaker | null = null;

  constructor(
    readonly book: Book,
    readonly geometry: PageGeometry,
    measure: MeasureSideways,
  ) {
    this.metrics = new Metrics(geometry, measure);
  }

  /** The row that starts at a unit of a cursor's section. */
  rowAt(within: Cursor, start: number, column: number): BookRow {
    const { section } = within;
    if (this.breaker?.section !== section) this.breaker = new LineBreaker(section, this.metrics);
    const { breaker } = this;
    const row = { breaker, within, start, next: breaker.nextLine(start), column, lines: 1, keptLines: 0 };
    if (section.kindAt(start) !== PICTURE) return row;
    const { lines, captionLines } = fitPicture(breaker, start);
    return { ...row, lines, keptLines: captionLines };
  }

  /**
   * The first page from a cursor on. Breaks are stepped over, and so are empty lines that would have a page to
   * themselves. If the page is even and a sheet break was among them, the page is blank.
   */
  async cutFrom(from: Cursor | null, isEven = false): Promise<PageCut | null> {
    if (!from) return null;
    let sheetBreak: Cursor | null = null;
    for (let start: Cursor | null = from; start;) {
      const kind = kindAt(start);
      if (kind === SHEET_BREAK) sheetBreak ??= start;
      const { end, rows, isClosed }: Filling = await this.fill(start);
      if (kind === BLANK_PAGE || rows.some(hasContent)) {
        if (sheetBreak && isEven) return this.blankPageAt(sheetBreak);
        // A file's first page starts with the file, so that the file's position leads to it.
        const isFirst = opensPart(from) || start.part > from.part;
        const position = isFirst ? this.book.parts[start.part].charStart : this.book.positionOf(start);
        return { position, start, end, rows, isClosed };
      }
      start = end;
      if (rows.length > 0) await this.book.pacer.breathe();
    }
    return null;
  }

  /** `end` is the position at which the next page starts. */
  compose({ position, start, rows, isClosed }: PageCut, end: number): Page {
    const part = this.book.parts[start.part];
    const columns = rows.reduce((sum, { lines }) => sum + lines, 0);
    const content = { start: position, end, partStart: part.charStart, rows, columns, isClosed };
    return composePage({ ...content, findPicture: (path) => part.findPicture(path) }, this.geometry);
  }

  /** Before a file's first page, a blank one takes the unused position after the last character of the file before. */
  private blankPageAt(sheetBreak: Cursor): PageCut {
    const { book } = this;
    const position = opensPart(sheetBreak)
      ? book.parts[sheetBreak.part].charStart - 1
      : book.positionOf(sheetBreak);
    return { position, start: sheetBreak, end: sheetBreak, rows: [], isClosed: true };
  }

  private async fill(start: Cursor): Promise<Filling> {
    const { book, geometry } = this;
    const rows: BookRow[] = [];
    if (isBreakOrBlank(kindAt(start))) return { end: await book.unitAfter(start), rows, isClosed: true };
    let column = 0;
    for (let cursor = start; ;) {
      const { section } = cursor;
      for (let { unit } = cursor; unit < section.length;) {
        const isClosed = isBreakOrBlank(section.kindAt(unit));
        // Most pages end here, which saves breaking the line that does not fit.
        const isFull = column === geometry.linesPerPage && closingHeadings(rows) === rows.length;
        if (isClosed || isFull) return { end: { ...cursor, unit }, rows, isClosed };
        const row = this.rowAt(cursor, unit, column);
        column += row.lines;
        if (column + row.keptLines > geometry.linesPerPage && rows.length > 0)
          return this.endBefore(row, rows);
        rows.push(row);
        unit = row.next;
      }
      const following = await book.sectionAfter(cursor);
      if (following?.part !== cursor.part) return { end: following, rows, isClosed: true };
      cursor = following;
    }
  }

  /** Ends a full page. Headings at its end go with the row that did not fit, if they can share a page. */
  private endBefore(overflow: BookRow, rows: BookRow[]): Filling {
    const count = closingHeadings(rows);
    const moved = rows[count] ?? overflow;
    const lines = overflow.column - moved.column + overflow.lines + overflow.keptLines;
    if (lines > this.geometry.linesPerPage) return { end: cursorOf(overflow), rows, isClosed: false };
    return { end: cursorOf(moved), rows: rows.slice(0, count), isClosed: false };
  }
}
