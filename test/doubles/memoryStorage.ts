import type { Disk } from '@/lib/files/disk';
import type { KeyValueStore } from '@/lib/storage/keyValueStore';

/** The limits of AsyncStorage on Android. */
const MOST_BYTES = { inAll: 6 * 1024 * 1024, inValue: 2 * 1024 * 1024 };

/** A key-value store and a disk, with the faults that a phone's can have. It outlives the libraries built on it. */
export class MemoryStorage {
  items = new Map<string, string>();
  files = new Map<string, Uint8Array>();
  /** The keys of the values and files whose reading fails. */
  unreadable = new Set<string>();
  /** Decides each write or deletion, given its number from 1 and its key. */
  failsWrite: (number: number, key: string) => boolean = () => false;
  writes: { key: string; bytes: number }[] = [];
  reads: { key: string; bytes: number }[] = [];

  values: KeyValueStore = {
    getItem: async (key) => {
      const value = this.items.get(key) ?? null;
      const bytes = Buffer.byteLength(value ?? '');
      if (this.unreadable.has(key) || bytes > MOST_BYTES.inValue) throw new Error(`Cannot read ${key}`);
      this.reads.push({ key, bytes });
      return value;
    },
    setItem: async (key, value) => {
      this.attempt(key, Buffer.byteLength(value));
      const all = [...new Map(this.items).set(key, value)].flat().join('');
      if (Buffer.byteLength(all) > MOST_BYTES.inAll) throw new Error('database or disk is full');
      this.items.set(key, value);
    },
    removeItem: async (key) => {
      this.attempt(key, 0);
      this.items.delete(key);
    },
  };

  disk: Disk = {
    sizeOf: async (key) => this.files.get(key)?.length ?? null,
    read: async (key, start, end) => {
      const bytes = this.files.get(key)?.slice(start, end);
      if (!bytes || this.unreadable.has(key)) throw new Error(`Cannot read ${key}`);
      this.reads.push({ key, bytes: bytes.length });
      return bytes;
    },
    write: async (key, bytes) => {
      // A write that fails is torn: half of it stays.
      this.files.set(key, bytes.slice(0, bytes.length >> 1));
      this.attempt(key, bytes.length);
      this.files.set(key, bytes.slice());
    },
    remove: async (key) => {
      this.attempt(key, 0);
      this.files.delete(key);
    },
    keysIn: async (folder) => this.keysIn(folder),
  };

  keysIn(folder: string): string[] {
    return [...this.files.keys()].filter((key) => key.startsWith(`${folder}/`));
  }

  /** What a restart finds: the same contents, with no faults, and out of the reach of the earlier library. */
  copy(): MemoryStorage {
    return Object.assign(new MemoryStorage(), { items: new Map(this.items), files: new Map(this.files) });
  }

  private attempt(key: string, bytes: number): void {
    if (this.failsWrite(this.writes.push({ key, bytes }), key)) throw new Error(`Cannot write ${key}`);
  }
}

/** Runs `action` on copies of `start`: with each of its writes failing alone, and with a power cut at each. */
export async function* withEachWriteFailing(
  start: MemoryStorage,
  action: (storage: MemoryStorage) => Promise<unknown>,
) {
  const undisturbed = start.copy();
  await action(undisturbed);
  if (undisturbed.writes.length === 0) throw new Error('The action wrote nothing');
  for (let failing = 1; failing <= undisturbed.writes.length; failing++) {
    for (const failsWrite of [
      (number: number) => number === failing,
      (number: number) => number >= failing,
    ]) {
      const storage = Object.assign(start.copy(), { failsWrite });
      await action(storage);
      yield storage.copy();
    }
  }
}
