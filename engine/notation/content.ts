import type { PictureSize } from '../source/textPart';
import type { Indentation } from './blocks';
import type { UnitRange } from './ranges';
import type { StyleKind } from './styleKinds';
import type { DisplayedText } from './textBuffer';

export type HeadingLevel = 1 | 2 | 3;
export type Side = 'right' | 'left';

/** Small text beside a base. */
export interface Ruby extends UnitRange {
  text: string;
  /** A margin note or a side mark, rather than a reading. */
  isAside: boolean;
  /** The base holds a gaiji's description or a placeholder, so a line may end inside it. */
  wraps: boolean;
}

/** How the paragraphs in a range of units are set. Amounts are in cells, before any cap. */
export interface ParagraphFormat extends Indentation, UnitRange {
  /** The unit from which `raise` applies. */
  raiseFrom: number;
  /** The lines from here to the next break are centred on the page. */
  centred: boolean;
  /** The most cells that a line may take below its indent. */
  longest: number | null;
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

export interface StyleRun extends UnitRange {
  kinds: readonly StyleKind[];
  scale: number;
}

/** Each layer holds one byte a unit: 0, or the value of the effect on it. */
export const LAYERS = ['rightDots', 'leftDots', 'rightLine', 'leftLine', 'heading'] as const;
export type Layer = (typeof LAYERS)[number];

/** Set in a dot layer where the range holds only punctuation, which then gets dots too. */
export const DOT_ON_PUNCTUATION = 0x80;

export interface PictureRef extends PictureSize {
  /** As written in the text. */
  path: string;
}

export interface MarkedHeading {
  level: HeadingLevel;
  text: string;
  offset: number;
}

/** What the parser hands to a section. Each list of ranges is in order, without overlaps. */
export interface SectionContent {
  text: DisplayedText;
  rightRubies: Ruby[];
  leftRubies: Ruby[];
  layers: Partial<Record<Layer, Uint8Array>>;
  styles: StyleRun[];
  warichus: Warichu[];
  inlineBoxes: UnitRange[];
  blockBoxes: UnitRange[];
  kanbun: Map<number, Kanbun>;
  formats: ParagraphFormat[];
  pictures: Map<number, PictureRef>;
  headings: MarkedHeading[];
}
