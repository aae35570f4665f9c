import { eachIndexOf, reclassify } from './cells';
import {
  CLASS_BITS,
  CLOSER,
  HALF_CLOSER,
  HALF_OPENER,
  IN_RUBY,
  INLINE_PICTURE,
  isControl,
  JAPANESE,
  JOINED,
  MIDDLE_DOT,
  NON_STARTER,
  OPENER,
  RUBY_REST,
  RUBY_START,
  SIDEWAYS_SYMBOL,
  SPACE,
  STOP,
  TATE_CHU_YOKO,
  UPRIGHT,
  WIDE_ALPHANUMERIC,
  WORD,
} from './charClasses';
import type { UnitRange } from './ranges';
import { textOf, type DisplayedText } from './textBuffer';

const LONGEST_GROUP = 3;
const AUTOMATIC_GROUP = /^(?:[0-9A-Za-z]{1,2}|[!?]{1,3})$/;
/** Dashes and operators. The stretches that they tie together all stand up, or all lie sideways. */
const TIES = new Set(Array.from('―—─‐–−－〜～＋±×÷＝≠≒＜＞≦≧', (tie) => tie.charCodeAt(0)));
const GROUP_TRAITS = [WORD, HALF_CLOSER].flatMap((kind) => [kind, kind | RUBY_START, kind | RUBY_REST]);

/** What each upright class becomes in 横組み. */
const SIDEWAYS_CLASSES: ReadonlyMap<number, number> = new Map([
  [UPRIGHT, SIDEWAYS_SYMBOL],
  [WIDE_ALPHANUMERIC, WORD],
  [OPENER, HALF_OPENER],
  [CLOSER, HALF_CLOSER],
  [STOP, HALF_CLOSER],
  [NON_STARTER, HALF_CLOSER],
  [MIDDLE_DOT, HALF_CLOSER],
]);

/** Lays a range on its side. An emoji or another upright cell of several units stays upright. */
export function setSideways({ classes }: DisplayedText, { start, end }: UnitRange): void {
  for (let i = start; i < end; i++) {
    const kind = SIDEWAYS_CLASSES.get(classes[i] & CLASS_BITS);
    if (kind && (classes[i + 1] & CLASS_BITS) !== JOINED) reclassify(classes, i, kind);
  }
}

/** Makes one cell of a range. A picture, a paragraph end or the edge of a ruby base starts another. */
export function setTateChuYoko({ classes }: DisplayedText, { start, end }: UnitRange): void {
  let isInGroup = false;
  for (let i = start; i < end; i++) {
    const kind = classes[i] & CLASS_BITS;
    const flags = classes[i] & IN_RUBY;
    if (isControl(kind) || kind === INLINE_PICTURE) isInGroup = false;
    else if (kind !== JOINED) {
      const leavesBase = flags === 0 && (classes[i - 1] & IN_RUBY) !== 0;
      reclassify(classes, i, isInGroup && flags !== RUBY_START && !leavesBase ? JOINED : TATE_CHU_YOKO);
      isInGroup = true;
    }
  }
}

function isHalfWidth({ units, classes }: DisplayedText, unit: number): boolean {
  const kind = classes[unit] & CLASS_BITS;
  return kind >= SPACE && kind <= HALF_CLOSER && units[unit] < 0x2000;
}

/** The stretches of half-width text in a range, without the spaces at their ends. */
function stretchesIn(text: DisplayedText, from: number, to: number): UnitRange[] {
  const stretches = [];
  for (let at = from; at < to;) {
    const start = at++;
    if (text.units[start] === 0x20 || !isHalfWidth(text, start)) continue;
    while (at < to && isHalfWidth(text, at)) at++;
    let end = at;
    while (text.units[end - 1] === 0x20) end--;
    stretches.push({ start, end });
  }
  return stretches;
}

function isShort(text: DisplayedText, { start, end }: UnitRange): boolean {
  if (end - start > LONGEST_GROUP) return false;
  const { units, classes } = text;
  const hasAccent =
    (classes[end] & CLASS_BITS) === JOINED || (classes[start - 1] === JOINED && isHalfWidth(text, start - 2));
  return !hasAccent && AUTOMATIC_GROUP.test(textOf(units, start, end));
}

/** Stands up each short stretch of half-width text that `mayStand` allows. */
export function setAutomaticTateChuYoko(
  text: DisplayedText,
  mayStand: (stretch: UnitRange) => boolean,
): void {
  const isChained = (unit: number): boolean => isHalfWidth(text, unit) || TIES.has(text.units[unit]);
  const visitChain = (found: number): number => {
    let start = found;
    let end = found + 1;
    while (isChained(start - 1)) start--;
    while (isChained(end)) end++;
    const stretches = stretchesIn(text, start, end);
    if (stretches.every((stretch) => isShort(text, stretch) && mayStand(stretch)))
      for (const stretch of stretches) setTateChuYoko(text, stretch);
    return end;
  };
  for (const traits of GROUP_TRAITS)
    eachIndexOf(text.classes, traits, (unit) => (isHalfWidth(text, unit) ? visitChain(unit) : unit));
}

/**
 * The parts of a range on which 横組み takes effect: none if it holds Japanese, and otherwise all but the long
 * stretches of half-width text, which lie sideways without it.
 */
export function partsToTurn(text: DisplayedText, { start, end }: UnitRange): UnitRange[] {
  if (JAPANESE.test(textOf(text.units, start, end))) return [];
  const long = stretchesIn(text, start, end).filter((stretch) => !isShort(text, stretch));
  return [...long, { start: end, end }].map((next, i) => ({
    start: long[i - 1]?.end ?? start,
    end: next.start,
  }));
}
