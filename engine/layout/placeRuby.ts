import { CLASS_OF, isSideways, JOINED, OPENER } from '../notation/charClasses';
import type { Ruby, Side } from '../notation/content';
import { endOf, middleOf, startOf, type Cell } from './cells';
import { closeGaps, glyphForm } from './glyphForm';
import { lettersOf } from './letters';
import { outward, SIDES, type Glyph, type PageRuby } from './page';
import type { Run } from './runs';
import { freeSide, type SetLine } from './setLine';

/** In ruby em: what parts a long reading from the next one, so that the eye sees two. */
const PARTING = 0.12;

type Base = Run<Cell, Ruby>;

/** A base too long for one line shares its ruby out in proportion. */
function textOver({ start, end, text }: Ruby, from: number, to: number): string {
  const cut = (unit: number): number => {
    let at = Math.round(((unit - start) / (end - start)) * text.length);
    while (at > 0 && at < text.length && CLASS_OF[text.charCodeAt(at)] === JOINED) at++;
    return at;
  };
  return text.slice(cut(from), cut(to));
}

/**
 * The stretch of the line, in ticks, for ruby of a natural length: its base, then as need be the kanbun marks
 * below the base and the neighbours that it may overhang. `meets` tells at which ends it reaches other ruby.
 */
function roomFor(
  { cells, ruler, foot }: SetLine,
  side: Side,
  { value: ruby, first, last }: Base,
  natural: number,
): { top: number; length: number; meets: { above: boolean; below: boolean } } {
  const top = startOf(first);
  const base = endOf(last) - top;
  if (natural <= base && first.padBefore === 0) {
    const meets = { above: false, below: false };
    if (!ruby.wraps) return { top, length: Math.max(natural, base - last.kanbunLength), meets };
    // A gaiji's description opens with a bracket, whose upper half is blank.
    const blank = first.kind === OPENER ? middleOf(first) - top : 0;
    return { top: top + Math.min(blank, base - natural), length: natural, meets };
  }
  const above = first.row ? undefined : cells[cells.indexOf(first) - 1];
  const below = last.row ? undefined : cells[cells.indexOf(last) + 1];
  const before = above ? ruler.overhang(side, first.unit - 1, -1, above.advance) : 0;
  const after = below ? Math.min(foot - endOf(last), ruler.overhang(side, last.end, 1, below.advance)) : 0;
  const reach = Math.max(0, Math.min(natural - base, before + after));
  return {
    top: top - Math.min(before, Math.max(reach / 2, reach - after)),
    length: base + reach,
    meets: {
      above: Boolean(above?.ruby[side]),
      below: Boolean(below?.ruby[side]),
    },
  };
}

/** The glyphs of a ruby's text, placed down the line but not yet across it. */
function setAlong(line: SetLine, side: Side, base: Base, text: string): Glyph[] {
  const { ruler, dpPerTick } = line;
  const letters = lettersOf(text);
  const advances = letters.map((letter) => ruler.metrics.inRuby(letter.text.charCodeAt(0), letter.kind));
  const solid = advances.reduce((sum, advance) => sum + advance, 0);
  const fullScale = ruler.rubyScale(base.value);
  const room = roomFor(line, side, base, solid * fullScale);
  const scale = Math.min(fullScale, room.length / solid || fullScale);
  const parting = letters.length > 1 ? PARTING * ruler.metrics.rubyEm * scale : 0;
  const [above, below] = [room.meets.above ? parting : 0, room.meets.below ? parting : 0];

  // Short ruby is spread 1:2:1 (JLReq 3.3.6), unless it is a word, or a note that this would scatter.
  const spare = room.length - above - below - solid * scale;
  const isScattered = base.value.isAside && spare > solid * scale;
  const isSolid = isScattered || letters.some(({ kind }) => isSideways(kind));
  const gap = spare < 0 ? spare / Math.max(1, letters.length - 1) : isSolid ? 0 : spare / letters.length;
  const size = line.geometry.rubySize * scale;
  let top = room.top + above + (spare - gap * (letters.length - 1)) / 2;
  const glyphs = letters.map((letter, i): Glyph => {
    const [y, length] = [line.yOf(top), advances[i] * scale * dpPerTick];
    top += advances[i] * scale + gap;
    const form = glyphForm(letter.text, letter.kind);
    return { text: letter.text, form, x: line.x, y, length, size, weight: 0, isSlanted: false };
  });
  return closeGaps(glyphs);
}

function claimRoom(line: SetLine, side: Side, glyphs: Glyph[]): void {
  const [first, last] = [glyphs[0], glyphs[glyphs.length - 1]];
  const [top, bottom] = [first.y, last.y + last.length];
  const middle = (top + bottom) / 2;
  const settle = (edge: number, share: number): void => {
    for (const glyph of glyphs) {
      glyph.size *= share;
      glyph.length *= share;
      glyph.y += (middle - glyph.y) * (1 - share);
      glyph.x = edge + (outward(side) * glyph.size) / 2;
    }
  };
  line.claims.push({ layer: 'ruby', side, top, bottom, depth: first.size, settle });
}

/** A line's readings and asides. */
export function placeRubies(line: SetLine): { rubies: PageRuby[]; asides: PageRuby[] } {
  const placed = { rubies: [] as PageRuby[], asides: [] as PageRuby[] };
  for (const side of SIDES) {
    for (const base of line.markedRuns(side, (cell) => cell.ruby[side])) {
      const { value: ruby, first, last } = base;
      // A base that wraps has all its ruby beside its start.
      if (ruby.wraps && first.unit > ruby.start) continue;
      const [from, to] = [first.unit, ruby.wraps ? ruby.end : last.end];
      const reading = textOver(ruby, from, to);
      const glyphs = setAlong(line, side, base, reading);
      if (glyphs.length > 0) claimRoom(line, freeSide(first, side), glyphs);
      const entry = { ...line.rangeOf(from, to), base: line.section.text(from, to), reading, side, glyphs };
      placed[ruby.isAside ? 'asides' : 'rubies'].push(entry);
    }
  }
  return placed;
}
