import { describeEntry } from '@/engine/book/describeText';
import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import type { EncodingMode } from '@/engine/source/encoding';
import { textBytesWithinLimit } from '@/engine/source/limits';
import { folderOf } from '@/engine/source/paths';
import type { BookEntry } from '../bookFile';
import type { WorkFiles } from '../fileLists';
import type { StoredFile } from '../records';
import type { Stores } from '../stores';
import type { Comparison } from './knownWorks';
import { mergeTexts } from './mergeTexts';
import { pairRevised } from './pairTexts';
import type { TextMove } from './relocate';

/** An updated work's files, and what became of each old text. */
interface NewEdition extends WorkFiles {
  /** By the index of each old text, and of each new one. */
  oldTexts: TextMove[];
  newTexts: TextMove[];
  added: number;
  changed: number;
}

function holdsNoText(entry: BookEntry, mode: EncodingMode, pacer: Pacer): Promise<boolean> {
  return describeEntry(entry, mode, pacer).then(
    () => false,
    (error) =>
      error instanceof Refusal ? ['empty', 'notText'].includes(error.reason) : Promise.reject(error),
  );
}

/** Joins a known work's files with newer ones: new texts are added, changed ones replaced and absent ones kept. */
export async function mergeEditions(
  stores: Stores,
  known: Pick<Comparison, 'files' | 'texts' | 'unchanged'>,
  newer: WorkFiles,
  entries: readonly BookEntry[],
  mode: EncodingMode,
  pacer: Pacer,
): Promise<NewEdition> {
  const [oldFolder, newFolder] = [known.files, newer].map(({ texts }) => folderOf(texts[0].name));
  const moved = (file: StoredFile): StoredFile =>
    file.name.startsWith(oldFolder) ? { ...file, name: newFolder + file.name.slice(oldFolder.length) } : file;

  const replaced = new Set((await stores.books.picturesOf(newer)).map(({ name }) => name));
  const oldPictures = new Map(
    (await stores.books.picturesOf(known.files)).map(moved).map((file) => [file.name, file]),
  );
  const pictures = [
    ...newer.pictures,
    ...[...oldPictures.values()].filter(({ name }) => !replaced.has(name)),
  ];

  const edition: NewEdition = { texts: [], pictures, oldTexts: [], newTexts: [], added: 0, changed: 0 };
  const pairs = await pairRevised(known.unchanged, known.texts, entries, pacer);
  for (const [index, { before, after }] of mergeTexts(known.texts, entries, pairs).entries()) {
    const isSame = after !== null && known.unchanged.has(after);
    const text = after === null ? null : newer.texts[after];
    // A download that fails leaves a damaged file, or one with no text.
    const keepsOld =
      before !== null && (!text?.key || (!isSame && (await holdsNoText(entries[after!], mode, pacer))));
    edition.texts.push(keepsOld ? moved(known.files.texts[before]) : text!);
    if (before !== null) edition.oldTexts[before] = { index, isUnchanged: isSame || keepsOld };
    if (after !== null) edition.newTexts[after] = { index, isUnchanged: isSame || !keepsOld };
    if (before === null) edition.added++;
    else if (!isSame && !keepsOld) edition.changed++;
  }
  textBytesWithinLimit(edition.texts);
  return edition;
}
