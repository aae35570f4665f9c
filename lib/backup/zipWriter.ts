import { buf as crc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import type { Pacer } from '@/engine/pacing';
import type { ByteSink } from '@/lib/files/disk';

/** Each write to a phone's picked folder is a call into another app, so small entries are gathered. */
const WRITE_BYTES = 2 * 1024 * 1024;
/** Its checksum takes a few milliseconds without a JIT. */
const STEP_BYTES = 128 * 1024;

/**
 * Writes a ZIP as a stream, in ZIP64 once it passes 65,535 entries or 4 GB. Entries are stored as they are: most
 * books are archives already, and a phone would need many minutes to deflate a gigabyte in JavaScript.
 */
export class ZipWriter {
  private entry: ZipInputFile | null = null;
  private waiting: Uint8Array[] = [];
  private waitingBytes = 0;
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.waiting.push(bytes);
    this.waitingBytes += bytes.length;
  });

  constructor(
    private readonly sink: ByteSink,
    private readonly pacer: Pacer,
  ) {}

  startEntry(filename: string): void {
    this.endEntry();
    // Not fflate's ZipPassThrough, whose checksum takes 1.7 times as long without a JIT.
    this.entry = { filename, size: 0, crc: 0, compression: 0 };
    this.zip.add(this.entry);
  }

  /** Adds to the entry that was started last. */
  async write(bytes: Uint8Array): Promise<void> {
    const entry = this.entry!;
    for (let at = 0; at < bytes.length; at += STEP_BYTES) {
      const step = bytes.subarray(at, at + STEP_BYTES) as Uint8Array<ArrayBuffer>;
      entry.size += step.length;
      entry.crc = crc32(step, entry.crc);
      entry.ondata!(null, step, false);
      if (this.waitingBytes >= WRITE_BYTES) await this.flush();
      await this.pacer.breathe();
    }
  }

  async end(): Promise<void> {
    this.endEntry();
    this.zip.end();
    await this.flush();
  }

  private endEntry(): void {
    this.entry?.ondata!(null, new Uint8Array(), true);
  }

  private flush(): Promise<void> {
    const bytes = new Uint8Array(this.waitingBytes);
    let length = 0;
    for (const piece of this.waiting) {
      bytes.set(piece, length);
      length += piece.length;
    }
    this.waiting = [];
    this.waitingBytes = 0;
    return this.sink(bytes);
  }
}
