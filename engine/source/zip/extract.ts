import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';
import type { Pacer } from '../../pacing';
import { Refusal } from '../../refusal';
import { MAX_FILE_BYTES } from '../limits';
import { viewOfBytes, type RangeReader, type SourceFile } from '../sourceFile';
import type { DirectoryRecord } from './directory';
import { archiveRefusal } from './faults';

const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };
const READ_BYTES = 256 * 1024;
/** Inflates in a few milliseconds without a JIT, and to no more than about 4 MB whatever it holds. */
const STEP_BYTES = 4 * 1024;
/** Sound deflate data gives output at least every 64 KB of input. Twice that with none means that it is damaged. */
const LONGEST_SILENCE = 128 * 1024;

async function dataStart(file: SourceFile, { headerAt, packedSize }: DirectoryRecord): Promise<number> {
  if (headerAt + LOCAL_HEADER.bytes + packedSize > file.size) throw archiveRefusal('damaged');
  const header = viewOfBytes(await file.read(headerAt, headerAt + LOCAL_HEADER.bytes));
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) throw archiveRefusal('damaged');
  return headerAt + LOCAL_HEADER.bytes + header.getUint16(26, true) + header.getUint16(28, true);
}

/** Makes a function that takes each step of a deflate stream and returns what that step inflates to. */
function inflater(): (step: Uint8Array, isLast: boolean) => Uint8Array {
  let output: Uint8Array;
  let silence = 0;
  const stream = new Inflate((chunk) => (output = chunk));
  return (step, isLast) => {
    try {
      stream.push(step, isLast);
    } catch {
      throw archiveRefusal('damaged');
    }
    silence = output.length > 0 ? 0 : silence + step.length;
    if (silence > LONGEST_SILENCE) throw archiveRefusal('damaged');
    return output;
  };
}

/**
 * One entry, inflated as far as it has been read. Inflating stops as soon as it passes the declared size, so a
 * limit that is checked against that size also holds for the bytes really inflated.
 */
class EntryStream {
  private readonly content: Uint8Array;
  private readonly inflate: ReturnType<typeof inflater> | null;
  private length = 0;
  private crc = 0;
  private isVerified = false;
  /** Where the packed bytes start in the file, how many have been inflated, and the next of them. */
  private packedAt: number | undefined;
  private consumed = 0;
  private block: Uint8Array = new Uint8Array(0);
  /** The step under way, which all readers wait for. A failed one stays, so every later read fails too. */
  private stepping: Promise<void> | null = null;

  constructor(
    private readonly file: SourceFile,
    private readonly record: DirectoryRecord,
  ) {
    if (record.fault) throw archiveRefusal(record.fault);
    if (record.size > MAX_FILE_BYTES) throw new Refusal('fileTooLarge');
    this.content = new Uint8Array(record.size);
    this.inflate = record.isDeflated ? inflater() : null;
  }

  async read(start: number, end: number, pacer: Pacer): Promise<Uint8Array> {
    const isReady = (): boolean => this.isVerified || (end < this.record.size && end <= this.length);
    while (!isReady()) {
      await (this.stepping ??= this.step().then(() => void (this.stepping = null)));
      if (!isReady()) await pacer.breathe();
    }
    return this.content.subarray(start, end);
  }

  private async step(): Promise<void> {
    const { record, content } = this;
    if (this.block.length === 0) this.block = await this.nextBlock();
    const packed = this.block.subarray(0, STEP_BYTES);
    this.block = this.block.subarray(packed.length);
    this.consumed += packed.length;
    const isLast = this.consumed === record.packedSize;

    const piece = this.inflate && packed.length > 0 ? this.inflate(packed, isLast) : packed;
    if (this.length + piece.length > content.length) throw archiveRefusal('damaged');
    content.set(piece, this.length);
    this.length += piece.length;
    this.crc = crc32(piece, this.crc);
    if (isLast && (this.length !== record.size || this.crc !== record.crc)) throw archiveRefusal('damaged');
    this.isVerified = isLast;
  }

  private async nextBlock(): Promise<Uint8Array> {
    const { file, record, consumed } = this;
    const at = (this.packedAt ??= await dataStart(file, record)) + consumed;
    const length = Math.min(READ_BYTES, record.packedSize - consumed);
    const block = await file.read(at, at + length);
    if (block.length !== length) throw archiveRefusal('damaged');
    return block;
  }
}

/** Reads an entry by ranges, inflating each byte once. A range that reaches the end waits for the size and CRC check. */
export function entryReader(file: SourceFile, record: DirectoryRecord): RangeReader {
  let stream: EntryStream | undefined;
  return async (start, end, pacer) => (stream ??= new EntryStream(file, record)).read(start, end, pacer);
}

/** One entry's content, with its size and CRC verified. */
export function extractEntry(file: SourceFile, record: DirectoryRecord, pacer: Pacer): Promise<Uint8Array> {
  return entryReader(file, record)(0, record.size, pacer);
}
