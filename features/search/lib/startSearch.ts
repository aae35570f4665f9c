import type { Reading } from '@/engine/book/reading';
import type { TextRange } from '@/engine/layout/page';

/** Nobody steps through more, and a common character in a long work has hundreds of thousands. */
const MOST_MATCHES = 10_000;
const LONGEST_QUERY = 100;
/** Drawing the list takes longer than searching a megabyte, so it is redrawn only a few times a second. */
const REPORT_EVERY_MS = 200;
/** The consonants that an input method shows after Japanese text until their vowel is typed, as in みさk. */
const UNFINISHED_SYLLABLE = /(?<=[ぁ-鿿])[b-df-hj-np-tv-zｂ-ｄｆ-ｈｊ-ｎｐ-ｔｖ-ｚ]{1,2}$/;

export interface SearchResults {
  query: string;
  matches: readonly TextRange[];
  status: 'searching' | 'done' | 'tooMany' | 'failed';
  /** From 0 to 1. */
  progress: number;
}

/** What is looked for when a text is typed or selected. No match spans paragraphs, so it is the first. */
export function queryFrom(text: string): string {
  const [firstLine] = text.trimStart().split('\n', 1);
  return [...firstLine.slice(0, 2 * LONGEST_QUERY)].slice(0, LONGEST_QUERY).join('').trimEnd();
}

/** Reports a query's matches as they grow, until the search ends or the returned function is called. */
export function startSearch(
  reading: Reading,
  query: string,
  onResults: (results: SearchResults) => void,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const matches: TextRange[] = [];
  let reportedAt = performance.now();

  function report(status: SearchResults['status'], progress: number): void {
    if (signal.aborted) return;
    if (status !== 'searching') controller.abort();
    reportedAt = performance.now();
    onResults({ query, matches: matches.slice(0, MOST_MATCHES), status, progress });
  }

  function onFound(found: TextRange[], progress: number): void {
    matches.push(...found);
    if (matches.length > MOST_MATCHES) report('tooMany', progress);
    else if (performance.now() - reportedAt >= REPORT_EVERY_MS) report('searching', progress);
  }

  async function run(): Promise<void> {
    await reading.search(query, onFound, signal);
    const finished = query.replace(UNFINISHED_SYLLABLE, '');
    if (matches.length === 0 && finished !== query) await reading.search(finished, onFound, signal);
  }

  run().then(
    () => report('done', 1),
    () => report('failed', 1),
  );
  return () => controller.abort();
}
