import {
  CLASS_BITS,
  CLOSER,
  IN_RUBY,
  IRREGULAR,
  isSpace,
  OPENER,
  PARAGRAPH_END,
  RUBY_REST,
  RUBY_START,
  STOP,
} from '../notation/charClasses';
import type { Ruby, Side, Warichu } from '../notation/content';
import { allowsBreak } from './breakRules';
import { lineBoundsOf } from './lineBounds';
import { Ruler } from './ruler';
import { divideWarichu, type WarichuRows } from './warichu';

/** Measures the line last entered: the lengths, in ticks, that depend on where a line starts and ends. */
export class LineRuler extends Ruler {
  start = 0;
  continues = false;
  format = this.section.formatAt(0);
  bounds = lineBoundsOf(this.format, this.metrics.geometry.charsPerLine);
  /** The length that the line may take below its indent. */
  room = 0;
  private recentWarichu = { from: -1, rows: [] as WarichuRows[] };

  enter(start: number): void {
    const { section } = this;
    let { format, bounds } = this;
    if (start < format.start || start >= format.end) {
      format = this.format = section.formatAt(start);
      bounds = this.bounds = lineBoundsOf(format, this.metrics.geometry.charsPerLine);
    }
    this.start = start;
    const continues = (this.continues = section.kindAt(start - 1) < PARAGRAPH_END);
    const room = bounds.limit - (continues ? bounds.wrappedIndent : bounds.firstIndent);
    this.room = start < format.raiseFrom ? room : room - bounds.raise;
  }

  get indent(): number {
    return this.continues ? this.bounds.wrappedIndent : this.bounds.firstIndent;
  }

  get isRaised(): boolean {
    return this.format.raise !== null && this.start >= this.format.raiseFrom;
  }

  /** What a unit adds to this line. The first unit of a base carries all the spread that its ruby causes. */
  advanceInLine(unit: number): number {
    const { section } = this;
    const traits = section.traitsAt(unit);
    const warichu = traits & IRREGULAR ? section.warichuAt(unit) : null;
    if (warichu) return this.rowsOf(warichu, unit + 1).length - this.rowsOf(warichu, unit).length;
    let advance = this.length(unit, traits);
    if (unit === this.start) advance -= this.flushTrim();
    if (traits & RUBY_START) advance += this.spreadInLine('right', section.rubyAt(unit)!, false);
    const left = traits & IRREGULAR ? section.leftRubyAt(unit) : null;
    return left?.start === unit ? advance + this.spreadInLine('left', left, false) : advance;
  }

  /** The rows of this line's part of a warichu, if that part ends at `end`. */
  rowsOf(warichu: Warichu, end: number): WarichuRows {
    const from = Math.max(warichu.start, this.start);
    if (this.recentWarichu.from !== from) {
      const canBreak = (unit: number): boolean => allowsBreak(this.section, unit) && !this.splitsRuby(unit);
      this.recentWarichu = { from, rows: divideWarichu(this, warichu, from, canBreak) };
    }
    return this.recentWarichu.rows[end - from];
  }

  /** A wrapped line starts flush with an opening bracket. */
  flushTrim(): number {
    return this.continues && this.section.kindAt(this.start) === OPENER ? this.blankOf(this.start) : 0;
  }

  /** A base with ruby on both sides is spread once, for the longer. */
  spreadInLine(side: Side, ruby: Ruby, endsLine: boolean): number {
    const spread = this.spread(side, ruby, ruby.start === this.start, endsLine, this.bounds.leastRoom);
    const right = side === 'left' ? this.section.rubyAt(ruby.start) : null;
    if (right?.start !== ruby.start || right.end !== ruby.end) return spread;
    return Math.max(0, spread - this.spreadInLine('right', right, endsLine));
  }

  /** What ruby adds when its base ends the line, and so has nothing below to overhang. */
  lostOverhang(end: number): number {
    const { section } = this;
    if (section.traitsAt(end - 1) <= CLASS_BITS || end === this.start) return 0;
    return this.lostBy('right', section.rubyAt(end - 1)) + this.lostBy('left', section.leftRubyAt(end - 1));
  }

  /** How much of the line's last character may stand below the line: a blank, a space or a hanging stop. */
  spareAtEnd(end: number): number {
    const last = end - 1;
    const kind = this.section.kindAt(last);
    const canHang = last > this.start && (kind === STOP || isSpace(kind));
    if ((!canHang && kind !== CLOSER) || !this.isBare(last)) return 0;
    // The bottom margin has no room for a stop that is larger than the body text.
    const staysInLine = kind === CLOSER || (kind === STOP && this.section.scaleAt(last) > 1);
    return staysInLine ? this.blankOf(last) : this.advance(last);
  }

  /** The blank that a unit can give up to a line that ends at `end`. */
  squeezable(unit: number, end: number): number {
    // The blank above a paragraph's opening bracket is its indent, which must match the others on the page.
    const isAtEdge = unit === end - 1 || (unit === this.start && this.section.kindAt(unit) === OPENER);
    const blank = isAtEdge ? 0 : this.blankOf(unit);
    return blank > 0 && this.isBare(unit) ? blank : 0;
  }

  /** Whether a line or a row that ended before `unit` would part a ruby that could have stayed whole. */
  protected splitsRuby(unit: number): boolean {
    const { section } = this;
    const traits = section.traitsAt(unit);
    if (traits & RUBY_REST && this.holdsTogether(section.rubyAt(unit)!, unit)) return true;
    const left = traits & IRREGULAR ? section.leftRubyAt(unit) : null;
    return left !== null && left.start < unit && this.holdsTogether(left, unit);
  }

  private lostBy(side: Side, ruby: Ruby | null): number {
    if (!ruby || ruby.start < this.start) return 0;
    const atEnd = this.spreadInLine(side, ruby, true);
    return atEnd === 0 && side === 'right' ? 0 : atEnd - this.spreadInLine(side, ruby, false);
  }

  /** A base that wraps keeps together only as much of its start as its ruby needs. */
  private holdsTogether(ruby: Ruby, unit: number): boolean {
    const { leastRoom } = this.bounds;
    if (!ruby.wraps) return this.lengthBetween(ruby.start, ruby.end, leastRoom) <= leastRoom;
    const needed = Math.min(ruby.text.length * this.metrics.rubyEm, leastRoom);
    return this.lengthBetween(ruby.start, unit, needed) < needed;
  }

  /** Whether nothing is set beside, below or round a unit, so that it can be shortened or left hanging. */
  private isBare(unit: number): boolean {
    const { section } = this;
    const traits = section.traitsAt(unit);
    if (traits & IN_RUBY) return false;
    if (!(traits & IRREGULAR)) return true;
    return !section.leftRubyAt(unit) && !section.warichuAt(unit) && this.length(unit) === this.advance(unit);
  }
}
