import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import type { ProgressListener } from '@/engine/source/sourceFile';
import { asStoredFile, unlessRefused } from '../bookFile';
import { discardReplacedBooks } from '../cleanUp';
import { areSameFiles, keysOf, workFileFields, type WorkFiles } from '../fileLists';
import { forEachFile } from '../forEachFile';
import { fileNameOf, openedAt, type Arrival } from '../importing/arrival';
import { TextCopier } from '../importing/copying';
import type { OpenedWork } from '../openResult';
import { progressCounter } from '../progressCounter';
import { nextEdition, withOwnTitle, type StoredFile, type Work } from '../records';
import type { Stores } from '../stores';
import type { Comparison } from './knownWorks';
import { mergeEditions } from './mergeEditions';
import { Relocator } from './relocate';

interface UpdateOptions {
  pacer: Pacer;
  onProgress?: ProgressListener;
}

/** Stores the new texts. One that cannot be read gets no key, so a damaged copy never replaces a sound one. */
async function copyArrival(
  arrival: Arrival,
  known: Comparison,
  { pacer, onProgress }: UpdateOptions,
): Promise<WorkFiles> {
  const copier = new TextCopier(arrival.set, known.work.encodingMode, pacer);
  const archiveKey = await arrival.set.archive?.contentKey(pacer);
  const isNewArchive = archiveKey !== undefined && !keysOf(known.files.texts).includes(archiveKey);
  if (isNewArchive) await arrival.verify(pacer);
  const count = progressCounter(arrival.members.length, onProgress);
  const texts: StoredFile[] = [];
  await forEachFile(arrival.members, pacer, async (member, i) => {
    const isSound = !isNewArchive || (await unlessRefused(arrival.parts[i].read(pacer))) !== null;
    texts[i] = isSound ? await copier.copy(member) : asStoredFile(member, null);
    count();
  });
  return { texts, pictures: copier.pictures };
}

function latestRecord({ catalogue }: Stores, id: string): Work {
  const work = catalogue.findWork(id);
  if (!work) throw new Refusal('vanished');
  return work;
}

/** The work's latest record as a new edition, with its place and marks in the new texts. */
async function relocated(stores: Stores, id: string, relocator: Relocator): Promise<Work> {
  for (;;) {
    const work = latestRecord(stores, id);
    const before = await stores.marks.read(work.marks);
    const [place, after] = [await relocator.place(work), await relocator.marks(before)];
    // The work may be open, and the reader may have moved meanwhile.
    if (work === latestRecord(stores, id))
      return {
        ...work,
        ...place,
        otherPlaces: {},
        marks: before.replacedBy(after),
        edition: nextEdition(work),
      };
  }
}

/** What a work is called once an arrival has brought its first text. */
function namesAfter(work: Work, arrival: Arrival): Partial<Work> {
  const { description, encodingMode, set } = arrival;
  const fileName = fileNameOf(arrival);
  // With no author a serial is titled after its archive, and this week's may be named "novel (3)".
  const keepsTitle =
    encodingMode !== work.encodingMode || (description.author === null && work.textCount > 1);
  if (keepsTitle) return { fileName };
  return { ...description, ...withOwnTitle(work, description.title), fileName, setName: set.name };
}

/**
 * Brings a known work up to date with the texts that have arrived, and restores any of its files that are gone.
 * The files, the place and the marks all change in one write, and only then are the old files deleted.
 */
export async function updateWork(
  stores: Stores,
  known: Comparison,
  arrival: Arrival,
  options: UpdateOptions,
): Promise<OpenedWork> {
  const { catalogue, documents, files, books, notices } = stores;
  const { pacer } = options;
  const { id, encodingMode } = known.work;
  const edition = await files.guarding(async () => {
    const next = await mergeEditions(
      stores,
      known,
      await copyArrival(arrival, known, options),
      arrival.members,
      encodingMode,
      pacer,
    );
    const relocator = new Relocator(
      known.texts,
      await books.entriesOf(next.texts),
      next.oldTexts,
      encodingMode,
      pacer,
    );
    const work = areSameFiles(known.files, next)
      ? latestRecord(stores, id)
      : await relocated(stores, id, relocator);

    stores.unstored.delete(id);
    await catalogue.put([
      {
        ...work,
        ...workFileFields(documents, next),
        ...(next.newTexts[0].index === 0 && namesAfter(work, arrival)),
        ...(next.added > 0 && work.status === 'finished' && { status: 'reading' }),
        setId: arrival.setId ?? work.setId,
        listed: true,
      },
    ]);
    return next;
  });

  const { added, changed, texts, pictures, newTexts } = edition;
  if (added + changed > 0) notices.show({ key: 'serial.updated', values: { added, changed } });
  discardReplacedBooks(stores, [...known.files.texts, ...known.files.pictures], [...texts, ...pictures]);
  return openedAt(stores, id, texts, newTexts[arrival.openedIndex].index);
}
