import { lastAtMost } from '../binarySearch';
import type { DisplayedText } from './textBuffer';

// Anchors are pairs of a unit and its source offset, one wherever the two stop running in step.

/** Where in a list of pairs the last one starts whose first (0) or second (1) number is at most `value`, or -2. */
const lastPair = (pairs: ArrayLike<number>, member: 0 | 1, value: number): number =>
  2 * lastAtMost(pairs.length / 2, (i) => pairs[2 * i + member], value);

export function offsetOfUnit(anchors: ArrayLike<number>, unit: number): number {
  const pair = lastPair(anchors, 0, unit);
  return anchors[pair + 1] + unit - anchors[pair];
}

/** The first unit at or after a source offset, or `length` if there is none. */
export function unitAtOffset(anchors: ArrayLike<number>, length: number, offset: number): number {
  // A unit that the parser adds may share its neighbour's offset, so the search starts strictly before it.
  const pair = lastPair(anchors, 1, offset - 1);
  if (pair < 0) return 0;
  return Math.min(anchors[pair] + offset - anchors[pair + 1], anchors[pair + 2] ?? length);
}

/** Source offsets, one start and one end for each unit asked for. */
export interface SourceRanges {
  starts: number[];
  ends: number[];
}

export function sourceRangesOf(
  { anchors, substitutions }: DisplayedText,
  from: number,
  to: number,
): SourceRanges {
  const starts = [];
  const ends = [];
  let anchor = lastPair(anchors, 0, from);
  let substitution = lastPair(substitutions, 1, anchors[anchor + 1]) + 2;
  for (let unit = from; unit < to; unit++) {
    if (unit === anchors[anchor + 2]) anchor += 2;
    const offset = anchors[anchor + 1] + unit - anchors[anchor];
    while (substitutions[substitution + 1] <= offset) substitution += 2;
    const isSubstituted = substitutions[substitution] <= offset;
    starts.push(isSubstituted ? substitutions[substitution] : offset);
    ends.push(isSubstituted ? substitutions[substitution + 1] : offset + 1);
  }
  return { starts, ends };
}
