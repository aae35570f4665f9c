import type { StyleKind } from '../notation/styleKinds';

interface GlyphStyle {
  /** Steps of boldness. */
  weight?: number;
  isSlanted?: boolean;
  /** How far the glyph moves to the right of its line's middle, in its own em. */
  shift?: { upright: number; sideways: number };
}

/** What each style does to a glyph, besides its size. Boxes and strikes are drawn by `placeRules`. */
const GLYPH_STYLES: Record<StyleKind, GlyphStyle> = {
  bold: { weight: 1 },
  italic: { isSlanted: true },
  smallRight: { shift: { upright: 1 / 3, sideways: 1 / 3 } },
  // A subscript hangs below the baseline, which is itself near the line's left edge.
  smallLeft: { shift: { upright: -1 / 3, sideways: -1 / 2 } },
  smaller: {},
  larger: {},
  caption: {},
  horizontal: {},
  boxed: {},
  struck: {},
  struckTwice: {},
};

const UNSTYLED: GlyphStyle = {};

export const glyphStyleOf = (kinds: readonly StyleKind[]): GlyphStyle =>
  kinds.length === 0 ? UNSTYLED : Object.assign({}, ...kinds.map((kind) => GLYPH_STYLES[kind]));
