import { lastAtMost } from '../binarySearch';
import type { PictureSize } from '../source/textPart';
import { offsetOfUnit, unitAtOffset } from './anchors';
import {
  BLANK_PAGE,
  CLASS_BITS,
  IN_RUBY,
  PAGE_BREAK,
  PARAGRAPH_END,
  SHEET_BREAK,
  takesDot,
} from './charClasses';
import { DOT_KIND_LIST, type DotKind } from './dotKinds';
import { LINE_KIND_LIST, type LineKind } from './lineKinds';
import type { StyleKind } from './styleKinds';

export type HeadingLevel = 1 | 2 | 3;
export type Side = 'right' | 'left';

/** The units from `start` up to, but not including, `end`. */
export interface UnitRange {
  start: number;
  end: number;
}

/** Amounts in cells, before the half-line cap. */
export interface Indentation {
  first: number;
  wrapped: number;
  /** Null unless the text is set from the bottom. */
  raise: number | null;
}

export const FLUSH: Indentation = { first: 0, wrapped: 0, raise: null };

/** How the paragraphs in a range of units are set. */
export interface ParagraphFormat extends Indentation {
  at: number;
  /** The unit from which `raise` applies. */
  raiseFrom: number;
  /** The lines from here to the next break are centred on the page. */
  centred: boolean;
}

export interface RangeFormat extends ParagraphFormat, UnitRange {
  /** The cells left empty at the foot of every line. */
  foot: number;
  /** The most cells that a line may take below its indent. */
  longest: number | null;
}

/** Small text beside a base. */
export interface Ruby extends UnitRange {
  text: string;
  /** A margin note, a side mark or a reading on the left: not how the base is read out. */
  isAside: boolean;
  /** The base holds a gaiji's description or a placeholder, so a line may end inside it. */
  wraps: boolean;
}

/** The marks below a character of kanbun. One that is absent is empty. */
export interface Kanbun {
  okurigana: string;
  kaeriten: string;
}

/** A note in two half-size rows. */
export interface Warichu extends UnitRange {
  /** The first unit of the left row, where the text names it. */
  divide: number | null;
}

export interface Box extends UnitRange {
  /** One frame round whole paragraphs, not one round the characters in each line. */
  isBlock: boolean;
}

export interface TextStyle {
  kinds: readonly StyleKind[];
  scale: number;
}

export const PLAIN: TextStyle = { kinds: [], scale: 1 };

/** Each layer holds one byte a unit: 0, or 1 plus the index of the kind. */
export type Layer = 'rightDots' | 'leftDots' | 'rightLine' | 'leftLine' | 'heading';

/** Set in a dot layer where the range holds only punctuation, which then gets dots too. */
export const DOT_ON_PUNCTUATION = 0x80;

export interface PictureRef extends PictureSize {
  /** As written in the text. */
  path: string;
}

export interface SectionHeading {
  level: HeadingLevel;
  text: string;
  offset: number;
}

/** What the parser hands to a section. */
export interface SectionContent {
  /** The displayed text as UTF-16, with one more unit for each paragraph end, break and picture. */
  units: Uint16Array;
  /** Each unit's class and flags. */
  classes: Uint8Array;
  /** Pairs of unit and source offset, wherever the two stop running in step. */
  anchors: Int32Array;
  /** Pairs of source offsets: the start and end of each piece of markup that displays something. */
  markups: Int32Array;
  /** Triples of the base's first unit, its end, and the reading's end in `readings`. */
  rubies: Int32Array;
  readings: string;
  leftRubies: Ruby[];
  layers: Partial<Record<Layer, Uint8Array>>;
  /** In order, and apart from each other. */
  styles: (UnitRange & TextStyle)[];
  warichus: Warichu[];
  boxes: Box[];
  kanbun: Map<number, Kanbun>;
  formats: ParagraphFormat[];
  pictures: Map<number, PictureRef>;
  headings: SectionHeading[];
}

/** How `fit` measures a line. */
export interface Gauge {
  /** By a unit's traits. Where it is negative, `advanceInLine` is asked. */
  readonly fixedAdvances: Int32Array;
  readonly room: number;
  advanceInLine(unit: number): number;
  /** Set by `fit` to the length of what fits. */
  fitted: number;
}

const ARGUMENTS_AT_ONCE = 4096;

/** The one of some ordered, separate ranges that holds a unit. */
function rangeAt<Range extends UnitRange>(ranges: Range[], unit: number): Range | null {
  if (ranges.length === 0) return null;
  const index = lastAtMost(ranges.length, (i) => ranges[i].start, unit);
  return index >= 0 && unit < ranges[index].end ? ranges[index] : null;
}

/**
 * A run of whole paragraphs, parsed. A unit is one UTF-16 code unit of the displayed text, or one control: a
 * paragraph end, picture, divider or break. It is stored as flat arrays, so that a 20 MB text stays small.
 */
export class Section {
  readonly length: number;
  readonly headings: SectionHeading[];
  readonly units: Uint16Array;
  readonly classes: Uint8Array;
  readonly anchors: Int32Array;
  readonly rubies: Int32Array;
  readonly readings: string;
  readonly layers: SectionContent['layers'];
  readonly formats: ParagraphFormat[];
  readonly pictures: Map<number, PictureRef>;
  private recentIndex = -1;
  private recentRuby: Ruby | null = null;

  constructor(private readonly content: SectionContent) {
    this.length = content.units.length;
    this.headings = content.headings;
    this.units = content.units;
    this.classes = content.classes;
    this.anchors = content.anchors;
    this.rubies = content.rubies;
    this.readings = content.readings;
    this.layers = content.layers;
    this.formats = content.formats;
    this.pictures = content.pictures;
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
  wholeText(): string {
    let text = '';
    for (let from = 0; from < this.length; from += ARGUMENTS_AT_ONCE)
      text += Reflect.apply(String.fromCharCode, null, this.units.subarray(from, from + ARGUMENTS_AT_ONCE));
    return text;
  }

  /** The last break or blank page before `unit`, or -1. */
  breakBefore(unit: number): number {
    const before = this.classes.subarray(0, unit);
    return Math.max(...[PAGE_BREAK, SHEET_BREAK, BLANK_PAGE].map((kind) => before.lastIndexOf(kind)));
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

  /**
   * The first unit from `from` on that does not fit the gauge's room, or else the paragraph's end. Counting
   * pages passes every unit through this loop, which is why it is here, next to the arrays.
   */
  fit(from: number, gauge: Gauge): number {
    const { classes } = this;
    const { fixedAdvances, room } = gauge;
    let length = 0;
    let unit = from;
    for (; ; unit++) {
      let advance = fixedAdvances[classes[unit]];
      if (advance < 0) {
        if (classes[unit] === PARAGRAPH_END) break;
        advance = gauge.advanceInLine(unit);
      }
      if (length + advance > room) break;
      length += advance;
    }
    gauge.fitted = length;
    return unit;
  }

  /** A unit's own offset in the source, at which a page may start. */
  offsetOf(unit: number): number {
    return offsetOfUnit(this.anchors, unit);
  }

  /** The first unit at or after a source offset, or `length` if there is none. */
  unitAt(offset: number): number {
    return unitAtOffset(this.anchors, this.length, offset);
  }

  /** Where the source that a unit stands for starts. For a gaiji that is its whole annotation. */
  sourceStart(unit: number): number {
    const offset = this.offsetOf(unit);
    return this.content.markups[this.markupHolding(offset)] ?? offset;
  }

  sourceEnd(unit: number): number {
    const offset = this.offsetOf(unit);
    return this.content.markups[this.markupHolding(offset) + 1] ?? offset + 1;
  }

  formatAt(unit: number): RangeFormat {
    const { formats } = this;
    const index = lastAtMost(formats.length, (i) => formats[i].at, unit);
    const format = formats[index] ?? { ...FLUSH, at: 0, raiseFrom: 0, centred: false };
    return {
      ...format,
      start: format.at,
      end: formats[index + 1]?.at ?? this.length,
      foot: 0,
      longest: null,
    };
  }

  /** The picture at a unit whose class is `PICTURE` or `INLINE_PICTURE`. */
  pictureAt(unit: number): PictureRef {
    return this.pictures.get(unit)!;
  }

  isHeading(unit: number): boolean {
    return Boolean(this.layers.heading?.[unit]);
  }

  rubyAt(unit: number): Ruby | null {
    if (!(this.classes[unit] & IN_RUBY)) return null;
    const { rubies, recentRuby } = this;
    if (recentRuby && unit >= recentRuby.start && unit < recentRuby.end) return recentRuby;
    let at = 3 * ++this.recentIndex;
    if (!(unit >= rubies[at] && unit < rubies[at + 1]))
      at = 3 * (this.recentIndex = lastAtMost(rubies.length / 3, (i) => rubies[3 * i], unit));
    const text = this.readings.slice(at === 0 ? 0 : rubies[at - 1], rubies[at + 2]);
    return (this.recentRuby = { start: rubies[at], end: rubies[at + 1], text, isAside: false, wraps: false });
  }

  /** The rubies on the right whose bases touch a range. */
  rubiesIn(from: number, to: number): Ruby[] {
    const rubies = [];
    for (let unit = from; unit < to;) {
      const ruby = this.rubyAt(unit);
      if (ruby) rubies.push(ruby);
      unit = ruby?.end ?? unit + 1;
    }
    return rubies;
  }

  leftRubyAt(unit: number): Ruby | null {
    return rangeAt(this.content.leftRubies, unit);
  }

  /** The emphasis dot that a unit really gets. */
  dotAt(unit: number, side: Side): DotKind | null {
    const value = (side === 'right' ? this.layers.rightDots : this.layers.leftDots)?.[unit];
    if (!value || !(value & DOT_ON_PUNCTUATION || takesDot(this.units[unit], this.kindAt(unit)))) return null;
    return DOT_KIND_LIST[(value & ~DOT_ON_PUNCTUATION) - 1];
  }

  sideLineAt(unit: number, side: Side): LineKind | null {
    const value = (side === 'right' ? this.layers.rightLine : this.layers.leftLine)?.[unit];
    return value ? LINE_KIND_LIST[value - 1] : null;
  }

  /** The styles that take effect on a unit. */
  stylesAt(unit: number): readonly StyleKind[] {
    return (rangeAt(this.content.styles, unit) ?? PLAIN).kinds;
  }

  hasStyle(unit: number, kind: StyleKind): boolean {
    return this.stylesAt(unit).includes(kind);
  }

  /** A unit's size, as a share of the body size. */
  scaleAt(unit: number): number {
    return (rangeAt(this.content.styles, unit) ?? PLAIN).scale;
  }

  /** The marks that follow the cell which starts at `unit`. */
  kanbunAt(unit: number): Kanbun | null {
    return this.content.kanbun.get(unit) ?? null;
  }

  warichuAt(unit: number): Warichu | null {
    return rangeAt(this.content.warichus, unit);
  }

  /** The whole of each box that touches a range. */
  boxesIn(from: number, to: number): Box[] {
    return this.content.boxes.filter(({ start, end }) => start < to && end > from);
  }

  /** Where in `markups` the pair that holds an offset starts, or -2. */
  private markupHolding(offset: number): number {
    const { markups } = this.content;
    const pair = 2 * lastAtMost(markups.length / 2, (i) => markups[2 * i], offset);
    return offset < markups[pair + 1] ? pair : -2;
  }
}

/** What the parser must be told about the world outside the text. */
export interface NotationContext {
  /** A file with a legend follows the library's notation, so its 《》 are always readings. */
  hasLegend: boolean;
  autoTcy: boolean;
  /** Null gives the placeholder. */
  pictureSize(path: string): PictureSize | null;
  /** Asked of `U+` gaiji, which may lie outside every font. */
  canDraw(character: string): boolean;
}

/** The text of units `from` to `to`, without the controls. */
export function textOf(units: Uint16Array, from: number, to: number): string {
  let text = '';
  for (let i = from; i < to; i++) if (units[i] >= 0x20) text += String.fromCharCode(units[i]);
  return text;
}
