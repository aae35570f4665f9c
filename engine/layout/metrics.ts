import {
  BLANK_PAGE,
  CLASS_BITS,
  IRREGULAR,
  isControl,
  isPunctuation,
  isSideways,
  JOINED,
  RUBY_START,
} from '../notation/charClasses';
import type { PageGeometry } from './geometry';

/** Lengths down a line are whole ticks, so that sums are exact and an interpreter adds them cheaply. */
export const CELL = 1200;

/** In `fixedAdvances`, a unit whose advance depends on its code or its neighbours. */
export const VARIES = -1;

/** The width in em of a sideways character in the reading font. */
export type MeasureSideways = (code: number) => number;

/** One page shape and font, in ticks. */
export class Metrics {
  readonly em: number;
  /** The blank half of a bracket, comma or stop. */
  readonly blank: number;
  readonly rubyEm: number;
  /** What a box adds to the line at each of its ends. */
  readonly boxPad: number;
  /** By a unit's class and flags. */
  readonly fixedAdvances = new Int32Array(256);
  private readonly sidewaysAdvances = new Map<number, number>();

  constructor(
    readonly geometry: PageGeometry,
    private readonly measure: MeasureSideways,
  ) {
    this.em = (CELL * geometry.bodySize) / geometry.cellPitch;
    this.blank = Math.round(this.em / 2);
    this.rubyEm = Math.round((CELL * geometry.rubySize) / geometry.cellPitch);
    this.boxPad = Math.round(this.em / 4);
    for (let byte = 0; byte < 256; byte++) {
      const kind = byte & CLASS_BITS;
      if (kind > BLANK_PAGE) continue;
      const varies =
        byte & (RUBY_START | IRREGULAR) || isPunctuation(kind) || isSideways(kind) || isControl(kind);
      this.fixedAdvances[byte] = varies ? VARIES : kind === JOINED ? 0 : CELL;
    }
  }

  /** A full-width symbol keeps to the grid. Anything narrower lies at its own width. */
  sideways(code: number): number {
    let advance = this.sidewaysAdvances.get(code);
    if (advance === undefined) {
      const width = this.measure(code);
      advance = code >= 0x2000 && width > 0.99 ? CELL : Math.round(width * this.em);
      this.sidewaysAdvances.set(code, advance);
    }
    return advance;
  }

  /** The advance of a character of ruby. */
  inRuby(code: number, kind: number): number {
    if (kind === JOINED) return 0;
    return isSideways(kind)
      ? Math.round(Math.min(1, this.sideways(code) / this.em) * this.rubyEm)
      : this.rubyEm;
  }
}
