import { plainTextOf } from './parser';
import type { NotationContext } from './section';

const HEAD_LINES = 6;
const TITLE_LENGTH = 60;
/** A legend is still hidden under an opening too long to be a head. */
const OPENING_LINES = 16;
const RULE = /^\s*[-－]{5,}\s*$/;
const LEGEND_WORDS = /記号について|表記について|：ルビ|［＃］/;
const NOT_THE_AUTHOR = /(?:訳|編|編集|校訂|監修)$/;
const JAPANESE = /[ぁ-ヿ一-鿿]/;

export interface FrontMatter {
  title: string | null;
  subtitle: string | null;
  author: string | null;
  /** The offsets between which the legend stands, rules included. */
  legend: { start: number; end: number } | null;
  /** False if more of the file could change the answer. */
  isComplete: boolean;
}

interface SourceLine {
  text: string;
  start: number;
  end: number;
}

function* linesOf(text: string): Generator<SourceLine, undefined> {
  for (const match of text.matchAll(/([^\r\n]*)(?:\r\n|\r|\n|$)/g)) {
    if (match[0]) yield { text: match[1], start: match.index, end: match.index + match[0].length };
  }
}

function readHead(lines: string[], hasLegend: boolean): Pick<FrontMatter, 'title' | 'subtitle' | 'author'> {
  const context: NotationContext = {
    hasLegend,
    autoTcy: false,
    // Any size will do: a picture that is found adds no text, where a missing one adds its placeholder.
    pictureSize: () => ({ width: 1, height: 1 }),
    canDraw: () => true,
  };
  const [title = '', ...rest] =
    lines.length > HEAD_LINES ? [] : lines.map((line) => plainTextOf(line, context).trim());
  if ([...title].length > TITLE_LENGTH || title.endsWith('。'))
    return { title: null, subtitle: null, author: null };
  const names = rest.filter((line) => line && !NOT_THE_AUTHOR.test(line));
  const author = names.pop() ?? null;
  return { title: title || null, subtitle: names.find((line) => JAPANESE.test(line)) ?? null, author };
}

/** Reads the head and finds the legend in the opening of a file. */
export function readFrontMatter(opening: string): FrontMatter {
  const lines = linesOf(opening);
  let line = lines.next().value;
  const skipWhile = (test: (text: string) => boolean, limit = Infinity): string[] => {
    const passed = [];
    for (; line && passed.length < limit && test(line.text); line = lines.next().value)
      passed.push(line.text);
    return passed;
  };
  const isEmpty = (text: string): boolean => text.trim() === '';

  skipWhile(isEmpty);
  const head = skipWhile((text) => !isEmpty(text) && !RULE.test(text), OPENING_LINES);
  skipWhile(isEmpty);
  let legend = null;
  if (line && RULE.test(line.text)) {
    const { start } = line;
    line = lines.next().value;
    const isLegend = skipWhile((text) => !RULE.test(text)).some((text) => LEGEND_WORDS.test(text));
    if (line && isLegend) legend = { start, end: line.end };
  }
  return {
    ...readHead(head, legend !== null),
    legend,
    isComplete: line !== undefined && line.end < opening.length,
  };
}
