import { Book } from '../engine/book/book';
import { Pagination } from '../engine/book/pagination';
import { areaFor, pageGeometry } from '../engine/layout/geometry';
import { lineText } from '../engine/layout/page';
import { Pacer } from '../engine/pacing';
import { Refusal } from '../engine/refusal';
import { DEFAULT_SETTINGS } from '../lib/settings/schema';

export const PICTURES = {
  'small.png': { width: 32, height: 32 },
  'medium.png': { width: 100, height: 100 },
  'medium.webp': { width: 100, height: 100 },
  'huge.png': { width: 9000, height: 3000 },
};

/** Half an em for Latin, as a real font roughly has it. */
export const halfEm = (code) => (code < 0x2000 ? 0.5 : 1);

/** Each text is a string or bytes, or null for a file that cannot be read. */
export function partsOf(texts, pictures = PICTURES) {
  let charStart = 0;
  return texts.map((text, i) => {
    const bytes = typeof text === 'string' ? new TextEncoder().encode(text) : text;
    const size = bytes?.length ?? 10;
    const part = {
      name: `${i + 1}.txt`,
      size,
      charStart,
      bytesRead: 0,
      read: () => part.readRange(0, size),
      async readRange(start, end) {
        if (!bytes) throw new Refusal('unreadable');
        const range = bytes.slice(start, end);
        part.bytesRead += range.length;
        return range;
      },
      findPicture: (name) =>
        Object.hasOwn(pictures, name)
          ? { name, measure: async () => pictures[name], read: async () => pictures[name].bytes }
          : null,
    };
    charStart += size + 1;
    return part;
  });
}

export function bookOf(parts, options = {}) {
  const notes = [];
  const defaults = { pacer: new Pacer(), canDraw: async () => true, onNote: (note) => notes.push(note) };
  return { book: new Book(parts, { ...DEFAULT_SETTINGS, ...defaults, ...options }), notes };
}

export function shapeOf({ chars = 20, lines = 10, measure = halfEm, ...changes } = {}) {
  const settings = { ...DEFAULT_SETTINGS, ...changes };
  const area = { x: 0, y: 0, ...areaFor(chars, lines, settings) };
  return { area, geometry: pageGeometry(area, settings), measure, fontKey: 'test' };
}

export const pageText = (page) => page.lines.map(lineText).join('');

/** Lays out a whole work, a text or a list of them, each page from its indexed start. */
export async function typeset(texts, { pictures, ...options } = {}) {
  const { book, notes } = bookOf(partsOf([texts].flat(), pictures), options);
  const shape = shapeOf(options);
  const { area, geometry } = shape;
  const pagination = new Pagination(book, shape);
  await pagination.count();
  const { finder, index, headings } = pagination;
  const pages = [];
  for (const start of index.starts) pages.push((await finder.holding(start)).page);
  const lines = pages.flatMap((page) => page.lines);
  const all = (key) => lines.flatMap((line) => line[key]);
  return {
    area,
    geometry,
    book,
    index,
    notes,
    pages,
    lines,
    text: pages.map(pageText).join(''),
    pageTexts: pages.map(pageText),
    lineTexts: lines.map(lineText),
    starts: lines.map(({ start }) => Math.round(start * 100) / 100),
    ends: lines.map(({ end }) => Math.round(end * 100) / 100),
    glyphs: all('glyphs'),
    dots: all('dots'),
    sideLines: all('sideLines'),
    rubies: all('rubies').map(({ base, reading }) => [base, reading]),
    tcy: all('glyphs').flatMap(({ form, text }) => (form === 'tateChuYoko' ? [text] : [])),
    headings: headings
      .filter(({ isInferred }) => !isInferred)
      .map(({ level, text, charOffset }) => [level, text, index.pageOf(charOffset)]),
    chapters: headings
      .filter(({ isInferred }) => isInferred)
      .map(({ text, charOffset }) => [text, index.pageOf(charOffset)]),
  };
}
