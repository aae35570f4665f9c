import { buf as crc32 } from 'crc-32';
import { decoderFor } from '../encoding';
import { viewOfBytes } from '../sourceFile';

const utf8 = decoderFor('utf-8');
const cp932 = decoderFor('shift_jis');

/** Info-ZIP's field holds a version, the CRC of the name that it translates, and the translation. */
function translatedName(raw: Uint8Array, field: Uint8Array | null): string | null {
  if (!field || field.length <= 5 || field[0] !== 1) return null;
  // A tool that renames an entry may leave a stale field behind.
  return viewOfBytes(field).getInt32(1, true) === crc32(raw) ? utf8.decode(field.subarray(5)) : null;
}

/** Backslashes become slashes only after decoding: in Shift_JIS the second byte of 表 or ソ is a backslash's. */
export function decodeEntryName(
  raw: Uint8Array,
  flaggedUtf8: boolean,
  unicodePath: Uint8Array | null,
): string {
  const name = translatedName(raw, unicodePath) ?? utf8.decode(raw);
  if (flaggedUtf8 || !name.includes('\ufffd')) return name;
  return cp932.decode(raw);
}
