import { JAPANESE, PARAGRAPH_END } from './charClasses';
import type { NotationContext } from './context';
import { parseLines } from './parser';
import { PICTURE_PLACEHOLDER } from './sectionWriter';

const HEAD_LINES = 6;
const TITLE_LENGTH = 100;
/** A legend is still hidden under a run of lines too long to be a head. */
const LINES_ABOVE_LEGEND = 16;
const RULE = /^\s*[-－]{5,}\s*$/;
const LEGEND_WORDS = /記号について|表記について|：ルビ|［＃］/;
const MAY_SHOW_NOTHING = /^\s*[［[<※]/;
const SYNOPSIS = /^\P{L}*あらすじ(?!\p{L})/u;
const ROW_OF_SYMBOLS = /^\s*([^\p{L}\p{N}\s])(?:\s*\1){2,}\s*$/u;
const PROSE = /^\s|[。」]\s*$/;
const SENTENCE = /^\s*「[^「」]*」\s*$|[。！？]/;
const ROLE = /(?:訳|編|編集|編纂|校訂|校注|監修)$/;

export interface Head {
  title: string | null;
  subtitle: string | null;
  author: string | null;
}

export interface FrontMatter extends Head {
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

/** What a line displays, cut at each break or dividing rule in it. */
function partsOf(line: string, hasLegend: boolean): string[] {
  const context: NotationContext = {
    hasLegend,
    autoTcy: false,
    // Any size will do: a picture that is found adds no text, where a missing one adds its placeholder.
    pictureSize: () => ({ width: 1, height: 1 }),
    canDraw: () => true,
  };
  const section = parseLines(line, context);
  const parts = [''];
  for (let start = 0, end; start < section.length; start = end + 1) {
    end = section.paragraphEnd(start);
    parts[parts.length - 1] += section.text(start, end).replaceAll(PICTURE_PLACEHOLDER, '');
    if (section.kindAt(end) !== PARAGRAPH_END) parts.push('');
  }
  return parts;
}

const isEmpty = (text: string): boolean => text.trim() === '';
const showsNothing = (line: string): boolean =>
  isEmpty(line) || (MAY_SHOW_NOTHING.test(line) && partsOf(line, false).every(isEmpty));

/** What the top lines display, up to a break, a line of annotations alone, a synopsis or a row like ＊＊＊. */
function displayedLines(lines: string[], hasLegend: boolean): string[] {
  const displayed: string[] = [];
  for (const line of lines) {
    const parts = partsOf(line, hasLegend);
    const first = displayed.length === 0 ? parts.findIndex((part) => !isEmpty(part)) : 0;
    const text = parts[first] ?? '';
    if (isEmpty(text) || SYNOPSIS.test(text) || (displayed.length > 0 && ROW_OF_SYMBOLS.test(text))) break;
    if (displayed.push(text) > HEAD_LINES || parts.length > first + 1) break;
  }
  return displayed;
}

/** A subtitle may be indented, or end in 」, as prose does. It is no sentence, and the author's line follows it. */
function beforeProse(lines: string[]): string[] {
  const prose = lines.findIndex((line, i) => i > 0 && PROSE.test(line));
  const isSubtitle =
    lines.slice(1, -1).every((line) => PROSE.test(line) && !SENTENCE.test(line)) &&
    !PROSE.test(lines.at(-1) ?? '');
  return prose < 0 || isSubtitle ? lines : lines.slice(0, prose);
}

/** With no legend below them, more lines than a head may have are the text itself. */
function headLinesOf(topLines: string[], hasLegend: boolean): string[] {
  const displayed = displayedLines(topLines, hasLegend);
  const head = hasLegend ? displayed.slice(0, HEAD_LINES) : beforeProse(displayed);
  return head.length > HEAD_LINES ? [] : head.map((line) => line.trim());
}

function headFrom([title = '', ...rest]: string[]): Head {
  const authorAt = rest.map((line) => ROLE.test(line)).lastIndexOf(false);
  const isSentence = title.endsWith('。') && authorAt < 0;
  if (!title || isSentence || [...title].length > TITLE_LENGTH)
    return { title: null, subtitle: null, author: null };
  const subtitle = rest.find((line, i) => i < authorAt && JAPANESE.test(line)) ?? null;
  return { title, subtitle, author: rest[authorAt] ?? null };
}

/** Reads the head and finds the legend in the start of a file. */
export function readFrontMatter(fileStart: string): FrontMatter {
  const lines = linesOf(fileStart);
  let line = lines.next().value;
  const skipWhile = (test: (text: string) => boolean, limit = Infinity): string[] => {
    const passed = [];
    for (; line && passed.length < limit && test(line.text); line = lines.next().value)
      passed.push(line.text);
    return passed;
  };

  skipWhile(showsNothing);
  const topLines = skipWhile((text) => !isEmpty(text) && !RULE.test(text), LINES_ABOVE_LEGEND);
  skipWhile(showsNothing);
  let legend = null;
  if (line && RULE.test(line.text)) {
    const { start } = line;
    line = lines.next().value;
    const isLegend = skipWhile((text) => !RULE.test(text)).some((text) => LEGEND_WORDS.test(text));
    if (line && isLegend) legend = { start, end: line.end };
  }
  return {
    ...headFrom(headLinesOf(topLines, legend !== null)),
    legend,
    isComplete: line !== undefined && line.end < fileStart.length,
  };
}
