import type { Region } from './geometry';
import {
  overlaps,
  type Page,
  type PageLine,
  type PagePicture,
  type PageRuby,
  type TextGlyph,
  type TextRange,
} from './page';

export interface PagePoint {
  x: number;
  y: number;
}

/** 0 inside the box. */
const distanceTo = (box: Region, { x, y }: PagePoint): number =>
  Math.hypot(Math.max(0, box.x - x, x - box.x - box.width), Math.max(0, box.y - y, y - box.y - box.height));

/** The items for which `measure` is least. */
function nearest<T>(items: T[], measure: (item: T) => number): T[] {
  const least = Math.min(...items.map(measure));
  return items.filter((item) => measure(item) < least + 1e-6);
}

/** The nearest line that has text, and in it the nearest character: first down the line, then across it. */
function nearestGlyph(page: Page, { x, y }: PagePoint): { line: PageLine; glyph: TextGlyph } | null {
  const withText = page.lines.filter(({ glyphs }) => glyphs.length > 0);
  if (withText.length === 0) return null;
  const [line] = nearest(withText, (candidate) => Math.abs(candidate.x - x));
  const level = nearest(line.glyphs, ({ box }) => distanceTo(box, { x: box.x, y }));
  const beside = nearest(level, ({ box }) => distanceTo(box, { x, y: box.y }));
  const [glyph] = nearest(beside, ({ box }) => Math.abs(box.y + box.height / 2 - y));
  return { line, glyph };
}

/** The character under a finger, which may be beside it or in the spacing round it. Null on empty paper. */
export function glyphAt(page: Page, point: PagePoint): TextGlyph | null {
  const found = nearestGlyph(page, point);
  if (!found) return null;
  const { line, glyph } = found;
  const isOnLine = Math.abs(line.x - point.x) <= line.pitch / 2;
  return isOnLine && distanceTo(glyph.box, { ...point, x: glyph.box.x }) <= glyph.size / 2 ? glyph : null;
}

/** The boundary between characters that is nearest to a point. */
export function positionAt(page: Page, point: PagePoint): number {
  const glyph = nearestGlyph(page, point)?.glyph;
  if (!glyph) return page.start;
  return point.y <= glyph.box.y + glyph.box.height / 2 ? glyph.start : glyph.end;
}

/** The boxes that cover a range, in reading order: one for each line, or row of warichu, that it is on. */
export function boxesOf(page: Page, range: TextRange): Region[] {
  const boxes: Region[] = [];
  for (const line of page.lines) {
    for (const glyph of line.glyphs) {
      if (!overlaps(glyph, range)) continue;
      const { box } = glyph;
      const last = boxes.at(-1);
      if (last?.x === box.x && last.width === box.width) last.height = box.y + box.height - last.y;
      else boxes.push({ ...box });
    }
  }
  return boxes;
}

/** The readings whose base overlaps a range. */
export const rubiesIn = (page: Page, range: TextRange): PageRuby[] =>
  page.lines.flatMap((line) => line.rubies.filter((ruby) => overlaps(ruby, range)));

export const pictureAt = (page: Page, point: PagePoint): PagePicture | null =>
  page.pictures.find((picture) => distanceTo(picture, point) === 0) ?? null;
