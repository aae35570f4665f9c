import { BLANK_PAGE, CLASS_BITS, isControl, PICTURE, SHEET_BREAK } from '../notation/charClasses';
import { classAt, type Cursor } from './book';
import { isBreakOrBlank, type Paginator } from './paginator';

// Where to start a page that the index has not reached, working from the nearest paragraph start.

const LINES_BETWEEN_PAUSES = 2048;

/** The starts of a paragraph's lines, up to the one that holds the cursor. */
async function lineStartsUpTo(paginator: Paginator, { section, unit }: Cursor): Promise<number[]> {
  const { classes } = section;
  if (classes[unit] === PICTURE) return [unit];
  let start = unit;
  while (start > 0 && !isControl(classes[start - 1] & CLASS_BITS)) start--;
  const breaker = paginator.breakerFor(section);
  const starts = [];
  for (; start <= unit; start = breaker.nextLine(start)) {
    if (starts.push(start) % LINES_BETWEEN_PAUSES === 0) await paginator.book.pacer.breathe();
  }
  return starts;
}

/** The start of the line that holds a position. Null only if the work has no text. */
export async function startHolding(paginator: Paginator, position: number): Promise<Cursor | null> {
  const { book } = paginator;
  const found = await book.locate(position);
  // Only a blank page is ever given a sheet break's own position.
  const isOnBlank = found !== null && classAt(found) === SHEET_BREAK && book.positionOf(found) === position;
  const cursor = await paginator.pageStartFrom(found, isOnBlank);
  if (!cursor) return startEndingAt(paginator, await book.lastUnit());
  if (isBreakOrBlank(classAt(cursor))) return cursor;
  return { ...cursor, unit: (await lineStartsUpTo(paginator, cursor)).pop()! };
}

/** The start of the fullest page that ends with the unit `last`, or with the text before it if it is a break. */
export async function startEndingAt(paginator: Paginator, last: Cursor | null): Promise<Cursor | null> {
  const { book, geometry } = paginator;
  let cursor = last;
  while (cursor && isBreakOrBlank(classAt(cursor))) {
    if (classAt(cursor) === BLANK_PAGE) return cursor;
    cursor = await book.unitBefore(cursor);
  }
  let start: Cursor | null = null;
  let columns = 0;
  while (cursor && !isBreakOrBlank(classAt(cursor))) {
    for (const unit of (await lineStartsUpTo(paginator, cursor)).reverse()) {
      columns += paginator.columnsAt(cursor.section, unit);
      if (columns > geometry.linesPerPage) return start;
      start = { ...cursor, unit };
    }
    cursor = start!.index === 0 && start!.unit === 0 ? null : await book.unitBefore(start!);
  }
  return start;
}
