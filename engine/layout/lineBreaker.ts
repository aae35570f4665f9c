import {
  CLASS_BITS,
  IRREGULAR,
  isSpace,
  JOINED,
  KANA,
  OPENER,
  PARAGRAPH_END,
  RUBY_REST,
} from '../notation/charClasses';
import { allowsBreak } from './breakRules';
import { LineRuler } from './lineRuler';
import { CELL } from './metrics';
import { unevenUnitsAround, type UnevenUnits } from './unevenUnits';

/** Beyond this a squeezed line looks worse than a stretched one. */
const MOST_SQUEEZE = 1.5 * CELL;

/**
 * Finds where lines end. It needs only the unit at which a line starts, so the page index and the visible
 * page go through the same steps, and any page can be laid out alone.
 */
export class LineBreaker extends LineRuler {
  /** The list of uneven units that the last line used, and the index at which it stopped. The next line goes on there. */
  private uneven: UnevenUnits = { start: 0, end: 0, units: [], evenUpTo: [] };
  private unevenIndex = 0;

  /** Where the row after the line, picture or dividing rule at `start` begins. */
  nextLine(start: number): number {
    const { section } = this;
    const first = section.traitsAt(start);
    if ((first & CLASS_BITS) >= PARAGRAPH_END) return start + 1;
    this.enter(start);
    // An opening bracket may lose its blank at the start of a line, so it is measured here, not counted as a cell.
    let end =
      (first & ~RUBY_REST) === OPENER
        ? this.findEnd(start + 1, this.advanceInLine(start))
        : this.findEnd(start, 0);
    const { raiseFrom } = this.format;
    if (start < raiseFrom && raiseFrom < end) {
      const isWhole = section.kindAt(end) === PARAGRAPH_END;
      if (!isWhole || this.lengthTo(end) > this.room - this.bounds.raise) end = raiseFrom;
    }
    return section.kindAt(end) === PARAGRAPH_END ? end + 1 : end;
  }

  private lengthTo(end: number): number {
    let length = this.lostOverhang(end);
    for (let i = this.start; i < end; i++) length += this.advanceInLine(i);
    return length;
  }

  /** How far the line would run past its room if it ended at `end`, given the sum of its advances. */
  private excess(end: number, advances: number): number {
    if (this.section.traitsAt(end - 1) <= KANA) return advances - this.room;
    return advances + this.lostOverhang(end) - this.spareAtEnd(end) - this.room;
  }

  /** Ruby stays whole, and so does a warichu whose rows the text names, unless it fits no line. */
  private splitsGroup(unit: number): boolean {
    const traits = this.section.traitsAt(unit);
    if (!(traits & (RUBY_REST | IRREGULAR))) return false;
    if (this.splitsRuby(unit)) return true;
    const warichu = traits & IRREGULAR ? this.section.warichuAt(unit) : null;
    if (!warichu?.divide || warichu.start === unit || warichu.start < this.start) return false;
    return this.rowsOf(warichu, warichu.end).length <= this.bounds.leastRoom;
  }

  private canBreak(unit: number): boolean {
    return allowsBreak(this.section, unit) && !this.splitsGroup(unit);
  }

  /** Fills the line from `from` on, when `filled` ticks of it are taken, and returns where it ends. */
  private findEnd(from: number, filled: number): number {
    const { room, section } = this;
    const { rubyEm } = this.metrics;
    let unit = from;
    let length = filled;
    for (;;) {
      if (unit < this.uneven.start || unit >= this.uneven.end) {
        this.uneven = unevenUnitsAround(section, unit);
        this.unevenIndex = 0;
      }
      const { units, evenUpTo } = this.uneven;
      let i = this.unevenIndex;
      while (units[i] < unit) i++;
      while (i > 0 && units[i - 1] >= unit) i--;
      for (const count = units.length; i < count; i++) {
        const next = units[(this.unevenIndex = i)];
        if (length + (next - unit) * CELL > room) {
          const rest = (room - length) % CELL;
          return this.settleEnd(unit + (room - length - rest) / CELL, room - rest);
        }
        if (rubyEm <= evenUpTo[i]) continue;
        length += (next - unit) * CELL;
        if (section.traitsAt(next) === PARAGRAPH_END) {
          // Ruby cannot overhang a line's end, which adds at most one ruby character for each side. With that much
          // room, no exact check is needed.
          const surelyFits = length + 2 * rubyEm <= room;
          return surelyFits || this.excess(next, length) <= 0 ? next : this.settleEnd(next, length);
        }
        const advance = this.advanceInLine(next);
        if (length + advance > room) return this.settleEnd(next, length);
        length += advance;
        unit = next + 1;
      }
    }
  }

  /** Chooses the end of a line that is full at `overflow`: hang, else squeeze, else push down. */
  private settleEnd(overflow: number, length: number): number {
    const { start, room, section } = this;
    // Most lines are exactly full between two ordinary characters, where no rule can apply.
    if (length === room && section.traitsAt(overflow) <= KANA && section.traitsAt(overflow - 1) < JOINED) {
      return overflow;
    }
    let earlier = overflow;
    let earlierLength = length;
    while (earlier > start && !(this.canBreak(earlier) && this.excess(earlier, earlierLength) <= 0)) {
      earlierLength -= this.advanceInLine(--earlier);
    }
    if (earlier === overflow && length === room && !isSpace(section.kindAt(overflow))) return earlier;

    let later = overflow;
    let laterLength = length;
    if (section.kindAt(later) !== PARAGRAPH_END) {
      do laterLength += this.advanceInLine(later++);
      while (!this.canBreak(later) && laterLength - earlierLength <= room + MOST_SQUEEZE);
    }
    const shortfall = room - earlierLength;
    const excess = this.canBreak(later) ? this.excess(later, laterLength) : Infinity;
    const worthSqueezing = earlier === overflow && earlier > start ? shortfall : MOST_SQUEEZE;
    if (excess <= Math.min(worthSqueezing, MOST_SQUEEZE) && this.canSqueeze(excess, later)) return later;

    // What is too long for any line gives way here, rather than leave this line short.
    const fitsNoLine = laterLength - earlierLength > room + CELL && shortfall > MOST_SQUEEZE;
    return earlier > start && !fitsNoLine ? earlier : this.forcedEnd(overflow, length);
  }

  private canSqueeze(excess: number, end: number): boolean {
    let left = excess;
    for (let unit = this.start; left > 0 && (unit = this.section.skipPlain(unit, end)) < end; unit++) {
      left -= this.squeezable(unit, end);
    }
    return left <= 0;
  }

  /** The last cell boundary that fits, outside a group if there is one. A line takes at least one cell. */
  private forcedEnd(overflow: number, length: number): number {
    const { section, start } = this;
    let insideGroup = 0;
    for (let end = overflow, advances = length; end > start; advances -= this.advanceInLine(--end)) {
      if (section.kindAt(end) === JOINED || this.excess(end, advances) > 0) continue;
      if (!this.splitsGroup(end)) return end;
      insideGroup ||= end;
    }
    let end = insideGroup || start + 1;
    while (section.kindAt(end) === JOINED) end++;
    return end;
  }
}
