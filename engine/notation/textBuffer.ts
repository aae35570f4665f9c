import { CLASS_OF } from './charClasses';

const MARKUP = 255;
const SCAN_CLASS = CLASS_OF.slice().fill(MARKUP, 0, 0x20).fill(MARKUP, 0x7f, 0xa0);
for (const character of '《》｜|［[※／〔<\ufeff\u200b\u200c\u200e\u200f\u2028\u2029\u2060\u00ad') {
  SCAN_CLASS[character.charCodeAt(0)] = MARKUP;
}

/** The displayed text as it grows, and where each unit came from. */
export class TextBuffer {
  units = new Uint16Array(0);
  classes = new Uint8Array(0);
  readonly anchors: number[] = [];
  readonly markups: number[] = [];
  length = 0;
  /** Source offset minus unit, at the end of the buffer. */
  private lead = -Infinity;

  get nextOffset(): number {
    return this.length + this.lead;
  }

  reserve(count: number): void {
    if (this.length + count <= this.units.length) return;
    const capacity = Math.max(this.length + count, this.units.length * 2);
    const { units, classes } = this;
    (this.units = new Uint16Array(capacity)).set(units);
    (this.classes = new Uint8Array(capacity)).set(classes);
  }

  /**
   * Copies `source` from `from` up to the first character that may be markup, and returns where it stopped.
   * Nearly every character passes through this loop alone. Room must have been reserved.
   */
  copyPlain(source: string, from: number, to: number, base: number): number {
    const { units, classes } = this;
    const table = SCAN_CLASS;
    const shift = this.length - from;
    let at = from;
    for (; at < to; at++) {
      const code = source.charCodeAt(at);
      const kind = table[code];
      if (kind === MARKUP) break;
      units[at + shift] = code;
      classes[at + shift] = kind;
    }
    if (at > from) {
      this.anchor(base + from);
      this.length = at + shift;
    }
    return at;
  }

  put(code: number, kind: number, offset: number): void {
    this.reserve(1);
    this.anchor(offset);
    this.units[this.length] = code;
    this.classes[this.length++] = kind;
  }

  /** Appends text that stands for the markup at `offset`, which is never shorter than it. */
  write(text: string, offset: number): void {
    for (let i = 0; i < text.length; i++)
      this.put(text.charCodeAt(i), CLASS_OF[text.charCodeAt(i)], offset + i);
  }

  /** Appends text that stands for the whole of the markup from `offset` to `end`. */
  substitute(text: string, offset: number, end: number): void {
    this.markups.push(offset, end);
    this.write(text, offset);
  }

  truncate(length: number): void {
    const { anchors } = this;
    while (anchors.length > 0 && anchors[anchors.length - 2] >= length) anchors.length -= 2;
    this.length = length;
    this.lead = anchors.length > 0 ? anchors[anchors.length - 1] - anchors[anchors.length - 2] : -Infinity;
  }

  private anchor(offset: number): void {
    if (offset - this.length === this.lead) return;
    this.lead = offset - this.length;
    this.anchors.push(this.length, offset);
  }
}
