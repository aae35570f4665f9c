import { lastAtMost } from '../binarySearch';
import type { TextRange } from '../layout/page';
import type { Book } from './book';
import { fold, foldForSearch } from './folding';
import { passagesIn, type Passage, type PassageReading } from './passages';

/** Called after each passage with its matches, if any, and with how much of the work is searched, from 0 to 1. */
export type OnFound = (matches: TextRange[], progress: number) => void;

/** Indexes in a text. */
type IndexRange = [from: number, to: number];

/** A character and its variation selector are four units at most. */
const MOST_UNITS_A_CHARACTER = 4;
const CONTROL = /[\0-\x1f]/;
const VOICING_MARK = /[\u3099\u309a]/;
const OPENS_WITH_REPEAT = /^[ゝゞ]/;

function indexesOf(needle: string, text: string): number[] {
  const indexes = [];
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) indexes.push(at);
  return indexes;
}

/** Every place where a text, once folded, holds a folded query. They may overlap. */
function rangesIn(original: string, needle: string): IndexRange[] {
  const { text, origins } = fold(original);
  // A repeat mark that opens the query has nothing to repeat, so it is matched as the mark itself.
  const starts = OPENS_WITH_REPEAT.test(needle)
    ? origins.flatMap((origin, at) =>
        text.startsWith(needle.slice(1), at + 1) && foldForSearch(original.charAt(origin)) === needle[0]
          ? at
          : [],
      )
    : indexesOf(needle, text);
  return starts
    .filter((at) => !VOICING_MARK.test(text.charAt(at + needle.length)))
    .map((at) => {
      let end = at + needle.length;
      // One character may fold to several, as ㍻ does, and a match covers all of it.
      while (origins[end] === origins[end - 1]) end++;
      return [origins[at], origins[end]];
    });
}

/** The same in the text as it is read, with each reading in place of its base. */
function rangesAsRead(text: string, readings: PassageReading[], needle: string): IndexRange[] {
  if (readings.length === 0) return [];
  let spoken = '';
  const starts = readings.map(({ from, text: reading }, i) => {
    spoken += text.substring(readings[i - 1]?.to ?? 0, from) + reading;
    return spoken.length - reading.length;
  });
  spoken += text.slice(readings[readings.length - 1].to);

  /** What is displayed for one spoken unit. */
  const shownFor = (index: number): IndexRange => {
    const i = lastAtMost(starts.length, (n) => starts[n], index);
    if (i < 0) return [index, index + 1];
    const { from, to, text: reading } = readings[i];
    const beyond = index - starts[i] - reading.length;
    return beyond < 0 ? [from, to] : [to + beyond, to + beyond + 1];
  };
  return rangesIn(spoken, needle).map(([from, to]) => [shownFor(from)[0], shownFor(to - 1)[1]]);
}

/** The matches that start in a passage, in order, the longest first. They may overlap. */
function matchesIn(passage: Passage, needle: string): TextRange[] {
  // Where a long paragraph was cut, a match may run on into the next passage.
  const wide = passage.widened(MOST_UNITS_A_CHARACTER * (needle.length + 1));
  const first = passage.start.unit - wide.start.unit;
  return [...rangesIn(wide.text, needle), ...rangesAsRead(wide.text, wide.readings(), needle)]
    .sort((a, b) => a[0] - b[0] || b[1] - a[1])
    .filter(
      ([from], i, all) => from >= first && from < first + passage.text.length && from !== all[i - 1]?.[0],
    )
    .map(([from, to]) => wide.rangeOf(from, to));
}

/** Finds a query in a book's paragraphs, from start to end and in slices. It keeps none of what it reports. */
export async function searchBook(
  book: Book,
  query: string,
  onFound: OnFound,
  signal?: AbortSignal,
): Promise<void> {
  const needle = foldForSearch(query);
  if (needle === '' || CONTROL.test(needle)) return;
  let lastEnd = 0;
  for await (const passage of passagesIn(book, { start: 0, end: book.end })) {
    await book.pacer.breathe();
    if (signal?.aborted) return;
    const matches = [];
    for (const match of matchesIn(passage, needle)) {
      if (match.start < lastEnd) continue;
      matches.push(match);
      lastEnd = match.end;
    }
    onFound(matches, book.progressAt(passage.start));
  }
}
