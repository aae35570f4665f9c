import { LRUCache } from 'lru-cache';
import { fileEntry } from '@/engine/source/fileSet';
import { isPictureName } from '@/engine/source/mentionedPictures';
import { asParts, type Member } from '@/engine/source/parts';
import { pictureFinder } from '@/engine/source/pictures';
import type { TextPart } from '@/engine/source/textPart';
import { archiveSet } from '@/engine/source/zip/archive';
import type { FileStore } from '@/lib/files/fileStore';
import { threadPacer } from '@/lib/threadPacer';
import {
  asStoredFile,
  indexed,
  storedBookFile,
  unlessRefused,
  type BookEntry,
  type IndexedSet,
} from './bookFile';
import type { WorkFiles } from './fileLists';
import type { StoredFile } from './records';

const CACHED_ARCHIVES = 4;

/** Reads the texts and pictures that records name, whether they are plain files or entries of archives. */
export class StoredBooks {
  private readonly archives = new LRUCache<string, IndexedSet>({ max: CACHED_ARCHIVES });

  constructor(private readonly files: FileStore) {}

  /** Rejects with a `Refusal`. */
  async archive(key: string): Promise<IndexedSet> {
    let archive = this.archives.get(key);
    if (!archive) {
      archive = indexed(await archiveSet(storedBookFile(this.files, '', key), threadPacer()));
      this.archives.set(key, archive);
    }
    return archive;
  }

  /** One entry for each file. That of a file that is gone refuses to be read. */
  async entriesOf(files: readonly StoredFile[]): Promise<BookEntry[]> {
    const archives = await this.archivesOf(files);
    return files.map(({ name, size, key, entry }) => {
      const inArchive = entry === null ? null : archives.get(key)?.entries.get(entry);
      const found =
        inArchive ?? fileEntry(storedBookFile(this.files, name, entry === null ? key : null), name);
      return { ...found, name, size };
    });
  }

  /** The pictures that a work lists, and those in the archives of its texts. */
  async picturesOf({ texts, pictures }: WorkFiles): Promise<StoredFile[]> {
    const inArchives = [...(await this.archivesOf(texts))].flatMap(([key, archive]) =>
      (archive?.set.entries ?? [])
        .filter(({ name }) => isPictureName(name))
        .map((entry) => asStoredFile(entry, key)),
    );
    return [...pictures, ...inArchives];
  }

  /** `asMember` may give a quicker way to read a text. */
  async partsOf({ texts, pictures }: WorkFiles, asMember: (entry: BookEntry) => Member): Promise<TextPart[]> {
    const archives = await this.archivesOf(texts);
    const [entries, listed] = [await this.entriesOf(texts), await this.entriesOf(pictures)];
    const findListed = pictureFinder(() => listed);
    const byName = new Map(texts.map((text) => [text.name, text]));
    return asParts(entries.map(asMember), (textName, path) => {
      const { key, entry } = byName.get(textName)!;
      return archives.get(key)?.set.findPicture(entry ?? textName, path) ?? findListed(textName, path);
    });
  }

  /** Null for an archive that cannot be read. */
  private async archivesOf(files: readonly StoredFile[]): Promise<Map<string | null, IndexedSet | null>> {
    const archives = new Map<string | null, IndexedSet | null>();
    for (const { key, entry } of files) {
      if (key === null || entry === null || archives.has(key)) continue;
      archives.set(key, await unlessRefused(this.archive(key)));
    }
    return archives;
  }
}
