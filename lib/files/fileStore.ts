import { Cancelled, type Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import type { Disk, Folder } from './disk';
import { keyForContent, sizeInKey } from './keys';

/** Turns the error of a failed write into the refusal that says so. */
export function asNotStored(error: unknown): never {
  throw error instanceof Cancelled || error instanceof Refusal ? error : new Refusal('notStored');
}

/** The reader's books, fonts and backgrounds, each under a key made from its content. */
export class FileStore {
  /** For each running task, the keys stored since it began. */
  private readonly guards = new Set<Set<string>>();
  /** Writing a file starts by emptying it, so a second write would tear it under those who read the first. */
  private readonly writing = new Map<string, Promise<void>>();

  constructor(private readonly disk: Disk) {}

  /** True for a file that is missing or cut short, and false for one that only cannot be looked at just now. */
  async isGone(key: string): Promise<boolean> {
    return !(await this.isWhole(key).catch(() => true));
  }

  /** Writes the file unless it is already there. A failed write leaves nothing behind. */
  async ensure(key: string, load: () => Promise<Uint8Array>, pacer: Pacer): Promise<void> {
    for (const guard of this.guards) guard.add(key);
    while (this.writing.has(key)) await Promise.allSettled([this.writing.get(key)]);
    const written = this.writeIfMissing(key, load, pacer).finally(() => this.writing.delete(key));
    this.writing.set(key, written);
    return written;
  }

  /** Resolves to the file's key. Rejects with a `Refusal`. */
  async add(folder: Folder, bytes: Uint8Array, pacer: Pacer): Promise<string> {
    const key = await keyForContent(folder, bytes, pacer);
    await this.ensure(key, async () => bytes, pacer).catch(asNotStored);
    return key;
  }

  /** Rejects with a `Refusal` that tells a file that is gone from one that cannot be read. */
  async read(key: string, start = 0, end = Infinity): Promise<Uint8Array> {
    const bytes = await this.disk.read(key, start, end).catch(() => null);
    if (bytes?.length === Math.max(0, Math.min(end, sizeInKey(key)) - start)) return bytes;
    throw new Refusal((await this.isGone(key)) ? 'vanished' : 'unreadable');
  }

  /** Never fails: what cannot be deleted now is left to the clean-up. */
  discard(key: string): Promise<void> {
    return this.disk.remove(key).catch(() => undefined);
  }

  /** Runs a task that stores files before it records them. `discardUnused` spares those files meanwhile. */
  async guarding<T>(task: () => Promise<T>): Promise<T> {
    const guard = new Set<string>();
    this.guards.add(guard);
    try {
      return await task();
    } finally {
      this.guards.delete(guard);
    }
  }

  /** Deletes those of `keys` that are neither in use nor about to be recorded. */
  discardUnused(keys: Iterable<string>, findUsed: () => Promise<Set<string>>, pacer: Pacer): Promise<void> {
    // A task that ends while `findUsed` is running may have recorded its files too late to be seen.
    const earlier = [...this.guards];
    return this.guarding(async () => {
      const used = await findUsed();
      for (const key of keys) {
        if (![used, ...earlier, ...this.guards].some((kept) => kept.has(key))) await this.discard(key);
        await pacer.breathe();
      }
    });
  }

  private async isWhole(key: string): Promise<boolean> {
    return (await this.disk.sizeOf(key)) === sizeInKey(key);
  }

  private async writeIfMissing(key: string, load: () => Promise<Uint8Array>, pacer: Pacer): Promise<void> {
    if (await this.isWhole(key)) return;
    const bytes = await load();
    try {
      await this.disk.write(key, bytes, pacer);
    } catch (error) {
      await this.discard(key);
      throw error;
    }
  }
}
