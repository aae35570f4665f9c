import { randomUUID } from 'expo-crypto';
import { batchesOf } from '@/lib/batches';
import type { StoringControl } from '../backgroundWork';
import { asStoredFile, unlessRefused } from '../bookFile';
import { FILES_IN_LIST, workFileFields } from '../fileLists';
import { forEachFile } from '../forEachFile';
import type { OpenedWork } from '../openResult';
import { NEW_WORK, type StoredFile } from '../records';
import type { Stores } from '../stores';
import { fileNameOf, type Arrival } from './arrival';
import { TextCopier } from './copying';

/** Positions were counted with these sizes, so the sizes stay even if a picker was wrong about one. */
const unstoredTexts = ({ members, parts }: Arrival): StoredFile[] =>
  members.map((member, i) => ({ ...asStoredFile(member, null), size: parts[i].size }));

/** Records the work after each batch of files, so that an interruption keeps what was finished. */
async function storeWork(
  stores: Stores,
  id: string,
  arrival: Arrival,
  control: StoringControl,
): Promise<void> {
  const { catalogue, documents, unstored, cache } = stores;
  const { pacer } = control;
  await control.firstPage();
  if ((await unlessRefused(arrival.verify(pacer))) === null) {
    // The Reader meets the same refusal, and shows it.
    unstored.delete(id);
    return void (await catalogue.remove(id));
  }
  const copier = new TextCopier(arrival.set, arrival.encodingMode, pacer);
  const texts = unstoredTexts(arrival);
  for (const [number, batch] of batchesOf(arrival.members, FILES_IN_LIST).entries()) {
    await forEachFile(batch, pacer, async (member, i) => {
      const at = number * FILES_IN_LIST + i;
      texts[at] = { ...texts[at], key: (await copier.copy(member)).key };
      control.countFile();
    });
    const work = catalogue.findWork(id);
    if (!work) return;
    await catalogue.put([
      { ...work, ...workFileFields(documents, { texts, pictures: copier.pictures }, work.fileLists) },
    ]);
  }
  unstored.delete(id);
  const { set, members, parts, openedIndex } = arrival;
  if (set.archive) cache.keepInflated(id, members[openedIndex], await parts[openedIndex].read(pacer));
}

/** The work can be read at once, from the picked files. Its record is written only after they are stored. */
export function addWork(stores: Stores, arrival: Arrival): OpenedWork {
  const { description, encodingMode, setId, set, parts, openedIndex } = arrival;
  const id = randomUUID();
  const { charStart } = parts[openedIndex];
  stores.unstored.set(id, arrival);
  stores.background.store(id, parts.length, (control) =>
    stores.files.guarding(() => storeWork(stores, id, arrival, control)),
  );
  stores.catalogue.draft({
    ...NEW_WORK,
    ...description,
    ...workFileFields(stores.documents, { texts: unstoredTexts(arrival), pictures: [] }),
    id,
    fileName: fileNameOf(arrival),
    encodingMode,
    setId,
    setName: set.name,
    lastCharOffset: charStart,
    lastOpenedAt: new Date().toISOString(),
  });
  return openedIndex > 0 ? { kind: 'work', workId: id, startAt: charStart } : { kind: 'work', workId: id };
}
