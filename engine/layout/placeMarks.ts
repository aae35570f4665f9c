import { takesDot } from '../notation/applyMarks';
import { isSideways, isSpace, OPENER, CLOSER, STOP } from '../notation/charClasses';
import { DOT_KIND_LIST } from '../notation/dotKinds';
import { LINE_KIND_LIST, LINE_KINDS } from '../notation/lineKinds';
import { DOT_ON_PUNCTUATION, textOf } from '../notation/section';
import { DOT_BOX_EM } from './geometry';
import { cellTop, type Cell } from './justify';
import type { LineBreaker } from './lineBreaker';
import { CELL } from './metrics';
import type { PageDot, PageSideLine, Side } from './page';

export const SIDES: Side[] = ['right', 'left'];
export const outward = (side: Side): number => (side === 'right' ? 1 : -1);

/** The stretches of cells for which `valueOf` gives the same value, other than 0. */
function runsOf(cells: Cell[], valueOf: (cell: Cell) => number): { value: number; cells: Cell[] }[] {
  const runs: { value: number; cells: Cell[] }[] = [];
  let previous = 0;
  for (const cell of cells) {
    const value = valueOf(cell);
    if (value !== 0 && value !== previous) runs.push({ value, cells: [] });
    if (value !== 0) runs[runs.length - 1].cells.push(cell);
    previous = value;
  }
  return runs;
}

const bottomOf = (cell: Cell): number => cell.top + cell.advance;

export function placeSideLines(line: LineBreaker, cells: Cell[], x: number): PageSideLine[] {
  const { section, metrics } = line;
  const { bodySize, cellPitch, textBox, charsPerLine } = metrics.geometry;
  const toY = (ticks: number): number => textBox.y + (ticks / CELL) * cellPitch;
  return SIDES.flatMap((side) => {
    const layer = section.layers[side === 'right' ? 'rightLine' : 'leftLine'];
    return runsOf(layer ? cells : [], ({ unit }) => layer![unit]).map((run) => {
      const [first, last] = [run.cells[0], run.cells[run.cells.length - 1]];
      const kind = LINE_KIND_LIST[run.value - 1];
      return {
        text: textOf(section.units, first.unit, last.end),
        kind,
        side,
        x: x + (outward(side) * bodySize * (1 + LINE_KINDS[kind].band)) / 2,
        top: toY(first.top),
        bottom: toY(Math.min(bottomOf(last), charsPerLine * CELL + metrics.blank)),
        em: bodySize,
      };
    });
  });
}

/** The middle of a cell's ink, which for punctuation is in the half that is not blank. */
function middleOf(cell: Cell, em: number): number {
  const shift = cell.kind === OPENER ? em / 4 : cell.kind === CLOSER || cell.kind === STOP ? -em / 4 : 0;
  return cellTop(cell) + CELL / 2 + shift;
}

/** Sideways text gets one dot an em, each standing for the letters beside it. */
function dotsAlong(word: Cell[], em: number): { middle: number; cells: Cell[] }[] {
  const top = word[0].top;
  const length = bottomOf(word[word.length - 1]) - top;
  const count = Math.min(word.length, Math.max(1, Math.round(length / em)));
  const dots = Array.from({ length: count }, (_, i) => ({
    middle: top + ((i + 0.5) * length) / count,
    cells: [] as Cell[],
  }));
  for (const cell of word) {
    const index = Math.floor(((cell.top + cell.advance / 2 - top) / length) * count);
    dots[Math.min(count - 1, index || 0)].cells.push(cell);
  }
  return dots;
}

/** Dots at their full size, hard against the text. `shareGaps` then moves them clear of what else is there. */
export function placeDots(line: LineBreaker, cells: Cell[], x: number): PageDot[] {
  const { section, metrics } = line;
  const { bodySize, cellPitch, textBox } = metrics.geometry;
  const size = bodySize * DOT_BOX_EM;
  return SIDES.flatMap((side) => {
    const layer = section.layers[side === 'right' ? 'rightDots' : 'leftDots'];
    if (!layer) return [];
    const dotOf = ({ unit }: Cell): number =>
      layer[unit] & DOT_ON_PUNCTUATION || takesDot(section, unit) ? layer[unit] & ~DOT_ON_PUNCTUATION : 0;
    const isLetter = (cell: Cell): boolean =>
      isSideways(cell.kind) && (cell.advance !== CELL || isSpace(cell.kind));
    return runsOf(cells, dotOf).flatMap((run) =>
      runsOf(run.cells, (cell) => (isLetter(cell) ? -1 : cell.unit + 1))
        .flatMap(({ value, cells: group }) =>
          value < 0
            ? dotsAlong(group, metrics.em)
            : [{ middle: middleOf(group[0], metrics.em), cells: group }],
        )
        .map(({ middle, cells: marked }) => ({
          text: marked.map(({ unit, end }) => textOf(section.units, unit, end)).join(''),
          kind: DOT_KIND_LIST[run.value - 1],
          side,
          x: x + (outward(side) * (bodySize + size)) / 2,
          y: textBox.y + (middle / CELL) * cellPitch,
          size,
        })),
    );
  });
}
