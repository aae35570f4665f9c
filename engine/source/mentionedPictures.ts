import type { Pacer } from '../pacing';
import { chooseCharset, decoderFor } from './encoding';
import { baseNameOf } from './paths';

const PICTURE_EXTENSION = /\.(?:png|jpe?g|gif)/gi;
const PICTURE_NAME = new RegExp(`${PICTURE_EXTENSION.source}$`, 'i');
const SLICE_BYTES = 16 * 1024;
/** No file system allows a longer name, even decomposed. */
const LONGEST_NAME = 512;

const comparable = (text: string) => text.normalize('NFC').toLowerCase();

export const isPictureName = (name: string) => PICTURE_NAME.test(name);

/**
 * The pictures whose file name occurs anywhere in a text. This needs no parser and errs on the side of
 * too many, yet keeps a folder's unrelated photographs from being copied along with a book.
 */
export async function mentionedPictures<T extends { name: string }>(
  bytes: Uint8Array,
  pictures: readonly T[],
  pacer: Pacer,
): Promise<T[]> {
  const keyOf = (picture: T) => comparable(baseNameOf(picture.name));
  const wanted = new Set(pictures.map(keyOf));
  const lengths = new Set(Array.from(wanted, (name) => name.length));
  const found = new Set<string>();
  const decoder = decoderFor(chooseCharset(bytes, 'auto').label);
  let text = '';
  for (let at = 0; at < bytes.length && found.size < wanted.size; at += SLICE_BYTES) {
    text = text.slice(-LONGEST_NAME) + decoder.decode(bytes.subarray(at, at + SLICE_BYTES), { stream: true });
    for (const match of text.matchAll(PICTURE_EXTENSION)) {
      const end = match.index + match[0].length;
      const before = comparable(text.slice(Math.max(0, end - LONGEST_NAME), end));
      for (const length of lengths) if (wanted.has(before.slice(-length))) found.add(before.slice(-length));
    }
    await pacer.breathe();
  }
  return pictures.filter((picture) => found.has(keyOf(picture)));
}
