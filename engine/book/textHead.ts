import { readFrontMatter, type FrontMatter } from '../notation/frontMatter';
import type { Pacer } from '../pacing';
import {
  decoderFor,
  detectCharset,
  refuseUnlessText,
  type Charset,
  type EncodingMode,
} from '../source/encoding';
import type { RangeReader } from '../source/sourceFile';
import type { TextPart } from '../source/textPart';

const FIRST_LOOK_BYTES = 2 * 1024;
const LONGEST_LOOK_BYTES = 32 * 1024;

/** What the start of a file tells: its encoding, its title and author, and where its legend is. */
export interface TextHead extends FrontMatter {
  charset: Charset;
  /** How many bytes were read to learn this. They hold all of the legend. */
  byteLength: number;
  isBlank: boolean;
}

/** Reads no more of a file than its head and legend need. Refuses one that is no text. */
export async function readHead(read: RangeReader, mode: EncodingMode, pacer: Pacer): Promise<TextHead> {
  const charset = await detectCharset(read, mode, pacer);
  for (let byteLength = FIRST_LOOK_BYTES; ; byteLength *= 4) {
    const bytes = await read(charset.firstByte, charset.firstByte + byteLength + 1, pacer);
    const isWhole = bytes.length <= byteLength;
    const text = decoderFor(charset.label).decode(bytes.subarray(0, byteLength));
    refuseUnlessText(text);
    const matter = readFrontMatter(text);
    if (matter.isComplete || isWhole || byteLength >= LONGEST_LOOK_BYTES) {
      return { ...matter, charset, byteLength, isBlank: isWhole && !/[^\s\x1a]/.test(text) };
    }
  }
}

/** Import and the Reader both need a file's head, and detecting its encoding is slow, so it is read once. */
const knownHeads = new WeakMap<TextPart, { mode: EncodingMode; head: TextHead }>();

/** `readHead`, done once for a part whose bytes `read` gives. */
export async function headOfPart(
  part: TextPart,
  read: RangeReader,
  mode: EncodingMode,
  pacer: Pacer,
): Promise<TextHead> {
  let known = knownHeads.get(part);
  if (known?.mode !== mode) knownHeads.set(part, (known = { mode, head: await readHead(read, mode, pacer) }));
  return known.head;
}
