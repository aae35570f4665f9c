import { z } from 'zod';

const count = z.number().int().nonnegative();

/** Positions from `from` on, up to the next shift, moved `by` this much when a sequence grew. */
const shiftSchema = z.object({ from: count, by: z.number().int() });

export const placeSchema = z.object({
  id: z.uuid(),
  lastCharOffset: count,
  /** Null until a page number has been known. */
  lastPage: count.nullable(),
  totalPages: count.nullable(),
  lastOpenedAt: z.iso.datetime(),
  /** Counts the changes of place, and so tells which of two stored places is the newer. */
  revision: count,
});

export const workSchema = placeSchema.extend({
  title: z.string(),
  author: z.string().nullable(),
  encoding: z.enum(['sjis', 'utf8', 'utf16']),
  /** What the Library shows: the text's name, after the archive's when it is in one. */
  fileName: z.string(),
  /** The key of the first text's stored file, or of its archive. Empty until the file has been hashed. */
  sourceUri: z.string(),
  zipEntry: z.string().nullable(),
  /** The first text's length in bytes. */
  textSize: count,
  /** The key of the stored list of the work's files. Null for one text that has no loose pictures. */
  sequenceGroup: z.string().nullable(),
  /** One list of shifts for each time that positions moved. */
  growth: z.array(z.array(shiftSchema)),
  /** False after "Remove from list". */
  listed: z.boolean(),
  /** Set while the work's files are not in storage, which keeps the record out of storage too. */
  unsaved: z.literal(true).optional(),
});

export type Work = z.infer<typeof workSchema>;
export type Shift = z.infer<typeof shiftSchema>;

/** Where a position is now, given the shifts that it has missed. */
export function followGrowth(charOffset: number, missed: readonly Shift[][]): number {
  return missed.reduce(
    (position, shifts) => position + (shifts.filter(({ from }) => from <= position).pop()?.by ?? 0),
    charOffset,
  );
}
