import { startsWithBytes, viewOfBytes } from './sourceFile';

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

const webpIsWhole = (bytes: Uint8Array): boolean =>
  bytes.length >= 8 && bytes.length >= 8 + viewOfBytes(bytes).getUint32(4, true);

const FORMATS: [signature: string, isWhole: (bytes: Uint8Array) => boolean][] = [
  ['\x89PNG', pngIsWhole],
  ['\xff\xd8', jpegIsWhole],
  ['GIF8', gifIsWhole],
  ['RIFF', webpIsWhole],
];

/** Whether a picture has lost its end, as an interrupted download has. Skia would draw the rest as blank. */
export function isCutShort(bytes: Uint8Array): boolean {
  return FORMATS.some(([signature, isWhole]) => startsWithBytes(bytes, signature) && !isWhole(bytes));
}
