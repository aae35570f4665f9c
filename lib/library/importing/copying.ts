import type { Pacer } from '@/engine/pacing';
import type { EncodingMode } from '@/engine/source/encoding';
import type { FileSet } from '@/engine/source/fileSet';
import { isPictureName, pictureMentions, type PictureMentions } from '@/engine/source/mentionedPictures';
import { isArchiveName } from '@/engine/source/paths';
import { asStoredFile, unlessRefused, type BookEntry, type BookFile } from '../bookFile';
import type { StoredFile } from '../records';

/** Copies the texts of one set into storage, each with the pictures that it names. */
export class TextCopier {
  /** The pictures copied so far. An archive holds its own, so it adds none. */
  readonly pictures: StoredFile[] = [];
  private readonly kept = new Map<BookFile, Promise<string | null>>();
  private readonly seen = new Set<BookEntry>();
  private readonly candidates: BookEntry[];
  private readonly mentionedIn: PictureMentions<BookEntry>;

  constructor(
    set: FileSet<BookFile>,
    private readonly mode: EncodingMode,
    private readonly pacer: Pacer,
  ) {
    this.candidates = set.archive ? [] : set.entries.filter(({ name }) => isPictureName(name));
    this.mentionedIn = pictureMentions(this.candidates);
  }

  /** The result has no key if the text cannot be read. Rejects if it cannot be written. */
  async copy(text: BookEntry): Promise<StoredFile> {
    for (const picture of await this.picturesNamedIn(text)) {
      if (this.seen.has(picture)) continue;
      this.seen.add(picture);
      const key = await this.keep(picture);
      if (key) this.pictures.push(asStoredFile(picture, key));
    }
    const key = await this.keep(text);
    return asStoredFile(text, key);
  }

  /** The entries of an archive share one file, which is written once. */
  private keep({ file }: BookEntry): Promise<string | null> {
    if (!this.kept.has(file)) this.kept.set(file, unlessRefused(file.keep(this.pacer)));
    return this.kept.get(file)!;
  }

  private async picturesNamedIn(text: BookEntry): Promise<BookEntry[]> {
    if (this.seen.size === this.candidates.length || isArchiveName(text.name)) return [];
    const bytes = await unlessRefused(text.read(this.pacer));
    return bytes ? this.mentionedIn(bytes, this.mode, this.pacer) : [];
  }
}
