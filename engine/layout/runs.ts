export interface Run<Item, Value> {
  value: Value;
  items: Item[];
  first: Item;
  last: Item;
}

/** The stretches of items that have the same value, other than null. `parts` may divide a stretch further. */
export function runsOf<Item, Value>(
  items: Item[],
  valueOf: (item: Item) => Value | null,
  parts?: (before: Item, after: Item) => boolean,
): Run<Item, Value>[] {
  const runs: Run<Item, Value>[] = [];
  let previous: Value | null = null;
  for (let i = 0; i < items.length; i++) {
    const item = items[i];
    const value = valueOf(item);
    if (value !== null) {
      if (value !== previous || parts?.(items[i - 1], item))
        runs.push({ value, items: [], first: item, last: item });
      const run = runs[runs.length - 1];
      run.items.push((run.last = item));
    }
    previous = value;
  }
  return runs;
}
