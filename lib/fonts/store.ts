import { z } from 'zod';
import { Refusal } from '@/engine/refusal';
import { baseNameOf } from '@/engine/source/paths';
import { startsWithBytes } from '@/engine/source/sourceFile';
import { discardFile, isStored, readStored, storeBytes } from '@/lib/files/store';
import { IncomingCopy } from '@/lib/library/incomingCopy';
import type { PickedFile } from '@/lib/library/pickedFile';
import { useObserved } from '@/lib/observable';
import { BUILTIN_FONT_ID } from '@/lib/settings/schema';
import { currentSettings, saveSettings } from '@/lib/settings/store';
import { listShape } from '@/lib/storage/listShape';
import { StoredRecord } from '@/lib/storage/storedRecord';
import { threadPacer } from '@/lib/threadPacer';

const fontSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A key in the file store. */
  path: z.string(),
  addedAt: z.iso.datetime(),
});

export type FontFile = z.infer<typeof fontSchema>;

export const fontsRecord = new StoredRecord('fonts', listShape(fontSchema));

/** TrueType, OpenType and their collection. The zero that follows tells the words from a text's. */
const FONT_OPENINGS = ['\0\x01\0\0\0', 'OTTO\0', 'true\0', 'ttcf\0'];
export const FONT_EXTENSION = /\.(?:ttf|otf|ttc)$/i;

export function isFontFile(bytes: Uint8Array): boolean {
  return FONT_OPENINGS.some((opening) => startsWithBytes(bytes, opening));
}

/** The installed fonts, oldest first. The built-in one is not among them. */
export function useFontFiles(): readonly FontFile[] {
  return useObserved(fontsRecord.state);
}

const findFont = (id: string) => fontsRecord.state.get().find((font) => font.id === id);

/** The same bytes again are the same font. Rejects with a `Refusal`. */
export async function importFont(file: PickedFile): Promise<FontFile> {
  const bytes = await new IncomingCopy(file).bytes();
  if (!isFontFile(bytes)) throw new Refusal('notFont');
  const path = await storeBytes('fonts', bytes, threadPacer()).catch(() =>
    Promise.reject(new Refusal('notStored')),
  );
  await fontsRecord.load();
  const id = baseNameOf(path);
  const name = baseNameOf(file.name).normalize('NFC').replace(FONT_EXTENSION, '');
  const font = findFont(id) ?? { id, name, path, addedAt: new Date().toISOString() };
  await fontsRecord.update((fonts) => (fonts.includes(font) ? fonts : [...fonts, font]));
  return font;
}

/** If it was the chosen font, the built-in one takes over. */
export async function deleteFont(id: string): Promise<void> {
  const font = findFont(id);
  if (currentSettings().fontId === id) await saveSettings({ fontId: BUILTIN_FONT_ID });
  const isForgotten = await fontsRecord.update((fonts) => fonts.filter((other) => other.id !== id));
  if (font && isForgotten) await discardFile(font.path);
}

/** Null when the font is unknown, or its file is gone. */
export async function readFontBytes(id: string): Promise<Uint8Array | null> {
  const font = findFont(id);
  return font ? readStored(font.path).catch(() => null) : null;
}

/** Makes the list agree with the font folder. */
export async function dropVanishedFonts(): Promise<void> {
  await fontsRecord.load();
  for (const { id, path } of fontsRecord.state.get()) {
    if (!(await isStored(path))) await fontsRecord.update((fonts) => fonts.filter((font) => font.id !== id));
  }
}
