import type { Kanbun, Side } from '../notation/content';
import type { DotKind } from '../notation/dotKinds';
import type { LineKind } from '../notation/lineKinds';
import type { StyleKind } from '../notation/styleKinds';
import type { PictureFile } from '../source/textPart';
import type { Region } from './geometry';

/** Positions in a work, from `start` up to but not including `end`. */
export interface TextRange {
  start: number;
  end: number;
}

export const holds = (range: TextRange | null, position: number): boolean =>
  range !== null && range.start <= position && position < range.end;

export const overlaps = (a: TextRange, b: TextRange): boolean =>
  Math.max(a.start, b.start) < Math.min(a.end, b.end);

/** A laid-out page: everything positioned in dp, ready to paint. It ends where the next page starts. */
export interface Page extends TextRange {
  /** Right to left. */
  lines: PageLine[];
  pictures: PagePicture[];
}

export const SIDES: readonly Side[] = ['right', 'left'];
/** The direction of x away from a line, on one side of it. */
export const outward = (side: Side): number => (side === 'right' ? 1 : -1);

/** How a cell is drawn. `vertical` is the font's own vertical glyph, and `rule` a dash drawn as a line. */
export type GlyphForm = 'upright' | 'vertical' | 'sideways' | 'tateChuYoko' | 'rule';

export interface Glyph {
  text: string;
  form: GlyphForm;
  /** The middle of the column that it stands in. */
  x: number;
  /** The top and length of its em box, or of its advance if it lies sideways. */
  y: number;
  length: number;
  size: number;
  /** Steps of boldness, from 0. */
  weight: number;
  isSlanted: boolean;
}

/** A character of the body text, and the source that it came from. */
export interface TextGlyph extends Glyph, TextRange {
  /** The room that it takes in its line. Unlike em boxes, these never overlap. */
  box: Region;
  styles: readonly StyleKind[];
}

/** A reading or a note beside the text. Its range is that of its base. */
export interface PageRuby extends TextRange {
  base: string;
  reading: string;
  side: Side;
  glyphs: Glyph[];
}

export interface PageKanbun extends Kanbun {
  /** The character that the marks stand below. */
  after: string;
  glyphs: Glyph[];
}

export interface PageDot {
  /** The characters that it marks. */
  text: string;
  kind: DotKind;
  side: Side;
  /** The centre and the side of its box. */
  x: number;
  y: number;
  size: number;
}

export interface PageSideLine {
  text: string;
  kind: LineKind;
  side: Side;
  x: number;
  top: number;
  bottom: number;
  /** The size from which its thickness and its pattern follow. */
  em: number;
}

/** A straight line down the page. */
export interface PageRule {
  x: number;
  top: number;
  bottom: number;
  thickness: number;
}

type Edge = Side | 'top' | 'bottom';

/** A box, by its outer edges. One is not drawn where a line or a page cuts the box. */
export interface PageBox extends Record<Edge, number> {
  isDrawn: Record<Edge, boolean>;
  thickness: number;
}

export interface PageLine {
  /** Where the text begins and ends down the line, in cells. */
  start: number;
  end: number;
  /** The cell at which it would end if it were full, where that is above the foot of the page. */
  limit: number | null;
  continues: boolean;
  /** Its middle, and the step to the next line's. */
  x: number;
  pitch: number;
  /** In reading order. */
  glyphs: TextGlyph[];
  kanbun: PageKanbun[];
  /** The text of each warichu's right row and left row. */
  warichu: string[][];
  /** The readings, on both sides. */
  rubies: PageRuby[];
  /** The other ruby: margin notes and side marks. */
  asides: PageRuby[];
  dots: PageDot[];
  sideLines: PageSideLine[];
  /** Those round its characters, and one round whole lines if this is the first of them. */
  boxes: PageBox[];
  strikes: PageRule[];
  divider: PageRule | null;
}

export interface PagePicture extends Region {
  file: PictureFile;
}

export const lineText = (line: PageLine): string => line.glyphs.map((glyph) => glyph.text).join('');
