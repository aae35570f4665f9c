import {
  CLASS_BITS,
  HALF_CLOSER,
  IN_RUBY,
  INLINE_PICTURE,
  isControl,
  JOINED,
  RUBY_REST,
  RUBY_START,
  SPACE,
  TATE_CHU_YOKO,
  UPRIGHT,
  WORD,
} from './charClasses';
import { textOf, type SectionContent } from './section';

const ZERO_WIDTH_JOINER = 0x200d;
const EMOJI_LEAD = 0xd83c;
const AUTOMATIC_GROUP = /^(?:[0-9A-Za-z]{1,2}|![?!])$/;

/** Calls `visit` at each place that holds `value`. The search is native, so absent values cost little. */
function eachIndexOf(array: Uint8Array | Uint16Array, value: number, visit: (index: number) => number): void {
  for (let i = array.indexOf(value); i >= 0; i = array.indexOf(value, visit(i) + 1));
}

/** Joins emoji sequences into one cell, and gives a mark with nothing to sit on a cell of its own. */
export function settleClusters({ units, classes }: SectionContent): void {
  const join = (i: number): void => {
    if (i > 0 && !isControl(classes[i] & CLASS_BITS) && !(classes[i] & RUBY_START)) {
      classes[i] = (classes[i] & ~CLASS_BITS) | JOINED;
    }
  };
  eachIndexOf(units, ZERO_WIDTH_JOINER, (i) => {
    if (i + 1 < units.length && (units[i + 1] >= 0xd83c || (units[i + 1] & 0xfe00) === 0x2600)) join(i + 1);
    return i;
  });
  const isFlagHalf = (i: number): boolean =>
    units[i] === EMOJI_LEAD && units[i + 1] >= 0xdde6 && units[i + 1] <= 0xddff;
  eachIndexOf(units, EMOJI_LEAD, (i) => {
    const isSkinTone = units[i + 1] >= 0xdffb;
    if (isSkinTone) join(i);
    if (!isFlagHalf(i) || !isFlagHalf(i + 2)) return i;
    join(i + 2);
    return i + 2;
  });
  eachIndexOf(classes, JOINED | RUBY_START, (i) => {
    classes[i] = UPRIGHT | RUBY_START;
    return i;
  });
  eachIndexOf(classes, JOINED, (i) => {
    const before = classes[i - 1] & CLASS_BITS;
    if (i === 0 || isControl(before) || before === INLINE_PICTURE) classes[i] = UPRIGHT;
    return i;
  });
}

/** Makes one cell of a range. A picture, a paragraph end or the edge of a ruby base starts another. */
export function setTateChuYoko({ classes }: SectionContent, start: number, end: number): void {
  let isInGroup = false;
  for (let i = start; i < end; i++) {
    const kind = classes[i] & CLASS_BITS;
    const flags = classes[i] & ~CLASS_BITS;
    if (isControl(kind) || kind === INLINE_PICTURE) isInGroup = false;
    else if (kind !== JOINED) {
      const leavesBase = flags === 0 && (classes[i - 1] & IN_RUBY) !== 0;
      classes[i] = flags | (isInGroup && flags !== RUBY_START && !leavesBase ? JOINED : TATE_CHU_YOKO);
      isInGroup = true;
    }
  }
}

/** Stands up each stretch of half-width text that is just one or two letters or digits, or `!?`. */
export function setAutomaticTateChuYoko(section: SectionContent): void {
  const { units, classes } = section;
  const isHalfWidth = (i: number): boolean => {
    const kind = classes[i] & CLASS_BITS;
    return kind >= SPACE && kind <= HALF_CLOSER && units[i] < 0x2000;
  };
  const visit = (found: number): number => {
    let start = found;
    let end = found + 1;
    while (isHalfWidth(start - 1)) start--;
    while (isHalfWidth(end)) end++;
    const stretchEnd = end;
    while (units[start] === 0x20) start++;
    while (units[end - 1] === 0x20) end--;
    const hasMark =
      (classes[end] & CLASS_BITS) === JOINED || (classes[start - 1] === JOINED && isHalfWidth(start - 2));
    if (end - start <= 2 && !hasMark && AUTOMATIC_GROUP.test(textOf(units, start, end))) {
      setTateChuYoko(section, start, end);
    }
    return stretchEnd;
  };
  for (const value of [WORD, WORD | RUBY_START, WORD | RUBY_REST, HALF_CLOSER])
    eachIndexOf(classes, value, visit);
}
