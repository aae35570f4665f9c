import type { DotKind } from '../notation/dotKinds';
import type { LineKind } from '../notation/lineKinds';
import type { PictureFile } from '../source/textPart';
import type { Region } from './geometry';

/** Positions in a work, from `start` up to but not including `end`. */
export interface TextRange {
  start: number;
  end: number;
}

/** A laid-out page: everything positioned in dp, ready to paint. It ends where the next page starts. */
export interface Page extends TextRange {
  /** The position of its start. */
  offset: number;
  /** Right to left. */
  lines: PageLine[];
  pictures: PagePicture[];
}

export type Side = 'right' | 'left';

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
  bold: boolean;
}

/** A character of the body text, and the source that it came from. */
export interface TextGlyph extends Glyph, TextRange {
  /** The room that it takes in its line. Unlike em boxes, these never overlap. */
  box: Region;
}

/** A reading. Its range is that of its base. */
export interface PageRuby extends TextRange {
  base: string;
  reading: string;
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
  /** The body size, from which its thickness follows. */
  em: number;
}

export interface PageLine {
  /** Where the text begins and ends down the line, in cells. */
  start: number;
  end: number;
  continues: boolean;
  /** Its middle, and the step to the next line's. */
  x: number;
  pitch: number;
  /** In reading order. */
  glyphs: TextGlyph[];
  rubies: PageRuby[];
  dots: PageDot[];
  sideLines: PageSideLine[];
}

export interface PagePicture extends Region {
  file: PictureFile;
}

export const lineText = (line: PageLine): string => line.glyphs.map((glyph) => glyph.text).join('');
