import { lastAtMost } from '../binarySearch';
import type { NotationContext } from '../notation/context';
import { FILE_START, SectionParser, type ParserState } from '../notation/parser';
import type { Section } from '../notation/section';
import type { Pacer } from '../pacing';
import { Refusal } from '../refusal';
import type { Encoding, EncodingMode } from '../source/encoding';
import type { PictureSize, TextPart } from '../source/textPart';
import { decodeWholeLines } from '../source/wholeLines';
import { Lookups } from './lookups';
import { PartBytes } from './partBytes';
import { headOfPart, type TextHead } from './textHead';

/** A few pages: small enough to decode and parse well within one slice on a phone. */
const SECTION_BYTES = 4 * 1024;
/** A section that would end inside an annotated block is extended by this much, to a line end, until it does not. */
const EXTENSION_BYTES = 128;
const UNDECODABLE_SHARE = 0.01;

export type BookNote = { kind: 'undecodable'; encoding: Encoding } | { kind: 'skipped'; name: string };

export interface BookOptions {
  encodingMode: EncodingMode;
  autoTcy: boolean;
  showImages: boolean;
  canDraw(character: string): Promise<boolean>;
  onNote(note: BookNote): void;
  pacer: Pacer;
}

/** All that is needed to read a section without reading those before it. */
export interface SectionStart {
  byte: number;
  offset: number;
  state: ParserState;
}

/** Decoded lines, and their offset in the file. */
interface Chunk {
  text: string;
  offset: number;
}

function withoutLegend({ text, offset }: Chunk, { legend }: TextHead): Chunk[] {
  if (offset > 0 || !legend) return [{ text, offset }];
  return [
    { text: text.slice(0, legend.start), offset },
    { text: text.slice(legend.end), offset: legend.end },
  ];
}

function countUndecodable(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\ufffd'); at >= 0; at = text.indexOf('\ufffd', at + 1)) count++;
  return count;
}

/** Decodes and parses one text file, a section at a time and only when asked. */
export class PartReader {
  /** Reading a section finds the start of the next. */
  starts: SectionStart[] = [];
  /** Why the file cannot be read, once that is known. */
  failure: Refusal | null = null;
  readonly pictures: Lookups<PictureSize | null>;
  private readonly glyphs: Lookups<boolean>;
  private readonly sections: Promise<Section>[] = [];
  private opened: Promise<TextHead | null> | null = null;
  private readonly bytes: PartBytes;
  private readonly tally = { sections: 0, characters: 0, undecodable: 0 };

  constructor(
    readonly part: TextPart,
    private readonly options: BookOptions,
  ) {
    this.bytes = new PartBytes(part);
    this.pictures = new Lookups(async (path) => (await part.findPicture(path)?.measure()) ?? null, null);
    this.glyphs = new Lookups(options.canDraw, true);
  }

  /** Null past the last section, and for a file that cannot be read. */
  async section(index: number): Promise<Section | null> {
    const head = await (this.opened ??= this.open());
    if (!head || index >= this.starts.length) return null;
    return (this.sections[index] ??= this.read(index, head));
  }

  /** The section that holds an offset. It reads on as far as it must. -1 if the file cannot be read. */
  async sectionAt(offset: number): Promise<number> {
    if (!(await (this.opened ??= this.open()))) return -1;
    for (let isFirst = true; ; isFirst = false) {
      const count = this.starts.length;
      const index = lastAtMost(count, (i) => this.starts[i].offset, Math.max(0, offset));
      if (index < count - 1) return index;
      if (!isFirst) await this.options.pacer.breathe();
      await this.section(index);
      if (this.starts.length === count) return index;
    }
  }

  private async open(): Promise<TextHead | null> {
    try {
      const { encodingMode, pacer } = this.options;
      const head = await headOfPart(this.part, this.bytes.read, encodingMode, pacer);
      this.starts[0] = { byte: head.charset.firstByte, offset: 0, state: FILE_START };
      return head;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.failure = error;
      this.options.onNote({ kind: 'skipped', name: this.part.name });
      return null;
    }
  }

  private async read(index: number, head: TextHead): Promise<Section> {
    const { pacer, autoTcy, showImages } = this.options;
    const start = this.starts[index];
    let hasMissed = false;
    const onMiss = (): void => void (hasMissed = true);
    const context: NotationContext = {
      hasLegend: head.legend !== null,
      autoTcy,
      pictureSize: (path) => (showImages ? this.pictures.get(path, onMiss) : null),
      canDraw: (character) => this.glyphs.get(character, onMiss),
    };
    let parser = new SectionParser(context, start.state);
    const parse = async ({ text, offset }: Chunk): Promise<void> => {
      parser.feed(text, offset);
      while (parser.step()) await pacer.breathe();
    };

    const chunks: Chunk[] = [];
    let { offset, byte } = start;
    let endsFile: boolean;
    // The first section must hold the whole legend, and the first page waits for no more than that.
    let least = index === 0 ? head.byteLength : SECTION_BYTES;
    for (;;) {
      const lines = await decodeWholeLines(this.bytes.read, head.charset, byte, least, pacer);
      const { text } = lines;
      const shown = withoutLegend({ text, offset }, head);
      for (const chunk of shown) await parse(chunk);
      chunks.push(...shown);
      this.tally.undecodable += countUndecodable(text);
      ({ end: byte, endsFile } = lines);
      offset += text.length;
      if (endsFile || parser.isSettled) break;
      least = EXTENSION_BYTES;
      await pacer.breathe();
    }
    // The parser had to guess a picture's size, or whether a gaiji can be drawn. It runs again with the answers.
    while (hasMissed) {
      hasMissed = false;
      await this.pictures.answerAll(() => pacer.breathe());
      await this.glyphs.answerAll(() => pacer.breathe());
      parser = new SectionParser(context, start.state);
      for (const chunk of chunks) await parse(chunk);
    }

    if (!endsFile) this.starts[index + 1] = { byte, offset, state: parser.state };
    this.count(offset - start.offset, head);
    return parser.finish(endsFile);
  }

  /** Once every section is read, the bytes can go and the encoding can be judged. */
  private count(characters: number, { charset }: TextHead): void {
    const { tally } = this;
    tally.characters += characters;
    if (++tally.sections < this.starts.length) return;
    this.bytes.release();
    if (tally.undecodable > tally.characters * UNDECODABLE_SHARE) {
      this.options.onNote({ kind: 'undecodable', encoding: charset.encoding });
    }
  }
}
