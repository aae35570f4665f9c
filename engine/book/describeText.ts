import { readFrontMatter, type FrontMatter } from '../notation/frontMatter';
import { Refusal } from '../refusal';
import {
  chooseCharset,
  decoderFor,
  refuseUnlessText,
  type Charset,
  type Encoding,
  type EncodingMode,
} from '../source/encoding';

const FIRST_LOOK_BYTES = 2 * 1024;
const LONGEST_LOOK_BYTES = 32 * 1024;

export interface Opening extends FrontMatter {
  charset: Charset;
  /** How many bytes it took to read the head and the legend. */
  byteLength: number;
  isBlank: boolean;
}

/** Reads no more of a file than its head and legend need. Refuses one that is no text. */
export function readOpening(bytes: Uint8Array, mode: EncodingMode): Opening {
  const charset = chooseCharset(bytes, mode);
  for (let byteLength = FIRST_LOOK_BYTES; ; byteLength *= 4) {
    const end = charset.firstByte + byteLength;
    const text = decoderFor(charset.label).decode(bytes.subarray(charset.firstByte, end));
    refuseUnlessText(text);
    const matter = readFrontMatter(text);
    const isWhole = end >= bytes.length;
    if (matter.isComplete || isWhole || byteLength >= LONGEST_LOOK_BYTES) {
      return { ...matter, charset, byteLength, isBlank: isWhole && !/[^\s\x1a]/.test(text) };
    }
  }
}

export interface TextDescription {
  title: string;
  author: string | null;
  encoding: Encoding;
}

export function describeOpening({ title, author, charset }: Opening, fileName: string): TextDescription {
  const name = fileName.slice(fileName.lastIndexOf('/') + 1);
  return { title: title ?? (name.replace(/\.txt$/i, '') || name), author, encoding: charset.encoding };
}

/** What the Library shows of a text. Throws a `Refusal` if it is empty or no text. */
export function describeText(bytes: Uint8Array, fileName: string, mode: EncodingMode): TextDescription {
  const opening = readOpening(bytes, mode);
  if (opening.isBlank) throw new Refusal('empty');
  return describeOpening(opening, fileName);
}
