import type { Pacer } from '../pacing';
import { Refusal } from '../refusal';
import type { Encoding, EncodingMode } from '../source/encoding';
import { baseNameOf, chapterNameOf, folderOf } from '../source/paths';
import type { SetEntry } from '../source/sourceFile';
import type { TextPart } from '../source/textPart';
import { PartBytes } from './partBytes';
import { headOfPart, readHead, type TextHead } from './textHead';

/** What the Library shows of a text. */
export interface TextDescription {
  title: string;
  subtitle: string | null;
  author: string | null;
  encoding: Encoding;
}

function describe(
  { title, subtitle, author, charset, isBlank }: TextHead,
  fileName: string,
): TextDescription {
  if (isBlank) throw new Refusal('empty');
  return { title: title ?? chapterNameOf(fileName), subtitle, author, encoding: charset.encoding };
}

/** Rejects with a `Refusal` if the text is empty, is no text or cannot be read. */
export async function describePart(
  part: TextPart,
  mode: EncodingMode,
  pacer: Pacer,
): Promise<TextDescription> {
  return describe(await headOfPart(part, new PartBytes(part).read, mode, pacer), part.name);
}

/** The same for a row of a contents list. Of an archive's entry, only the start is inflated. */
export async function describeEntry(
  entry: SetEntry,
  mode: EncodingMode,
  pacer: Pacer,
): Promise<TextDescription> {
  const { read } = new PartBytes({ read: entry.read, readRange: entry.rangeReader() });
  return describe(await readHead(read, mode, pacer), entry.name);
}

/**
 * Describes a work by its first member that can be read, or rejects with the last one's `Refusal`. A chapter
 * that names no author begins with its own title, so such a sequence is named after its folder or its set.
 */
export async function describeWork(
  parts: readonly TextPart[],
  setName: string | null,
  mode: EncodingMode,
  pacer: Pacer,
): Promise<TextDescription> {
  const folderName = baseNameOf(folderOf(parts[0].name).slice(0, -1)) || setName;
  for (let i = 0; ; i++) {
    try {
      const first = await describePart(parts[i], mode, pacer);
      const isChapter = parts.length > 1 && first.author === null;
      return isChapter && folderName ? { ...first, title: folderName, subtitle: null } : first;
    } catch (error) {
      if (!(error instanceof Refusal) || i === parts.length - 1) throw error;
      await pacer.breathe();
    }
  }
}
