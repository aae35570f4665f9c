import type { RangeReader } from '../source/sourceFile';
import type { TextPart } from '../source/textPart';

/** Reads grow as a file system's read-ahead does: one page waits for little, and a whole work for few reads. */
const READ_AHEAD = { first: 8 * 1024, growth: 4, most: 128 * 1024 };

/** A part's bytes. Where it can be read by ranges, only the stretch being read is in memory. */
export class PartBytes {
  private whole: Promise<Uint8Array> | null = null;
  private held: { start: number; end: number; bytes: Uint8Array } | null = null;
  private ahead = READ_AHEAD.first;

  constructor(private readonly part: Pick<TextPart, 'read' | 'readRange'>) {}

  read: RangeReader = async (start, end, pacer) => {
    const { part } = this;
    if (!part.readRange) return (await (this.whole ??= part.read(pacer))).subarray(start, end);
    let { held } = this;
    if (!held || start < held.start || end > held.end) {
      const reach = Math.max(end, start + this.ahead);
      this.ahead = Math.min(this.ahead * READ_AHEAD.growth, READ_AHEAD.most);
      this.held = held = { start, end: reach, bytes: await part.readRange(start, reach, pacer) };
    }
    return held.bytes.subarray(start - held.start, end - held.start);
  };

  release(): void {
    this.whole = this.held = null;
  }
}
