import { lastAtMost } from '../binarySearch';

/** The units from `start` up to, but not including, `end`. */
export interface UnitRange {
  start: number;
  end: number;
}

/** Which of some ordered, separate ranges holds a unit. */
export function rangeAt<Range extends UnitRange>(ranges: readonly Range[], unit: number): Range | null {
  if (ranges.length === 0) return null;
  const index = lastAtMost(ranges.length, (i) => ranges[i].start, unit);
  return index >= 0 && unit < ranges[index].end ? ranges[index] : null;
}

export const byStart = (a: { start: number }, b: { start: number }): number => a.start - b.start;

/** Makes ranges ordered and separate. Where they overlap, the later in the list keeps the units. */
export function withoutOverlaps<Range extends UnitRange>(ranges: Range[]): Range[] {
  if (ranges.every(({ start }, i) => i === 0 || start >= ranges[i - 1].end)) return ranges;
  const owners = new Int32Array(ranges.reduce((last, { end }) => Math.max(last, end), 0)).fill(-1);
  ranges.forEach(({ start, end }, i) => owners.fill(i, start, end));
  const pieces = [];
  for (let start = 0, end = 0; start < owners.length; start = end) {
    while (owners[end] === owners[start]) end++;
    if (owners[start] >= 0) pieces.push({ ...ranges[owners[start]], start, end });
  }
  return pieces;
}

/** Cuts all that some ranges span at every start and end, so that no piece is partly inside one of them. */
export function piecesBetweenEdges(ranges: UnitRange[]): UnitRange[] {
  const edges = [...new Set(ranges.flatMap(({ start, end }) => [start, end]))].sort((a, b) => a - b);
  return edges.slice(1).map((end, i) => ({ start: edges[i], end }));
}
