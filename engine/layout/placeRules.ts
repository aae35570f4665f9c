import { DIVIDER } from '../notation/charClasses';
import type { Side } from '../notation/content';
import type { UnitRange } from '../notation/ranges';
import type { StyleKind } from '../notation/styleKinds';
import { endOf, shiftOf, startOf, type Cell } from './cells';
import { outward, SIDES, type PageBox, type PageRule } from './page';
import { spanAlong } from './placeMarks';
import { runsOf } from './runs';
import type { GapLayer, SetLine, Span } from './setLine';

/** In em. */
const HAIRLINE = 1 / 24;
/** The lines of each strike, by their distance from the middle of the text. In em. */
const STRIKES: { style: StyleKind; offsets: number[]; thickness: number }[] = [
  { style: 'struck', offsets: [0], thickness: 1 / 16 },
  { style: 'struckTwice', offsets: [0.1, -0.1], thickness: 1 / 22 },
];
/** How far a box's outer edge is from what it encloses, in em: round characters, and round whole lines. */
const PADDING = { box: 0.14, frame: 0.35 } satisfies Partial<Record<GapLayer, number>>;
/** The share of the line that a dividing rule leaves empty at each end. */
const DIVIDER_INSET = 1 / 8;

export function placeDivider({ section, start, geometry, x }: SetLine): PageRule | null {
  if (section.kindAt(start) !== DIVIDER) return null;
  const { y, height } = geometry.textBox;
  const inset = height * DIVIDER_INSET;
  return { x, top: y + inset, bottom: y + height - inset, thickness: geometry.bodySize * HAIRLINE };
}

export function placeStrikes(line: SetLine): PageRule[] {
  const { bodySize } = line.geometry;
  return STRIKES.flatMap(({ style, offsets, thickness }) => {
    const runs = runsOf(line.cells, (cell) => (cell.styles.includes(style) ? shiftOf(cell) : null));
    return runs.flatMap(({ value: shift, first, last }) =>
      offsets.map((offset) => ({
        x: line.x + (shift + offset * first.scale) * bodySize,
        ...spanAlong(line, first, last),
        thickness: bodySize * first.scale * thickness,
      })),
    );
  });
}

function claimEdge(line: SetLine, layer: keyof typeof PADDING, box: PageBox, side: Side): void {
  const depth = PADDING[layer] * line.geometry.bodySize;
  const settle = (edge: number, share: number): void => {
    box[side] = edge + outward(side) * depth * share;
    box.thickness = Math.min(box.thickness, (depth * share) / 2);
  };
  line.claims.push({ layer, side, top: box.top, bottom: box.bottom, depth, settle });
}

/** Where the room of boxed cells ends, in ticks. `pad` is that of the box's end, or 0 if the line cuts it. */
function bottomOf(cells: Cell[], pad: number): number {
  const last = cells[cells.length - 1];
  if (!last.row) return endOf(last) - (pad > 0 ? last.kanbunLength : 0);
  // The right row of a warichu may reach further down than the last character does.
  return Math.max(...cells.map((cell) => endOf(cell) + (cell.row === last.row ? 0 : pad)));
}

/** The boxes round characters of a line, each open where the line cuts it. */
export function placeBoxes(line: SetLine): PageBox[] {
  const { section, x } = line;
  const { boxPad } = line.ruler.metrics;
  const { bodySize } = line.geometry;
  /** A box round a part of a warichu keeps to its row, and is open towards the other. */
  const rowOf = ({ row, unit }: Cell): Side | null => {
    const [box, warichu] = [section.inlineBoxAt(unit)!, section.warichuAt(unit)];
    return warichu && (box.start > warichu.start || box.end < warichu.end) ? row : null;
  };
  const runs = runsOf(
    line.cells,
    ({ unit, styles }) => (styles.includes('boxed') ? section.inlineBoxAt(unit) : null),
    (before, after) => rowOf(before) !== rowOf(after),
  );
  return runs.map(({ value: range, items, first, last }) => {
    const [starts, ends] = [first.unit <= range.start, last.end >= range.end];
    const row = rowOf(first);
    const outside = boxPad * line.dpPerTick - PADDING.box * bodySize;
    const box: PageBox = {
      left: x,
      right: x,
      top: line.yOf(startOf(first)) + (starts ? outside : 0),
      bottom: line.yOf(Math.min(bottomOf(items, ends ? boxPad : 0), line.foot)) - (ends ? outside : 0),
      isDrawn: { left: row !== 'right', right: row !== 'left', top: starts, bottom: ends },
      thickness: bodySize * HAIRLINE,
    };
    for (const side of row ? [row] : SIDES) claimEdge(line, 'box', box, side);
    return box;
  });
}

/** The stretch of the page that a line's text or dividing rule covers, if it has either. */
function spanOf(line: SetLine): Span | null {
  if (line.cells.length === 0) return placeDivider(line);
  const bottom = Math.min(line.bottom, line.foot);
  return { top: line.yOf(line.top), bottom: line.yOf(bottom) };
}

function frameRound(lines: SetLine[], range: UnitRange): PageBox | null {
  const spans = lines.flatMap((line) => spanOf(line) ?? []);
  if (spans.length === 0) return null;
  const [first, last] = [lines[0], lines[lines.length - 1]];
  const { area, bodySize } = first.geometry;
  const padding = PADDING.frame * bodySize;
  const frame: PageBox = {
    left: last.x,
    right: first.x,
    top: Math.max(area.y, Math.min(...spans.map(({ top }) => top)) - padding),
    bottom: Math.min(area.y + area.height, Math.max(...spans.map(({ bottom }) => bottom)) + padding),
    isDrawn: { left: last.next >= range.end, right: first.start <= range.start, top: true, bottom: true },
    thickness: bodySize * HAIRLINE,
  };
  claimEdge(first, 'frame', frame, 'right');
  claimEdge(last, 'frame', frame, 'left');
  return frame;
}

/** The boxes round whole lines, each with its first line. One is open where the page or a picture cuts it. */
export function placeFrames(lines: SetLine[]): { line: SetLine; frame: PageBox }[] {
  const runs = runsOf(
    lines,
    ({ section, start }) => section.blockBoxAt(start),
    (before, after) => before.next !== after.start,
  );
  return runs.flatMap(({ value, items, first }) => {
    const frame = frameRound(items, value);
    return frame ? { line: first, frame } : [];
  });
}
