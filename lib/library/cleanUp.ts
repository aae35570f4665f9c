import type { Folder } from '@/lib/files/disk';
import { threadPacer } from '@/lib/threadPacer';
import { keysOf, readFiles } from './fileLists';
import type { Item, StoredFile } from './records';
import type { Stores } from './stores';
import { hasUnmigratedWorks } from './transfer/formatOneKeys';

/** Only this many of the latest works keep their page index and inflated texts. */
const WORKS_WITH_CACHE = 20;
const CLEANED_ON_KEY = 'cleanedOn';

/** The keys of these items' books. Rejects if a list cannot be read, since then any book may be in use. */
export async function bookKeysOf({ documents }: Stores, items: readonly Item[]): Promise<Set<string>> {
  const pacer = threadPacer();
  const keys = new Set<string>();
  for (const item of items) {
    for (const key of keysOf(await readFiles(documents, item))) keys.add(key);
    await pacer.breathe();
  }
  return keys;
}

/** Deletes those of these books that no work or set has. */
export function discardUnusedBooks(stores: Stores, keys: Iterable<string>): Promise<void> {
  const findUsed = async (): Promise<Set<string>> => bookKeysOf(stores, await stores.catalogue.stored());
  return stores.files.discardUnused(keys, findUsed, threadPacer());
}

/** Deletes in the background the books that an item had before a change, and that nothing has now. */
export function discardReplacedBooks(
  stores: Stores,
  before: readonly StoredFile[],
  after: readonly StoredFile[],
): void {
  const kept = new Set(keysOf(after));
  const replaced = new Set(keysOf(before).filter((key) => !kept.has(key)));
  if (replaced.size > 0) stores.background.follow(discardUnusedBooks(stores, replaced));
}

async function sweep(
  { disk, files }: Stores,
  folder: Folder,
  findUsed: () => Promise<Iterable<string>>,
): Promise<void> {
  await files.discardUnused(await disk.keysIn(folder), async () => new Set(await findUsed()), threadPacer());
}

async function sweepBooksAndRecords(stores: Stores): Promise<void> {
  const { catalogue, values, disk } = stores;
  // Listing every file of a large Library is slow, and only an interruption leaves any behind.
  const today = new Date().toISOString().slice(0, 'yyyy-mm-dd'.length);
  if ((await values.getItem(CLEANED_ON_KEY)) === today) return;
  if (!(await catalogue.isComplete()) || (await hasUnmigratedWorks(values))) return;
  await discardUnusedBooks(stores, await disk.keysIn('books'));
  await sweep(stores, 'records', () => catalogue.storedDocumentKeys());
  await values.setItem(CLEANED_ON_KEY, today);
}

async function sweepFonts(stores: Stores): Promise<void> {
  const { fonts } = stores;
  if (await fonts.isComplete())
    await sweep(stores, 'fonts', async () => (await fonts.stored()).map(({ path }) => path));
}

async function sweepBackgrounds(stores: Stores): Promise<void> {
  const { settings } = stores;
  if (await settings.isComplete())
    await sweep(stores, 'backgrounds', async () => [(await settings.stored()).bgImageUri ?? '']);
}

/** Deletes the files that no record names, except in a folder whose record failed to load. */
export async function cleanUp(stores: Stores): Promise<void> {
  // Swept first, before the reader can pick a background: a new one is stored before a setting names it, and would
  // look unused.
  await Promise.allSettled([sweepBackgrounds(stores), sweepFonts(stores)]);
  await stores.catalogue.loadAll();
  await stores.cache.discard(
    (workId) =>
      !stores.catalogue
        .all()
        .slice(0, WORKS_WITH_CACHE)
        .some(({ id }) => id === workId),
  );
  await sweepBooksAndRecords(stores);
}
