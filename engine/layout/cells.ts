import { CLASS_BITS, IRREGULAR, isSideways, JOINED, OPENER, UPRIGHT } from '../notation/charClasses';
import type { Ruby, Side } from '../notation/content';
import type { StyleKind } from '../notation/styleKinds';
import type { LineRuler } from './lineRuler';
import { CELL } from './metrics';
import { outward } from './page';
import type { Ruler } from './ruler';
import { glyphStyleOf } from './textStyles';

/** One character of a line. Lengths are in ticks, and run down it in the order listed. */
export interface Cell {
  /** Its first unit, and the one after its last. */
  unit: number;
  end: number;
  kind: number;
  styles: readonly StyleKind[];
  ruby: Record<Side, Ruby | null>;
  /** Its size, as a share of the body size. */
  scale: number;
  /** Sideways at its own width, and so off the grid. */
  isProportional: boolean;
  /** The row of a warichu that it stands in. */
  row: Side | null;
  /** The end of a box, and its share of a long ruby's spread. */
  padBefore: number;
  advance: number;
  kanbunLength: number;
  padAfter: number;
  /** Where its advance begins, from the top of the page's lines. */
  top: number;
}

const NO_RUBY = { right: null, left: null };

export const lengthOf = (cell: Cell): number =>
  cell.padBefore + cell.advance + cell.kanbunLength + cell.padAfter;

/** Where all the room that a cell takes begins and ends. */
export const startOf = (cell: Cell): number => cell.top - cell.padBefore;
export const endOf = (cell: Cell): number => cell.top + cell.advance + cell.kanbunLength + cell.padAfter;

/** The middle of a cell's em box. An opening bracket gives up its blank from above, and the others from below. */
export function middleOf(cell: Cell): number {
  if (cell.isProportional) return cell.top + cell.advance / 2;
  const half = (CELL * cell.scale) / 2;
  return cell.kind === OPENER ? cell.top + cell.advance - half : cell.top + half;
}

/** How far a cell's middle is to the right of its line's, in em of the body size. */
export function shiftOf({ row, styles, kind, scale }: Cell): number {
  if (row) return outward(row) / 4;
  const { shift } = glyphStyleOf(styles);
  return shift ? scale * (isSideways(kind) ? shift.sideways : shift.upright) : 0;
}

export function shrink(cell: Cell, factor: number): void {
  cell.scale *= factor;
  cell.padBefore *= factor;
  cell.advance *= factor;
  cell.kanbunLength *= factor;
  cell.padAfter *= factor;
}

/** The cell that starts at a unit and reaches at least to `end`, at its natural length. */
function cellAt(ruler: Ruler, unit: number, end = unit + 1): Cell {
  const { section, metrics } = ruler;
  const traits = section.traitsAt(unit);
  const kind = traits & CLASS_BITS;
  const cell: Cell = {
    unit,
    end,
    kind,
    styles: section.stylesAt(unit),
    ruby: traits === kind ? NO_RUBY : { right: section.rubyAt(unit), left: section.leftRubyAt(unit) },
    scale: 1,
    isProportional: isSideways(kind) && metrics.sideways(section.codeAt(unit)) !== CELL,
    row: null,
    padBefore: 0,
    advance: ruler.advance(unit, traits),
    kanbunLength: 0,
    padAfter: 0,
    top: 0,
  };
  while (section.kindAt(cell.end) === JOINED) cell.end++;
  if (traits & IRREGULAR) {
    cell.scale = section.scaleAt(unit);
    cell.padBefore = ruler.boxPadBefore(unit);
    cell.kanbunLength = ruler.kanbunLength(unit);
    cell.padAfter = ruler.boxPadAfter(cell.end - 1);
  }
  return cell;
}

/** The cells of the line that ends at `end`. Its part of a warichu is one cell, until `openWarichu`. */
export function naturalCells(line: LineRuler, end: number): Cell[] {
  const cells: Cell[] = [];
  for (let unit = line.start; unit < end; unit = cells[cells.length - 1].end) {
    const warichu = line.section.warichuAt(unit);
    if (warichu) {
      const partEnd = Math.min(warichu.end, end);
      const lengths = {
        padBefore: 0,
        advance: line.rowsOf(warichu, partEnd).length,
        kanbunLength: 0,
        padAfter: 0,
      };
      cells.push({ ...cellAt(line, unit, partEnd), ...lengths, kind: UPRIGHT, scale: 1 });
    } else {
      const cell = cellAt(line, unit);
      if (unit === line.start) cell.advance -= line.flushTrim();
      cells.push(cell);
    }
  }
  return cells;
}

/** The characters of a placed cell: itself, or for a warichu those of its right row and then its left. */
export function openWarichu(line: LineRuler, whole: Cell): Cell | Cell[] {
  const warichu = line.section.warichuAt(whole.unit);
  if (!warichu) return whole;
  const { divide } = line.rowsOf(warichu, Math.min(warichu.end, whole.end));
  const cells: Cell[] = [];
  for (let unit = whole.unit; unit < whole.end; unit = cells[cells.length - 1].end) {
    const [cell, above] = [cellAt(line, unit), cells.at(-1)];
    shrink(cell, whole.scale);
    cell.row = unit < divide ? 'right' : 'left';
    const rowTop = cells[0]?.top ?? whole.top;
    cell.top = (above?.row === cell.row ? endOf(above) : rowTop) + cell.padBefore;
    cells.push(cell);
  }
  return cells;
}
