import type { PictureSize } from '../source/textPart';

/** What the parser must be told about the world outside the text. */
export interface NotationContext {
  /** A file with a legend follows Aozora Bunko's notation, so its 《》 are always readings. */
  hasLegend: boolean;
  autoTcy: boolean;
  /** Null gives the placeholder. */
  pictureSize(path: string): PictureSize | null;
  /** Asked of `U+` gaiji, which may lie outside every font. */
  canDraw(character: string): boolean;
}
