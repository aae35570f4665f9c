import type { Book } from './book';
import { PageIndex } from './pageIndex';
import type { SectionStart } from './partReader';
import type { Heading } from './reading';

/** Raise it with any change that moves a section or a page, so that no older outline is trusted. */
export const ENGINE_VERSION = 1;

/** What was learnt by reading a work through. It only saves time, and may be lost at any moment. */
interface Outline {
  textKey: string;
  /** For each part, its section starts, five numbers each. */
  sections: (number | null)[][];
  pages: {
    layoutKey: string;
    /** For each part, the pictures that its text names, and whether each was there. */
    pictures: [path: string, found: boolean][][];
    starts: number[];
    headings: Heading[];
  } | null;
}

const textKeyOf = ({ readers, options }: Book): string =>
  JSON.stringify([ENGINE_VERSION, options.encodingMode, readers.map(({ part }) => [part.name, part.size])]);

const layoutKeyOf = ({ options }: Book, shapeKey: string): string =>
  JSON.stringify([shapeKey, options.autoTcy, options.showImages]);

const packStarts = (starts: SectionStart[]): (number | null)[] =>
  starts.flatMap(({ byte, offset, block }) => [byte, offset, block.first, block.wrapped, block.raise]);

function unpackStarts(packed: (number | null)[]): SectionStart[] {
  const numbers = packed as number[];
  const starts = [];
  for (let i = 0; i < packed.length; i += 5) {
    const block = { first: numbers[i + 2], wrapped: numbers[i + 3], raise: packed[i + 4] };
    starts.push({ byte: numbers[i], offset: numbers[i + 1], block });
  }
  return starts;
}

/** `shapeKey` names the page shape and the font that the index was built for. */
export function writeOutline(book: Book, index: PageIndex, shapeKey: string): string {
  const { readers } = book;
  const isWhole = index.isComplete && readers.every(({ failure }) => !failure);
  const pictures = readers.map(({ part, pictures: lookups }) =>
    [...lookups.answers.keys()].map((path): [string, boolean] => [path, part.findPicture(path) !== null]),
  );
  const { starts, headings } = index;
  const outline: Outline = {
    textKey: textKeyOf(book),
    sections: readers.map((reader) => packStarts(reader.starts)),
    pages: isWhole ? { layoutKey: layoutKeyOf(book, shapeKey), pictures, starts, headings } : null,
  };
  return JSON.stringify(outline);
}

/** What a saved outline still says of a book. A cut-off or foreign one costs only the time to read it again. */
export class SavedOutline {
  private readonly pages: Outline['pages'] = null;

  /** Gives the book, which must not have been read yet, its section starts. */
  constructor(
    private readonly book: Book,
    saved: string | null,
  ) {
    try {
      const { textKey, sections, pages } = JSON.parse(saved ?? '{}') as Outline;
      if (textKey !== textKeyOf(book)) return;
      const starts = book.readers.map((_, i) => unpackStarts(sections[i]));
      book.readers.forEach((reader, i) => (reader.starts = starts[i]));
      const hasSamePictures = book.readers.every(({ part }, i) =>
        pages?.pictures[i].every(([path, found]) => (part.findPicture(path) !== null) === found),
      );
      if (hasSamePictures) this.pages = pages;
    } catch {
      this.pages = null;
    }
  }

  /** The page index, if it was saved for this shape. */
  indexFor(shapeKey: string): PageIndex | null {
    const { pages, book } = this;
    if (pages?.layoutKey !== layoutKeyOf(book, shapeKey)) return null;
    const index = new PageIndex();
    index.starts = pages.starts;
    index.headings = pages.headings;
    index.complete();
    return index;
  }
}
