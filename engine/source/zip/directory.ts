// Offsets in this folder are those of PKWARE's APPNOTE.TXT, section 4.3.
import type { Pacer } from '../../pacing';
import { Refusal, type RefusalCause } from '../../refusal';
import { LIMITS } from '../limits';
import { distinctNamer, isDesktopMetadata, tidyName } from '../paths';
import { viewOfBytes, type SourceFile } from '../sourceFile';
import { locateDirectory, readUint64 } from './endRecord';
import { decodeEntryName } from './entryName';
import { archiveRefusal } from './faults';

export interface DirectoryRecord {
  name: string;
  size: number;
  packedSize: number;
  isDeflated: boolean;
  crc: number;
  /** Where its local header is in the file. */
  headerAt: number;
  /** Why it cannot be read, when the directory already tells. */
  fault: RefusalCause | null;
}

const SIGNATURE = 0x02014b50;
const FIXED_BYTES = 46;
const FLAG = { encrypted: 0x1, utf8: 0x800 };
const METHOD = { stored: 0, deflated: 8 };
const FIELD = { zip64: 0x0001, unicodePath: 0x7075 };
const SEE_ZIP64 = 0xffffffff;
/** Deflate's best: 258 bytes from two bits. */
const BEST_RATIO = 1032;
const RECORDS_PER_BREATH = 64;

function extraField(extra: Uint8Array, id: number): Uint8Array | null {
  for (let at = 0; at + 4 <= extra.length;) {
    const end = at + 4 + (extra[at + 2] | (extra[at + 3] << 8));
    if ((extra[at] | (extra[at + 1] << 8)) === id) return extra.subarray(at + 4, end);
    at = end;
  }
  return null;
}

/** The ZIP64 field holds, in order, only the numbers that did not fit. */
function widened(numbers: number[], extra: Uint8Array): number[] {
  const field = numbers.includes(SEE_ZIP64) ? extraField(extra, FIELD.zip64) : null;
  if (!field) return numbers;
  let used = 0;
  return numbers.map((number) =>
    number === SEE_ZIP64 && (used += 8) <= field.length ? readUint64(viewOfBytes(field), used - 8) : number,
  );
}

function faultOf(flags: number, method: number, size: number, packedSize: number): RefusalCause | null {
  if (flags & FLAG.encrypted) return 'passwordProtected';
  if (method === METHOD.stored) return size === packedSize ? null : 'damaged';
  if (method === METHOD.deflated) return size <= packedSize * BEST_RATIO ? null : 'damaged';
  return 'unsupportedCompression';
}

/** The record at `at`, which is null for a folder, and where the next one starts. Null if none is there. */
function parseRecord(bytes: Uint8Array, view: DataView, at: number, shift: number) {
  if (view.getUint32(at, true) !== SIGNATURE) return null;
  const nameEnd = at + FIXED_BYTES + view.getUint16(at + 28, true);
  const extraEnd = nameEnd + view.getUint16(at + 30, true);
  const next = extraEnd + view.getUint16(at + 32, true);
  if (next > bytes.length) return null;

  const extra = bytes.subarray(nameEnd, extraEnd);
  const flags = view.getUint16(at + 8, true);
  const rawName = bytes.subarray(at + FIXED_BYTES, nameEnd);
  const name = decodeEntryName(rawName, (flags & FLAG.utf8) !== 0, extraField(extra, FIELD.unicodePath));
  if (/[/\\]$/.test(name)) return { record: null, next };

  const method = view.getUint16(at + 10, true);
  const narrow = [24, 20, 42].map((offset) => view.getUint32(at + offset, true));
  const [size, packedSize, headerAt] = widened(narrow, extra);
  const fault = faultOf(flags, method, size, packedSize);
  const record: DirectoryRecord = {
    name: tidyName(name),
    // A size that cannot be true must not push the entry's sequence over the limit.
    size: fault === 'damaged' ? 0 : size,
    packedSize,
    isDeflated: method === METHOD.deflated,
    crc: view.getInt32(at + 16, true),
    headerAt: headerAt + shift,
    fault,
  };
  return { record, next };
}

/**
 * Lists an archive's files from its central directory alone. A broken record is stepped over, so that it
 * hides no other; `isWhole` says whether there was one.
 */
export async function readDirectory(file: SourceFile, pacer: Pacer, mostEntries: number = LIMITS.entries) {
  const { start, end, shift } = await locateDirectory(file);
  const bytes = await file.read(start, end);
  if (bytes.length !== end - start) throw archiveRefusal('damaged');
  const view = viewOfBytes(bytes);
  const distinct = distinctNamer();
  const records: DirectoryRecord[] = [];
  let covered = 0;
  for (let at = 0, steps = 1; at >= 0 && at + FIXED_BYTES <= bytes.length; steps++) {
    if (steps % RECORDS_PER_BREATH === 0) await pacer.breathe();
    const parsed = parseRecord(bytes, view, at, shift);
    if (!parsed) {
      at = bytes.indexOf(SIGNATURE & 0xff, at + 1);
      continue;
    }
    const { record, next } = parsed;
    if (record && !isDesktopMetadata(record.name)) {
      record.name = distinct(record.name);
      if (records.push(record) > mostEntries) throw new Refusal('tooManyEntries');
    }
    covered += next - at;
    at = next;
  }
  return { records, isWhole: covered === bytes.length };
}
