import { PNG } from 'pngjs';

export type Colour = [red: number, green: number, blue: number];

export interface Area {
  left: number;
  top: number;
  /** Exclusive, as is `bottom`. */
  right: number;
  bottom: number;
}

/** How far from the paper's colour a pixel must be, summed over its channels, to count as ink. */
const INK_DISTANCE = 120;

const distance = (a: Colour, b: Colour) => a.reduce((sum, channel, i) => sum + Math.abs(channel - b[i]), 0);

/** A screenshot, read as ink on paper. The paper is the colour of the top left pixel. */
export class Ink {
  readonly paper: Colour;
  private readonly image: PNG;

  constructor(screenshot: Buffer) {
    this.image = PNG.sync.read(screenshot);
    this.paper = this.colourAt(0, 0);
  }

  colourAt(x: number, y: number): Colour {
    const at = (y * this.image.width + x) * 4;
    return [this.image.data[at], this.image.data[at + 1], this.image.data[at + 2]];
  }

  /** The smallest area that holds every pixel of ink, or of `colour`. Null when there is none. */
  bounds({ colour, from = 0, to = this.image.width }: { colour?: Colour; from?: number; to?: number } = {}) {
    let found: Area | null = null;
    for (let y = 0; y < this.image.height; y++) {
      for (let x = from; x < to; x++) {
        const here = this.colourAt(x, y);
        if (colour ? distance(here, colour) > 0 : distance(here, this.paper) < INK_DISTANCE) continue;
        found ??= { left: x, top: y, right: x, bottom: y };
        found = {
          left: Math.min(found.left, x),
          top: found.top,
          right: Math.max(found.right, x + 1),
          bottom: y + 1,
        };
      }
    }
    return found;
  }

  /** The upright bands of ink, from right to left as lines run. Bands under 4 pixels apart are one. */
  lines(): Area[] {
    const bands: { from: number; to: number }[] = [];
    for (let x = this.image.width - 1; x >= 0; x--) {
      if (!this.bounds({ from: x, to: x + 1 })) continue;
      const last = bands.at(-1);
      if (last && last.from - x <= 4) last.from = x;
      else bands.push({ from: x, to: x + 1 });
    }
    return bands.map((band) => this.bounds(band)!);
  }

  isSameAs(other: Ink): boolean {
    return this.image.data.equals(other.image.data);
  }
}

export const widthOf = ({ left, right }: Area) => right - left;
export const heightOf = ({ top, bottom }: Area) => bottom - top;
