import type { Pacer } from '../pacing';
import { decoderFor, type Charset } from './encoding';

/** The most that is decoded without a pause. Even, so that UTF-16 stays aligned. */
const PIECE_BYTES = 16 * 1024;
const LF = 10;
const CR = 13;

/** Just past the first line end between `from` and `to`, or -1. Neither CR nor LF is ever a trail byte. */
function lineEndIn(bytes: Uint8Array, { label }: Charset, from: number, to: number): number {
  const step = label === 'utf-16le' || label === 'utf-16be' ? 2 : 1;
  const low = label === 'utf-16be' ? 1 : 0;
  const codeAt = (i: number): number => (step === 2 && bytes[i + 1 - low] !== 0 ? -1 : bytes[i + low]);
  for (let i = from; i < to; i += step) {
    if (bytes[i + low] > CR) continue;
    const code = codeAt(i);
    if (code === CR && codeAt(i + step) === LF) return i + 2 * step;
    if (code === CR || code === LF) return i + step;
  }
  return -1;
}

/** Decodes at least `least` bytes, an even number, from `start`, and on to the end of that line. */
export async function decodeWholeLines(
  bytes: Uint8Array,
  charset: Charset,
  start: number,
  least: number,
  pacer: Pacer,
): Promise<{ text: string; end: number }> {
  const decoder = decoderFor(charset.label);
  const pieces = [];
  for (let from = start; ; from += PIECE_BYTES) {
    const to = Math.min(bytes.length, from + PIECE_BYTES);
    const lineEnd = lineEndIn(bytes, charset, Math.max(from, start + least), to);
    const isLast = lineEnd >= 0 || to === bytes.length;
    const end = lineEnd >= 0 ? lineEnd : to;
    pieces.push(decoder.decode(bytes.subarray(from, end), { stream: !isLast }));
    if (isLast) return { text: pieces.join(''), end };
    await pacer.breathe();
  }
}
