import { CLASS_OF, IN_RUBY, isSideways, JOINED, RUBY_REST, RUBY_START } from '../notation/charClasses';
import { textOf } from '../notation/section';
import { closeGaps, glyphForm } from './glyphForm';
import type { Cell } from './justify';
import type { LineBreaker } from './lineBreaker';
import { CELL } from './metrics';
import type { PageRuby, TextRange } from './page';

/** In ruby em: what parts a long reading from the next one, so that the eye sees two. */
const PARTING = 0.12;

interface ReadingCell {
  text: string;
  kind: number;
  advance: number;
}

function readingCells(line: LineBreaker, reading: string): ReadingCell[] {
  const cells: ReadingCell[] = [];
  for (let i = 0; i < reading.length; i++) {
    const code = reading.charCodeAt(i);
    const kind = CLASS_OF[code];
    if (kind === JOINED && cells.length > 0) cells[cells.length - 1].text += reading[i];
    else cells.push({ text: reading[i], kind, advance: line.metrics.inReading(code, kind) });
  }
  return cells;
}

/** A base too long for one line shares its reading out in proportion. */
function readingOver(line: LineBreaker, ruby: number, from: number, to: number): string {
  const { rubies, readings } = line.section;
  const [start, end] = [rubies[3 * ruby], rubies[3 * ruby + 1]];
  const [readingStart, readingEnd] = [rubies[3 * ruby - 1] ?? 0, rubies[3 * ruby + 2]];
  const cut = (unit: number): number => {
    let at = readingStart + Math.round(((unit - start) / (end - start)) * (readingEnd - readingStart));
    while (at > readingStart && at < readingEnd && CLASS_OF[readings.charCodeAt(at)] === JOINED) at++;
    return at;
  };
  return readings.slice(cut(from), cut(to));
}

function placeOne(
  line: LineBreaker,
  cells: Cell[],
  first: number,
  last: number,
  x: number,
): Omit<PageRuby, keyof TextRange> {
  const { section, metrics } = line;
  const { rubySize, bodySize, cellPitch, textBox } = metrics.geometry;
  const [from, to] = [cells[first].unit, cells[last].end];
  const reading = readingOver(line, line.rubyAt(from), from, to);
  const letters = readingCells(line, reading);
  const natural = letters.reduce((sum, { advance }) => sum + advance, 0);

  let top = cells[first].top - cells[first].padBefore;
  let room = cells[last].top + cells[last].advance + cells[last].padAfter - top;
  let parting = 0;
  if (natural > room || cells[first].padBefore > 0) {
    const before = first > 0 ? line.overhang(from - 1, -1) : 0;
    const after = last < cells.length - 1 ? line.overhang(to, 1) : 0;
    const reach = Math.max(0, Math.min(natural - room, before + after));
    top -= Math.min(before, Math.max(reach / 2, reach - after));
    room += reach;
    const step = letters.length > 1 ? PARTING * metrics.rubyEm : 0;
    if (first > 0 && section.classes[from - 1] & IN_RUBY) top += parting = step;
    if (last < cells.length - 1 && section.classes[to] & RUBY_START) parting += step;
  }

  // A short reading is spread 1:2:1 (JLReq 3.3.6), unless it is a word. One with too little room shrinks.
  const scale = Math.min(1, room / natural);
  const spare = room - parting - natural * scale;
  const isWord = letters.some(({ kind }) => isSideways(kind));
  const gap = spare < 0 ? spare / Math.max(1, letters.length - 1) : isWord ? 0 : spare / letters.length;
  const size = rubySize * scale;
  const dp = cellPitch / CELL;
  top += (spare - gap * (letters.length - 1)) / 2;
  const glyphs = letters.map(({ text, kind, advance }) => {
    const [y, length] = [textBox.y + top * dp, advance * scale * dp];
    top += advance * scale + gap;
    return { text, form: glyphForm(text, kind), x: x + (bodySize + size) / 2, y, length, size, bold: false };
  });
  return { base: textOf(section.units, from, to), reading, glyphs: closeGaps(glyphs) };
}

/** The readings of a justified line whose middle is at `x`. */
export function placeRubies(
  line: LineBreaker,
  cells: Cell[],
  x: number,
  rangeOf: (from: number, to: number) => TextRange,
): PageRuby[] {
  const { classes } = line.section;
  const rubies = [];
  for (let first = 0; first < cells.length; first++) {
    if (!(classes[cells[first].unit] & IN_RUBY)) continue;
    let last = first;
    while (last + 1 < cells.length && classes[cells[last + 1].unit] & RUBY_REST) last++;
    rubies.push({ ...placeOne(line, cells, first, last, x), ...rangeOf(cells[first].unit, cells[last].end) });
    first = last;
  }
  return rubies;
}
