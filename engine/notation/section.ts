import { stringOfCodes } from '../stringOfCodes';
import { CLASS_BITS, IN_RUBY, JOINED, PARAGRAPH_END, RUBY_REST, takesDot } from './charClasses';
import {
  DOT_ON_PUNCTUATION,
  type Kanbun,
  type MarkedHeading,
  type ParagraphFormat,
  type PictureRef,
  type Ruby,
  type SectionContent,
  type Side,
  type Warichu,
} from './content';
import { DOT_KIND_LIST, type DotKind } from './dotKinds';
import { LINE_KIND_LIST, type LineKind } from './lineKinds';
import { offsetOfUnit, sourceRangesOf, unitAtOffset, type SourceRanges } from './offsetPairs';
import { rangeAt, type UnitRange } from './ranges';
import { RubyTable } from './rubyTable';
import type { StyleKind } from './styleKinds';
import { textOf } from './textBuffer';

const UNSTYLED: readonly StyleKind[] = [];

/**
 * A run of whole paragraphs, parsed. A unit is one UTF-16 code unit of the displayed text, or one control: a
 * paragraph end, picture, divider or break. It is stored as flat arrays, so that a 20 MB text stays small.
 */
export class Section {
  readonly length: number;
  readonly headings: MarkedHeading[];
  private readonly units: Uint16Array;
  private readonly classes: Uint8Array;
  private readonly rightRubies: RubyTable;
  private readonly content: Omit<SectionContent, 'rightRubies'>;

  constructor({ rightRubies, ...content }: SectionContent) {
    this.content = content;
    this.rightRubies = new RubyTable(rightRubies);
    this.length = content.text.length;
    this.headings = content.headings;
    this.units = content.text.units;
    this.classes = content.text.classes;
  }

  /** A unit's class. Outside the section it is a paragraph end. */
  kindAt(unit: number): number {
    return (this.classes[unit] ?? PARAGRAPH_END) & CLASS_BITS;
  }

  /** A unit's class and flags, as one byte. */
  traitsAt(unit: number): number {
    return this.classes[unit] ?? PARAGRAPH_END;
  }

  codeAt(unit: number): number {
    return this.units[unit];
  }

  text(from: number, to: number): string {
    return textOf(this.units, from, to);
  }

  /** One character for each unit: a control is a line feed, and a picture within a line is U+0001. */
  wholeText(from = 0, to = this.length): string {
    return stringOfCodes(this.units.subarray(from, to));
  }

  /** The unit after the last control before `unit`. */
  paragraphStart(unit: number): number {
    const { classes } = this;
    let start = unit;
    while (start > 0 && (classes[start - 1] & CLASS_BITS) < PARAGRAPH_END) start--;
    return start;
  }

  /** The first control at or after `unit`. */
  paragraphEnd(unit: number): number {
    const { classes, length } = this;
    let end = unit;
    while (end < length && (classes[end] & CLASS_BITS) < PARAGRAPH_END) end++;
    return end;
  }

  /** The first unit from `from` on that is not an unflagged character of one cell, or else `to`. */
  skipPlain(from: number, to: number): number {
    const { classes } = this;
    const leastOther = JOINED;
    let unit = from;
    while (unit < to && classes[unit] < leastOther) unit++;
    return unit;
  }

  /** A unit's own offset in the source, at which a page may start. */
  offsetOf(unit: number): number {
    return offsetOfUnit(this.content.text.offsetPairs, unit);
  }

  /** The first unit at or after a source offset, or `length` if there is none. */
  unitAt(offset: number): number {
    return unitAtOffset(this.content.text.offsetPairs, this.length, offset);
  }

  /** The source that each unit of a range stands for. For a gaiji that is its whole annotation. */
  sourceRanges(from: number, to: number): SourceRanges {
    return sourceRangesOf(this.content.text, from, to);
  }

  sourceStart(unit: number): number {
    return this.sourceRanges(unit, unit + 1).starts[0];
  }

  sourceEnd(unit: number): number {
    return this.sourceRanges(unit, unit + 1).ends[0];
  }

  formatAt(unit: number): ParagraphFormat {
    const { formats } = this.content;
    return rangeAt(formats, unit) ?? formats[formats.length - 1];
  }

  /** The picture at a unit whose class is `PICTURE` or `INLINE_PICTURE`. */
  pictureAt(unit: number): PictureRef {
    return this.content.pictures.get(unit)!;
  }

  isHeading(unit: number): boolean {
    return Boolean(this.content.layers.heading?.[unit]);
  }

  /** The reading or the aside on a unit's right. */
  rubyAt(unit: number): Ruby | null {
    return this.classes[unit] & IN_RUBY ? this.rightRubies.holding(unit) : null;
  }

  /** The length of the ruby base that starts at a unit, or 0 unless each of its units is just one cell. */
  plainBaseLength(start: number): number {
    const { classes } = this;
    let end = start;
    do if ((classes[end++] & ~IN_RUBY) >= JOINED) return 0;
    while (classes[end] & RUBY_REST);
    return end - start;
  }

  /** The length of the text that `rubyAt` would give. Counting pages asks this of every ruby. */
  rubyTextLength(unit: number): number {
    return this.rightRubies.textLengthAt(unit);
  }

  /** The rubies on the right whose bases touch a range. */
  rubiesIn(from: number, to: number): Ruby[] {
    return this.rightRubies.touching(from, to);
  }

  leftRubyAt(unit: number): Ruby | null {
    return rangeAt(this.content.leftRubies, unit);
  }

  /** Whether any unit of a range is under an annotation for dots or a side line. */
  hasMarks(from: number, to: number): boolean {
    const { rightDots, leftDots, rightLine, leftLine } = this.content.layers;
    return [rightDots, leftDots, rightLine, leftLine].some((layer) =>
      layer?.subarray(from, to).some(Boolean),
    );
  }

  /** The emphasis dot that a unit really gets. */
  dotAt(unit: number, side: Side): DotKind | null {
    const value = (side === 'right' ? this.content.layers.rightDots : this.content.layers.leftDots)?.[unit];
    if (!value || !(value & DOT_ON_PUNCTUATION || takesDot(this.units[unit], this.kindAt(unit)))) return null;
    return DOT_KIND_LIST[(value & ~DOT_ON_PUNCTUATION) - 1];
  }

  sideLineAt(unit: number, side: Side): LineKind | null {
    const value = (side === 'right' ? this.content.layers.rightLine : this.content.layers.leftLine)?.[unit];
    return value ? LINE_KIND_LIST[value - 1] : null;
  }

  /** The styles that take effect on a unit. */
  stylesAt(unit: number): readonly StyleKind[] {
    return rangeAt(this.content.styles, unit)?.kinds ?? UNSTYLED;
  }

  hasStyle(unit: number, kind: StyleKind): boolean {
    return this.stylesAt(unit).includes(kind);
  }

  /** A unit's size, as a share of the body size. */
  scaleAt(unit: number): number {
    return rangeAt(this.content.styles, unit)?.scale ?? 1;
  }

  /** The marks that follow the cell which starts at `unit`. */
  kanbunAt(unit: number): Kanbun | null {
    return this.content.kanbun.get(unit) ?? null;
  }

  warichuAt(unit: number): Warichu | null {
    return rangeAt(this.content.warichus, unit);
  }

  /** The whole of the box that frames a unit within its line. */
  inlineBoxAt(unit: number): UnitRange | null {
    return rangeAt(this.content.inlineBoxes, unit);
  }

  /** The whole of the box that frames a unit's paragraph, with the paragraphs' ends. */
  blockBoxAt(unit: number): UnitRange | null {
    return rangeAt(this.content.blockBoxes, unit);
  }
}
