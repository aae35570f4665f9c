import { lastAtMost } from '../binarySearch';

// Anchors are pairs of a unit and its source offset, one wherever the two stop running in step.

export function offsetOfUnit(anchors: ArrayLike<number>, unit: number): number {
  const pair = 2 * lastAtMost(anchors.length / 2, (i) => anchors[2 * i], unit);
  return anchors[pair + 1] + unit - anchors[pair];
}

/** The first unit at or after a source offset, or `length` if there is none. */
export function unitAtOffset(anchors: ArrayLike<number>, length: number, offset: number): number {
  // A unit that the parser adds may share its neighbour's offset, so the search starts strictly before it.
  const pair = 2 * lastAtMost(anchors.length / 2, (i) => anchors[2 * i + 1], offset - 1);
  if (pair < 0) return 0;
  return Math.min(anchors[pair] + offset - anchors[pair + 1], anchors[pair + 2] ?? length);
}
