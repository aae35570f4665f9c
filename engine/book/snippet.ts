import { CLASS_BITS, CLASS_OF, isSpace, JOINED } from '../notation/charClasses';
import type { Book } from './book';

const SNIPPET_CHARACTERS = 20;

/** The first displayed characters from a position on, without the spaces and empty lines before them. */
export async function snippetAt(book: Book, position: number): Promise<string> {
  let snippet = '';
  let count = 0;
  for (let cursor = await book.locate(position); cursor; cursor = await book.sectionAfter(cursor)) {
    const { units, classes } = cursor.section;
    for (let unit = cursor.unit; unit < units.length; unit++) {
      const code = units[unit];
      const continues = CLASS_OF[code] === JOINED;
      if (code < 0x20 || (count === 0 && (continues || isSpace(classes[unit] & CLASS_BITS)))) continue;
      if (!continues && ++count > SNIPPET_CHARACTERS) return snippet;
      snippet += String.fromCharCode(code);
    }
  }
  return snippet;
}
