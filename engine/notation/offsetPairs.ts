import { lastAtMost } from '../binarySearch';
import type { DisplayedText } from './textBuffer';

// An offset pair is a unit and its source offset. There is one wherever the two stop running in step.

/**
 * In a flat list [a0, b0, a1, b1, …], the index of the last pair whose a (member 0) or b (member 1) is at most
 * `value`. -2 if there is none.
 */
const lastPair = (pairs: ArrayLike<number>, member: 0 | 1, value: number): number =>
  2 * lastAtMost(pairs.length / 2, (i) => pairs[2 * i + member], value);

export function offsetOfUnit(offsetPairs: ArrayLike<number>, unit: number): number {
  const pair = lastPair(offsetPairs, 0, unit);
  return offsetPairs[pair + 1] + unit - offsetPairs[pair];
}

/** The first unit at or after a source offset, or `length` if there is none. */
export function unitAtOffset(offsetPairs: ArrayLike<number>, length: number, offset: number): number {
  // A unit that the parser adds may share its neighbour's offset, so the search starts strictly before it.
  const pair = lastPair(offsetPairs, 1, offset - 1);
  if (pair < 0) return 0;
  return Math.min(offsetPairs[pair] + offset - offsetPairs[pair + 1], offsetPairs[pair + 2] ?? length);
}

/** Source offsets, one start and one end for each unit asked for. */
export interface SourceRanges {
  starts: number[];
  ends: number[];
}

export function sourceRangesOf(
  { offsetPairs, substitutions }: DisplayedText,
  from: number,
  to: number,
): SourceRanges {
  const starts = [];
  const ends = [];
  let pair = lastPair(offsetPairs, 0, from);
  let substitution = lastPair(substitutions, 1, offsetPairs[pair + 1]) + 2;
  for (let unit = from; unit < to; unit++) {
    if (unit === offsetPairs[pair + 2]) pair += 2;
    const offset = offsetPairs[pair + 1] + unit - offsetPairs[pair];
    while (substitutions[substitution + 1] <= offset) substitution += 2;
    const isSubstituted = substitutions[substitution] <= offset;
    starts.push(isSubstituted ? substitutions[substitution] : offset);
    ends.push(isSubstituted ? substitutions[substitution + 1] : offset + 1);
  }
  return { starts, ends };
}
