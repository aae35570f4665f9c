import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';
import type { Glyph } from '../engine/layout/page';
import { VOICING_MARKS } from '../engine/notation/charClasses';
import { ASCENT, REFERENCE_SIZE, type Face } from './face';
import type { Pens } from './pens';
import { firstCodePoint, type Typefaces } from './typefaces';

/** In em. */
const RULE_WIDTH = 0.045;
const RULE_END_GAP = 0.05;
/** How far the baseline lies from the middle of the em box. */
const BASELINE = ASCENT - 0.5;

/** Slanted text drops this far for each step to the right, which for sideways text is an italic's lean. */
const SLANT = 0.25;
/** In em. A voicing mark's ink is at the upper left of its own box, so this puts it at its kana's upper right. */
const VOICING_SHIFT = { x: 0.78, y: -0.06 };

/** No font composes a kana with a voicing mark that was typed as a character of its own. */
function withVoicingApart(glyph: Glyph): Glyph | Glyph[] {
  const { text, form, x, y, size } = glyph;
  if (text.length === 1 || form === 'tateChuYoko') return glyph;
  if (!VOICING_MARKS.includes(text.charCodeAt(text.length - 1))) return glyph;
  return [
    { ...glyph, text: text.slice(0, -1) },
    {
      ...glyph,
      text: text.slice(-1),
      form: 'upright',
      x: x + VOICING_SHIFT.x * size,
      y: y + VOICING_SHIFT.y * size,
    },
  ];
}

/** Condensed into one cell, the full-width forms of （１） or ！？ would be mostly blank, with strokes too thin to read. */
const withNarrowForms = (text: string): string =>
  text.length > 1 ? text.replace(/[！-｝]/g, (wide) => wide.normalize('NFKC')) : text;

interface Batch {
  face: Face;
  size: number;
  weight: number;
  isSideways: boolean;
  ids: number[];
  points: SkPoint[];
}

/** Draws a page's characters: plain ones in a few batches, and the rest shaped one by one. */
export class GlyphPainter {
  constructor(
    private readonly typefaces: Typefaces,
    private readonly pens: Pens,
    private readonly isBold: boolean,
  ) {}

  paint(canvas: SkCanvas, characters: Glyph[]): void {
    const glyphs = characters.flatMap(withVoicingApart);
    const batches: Batch[] = [];
    for (let i = 0; i < glyphs.length; i++) {
      const glyph = glyphs[i];
      if (glyph.form !== 'rule') {
        if (!this.addToBatch(batches, glyph)) this.paintShaped(canvas, glyph);
        continue;
      }
      while (
        glyphs[i + 1]?.form === 'rule' &&
        glyphs[i + 1].x === glyph.x &&
        touches(glyphs[i], glyphs[i + 1])
      )
        i++;
      this.paintRule(canvas, glyph, glyphs[i]);
    }
    for (const { face, size, weight, isSideways, ids, points } of batches) {
      canvas.save();
      if (isSideways) canvas.rotate(90, 0, 0);
      for (const pen of this.pens.forText(size, weight))
        canvas.drawGlyphs(ids, points, 0, 0, face.font(size), pen);
      canvas.restore();
    }
  }

  private weightOf(glyph: Glyph): number {
    return glyph.weight + Number(this.isBold);
  }

  private addToBatch(batches: Batch[], glyph: Glyph): boolean {
    const { text, form, x, y, length, size } = glyph;
    const isSideways = form === 'sideways';
    if ((form !== 'upright' && !isSideways) || glyph.isSlanted || firstCodePoint(text) !== text) return false;
    const face = this.typefaces.faceOf(text, false);
    if (!face) return false;
    const { id, width } = face.glyph(text);
    if (width * size > length * 1.1) return false;

    const weight = this.weightOf(glyph);
    let batch = batches.find(
      (other) =>
        other.face === face &&
        other.size === size &&
        other.weight === weight &&
        other.isSideways === isSideways,
    );
    if (!batch) batches.push((batch = { face, size, weight, isSideways, ids: [], points: [] }));
    batch.ids.push(id);
    batch.points.push(
      isSideways
        ? { x: y + (length - width * size) / 2, y: BASELINE * size - x }
        : { x: x - (width * size) / 2, y: y + ASCENT * size },
    );
    return true;
  }

  /** Centred in its box, and made to fit it: an emoji shrinks, and a group of letters is condensed. */
  private paintShaped(canvas: SkCanvas, glyph: Glyph): void {
    const { x, y, length, size, form } = glyph;
    const { picture, width } = this.typefaces.shape(
      form === 'tateChuYoko' ? withNarrowForms(glyph.text) : glyph.text,
      form === 'vertical',
      this.pens,
      this.weightOf(glyph),
    );
    const scale = size / REFERENCE_SIZE;
    canvas.save();
    canvas.translate(x, y + length / 2);
    if (glyph.isSlanted) canvas.skew(0, SLANT);
    if (form === 'sideways') canvas.rotate(90, 0, 0);
    const fitting = Math.min(scale, length / Math.max(1, width));
    canvas.scale(fitting, form === 'upright' ? fitting : scale);
    canvas.translate(-width / 2, BASELINE * REFERENCE_SIZE);
    canvas.drawPicture(picture);
    canvas.restore();
  }

  /** Dashes in a row are one rule, which no font's glyphs would give. */
  private paintRule(canvas: SkCanvas, first: Glyph, last: Glyph): void {
    const { x, y, size } = first;
    const pen = this.pens.stroke(size * RULE_WIDTH * (1 + this.weightOf(first) / 2));
    canvas.drawLine(x, y + size * RULE_END_GAP, x, last.y + last.length - size * RULE_END_GAP, pen);
  }
}

const touches = (glyph: Glyph, next: Glyph): boolean => next.y - glyph.y - glyph.length < 0.01;
