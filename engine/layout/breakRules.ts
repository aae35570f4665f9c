import {
  CLASS_BITS,
  CLOSER,
  DASH,
  HALF_CLOSER,
  HALF_OPENER,
  HYPHEN,
  IRREGULAR,
  isPunctuation,
  isSpace,
  JOINED,
  KANA,
  LEADER,
  MIDDLE_DOT,
  NON_STARTER,
  OPENER,
  PARAGRAPH_END,
  STOP,
  TATE_CHU_YOKO,
  TRAILING_KANA,
  WIDE_ALPHANUMERIC,
  WORD,
} from '../notation/charClasses';
import type { Section } from '../notation/section';
import { glyphStyleOf } from './textStyles';

const setOf = (...kinds: number[]): number => kinds.reduce((set, kind) => set | (1 << kind), 0);
const has = (set: number, kind: number): boolean => (set & (1 << kind)) !== 0;

/** JLReq 3.1.7 and 3.1.8. */
const NEVER_FIRST = setOf(CLOSER, STOP, MIDDLE_DOT, NON_STARTER, TRAILING_KANA, HALF_CLOSER, HYPHEN, JOINED);
const NEVER_LAST = setOf(OPENER, HALF_OPENER);
const WORD_ENDS = setOf(WORD, HALF_CLOSER);
const WORD_STARTS = setOf(WORD, HALF_OPENER);
const HUGS_WHAT_PRECEDES = setOf(CLOSER, STOP, HALF_CLOSER, HYPHEN, JOINED);
const REPEAT_MARK_TAIL = 0x3035;
const EXCLAMATION = /[!?！？]/;
const NUMBER_SEPARATOR = /[．，・]/;

const isWideDigit = (code: number): boolean => code >= 0xff10 && code <= 0xff19;

/** The class of the cell that ends just before `unit`. */
function classBefore(section: Section, unit: number): number {
  let kind = JOINED;
  for (let i = unit - 1; kind === JOINED; i--) kind = section.kindAt(i);
  return kind;
}

const isRun = (before: number, after: number): boolean =>
  before === after && (after === DASH || after === LEADER);
const isInWord = (before: number, after: number): boolean =>
  has(WORD_ENDS, before) && has(WORD_STARTS, after);

const isScript = (section: Section, unit: number): boolean =>
  (section.traitsAt(unit) & IRREGULAR) !== 0 && glyphStyleOf(section.stylesAt(unit)).shift !== undefined;

/** A superscript, a subscript or a note's number stays with what it follows (JLReq 3.1.10). */
const startsScript = (section: Section, unit: number): boolean =>
  isScript(section, unit) && !isScript(section, unit - 1);

/** Whether the characters on each side of `unit`'s start let a line end there. Ruby is not considered. */
export function allowsBreak(section: Section, unit: number): boolean {
  const traits = section.traitsAt(unit);
  if (traits === PARAGRAPH_END) return true;
  const after = traits & CLASS_BITS;
  if (has(NEVER_FIRST, after) || (traits & IRREGULAR && startsScript(section, unit))) return false;
  const before = classBefore(section, unit);
  if (has(NEVER_LAST, before)) return false;
  if (after <= KANA) return true;
  if (isInWord(before, after)) return false;
  if (isSpace(after)) return isSpace(before);
  const code = section.codeAt(unit);
  // JLReq 3.1.10. A long rule may break where it leaves a pair on each side.
  if (isRun(before, after)) return section.codeAt(unit - 2) === code && section.codeAt(unit + 1) === code;
  if (after === TATE_CHU_YOKO) return !EXCLAMATION.test(String.fromCharCode(code));
  if (after !== WIDE_ALPHANUMERIC) return true;
  if (before === WIDE_ALPHANUMERIC) return false;
  const isDecimal = isWideDigit(code) && isWideDigit(section.codeAt(unit - 2));
  return !(isDecimal && NUMBER_SEPARATOR.test(section.text(unit - 1, unit)));
}

/** Whether a line may be stretched just before `unit` (JLReq 3.8.4). */
export function allowsStretch(section: Section, unit: number): boolean {
  const after = section.kindAt(unit);
  if (has(HUGS_WHAT_PRECEDES, after) || isSpace(after) || startsScript(section, unit)) return false;
  const before = classBefore(section, unit);
  if (has(NEVER_LAST, before) || isRun(before, after) || section.codeAt(unit) === REPEAT_MARK_TAIL)
    return false;
  return !isInWord(before === HYPHEN ? WORD : before, after);
}

/** Adjacent punctuation shares one blank (JLReq 3.1.4). `kind` is that of `unit`: a bracket, comma or stop. */
export function sharesBlank(section: Section, unit: number, kind: number): boolean {
  const neighbour = section.kindAt(kind === OPENER ? unit - 1 : unit + 1);
  return neighbour === MIDDLE_DOT || (kind === OPENER ? neighbour === OPENER : isPunctuation(neighbour));
}
