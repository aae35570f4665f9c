const BRACKET_OR_LINE_END = /[［[](?:[ \u3000]*[＃#])?|[］\]\r\n\u2028\u2029]/g;
const QUOTE_REACH = 64;

interface OpenBracket {
  at: number;
  closer: string;
  isAnnotation: boolean;
  /** A closer that went to an inner bracket or has the other width. It serves if no better one comes. */
  spareCloser: number;
}

export interface AnnotationBrackets {
  /** Each annotation's opening bracket and its closing one. */
  closers: Map<number, number>;
  lineEnd: number;
}

/** Pairs the annotation brackets from `from` to the end of the line, in one pass. */
export function pairAnnotations(source: string, from: number): AnnotationBrackets {
  const closers = new Map<number, number>();
  const open: OpenBracket[] = [];
  let lineEnd = source.length;
  BRACKET_OR_LINE_END.lastIndex = from;
  for (let match; (match = BRACKET_OR_LINE_END.exec(source));) {
    const at = match.index;
    const character = source[at];
    const inner = open[open.length - 1] as OpenBracket | undefined;
    const isQuoted = source[at - 1] === '「' && source[at + 1] === '」';
    if (character === '［' || character === '[') {
      const isAnnotation = match[0].length > 1;
      const closer = character === '［' ? '］' : ']';
      if (isAnnotation || (inner && !isQuoted)) open.push({ at, closer, isAnnotation, spareCloser: -1 });
    } else if (character !== '］' && character !== ']') {
      lineEnd = at;
      break;
    } else if (inner && !isQuoted) {
      const isInQuote = character !== inner.closer && inQuote(source, inner, at);
      if (isInQuote) inner.spareCloser = at;
      else {
        open.pop();
        if (inner.isAnnotation) closers.set(inner.at, at);
        else open[open.length - 1].spareCloser = at;
      }
    }
  }
  let spare = -1;
  for (const bracket of open.reverse()) {
    spare = Math.max(spare, bracket.spareCloser);
    if (!bracket.isAnnotation || spare < 0) continue;
    closers.set(bracket.at, spare);
    spare = -1;
  }
  return { closers, lineEnd };
}

/** Whether the nearest corner bracket before `at` is an opening one. */
function inQuote(source: string, bracket: OpenBracket, at: number): boolean {
  const floor = Math.max(bracket.at, at - QUOTE_REACH);
  for (let i = at - 1; i > floor; i--)
    if (source[i] === '「' || source[i] === '」') return source[i] === '「';
  return false;
}
