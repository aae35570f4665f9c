import { randomUUID } from 'expo-crypto';
import { strFromU8, strToU8 } from 'fflate';
import { LRUCache } from 'lru-cache';
import { Refusal } from '@/engine/refusal';
import type { Disk } from '@/lib/files/disk';
import { threadPacer } from '@/lib/threadPacer';

const CACHED_DOCUMENTS = 256;

/**
 * The records that are too many or too long for the key-value store, as JSON files that never change. A new
 * one is held in memory until `commit` writes it, just before the value that names it.
 */
export class Documents {
  private readonly unwritten = new Map<string, object>();
  private readonly dropped = new Set<string>();
  private readonly cache = new LRUCache<string, object>({ max: CACHED_DOCUMENTS });

  constructor(private readonly disk: Disk) {}

  /** Returns the new document's key. */
  add(value: object): string {
    const key = `records/${randomUUID()}`;
    this.unwritten.set(key, value);
    return key;
  }

  /** Marks a document that nothing names any more. The next commit deletes it. */
  drop(key: string): void {
    this.dropped.add(key);
  }

  /** The document, if it is in memory. */
  peek<T extends object>(key: string): T | undefined {
    return (this.unwritten.get(key) ?? this.cache.get(key)) as T | undefined;
  }

  /** Rejects with the `Refusal` 'vanished' or 'unreadable', or with the error of parsing it. */
  async read<T extends object>(key: string, parse: (data: unknown) => T): Promise<T> {
    const value = this.peek<T>(key) ?? parse(await this.readUncached(key));
    this.cache.set(key, value);
    return value;
  }

  async readUncached(key: string): Promise<unknown> {
    const bytes = await this.disk.read(key).catch(() => null);
    if (bytes) return JSON.parse(strFromU8(bytes));
    const isGone = await this.disk.sizeOf(key).then(
      (size) => size === null,
      () => false,
    );
    throw new Refusal(isGone ? 'vanished' : 'unreadable');
  }

  /** Writes the new documents, then the value that names them, and only then deletes the old ones. */
  async commit(writeValue: () => Promise<void>): Promise<void> {
    const dropped = new Set(this.dropped);
    const pacer = threadPacer();
    for (const [key, value] of [...this.unwritten]) {
      if (!dropped.has(key)) await this.disk.write(key, strToU8(JSON.stringify(value)), pacer);
      this.cache.set(key, value);
      this.unwritten.delete(key);
    }
    await writeValue();
    for (const key of dropped) {
      this.dropped.delete(key);
      // What cannot be deleted now is left to the clean-up.
      await this.disk.remove(key).catch(() => undefined);
    }
  }
}
