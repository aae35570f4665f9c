import { Bookmarks } from '@/lib/bookmarks/bookmarks';
import { Highlights } from '@/lib/bookmarks/highlights';
import type { Disk } from '@/lib/files/disk';
import { FontFolder } from '@/lib/fonts/fontFolder';
import { Backgrounds } from '@/lib/settings/backgrounds';
import type { KeyValueStore } from '@/lib/storage/keyValueStore';
import { yieldThread } from '@/lib/threadPacer';
import { cleanUp } from './cleanUp';
import { Importer } from './importing/importer';
import { Sets } from './sets/sets';
import { Shelf } from './shelf';
import { Stores } from './stores';
import { Backup } from './transfer/backup';
import { migrateFormatOne } from './transfer/formatOne';
import { Works } from './works';

/** Builds the one object that owns the reader's records and files. It reads and writes nothing until `start`. */
export function createLibrary(values: KeyValueStore, disk: Disk) {
  const stores = new Stores(values, disk);
  const { notices, settings, fonts, files, catalogue, marks, background } = stores;
  const works = new Works(stores);
  const sets = new Sets(stores);
  const importer = new Importer(stores, sets);
  let starting: Promise<void> | undefined;

  async function catchUp(): Promise<void> {
    await catalogue.loadAll();
    await works.readUnreadHeads();
    await sets.readUnreadHeads();
  }

  async function start(): Promise<void> {
    await Promise.all([settings.load(), fonts.load(), catalogue.loadRoot()]);
    await migrateFormatOne(stores, sets);
    background.follow(yieldThread().then(() => cleanUp(stores).finally(catchUp)));
  }

  return {
    notices,
    settings,
    fonts,
    fontFolder: new FontFolder(stores, fonts),
    backgrounds: new Backgrounds(files),
    works,
    sets,
    shelf: new Shelf(stores, sets),
    marks,
    bookmarks: new Bookmarks(marks),
    highlights: new Highlights(marks),
    backup: new Backup(stores, sets),
    storing: background.progress,
    openFiles: importer.openFiles.bind(importer),
    openEntry: importer.openEntry.bind(importer),
    /** Reads what the first screen needs, once. It never rejects: a failure is a notice. */
    start: (): Promise<void> => (starting ??= start()),
    /** Resolves once nothing is being stored, read or cleaned up in the background. */
    idle: (): Promise<void> => background.idle(),
  };
}

export type Library = ReturnType<typeof createLibrary>;
