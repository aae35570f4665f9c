import { IRREGULAR, isSpace, JOINED, PARAGRAPH_END } from '../notation/charClasses';
import type { Gauge } from '../notation/section';
import { allowsBreak } from './breakRules';
import { LineRuler } from './lineRuler';
import { CELL } from './metrics';

/** Beyond this a squeezed line looks worse than a stretched one. */
const MOST_SQUEEZE = 1.5 * CELL;

/**
 * Finds where lines end. It needs only the unit at which a line starts, so the page index and the visible
 * page go through the same steps, and any page can be laid out alone.
 */
export class LineBreaker extends LineRuler implements Gauge {
  readonly fixedAdvances = this.metrics.fixedAdvances;
  fitted = 0;

  /** Where the row after the line, picture or dividing rule at `start` begins. */
  nextLine(start: number): number {
    const { section } = this;
    if (section.kindAt(start) >= PARAGRAPH_END) return start + 1;
    this.enter(start);
    let end = this.findEnd();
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
    return advances + this.lostOverhang(end) - this.spareAtEnd(end) - this.room;
  }

  /** Ruby stays whole, and so does a warichu whose rows the text names, unless it fits no line. */
  private splitsGroup(unit: number): boolean {
    if (this.splitsRuby(unit)) return true;
    const warichu = this.section.traitsAt(unit) & IRREGULAR ? this.section.warichuAt(unit) : null;
    if (!warichu?.divide || warichu.start === unit || warichu.start < this.start) return false;
    return this.rowsOf(warichu, warichu.end).length <= this.bounds.leastRoom;
  }

  private canBreak(unit: number): boolean {
    return allowsBreak(this.section, unit) && !this.splitsGroup(unit);
  }

  private findEnd(): number {
    const overflow = this.section.fit(this.start, this);
    const endsParagraph = this.section.kindAt(overflow) === PARAGRAPH_END;
    if (endsParagraph && this.excess(overflow, this.fitted) <= 0) return overflow;
    return this.settleEnd(overflow, this.fitted);
  }

  /** Chooses the end of a line that is full at `overflow`: hang, else squeeze, else push down. */
  private settleEnd(overflow: number, length: number): number {
    const { start, room, section } = this;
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
    for (let unit = this.start; unit < end && left > 0; unit++) left -= this.squeezable(unit, end);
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
