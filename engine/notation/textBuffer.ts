import { CLASS_OF, RUBY_REST, RUBY_START } from './charClasses';

/** The code of every control unit. Its class says which control it is. */
export const CONTROL = 10;

const MARKUP = 254;
const INVISIBLE = 255;
const SCAN_CLASS = CLASS_OF.slice().fill(INVISIBLE, 0, 0x20).fill(INVISIBLE, 0x7f, 0xa0);
for (const character of '《》｜|［[※／〔<&') SCAN_CLASS[character.charCodeAt(0)] = MARKUP;
for (const character of '\ufeff\u200b\u200c\u200e\u200f\u2028\u2029\u2060\u00ad')
  SCAN_CLASS[character.charCodeAt(0)] = INVISIBLE;
// The controls of bidirectional text.
SCAN_CLASS.fill(INVISIBLE, 0x202a, 0x202f).fill(INVISIBLE, 0x2066, 0x206a);

/** Control and zero-width format characters, which are never displayed. */
export const isInvisible = (code: number): boolean => SCAN_CLASS[code] === INVISIBLE;

export interface DisplayedText {
  readonly length: number;
  /** UTF-16, with one more unit for each paragraph end, picture, divider and break. */
  readonly units: Uint16Array;
  /** Each unit's class and flags. */
  readonly classes: Uint8Array;
  readonly offsetPairs: ArrayLike<number>;
  /** Pairs of source offsets: the start and end of each piece of markup that is displayed as something else. */
  readonly substitutions: ArrayLike<number>;
}

/** Below this are the codes of a control and of a picture within a line. */
export const FIRST_CHARACTER = 0x20;

/** The characters of units `from` to `to`. */
export function textOf(units: Uint16Array, from: number, to: number): string {
  let text = '';
  for (let i = from; i < to; i++) if (units[i] >= FIRST_CHARACTER) text += String.fromCharCode(units[i]);
  return text;
}

export function flagRubyBase(classes: Uint8Array, start: number, end: number): void {
  classes[start] |= RUBY_START;
  for (let i = start + 1; i < end; i++) classes[i] |= RUBY_REST;
}

/** The displayed text as it grows, and where each unit came from. */
export class TextBuffer implements DisplayedText {
  units = new Uint16Array(0);
  classes = new Uint8Array(0);
  readonly offsetPairs: number[] = [];
  readonly substitutions: number[] = [];
  length = 0;
  /** Source offset minus unit, at the end of the buffer. */
  private lead = -Infinity;

  reserve(count: number): void {
    if (this.length + count <= this.units.length) return;
    const capacity = Math.max(this.length + count, this.units.length * 2);
    const { units, classes } = this;
    (this.units = new Uint16Array(capacity)).set(units);
    (this.classes = new Uint8Array(capacity)).set(classes);
  }

  /**
   * Copies `source` from `from` up to the first character that may be markup, and returns where it stopped.
   * Nearly every character passes through this loop alone. Room must have been reserved. `offset` is that of `source`.
   */
  copyPlain(source: string, from: number, to: number, offset: number): number {
    const { units, classes } = this;
    // Without a JIT, a local is cheaper to read than a module's constant.
    const table = SCAN_CLASS;
    const markup = MARKUP;
    let at = from;
    let unit = this.length;
    for (; at < to; at++, unit++) {
      const code = source.charCodeAt(at);
      if ((classes[unit] = table[code]) >= markup) break;
      units[unit] = code;
    }
    if (at > from) {
      this.noteOffset(offset + from);
      this.length = unit;
    }
    return at;
  }

  put(code: number, kind: number, offset: number): void {
    this.reserve(1);
    this.noteOffset(offset);
    this.units[this.length] = code;
    this.classes[this.length++] = kind;
  }

  /** Notes that the units written at these source offsets each stand for the whole of that markup. */
  noteSubstitution(start: number, end: number): void {
    this.substitutions.push(start, end);
  }

  /** Appends the text that stands for the markup between two source offsets. */
  substitute(text: string, start: number, end: number): void {
    this.noteSubstitution(start, end);
    for (let i = 0; i < text.length; i++)
      this.put(text.charCodeAt(i), CLASS_OF[text.charCodeAt(i)], Math.min(start + i, end - 1));
  }

  truncate(length: number): void {
    const { offsetPairs } = this;
    while (offsetPairs.length > 0 && offsetPairs[offsetPairs.length - 2] >= length) offsetPairs.length -= 2;
    this.length = length;
    this.lead =
      offsetPairs.length > 0
        ? offsetPairs[offsetPairs.length - 1] - offsetPairs[offsetPairs.length - 2]
        : -Infinity;
  }

  /** A copy with no spare room. */
  finish(): DisplayedText {
    const { length } = this;
    return {
      length,
      units: this.units.slice(0, length),
      classes: this.classes.slice(0, length),
      offsetPairs: new Int32Array(this.offsetPairs),
      substitutions: new Int32Array(this.substitutions),
    };
  }

  private noteOffset(offset: number): void {
    if (offset - this.length === this.lead) return;
    this.lead = offset - this.length;
    this.offsetPairs.push(this.length, offset);
  }
}
