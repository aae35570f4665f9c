import type { Pacer } from '../pacing';
import type { TextPart } from '../source/textPart';

const LARGE_BYTES = 1024 * 1024;
/** The opening, and the sections under a page and its neighbours. Reading on from there is quicker in one piece. */
const MOST_RANGES = 5;

/** Some of a file's bytes, from `start` on. */
export interface ByteWindow {
  bytes: Uint8Array;
  start: number;
  reachesEnd: boolean;
}

/** A part's bytes. The first few ranges of a large stored file are read alone, so reopening it takes no longer. */
export class PartBytes {
  private loading: Promise<Uint8Array> | null = null;
  private rangesRead = 0;

  constructor(
    private readonly part: TextPart,
    private readonly pacer: Pacer,
  ) {}

  async whole(): Promise<ByteWindow> {
    return { bytes: await (this.loading ??= this.part.read(this.pacer)), start: 0, reachesEnd: true };
  }

  /** A window that holds at least this range. */
  async covering(start: number, end: number): Promise<ByteWindow> {
    const { readRange, size } = this.part;
    const isWorthIt = !this.loading && size >= LARGE_BYTES && this.rangesRead++ < MOST_RANGES;
    return readRange && isWorthIt
      ? { bytes: await readRange(start, end), start, reachesEnd: end >= size }
      : this.whole();
  }

  release(): void {
    this.loading = null;
  }
}
