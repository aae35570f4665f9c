import { groupedBy } from '../source/groupedBy';
import type { CellFinder } from './cells';
import type { StyleRun } from './content';
import { ofFamily } from './effects';
import type { MarkedRange } from './markedRanges';
import { partsToTurn } from './orientation';
import { piecesBetweenEdges, rangeAt, withoutOverlaps, type UnitRange } from './ranges';
import { STYLE_KINDS, type StyleKind, type StyleRow } from './styleKinds';
import type { DisplayedText } from './textBuffer';
import type { Warichus } from './warichu';

const TWO_ROW_SCALE = 0.5;
const ONE_ROW_SCALE = 0.75;

interface StyledRange extends UnitRange {
  kind: StyleKind;
  scale: number;
  group: string;
}

function styleOf({ start, end, effect }: MarkedRange): StyledRange | null {
  const isRemark = effect.family === 'foreword' || effect.family === 'afterword';
  const kind = (isRemark ? 'smaller' : effect.family) as StyleKind;
  if (!(kind in STYLE_KINDS)) return null;
  const { scales = [1], group }: StyleRow = STYLE_KINDS[kind];
  const steps = Math.min(Math.max(1, effect.value), scales.length);
  return { start, end, kind, scale: scales[steps - 1], group: group ?? kind };
}

/** The ranges of each group of styles, without overlaps. */
function rangesByGroup(text: DisplayedText, cells: CellFinder, ranges: MarkedRange[]): StyledRange[][] {
  const styles = ranges.flatMap((range) => styleOf(range) ?? []);
  const groups = groupedBy(styles, ({ group }) => [group]);
  const partsOf = (range: StyledRange): UnitRange[] =>
    range.kind === 'horizontal' ? partsToTurn(text, range) : [range];
  return [...groups.values()].map((group) =>
    withoutOverlaps(group)
      .flatMap((range) => partsOf(range).map((part) => cells.startingIn({ ...range, ...part })))
      .filter(({ start, end }) => start < end),
  );
}

/** Shrinking twice over would soon be unreadable, so only the smallest and the largest scale count. */
const combined = (scales: number[]): number => Math.min(1, ...scales) * Math.max(1, ...scales);

/** Cuts styled text into runs, in each of which the same styles take effect. */
export function styleRuns(
  text: DisplayedText,
  cells: CellFinder,
  ranges: MarkedRange[],
  { inTwoRows, inOneRow }: Warichus,
): StyleRun[] {
  const groups = rangesByGroup(text, cells, ranges);
  if (groups.length + inTwoRows.length + inOneRow.length === 0) return [];
  const headings = withoutOverlaps(ofFamily(ranges, 'heading').map((range) => cells.startingIn(range)));
  const leftRows = inTwoRows.map(({ start, end, divide }) => ({ start: divide ?? start, end }));
  return piecesBetweenEdges([...groups, headings, inTwoRows, leftRows, inOneRow].flat())
    .map(({ start, end }) => {
      const isInTwoRows = rangeAt(inTwoRows, start) !== null;
      const keepsItsSize = isInTwoRows || rangeAt(headings, start) !== null;
      const styles = groups
        .flatMap((group) => rangeAt(group, start) ?? [])
        .filter(({ group }) => group !== 'size' || !keepsItsSize);
      const scales = styles.map(({ scale }) => scale);
      if (rangeAt(inOneRow, start)) scales.push(ONE_ROW_SCALE);
      const scale = isInTwoRows ? TWO_ROW_SCALE : combined(scales);
      return { start, end, kinds: styles.map(({ kind }) => kind), scale };
    })
    .filter(({ kinds, scale }) => kinds.length > 0 || scale !== 1);
}
