import type { Pacer } from '@/engine/pacing';
import type { OpenedContents } from '@/engine/source/opening';
import { sizeInKey } from '@/lib/files/keys';
import { unlessRefused, type BookFile } from '../bookFile';
import type { Listing } from './listing';

/** Numbered chapters have the same names in every folder, so the bytes of this many are compared too. */
const SAMPLED_FILES = 7;

async function hasKey(file: BookFile, key: string, pacer: Pacer): Promise<boolean> {
  return file.size === sizeInKey(key) && (await unlessRefused(file.contentKey(pacer))) === key;
}

/** Whether a pick is a remembered set again: the same archive, or most of the same files. */
export async function isSameSet(
  listing: Listing,
  { set, choices }: OpenedContents<BookFile>,
  pacer: Pacer,
): Promise<boolean> {
  const known = listing.all();
  if (set.archive) return known[0].key !== null && hasKey(set.archive, known[0].key, pacer);
  if (set.entries.filter(({ name }) => listing.file(name)).length * 2 <= known.length) return false;
  const stored = choices.filter(({ name }) => listing.file(name)?.key);
  const step = Math.ceil(stored.length / SAMPLED_FILES);
  const sample = stored.filter((_, i) => i % step === 0);
  let same = 0;
  for (const { name, file } of sample) if (await hasKey(file, listing.file(name)!.key!, pacer)) same++;
  return same * 2 >= sample.length;
}
