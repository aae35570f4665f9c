import type { TextRange } from '../layout/page';
import type { Book } from './book';
import { continuesCharacter, passageAround, withoutPictures } from './passages';

const STOPS = '。．！？!?';
const CLOSERS = `${STOPS}」』）〟”`;
/** Little comes before the range, so that it stands on the first two lines of a phone's list row. */
const MOST_BEFORE = 16;
const MOST_AFTER = 32;
const LONGEST_RANGE = 400;

/** A range's text and the rest of its sentence, which is cut with an ellipsis where it is long. */
export interface Excerpt {
  before: string;
  text: string;
  after: string;
}

export const NO_EXCERPT: Excerpt = { before: '', text: '', after: '' };

/** The indexes of the sentence that holds an index. It takes no indent, and ends after its stop and closing brackets. */
export function sentenceAround(text: string, index: number): [from: number, to: number] {
  let from = index === 0 ? 0 : text.lastIndexOf('\n', index - 1) + 1;
  for (let to = from; ; from = to) {
    while (text[from] === ' ' || text[from] === '\u3000') to = ++from;
    while (to < text.length && text[to] !== '\n' && !STOPS.includes(text[to])) to++;
    while (to < text.length && CLOSERS.includes(text[to])) to++;
    if (to > index || to === from) return [from, to];
  }
}

export async function excerptOf(book: Book, { start, end }: TextRange): Promise<Excerpt> {
  const passage = await passageAround(book, start, LONGEST_RANGE);
  if (!passage) return NO_EXCERPT;
  const { text } = passage;
  const from = passage.indexOf(start);
  const to = Math.min(passage.indexOf(end), text.length);
  const [sentenceStart] = sentenceAround(text, from);
  const [, sentenceEnd] = sentenceAround(text, to - 1);
  let first = Math.max(sentenceStart, from - MOST_BEFORE);
  let last = Math.min(sentenceEnd, to + MOST_AFTER);
  while (continuesCharacter(text, first)) first++;
  while (continuesCharacter(text, last)) last++;
  return {
    before: (first > sentenceStart ? '…' : '') + withoutPictures(text.slice(first, from)).trimStart(),
    text: withoutPictures(text.slice(from, to)),
    after: withoutPictures(text.slice(to, last)) + (last < sentenceEnd ? '…' : ''),
  };
}
