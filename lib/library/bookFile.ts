import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import type { FileSet } from '@/engine/source/fileSet';
import type { SetEntry, SourceFile } from '@/engine/source/sourceFile';
import type { FileStore } from '@/lib/files/fileStore';
import { keyForContent, sizeInKey } from '@/lib/files/keys';
import { readPicked, type PickedFile } from '@/lib/files/pickedFile';
import type { StoredFile } from './records';

/** A file of a set, whether it has just been picked or was stored earlier. */
export interface BookFile extends SourceFile {
  /** The key that it has, or would have, in the file store. */
  contentKey(pacer: Pacer): Promise<string>;
  /** Makes sure that it is stored, and resolves to its key. A `Refusal` means that it cannot be read. */
  keep(pacer: Pacer): Promise<string>;
}

export type BookEntry = SetEntry<BookFile>;

/** A set whose entries can be found by name. */
export interface IndexedSet {
  set: FileSet<BookFile>;
  entries: Map<string, BookEntry>;
}

export function indexed(set: FileSet<BookFile>): IndexedSet {
  return { set, entries: new Map(set.entries.map((entry) => [entry.name, entry])) };
}

/** Turns the refusal of a file that cannot be read into null. */
export function unlessRefused<T>(attempt: Promise<T>): Promise<T | null> {
  return attempt.catch((error) => (error instanceof Refusal ? null : Promise.reject(error)));
}

/** Null for a record that is gone or makes no sense. Rejects if it only cannot be read just now. */
export function unlessLost<T>(attempt: Promise<T>): Promise<T | null> {
  return attempt.catch((error) =>
    error instanceof Refusal && error.reason === 'unreadable' ? Promise.reject(error) : null,
  );
}

export function asStoredFile({ name, size, crc }: BookEntry, key: string | null): StoredFile {
  return { name, size, key, entry: crc === null ? null : name };
}

/** Without a key, it is a file that was never stored, and refuses everything. */
export function storedBookFile(files: FileStore, name: string, key: string | null): BookFile {
  const contentKey = async (): Promise<string> => key ?? Promise.reject(new Refusal('unreadable'));
  return {
    name,
    size: key === null ? 0 : sizeInKey(key),
    read: async (start, end) => files.read(await contentKey(), start, end),
    contentKey,
    async keep(pacer) {
      await files.ensure(await contentKey(), () => Promise.reject(new Refusal('vanished')), pacer);
      return contentKey();
    },
  };
}

/** A picked file on its way into storage: loaded at most once, and let go of once it is stored. */
export class PickedBookFile implements BookFile {
  readonly name: string;
  private loadedSize: number | null = null;
  private loading: Promise<Uint8Array> | null = null;
  private key: string | null = null;
  private isKept = false;

  constructor(
    private readonly files: FileStore,
    private readonly picked: PickedFile,
  ) {
    this.name = picked.name;
  }

  get size(): number {
    return this.loadedSize ?? this.picked.size;
  }

  async read(start: number, end: number): Promise<Uint8Array> {
    if (this.key && this.isKept) return this.files.read(this.key, start, end);
    return (await this.load()).subarray(start, end);
  }

  async contentKey(pacer: Pacer): Promise<string> {
    return (this.key ??= await keyForContent('books', await this.load(), pacer));
  }

  async keep(pacer: Pacer): Promise<string> {
    const key = await this.contentKey(pacer);
    await this.files.ensure(key, () => this.load(), pacer);
    this.isKept = true;
    this.loading = null;
    return key;
  }

  private async load(): Promise<Uint8Array> {
    try {
      const bytes = await (this.loading ??= readPicked(this.picked));
      this.loadedSize = bytes.length;
      return bytes;
    } catch (error) {
      this.loading = null;
      throw error;
    }
  }
}
