/** The last of `count` ascending keys that is at most `value`, or -1. */
export function lastAtMost(count: number, keyAt: (index: number) => number, value: number): number {
  let low = -1;
  let high = count;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (keyAt(middle) <= value) low = middle;
    else high = middle;
  }
  return low;
}
