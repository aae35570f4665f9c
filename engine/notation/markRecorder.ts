import { ofFamily, type Effect } from './effects';
import { nearestMatches } from './nearestMatches';
import { offsetOfUnit, unitAtOffset } from './offsetPairs';
import type { TextBuffer } from './textBuffer';

const BLOCK_LINES = 200;
/** More open ranges than this in one family are a slip, and would make the work grow with their square. */
const MOST_OPEN = 8;
/** A closer typed by hand may leave out its opener's 左に. */
const ON_LEFT: Partial<Record<Effect['family'], Effect['family']>> = {
  rightDots: 'leftDots',
  rightLine: 'leftLine',
};

/** An effect on a range. It is in source offsets, which stay true when empty lines are dropped from the text. */
export interface Mark {
  effect: Effect;
  form: 'target' | 'range' | 'block';
  /** For a range or a block, the offsets of its opener, and of its closer or the end of its line. */
  start: number;
  end: number;
  isClosed: boolean;
}

interface OpenMark extends Mark {
  /** The last line on which a closer still counts. */
  lastLine: number;
}

interface PendingTarget {
  first: string | null;
  last: string;
  /** The source offset of its annotation. */
  offset: number;
  marks: Mark[];
}

/** Pairs openers with closers, and finds quoted targets. */
export class MarkRecorder {
  /** In the order of their annotations. */
  readonly all: Mark[] = [];
  private line = 0;
  /** The source offset at which the line starts. */
  private lineStart = 0;
  private targets: PendingTarget[] = [];
  /** The marks that a closer may still end, oldest first. */
  private opened: OpenMark[] = [];

  constructor(private readonly buffer: TextBuffer) {}

  /** Whether a block may yet find its closer. */
  get isWaiting(): boolean {
    return this.opened.length > 0;
  }

  /** Marks a range whose ends are both known. */
  add(effect: Effect, start: number, end: number): Mark {
    const mark: Mark = { effect, form: 'target', start, end, isClosed: true };
    this.all.push(mark);
    return mark;
  }

  open(effect: Effect, offset: number, isBlock: boolean): void {
    const kin = ofFamily(this.opened, effect.family);
    if (kin.length >= MOST_OPEN) {
      const [oldest] = kin;
      if (oldest.end === oldest.start) oldest.end = offset;
      this.opened.splice(this.opened.indexOf(oldest), 1);
    }
    const mark: OpenMark = {
      effect,
      form: isBlock ? 'block' : 'range',
      start: offset,
      end: offset,
      isClosed: false,
      lastLine: this.line + (isBlock ? BLOCK_LINES : 0),
    };
    this.all.push(mark);
    this.opened.push(mark);
  }

  /** The mark that a closer means. Ranges of two kinds may cross, so its own kind comes before the innermost. */
  findOpen(closer: Effect): Mark | undefined {
    const kin = ofFamily(this.opened, closer.family).reverse();
    const family = ON_LEFT[closer.family];
    if (kin.length === 0 && family) return this.findOpen({ ...closer, family });
    return kin.find(({ effect }) => effect.value === closer.value) ?? kin[0];
  }

  /** Ends at `offset` all that the annotation at `opener` began. */
  close(opener: number, offset: number): void {
    if (this.opened.length === 0) return;
    for (const mark of this.opened) {
      if (mark.start !== opener) continue;
      mark.end = offset;
      mark.isClosed = true;
    }
    this.opened = this.opened.filter(({ isClosed }) => !isClosed);
  }

  target(first: string | null, last: string, effects: Effect[], offset: number): void {
    if (first === '' || last === '') return;
    const marks = effects.map((effect) => this.add(effect, 0, 0));
    this.targets.push({ first, last, offset, marks });
  }

  /** Ends with the line what it left open. A block is lengthened later if its closer comes in time. */
  endLine(offset: number): void {
    if (this.targets.length > 0) this.findTargets();
    this.line++;
    this.lineStart = offset + 1;
    if (this.opened.length === 0) return;
    for (const mark of this.opened) if (mark.end === mark.start) mark.end = offset;
    this.opened = this.opened.filter(({ lastLine }) => lastLine >= this.line);
  }

  private findTargets(): void {
    const { units, offsetPairs, length } = this.buffer;
    const { targets } = this;
    this.targets = [];
    const unitAt = (offset: number): number => unitAtOffset(offsetPairs, length, offset);
    const from = unitAt(this.lineStart);
    const lasts = nearestMatches(
      units,
      from,
      targets.map(({ last, offset }) => ({ text: last, before: unitAt(offset) })),
    );
    const firsts = nearestMatches(
      units,
      from,
      targets.map(({ first }, i) => ({ text: first ?? '', before: lasts[i]?.start ?? from })),
    );
    targets.forEach(({ marks }, i) => {
      const [first, last] = [firsts[i], lasts[i]];
      if (!first || !last) return;
      for (const mark of marks) {
        mark.start = offsetOfUnit(offsetPairs, first.start);
        mark.end = offsetOfUnit(offsetPairs, last.end - 1) + 1;
      }
    });
  }
}
