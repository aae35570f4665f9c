import type { PictureSize } from '../source/textPart';

export type HeadingLevel = 1 | 2 | 3;

/** Amounts in cells, before the half-line cap. */
export interface Indentation {
  first: number;
  wrapped: number;
  /** Null unless the text is set from the bottom. */
  raise: number | null;
}

export const FLUSH: Indentation = { first: 0, wrapped: 0, raise: null };

/** Holds for the paragraph at unit `at` and those after it, up to the next format. */
export interface ParagraphFormat extends Indentation {
  at: number;
  /** The unit from which `raise` applies. */
  raiseFrom: number;
  /** The lines from here to the next break are centred on the page. */
  centred: boolean;
}

/** Each layer holds one byte a unit: 0, or 1 plus the index of the kind. */
export type Layer = 'rightDots' | 'leftDots' | 'rightLine' | 'leftLine' | 'heading';

/** Set in a dot layer where the range holds only punctuation, which then gets dots too. */
export const DOT_ON_PUNCTUATION = 0x80;

export interface PictureRef extends PictureSize {
  /** As written in the text. */
  path: string;
}

/**
 * A run of whole paragraphs, parsed. It is flat arrays, not objects, so that a 20 MB text stays small
 * and laying it out again is arithmetic alone.
 */
export interface Section {
  /** The displayed text as UTF-16, with one more unit for each paragraph end, break and picture. */
  units: Uint16Array;
  /** Each unit's class and ruby flags. */
  classes: Uint8Array;
  /** Pairs of unit and source offset, wherever the two stop running in step. */
  anchors: Int32Array;
  /** Triples of the base's first unit, its end, and the reading's end in `readings`. */
  rubies: Int32Array;
  readings: string;
  layers: Partial<Record<Layer, Uint8Array>>;
  formats: ParagraphFormat[];
  pictures: Map<number, PictureRef>;
  headings: { level: HeadingLevel; text: string; offset: number }[];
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
