import {
  CLASS_BITS,
  CLASS_OF,
  CLOSER,
  DASH,
  IN_RUBY,
  isPunctuation,
  isSideways,
  JOINED,
  KANA,
  LEADER,
  MIDDLE_DOT,
  OPENER,
  STOP,
  TRAILING_KANA,
  WIDE_SPACE,
} from '../notation/charClasses';
import type { Section } from '../notation/section';
import { lastAtMost } from '../binarySearch';
import { CELL, type Metrics } from './metrics';

const UNDER_OVERHANG = new Set([
  KANA,
  TRAILING_KANA,
  MIDDLE_DOT,
  WIDE_SPACE,
  DASH,
  LEADER,
  OPENER,
  CLOSER,
  STOP,
]);

/** The natural lengths of a section's characters and readings, in ticks. */
export class Ruler {
  /** The ruby last asked for. Lines are mostly measured in order, so the next is usually its neighbour. */
  private recentRuby = 0;

  constructor(
    readonly section: Section,
    readonly metrics: Metrics,
  ) {}

  /** A unit's own advance, in a line where it is not the first. */
  advance(unit: number): number {
    const kind = this.section.classes[unit] & CLASS_BITS;
    if (kind < JOINED) return CELL;
    if (isPunctuation(kind)) return this.sharesBlank(unit, kind) ? CELL - this.metrics.blank : CELL;
    return isSideways(kind) ? this.metrics.sideways(this.section.units[unit]) : 0;
  }

  /** The blank that a bracket, comma or stop still has, and could give up. */
  blankOf(unit: number): number {
    const kind = this.section.classes[unit] & CLASS_BITS;
    return isPunctuation(kind) && !this.sharesBlank(unit, kind) ? this.metrics.blank : 0;
  }

  /** The ruby whose base holds `unit`. */
  rubyAt(unit: number): number {
    const { rubies } = this.section;
    let at = 3 * this.recentRuby;
    if (unit >= rubies[at + 1]) at += 3;
    const isNear = unit >= rubies[at] && unit < rubies[at + 1];
    return (this.recentRuby = isNear ? at / 3 : lastAtMost(rubies.length / 3, (i) => rubies[3 * i], unit));
  }

  /** Stops counting once it is past `enough`. */
  baseLength(ruby: number, enough: number): number {
    const { rubies } = this.section;
    let length = 0;
    for (let i = rubies[3 * ruby], end = rubies[3 * ruby + 1]; i < end && length <= enough; i++) {
      length += this.advance(i);
    }
    return length;
  }

  /** How far a long reading may reach over the unit just outside its base. `step` points away from the base. */
  overhang(neighbour: number, step: 1 | -1): number {
    const { classes } = this.section;
    // A neighbour with a reading of its own carries a flag, and so is not in the set.
    if (!UNDER_OVERHANG.has(classes[neighbour])) return 0;
    const { rubyEm } = this.metrics;
    const room = this.advance(neighbour);
    const isShared = (classes[neighbour + step] & IN_RUBY) !== 0;
    return Math.min(rubyEm, isShared ? Math.max(0, (room - (rubyEm >> 1)) >> 1) : room);
  }

  /**
   * How much a reading lengthens its base (JLReq 3.3.8). It cannot overhang an end of the line, and a group
   * is never made longer than `longest`.
   */
  spread(ruby: number, startsLine: boolean, endsLine: boolean, longest: number): number {
    const { rubies, readings } = this.section;
    const start = rubies[3 * ruby];
    const end = rubies[3 * ruby + 1];
    const readingStart = ruby === 0 ? 0 : rubies[3 * ruby - 1];
    const readingEnd = rubies[3 * ruby + 2];
    const base = this.baseLength(ruby, longest);
    if ((readingEnd - readingStart) * this.metrics.rubyEm <= base || base >= longest) return 0;

    let reading = 0;
    for (let i = readingStart; i < readingEnd; i++) {
      const code = readings.charCodeAt(i);
      reading += this.metrics.inReading(code, CLASS_OF[code]);
    }
    const before = startsLine ? 0 : this.overhang(start - 1, -1);
    const after = endsLine ? 0 : this.overhang(end, 1);
    return Math.max(0, Math.min(reading - before - after, longest) - base);
  }

  /** Adjacent punctuation shares one blank (JLReq 3.1.4). */
  private sharesBlank(unit: number, kind: number): boolean {
    const neighbour = this.section.classes[kind === OPENER ? unit - 1 : unit + 1] & CLASS_BITS;
    return neighbour === MIDDLE_DOT || (kind === OPENER ? neighbour === OPENER : isPunctuation(neighbour));
  }
}
