import { sweepFolder } from './files/store';
import { fontsRecord } from './fonts/store';
import { readWorkFiles } from './library/workFiles';
import { allWorks, loadWorks, worksRecord } from './library/works';
import { currentSettings, settingsRecord } from './settings/store';
import { threadPacer } from './threadPacer';

async function sweepBooks(): Promise<void> {
  if (!(await worksRecord.isComplete())) return;
  const pacer = threadPacer();
  const inUse = new Set<string | null>();
  for (const work of allWorks()) {
    // A list that cannot be read rejects, and so ends the sweep.
    const { members, pictures } = await readWorkFiles(work);
    for (const { uri } of [...members, ...pictures]) inUse.add(uri);
    inUse.add(work.sequenceGroup);
    await pacer.breathe();
  }
  await sweepFolder('books', inUse);
}

async function sweepFonts(): Promise<void> {
  if (!(await fontsRecord.isComplete())) return;
  await sweepFolder('fonts', new Set(fontsRecord.state.get().map(({ path }) => path)));
}

async function sweepBackgrounds(): Promise<void> {
  if (!(await settingsRecord.isComplete())) return;
  await sweepFolder('backgrounds', new Set([currentSettings().bgImageUri]));
}

/**
 * Reads what the first screen needs. Never rejects: a failure is a notice. Files that no record names are
 * then deleted in the background, but never on the word of a record that failed to load.
 */
export async function loadStoredData(): Promise<{ swept: Promise<unknown> }> {
  await Promise.all([settingsRecord.load(), fontsRecord.load(), loadWorks()]);
  return { swept: Promise.allSettled([sweepBooks(), sweepFonts(), sweepBackgrounds()]) };
}
