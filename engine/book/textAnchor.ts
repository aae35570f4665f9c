import type { TextRange } from '../layout/page';
import type { Book } from './book';
import { passageAround, passagesIn } from './passages';
import { sentenceAround } from './sentences';

/** How many characters are kept on each side of a marked one. */
const CONTEXT = 48;
/** Text of this length is unlikely to recur by chance. */
const DISTINCTIVE = 12;

/** The displayed text round one character, and that character's index in it. */
interface Quote {
  text: string;
  at: number;
}

/** Names a position or a range by its text, so that it can be found in a changed book. It is plain JSON. */
interface TextAnchor {
  /** Null in a work with no text. */
  first: Quote | null;
  /** Null for a position. */
  last: Quote | null;
  /** How many positions the range took. */
  length: number;
}

async function quoteAt(book: Book, position: number): Promise<Quote | null> {
  const passage = await passageAround(book, position, CONTEXT);
  return passage && { text: passage.text, at: passage.indexOf(position) };
}

async function quoteBefore(book: Book, position: number): Promise<Quote | null> {
  const last = await book.unitBefore(await book.locate(position));
  return last && quoteAt(book, book.positionOf(last));
}

/** A position is a range that starts and ends there. */
export async function anchorOf(book: Book, { start, end }: TextRange): Promise<TextAnchor> {
  const first = (await quoteAt(book, start)) ?? (await quoteBefore(book, start));
  return { first, last: end > start ? await quoteBefore(book, end) : null, length: end - start };
}

/** What to look for, the surest first. */
interface Clues {
  /** The marked character's sentence, with less and less of the text round it. */
  whole: Quote[];
  /** Its words on each side of the character, for a sentence that has been revised. */
  partial: Quote[];
}

function cluesOf({ text, at }: Quote): Clues {
  // A page often starts with an empty line or an indent, which belongs to the sentence after it.
  const visible = at + Math.max(0, text.slice(at).search(/\S/));
  const [start, end] = sentenceAround(text, visible);
  const lead = Math.min(at, start);
  const quotes = (...spans: [from: number, to: number][]): Quote[] =>
    spans
      .map(([from, to]) => ({ text: text.substring(from, to), at: Math.max(0, at - Math.max(0, from)) }))
      .filter((clue) => clue.text.length > clue.at && clue.text.length >= Math.min(DISTINCTIVE, end - start));
  return {
    whole: quotes(
      [0, text.length],
      [lead, text.length],
      [0, end],
      [lead, end + DISTINCTIVE],
      [lead - DISTINCTIVE, end],
      [lead - 1, end],
      [start, end],
    ),
    partial: quotes([visible, visible + DISTINCTIVE], [visible + 1 - DISTINCTIVE, visible + 1]),
  };
}

/** The marked character of the surest clue that a range holds. Of several, the nearest to `near`. */
async function findClue(
  book: Book,
  clues: Quote[],
  within: TextRange,
  near: number,
): Promise<TextRange | null> {
  const nearest: (TextRange | null)[] = clues.map(() => null);
  const distance = (range: TextRange | null): number => Math.abs((range?.start ?? Infinity) - near);
  for await (const passage of passagesIn(book, within)) {
    await book.pacer.breathe();
    const wide = passage.widened(2 * CONTEXT);
    for (const [rank, { text, at }] of clues.entries()) {
      for (let i = wide.text.indexOf(text); i >= 0; i = wide.text.indexOf(text, i + 1)) {
        const found = wide.rangeOf(i + at, i + at + 1);
        const isWithin = found.start >= within.start && found.start < within.end;
        if (isWithin && distance(found) < distance(nearest[rank])) nearest[rank] = found;
      }
      if (nearest[rank]) break;
    }
  }
  return nearest.find(Boolean) ?? null;
}

/** Looks for a sentence in the file that holds `near`, then in the others, and only then for a part of it. */
async function findQuote(book: Book, quote: Quote, near: number): Promise<TextRange | null> {
  const { charStart, size } = book.parts[book.partAt(near)];
  const file = { start: charStart, end: charStart + size + 1 };
  const { whole, partial } = cluesOf(quote);
  const distinctive = whole.filter(({ text }) => text.length >= DISTINCTIVE);
  return (
    (await findClue(book, whole, file, near)) ??
    (await findClue(book, distinctive, { start: 0, end: book.end }, near)) ??
    findClue(book, partial, file, near)
  );
}

/** The paragraph at a position, or the last of its file if the position lies beyond the file's text. */
async function paragraphNear(book: Book, position: number): Promise<TextRange> {
  const after = await book.locate(position);
  const cursor = after?.part === book.partAt(position) ? after : ((await book.unitBefore(after)) ?? after);
  if (!cursor) return { start: 0, end: 0 };
  const { section, unit } = cursor;
  return {
    start: book.positionOf({ ...cursor, unit: section.paragraphStart(unit) }),
    end: book.positionOf({ ...cursor, unit: section.paragraphEnd(unit) }),
  };
}

/**
 * Finds an anchor's text in a book, or else the nearest paragraph. `near` is where it would be if nothing before
 * it had changed.
 */
export async function findAnchor(book: Book, anchor: TextAnchor, near: number): Promise<TextRange> {
  const { first, last, length } = anchor;
  const found = first && (await findQuote(book, first, near));
  const { start } = found ?? (await paragraphNear(book, near));
  if (!last) return { start, end: start };
  // Text may have been added inside the range, but a far match would be another passage.
  const reach = { start, end: start + 2 * length + CONTEXT };
  const { whole, partial } = cluesOf(last);
  const foundLast = found && (await findClue(book, [...whole, ...partial], reach, start + length - 1));
  const end = foundLast?.end ?? Math.min(start + length, (await paragraphNear(book, start)).end);
  return { start, end };
}
