import { batchesOf } from '@/lib/batches';
import type { StoringControl } from '../backgroundWork';
import { asStoredFile, type BookEntry } from '../bookFile';
import { discardReplacedBooks } from '../cleanUp';
import { FILES_IN_LIST } from '../fileLists';
import { forEachFile } from '../forEachFile';
import { TextCopier } from '../importing/copying';
import { isWork, type StoredFile } from '../records';
import type { Stores } from '../stores';
import { readEntryHead } from './heads';
import type { Listing, PickedSet } from './listing';

/** What is known of a file no longer holds once its bytes change. */
const UNKNOWN_TEXT = { head: undefined, workId: undefined };

/** Makes a function that finds the work which was opened from the same file before the set was picked. */
function earlierWorks({ catalogue }: Stores): (file: StoredFile) => Pick<StoredFile, 'workId'> {
  const ids = new Map<string, string>();
  for (const { id, source } of catalogue.all().filter(isWork).reverse()) {
    ids.set(`${source.key} ${source.entry}`, id).set(`${source.key} null`, id);
  }
  return ({ key, entry }) => {
    const workId = key === null ? undefined : ids.get(`${key} ${entry}`);
    return workId ? { workId } : {};
  };
}

async function storeArchive(
  stores: Stores,
  listing: Listing,
  { choices }: PickedSet,
  key: string,
): Promise<void> {
  const workOf = earlierWorks(stores);
  const stored = await stores.books.entriesOf(listing.all().filter((file) => file.key !== null));
  const earlierCrcs = new Map(stored.map(({ name, crc }) => [name, crc]));
  for (const entry of choices) {
    const file = asStoredFile(entry, key);
    const isRevised = earlierCrcs.has(entry.name) && earlierCrcs.get(entry.name) !== entry.crc;
    listing.note(entry.name, { ...(isRevised && UNKNOWN_TEXT), ...file, ...workOf(file) });
  }
  await listing.save({ hasUnreadHeads: true });
}

/** Records the set after each batch of files, so that an interruption keeps what was finished. */
async function storePlainFiles(
  stores: Stores,
  listing: Listing,
  { set, choices }: PickedSet,
  { pacer, countFile }: StoringControl,
): Promise<void> {
  const settings = stores.settings.get();
  const copier = new TextCopier(set, settings.encodingMode, pacer);
  const workOf = earlierWorks(stores);
  async function storeFile(entry: BookEntry): Promise<void> {
    // The head is read now, while the file's bytes are in memory.
    const head = await readEntryHead(entry, settings, pacer);
    const file = await copier.copy(entry);
    countFile();
    if (file.key === null) return;
    const isRevised = (listing.file(entry.name)?.key ?? file.key) !== file.key;
    listing.note(entry.name, { ...(isRevised && UNKNOWN_TEXT), ...file, head, ...(head && workOf(file)) });
  }
  // The missing files go first, so that a second interruption still gains something.
  const isStored = ({ name }: BookEntry): boolean => Boolean(listing.file(name)?.key);
  const inOrder = [...choices.filter((entry) => !isStored(entry)), ...choices.filter(isStored)];
  for (const batch of batchesOf(inOrder, FILES_IN_LIST)) {
    await forEachFile(batch, pacer, storeFile).finally(async () => {
      for (const picture of copier.pictures.splice(0)) listing.note(picture.name, picture);
      await listing.save();
    });
  }
}

/** Copies a picked set into storage. Its contents can be listed and opened meanwhile. */
export async function storeSet(
  stores: Stores,
  listing: Listing,
  picked: PickedSet,
  control: StoringControl,
): Promise<void> {
  const before = listing.all();
  await stores.files.guarding(async () =>
    picked.set.archive
      ? storeArchive(stores, listing, picked, await picked.set.archive.keep(control.pacer))
      : storePlainFiles(stores, listing, picked, control),
  );
  listing.releasePick();
  discardReplacedBooks(stores, before, listing.all());
}
