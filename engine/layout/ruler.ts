import {
  CLASS_BITS,
  CLASS_OF,
  CLOSER,
  DASH,
  IN_RUBY,
  IRREGULAR,
  isPunctuation,
  isSideways,
  JOINED,
  KANA,
  LEADER,
  MIDDLE_DOT,
  OPENER,
  STOP,
  TRAILING_KANA,
  voices,
  WIDE_SPACE,
} from '../notation/charClasses';
import type { Ruby, Side } from '../notation/content';
import type { Section } from '../notation/section';
import { sharesBlank } from './breakRules';
import { lettersOf } from './letters';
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

/** The natural lengths of a section's characters and ruby, in ticks, whichever line they fall on. */
export class Ruler {
  constructor(
    readonly section: Section,
    readonly metrics: Metrics,
  ) {}

  /** The advance of a unit's own glyph. */
  advance(unit: number, traits = this.section.traitsAt(unit)): number {
    const kind = traits & CLASS_BITS;
    let advance = 0;
    if (kind < JOINED) advance = CELL;
    else if (isPunctuation(kind))
      advance = sharesBlank(this.section, unit, kind) ? CELL - this.metrics.blank : CELL;
    else if (isSideways(kind)) advance = this.metrics.sideways(this.section.codeAt(unit));
    return traits & IRREGULAR ? this.scaled(advance, unit) : advance;
  }

  /** A unit's advance, with the kanbun marks below it and the ends of a box round it. */
  length(unit: number, traits = this.section.traitsAt(unit)): number {
    if ((traits & ~IN_RUBY) < JOINED) return CELL;
    const advance = this.advance(unit, traits);
    if (!(traits & IRREGULAR)) return advance;
    return this.boxPadBefore(unit) + advance + this.kanbunLength(unit) + this.boxPadAfter(unit);
  }

  /** The length of a range of units. It stops counting once it is past `enough`. */
  lengthBetween(from: number, to: number, enough: number): number {
    let length = 0;
    for (let unit = from; unit < to && length <= enough; unit++) length += this.length(unit);
    return length;
  }

  /** The blank that a bracket, comma or stop still has, and could give up. */
  blankOf(unit: number): number {
    const traits = this.section.traitsAt(unit);
    const kind = traits & CLASS_BITS;
    if (!isPunctuation(kind) || sharesBlank(this.section, unit, kind)) return 0;
    return traits & IRREGULAR ? this.scaled(this.metrics.blank, unit) : this.metrics.blank;
  }

  kanbunLength(unit: number): number {
    const kanbun = this.section.kanbunAt(unit);
    if (!kanbun) return 0;
    const count = Math.max(lettersOf(kanbun.okurigana).length, lettersOf(kanbun.kaeriten).length);
    return this.scaled((count * this.metrics.em) / 2, unit);
  }

  boxPadBefore(unit: number): number {
    return this.section.inlineBoxAt(unit)?.start === unit ? this.metrics.boxPad : 0;
  }

  boxPadAfter(unit: number): number {
    return this.section.inlineBoxAt(unit)?.end === unit + 1 ? this.metrics.boxPad : 0;
  }

  /** Ruby is smaller on smaller text, and never larger than the ruby size. */
  rubyScale({ start }: Ruby): number {
    return this.section.traitsAt(start) & IRREGULAR ? Math.min(1, this.section.scaleAt(start)) : 1;
  }

  /** The length of a ruby's text, set solid. */
  rubyLength(ruby: Ruby): number {
    let length = 0;
    for (let i = 0; i < ruby.text.length; i++) {
      const code = ruby.text.charCodeAt(i);
      const kind = CLASS_OF[code];
      if (kind === KANA || !voices(code, ruby.text.charCodeAt(i - 1)))
        length += this.metrics.inRuby(code, kind);
    }
    return Math.ceil(length * this.rubyScale(ruby));
  }

  /**
   * How far long ruby may reach over the unit just outside its base. `step` points away from the base, and
   * `advance` is the unit's in a line that has been justified.
   */
  overhang(side: Side, neighbour: number, step: 1 | -1, advance?: number): number {
    const traits = this.section.traitsAt(neighbour);
    if (!UNDER_OVERHANG.has(traits & CLASS_BITS) || this.hasRuby(side, neighbour)) return 0;
    if (traits & IRREGULAR && this.section.warichuAt(neighbour)) return 0;
    const { rubyEm } = this.metrics;
    const room = advance ?? this.advance(neighbour, traits);
    const isShared = this.hasRuby(side, neighbour + step);
    return Math.min(rubyEm, isShared ? Math.max(0, (room - (rubyEm >> 1)) >> 1) : room);
  }

  /**
   * How much a ruby lengthens its base (JLReq 3.3.8). It cannot overhang an end of the line, and a base is
   * never made longer than `longest`.
   */
  spread(side: Side, ruby: Ruby, startsLine: boolean, endsLine: boolean, longest: number): number {
    const { start, end } = ruby;
    const base = this.lengthBetween(start, end, longest);
    const atMost = ruby.text.length * this.metrics.rubyEm;
    if (atMost <= base || base >= longest || ruby.wraps) return 0;
    const after = endsLine ? 0 : this.overhang(side, end, 1);
    if (atMost <= base + after || this.section.warichuAt(start)) return 0;
    const before = startsLine ? 0 : this.overhang(side, start - 1, -1);
    return Math.max(0, Math.min(this.rubyLength(ruby) - before - after, longest) - base);
  }

  private hasRuby(side: Side, unit: number): boolean {
    const { section } = this;
    return side === 'right' ? (section.traitsAt(unit) & IN_RUBY) !== 0 : section.leftRubyAt(unit) !== null;
  }

  private scaled(length: number, unit: number): number {
    return Math.round(length * this.section.scaleAt(unit));
  }
}
