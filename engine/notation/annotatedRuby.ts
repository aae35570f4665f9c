import type { CellFinder } from './cells';
import { IN_RUBY } from './charClasses';
import type { Ruby, Side } from './content';
import { RUBY_FLAGS } from './effects';
import type { MarkedRange } from './markedRanges';
import { byStart, rangeAt, type UnitRange } from './ranges';
import { CONTROL, type DisplayedText } from './textBuffer';

interface UnplacedRuby {
  base: UnitRange[];
  text: string;
  flags: number;
}

/** One ruby for a note or a reading, and one a cell for a side mark. A base ends with its paragraph. */
function rubiesOf({ units }: DisplayedText, cells: CellFinder, range: MarkedRange): UnplacedRuby[] {
  const { text, value: flags } = range.effect;
  if (!text) return [];
  const touched = cells.touching(range);
  const paragraphEnd = touched.findIndex(({ start }) => units[start] === CONTROL);
  const base = paragraphEnd < 0 ? touched : touched.slice(0, paragraphEnd);
  if (!(flags & RUBY_FLAGS.sideMark)) return [{ base, text, flags }];
  // 「工場」に「××」の傍記 has written out the mark of each character.
  const marks = [...text];
  return base.map((cell, i) => ({
    base: [cell],
    text: marks.length === base.length ? marks[i] : text,
    flags,
  }));
}

/**
 * The margin notes, side marks and readings that annotations give. Each takes the side that it names, or the other
 * if that is taken. With both taken, it is added to the one on the left. `spelledOut` holds the descriptions of gaiji.
 */
export function annotatedRubies(
  text: DisplayedText,
  cells: CellFinder,
  ranges: MarkedRange[],
  spelledOut: UnitRange[],
): Record<Side, Ruby[]> {
  const beside = { right: new Map<number, Ruby>(), left: new Map<number, Ruby>() };
  for (const { base, text: words, flags } of ranges.flatMap((range) => rubiesOf(text, cells, range))) {
    const starts = base.map(({ start }) => start);
    const takenOnLeft = starts.find((start) => beside.left.has(start));
    const isRightTaken = starts.some((start) => text.classes[start] & IN_RUBY || beside.right.has(start));
    if (isRightTaken && takenOnLeft !== undefined) {
      beside.left.get(takenOnLeft)!.text += `　${words}`;
      continue;
    }
    const side = isRightTaken || (flags & RUBY_FLAGS.onLeft && takenOnLeft === undefined) ? 'left' : 'right';
    const ruby: Ruby = {
      start: starts[0],
      end: base.at(-1)!.end,
      text: words,
      isAside: !(flags & RUBY_FLAGS.reading),
      wraps: starts.some((start) => rangeAt(spelledOut, start)),
    };
    for (const start of starts) beside[side].set(start, ruby);
  }
  const listOf = (side: Side): Ruby[] => [...new Set(beside[side].values())].sort(byStart);
  return { right: listOf('right'), left: listOf('left') };
}
