import type { Warichu } from '../notation/section';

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
  warichu: Warichu,
  from: number,
  lengthAt: (unit: number) => number,
  canBreak: (unit: number) => boolean,
): WarichuRows[] {
  const sums = [0];
  for (let unit = from; unit < warichu.end; unit++) sums.push(sums[unit - from] + lengthAt(unit));
  const named = (warichu.divide ?? from) - from;
  let even = 0;
  return sums.map((total, count) => {
    while (even < count && (2 * sums[even] < total || !canBreak(from + even))) even++;
    const inRight = named > 0 && named < count ? named : even;
    return { divide: from + inRight, length: Math.max(sums[inRight], total - sums[inRight]) };
  });
}
