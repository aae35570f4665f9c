import type { Pacer } from '@/engine/pacing';
import { totalSize } from '@/engine/source/sourceFile';
import { pairUnchanged } from '../serials/pairTexts';
import type { Listing, PickedSet } from './listing';

/** Numbered chapters have the same names in every set, so the bytes of this many files are compared too. */
const SAMPLED_FILES = 7;

/** Whether a pick is a remembered set again: it has most of that set's files, and they are mostly unchanged. */
export async function isSameSet(
  listing: Listing,
  { set, choices }: PickedSet,
  pacer: Pacer,
): Promise<boolean> {
  if (set.entries.filter(({ name }) => listing.file(name)).length * 2 <= listing.all().length) return false;
  const common = choices.filter(({ name }) => listing.canOpen(name));
  const step = Math.ceil(common.length / SAMPLED_FILES);
  const sample = common.filter((_, i) => i % step === 0);
  const known = await listing.entriesOf(sample.map(({ name }) => name));
  const unchanged = Array.from((await pairUnchanged(known, sample, pacer)).values(), (index) => known[index]);
  // Bytes are counted, not files, because unrelated downloads may carry the same short notices.
  return sample.length === 0 || totalSize(unchanged) * 2 > totalSize(known);
}
