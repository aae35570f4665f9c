import { z } from 'zod';
import { bookmarkSchema, highlightSchema, NO_MARKS, unitedMarks } from '@/lib/bookmarks/schema';
import { unlessLost } from '../bookFile';
import { survivingFiles } from '../fileLists';
import { isWork, itemSchema, storedFileSchema, type Item } from '../records';
import type { Stores } from '../stores';

/** A work or a set with all that its documents hold, so that it can move to another library. */
export const bundleSchema = z
  .object({
    item: itemSchema,
    files: z.array(storedFileSchema).min(1),
    bookmarks: z.array(bookmarkSchema).readonly(),
    highlights: z.array(highlightSchema).readonly(),
  })
  .refine(({ item }) => !isWork(item) || item.textCount > 0);

export type Bundle = z.infer<typeof bundleSchema>;

/** Null for a set whose list of files is lost. Rejects with a `Refusal` if a document cannot be read just now. */
export async function bundleOf({ documents, marks }: Stores, item: Item): Promise<Bundle | null> {
  const files = await survivingFiles(documents, item);
  if (files.length === 0) return null;
  if (!isWork(item)) return { item: { ...item, fileLists: [] }, files, ...NO_MARKS };
  const read = await Promise.all(item.marks.map((key) => unlessLost(marks.readDocument(key))));
  const { bookmarks, highlights } = read
    .filter((document) => document !== null)
    .reduce(unitedMarks, NO_MARKS);
  return { item: { ...item, fileLists: [], marks: [] }, files, bookmarks, highlights };
}
