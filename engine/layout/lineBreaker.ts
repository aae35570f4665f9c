import {
  CLASS_BITS,
  CLOSER,
  isSpace,
  JOINED,
  OPENER,
  PARAGRAPH_END,
  RUBY_REST,
  RUBY_START,
  STOP,
  isControl,
} from '../notation/charClasses';
import { FLUSH, type ParagraphFormat } from '../notation/section';
import { lastAtMost } from '../binarySearch';
import { allowsBreak } from './breakRules';
import { CELL, VARIES } from './metrics';
import { Ruler } from './ruler';

/** Beyond this a squeezed line looks worse than a stretched one. */
const MOST_SQUEEZE = 1.5 * CELL;
const UNFORMATTED: ParagraphFormat = { ...FLUSH, at: 0, raiseFrom: 0, centred: false };

/**
 * Finds where lines end. It needs only the unit at which a line starts, so the page index and the visible
 * page go through the same steps, and any page can be laid out alone.
 */
export class LineBreaker extends Ruler {
  /** The line last entered. Lengths are in ticks. */
  start = 0;
  continues = false;
  format = UNFORMATTED;
  indent = 0;
  /** The length that the line may take below its indent. */
  room = 0;
  /** The space kept under raised text. */
  raise = 0;
  /** The least room of any line in the paragraph, which every ruby group must fit. */
  private longestGroup = 0;
  private formatEnd = 0;
  private firstIndent = 0;
  private wrappedIndent = 0;

  get isRaised(): boolean {
    return this.format.raise !== null && this.start >= this.format.raiseFrom;
  }

  enter(start: number): void {
    if (start < this.format.at || start >= this.formatEnd) this.loadFormat(start);
    this.start = start;
    this.continues = start > 0 && !isControl(this.section.classes[start - 1] & CLASS_BITS);
    this.indent = this.continues ? this.wrappedIndent : this.firstIndent;
    this.room = this.metrics.geometry.charsPerLine * CELL - this.indent - (this.isRaised ? this.raise : 0);
  }

  /** Where the line after the one at `start` begins. */
  nextLine(start: number): number {
    if (this.section.kindAt(start) > PARAGRAPH_END) return start + 1;
    this.enter(start);
    let end = this.findEnd();
    const { raiseFrom } = this.format;
    const { classes } = this.section;
    if (start < raiseFrom && raiseFrom < end) {
      const tailFits = classes[end] === PARAGRAPH_END && this.lengthTo(end) <= this.room - this.raise;
      if (!tailFits) end = raiseFrom;
    }
    return classes[end] === PARAGRAPH_END ? end + 1 : end;
  }

  /** A unit's advance in this line, with any spreading by a reading that starts on it. */
  advanceInLine(unit: number): number {
    const byte = this.section.classes[unit];
    let advance = this.advance(unit) - this.flushTrim(unit);
    if (byte & RUBY_START) advance += this.spreadInLine(this.rubyAt(unit), false);
    return advance;
  }

  /** A wrapped line starts flush with an opening bracket. */
  flushTrim(unit: number): number {
    const isFlush =
      unit === this.start && this.continues && (this.section.classes[unit] & CLASS_BITS) === OPENER;
    return isFlush ? this.blankOf(unit) : 0;
  }

  spreadInLine(ruby: number, endsLine: boolean): number {
    return this.spread(ruby, this.section.rubies[3 * ruby] === this.start, endsLine, this.longestGroup);
  }

  /** How much of the line's last character may stand below the line: a blank, a space or a hanging stop. */
  spareAtEnd(end: number): number {
    const kind = this.section.classes[end - 1];
    if (kind === CLOSER) return this.blankOf(end - 1);
    return end - 1 > this.start && (kind === STOP || isSpace(kind)) ? this.advance(end - 1) : 0;
  }

  /** The blank that a unit can give up to a line that ends at `end`. */
  squeezable(unit: number, end: number): number {
    const byte = this.section.classes[unit];
    // The blank above a paragraph's opening bracket is its indent, which must match the others on the page.
    const isAtEdge = unit === end - 1 || (unit === this.start && byte === OPENER);
    return isAtEdge || byte > CLASS_BITS ? 0 : this.blankOf(unit);
  }

  private loadFormat(unit: number): void {
    const { formats } = this.section;
    const index = lastAtMost(formats.length, (i) => formats[i].at, unit);
    const format = (this.format = formats[index] ?? UNFORMATTED);
    this.formatEnd = formats[index + 1]?.at ?? Infinity;
    const { charsPerLine } = this.metrics.geometry;
    const capped = (cells: number): number => Math.min(cells, charsPerLine >> 1) * CELL;
    this.firstIndent = capped(format.first);
    this.wrappedIndent = capped(format.wrapped);
    const rest = charsPerLine * CELL - Math.max(this.firstIndent, this.wrappedIndent);
    this.raise = Math.min(capped(format.raise ?? 0), rest - CELL);
    this.longestGroup = rest - this.raise;
  }

  private lengthTo(end: number): number {
    let length = this.lostOverhang(end);
    for (let i = this.start; i < end; i++) length += this.advanceInLine(i);
    return length;
  }

  /** What a reading adds when its base ends the line and so has nothing below to overhang. */
  private lostOverhang(end: number): number {
    if (this.section.classes[end - 1] <= CLASS_BITS || end === this.start) return 0;
    const ruby = this.rubyAt(end - 1);
    if (this.section.rubies[3 * ruby] < this.start) return 0;
    return this.spreadInLine(ruby, true) - this.spreadInLine(ruby, false);
  }

  /** How far the line would run past its room if it ended at `end`, given the sum of its advances. */
  private excess(end: number, advances: number): number {
    return advances + this.lostOverhang(end) - this.spareAtEnd(end) - this.room;
  }

  private splitsRuby(unit: number): boolean {
    if (!(this.section.classes[unit] & RUBY_REST)) return false;
    return this.baseLength(this.rubyAt(unit), this.longestGroup) <= this.longestGroup;
  }

  private canBreak(unit: number): boolean {
    return allowsBreak(this.section, unit) && !this.splitsRuby(unit);
  }

  private findEnd(): number {
    const { classes } = this.section;
    const { fixedAdvances } = this.metrics;
    const { room } = this;
    let length = 0;
    let unit = this.start;
    for (; ; unit++) {
      let advance = fixedAdvances[classes[unit]];
      if (advance === VARIES) {
        if (classes[unit] === PARAGRAPH_END) break;
        advance = this.advanceInLine(unit);
      }
      if (length + advance > room) break;
      length += advance;
    }
    if (classes[unit] === PARAGRAPH_END && this.excess(unit, length) <= 0) return unit;
    return this.settleEnd(unit, length);
  }

  /** Chooses the end of a line that is full at `overflow`: hang, else squeeze, else push down. */
  private settleEnd(overflow: number, length: number): number {
    const { start, room } = this;
    let earlier = overflow;
    let earlierLength = length;
    while (earlier > start && !(this.canBreak(earlier) && this.excess(earlier, earlierLength) <= 0)) {
      earlierLength -= this.advanceInLine(--earlier);
    }
    if (earlier === overflow && length === room && !isSpace(this.section.classes[overflow])) return earlier;

    let later = overflow;
    let laterLength = length;
    if (this.section.classes[later] !== PARAGRAPH_END) {
      do laterLength += this.advanceInLine(later++);
      while (!this.canBreak(later) && laterLength - earlierLength <= room + MOST_SQUEEZE);
    }
    const shortfall = room - earlierLength;
    const excess = this.canBreak(later) ? this.excess(later, laterLength) : Infinity;
    const worthSqueezing = earlier === overflow && earlier > start ? shortfall : MOST_SQUEEZE;
    if (excess <= 0 || (excess <= Math.min(worthSqueezing, MOST_SQUEEZE) && excess <= this.slack(later)))
      return later;

    // What is too long for any line gives way here, rather than leave this line short.
    const fitsNoLine = laterLength - earlierLength > room + CELL && shortfall > MOST_SQUEEZE;
    return earlier > start && !fitsNoLine ? earlier : this.forcedEnd(overflow, length);
  }

  private slack(end: number): number {
    let slack = 0;
    const { classes } = this.section;
    for (let i = this.start; i < end; i++) if (classes[i] >= OPENER) slack += this.squeezable(i, end);
    return slack;
  }

  /** The last cell boundary that fits, whatever stands beside it. A line takes at least one cell. */
  private forcedEnd(overflow: number, length: number): number {
    const isInCell = (unit: number): boolean => (this.section.classes[unit] & CLASS_BITS) === JOINED;
    let end = overflow;
    let advances = length;
    while (end > this.start && (isInCell(end) || this.splitsRuby(end) || this.excess(end, advances) > 0)) {
      advances -= this.advanceInLine(--end);
    }
    if (end > this.start) return end;
    do end++;
    while (isInCell(end));
    return end;
  }
}
