import { Refusal } from '../refusal';
import { startsWithBytes, viewOfBytes } from './sourceFile';

const COLLECTION = 'ttcf\0';
/** TrueType, OpenType and their collection. The zero after the word tells it from a text that starts so. */
const SIGNATURES = ['\0\x01\0\0\0', 'OTTO\0', 'true\0', COLLECTION];
const HEADER_BYTES = 12;
const TABLE_RECORD_BYTES = 16;

/** Judges by the first bytes alone. */
export function isFontFile(bytes: Uint8Array): boolean {
  return SIGNATURES.some((signature) => startsWithBytes(bytes, signature));
}

/** Whether the file holds every table that its directory lists. Of a collection, only the first font is used. */
function holdsAllTables(bytes: Uint8Array): boolean {
  if (bytes.length < HEADER_BYTES + TABLE_RECORD_BYTES) return false;
  const view = viewOfBytes(bytes);
  const header = startsWithBytes(bytes, COLLECTION) ? view.getUint32(12) : 0;
  if (header + HEADER_BYTES > bytes.length) return false;
  const end = header + HEADER_BYTES + view.getUint16(header + 4) * TABLE_RECORD_BYTES;
  if (end > bytes.length) return false;
  for (let at = header + HEADER_BYTES; at < end; at += TABLE_RECORD_BYTES) {
    if (view.getUint32(at + 8) + view.getUint32(at + 12) > bytes.length) return false;
  }
  return true;
}

/** Skia accepts a font that has lost its end, and then draws nothing for the letters that were there. */
export function refuseUnlessWholeFont(bytes: Uint8Array): void {
  if (!isFontFile(bytes)) throw new Refusal('notFont');
  if (!holdsAllTables(bytes)) throw new Refusal('notFont', 'cutShort');
}
