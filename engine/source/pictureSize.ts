import { MAX_PICTURE_PIXELS } from './limits';
import { startsWithBytes, viewOfBytes } from './sourceFile';
import type { PictureSize } from './textPart';

const JPEG = { exif: 0xe1, startOfScan: 0xda, fill: 0xff };
/** Markers in the range of the frame headers that are something else. */
const NOT_FRAMES = [0xc4, 0xc8, 0xcc];
const ORIENTATION_TAG = 0x0112;
const FIRST_QUARTER_TURN = 5;
const WEBP_SIDE = 0x3fff;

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

/** Each of WebP's three layouts keeps the size in a place of its own. */
function webpSize(bytes: Uint8Array): PictureSize {
  const view = viewOfBytes(bytes);
  const layout = bytes.subarray(12);
  if (startsWithBytes(layout, 'VP8X')) {
    return { width: (view.getUint32(23, true) >>> 8) + 1, height: (view.getUint32(26, true) >>> 8) + 1 };
  }
  if (startsWithBytes(layout, 'VP8L')) {
    const packed = view.getUint32(21, true);
    return { width: (packed & WEBP_SIDE) + 1, height: ((packed >>> 14) & WEBP_SIDE) + 1 };
  }
  return { width: view.getUint16(26, true) & WEBP_SIDE, height: view.getUint16(28, true) & WEBP_SIDE };
}

/** The size in a picture's header, or 'more' if the header goes on beyond these bytes. */
export function declaredSize(bytes: Uint8Array): PictureSize | null | 'more' {
  const view = viewOfBytes(bytes);
  if (startsWithBytes(bytes, '\x89PNG\r\n\x1a\n') && bytes.length >= 24) {
    return { width: view.getUint32(16), height: view.getUint32(20) };
  }
  if (startsWithBytes(bytes, 'GIF8') && bytes.length >= 10) {
    return { width: view.getUint16(6, true), height: view.getUint16(8, true) };
  }
  if (startsWithBytes(bytes.subarray(8), 'WEBPVP8') && bytes.length >= 30) return webpSize(bytes);
  if (startsWithBytes(bytes, 'BM') && bytes.length >= 26 && view.getUint32(6) === 0) {
    return { width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)) };
  }
  return startsWithBytes(bytes, '\xff\xd8') ? jpegSize(bytes) : null;
}

/** Reads no more of a picture than its header. Null for a file that is none, and over the limit. */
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
