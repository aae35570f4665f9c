import { startsWithBytes, viewOfBytes, type SourceFile } from '../sourceFile';
import { archiveRefusal } from './faults';

const END = { signature: 0x06054b50, bytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_END = { signature: 0x06064b50, bytes: 56 };
const LONGEST_COMMENT = 0xffff;

interface DirectorySpan {
  start: number;
  end: number;
  /** The length of whatever precedes the archive, such as a self-extractor. Recorded offsets omit it. */
  shift: number;
}

export function readUint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

/** What the end record at `at` says, where `tail` begins at `tailStart` in the file. */
function spanFrom(tail: DataView, at: number, tailStart: number): DirectorySpan | null {
  const wideAt = at - ZIP64_LOCATOR.bytes - ZIP64_END.bytes;
  const isWide =
    wideAt >= 0 &&
    tail.getUint32(at - ZIP64_LOCATOR.bytes, true) === ZIP64_LOCATOR.signature &&
    tail.getUint32(wideAt, true) === ZIP64_END.signature;
  const size = isWide ? readUint64(tail, wideAt + 40) : tail.getUint32(at + 12, true);
  const offset = isWide ? readUint64(tail, wideAt + 48) : tail.getUint32(at + 16, true);
  const end = tailStart + (isWide ? wideAt : at);
  const start = end - size;
  return start >= offset ? { start, end, shift: start - offset } : null;
}

/** Finds the central directory through the record that ends the archive. */
export async function locateDirectory(file: SourceFile): Promise<DirectorySpan> {
  const reach = ZIP64_END.bytes + ZIP64_LOCATOR.bytes + END.bytes + LONGEST_COMMENT;
  const tailStart = Math.max(0, file.size - reach);
  const bytes = await file.read(tailStart, file.size);
  const tail = viewOfBytes(bytes);
  const spans: DirectorySpan[] = [];
  for (let at = bytes.length - END.bytes; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END.signature) continue;
    const span = spanFrom(tail, at, tailStart);
    if (span?.shift === 0) return span;
    if (span) spans.push(span);
  }
  // A comment may hold what looks like an end record, so a shifted one counts only when no exact one does.
  // If the file itself starts with "PK", it is a cut-off ZIP, and this end record belongs to a ZIP stored inside it.
  if (spans.length === 0 || startsWithBytes(await file.read(0, 2), 'PK')) throw archiveRefusal('damaged');
  return spans[0];
}
