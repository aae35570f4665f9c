import { INLINE_PICTURE, PARAGRAPH_END, PICTURE } from '../notation/charClasses';
import type { PictureRef } from '../notation/content';
import type { PictureFile, PictureSize } from '../source/textPart';
import { middleOf, shiftOf } from './cells';
import { fitPicture } from './fitPicture';
import type { PageGeometry, Region } from './geometry';
import type { LineBreaker } from './lineBreaker';
import { CELL } from './metrics';
import { SIDES, type Page, type PageLine, type TextRange } from './page';
import { placeGlyphs, placeKanbun } from './placeGlyphs';
import { placeDots, placeSideLines } from './placeMarks';
import { placeRubies } from './placeRuby';
import { placeBoxes, placeDivider, placeFrames, placeStrikes } from './placeRules';
import { runsOf } from './runs';
import { SetLine } from './setLine';
import { shareGaps } from './shareGaps';

/** One line, or one picture, and the first of the page's lines that it takes. */
export interface PageRow {
  breaker: LineBreaker;
  start: number;
  next: number;
  column: number;
}

interface PageContent extends TextRange {
  /** The position of the file that the rows come from. */
  partStart: number;
  rows: PageRow[];
  /** How many lines the rows take. */
  columns: number;
  /** Whether a break or the work's end closes the page, rather than its being full. */
  isClosed: boolean;
  findPicture(path: string): PictureFile | null;
}

type PlacedPicture = PictureRef & Region;

/** The rows, with those from a ページの左右中央 on moved to the middle of the page. */
function centred({ rows, columns, isClosed }: PageContent, { linesPerPage }: PageGeometry): PageRow[] {
  if (!isClosed) return rows;
  const from = rows.findIndex(({ breaker, start }) => {
    const format = breaker.section.formatAt(start);
    return format.centred && format.start === start;
  });
  if (from < 0) return rows;
  const { column } = rows[from];
  const toMiddle = (linesPerPage - (columns - column)) / 2 - column;
  const followsContent = rows
    .slice(0, from)
    .some(({ breaker, start }) => breaker.section.kindAt(start) !== PARAGRAPH_END);
  const shift = followsContent ? Math.max(0, toMiddle) : toMiddle;
  return rows.map((row, i) => (followsContent && i < from ? row : { ...row, column: row.column + shift }));
}

const around = (x: number, y: number, { width, height }: PictureSize): Region => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
});

/** A picture with the page to itself stands in the middle. One with a caption starts level with it, at the top. */
function placePicture({ breaker, start, column }: PageRow, isAlone: boolean): PlacedPicture {
  const { textBox, linePitch, linesPerPage } = breaker.metrics.geometry;
  const fitted = fitPicture(breaker, start);
  const middle = isAlone ? linesPerPage / 2 : column + fitted.lines / 2;
  const y = textBox.y + (fitted.captionLines > 0 ? fitted.height : textBox.height) / 2;
  const { path } = breaker.section.pictureAt(start);
  return { path, ...around(textBox.x + textBox.width - middle * linePitch, y, fitted) };
}

function placeInlinePictures(line: SetLine): PlacedPicture[] {
  const { bodySize } = line.geometry;
  return line.cells
    .filter(({ kind }) => kind === INLINE_PICTURE)
    .map((cell) => {
      const { path, width, height } = line.section.pictureAt(cell.unit);
      const scale = Math.min(1, (bodySize * cell.scale) / Math.max(width, height));
      const size = { width: width * scale, height: height * scale };
      return { path, ...around(line.x + shiftOf(cell) * bodySize, line.yOf(middleOf(cell)), size) };
    });
}

function warichuTexts({ cells, section }: SetLine): string[][] {
  return runsOf(cells, ({ row, unit }) => row && section.warichuAt(unit)).map(({ items }) =>
    SIDES.map((side) =>
      items.map(({ row, unit, end }) => (row === side ? section.text(unit, end) : '')).join(''),
    ),
  );
}

function pageLine(line: SetLine): PageLine {
  const limit = line.limit / CELL;
  const hasMarks = line.section.hasMarks(line.start, line.next);
  const hasStyles = line.cells.some(({ styles }) => styles.length > 0);
  return {
    start: line.top / CELL,
    end: line.bottom / CELL,
    limit: line.cells.length > 0 && limit < line.geometry.charsPerLine ? limit : null,
    continues: line.continues,
    x: line.x,
    pitch: line.geometry.linePitch,
    glyphs: placeGlyphs(line),
    kanbun: placeKanbun(line),
    warichu: warichuTexts(line),
    ...placeRubies(line),
    dots: hasMarks ? placeDots(line) : [],
    sideLines: hasMarks ? placeSideLines(line) : [],
    boxes: hasStyles ? placeBoxes(line) : [],
    strikes: hasStyles ? placeStrikes(line) : [],
    divider: placeDivider(line),
  };
}

/** Positions every glyph, mark and picture of one page. */
export function composePage(content: PageContent, geometry: PageGeometry): Page {
  const rows = centred(content, geometry);
  const setLines: SetLine[] = [];
  const placed: PlacedPicture[] = [];
  for (const row of rows) {
    const { breaker, start, next, column } = row;
    if (breaker.section.kindAt(start) === PICTURE) placed.push(placePicture(row, rows.length === 1));
    else {
      const x = geometry.firstLineX - column * geometry.linePitch;
      const line = new SetLine(breaker, start, next, x, content.partStart);
      setLines.push(line);
      placed.push(...placeInlinePictures(line));
    }
  }
  const lines = setLines.map(pageLine);
  for (const { line, frame } of placeFrames(setLines)) lines[setLines.indexOf(line)].boxes.push(frame);
  shareGaps(setLines, placed, geometry);
  const pictures = placed.flatMap(({ path, ...region }) => {
    const file = content.findPicture(path);
    return file ? { file, ...region } : [];
  });
  return { start: content.start, end: content.end, lines, pictures };
}
