import type { RangeReader } from '../source/sourceFile';
import type { TextPart } from '../source/textPart';

const READ_AHEAD = { first: 8 * 1024, growth: 4, most: 128 * 1024 };

interface HeldRange {
  start: number;
  end: number;
  bytes: Uint8Array;
}

/** Reads grow while they follow one another, so a page waits for a small one and a whole work takes few. */
function readAhead(last: HeldRange | null, start: number): number {
  if (!last || start < last.start || start > last.end) return READ_AHEAD.first;
  return Math.min(last.bytes.length * READ_AHEAD.growth, READ_AHEAD.most);
}

/** A part's bytes. Where it can be read by ranges, only the stretch being read is in memory. */
export class PartBytes {
  private whole: Promise<Uint8Array> | null = null;
  private held: HeldRange | null = null;

  constructor(private readonly part: Pick<TextPart, 'read' | 'readRange'>) {}

  read: RangeReader = async (start, end, pacer) => {
    const { part } = this;
    if (!part.readRange) return (await (this.whole ??= part.read(pacer))).subarray(start, end);
    let { held } = this;
    if (!held || start < held.start || end > held.end) {
      const reach = Math.max(end, start + readAhead(held, start));
      this.held = held = { start, end: reach, bytes: await part.readRange(start, reach, pacer) };
    }
    return held.bytes.subarray(start - held.start, end - held.start);
  };

  release(): void {
    this.whole = this.held = null;
  }
}
