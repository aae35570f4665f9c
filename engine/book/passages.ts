import type { TextRange } from '../layout/page';
import { CLASS_OF, JOINED } from '../notation/charClasses';
import type { Book, Cursor } from './book';

/** Short enough to search well within one slice. Only a very long paragraph is ever cut. */
const PASSAGE_UNITS = 8192;
const SNIPPET_CHARACTERS = 20;
const INLINE_PICTURES = /\x01/g;

/** A reading, and the indexes of its base in a passage's text. */
export interface PassageReading {
  from: number;
  to: number;
  text: string;
}

/** A run of a book's paragraphs, with no layout: their displayed text, readings and positions. */
export class Passage {
  /** A line feed ends each paragraph, and stands for a break, a rule or a picture. One within a line is U+0001. */
  readonly text: string;

  /** It runs from a cursor up to the unit `to` of the same section. */
  constructor(
    private readonly book: Book,
    readonly start: Cursor,
    private readonly to: number,
  ) {
    this.text = start.section.wholeText(start.unit, to);
  }

  /** The readings whose bases touch it, in order. A base that it cuts reaches outside the text. */
  readings(): PassageReading[] {
    const { section, unit } = this.start;
    return section
      .rubiesIn(unit, this.to)
      .filter(({ isAside }) => !isAside)
      .map(({ start, end, text }) => ({ from: start - unit, to: end - unit, text }));
  }

  /** The positions of the text from one index up to another. */
  rangeOf(from: number, to: number): TextRange {
    const { part, section, unit } = this.start;
    const { charStart } = this.book.parts[part];
    return {
      start: charStart + section.sourceStart(unit + from),
      end: charStart + section.sourceEnd(unit + to - 1),
    };
  }

  /** The index of the first character at or after a position. It may lie outside the text. */
  indexOf(position: number): number {
    const { part, section, unit } = this.start;
    return section.unitAt(position - this.book.parts[part].charStart) - unit;
  }

  /** The same with up to `margin` more units on each side. No paragraph reaches beyond its section. */
  widened(margin: number): Passage {
    const { book, start, to } = this;
    const unit = Math.max(0, start.unit - margin);
    const end = Math.min(start.section.length, to + margin);
    return unit === start.unit && end === to ? this : new Passage(book, { ...start, unit }, end);
  }
}

/** Whether a UTF-16 unit belongs to the character before it, as a low surrogate or a combining mark does. */
export const continuesCharacter = (text: string, index: number): boolean =>
  CLASS_OF[text.charCodeAt(index)] === JOINED;

export const withoutPictures = (text: string): string => text.replace(INLINE_PICTURES, '');

/** The passages that make up a range, in order. Only the sections that they lie in are read. */
export async function* passagesIn(book: Book, { start, end }: TextRange): AsyncGenerator<Passage> {
  for (let cursor = await book.locate(start); cursor && book.positionOf(cursor) < end;) {
    const { part, section, unit } = cursor;
    const to = Math.min(section.unitAt(end - book.parts[part].charStart), unit + PASSAGE_UNITS);
    yield new Passage(book, cursor, to);
    cursor = await book.unitAfter({ ...cursor, unit: to - 1 });
  }
}

/** The first character at or after a position, with up to `margin` units on each side. Null past the end. */
export async function passageAround(book: Book, position: number, margin: number): Promise<Passage | null> {
  const cursor = await book.locate(position);
  return cursor && new Passage(book, cursor, cursor.unit + 1).widened(margin);
}

/** The displayed text of a range, with a line feed between paragraphs. */
export async function textIn(book: Book, range: TextRange): Promise<string> {
  let text = '';
  for await (const passage of passagesIn(book, range)) text += withoutPictures(passage.text);
  let end = text.length;
  while (text[end - 1] === '\n') end--;
  return text.slice(0, end).replace(/^\n+/, '');
}

/** The first displayed characters from a position on, without the spaces and empty lines before them. */
export async function snippetAt(book: Book, position: number): Promise<string> {
  let snippet = '';
  let count = 0;
  for await (const { text } of passagesIn(book, { start: position, end: book.end })) {
    for (let i = 0; i < text.length; i++) {
      const continues = continuesCharacter(text, i);
      if (text[i] < ' ' || (count === 0 && (continues || text[i].trim() === ''))) continue;
      if (!continues && ++count > SNIPPET_CHARACTERS) return snippet;
      snippet += text[i];
    }
  }
  return snippet;
}
