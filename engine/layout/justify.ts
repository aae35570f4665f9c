import {
  CLASS_BITS,
  isSideways,
  isSpace,
  JOINED,
  OPENER,
  PARAGRAPH_END,
  RUBY_START,
  STOP,
} from '../notation/charClasses';
import { allowsStretch } from './breakRules';
import type { LineBreaker } from './lineBreaker';
import { CELL } from './metrics';

/** A line that would need more than this between its characters is left short. */
const MOST_STRETCH = CELL;

/** One cell of a line. Lengths are in ticks. */
export interface Cell {
  /** Its first unit, and the one after its last. */
  unit: number;
  end: number;
  kind: number;
  advance: number;
  /** Its share of a long reading's spread. */
  padBefore: number;
  padAfter: number;
  /** Where its advance begins, from the top of the page's lines. */
  top: number;
}

const lengthOf = (cells: Cell[]): number =>
  cells.reduce((sum, cell) => sum + cell.padBefore + cell.advance + cell.padAfter, 0);

function naturalCells(line: LineBreaker, end: number): Cell[] {
  const cells: Cell[] = [];
  for (let unit = line.start; unit < end; unit++) {
    const kind = line.section.classes[unit] & CLASS_BITS;
    if (kind === JOINED && cells.length > 0) cells[cells.length - 1].end++;
    else {
      const advance = line.advance(unit) - line.flushTrim(unit);
      cells.push({ unit, end: unit + 1, kind, advance, padBefore: 0, padAfter: 0, top: 0 });
    }
  }
  return cells;
}

/** Spreads each base 1:2:1 under a long reading. A word keeps its letters together. */
function spreadBases(line: LineBreaker, cells: Cell[], end: number): void {
  const { classes, rubies } = line.section;
  for (const { unit } of cells) {
    if (!(classes[unit] & RUBY_START)) continue;
    const ruby = line.rubyAt(unit);
    const baseEnd = rubies[3 * ruby + 1];
    const spread = line.spreadInLine(ruby, baseEnd >= end);
    if (spread === 0) continue;
    const base = cells.filter((cell) => cell.unit >= unit && cell.unit < baseEnd);
    if (base.some(({ kind }) => isSideways(kind)))
      base[0].padBefore = base[base.length - 1].padAfter = spread / 2;
    else for (const cell of base) cell.padBefore = cell.padAfter = spread / base.length / 2;
  }
}

/** Shortens a line that runs over, and returns the length of a stop left hanging below it. */
function fitRoom(line: LineBreaker, cells: Cell[], end: number, isWrapped: boolean): number {
  const last = cells[cells.length - 1];
  const spare = line.spareAtEnd(end);
  if (isSpace(last.kind) && (isWrapped || lengthOf(cells) > line.room)) last.advance -= spare;
  let excess = lengthOf(cells) - line.room;
  if (excess <= 0) return 0;

  const blank = spare > 0 ? line.blankOf(last.unit) : 0;
  const hanging = last.kind === STOP && excess > blank ? spare : 0;
  const trimmed = hanging > 0 ? 0 : Math.min(blank, excess);
  last.advance -= trimmed;
  excess -= hanging + trimmed;
  const slack = cells.reduce((sum, { unit }) => sum + line.squeezable(unit, end), 0);
  if (excess > 0 && slack > 0) {
    for (const cell of cells) cell.advance -= line.squeezable(cell.unit, end) * Math.min(1, excess / slack);
  }
  return hanging;
}

/** Places the cells of the line from `start` to `next`, so that every line but a paragraph's last ends level. */
export function justify(line: LineBreaker, start: number, next: number): Cell[] {
  line.enter(start);
  const { section, format } = line;
  const endsParagraph = section.classes[next - 1] === PARAGRAPH_END;
  const end = endsParagraph ? next - 1 : next;
  const cells = naturalCells(line, end);
  if (cells.length === 0) return cells;
  spreadBases(line, cells, end);

  const isWrapped = !endsParagraph && end !== format.raiseFrom;
  const hanging = fitRoom(line, cells, end, isWrapped);
  const shortfall = Math.max(0, line.room + hanging - lengthOf(cells));
  const stretches = cells.map(
    ({ unit }, i) => (isWrapped || hanging > 0) && i > 0 && allowsStretch(section, unit),
  );
  const share = shortfall / stretches.filter(Boolean).length;
  const stretch = share <= MOST_STRETCH ? share : 0;

  let top = line.indent + (line.isRaised && stretch === 0 ? shortfall : 0);
  cells.forEach((cell, i) => {
    const startsRaisedTail = i > 0 && cell.unit >= format.raiseFrom && cells[i - 1].unit < format.raiseFrom;
    if (startsRaisedTail) top += Math.max(0, shortfall - line.raise);
    cell.top = top + cell.padBefore + (stretches[i] ? stretch : 0);
    top = cell.top + cell.advance + cell.padAfter;
  });
  return cells;
}

/** The top of the whole cell that a glyph is centred in. An opening bracket gives up its blank from above. */
export const cellTop = (cell: Cell): number =>
  cell.kind === OPENER ? cell.top + cell.advance - CELL : cell.top;
