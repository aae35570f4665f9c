import type { Cells } from './cells';
import { IN_RUBY } from './charClasses';
import { ASIDE } from './effects';
import type { MarkedRange } from './markedRanges';
import { byStart, rangeAt } from './ranges';
import type { Ruby, Side, UnitRange } from './section';
import { CONTROL, type DisplayedText } from './textBuffer';

interface Aside {
  base: UnitRange[];
  text: string;
  isLeft: boolean;
}

/** One aside for a note, and one a cell for a side mark. A base ends with its paragraph. */
function asidesOf({ units }: DisplayedText, cells: Cells, range: MarkedRange): Aside[] {
  const { text, value } = range.effect;
  if (!text) return [];
  const touched = cells.touching(range);
  const paragraphEnd = touched.findIndex(({ start }) => units[start] === CONTROL);
  const base = paragraphEnd < 0 ? touched : touched.slice(0, paragraphEnd);
  const isLeft = (value & ASIDE.onLeft) !== 0;
  if (!(value & ASIDE.sideMark)) return [{ base, text, isLeft }];
  // 「工場」に「××」の傍記 has written out the mark of each character.
  const marks = [...text];
  return base.map((cell, i) => ({
    base: [cell],
    text: marks.length === base.length ? marks[i] : text,
    isLeft,
  }));
}

/**
 * Gives each margin note, side mark and left reading the side that it names, or the other if that is taken. With
 * both taken, it is added to the aside on the left. `spelledOut` holds the descriptions of gaiji.
 */
export function placeAsides(
  text: DisplayedText,
  cells: Cells,
  ranges: MarkedRange[],
  spelledOut: UnitRange[],
): Record<Side, Ruby[]> {
  const beside = { right: new Map<number, Ruby>(), left: new Map<number, Ruby>() };
  for (const aside of ranges.flatMap((range) => asidesOf(text, cells, range))) {
    const starts = aside.base.map(({ start }) => start);
    const takenOnLeft = starts.find((start) => beside.left.has(start));
    const isRightTaken = starts.some((start) => text.classes[start] & IN_RUBY || beside.right.has(start));
    if (isRightTaken && takenOnLeft !== undefined) {
      beside.left.get(takenOnLeft)!.text += `　${aside.text}`;
      continue;
    }
    const side = isRightTaken || (aside.isLeft && takenOnLeft === undefined) ? 'left' : 'right';
    const wraps = starts.some((start) => rangeAt(spelledOut, start));
    const ruby = { start: starts[0], end: aside.base.at(-1)!.end, text: aside.text, isAside: true, wraps };
    for (const start of starts) beside[side].set(start, ruby);
  }
  const listOf = (side: Side): Ruby[] => [...new Set(beside[side].values())].sort(byStart);
  return { right: listOf('right'), left: listOf('left') };
}
