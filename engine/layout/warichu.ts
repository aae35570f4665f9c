import type { Warichu } from '../notation/content';
import type { Ruler } from './ruler';

/** How the part of a warichu that one line holds is set. */
export interface WarichuRows {
  /** The first unit of the left row. */
  divide: number;
  /** That of the longer row, in ticks. */
  length: number;
}

/**
 * Divides a warichu into two rows (JLReq 3.4), for each place at which the line might end: entry n is for the
 * n units from `from`. The rows are as even as the breaking rules allow, and the right one is no shorter.
 */
export function divideWarichu(
  ruler: Ruler,
  { start, end, divide }: Warichu,
  from: number,
  canBreak: (unit: number) => boolean,
): WarichuRows[] {
  // The ends of a box round the warichu stand above and below both rows.
  const [above, below] = [from === start ? ruler.boxPadBefore(start) : 0, ruler.boxPadAfter(end - 1)];
  const sums = [0];
  for (let unit = from; unit < end; unit++) {
    const outside = (unit === from ? above : 0) + (unit === end - 1 ? below : 0);
    sums.push(sums[unit - from] + ruler.length(unit) - outside);
  }
  const named = (divide ?? from) - from;
  let even = 0;
  return sums.map((total, count) => {
    while (even < count && (2 * sums[even] < total || !canBreak(from + even))) even++;
    const inRight = named > 0 && named < count ? named : even;
    const outside = (count > 0 ? above : 0) + (from + count === end ? below : 0);
    return { divide: from + inRight, length: Math.max(sums[inRight], total - sums[inRight]) + outside };
  });
}
