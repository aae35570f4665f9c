import { withAccents } from './accents';
import { pairAnnotations, type AnnotationBrackets } from './brackets';
import { KANA_OF_READINGS } from './findRubyBase';

const DEEPEST_BRACKETS = 8;
/** One that holds no bracket, quoted or not. Nearly all are, and they need no pairing. */
const SIMPLE_ANNOTATION = /［＃[^［］[\]\r\n\u2028\u2029]*］(?<!「］)/y;
const READING = /《[^《》\r\n]+》/y;
const ROUND_READING = new RegExp(`[（(](?=[^）)]{0,4}[ぁ-ヺｦ-ﾝ])[${KANA_OF_READINGS}]+[）)](?!《)`, 'y');
const AFTER_BAR = /[｜|《（(［[\r\n]/g;
const ENDS_DOTTED = /》》|《《|[\r\n]/g;
const AMONG_ACCENTS = /[〔〕［[\r\n]/g;

/** Where the readings that a bar may belong to open, or -1. */
interface BarReadings {
  angled: number;
  round: number;
  roundEnd: number;
}

/**
 * Finds where the markup that opens at a place in some lines closes. No search passes the end of the line or
 * many openers like its own, so a line of unclosed openers is read in linear time.
 */
export class Lookahead {
  private brackets: AnnotationBrackets | null = null;

  constructor(
    private readonly source: string,
    private readonly readsAnnotations: boolean,
  ) {}

  /** The closing bracket of the annotation that opens at `at`, or 0. */
  annotationCloser(at: number): number {
    const character = this.source[at];
    if ((character !== '［' && character !== '[') || !this.readsAnnotations) return 0;
    SIMPLE_ANNOTATION.lastIndex = at;
    if (SIMPLE_ANNOTATION.test(this.source)) return SIMPLE_ANNOTATION.lastIndex - 1;
    if (!this.brackets || this.brackets.lineEnd < at) this.brackets = pairAnnotations(this.source, at);
    return this.brackets.closers.get(at) ?? 0;
  }

  /** Where the reading whose 《 is at `at` ends, or 0. */
  readingEnd(at: number): number {
    READING.lastIndex = at;
    return READING.test(this.source) ? READING.lastIndex : 0;
  }

  /** The first reading in 《》 before the next bar, and the first in round brackets before that. */
  readingsAfterBar(bar: number): BarReadings {
    const { source } = this;
    const found = { angled: -1, round: -1, roundEnd: -1 };
    for (let at = this.next(AFTER_BAR, bar + 1); ; at = this.next(AFTER_BAR, at + 1)) {
      if (source[at] === '（' || source[at] === '(') {
        ROUND_READING.lastIndex = at;
        if (found.round >= 0 || at === bar + 1 || !ROUND_READING.test(source)) continue;
        found.round = at;
        found.roundEnd = ROUND_READING.lastIndex;
      } else if (source.startsWith('《《', at)) at++;
      else {
        if (at > bar + 1 && this.readingEnd(at)) found.angled = at;
        return found;
      }
    }
  }

  /** Whether 《《 stands at `at`, with text and then 》》 after it. */
  opensDots(at: number): boolean {
    if (!this.source.startsWith('《《', at)) return false;
    ENDS_DOTTED.lastIndex = at + 2;
    const end = ENDS_DOTTED.exec(this.source);
    return end?.[0] === '》》' && end.index > at + 2;
  }

  /** The 〕 that closes the 〔 at `opener`, if an accent pair stands directly between them. Otherwise 0. */
  accentsCloser(opener: number): number {
    const { source } = this;
    let hasAccent = false;
    for (let from = opener + 1, depth = 1; depth <= DEEPEST_BRACKETS;) {
      AMONG_ACCENTS.lastIndex = from;
      const at = AMONG_ACCENTS.test(source) ? AMONG_ACCENTS.lastIndex - 1 : source.length;
      const text = source.slice(from, at);
      hasAccent ||= depth === 1 && withAccents(text) !== text;
      if (source[at] === '〔') depth++;
      else if (source[at] === '〕') depth--;
      else if (source[at] !== '［' && source[at] !== '[') break;
      if (depth === 0) return hasAccent ? at : 0;
      from = (this.annotationCloser(at) || at) + 1;
    }
    return 0;
  }

  /** Where one of some characters next stands outside annotations, or the end of the source. */
  private next(characters: RegExp, from: number): number {
    const { source } = this;
    characters.lastIndex = from;
    while (characters.test(source)) {
      const at = characters.lastIndex - 1;
      if (source[at] !== '［' && source[at] !== '[') return at;
      characters.lastIndex = (this.annotationCloser(at) || at) + 1;
    }
    return source.length;
  }
}
