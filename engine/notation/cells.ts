import {
  CLASS_BITS,
  INLINE_PICTURE,
  isControl,
  JOINED,
  RUBY_START,
  UPRIGHT,
  voices,
  VOICING_MARKS,
} from './charClasses';
import type { UnitRange } from './ranges';
import type { DisplayedText } from './textBuffer';

const ZERO_WIDTH_JOINER = 0x200d;
const EMOJI_LEAD = 0xd83c;

/**
 * Calls `visit` at each place that holds `value`, going on after the index that it returns, if any. The search
 * is native, so an absent value costs little.
 */
export function eachIndexOf(
  array: Uint8Array | Uint16Array,
  value: number,
  visit: (index: number) => number | void,
): void {
  for (let i = array.indexOf(value); i >= 0; i = array.indexOf(value, (visit(i) ?? i) + 1));
}

/** Changes a unit's class and keeps its flags. */
export function reclassify(classes: Uint8Array, unit: number, kind: number): void {
  classes[unit] = (classes[unit] & ~CLASS_BITS) | kind;
}

/** Makes one cell of an emoji sequence, and of a kana and its ゛. A mark with nothing to sit on gets its own. */
export function settleClusters({ units, classes }: DisplayedText): void {
  const join = (i: number): void => {
    if (i > 0 && !isControl(classes[i] & CLASS_BITS) && !(classes[i] & RUBY_START))
      reclassify(classes, i, JOINED);
  };
  eachIndexOf(units, ZERO_WIDTH_JOINER, (i) => {
    if (i + 1 < units.length && (units[i + 1] >= EMOJI_LEAD || (units[i + 1] & 0xfe00) === 0x2600))
      join(i + 1);
  });
  const isFlagHalf = (i: number): boolean =>
    units[i] === EMOJI_LEAD && units[i + 1] >= 0xdde6 && units[i + 1] <= 0xddff;
  eachIndexOf(units, EMOJI_LEAD, (i) => {
    const isSkinTone = units[i + 1] >= 0xdffb;
    if (isSkinTone) join(i);
    if (!isFlagHalf(i) || !isFlagHalf(i + 2)) return i;
    join(i + 2);
    return i + 2;
  });
  for (const mark of VOICING_MARKS) {
    eachIndexOf(units, mark, (i) => {
      if (voices(mark, units[i - 1])) join(i);
    });
  }
  eachIndexOf(classes, JOINED | RUBY_START, (i) => reclassify(classes, i, UPRIGHT));
  eachIndexOf(classes, JOINED, (i) => {
    const before = classes[i - 1] & CLASS_BITS;
    if (i === 0 || isControl(before) || before === INLINE_PICTURE) classes[i] = UPRIGHT;
  });
}

/** Finds the cell that a unit is in. Each is walked once, however long it is and however often it is asked for. */
export class CellFinder {
  private readonly clusters = new Map<number, UnitRange>();

  constructor(private readonly classes: Uint8Array) {}

  holding(unit: number): UnitRange {
    const known = this.clusters.get(unit);
    if (known) return known;
    const { classes } = this;
    const cell = { start: unit, end: unit + 1 };
    while ((classes[cell.start] & CLASS_BITS) === JOINED) cell.start--;
    while ((classes[cell.end] & CLASS_BITS) === JOINED) cell.end++;
    if (cell.end - cell.start > 1) for (let i = cell.start; i < cell.end; i++) this.clusters.set(i, cell);
    return cell;
  }

  /** The cells that a range touches. */
  touching({ start, end }: UnitRange): UnitRange[] {
    const cells = [this.holding(start)];
    for (let next; (next = cells[cells.length - 1].end) < end;) cells.push(this.holding(next));
    return cells;
  }

  /** The cells that start within a range, as one range. */
  startingIn<Range extends UnitRange>(range: Range): Range {
    return { ...range, start: this.edgeFrom(range.start), end: this.edgeFrom(range.end) };
  }

  /** The first start of a cell at or after a unit. */
  edgeFrom(unit: number): number {
    return (this.classes[unit] & CLASS_BITS) === JOINED ? this.holding(unit).end : unit;
  }
}
