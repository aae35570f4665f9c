import { z } from 'zod';
import { Refusal } from '@/engine/refusal';
import { filesInFolder } from '@/lib/device/folders';
import type { PickedFile } from '@/lib/files/pickedFile';
import { Observable } from '@/lib/observable';
import { StoredRecord, type RecordHome } from '@/lib/storage/storedRecord';
import { FONT_EXTENSION, type Fonts } from './fonts';

const linkSchema = z.object({
  uri: z.string().nullable(),
  /** The files that have been looked at, so that none is read twice and a deleted font stays deleted. */
  seen: z.array(z.string()),
});

const labelOf = ({ name, size }: PickedFile): string => `${size} ${name}`;

/** The folder that the companion add-on fills with fonts. */
export class FontFolder {
  /** True once `rescan` has found a linked folder. */
  readonly isLinked = new Observable(false);
  private readonly record: StoredRecord<z.infer<typeof linkSchema>>;

  constructor(
    private readonly home: RecordHome,
    private readonly fonts: Fonts,
  ) {
    this.record = new StoredRecord(home, 'fontFolder', {
      empty: linkSchema.parse({ uri: null, seen: [] }),
      parse: (data) => ({ value: linkSchema.parse(data), isWhole: true }),
      merge: (_stored, current) => current,
    });
  }

  async link(uri: string): Promise<void> {
    await this.record.update(() => ({ uri, seen: [] }));
    await this.rescan();
  }

  /** Takes in the linked folder's new fonts. A failure is a notice. */
  async rescan(): Promise<void> {
    await Promise.all([this.fonts.forgetVanished(), this.record.load()]);
    const { uri, seen } = this.record.state.get();
    if (uri === null) return;
    this.isLinked.set(true);
    const files = await filesInFolder(uri).catch(() => this.home.notices.show({ key: 'note.readFailed' }));
    for (const file of files ?? []) {
      if (!FONT_EXTENSION.test(file.name) || seen.includes(labelOf(file))) continue;
      if (await this.tryAdding(file))
        await this.record.update((link) => ({ ...link, seen: [...link.seen, labelOf(file)] }));
    }
  }

  /** Whether there is no point in looking at the file again. */
  private async tryAdding(file: PickedFile): Promise<boolean> {
    try {
      await this.fonts.add(file);
      return true;
    } catch (error) {
      const reason = error instanceof Refusal ? error.reason : null;
      if (reason === 'notStored') this.home.notices.show({ key: 'note.saveFailed' });
      return reason === 'notFont';
    }
  }
}
