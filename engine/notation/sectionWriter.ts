import type { Directive } from './annotation';
import { applyMarks } from './applyMarks';
import { setAutomaticTateChuYoko, settleClusters } from './cells';
import { INLINE_PICTURE, RUBY_REST, RUBY_START } from './charClasses';
import { Marks } from './marks';
import { Paragraphs } from './paragraphs';
import { findRubyBase } from './rubyBase';
import {
  Section,
  type Indentation,
  type NotationContext,
  type PictureRef,
  type SectionContent,
} from './section';
import { TextBuffer } from './textBuffer';

export const PICTURE_PLACEHOLDER = '[image]';
const INLINE_PICTURE_PIXELS = 64;

/** Builds a section from what the scanner finds. Offsets are those of the source. */
export class SectionWriter {
  readonly buffer = new TextBuffer();
  readonly marks = new Marks(this.buffer);
  readonly paragraphs: Paragraphs;
  private readonly rubies: number[] = [];
  private readonly readings: string[] = [];
  private readingsLength = 0;
  private lastBaseEnd = 0;
  /** The end and start of each gaiji in the paragraph. */
  private readonly gaiji = new Map<number, number>();
  private readonly pictures = new Map<number, PictureRef>();

  constructor(
    private readonly context: NotationContext,
    block: Indentation,
    opensFile: boolean,
    /** Resolves the markup inside a quoted target. */
    private readonly plainText: (markup: string) => string,
  ) {
    this.paragraphs = new Paragraphs(this.buffer, block, opensFile);
  }

  addGaiji(text: string, offset: number): void {
    this.gaiji.set(this.buffer.length + text.length, this.buffer.length);
    this.buffer.write(text, offset);
  }

  /** Attaches a reading to the text from `barAt`, or with no bar to the run before it. False if there is none. */
  addRuby(reading: string, barAt: number): boolean {
    const { buffer } = this;
    const floor = Math.max(this.lastBaseEnd, this.paragraphs.start);
    const end = buffer.length;
    const start =
      barAt >= 0
        ? Math.max(barAt, floor)
        : findRubyBase(buffer, floor, this.gaiji, reading, this.context.hasLegend);
    if (start >= end) return false;
    const { classes } = buffer;
    classes[start] |= RUBY_START;
    for (let i = start + 1; i < end; i++) classes[i] |= RUBY_REST;
    this.paragraphs.keepFrom(start);
    this.readings.push(reading);
    this.rubies.push(start, end, (this.readingsLength += reading.length));
    this.lastBaseEnd = end;
    return true;
  }

  addPicture(path: string, offset: number): void {
    const { buffer, paragraphs } = this;
    const size = this.context.pictureSize(path);
    paragraphs.noteAnnotation();
    if (!size) this.addGaiji(PICTURE_PLACEHOLDER, offset);
    else if (Math.max(size.width, size.height) <= INLINE_PICTURE_PIXELS) {
      this.pictures.set(buffer.length, { path, ...size });
      buffer.put(1, INLINE_PICTURE, offset);
    } else {
      this.leaveParagraph();
      this.pictures.set(paragraphs.addPicture(offset), { path, ...size });
    }
  }

  /** `next` is the source character after the annotation. */
  obey(directive: Directive, offset: number, next: string): void {
    const { marks, paragraphs } = this;
    switch (directive.type) {
      case 'target': {
        const { first, last, styles } = directive;
        return marks.target(first === null ? null : this.plainText(first), this.plainText(last), styles);
      }
      case 'open':
        return marks.open(directive.style, offset, directive.isBlock, next === '（');
      case 'close':
        return marks.close(directive.style, offset);
      case 'indent':
        return directive.isBlock
          ? paragraphs.openBlock(directive.amounts)
          : paragraphs.indentLine(directive.amounts);
      case 'endIndent':
        return paragraphs.openBlock({});
      case 'centre':
        return paragraphs.centre();
      case 'picture':
        return this.addPicture(directive.path, offset);
      case 'break':
        this.leaveParagraph();
        return paragraphs.addBreak(directive.kind, offset);
    }
  }

  endLine(offset: number): void {
    this.leaveParagraph();
    this.marks.endLine(offset);
    this.paragraphs.endLine(offset);
  }

  finish(): Section {
    const { units, classes, anchors, length } = this.buffer;
    const section: SectionContent = {
      units: units.slice(0, length),
      classes: classes.slice(0, length),
      anchors: new Int32Array(anchors),
      rubies: new Int32Array(this.rubies),
      readings: this.readings.join(''),
      markups: new Int32Array(this.buffer.markups),
      leftRubies: [],
      styles: [],
      warichus: [],
      boxes: [],
      kanbun: new Map(),
      layers: {},
      formats: this.paragraphs.formats,
      pictures: this.pictures,
      headings: [],
    };
    settleClusters(section);
    applyMarks(section, this.marks.all);
    if (this.context.autoTcy) setAutomaticTateChuYoko(section);
    return new Section(section);
  }

  private leaveParagraph(): void {
    this.marks.findTargets(this.paragraphs.start);
    if (this.gaiji.size > 0) this.gaiji.clear();
  }
}
