import { z } from 'zod';
import type { RecordShape } from './storedRecord';

/** A stored list, in which one bad item never costs the others. */
export function listShape<T extends { id: string }>(itemSchema: z.ZodType<T>): RecordShape<readonly T[]> {
  return {
    empty: [],
    parse(data) {
      const items = z.array(z.unknown()).parse(data);
      const value = items.flatMap((item) => itemSchema.safeParse(item).data ?? []);
      return { value, whole: value.length === items.length };
    },
    merge(stored, current) {
      const changed = new Set(current.map((item) => item.id));
      return [...current, ...stored.filter((item) => !changed.has(item.id))];
    },
  };
}
