import type { Pacer } from '../pacing';
import { decoderFor, detectCharset, type EncodingMode } from './encoding';
import { groupedBy } from './groupedBy';
import { baseNameOf, PICTURE_EXTENSIONS } from './paths';

const PICTURE_EXTENSION = new RegExp(`\\.(?:${PICTURE_EXTENSIONS})`, 'gi');
const PICTURE_NAME = new RegExp(`${PICTURE_EXTENSION.source}$`, 'i');
const LONGEST_EXTENSION = '.jpeg'.length;
const SLICE_BYTES = 8 * 1024;
/** No file system allows a longer name, even decomposed. */
const LONGEST_NAME = 512;
const LF = 0x0a;
const DOT = 0x2e;

const comparable = (text: string) => text.normalize('NFC').toLowerCase();

export const isPictureName = (name: string) => PICTURE_NAME.test(name);

/**
 * Each line that holds a picture's extension, up to that extension. In UTF-8 and Shift_JIS these are found
 * without decoding, since neither a dot nor a line end is ever part of another character.
 */
function* linesWithExtensions(bytes: Uint8Array): Generator<Uint8Array> {
  let from = 0;
  for (let dot = bytes.indexOf(DOT); dot >= 0; dot = bytes.indexOf(DOT, dot + 1)) {
    const ahead = String.fromCharCode(...bytes.subarray(dot, dot + LONGEST_EXTENSION));
    const extension = ahead.match(PICTURE_EXTENSION)?.[0];
    if (!extension || !ahead.startsWith(extension)) continue;
    const passed = bytes.subarray(from, (from = dot + extension.length));
    yield passed.subarray(Math.max(0, passed.lastIndexOf(LF)));
  }
}

export type PictureMentions<T> = (text: Uint8Array, mode: EncodingMode, pacer: Pacer) => Promise<T[]>;

/**
 * Makes a function that finds the pictures whose file name occurs anywhere in a text. This needs no parser and
 * errs on the side of too many, yet keeps a folder's unrelated photographs from being copied along with a book.
 */
export function pictureMentions<T extends { name: string }>(pictures: readonly T[]): PictureMentions<T> {
  const byName = groupedBy(pictures, ({ name }) => [comparable(baseNameOf(name))]);
  const lengths = new Set(Array.from(byName.keys(), (name) => name.length));
  return async (bytes, mode, pacer) => {
    if (byName.size === 0) return [];
    const { label, encoding } = await detectCharset(
      async (from, to) => bytes.subarray(from, to),
      mode,
      pacer,
    );
    const decoder = decoderFor(label);
    const found = new Set<T>();
    let text = '';
    for (const stretch of encoding === 'utf16' ? [bytes] : linesWithExtensions(bytes)) {
      for (let at = 0; at < stretch.length; at += SLICE_BYTES) {
        const seen = text.slice(-LONGEST_NAME);
        text = seen + decoder.decode(stretch.subarray(at, at + SLICE_BYTES), { stream: true });
        for (const match of text.matchAll(PICTURE_EXTENSION)) {
          const end = match.index + match[0].length;
          if (end <= seen.length) continue;
          const before = comparable(text.slice(Math.max(0, end - LONGEST_NAME), end));
          for (const length of lengths)
            byName.get(before.slice(-length))?.forEach((picture) => found.add(picture));
        }
        await pacer.breathe();
      }
    }
    return [...found];
  };
}
