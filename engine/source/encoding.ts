import type { Pacer } from '../pacing';
import { Refusal } from '../refusal';
import { LegacyDecoder } from './legacyDecoder';
import type { RangeReader } from './sourceFile';

export type Encoding = 'sjis' | 'utf8' | 'utf16';
export type EncodingMode = 'auto' | 'sjis' | 'utf8';

/** How the bytes of one file are read. */
export interface Charset {
  encoding: Encoding;
  label: 'shift_jis' | 'utf-8' | 'utf-16le' | 'utf-16be';
  /** Where the text starts, after any byte-order mark. */
  firstByte: number;
}

const SAMPLE_BYTES = 64 * 1024;
const STEP_BYTES = 1024;
const LONGEST_MARK_BYTES = 3;
const PLAIN: Record<'sjis' | 'utf8', Charset> = {
  sjis: { encoding: 'sjis', label: 'shift_jis', firstByte: 0 },
  utf8: { encoding: 'utf8', label: 'utf-8', firstByte: 0 },
};
const MARKED: [mark: number[], charset: Charset][] = [
  [[0xef, 0xbb, 0xbf], { encoding: 'utf8', label: 'utf-8', firstByte: 3 }],
  [[0xff, 0xfe], { encoding: 'utf16', label: 'utf-16le', firstByte: 2 }],
  [[0xfe, 0xff], { encoding: 'utf16', label: 'utf-16be', firstByte: 2 }],
];

/** The platform decodes UTF-8 fastest, and on Hermes it decodes nothing else. */
export function decoderFor(label: Charset['label']): TextDecoder {
  return label === 'utf-8' ? new TextDecoder(label, { ignoreBOM: true }) : new LegacyDecoder(label);
}

async function firstNonAscii(read: RangeReader, pacer: Pacer): Promise<number> {
  for (let at = 0; ; at += STEP_BYTES) {
    const bytes = await read(at, at + STEP_BYTES, pacer);
    let ascii = 0;
    while (bytes[ascii] < 0x80) ascii++;
    if (ascii < STEP_BYTES) return at + ascii;
    await pacer.breathe();
  }
}

async function readsAsUtf8(read: RangeReader, pacer: Pacer): Promise<boolean> {
  const start = await firstNonAscii(read, pacer);
  // Shift_JIS fails within a few bytes, and then the rest of the sample need not be read or inflated.
  for (const length of [STEP_BYTES, SAMPLE_BYTES]) {
    const sample = await read(start, start + length, pacer);
    try {
      // Streaming, because the sample may end inside a character.
      new TextDecoder('utf-8', { fatal: true }).decode(sample, { stream: sample.length === length });
    } catch {
      return false;
    }
  }
  return true;
}

export async function detectCharset(read: RangeReader, mode: EncodingMode, pacer: Pacer): Promise<Charset> {
  const start = await read(0, LONGEST_MARK_BYTES, pacer);
  const marked = MARKED.find(([mark]) => mark.every((byte, i) => start[i] === byte));
  if (marked) return marked[1];
  if (mode !== 'auto') return PLAIN[mode];
  return (await readsAsUtf8(read, pacer)) ? PLAIN.utf8 : PLAIN.sjis;
}

const NEVER_IN_TEXT = /[\0-\x08\x0e-\x19\x1c-\x1f]/g;
const FOREIGN_FORMAT = /^(?:%PDF-|\{\\rtf)/;

/** Refuses a file whose first characters show that it is no text. Zero padding at the end is let through. */
export function refuseUnlessText(start: string): void {
  let end = start.length;
  while (end > 0 && start.charCodeAt(end - 1) === 0) end--;
  const controls = start.slice(0, end).match(NEVER_IN_TEXT)?.length ?? 0;
  const onlyPadding = end === 0 && start.length > 0;
  if (onlyPadding || controls > 4 + end / 50 || FOREIGN_FORMAT.test(start)) throw new Refusal('notText');
}
