import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { Pacer } from '../../pacing';
import { Refusal } from '../../refusal';
import { MAX_FILE_BYTES } from '../limits';
import { viewOfBytes, type ProgressListener, type SourceFile } from '../sourceFile';
import type { DirectoryRecord } from './directory';
import { archiveRefusal } from './faults';

const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };
const READ_BYTES = 256 * 1024;
/** Inflates in a few milliseconds without a JIT, and to no more than about 8 MB whatever it holds. */
const STEP_BYTES = 8 * 1024;
/** Twice deflate's longest stored block. A stream that is silent for longer has ended early. */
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

/** Hands the entry's content to `take` piece by piece, until that returns false. */
async function unpack(
  file: SourceFile,
  record: DirectoryRecord,
  pacer: Pacer,
  take: (piece: Uint8Array) => boolean,
): Promise<void> {
  const start = await dataStart(file, record);
  const end = start + record.packedSize;
  const inflate = record.isDeflated ? inflater() : null;
  for (let blockAt = start; blockAt < end; blockAt += READ_BYTES) {
    const block = await file.read(blockAt, Math.min(blockAt + READ_BYTES, end));
    for (let at = 0; at < block.length; at += STEP_BYTES) {
      const step = block.subarray(at, at + STEP_BYTES);
      if (!take(inflate ? inflate(step, blockAt + at + step.length === end) : step)) return;
      await pacer.breathe();
    }
  }
}

function refuseKnownFaults(record: DirectoryRecord): void {
  if (record.fault) throw archiveRefusal(record.fault);
  if (record.size > MAX_FILE_BYTES) throw new Refusal('fileTooLarge');
}

/**
 * One entry's content, with its size and CRC verified. Inflating stops as soon as it passes the declared
 * size, so a limit that is checked against that size also holds for the bytes really inflated.
 */
export async function extractEntry(
  file: SourceFile,
  record: DirectoryRecord,
  pacer: Pacer,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  refuseKnownFaults(record);
  const content = new Uint8Array(record.size);
  let length = 0;
  let crc = 0;
  await unpack(file, record, pacer, (piece) => {
    if (length + piece.length > content.length) throw archiveRefusal('damaged');
    content.set(piece, length);
    length += piece.length;
    crc = crc32(piece, crc);
    if (piece.length > 0) onProgress?.(length / record.size);
    return true;
  });
  if (length !== record.size || crc !== record.crc) throw archiveRefusal('damaged');
  return content;
}

/** The first `wanted` bytes of an entry, unverified, inflating little more than those. */
export async function extractStart(
  file: SourceFile,
  record: DirectoryRecord,
  wanted: number,
): Promise<Uint8Array> {
  refuseKnownFaults(record);
  const start = new Uint8Array(Math.min(wanted, record.size));
  let length = 0;
  await unpack(file, record, new Pacer(), (piece) => {
    const needed = piece.subarray(0, start.length - length);
    start.set(needed, length);
    length += needed.length;
    return length < start.length;
  });
  return start.subarray(0, length);
}
