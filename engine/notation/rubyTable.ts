import { lastAtMost } from '../binarySearch';
import type { Ruby } from './content';

const ASIDE = 1;
const WRAPS = 2;
const NEAR_UNITS = 256;

/** A section's rubies, packed. As objects, those of a fully glossed work would outweigh its text. */
export class RubyTable {
  /** Triples of the base's start, its end, and the end of its text in `texts`. */
  private readonly bounds: Int32Array;
  private readonly flags: Uint8Array;
  private readonly texts: string;
  /** Kept so that the units of one base, asked for in turn, get the same object. */
  private recent: Ruby | null = null;
  private recentIndex = 0;

  constructor(rubies: Ruby[]) {
    const bounds = (this.bounds = new Int32Array(3 * rubies.length));
    const flags = (this.flags = new Uint8Array(rubies.length));
    const texts = new Array<string>(rubies.length);
    for (let i = 0, textEnd = 0; i < rubies.length; i++) {
      const { start, end, text, isAside, wraps } = rubies[i];
      bounds[3 * i] = start;
      bounds[3 * i + 1] = end;
      bounds[3 * i + 2] = textEnd += text.length;
      if (isAside || wraps) flags[i] = (isAside ? ASIDE : 0) | (wraps ? WRAPS : 0);
      texts[i] = text;
    }
    this.texts = texts.join('');
  }

  /** The ruby of a unit that is known to be in a base. */
  holding(unit: number): Ruby {
    const { recent } = this;
    if (recent && unit >= recent.start && unit < recent.end) return recent;
    return (this.recent = this.unpack(this.seek(unit)));
  }

  textLengthAt(unit: number): number {
    const at = 3 * this.seek(unit);
    return this.bounds[at + 2] - (at === 0 ? 0 : this.bounds[at - 1]);
  }

  touching(from: number, to: number): Ruby[] {
    const rubies = [];
    for (let i = this.firstEndingAfter(from); from < to && this.bounds[3 * i] < to; i++)
      rubies.push(this.unpack(i));
    return rubies;
  }

  /** Lines are mostly measured in order, so the ruby wanted is seldom far past the last one. */
  private seek(unit: number): number {
    const { bounds } = this;
    let index = this.recentIndex;
    const start = bounds[3 * index];
    if (unit < start || unit > start + NEAR_UNITS) index = this.firstEndingAfter(unit);
    while (bounds[3 * index + 1] <= unit) index++;
    return (this.recentIndex = index);
  }

  private firstEndingAfter(unit: number): number {
    return lastAtMost(this.flags.length, (i) => this.bounds[3 * i + 1], unit) + 1;
  }

  private unpack(index: number): Ruby {
    const { bounds } = this;
    const at = 3 * index;
    const flags = this.flags[index];
    return {
      start: bounds[at],
      end: bounds[at + 1],
      text: this.texts.slice(at === 0 ? 0 : bounds[at - 1], bounds[at + 2]),
      isAside: (flags & ASIDE) !== 0,
      wraps: (flags & WRAPS) !== 0,
    };
  }
}
