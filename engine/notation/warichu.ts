import type { CellFinder } from './cells';
import { CLASS_OF, JOINED } from './charClasses';
import type { Warichu } from './content';
import { ofFamily } from './effects';
import { unitsBetween } from './markedRanges';
import type { Mark } from './markRecorder';
import { byStart, rangeAt, type UnitRange } from './ranges';
import { CONTROL, type DisplayedText } from './textBuffer';

const MOST_IN_TWO_ROWS = 40;

/** The marks of warichu in the order of the text. One that overlaps another becomes part of it. */
function separateNotes(marks: Mark[]): Mark[] {
  const notes: Mark[] = [];
  for (const mark of ofFamily(marks, 'warichu').sort(byStart)) {
    const last = notes.at(-1);
    if (!last || mark.start > last.end) notes.push({ ...mark });
    else if (mark.end > last.end) last.end = mark.end;
  }
  return notes;
}

function fitsTwoRows({ units }: DisplayedText, { start, end }: UnitRange): boolean {
  let characters = 0;
  for (let i = start; i < end; i++) {
    if (units[i] === CONTROL) return false;
    if (CLASS_OF[units[i]] !== JOINED && ++characters > MOST_IN_TWO_ROWS) return false;
  }
  return true;
}

function standsInBrackets({ units }: DisplayedText, { start, end }: UnitRange): boolean {
  const isAny = (unit: number, brackets: string): boolean =>
    brackets.includes(String.fromCharCode(units[unit]));
  return isAny(start - 1, '（(') || (isAny(start, '（(') && isAny(end - 1, '）)'));
}

/** The brackets that long warichu lack, by the source offset of the opener, closer or line end to show each. */
export function missingBrackets(text: DisplayedText, marks: Mark[]): Map<number, string> {
  const brackets = new Map<number, string>();
  for (const { start, end, form } of separateNotes(marks)) {
    const range = unitsBetween(text, start, end);
    if (form === 'target' || fitsTwoRows(text, range) || standsInBrackets(text, range)) continue;
    brackets.set(start, '（').set(end, '）');
  }
  return brackets;
}

export interface Warichus {
  inTwoRows: Warichu[];
  inOneRow: UnitRange[];
}

/** `rowBreaks` are the units before which a ［＃改行］ stands. */
export function findWarichus(
  text: DisplayedText,
  cells: CellFinder,
  marks: Mark[],
  rowBreaks: number[],
): Warichus {
  const found: Warichus = { inTwoRows: [], inOneRow: [] };
  for (const { start, end, form } of separateNotes(marks)) {
    // An added ） has the closer's own offset.
    const range = cells.startingIn(unitsBetween(text, start, form === 'target' ? end : end + 1));
    if (range.start >= range.end) continue;
    if (fitsTwoRows(text, range)) found.inTwoRows.push({ ...range, divide: null });
    else found.inOneRow.push(range);
  }
  for (const unit of rowBreaks) {
    const divide = cells.edgeFrom(unit);
    const note = rangeAt(found.inTwoRows, divide);
    if (note && divide > note.start) note.divide ??= divide;
  }
  return found;
}
