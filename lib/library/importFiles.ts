import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import { looseSet } from '@/engine/source/fileSet';
import { openChoice, openSet, type Opened, type OpeningOptions } from '@/engine/source/opening';
import { isTextName } from '@/engine/source/paths';
import type { ProgressListener } from '@/engine/source/sourceFile';
import { importFont, isFontFile } from '@/lib/fonts/store';
import { notify } from '@/lib/notices';
import { currentSettings } from '@/lib/settings/store';
import { threadPacer } from '@/lib/threadPacer';
import { IncomingCopy } from './incomingCopy';
import { findSet, holdSet, releaseSets } from './openSets';
import type { PickedFile } from './pickedFile';
import { registerWork, type OpenedWork } from './registerWork';

export type BookDestination = OpenedWork | { kind: 'contents'; setId: string };
export type ImportResult = BookDestination | { kind: 'font'; fontId: string };

export interface ImportOptions {
  /** Called while an archive's entry inflates, at most once for each hundredth. */
  onProgress?: ProgressListener;
  /** Cancelling it makes the import reject with `Cancelled`. */
  pacer?: Pacer;
}

function openingOptions({ onProgress, pacer = threadPacer() }: ImportOptions): OpeningOptions {
  let reported = 0;
  return {
    pacer,
    sequenceMode: currentSettings().sequenceMode,
    onProgress(fraction) {
      const percent = Math.floor(fraction * 100);
      if (percent > reported) onProgress?.((reported = percent) / 100);
    },
  };
}

let registering: Promise<unknown> = Promise.resolve();

async function register(opened: Opened<IncomingCopy>, pacer: Pacer): Promise<BookDestination> {
  if (opened.kind === 'contents') return { kind: 'contents', setId: holdSet(opened) };
  // One at a time, or a file that arrives twice at once would become two works.
  const work = registering.then(() => registerWork(opened, pacer));
  registering = work.catch(() => undefined);
  const destination = await work;
  if (opened.large) notify({ key: 'large' });
  return destination;
}

/**
 * Opens one pick, one folder or one incoming file. Rejects with a `Refusal`, and then has changed nothing.
 * A new work is returned before it has been copied into storage.
 */
export async function importFiles(
  files: readonly PickedFile[],
  given: ImportOptions = {},
): Promise<ImportResult> {
  const copies = files.map((file) => new IncomingCopy(file));
  const alone = copies.length === 1 ? copies[0] : null;
  if (alone && !isTextName(alone.name) && isFontFile(await alone.bytes())) {
    const font = await importFont({ name: alone.name, size: alone.size, read: () => alone.bytes() });
    return { kind: 'font', fontId: font.id };
  }
  const options = openingOptions(given);
  const opened = await openSet(looseSet(copies), options);
  if (opened.kind === 'contents') releaseSets();
  return register(opened, options.pacer);
}

/** Opens a row of the contents list. An archive among loose files may lead to contents of its own. */
export async function openSetEntry(
  setId: string,
  path: string,
  given: ImportOptions = {},
): Promise<BookDestination> {
  const contents = findSet(setId);
  const entry = contents?.choices.find(({ name }) => name === path);
  if (!contents || !entry) throw new Refusal('vanished');
  const options = openingOptions(given);
  return register(await openChoice(contents.set, entry, options), options.pacer);
}
