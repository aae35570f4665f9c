import type { PageRow } from '../layout/composePage';
import { IRREGULAR, isSpace, PAGE_BREAK, PARAGRAPH_END } from '../notation/charClasses';
import type { Cursor } from './book';

/** A line, a picture or a rule. */
export interface BookRow extends PageRow {
  /** Any cursor in its section. */
  within: Cursor;
  /** How many of a page's lines it takes. */
  lines: number;
  /** How many lines after it must stand on its page: a picture's caption. */
  keptLines: number;
}

export const isBreakOrBlank = (kind: number): boolean => kind >= PAGE_BREAK;

export const cursorOf = ({ within, start }: BookRow): Cursor => ({ ...within, unit: start });

/** A space that carries a reading shows something. */
function isVisible({ within }: BookRow, unit: number): boolean {
  const traits = within.section.traitsAt(unit) & ~IRREGULAR;
  return traits !== PARAGRAPH_END && !isSpace(traits);
}

function firstVisible(row: BookRow): number {
  let unit = row.start;
  while (unit < row.next && !isVisible(row, unit)) unit++;
  return unit;
}

export const hasContent = (row: BookRow): boolean => firstVisible(row) < row.next;

/** Whether a row starts or ends with heading text. */
function isHeadingRow(row: BookRow): boolean {
  const { section } = row.within;
  if (section.headings.length === 0 || !hasContent(row)) return false;
  let last = row.next - 1;
  while (!isVisible(row, last)) last--;
  return section.isHeading(firstVisible(row)) || section.isHeading(last);
}

/** The index of the first of the headings that no text follows in `rows`, or their length if there are none. */
export function closingHeadings(rows: BookRow[]): number {
  let first = rows.length;
  for (let i = rows.length - 1; i >= 0; i--) {
    if (isHeadingRow(rows[i])) first = i;
    else if (hasContent(rows[i])) break;
  }
  return first;
}
