import type { Book } from './book';
import type { SectionStart } from './partReader';
import type { Heading } from './reading';

/** Raise it with any change that moves a section, a page or a heading, so that no older index is trusted. */
export const ENGINE_VERSION = 2;

/** A complete count of a work's pages. */
interface Count {
  /** Names the page shape, the font and the settings that move pages. */
  shapeKey: string;
  starts: number[];
  headings: readonly Heading[];
}

/** What was learnt by reading a work through. It only saves time, and may be lost at any moment. */
interface SavedIndex {
  textKey: string;
  /** For each part, three numbers a section: its byte, its offset and the index of its state. */
  sections: number[][];
  /** The different states in which the parser starts a section. */
  states: SectionState[];
  count: Count | null;
  /** For each part, the pictures that its text names, and whether each was there for the count. */
  pictures: [path: string, found: boolean][][];
}

type SectionState = Omit<SectionStart, 'byte' | 'offset'>;

const textKeyOf = ({ parts, options }: Book): string =>
  JSON.stringify([ENGINE_VERSION, options.encodingMode, parts.map(({ name, size }) => [name, size])]);

/** The section starts that a book has found so far, and its count if that is complete. */
export function writeSavedIndex(book: Book, count: Count | null): string {
  const states: SectionState[] = [];
  const stateIndexes = new Map<string, number>();
  const pack = ({ byte, offset, ...state }: SectionStart): number[] => {
    const key = JSON.stringify(state);
    if (!stateIndexes.has(key)) stateIndexes.set(key, states.push(state) - 1);
    return [byte, offset, stateIndexes.get(key)!];
  };
  const saved: SavedIndex = {
    textKey: textKeyOf(book),
    sections: book.readers.map(({ starts }) => starts.flatMap(pack)),
    states,
    count: book.hasUnreadablePart ? null : count,
    pictures: book.readers.map(({ part, pictures }) =>
      [...pictures.answers.keys()].map((path) => [path, part.findPicture(path) !== null]),
    ),
  };
  return JSON.stringify(saved);
}

function unpack(numbers: number[], states: SectionState[]): SectionStart[] {
  const starts = [];
  for (let i = 0; i < numbers.length; i += 3) {
    starts.push({ byte: numbers[i], offset: numbers[i + 1], ...states[numbers[i + 2]] });
  }
  return starts;
}

/**
 * Gives a book that has not been read yet its section starts, and returns its count if that still holds. A
 * cut-off or foreign index costs only the time to read the work again.
 */
export function restoreSavedIndex(book: Book, text: string | null): Count | null {
  try {
    const { textKey, sections, states, count, pictures } = JSON.parse(text ?? '{}') as SavedIndex;
    if (textKey !== textKeyOf(book)) return null;
    book.readers.forEach((reader, i) => (reader.starts = unpack(sections[i], states)));
    const hasSamePictures = book.parts.every((part, i) =>
      pictures[i].every(([path, found]) => (part.findPicture(path) !== null) === found),
    );
    return hasSamePictures ? count : null;
  } catch {
    return null;
  }
}
