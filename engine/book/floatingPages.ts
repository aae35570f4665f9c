// Where the page index has not arrived yet, a page starts at the line that is wanted. It is "floating": the index
// may start no page there. Its neighbours are cut to meet it, so that no turn repeats or skips a line.
import { BLANK_PAGE, isControl, PARAGRAPH_END } from '../notation/charClasses';
import { kindAt, opensPart, type Cursor } from './book';
import type { PageCut, Paginator } from './paginator';
import { closingHeadings, cursorOf, hasContent, isBreakOrBlank, type BookRow } from './rows';

const LINES_BETWEEN_PAUSES = 256;

/** The rows of a paragraph up to the one that holds the cursor. Of a long one, only the last `count` are sure. */
async function paragraphRows(paginator: Paginator, last: Cursor, count: number): Promise<BookRow[]> {
  const standsAlone = isControl(kindAt(last)) && kindAt(last) !== PARAGRAPH_END;
  let rows: BookRow[] = [];
  for (let unit = standsAlone ? last.unit : last.section.paragraphStart(last.unit); unit <= last.unit;) {
    const row = paginator.rowAt(last, unit, 0);
    unit = row.next;
    if (rows.push(row) < count + LINES_BETWEEN_PAUSES) continue;
    rows = rows.slice(-count);
    await paginator.book.pacer.breathe();
  }
  return rows;
}

/** Two pages' worth of rows that end with the one holding the cursor. Fewer after a break or a file's start. */
async function rowsUpTo(paginator: Paginator, last: Cursor): Promise<BookRow[]> {
  const count = 2 * paginator.geometry.linesPerPage;
  let rows: BookRow[] = [];
  for (let cursor: Cursor | null = last; cursor && !isBreakOrBlank(kindAt(cursor)) && rows.length < count;) {
    rows = [...(await paragraphRows(paginator, cursor, count)), ...rows];
    const first = cursorOf(rows[0]);
    cursor = opensPart(first) ? null : await paginator.book.unitBefore(first);
  }
  return rows.slice(-count);
}

/** Whether a page may start at a row without parting it from its heading or its picture. */
function mayStartPage(rows: BookRow[], index: number): boolean {
  const before = rows.slice(0, index);
  return closingHeadings(before) === index && before.every(({ keptLines }, i) => i + keptLines < index);
}

/** Where to start a page so that it shows a unit. */
export async function floatingStart(paginator: Paginator, wanted: Cursor): Promise<Cursor> {
  const rows = await rowsUpTo(paginator, wanted);
  const first = rows.findLast((_, index) => mayStartPage(rows, index));
  return first ? cursorOf(first) : wanted;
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

/** The fullest page before a cursor, or with null the last of the work. Null if nothing comes before. */
export async function floatingCutBefore(paginator: Paginator, limit: Cursor | null): Promise<PageCut | null> {
  const { book, geometry } = paginator;
  for (let end = limit, last; (last = await book.unitBefore(end));) {
    const isBreak = isBreakOrBlank(kindAt(last));
    const rows = isBreak ? [] : lastPageOf(await rowsUpTo(paginator, last), geometry.linesPerPage);
    const start: Cursor = isBreak ? last : cursorOf(rows[0]);
    if (kindAt(last) === BLANK_PAGE || rows.some(hasContent)) {
      const isClosed = end?.part !== last.part || isBreakOrBlank(kindAt(end));
      const position = opensPart(start) ? book.parts[start.part].charStart : book.positionOf(start);
      return { position, start, end, rows, isClosed };
    }
    end = start;
  }
  return null;
}
