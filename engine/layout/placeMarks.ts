import { CLOSER, OPENER, STOP } from '../notation/charClasses';
import type { Side } from '../notation/content';
import { DOT_BOX_SIDE, DOT_KINDS, type DotKind } from '../notation/dotKinds';
import { LINE_KINDS } from '../notation/lineKinds';
import { middleOf, type Cell } from './cells';
import { DOT_BOX_EM } from './geometry';
import { outward, SIDES, type PageDot, type PageSideLine } from './page';
import { runsOf } from './runs';
import { freeSide, type SetLine, type Span } from './setLine';

/**
 * A dot's size and its gap from what it marks, as shares of its box. Beside ruby it is smaller and closer, or it
 * would seem to mark the next line.
 */
const DOT_ON_TEXT = { scale: 1, gap: 0.08 };
const DOT_ON_RUBY = { scale: 0.75, gap: 0.01 };

const endsInBlank = ({ kind }: Cell): boolean => kind === CLOSER || kind === STOP;
const bottomOf = (cell: Cell): number => cell.top + cell.advance;

/** The stretch that a line drawn along some cells covers. It leaves out a blank at either end. */
export function spanAlong(line: SetLine, first: Cell, last: Cell): Span {
  const top = first.kind === OPENER ? middleOf(first) : first.top;
  const bottom = endsInBlank(last)
    ? middleOf(last)
    : Math.min(bottomOf(last) + last.kanbunLength, line.limit);
  return { top: line.yOf(top), bottom: line.yOf(bottom) };
}

export function placeSideLines(line: SetLine): PageSideLine[] {
  const { section } = line;
  const em = line.geometry.bodySize;
  return SIDES.flatMap((side) =>
    line
      .markedRuns(side, ({ unit }) => section.sideLineAt(unit, side))
      .map(({ value: kind, first, last }) => {
        const span = spanAlong(line, first, last);
        const mark = { text: section.text(first.unit, last.end), kind, side, x: line.x, ...span, em };
        const [drawnSide, depth] = [freeSide(first, side), LINE_KINDS[kind].band * em];
        const settle = (edge: number, share: number): void => {
          mark.em *= share;
          mark.x = edge + (outward(drawnSide) * depth * share) / 2;
        };
        line.claims.push({ layer: 'sideLine', side: drawnSide, ...span, depth, settle });
        return mark;
      }),
  );
}

/** Where a dot goes down the line, in ticks, and the cells that it stands for. */
interface DotPlace {
  middle: number;
  cells: Cell[];
}

/** The middle of a cell's ink, which for punctuation is in the half that is not blank. */
function placeOnCell(cell: Cell, em: number): DotPlace {
  const toInk = cell.kind === OPENER ? 1 : endsInBlank(cell) ? -1 : 0;
  return { middle: middleOf(cell) + (toInk * em) / 4, cells: [cell] };
}

/** Sideways text gets one dot an em, each standing for the letters beside it. */
function placesAlong(word: Cell[], em: number): DotPlace[] {
  const top = word[0].top;
  const length = bottomOf(word[word.length - 1]) - top;
  const count = Math.min(word.length, Math.max(1, Math.round(length / em)));
  const places = Array.from({ length: count }, (_, i): DotPlace => {
    return { middle: top + ((i + 0.5) * length) / count, cells: [] };
  });
  for (const cell of word) {
    const index = Math.floor(((middleOf(cell) - top) / length) * count);
    places[Math.min(count - 1, index || 0)].cells.push(cell);
  }
  return places;
}

/** `first` is the cell, or the first letter of the word, that gives the dot its size and its side. */
function placeDot(line: SetLine, kind: DotKind, side: Side, first: Cell, place: DotPlace): PageDot {
  const { scale, gap } = first.ruby[side] ? DOT_ON_RUBY : DOT_ON_TEXT;
  const size = line.geometry.bodySize * DOT_BOX_EM * scale * Math.min(1, first.scale);
  const text = place.cells.map(({ unit, end }) => line.section.text(unit, end)).join('');
  const y = line.yOf(place.middle);
  const dot = { text, kind, side, x: line.x, y, size };
  // Room is claimed for the ink alone, which brings a small shape as close to its text as a large one.
  const ink = DOT_KINDS[kind].width / DOT_BOX_SIDE;
  const drawnSide = freeSide(first, side);
  const settle = (edge: number, share: number): void => {
    dot.size *= share;
    dot.x = edge + outward(drawnSide) * dot.size * (gap + ink / 2);
  };
  const span = { top: y - size / 2, bottom: y + size / 2 };
  line.claims.push({ layer: 'dot', side: drawnSide, ...span, depth: size * (gap + ink), settle });
  return dot;
}

export function placeDots(line: SetLine): PageDot[] {
  const isNewWord = (before: Cell, after: Cell): boolean => !before.isProportional || !after.isProportional;
  return SIDES.flatMap((side) =>
    line
      .markedRuns(side, ({ unit }) => line.section.dotAt(unit, side))
      .flatMap(({ value, items }) => runsOf(items, () => value, isNewWord))
      .flatMap(({ value: kind, items, first }) => {
        // A space that ends a full line takes no room, so there is nowhere to put its dot.
        if (first.advance === 0) return [];
        const em = line.ruler.metrics.em * first.scale;
        const places = first.isProportional ? placesAlong(items, em) : [placeOnCell(first, em)];
        return places.map((place) => placeDot(line, kind, side, first, place));
      }),
  );
}
