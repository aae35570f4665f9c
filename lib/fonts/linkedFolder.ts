import { z } from 'zod';
import { Refusal } from '@/engine/refusal';
import { filesInFolder, pickFolderUri } from '@/lib/device/folders';
import type { PickedFile } from '@/lib/library/pickedFile';
import { notify } from '@/lib/notices';
import { useObserved } from '@/lib/observable';
import { StoredRecord } from '@/lib/storage/storedRecord';
import { dropVanishedFonts, FONT_EXTENSION, importFont } from './store';

const linkSchema = z.object({
  uri: z.string().nullable(),
  /** The files that have been looked at, so that none is read twice and a deleted font stays deleted. */
  seen: z.array(z.string()),
});

const linkRecord = new StoredRecord<z.infer<typeof linkSchema>>('fontFolder', {
  empty: { uri: null, seen: [] },
  parse: (data) => ({ value: linkSchema.parse(data), whole: true }),
  merge: (_stored, current) => current,
});

const labelOf = ({ name, size }: PickedFile) => `${size} ${name}`;

/** Whether there is no point in looking at the file again. */
async function tryImporting(file: PickedFile): Promise<boolean> {
  try {
    await importFont(file);
  } catch (error) {
    const reason = error instanceof Refusal ? error.reason : null;
    if (reason === 'notStored') notify({ key: 'saveFailed' });
    return reason === 'notFont';
  }
  return true;
}

/** True once `rescanFonts` has found a linked folder. */
export function useHasFontFolder(): boolean {
  return useObserved(linkRecord.state).uri !== null;
}

/** Call when Fonts opens. Takes in the linked folder's new fonts. A failure is a notice. */
export async function rescanFonts(): Promise<void> {
  await Promise.all([dropVanishedFonts(), linkRecord.load()]);
  const { uri, seen } = linkRecord.state.get();
  if (uri === null) return;
  const files = await filesInFolder(uri).catch(() => notify({ key: 'readFailed' }));
  for (const file of files ?? []) {
    if (!FONT_EXTENSION.test(file.name) || seen.includes(labelOf(file))) continue;
    if (await tryImporting(file))
      await linkRecord.update((link) => ({ ...link, seen: [...link.seen, labelOf(file)] }));
  }
}

/** Asks for the folder that the companion add-on fills. Cancelling changes nothing. */
export async function linkFontFolder(): Promise<void> {
  const uri = await pickFolderUri();
  if (uri === null) return;
  await linkRecord.update(() => ({ uri, seen: [] }));
  await rescanFonts();
}
