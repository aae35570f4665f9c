import type { Directive } from './annotation';
import { blocksStartedBy, type BlockKind, type Blocks, type Indentation } from './blocks';
import { buildSection, type SectionDraft } from './buildSection';
import { DIVIDER, INLINE_PICTURE, PICTURE } from './charClasses';
import type { Kanbun, PictureRef } from './content';
import type { NotationContext } from './context';
import type { Effect } from './effects';
import { MarkRecorder } from './markRecorder';
import { Paragraphs } from './paragraphs';
import { RubyBases } from './rubyBases';
import type { Section } from './section';
import { TextBuffer } from './textBuffer';

export const PICTURE_PLACEHOLDER = '[image]';
const INLINE_PICTURE_PIXELS = 64;
const INLINE_PICTURE_CODE = 1;
/** Anything longer in round brackets is somebody's remark. */
const LONGEST_OKURIGANA = 10;

/** Builds a section from what the parser finds. Offsets are those of the source. */
export class SectionWriter {
  readonly buffer = new TextBuffer();
  readonly marks = new MarkRecorder(this.buffer);
  readonly paragraphs: Paragraphs;
  readonly rubyBases: RubyBases;
  private readonly kanbun: SectionDraft['kanbun'] = [];
  private readonly rowBreaks: number[] = [];
  private readonly pictures = new Map<number, PictureRef>();

  constructor(
    private readonly context: NotationContext,
    blocks: Blocks,
    opensFile: boolean,
    /** Resolves the markup that an annotation quotes. */
    private readonly plainText: (markup: string) => string,
  ) {
    this.paragraphs = new Paragraphs(this.buffer, blocks, opensFile);
    this.rubyBases = new RubyBases(this.buffer, this.paragraphs, context.hasLegend);
  }

  addGaiji(text: string, start: number, end: number): void {
    this.buffer.substitute(text, start, end);
    this.rubyBases.noteGaiji(this.buffer.length - text.length);
  }

  /** Writes words in place of a character or picture that cannot be shown. */
  spellOut(text: string, start: number, end: number): void {
    this.buffer.substitute(text, start, end);
    this.rubyBases.noteSpelledOut(this.buffer.length - text.length);
  }

  /** Does what the annotation or tag between two offsets asks for. */
  obey(directives: readonly Directive[], start: number, end: number): void {
    this.paragraphs.noteAnnotation();
    // In Aozora Bunko's files a ruby base crosses an annotation only after a ｜, so any other base stops here.
    if (this.context.hasLegend && directives[0]?.type !== 'picture') this.rubyBases.endWord();
    // A directive may write two units, a paragraph end and a break, and each needs a source offset of its own.
    for (let i = 0; i < directives.length; i++) this.obeyOne(directives[i], start, end, start + 2 * i);
  }

  endLine(offset: number): void {
    this.rubyBases.endParagraph();
    this.marks.endLine(offset);
    this.paragraphs.endLine(offset);
  }

  finish(): Section {
    const { kanbun, rowBreaks, pictures } = this;
    const { all: rubies, spelledOut } = this.rubyBases;
    const [text, marks, formats] = [this.buffer.finish(), this.marks.all, this.paragraphs.finishFormats()];
    const draft = { text, marks, formats, rubies, spelledOut, kanbun, rowBreaks, pictures };
    return buildSection(draft, this.context.autoTcy);
  }

  private obeyOne(directive: Directive, start: number, end: number, offset: number): void {
    const { paragraphs } = this;
    switch (directive.type) {
      case 'target': {
        const { first, last } = directive;
        const effects = directive.effects.map((effect) => this.prepare(effect));
        return this.marks.target(
          first === null ? null : this.plainText(first),
          this.plainText(last),
          effects,
          start,
        );
      }
      case 'indent':
        return directive.isBlock
          ? this.openBlocks(directive.amounts, start)
          : paragraphs.indentLine(directive.amounts);
      case 'open':
        if (directive.effect.family === 'afterword') this.addRow(DIVIDER, offset);
        return this.marks.open(this.prepare(directive.effect), start, directive.isBlock);
      case 'close':
        return this.close(directive.effects, directive.blocks, start, offset);
      case 'kaeriten':
      case 'okurigana':
        return this.addKanbun(directive.type, this.plainText(directive.text).trim(), start);
      case 'rowBreak':
        return void this.rowBreaks.push(start);
      case 'centre':
        return paragraphs.centre();
      case 'picture':
        return this.addPicture(directive.path, start, end);
      case 'divider':
        return this.addRow(DIVIDER, offset);
      case 'break':
        this.rubyBases.endParagraph();
        return paragraphs.addBreak(directive.kind, offset);
    }
  }

  /** Notes where a warichu, caption or running head starts or ends, and resolves the markup in an effect's text. */
  private prepare(effect: Effect): Effect {
    const { family, text } = effect;
    if (family === 'warichu') this.rubyBases.endWord();
    // A caption may go on in the next line. A running head is hidden, and a section must end on shown text.
    if (family === 'caption' || family === 'runningHead') this.paragraphs.keepWithNextLine();
    return text ? { ...effect, text: this.plainText(text) } : effect;
  }

  /** A block ends the one of its kind before it, and the styles that were opened with that one. */
  private openBlocks(amounts: Partial<Indentation>, offset: number): void {
    const { blocks } = this.paragraphs;
    const opened = blocksStartedBy(amounts, offset);
    if (opened.indent && blocks.indent) this.marks.close(blocks.indent.opener, offset);
    if (opened.raise && blocks.raise) this.marks.close(blocks.raise.opener, offset);
    this.paragraphs.setBlocks({
      indent: opened.indent ?? blocks.indent,
      raise: opened.raise ?? blocks.raise,
    });
  }

  /** A closer ends all that its opener began. */
  private close(effects: Effect[], kinds: BlockKind[], start: number, offset: number): void {
    let { indent, raise } = this.paragraphs.blocks;
    // Some works close a raise with 字下げ終わり.
    const openers = kinds.map((kind) => (kind === 'indent' ? (indent ?? raise) : raise)?.opener);
    let endsForeword = false;
    for (const closer of effects) {
      const { text } = this.prepare(closer);
      const mark = this.marks.findOpen(closer);
      if (!mark) continue;
      if (text) mark.effect = { ...mark.effect, text };
      endsForeword ||= closer.family === 'foreword';
      openers.push(mark.start);
    }
    for (const opener of openers) {
      if (opener === undefined) continue;
      this.marks.close(opener, start);
      if (indent?.opener !== opener && raise?.opener !== opener) continue;
      if (indent?.opener === opener) indent = undefined;
      if (raise?.opener === opener) raise = undefined;
      this.paragraphs.setBlocks({ indent, raise });
    }
    if (endsForeword) this.addRow(DIVIDER, offset);
  }

  private addKanbun(type: keyof Kanbun, text: string, offset: number): void {
    if (text === '' || text.length > LONGEST_OKURIGANA) return;
    this.kanbun.push({ type, text, offset });
    this.rubyBases.endWord();
  }

  private addPicture(path: string | null, start: number, end: number): void {
    const { buffer } = this;
    const size = path === null ? null : this.context.pictureSize(path);
    // A caption may follow. This holds for a placeholder too, so that sections end alike under every setting.
    this.paragraphs.keepWithNextLine();
    if (path === null || !size) return this.spellOut(PICTURE_PLACEHOLDER, start, end);
    if (Math.max(size.width, size.height) > INLINE_PICTURE_PIXELS) this.addRow(PICTURE, start);
    else buffer.put(INLINE_PICTURE_CODE, INLINE_PICTURE, start);
    buffer.noteSubstitution(start, end);
    this.pictures.set(buffer.length - 1, { path, ...size });
  }

  private addRow(kind: typeof PICTURE | typeof DIVIDER, offset: number): void {
    this.rubyBases.endParagraph();
    this.paragraphs.addRow(kind, offset);
  }
}
