import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Region } from '../engine/layout/geometry';
import type { Glyph, Page, PagePicture, PageRuby } from '../engine/layout/page';
import { PICTURE_PLACEHOLDER } from '../engine/notation/sectionWriter';
import { isDarkColor } from './contrast';
import { GlyphPainter } from './glyphPainter';
import { paintImage } from './images';
import { MarkPainter } from './markPainter';
import type { PageBackground } from './pageBackground';
import { Pens } from './pens';
import type { PictureCache } from './pictureCache';
import type { SkiaApi } from './skia';
import { firstCodePoint, type Typefaces } from './typefaces';

export interface Ink {
  textColor: string;
  bgColor: string;
  bold: boolean;
  /** False leaves the readings out, and moves nothing. */
  showRuby: boolean;
}

/** Drawn under pictures on a dark page, since most are black lines on a transparent ground. */
export const PICTURE_GROUND = '#E9E6DF';
/** How much of a dark page's colour lies over a picture, whose white would otherwise glare. */
const NIGHT_VEIL = 0.25;
const PLACEHOLDER_SIZE = 18;

/** All of a page's text but its readings, which may be hidden. */
const textGlyphsOf = (page: Page): Glyph[] =>
  page.lines
    .flatMap((line) => [line, ...line.kanbun, ...line.asides])
    .flatMap(({ glyphs }): Glyph[] => glyphs);

const readingsOf = (page: Page): PageRuby[] => page.lines.flatMap((line) => line.rubies);

/** Turns a laid-out page into Skia calls. */
export class PagePainter {
  private readonly glyphs: GlyphPainter;
  private readonly marks: MarkPainter;
  private readonly ground: SkPaint | null;
  private readonly veil: SkPaint | null;

  constructor(
    private readonly skia: SkiaApi,
    private readonly typefaces: Typefaces,
    private readonly pictures: PictureCache,
    private readonly ink: Ink,
    private readonly background: PageBackground | null = null,
  ) {
    const pens = new Pens(skia, ink.textColor);
    this.glyphs = new GlyphPainter(typefaces, pens, ink.bold);
    this.marks = new MarkPainter(skia, pens);
    const isDark = isDarkColor(ink.bgColor);
    this.ground = isDark || background ? new Pens(skia, PICTURE_GROUND).fill : null;
    this.veil = isDark ? new Pens(skia, ink.bgColor).fill : null;
    this.veil?.setAlphaf(NIGHT_VEIL);
  }

  /** Loads what a page needs, which until then is left out of it. Null once all is here. */
  prepare(page: Page): Promise<void> | null {
    const glyphs = textGlyphsOf(page).concat(readingsOf(page).flatMap((ruby) => ruby.glyphs));
    return this.prepareFonts(glyphs) ?? this.pictures.prepare(page.pictures.map(({ file }) => file));
  }

  paint(canvas: SkCanvas, page: Page, width: number, height: number): void {
    canvas.drawColor(this.skia.Color(this.ink.bgColor));
    this.background?.paint(canvas, width, height, this.ink);
    for (const picture of page.pictures) this.paintPicture(canvas, picture);
    this.paintGlyphs(canvas, textGlyphsOf(page));
    if (this.ink.showRuby) this.paintReadings(canvas, readingsOf(page));
    for (const line of page.lines) {
      for (const sideLine of line.sideLines) this.marks.paintSideLine(canvas, sideLine);
      for (const dot of line.dots) this.marks.paintDot(canvas, dot);
      for (const box of line.boxes) this.marks.paintBox(canvas, box);
      for (const strike of line.strikes) this.marks.paintRule(canvas, strike);
      if (line.divider) this.marks.paintRule(canvas, line.divider);
    }
  }

  /** Paints readings where they stand on their page, which may have been painted without them. */
  paintReadings(canvas: SkCanvas, rubies: PageRuby[]): void {
    this.paintGlyphs(
      canvas,
      rubies.flatMap((ruby) => ruby.glyphs),
    );
  }

  private paintGlyphs(canvas: SkCanvas, glyphs: Glyph[]): void {
    const isLoading = this.prepareFonts(glyphs) !== null;
    const isReady = ({ text }: Glyph): boolean => this.typefaces.faceOf(firstCodePoint(text), false) !== null;
    this.glyphs.paint(canvas, isLoading ? glyphs.filter(isReady) : glyphs);
  }

  private prepareFonts(glyphs: Glyph[]): Promise<void> | null {
    return this.typefaces.prepare([...new Set(glyphs.map(({ text }) => firstCodePoint(text)))]);
  }

  private paintPicture(canvas: SkCanvas, { file, ...box }: PagePicture): void {
    const image = this.pictures.get(file);
    if (image === undefined) return;
    if (image === null) return this.paintPlaceholder(canvas, box);
    if (this.ground) canvas.drawRect(box, this.ground);
    paintImage(this.skia, canvas, image, box);
    if (this.veil) canvas.drawRect(box, this.veil);
  }

  /** For a picture whose header was sound, so that it was given room, and whose body was not. */
  private paintPlaceholder(canvas: SkCanvas, { x, y, width, height }: Region): void {
    const size = PLACEHOLDER_SIZE;
    const natural = [...PICTURE_PLACEHOLDER].reduce(
      (sum, letter) => sum + this.typefaces.measure(letter.charCodeAt(0)),
      0,
    );
    const length = Math.min(natural * size, Math.max(height, size));
    const place = { x: x + width / 2, y: y + (height - length) / 2, length };
    this.glyphs.paint(canvas, [
      { text: PICTURE_PLACEHOLDER, form: 'sideways', ...place, size, weight: 0, isSlanted: false },
    ]);
  }
}
