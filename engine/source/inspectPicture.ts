import { Refusal } from '../refusal';
import { MAX_PICTURE_PIXELS } from './limits';
import { declaredSize } from './pictureSize';
import { startsWithBytes, viewOfBytes } from './sourceFile';
import type { PictureSize } from './textPart';

const JPEG = { marker: 0xff, startOfScan: 0xda, endOfImage: 0xd9 };
const GIF = { extension: 0x21, hasPalette: 0x80 };

function pngIsWhole(bytes: Uint8Array): boolean {
  const view = viewOfBytes(bytes);
  for (let at = 8; at + 8 <= bytes.length; at += 12 + view.getUint32(at)) {
    if (startsWithBytes(bytes.subarray(at + 4), 'IEND')) return true;
  }
  return false;
}

/** A thumbnail in the metadata has an end marker too, so only one after the start of the pixels counts. */
function jpegIsWhole(bytes: Uint8Array): boolean {
  let scan = 2;
  while (scan + 4 <= bytes.length && bytes[scan + 1] !== JPEG.startOfScan) {
    const isSegment = bytes[scan] === JPEG.marker && bytes[scan + 1] !== JPEG.marker;
    scan += isSegment ? 2 + ((bytes[scan + 2] << 8) | bytes[scan + 3]) : 1;
  }
  for (let at = bytes.length; (at = bytes.lastIndexOf(JPEG.endOfImage, at - 1)) > scan;) {
    if (bytes[at - 1] === JPEG.marker) return true;
  }
  return false;
}

/** Only the first frame is drawn, so only that one need be there. */
function gifIsWhole(bytes: Uint8Array): boolean {
  const paletteBytes = (flags: number): number => (flags & GIF.hasPalette ? 6 << (flags & 7) : 0);
  for (let at = 13 + paletteBytes(bytes[10]); at < bytes.length; at++) {
    const isFrame = bytes[at] !== GIF.extension;
    at += isFrame ? 11 + paletteBytes(bytes[at + 9]) : 2;
    while (bytes[at] > 0) at += 1 + bytes[at];
    if (isFrame) return at < bytes.length;
  }
  return false;
}

/** WebP and BMP state, at `statedAt`, how many bytes follow `countedFrom`. */
const hasStatedLength = (bytes: Uint8Array, statedAt: number, countedFrom: number): boolean =>
  bytes.length >= statedAt + 4 && bytes.length >= countedFrom + viewOfBytes(bytes).getUint32(statedAt, true);

const FORMATS: [signature: string, isWhole: (bytes: Uint8Array) => boolean][] = [
  ['\x89PNG', pngIsWhole],
  ['\xff\xd8', jpegIsWhole],
  ['GIF8', gifIsWhole],
  ['RIFF', (bytes) => hasStatedLength(bytes, 4, 8)],
  ['BM', (bytes) => hasStatedLength(bytes, 2, 0)],
];

/** Whether a picture has lost its end, as an interrupted download has. Skia would draw the rest as blank. */
function isCutShort(bytes: Uint8Array): boolean {
  return FORMATS.some(([signature, isWhole]) => startsWithBytes(bytes, signature) && !isWhole(bytes));
}

/** A picture's size, or why it can be neither imported nor drawn. Nothing is decoded, so this is quick. */
export function inspectPicture(bytes: Uint8Array): PictureSize | Refusal {
  if (isCutShort(bytes)) return new Refusal('unreadable', 'cutShort');
  const size = declaredSize(bytes);
  if (size === null || size === 'more' || size.width * size.height <= 0) return new Refusal('notPicture');
  return size.width * size.height > MAX_PICTURE_PIXELS ? new Refusal('pictureTooLarge') : size;
}
