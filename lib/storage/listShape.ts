import { z } from 'zod';
import type { RecordShape } from './storedRecord';

/** All of `first`, and then those of `second` whose id it lacks. */
export function unitedById<T extends { id: string }>(first: readonly T[], second: readonly T[]): T[] {
  const ids = new Set(first.map(({ id }) => id));
  return [...first, ...second.filter(({ id }) => !ids.has(id))];
}

/** A stored list, in which one bad item never costs the others. */
export function listShape<T extends { id: string }>(itemSchema: z.ZodType<T>): RecordShape<readonly T[]> {
  return {
    empty: [],
    parse(data) {
      const items = z.array(z.unknown()).parse(data);
      const value = items.flatMap((item) => itemSchema.safeParse(item).data ?? []);
      return { value, isWhole: value.length === items.length };
    },
    merge: (stored, current) => unitedById(current, stored),
  };
}
