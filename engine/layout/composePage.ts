import { offsetOfUnit } from '../notation/anchors';
import { INLINE_PICTURE, isSideways, PICTURE } from '../notation/charClasses';
import { textOf, type PictureRef } from '../notation/section';
import type { PictureFile, PictureSize } from '../source/textPart';
import type { PageGeometry } from './geometry';
import { closeGaps, glyphForm } from './glyphForm';
import { cellTop, justify, type Cell } from './justify';
import type { LineBreaker } from './lineBreaker';
import { CELL } from './metrics';
import type { Page, PageLine, PagePicture, TextGlyph, TextRange } from './page';
import { placeDots, placeSideLines } from './placeMarks';
import { placeRubies } from './placeRuby';
import { shareGaps } from './shareGaps';

/** One line, or one picture, and the first of the page's lines that it takes. */
export interface PageRow {
  breaker: LineBreaker;
  start: number;
  next: number;
  column: number;
}

/** A picture is scaled down to fit the page, never up, and takes whole lines. */
export function fitPicture(
  picture: PictureSize,
  { textBox, linePitch }: PageGeometry,
): PictureSize & { lines: number } {
  const scale = Math.min(1, textBox.width / picture.width, textBox.height / picture.height);
  const width = picture.width * scale;
  return { width, height: picture.height * scale, lines: Math.max(1, Math.ceil(width / linePitch - 1e-6)) };
}

function glyphsOf(
  { section, metrics }: LineBreaker,
  cells: Cell[],
  x: number,
  rangeOf: (from: number, to: number) => TextRange,
): TextGlyph[] {
  const { bodySize, cellPitch, textBox } = metrics.geometry;
  const dp = cellPitch / CELL;
  const glyphs = cells.map((cell): TextGlyph => {
    const text = textOf(section.units, cell.unit, cell.end);
    const isProportional = isSideways(cell.kind) && cell.advance !== CELL;
    return {
      text,
      form: glyphForm(text, cell.kind),
      x,
      y: textBox.y + cellTop(cell) * dp + (isProportional ? 0 : (cellPitch - bodySize) / 2),
      length: isProportional ? cell.advance * dp : bodySize,
      size: bodySize,
      bold: Boolean(section.layers.heading?.[cell.unit]),
      ...rangeOf(cell.unit, cell.end),
      box: { x: x - bodySize / 2, y: textBox.y + cell.top * dp, width: bodySize, height: cell.advance * dp },
    };
  });
  return closeGaps(glyphs);
}

/** How far the rows move left to centre those after ページの左右中央, in lines. */
function centringShift(
  rows: PageRow[],
  columns: number,
  linesPerPage: number,
): { from: number; shift: number } {
  const from = rows.findIndex(({ breaker, start }) => {
    breaker.enter(start);
    return breaker.format.centred && breaker.format.at === start;
  });
  if (from < 0) return { from, shift: 0 };
  const { column } = rows[from];
  const shift = (linesPerPage - (columns - column)) / 2 - column;
  const followsText = rows.slice(0, from).some(({ breaker, start }) => breaker.section.units[start] >= 0x20);
  return { from, shift: followsText ? Math.max(0, shift) : shift };
}

export interface PageContent extends TextRange {
  /** The position of the file that the rows come from. */
  partStart: number;
  rows: PageRow[];
  /** How many lines the rows take. */
  columns: number;
  /** Whether a break or the work's end closes the page, rather than its being full. */
  isClosed: boolean;
  findPicture(path: string): PictureFile | null;
}

/** Positions every glyph, mark and picture of one page. */
export function composePage(content: PageContent, geometry: PageGeometry): Page {
  const { rows, columns, isClosed, partStart, start, end } = content;
  const { firstLineX, linePitch, bodySize, textBox, linesPerPage } = geometry;
  const centring = isClosed ? centringShift(rows, columns, linesPerPage) : { from: -1, shift: 0 };
  const lines: PageLine[] = [];
  const pictures: PagePicture[] = [];
  const addPicture = (
    { path }: PictureRef,
    centreX: number,
    centreY: number,
    { width, height }: PictureSize,
  ): void => {
    const file = content.findPicture(path);
    if (file) pictures.push({ file, x: centreX - width / 2, y: centreY - height / 2, width, height });
  };

  rows.forEach(({ breaker, start, next, column: natural }, i) => {
    const column = natural + (i >= centring.from ? centring.shift : 0);
    const { section } = breaker;
    if (section.classes[start] === PICTURE) {
      const picture = section.pictures.get(start)!;
      const fitted = fitPicture(picture, geometry);
      // A picture with the page to itself stands in the middle.
      const middle = rows.length === 1 ? linesPerPage / 2 : column + fitted.lines / 2;
      return addPicture(
        picture,
        textBox.x + textBox.width - middle * linePitch,
        textBox.y + textBox.height / 2,
        fitted,
      );
    }
    const x = firstLineX - column * linePitch;
    const cells = justify(breaker, start, next);
    const rangeOf = (from: number, to: number): TextRange => ({
      start: partStart + offsetOfUnit(section.anchors, from),
      end: partStart + offsetOfUnit(section.anchors, to - 1) + 1,
    });
    const glyphs = glyphsOf(breaker, cells, x, rangeOf);
    cells.forEach(({ kind, unit }, index) => {
      if (kind !== INLINE_PICTURE) return;
      const picture = section.pictures.get(unit)!;
      const scale = Math.min(1, bodySize / Math.max(picture.width, picture.height));
      addPicture(picture, x, glyphs[index].y + bodySize / 2, {
        width: picture.width * scale,
        height: picture.height * scale,
      });
    });
    const [first, last] = [cells[0], cells[cells.length - 1]] as (Cell | undefined)[];
    lines.push({
      start: first ? (first.top - first.padBefore) / CELL : 0,
      end: last ? (last.top + last.advance + last.padAfter) / CELL : 0,
      // Raised text that did not fit after the rest is a line of its own, not a wrapped one.
      continues: breaker.continues && start !== breaker.format.raiseFrom,
      x,
      pitch: linePitch,
      glyphs: glyphs.filter(({ text }) => text !== ''),
      rubies: placeRubies(breaker, cells, x, rangeOf),
      dots: placeDots(breaker, cells, x),
      sideLines: placeSideLines(breaker, cells, x),
    });
  });
  shareGaps(lines, pictures, geometry);
  return { offset: start, start, end, lines, pictures };
}
