import { strFromU8 } from 'fflate';
import pLimit from 'p-limit';
import { z } from 'zod';
import { bookmarkSchema } from '@/lib/bookmarks/schema';
import { sizeInKey } from '@/lib/files/keys';
import { countSchema } from '@/lib/storage/countSchema';
import { setAside } from '@/lib/storage/keyValueStore';
import { listShape } from '@/lib/storage/listShape';
import { parseRecord } from '@/lib/storage/storedRecord';
import { threadPacer } from '@/lib/threadPacer';
import { unlessLost } from '../bookFile';
import type { WorkFiles } from '../fileLists';
import { encodingSchema, NEW_WORK, progressSchema, type ReadingStatus } from '../records';
import type { Sets } from '../sets/sets';
import type { Stores } from '../stores';
import { adoptBundles } from './adopt';
import type { Bundle } from './bundle';
import { FORMAT_ONE_KEYS as KEYS } from './formatOneKeys';

const KEYS_AT_ONCE = 16;

const oldPlaceSchema = progressSchema.pick({
  id: true,
  lastCharOffset: true,
  lastPage: true,
  totalPages: true,
  lastOpenedAt: true,
  revision: true,
});

const oldWorkSchema = oldPlaceSchema.extend({
  title: z.string(),
  author: z.string().nullable(),
  encoding: encodingSchema,
  fileName: z.string(),
  /** The key of the first text's file, or of its archive. */
  sourceUri: z.string(),
  zipEntry: z.string().nullable(),
  textSize: countSchema,
  /** The key of the list of its files, if it has more than one. */
  sequenceGroup: z.string().nullable(),
  /** For each time that the sequence grew: positions from `from` on, up to the next shift, moved `by` this much. */
  growth: z.array(z.array(z.object({ from: countSchema, by: z.number().int() }))),
  listed: z.boolean(),
});

/** `growthSeen` is how much of the work's `growth` the position already includes. */
const oldBookmarkSchema = bookmarkSchema.extend({ growthSeen: countSchema });

const oldFilesSchema = z.object({
  members: z.array(z.object({ name: z.string(), size: countSchema, uri: z.string().nullable() })).min(1),
  pictures: z.array(z.object({ name: z.string(), uri: z.string() })),
});

type OldWork = z.infer<typeof oldWorkSchema>;

/** Rejects if the value cannot be read. One that is not wholly understood is set aside first. */
async function readList<T extends { id: string }>(
  { values, notices }: Stores,
  key: string,
  schema: z.ZodType<T>,
): Promise<readonly T[] | null> {
  const text = await values.getItem(key);
  if (text === null) return null;
  const { value, isWhole } = parseRecord(text, listShape(schema));
  if (!isWhole) {
    notices.show({ key: 'note.readFailed' });
    await setAside(values, key, text);
  }
  return value;
}

/** Rejects if its list cannot be read just now. A work whose list is gone for good keeps its first text. */
async function filesOf({ files }: Stores, work: OldWork): Promise<WorkFiles> {
  const first = { name: work.zipEntry ?? work.fileName, size: work.textSize, uri: work.sourceUri };
  const readStored = async (key: string) =>
    oldFilesSchema.parse(JSON.parse(strFromU8(await files.read(key))));
  const stored = work.sequenceGroup ? await unlessLost(readStored(work.sequenceGroup)) : null;
  const list = stored ?? { members: [first], pictures: [] };
  return {
    texts: list.members.map(({ name, size, uri }) => ({
      name,
      size,
      key: uri,
      entry: work.zipEntry && name,
    })),
    pictures: list.pictures.map(({ name, uri }) => ({ name, size: sizeInKey(uri), key: uri, entry: null })),
  };
}

async function bookmarksOf(stores: Stores, { id, growth }: OldWork): Promise<Bundle['bookmarks']> {
  const bookmarks = (await readList(stores, KEYS.bookmarksOf(id), oldBookmarkSchema)) ?? [];
  return bookmarks.map(({ growthSeen, ...bookmark }) => ({
    ...bookmark,
    charOffset: growth
      .slice(growthSeen)
      .reduce((at, shifts) => at + (shifts.findLast(({ from }) => from <= at)?.by ?? 0), bookmark.charOffset),
  }));
}

function statusOf({ lastPage, totalPages }: OldWork): ReadingStatus {
  return lastPage !== null && lastPage === totalPages ? 'finished' : 'reading';
}

function asBundle(
  { settings }: Stores,
  work: OldWork,
  { texts, pictures }: WorkFiles,
  bookmarks: Bundle['bookmarks'],
): Bundle {
  const { title, author, encoding, fileName, listed } = work;
  const { encodingMode } = settings.get();
  const item = {
    ...NEW_WORK,
    ...oldPlaceSchema.parse(work),
    ...{ title, author, encoding, fileName, listed },
    subtitle: null,
    hasUnreadHeads: true,
    // Format 1 read every work under the one setting.
    encodingMode: encodingMode === encoding ? encodingMode : ('auto' as const),
    status: statusOf(work),
    movedAt: work.lastCharOffset > 0 ? work.lastOpenedAt : null,
    source: texts[0],
    textCount: texts.length,
    lastTextName: '',
  };
  return { item, files: [...texts, ...pictures], bookmarks, highlights: [] };
}

async function migrate(stores: Stores, sets: Sets): Promise<void> {
  const { values, notices } = stores;
  const listed = await readList(stores, KEYS.works, oldWorkSchema);
  if (listed === null) return;
  const places = (await readList(stores, KEYS.places, oldPlaceSchema)) ?? [];
  const works = listed.map((work) => ({
    ...work,
    ...places.find(({ id, revision }) => id === work.id && revision > work.revision),
  }));

  const inParallel = pLimit(KEYS_AT_ONCE);
  const unfinished = new Set<OldWork>();
  const bundles = await inParallel.map(works, async (work) => {
    const tryAgainLater = (): null => (unfinished.add(work), null);
    const files = await filesOf(stores, work).catch(tryAgainLater);
    return files
      ? asBundle(stores, work, files, (await bookmarksOf(stores, work).catch(tryAgainLater)) ?? [])
      : [];
  });
  if (unfinished.size > 0) notices.show({ key: 'note.readFailed' });
  if (!(await adoptBundles(stores, sets, bundles.flat(), threadPacer()))) return;

  // The list of works goes last, so that an interruption here only means merging the rest once more.
  async function removeOldKeys(): Promise<void> {
    await inParallel.map(
      works.filter((work) => !unfinished.has(work)),
      ({ id }) => values.removeItem(KEYS.bookmarksOf(id)),
    );
    if (unfinished.size > 0)
      return values.setItem(KEYS.works, JSON.stringify({ version: 1, data: [...unfinished] }));
    await values.removeItem(KEYS.places);
    await values.removeItem(KEYS.works);
  }
  await removeOldKeys().catch(() => undefined);
}

/**
 * Merges the works, places and bookmarks of format 1 into the catalogue, and removes their keys only once that
 * is stored. The books stay where they are. Whatever cannot be read now is tried again at the next start.
 */
export function migrateFormatOne(stores: Stores, sets: Sets): Promise<void> {
  return migrate(stores, sets).catch(() => stores.notices.show({ key: 'note.readFailed' }));
}
