import type { Pacer } from '../pacing';
import { decoderFor, type Charset } from './encoding';
import type { RangeReader } from './sourceFile';

/** The most that is decoded without a pause. Even, so that UTF-16 stays aligned. */
const PIECE_BYTES = 6 * 1024;
/** Enough to see the LF after a CR that ends the piece, and whether anything follows that. */
const PEEK_BYTES = 4;
const LF = 10;
const CR = 13;

/** Just past the first line end between `from` and `to`, or -1. Neither CR nor LF is ever a trail byte. */
function lineEndIn(bytes: Uint8Array, { label }: Charset, from: number, to: number): number {
  const step = label === 'utf-16le' || label === 'utf-16be' ? 2 : 1;
  const low = label === 'utf-16be' ? 1 : 0;
  const codeAt = (i: number): number => (step === 2 && bytes[i + 1 - low] !== 0 ? -1 : bytes[i + low]);
  // A native search skips to the first byte that may end a line.
  const [lf, cr] = [bytes.indexOf(LF, from), bytes.indexOf(CR, from)];
  const first = Math.min(lf < 0 ? to : lf, cr < 0 ? to : cr);
  for (let i = first - (first % step); i < to; i += step) {
    if (bytes[i + low] > CR) continue;
    const code = codeAt(i);
    if (code === CR && codeAt(i + step) === LF) return i + 2 * step;
    if (code === CR || code === LF) return i + step;
  }
  return -1;
}

/** Decodes at least `least` bytes, an even number, from `start`, and on to the end of that line. */
export async function decodeWholeLines(
  read: RangeReader,
  charset: Charset,
  start: number,
  least: number,
  pacer: Pacer,
): Promise<{ text: string; end: number; endsFile: boolean }> {
  const decoder = decoderFor(charset.label);
  const pieces = [];
  for (let from = start; ; from += PIECE_BYTES) {
    const bytes = await read(from, from + PIECE_BYTES + PEEK_BYTES, pacer);
    const length = Math.min(bytes.length, PIECE_BYTES);
    const lineEnd = lineEndIn(bytes, charset, Math.max(0, start + least - from), length);
    const end = lineEnd >= 0 ? lineEnd : length;
    const endsFile = end >= bytes.length;
    const isLast = lineEnd >= 0 || endsFile;
    pieces.push(decoder.decode(bytes.subarray(0, end), { stream: !isLast }));
    if (isLast) return { text: pieces.join(''), end: from + end, endsFile };
    await pacer.breathe();
  }
}
