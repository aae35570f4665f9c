import { isControl, isSideways, isSpace, STOP } from '../notation/charClasses';
import { allowsStretch } from './breakRules';
import { endOf, lengthOf, naturalCells, shrink, type Cell } from './cells';
import type { LineRuler } from './lineRuler';
import { CELL } from './metrics';
import { SIDES } from './page';
import { runsOf } from './runs';

/** A line that would need more than this between its characters is left short. */
const MOST_STRETCH = CELL;

const totalLength = (cells: Cell[]): number => cells.reduce((sum, cell) => sum + lengthOf(cell), 0);

/** Spreads each base 1:2:1 under long ruby. A word keeps its letters together. */
function spreadBases(line: LineRuler, cells: Cell[], end: number): void {
  for (const side of SIDES) {
    for (const { value: ruby, items, first, last } of runsOf(cells, (cell) => cell.ruby[side])) {
      const spread = ruby.start < line.start ? 0 : line.spreadInLine(side, ruby, ruby.end >= end);
      if (spread === 0) continue;
      const isWord = items.some(({ kind }) => isSideways(kind));
      const pad = spread / (isWord ? 2 : 2 * items.length);
      for (const cell of items) {
        if (!isWord || cell === first) cell.padBefore += pad;
        if (!isWord || cell === last) cell.padAfter += pad;
      }
    }
  }
}

/** Shortens a line that runs over, and returns the length of a stop left hanging below it. */
function fitRoom(line: LineRuler, cells: Cell[], end: number, isWrapped: boolean): number {
  const last = cells[cells.length - 1];
  const spare = line.spareAtEnd(end);
  if (isSpace(last.kind) && (isWrapped || totalLength(cells) > line.room)) last.advance -= spare;
  let excess = totalLength(cells) - line.room;
  if (excess <= 0) return 0;

  const blank = spare > 0 ? line.blankOf(last.unit) : 0;
  const hanging = last.kind === STOP && excess > blank && spare > blank ? spare : 0;
  const trimmed = hanging > 0 ? 0 : Math.min(blank, excess);
  last.advance -= trimmed;
  excess -= hanging + trimmed;
  const slack = cells.reduce((sum, { unit }) => sum + line.squeezable(unit, end), 0);
  if (excess > 0 && slack > 0) {
    for (const cell of cells) cell.advance -= line.squeezable(cell.unit, end) * Math.min(1, excess / slack);
  }
  // A line takes at least one cell, which may be too long for it: a large character, or one with long okurigana.
  if (excess - slack >= 1) for (const cell of cells) shrink(cell, line.room / (line.room + excess - slack));
  return hanging;
}

/** Places the cells of the line from `start` to `next`, so that every line but a paragraph's last ends level. */
export function justify(line: LineRuler, start: number, next: number): Cell[] {
  line.enter(start);
  const { section, format } = line;
  const endsParagraph = isControl(section.kindAt(next - 1));
  const end = endsParagraph ? next - 1 : next;
  const cells = naturalCells(line, end);
  if (cells.length === 0) return cells;
  spreadBases(line, cells, end);

  const isWrapped = !endsParagraph && end !== format.raiseFrom;
  const hanging = fitRoom(line, cells, end, isWrapped);
  const shortfall = Math.max(0, line.room + hanging - totalLength(cells));
  const stretches = cells.map(
    ({ unit }, i) => (isWrapped || hanging > 0) && i > 0 && allowsStretch(section, unit),
  );
  const share = shortfall / stretches.filter(Boolean).length;
  const stretch = share <= MOST_STRETCH ? share : 0;

  let top = line.indent + (line.isRaised && stretch === 0 ? shortfall : 0);
  cells.forEach((cell, i) => {
    const startsRaisedTail = i > 0 && cell.unit >= format.raiseFrom && cells[i - 1].unit < format.raiseFrom;
    if (startsRaisedTail) top += Math.max(0, shortfall - line.bounds.raise);
    cell.top = top + cell.padBefore + (stretches[i] ? stretch : 0);
    top = endOf(cell);
  });
  return cells;
}
