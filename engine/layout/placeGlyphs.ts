import type { Side } from '../notation/content';
import { endOf, lengthOf, middleOf, shiftOf, startOf, type Cell } from './cells';
import { closeGaps, drawnText, glyphForm } from './glyphForm';
import { lettersOf } from './letters';
import { outward, type Glyph, type PageKanbun, type TextGlyph } from './page';
import type { SetLine } from './setLine';
import { glyphStyleOf } from './textStyles';

/** At half size the level strokes of a Mincho 一 or 二 all but vanish, so the marks are thickened a little. */
const KANBUN_WEIGHT = 0.5;

function glyphOf(line: SetLine, cell: Cell): TextGlyph {
  const { section, dpPerTick } = line;
  const { bodySize } = line.geometry;
  const text = drawnText(section.text(cell.unit, cell.end), cell.kind);
  const { weight = 0, isSlanted = false } = glyphStyleOf(cell.styles);
  const { start, end } = line.rangeOf(cell.unit, cell.end);
  const size = bodySize * cell.scale;
  const length = cell.isProportional ? cell.advance * dpPerTick : size;
  const x = line.x + shiftOf(cell) * bodySize;
  const width = cell.row ? bodySize / 2 : Math.max(bodySize, size);
  return {
    text,
    form: glyphForm(text, cell.kind),
    x,
    y: line.yOf(middleOf(cell)) - length / 2,
    length,
    size,
    weight: section.isHeading(cell.unit) ? weight + 1 : weight,
    isSlanted,
    styles: cell.styles,
    start,
    end,
    box: {
      x: (cell.row ? x : line.x) - width / 2,
      y: line.yOf(startOf(cell)),
      width,
      height: lengthOf(cell) * dpPerTick,
    },
  };
}

/** The body text of a line. An in-line picture's cell has no text, and so no glyph. */
export const placeGlyphs = (line: SetLine): TextGlyph[] =>
  closeGaps(line.cells.map((cell) => glyphOf(line, cell))).filter(({ text }) => text !== '');

/** One half of the line below a character, filled from the top. */
function kanbunGlyphs(line: SetLine, cell: Cell, marks: string, side: Side): Glyph[] {
  const { bodySize } = line.geometry;
  const size = (bodySize * cell.scale) / 2;
  const x = line.x + shiftOf(cell) * bodySize + (outward(side) * size) / 2;
  // Character spacing comes after the marks, so that they are seen to belong to the character above.
  const belowGlyph = Math.min(line.yOf(middleOf(cell)) + size, line.yOf(cell.top + cell.advance));
  const endsBox = line.ruler.boxPadAfter(cell.end - 1) > 0 && !cell.row;
  const top = endsBox ? line.yOf(endOf(cell) - cell.kanbunLength) : belowGlyph;
  return lettersOf(marks).map(({ text, kind }, i) => {
    const form = glyphForm(text, kind);
    return { text, form, x, y: top + i * size, length: size, size, weight: KANBUN_WEIGHT, isSlanted: false };
  });
}

/** Okurigana in the right half of the line, and kaeriten in the left. */
export function placeKanbun(line: SetLine): PageKanbun[] {
  return line.cells
    .filter(({ kanbunLength }) => kanbunLength > 0)
    .map((cell) => {
      const { okurigana, kaeriten } = line.section.kanbunAt(cell.unit)!;
      const glyphs = [
        ...kanbunGlyphs(line, cell, okurigana, 'right'),
        ...kanbunGlyphs(line, cell, kaeriten, 'left'),
      ];
      return { after: line.section.text(cell.unit, cell.end), okurigana, kaeriten, glyphs };
    });
}
