import { MAX_PICTURE_PIXELS } from './limits';
import { startsWithBytes, viewOfBytes } from './sourceFile';
import type { PictureSize } from './textPart';

const JPEG = { exif: 0xe1, startOfScan: 0xda, fill: 0xff };
/** Markers in the range of the frame headers that are something else. */
const NOT_FRAMES = [0xc4, 0xc8, 0xcc];
const ORIENTATION_TAG = 0x0112;
const FIRST_QUARTER_TURN = 5;

/** Whether an Exif segment says that the picture is shown on its side, as the decoder will. */
function isQuarterTurned(segment: Uint8Array): boolean {
  if (!startsWithBytes(segment, 'Exif\0\0') || segment.length < 14) return false;
  const tiff = viewOfBytes(segment.subarray(6));
  const little = tiff.getUint8(0) === 'I'.charCodeAt(0);
  const table = tiff.getUint32(4, little);
  const count = table + 2 <= tiff.byteLength ? tiff.getUint16(table, little) : 0;
  for (let i = 0, at = table + 2; i < count && at + 12 <= tiff.byteLength; i++, at += 12) {
    if (tiff.getUint16(at, little) === ORIENTATION_TAG)
      return tiff.getUint16(at + 8, little) >= FIRST_QUARTER_TURN;
  }
  return false;
}

function jpegSize(bytes: Uint8Array): PictureSize | null | 'more' {
  const view = viewOfBytes(bytes);
  let turned = false;
  for (let at = 2; at + 9 <= bytes.length;) {
    const marker = bytes[at + 1];
    if (bytes[at] !== JPEG.fill || marker === JPEG.startOfScan) return null;
    if (marker >= 0xc0 && marker <= 0xcf && !NOT_FRAMES.includes(marker)) {
      const [height, width] = [view.getUint16(at + 5), view.getUint16(at + 7)];
      return turned ? { width: height, height: width } : { width, height };
    }
    const next = marker === JPEG.fill ? at + 1 : at + 2 + view.getUint16(at + 2);
    if (marker === JPEG.exif) turned ||= isQuarterTurned(bytes.subarray(at + 4, next));
    at = next;
  }
  return 'more';
}

function declaredSize(bytes: Uint8Array): PictureSize | null | 'more' {
  const view = viewOfBytes(bytes);
  if (startsWithBytes(bytes, '\x89PNG\r\n\x1a\n') && bytes.length >= 24) {
    return { width: view.getUint32(16), height: view.getUint32(20) };
  }
  if (startsWithBytes(bytes, 'GIF8') && bytes.length >= 10) {
    return { width: view.getUint16(6, true), height: view.getUint16(8, true) };
  }
  return startsWithBytes(bytes, '\xff\xd8') ? jpegSize(bytes) : null;
}

/** Reads no more of a PNG, JPEG or GIF than its header. Null for anything else, and over the limit. */
export async function measurePicture(
  readStart: (length: number) => Promise<Uint8Array>,
): Promise<PictureSize | null> {
  // A JPEG's size comes after its metadata, which may be of any length.
  for (let length = 1024; ; length *= 16) {
    const start = await readStart(length);
    const size = declaredSize(start);
    if (size === 'more' && start.length >= length) continue;
    if (size === null || size === 'more') return null;
    const pixels = size.width * size.height;
    return pixels > 0 && pixels <= MAX_PICTURE_PIXELS ? size : null;
  }
}
