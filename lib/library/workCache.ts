import { strFromU8, strToU8 } from 'fflate';
import type { Member } from '@/engine/source/parts';
import type { RangeReader } from '@/engine/source/sourceFile';
import type { Disk } from '@/lib/files/disk';
import { threadPacer } from '@/lib/threadPacer';
import type { BackgroundWork } from './backgroundWork';
import type { BookEntry } from './bookFile';
import type { Work } from './records';

/** A smaller text inflates in about the time that it takes to read a file. */
const WORTH_KEEPING_BYTES = 64 * 1024;
const UUID_LENGTH = 36;

const indexKey = ({ id, edition }: Work): string => `cache/${id}-${edition}`;

const textKey = (workId: string, { crc, size }: BookEntry): string =>
  `cache/${workId}-${(crc ?? 0) >>> 0}-${size}`;

/** What can be worked out again: page indexes, and the inflated texts of archives. No failure here is reported. */
export class WorkCache {
  constructor(
    private readonly disk: Disk,
    private readonly background: BackgroundWork,
  ) {}

  /** Null when there is none. It may be stale or cut short, so the caller must check what it gets. */
  readSavedIndex(work: Work): Promise<string | null> {
    return this.disk.read(indexKey(work)).then(strFromU8, () => null);
  }

  saveIndex(work: Work, text: string): void {
    this.write(indexKey(work), strToU8(text));
  }

  /** Reads a long entry of an archive from its inflated copy, or else makes that copy once it has been verified. */
  memberOf(workId: string, entry: BookEntry): Member {
    const { name, size, crc } = entry;
    if (size < WORTH_KEEPING_BYTES) return entry;
    if (crc === null) return { name, size, read: entry.read, readRange: entry.rangeReader() };
    const key = textKey(workId, entry);
    let hasCopy: Promise<boolean> | undefined;
    let inflate: RangeReader | undefined;
    let isCopying = false;
    const readRange: RangeReader = async (start, end, pacer) => {
      hasCopy ??= this.disk.sizeOf(key).then(
        (length) => length === size,
        () => false,
      );
      const copied = (await hasCopy) && (await this.disk.read(key, start, end).catch(() => null));
      if (copied) return copied;
      const reader = (inflate ??= entry.rangeReader());
      const bytes = await reader(start, end, pacer);
      if (end >= size && !isCopying) {
        isCopying = true;
        // With the copy on disk, the inflated text need not stay in memory.
        this.write(key, await reader(0, size, pacer), () => (hasCopy = inflate = undefined));
      }
      return bytes;
    };
    return { name, size, readRange, read: (pacer) => readRange(0, size, pacer) };
  }

  /** Keeps a text that has just been inflated and verified, so that reopening its work waits for neither. */
  keepInflated(workId: string, entry: BookEntry, bytes: Uint8Array): void {
    if (entry.size >= WORTH_KEEPING_BYTES) this.write(textKey(workId, entry), bytes);
  }

  async bytesUsed(): Promise<number> {
    const sizes = await Promise.all((await this.disk.keysIn('cache')).map((key) => this.disk.sizeOf(key)));
    return sizes.reduce<number>((sum, size) => sum + (size ?? 0), 0);
  }

  async discard(isUnwanted: (workId: string) => boolean): Promise<void> {
    for (const key of await this.disk.keysIn('cache').catch(() => [])) {
      const workId = key.slice('cache/'.length).slice(0, UUID_LENGTH);
      if (isUnwanted(workId)) await this.disk.remove(key).catch(() => undefined);
    }
  }

  private write(key: string, bytes: Uint8Array, onWritten?: () => void): void {
    this.background.follow(this.disk.write(key, bytes, threadPacer()).then(onWritten));
  }
}
