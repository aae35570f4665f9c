import type { SkFont, SkPaint, SkParagraphBuilder, SkPicture, SkTypeface } from '@shopify/react-native-skia';
import { Refusal } from '../engine/refusal';
import { refuseUnlessWholeFont } from '../engine/source/fontFile';
import { dataOf, NO_HINTING, type SkiaApi } from './skia';

/** Glyphs are measured and shaped at this size and scaled, so nothing is rounded to a pixel of the page. */
export const REFERENCE_SIZE = 200;
/** The share of the em box that stands above the baseline in a Japanese font. */
export const ASCENT = 0.88;
const PROBE_PIXELS = 24;
const UNASSIGNED = '\u{10fffd}';
const LONGEST_CLUSTER = 1000 * REFERENCE_SIZE;
/** Every Unicode block starts at a multiple of this. */
const BLOCK_ALIGNMENT = 16;

/** False for spaces, and for characters that only join, direct or vary others. */
export const hasInk = (character: string): boolean =>
  !/[\p{Zs}\p{Cf}\p{Variation_Selector}]/u.test(character);

/** Throws a `Refusal` that says why the bytes are no usable font. */
export function typefaceOf(skia: SkiaApi, bytes: Uint8Array): SkTypeface {
  refuseUnlessWholeFont(bytes);
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(dataOf(skia, bytes));
  if (!typeface) throw new Refusal('notFont', 'damagedFile');
  return typeface;
}

/** A cluster at the reference size, starting at the origin with its baseline there. */
export interface Shaped {
  picture: SkPicture;
  width: number;
}

/** One loaded font file. */
export class Face {
  private readonly reference: SkFont;
  private readonly sized = new Map<number, SkFont>();
  private readonly glyphs = new Map<string, { id: number; width: number }>();
  private readonly builder: SkParagraphBuilder;
  private readonly outlined = new Map<string, boolean>();
  private readonly inks = new Map<string, string>();
  private readonly typeface: SkTypeface;
  private verticalForms: boolean | undefined;

  /** Throws a `Refusal` if the bytes are no usable font. */
  constructor(
    private readonly skia: SkiaApi,
    bytes: Uint8Array,
  ) {
    this.typeface = typefaceOf(skia, bytes);
    this.reference = this.font(REFERENCE_SIZE);
    const provider = skia.TypefaceFontProvider.Make();
    provider.registerFont(this.typeface, 'page');
    this.builder = skia.ParagraphBuilder.Make({}, provider);
  }

  font(size: number): SkFont {
    let font = this.sized.get(size);
    if (!font) {
      font = this.skia.Font(this.typeface, size);
      font.setHinting(NO_HINTING);
      font.setLinearMetrics(true);
      this.sized.set(size, font);
    }
    return font;
  }

  /** The glyph of one code point, 0 if the font lacks it, and its width in em. */
  glyph(character: string): { id: number; width: number } {
    if (!this.glyphs.has(character)) this.lookUp([character]);
    return this.glyphs.get(character)!;
  }

  has(character: string): boolean {
    return this.glyph(character).id !== 0;
  }

  /** Slower than `has`, but some fonts list every kanji and give the rarer ones an empty outline. */
  draws(character: string): boolean {
    let isDrawn = this.outlined.get(character);
    if (isDrawn === undefined) {
      const { id } = this.glyph(character);
      const reach = 2 * REFERENCE_SIZE;
      const hasOutline = (): boolean =>
        this.reference.getGlyphIntercepts([id], [{ x: 0, y: 0 }], -reach, reach).length > 0;
      this.outlined.set(character, (isDrawn = id !== 0 && (!hasInk(character) || hasOutline())));
    }
    return isDrawn;
  }

  /** Finds many code points' glyphs in two native calls. */
  lookUp(characters: string[]): void {
    const wanted = characters.filter((character) => !this.glyphs.has(character));
    if (wanted.length === 0) return;
    const ids = this.reference.getGlyphIDs(wanted.join(''));
    const widths = this.reference.getGlyphWidths(ids);
    wanted.forEach((character, i) =>
      this.glyphs.set(character, { id: ids[i], width: widths[i] / REFERENCE_SIZE }),
    );
  }

  /**
   * Shapes a cluster at the reference size, once for each pen. What the font lacks comes from the system's
   * fonts. Only a recording is kept, because each live paragraph counts as a megabyte of a phone's heap.
   */
  shape(text: string, isVertical: boolean, pens: SkPaint[]): Shaped {
    const recorder = this.skia.PictureRecorder();
    const reach = {
      x: -REFERENCE_SIZE,
      y: -2 * REFERENCE_SIZE,
      width: LONGEST_CLUSTER,
      height: 4 * REFERENCE_SIZE,
    };
    const canvas = recorder.beginRecording(reach);
    const fontFeatures = isVertical ? [{ name: 'vert', value: 1 }] : [];
    let width = 0;
    for (const pen of pens) {
      const { builder } = this;
      builder.reset();
      builder.pushStyle(
        { fontFamilies: ['page'], fontSize: REFERENCE_SIZE, locale: 'ja', fontFeatures },
        pen,
      );
      const paragraph = builder.addText(text).build();
      paragraph.layout(LONGEST_CLUSTER);
      width = paragraph.getMaxIntrinsicWidth();
      // A paragraph is painted with its baseline on a whole pixel.
      paragraph.paint(canvas, 0, -Math.round(paragraph.getLineMetrics()[0]?.baseline ?? 0));
      paragraph.dispose();
    }
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return { picture, width };
  }

  get hasVerticalForms(): boolean {
    return (this.verticalForms ??= this.inkOf('「', true) !== this.inkOf('「', false));
  }

  /**
   * Skia does not say whether the system had a font, so the ink is compared with that of no character. iOS
   * draws one sign for all the missing characters of a block, so it is compared with its neighbours' too.
   */
  systemDraws(character: string): boolean {
    const ink = this.rememberedInkOf(character);
    if (ink === this.rememberedInkOf(UNASSIGNED)) return false;
    for (let flipped = 1; flipped < BLOCK_ALIGNMENT; flipped++) {
      if (ink === this.rememberedInkOf(String.fromCodePoint(character.codePointAt(0)! ^ flipped)))
        return false;
    }
    return true;
  }

  private rememberedInkOf(character: string): string {
    if (!this.inks.has(character)) this.inks.set(character, this.inkOf(character, false));
    return this.inks.get(character)!;
  }

  private inkOf(text: string, isVertical: boolean): string {
    const surface = this.skia.Surface.Make(PROBE_PIXELS, PROBE_PIXELS)!;
    const canvas = surface.getCanvas();
    const { picture } = this.shape(text, isVertical, [this.skia.Paint()]);
    canvas.clear(this.skia.Color('transparent'));
    canvas.scale(PROBE_PIXELS / REFERENCE_SIZE / 1.5, PROBE_PIXELS / REFERENCE_SIZE / 1.5);
    canvas.translate(0, REFERENCE_SIZE);
    canvas.drawPicture(picture);
    const image = surface.makeImageSnapshot();
    const ink = image.encodeToBase64();
    for (const resource of [image, picture, surface]) resource.dispose();
    return ink;
  }
}
