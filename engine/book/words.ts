import type { TextRange } from '../layout/page';
import { scriptOf, type Script } from '../notation/findRubyBase';
import type { Book } from './book';
import { continuesCharacter, passageAround, textIn } from './passages';

/** How far a run of one script is followed each way. */
const LONGEST_RUN = 200;

export interface Word extends TextRange {
  text: string;
  reading: string | null;
}

function characterStart(text: string, index: number): number {
  let start = index;
  while (start > 0 && continuesCharacter(text, start)) start--;
  return start;
}

function scriptAt(text: string, index: number): Script {
  const start = characterStart(text, index);
  const lengthensHiragana = text[start] === 'ー' && start > 0 && scriptAt(text, start - 1) === 'hiragana';
  return lengthensHiragana ? 'hiragana' : scriptOf(text.charCodeAt(start));
}

/** The indexes of the run of one script round an index, within `floor` and `ceiling`. A symbol stands alone. */
function runAround(text: string, index: number, floor: number, ceiling: number): [number, number] {
  const script = scriptAt(text, index);
  const belongs = (i: number): boolean => script !== 'symbol' && scriptAt(text, i) === script;
  let from = characterStart(text, index);
  let to = index + 1;
  while (from > floor && belongs(from - 1)) from--;
  while (to < ceiling && (continuesCharacter(text, to) || belongs(to))) to++;
  return [from, to];
}

/** The ruby group at a position, or else its run of one script. Null where there is no character. */
export async function wordAt(book: Book, position: number): Promise<Word | null> {
  const passage = await passageAround(book, position, LONGEST_RUN);
  if (!passage) return null;
  const { text } = passage;
  const index = passage.indexOf(position);
  if (text[index] < ' ') return null;
  const readings = passage.readings();
  const before = readings.findLast(({ from }) => from <= index);
  const after = readings.find(({ from }) => from > index);
  const group = before && index < before.to ? before : null;
  const range = group
    ? passage.rangeOf(group.from, group.to)
    : passage.rangeOf(...runAround(text, index, before?.to ?? 0, after?.from ?? text.length));
  return { ...range, text: await textIn(book, range), reading: group?.text ?? null };
}
