import { z } from 'zod';
import { baseNameOf } from '@/engine/source/paths';
import { batchesOf } from '@/lib/batches';
import type { Documents } from '@/lib/storage/documents';
import { threadPacer } from '@/lib/threadPacer';
import { unlessLost } from './bookFile';
import { isWork, storedFileSchema, type Item, type StoredFile, type Work } from './records';

/** A long list is several documents, so that recording the progress of an import rewrites only one. */
export const FILES_IN_LIST = 250;
const LISTS_READ_AT_ONCE = 4;

const listSchema = z.array(storedFileSchema);

/** The files of a work. */
export interface WorkFiles {
  texts: StoredFile[];
  pictures: StoredFile[];
}

/** Rejects when a list is gone or cannot be read. */
export async function readFiles(documents: Documents, item: Item): Promise<StoredFile[]> {
  if (isWork(item) && item.fileLists.length === 0) return [item.source];
  const pacer = threadPacer();
  const files: StoredFile[] = [];
  for (const keys of batchesOf(item.fileLists, LISTS_READ_AT_ONCE)) {
    await pacer.breathe();
    files.push(...(await Promise.all(keys.map((key) => documents.read(key, listSchema.parse)))).flat());
  }
  return files;
}

/** Like `readFiles`, but a work whose list is lost keeps its first text, and such a set has no files. */
export async function survivingFiles(documents: Documents, item: Item): Promise<StoredFile[]> {
  return (await unlessLost(readFiles(documents, item))) ?? (isWork(item) ? [item.source] : []);
}

export function splitFiles({ textCount }: Work, files: readonly StoredFile[]): WorkFiles {
  return { texts: files.slice(0, textCount), pictures: files.slice(textCount) };
}

/** The fields of an item that name its files. Of the `earlier` lists, those that still fit are kept. */
export function fileFields(
  documents: Documents,
  files: readonly StoredFile[],
  earlier: readonly string[] = [],
): Pick<Item, 'fileLists' | 'missingFiles'> {
  const fileLists = batchesOf(files, FILES_IN_LIST).map((list, i) => {
    const before = documents.peek<StoredFile[]>(earlier[i] ?? '');
    const isSame = before?.length === list.length && list.every((file, at) => file === before[at]);
    return isSame ? earlier[i] : documents.add(list);
  });
  return { fileLists, missingFiles: files.filter(({ key }) => key === null).length };
}

export function workFileFields(
  documents: Documents,
  { texts, pictures }: WorkFiles,
  earlier?: readonly string[],
): Pick<Work, 'fileLists' | 'missingFiles' | 'source' | 'textCount' | 'lastTextName'> {
  const [source] = texts;
  const lists =
    texts.length + pictures.length > 1
      ? fileFields(documents, [...texts, ...pictures], earlier)
      : { fileLists: [], missingFiles: Number(source.key === null) };
  return {
    ...lists,
    source,
    textCount: texts.length,
    lastTextName: baseNameOf(texts[texts.length - 1].name),
  };
}

export const keysOf = (files: readonly StoredFile[]): string[] => files.flatMap(({ key }) => key ?? []);

/** Whether the same bytes are read from the same places in the same order, whatever their names. */
export function areSameFiles(first: WorkFiles, second: WorkFiles): boolean {
  const [a, b] = [first, second].map(({ texts, pictures }) => [...texts, ...pictures]);
  return (
    a.length === b.length &&
    a.every(({ key, entry, size }, i) => key === b[i].key && entry === b[i].entry && size === b[i].size)
  );
}
