import { z } from 'zod';
import { baseNameOf } from '@/engine/source/paths';
import type { FileStore } from '@/lib/files/fileStore';
import { readPicked, type PickedFile } from '@/lib/files/pickedFile';
import { refuseUnlessFont } from '@/lib/files/validate';
import type { SavedSettings } from '@/lib/settings/savedSettings';
import { BUILTIN_FONT_ID } from '@/lib/settings/schema';
import { listShape, unitedById } from '@/lib/storage/listShape';
import { StoredRecord, type RecordHome } from '@/lib/storage/storedRecord';
import { threadPacer } from '@/lib/threadPacer';

export const FONT_EXTENSION = /\.(?:ttf|otf|ttc)$/i;

export const fontSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A key in the file store. */
  path: z.string(),
  addedAt: z.iso.datetime(),
});

export type FontFile = z.infer<typeof fontSchema>;

/** The installed fonts, oldest first. The built-in ones are not among them. */
export class Fonts extends StoredRecord<readonly FontFile[]> {
  constructor(
    home: RecordHome,
    private readonly files: FileStore,
    private readonly settings: SavedSettings,
  ) {
    super(home, 'fonts', listShape(fontSchema));
  }

  /** The same bytes again are the same font. Rejects with a `Refusal`. */
  async add(file: PickedFile): Promise<FontFile> {
    const bytes = await readPicked(file);
    refuseUnlessFont(bytes);
    return this.files.guarding(async () => {
      const path = await this.files.add('fonts', bytes, threadPacer());
      const id = baseNameOf(path);
      const name = baseNameOf(file.name).normalize('NFC').replace(FONT_EXTENSION, '');
      const font = this.find(id) ?? { id, name, path, addedAt: new Date().toISOString() };
      await this.adopt([font]);
      return font;
    });
  }

  /** Lists fonts whose files are already stored. */
  adopt(added: readonly FontFile[]): Promise<boolean> {
    return this.update((fonts) => unitedById(fonts, added));
  }

  /** If it was the chosen font, the built-in one takes over. */
  async remove(id: string): Promise<void> {
    const font = this.find(id);
    if (this.settings.get().fontId === id) await this.settings.save({ fontId: BUILTIN_FONT_ID });
    if (font && (await this.forget(id))) await this.files.discard(font.path);
  }

  /** Null when the font is unknown, or its file is gone. */
  async read(id: string): Promise<Uint8Array | null> {
    const font = this.find(id);
    return font ? this.files.read(font.path).catch(() => null) : null;
  }

  /** Makes the list agree with the files on disk. */
  async forgetVanished(): Promise<void> {
    await this.load();
    for (const { id, path } of this.state.get()) if (await this.files.isGone(path)) await this.forget(id);
  }

  private find(id: string): FontFile | undefined {
    return this.state.get().find((font) => font.id === id);
  }

  private forget(id: string): Promise<boolean> {
    return this.update((fonts) => fonts.filter((font) => font.id !== id));
  }
}
