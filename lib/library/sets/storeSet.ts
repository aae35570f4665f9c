import type { Pacer } from '@/engine/pacing';
import type { OpenedContents } from '@/engine/source/opening';
import { batchesOf } from '@/lib/batches';
import type { StoringControl } from '../backgroundWork';
import { asStoredFile, type BookEntry, type BookFile } from '../bookFile';
import { FILES_IN_LIST } from '../fileLists';
import { forEachFile, TextCopier } from '../importing/copying';
import { isWork, type StoredFile } from '../records';
import type { Stores } from '../stores';
import { readEntryHead } from './heads';
import type { Listing } from './listing';

export type PickedSet = Pick<OpenedContents<BookFile>, 'set' | 'choices'>;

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
  for (const entry of choices) {
    const file = asStoredFile(entry, key);
    listing.note(entry.name, { ...file, ...workOf(file) });
  }
  await listing.save();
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
    const earlierKey = listing.file(entry.name)?.key ?? file.key;
    listing.note(entry.name, {
      ...file,
      head,
      ...(earlierKey !== file.key && { workId: undefined }),
      ...(head && workOf(file)),
    });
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
  await stores.files.guarding(async () =>
    picked.set.archive
      ? storeArchive(stores, listing, picked, await picked.set.archive.keep(control.pacer))
      : storePlainFiles(stores, listing, picked, control),
  );
  listing.releasePick();
}

/** Reads the heads of those of `paths` that lack one, and shows them batch by batch. */
export async function readHeads(
  stores: Stores,
  listing: Listing,
  paths: readonly string[],
  pacer: Pacer,
): Promise<void> {
  const isUnread = (path: string): boolean => listing.canOpen(path) && listing.file(path)?.head === undefined;
  const wanted = paths.filter(isUnread);
  const record = stores.catalogue.findSet(listing.setId);
  if (!record || wanted.length === 0) return;
  const { entries } = await listing.open(record, wanted);
  for (const batch of batchesOf(entries, FILES_IN_LIST)) {
    if (!stores.catalogue.find(record.id)) return;
    await forEachFile(batch, pacer, async (entry) => {
      if (isUnread(entry.name))
        listing.note(entry.name, { head: await readEntryHead(entry, stores.settings.get(), pacer) });
    });
    await listing.publish();
  }
}
