import { describeEntry, describeWork } from '@/engine/book/describeText';
import type { Pacer } from '@/engine/pacing';
import { worksIn } from '@/engine/source/fileSet';
import { asParts } from '@/engine/source/parts';
import { isArchiveName } from '@/engine/source/paths';
import { archiveSet } from '@/engine/source/zip/archive';
import { batchesOf } from '@/lib/batches';
import type { Settings } from '@/lib/settings/schema';
import { unlessRefused, type BookEntry } from '../bookFile';
import { FILES_IN_LIST } from '../fileLists';
import { forEachFile } from '../forEachFile';
import type { Head } from '../records';
import type { Stores } from '../stores';
import type { Listing } from './listing';

/** An archive that holds one work has that work's head. */
async function describeArchive({ file }: BookEntry, settings: Settings, pacer: Pacer): Promise<Head | null> {
  const set = await archiveSet(file, pacer);
  const works = worksIn(set, settings.sequenceMode);
  if (works.length !== 1) return null;
  const members = works[0].map((entry) => ({ ...entry, readRange: entry.rangeReader() }));
  return describeWork(asParts(members, set.findPicture), set.name, settings.encodingMode, pacer);
}

/** What the contents list shows of a file. Null when it has no head, or cannot be read. */
export async function readEntryHead(
  entry: BookEntry,
  settings: Settings,
  pacer: Pacer,
): Promise<Head | null> {
  const head = await unlessRefused(
    isArchiveName(entry.name)
      ? describeArchive(entry, settings, pacer)
      : describeEntry(entry, settings.encodingMode, pacer),
  );
  return head && { title: head.title, subtitle: head.subtitle, author: head.author };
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
