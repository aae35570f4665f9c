import { BLANK_PAGE, isControl, PARAGRAPH_END } from '../notation/charClasses';
import { kindAt, opensPart, type Book, type Cursor } from './book';
import type { PageIndex } from './pageIndex';
import type { PageCut, Paginator } from './paginator';
import { closingHeadings, cursorOf, hasContent, isBreakOrBlank, type BookRow } from './rows';

const LINES_BETWEEN_PAUSES = 256;
const UNITS_BETWEEN_PAUSES = 4096;
/** One page of rows to fill the page, and one to check that its first row is not parted from a heading or a picture. */
const PAGES_LOOKED_BACK = 2;

/** Whether a page may start at a row without parting it from its heading or its picture. */
function mayStartPage(rows: BookRow[], index: number): boolean {
  const before = rows.slice(0, index);
  return closingHeadings(before) === index && before.every(({ keptLines }, i) => i + keptLines < index);
}

/** The last of `rows` that make a page. */
function lastPageOf(rows: BookRow[], linesPerPage: number): BookRow[] {
  let fullest = rows.length - 1;
  for (let lines = rows[fullest].lines; fullest > 0 && lines + rows[fullest - 1].lines <= linesPerPage;) {
    lines += rows[--fullest].lines;
  }
  const allowed = rows.findIndex((_, index) => index >= fullest && mayStartPage(rows, index));
  let column = 0;
  return rows.slice(Math.max(allowed, fullest)).map((row) => {
    const placed = { ...row, column };
    column += row.lines;
    return placed;
  });
}

/**
 * Where the page index has not arrived yet, a page starts at the line that is wanted. It is "floating": the index
 * may start no page there. Its neighbours are cut to meet it, so that no turn repeats or skips a line.
 */
export class FloatingPages {
  private readonly book: Book;

  constructor(
    private readonly paginator: Paginator,
    private readonly index: PageIndex,
  ) {
    this.book = paginator.book;
  }

  /** Where to start a page so that it shows a unit. */
  async startFor(wanted: Cursor): Promise<Cursor> {
    const rows = await this.rowsUpTo(wanted);
    const first = rows.findLast((_, index) => mayStartPage(rows, index));
    return first ? cursorOf(first) : wanted;
  }

  /** The fullest page before a cursor, or with null the last of the work. Null if nothing comes before. */
  async cutBefore(limit: Cursor | null): Promise<PageCut | null> {
    const { book, paginator } = this;
    for (let end = limit, last; (last = await book.unitBefore(end));) {
      const isBreak = isBreakOrBlank(kindAt(last));
      const rows = isBreak ? [] : lastPageOf(await this.rowsUpTo(last), paginator.geometry.linesPerPage);
      const start: Cursor = isBreak ? last : cursorOf(rows[0]);
      if (kindAt(last) === BLANK_PAGE || rows.some(hasContent)) {
        const isClosed = end?.part !== last.part || isBreakOrBlank(kindAt(end));
        const position = opensPart(start) ? book.parts[start.part].charStart : book.positionOf(start);
        return { position, start, end, rows, isClosed };
      }
      end = start;
      await book.pacer.breathe();
    }
    return null;
  }

  /** The rows that end with the one holding a cursor. They stop short at a break or at the file's start. */
  private async rowsUpTo(last: Cursor): Promise<BookRow[]> {
    const count = PAGES_LOOKED_BACK * this.paginator.geometry.linesPerPage;
    let rows: BookRow[] = [];
    for (
      let cursor: Cursor | null = last;
      cursor && !isBreakOrBlank(kindAt(cursor)) && rows.length < count;
    ) {
      rows = [...(await this.paragraphRows(cursor, count)), ...rows];
      const first = cursorOf(rows[0]);
      cursor = opensPart(first) ? null : await this.book.unitBefore(first);
    }
    return rows.slice(-count);
  }

  /** Rows of one paragraph, ending with the one that holds a cursor. Beyond `count`, early ones may be dropped. */
  private async paragraphRows(last: Cursor, count: number): Promise<BookRow[]> {
    let rows: BookRow[] = [];
    for (let unit = await this.knownLineStart(last); unit <= last.unit;) {
      const row = this.paginator.rowAt(last, unit, 0);
      unit = row.next;
      if (rows.push(row) < count + LINES_BETWEEN_PAUSES) continue;
      rows = rows.slice(-count);
      await this.book.pacer.breathe();
    }
    return rows;
  }

  /** Lines can only be broken forwards: from the paragraph's start, or from a counted page within it. */
  private async knownLineStart(cursor: Cursor): Promise<number> {
    const { book, index } = this;
    const { part, section, unit } = cursor;
    if (isControl(kindAt(cursor)) && kindAt(cursor) !== PARAGRAPH_END) return unit;
    const page = index.pageOf(book.positionOf(cursor));
    const counted = page === null ? 0 : section.unitAt(index.starts[page - 1] - book.parts[part].charStart);
    for (let to = unit; to > counted; to -= UNITS_BETWEEN_PAUSES) {
      const from = Math.max(counted, to - UNITS_BETWEEN_PAUSES);
      const lineEnd = section.wholeText(from, to).lastIndexOf('\n');
      if (lineEnd >= 0) return from + lineEnd + 1;
      await book.pacer.breathe();
    }
    return Math.min(counted, unit);
  }
}
