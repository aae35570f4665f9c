import { isSideways, JOINED } from '../notation/charClasses';
import type { PageGeometry } from './geometry';

/** Lengths down a line are whole ticks, so that sums are exact and an interpreter adds them cheaply. */
export const CELL = 1200;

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
  private readonly sidewaysAdvances = new Map<number, number>();

  constructor(
    readonly geometry: PageGeometry,
    private readonly measure: MeasureSideways,
  ) {
    this.em = (CELL * geometry.bodySize) / geometry.cellPitch;
    this.blank = Math.round(this.em / 2);
    this.rubyEm = Math.round((CELL * geometry.rubySize) / geometry.cellPitch);
    this.boxPad = Math.round(this.em / 4);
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
    if (kind <= JOINED) return kind === JOINED ? 0 : this.rubyEm;
    return isSideways(kind)
      ? Math.round(Math.min(1, this.sideways(code) / this.em) * this.rubyEm)
      : this.rubyEm;
  }
}
