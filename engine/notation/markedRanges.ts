import type { Effect } from './effects';
import type { Mark } from './markRecorder';
import { unitAtOffset } from './offsetPairs';
import type { UnitRange } from './ranges';
import { CONTROL, type DisplayedText } from './textBuffer';

/** A mark in the units of the finished text. It starts and ends on a character. */
export interface MarkedRange extends UnitRange {
  effect: Effect;
  form: Mark['form'];
}

/** The characters between two source offsets, without the controls at either end. */
export function unitsBetween(
  { units, offsetPairs, length }: DisplayedText,
  from: number,
  to: number,
): UnitRange {
  let start = unitAtOffset(offsetPairs, length, from);
  let end = unitAtOffset(offsetPairs, length, to);
  while (start < end && units[start] === CONTROL) start++;
  while (start < end && units[end - 1] === CONTROL) end--;
  return { start, end };
}

/** The marks that cover any text, still in the order of their annotations. */
export function markedRanges(text: DisplayedText, marks: Mark[]): MarkedRange[] {
  const ranges = [];
  for (const mark of marks) {
    const { start, end } = unitsBetween(text, mark.start, mark.end);
    if (start < end) ranges.push({ start, end, effect: mark.effect, form: mark.form });
  }
  return ranges;
}
