import { offsetOfUnit } from './anchors';
import type { Effect } from './effects';
import { nearestMatches } from './nearestMatches';
import type { TextBuffer } from './textBuffer';

const BLOCK_LINES = 200;
/** More open ranges than this in one family are a slip, and would make the work grow with their square. */
const MOST_OPEN = 8;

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
  /** The unit at which its annotation stands. */
  before: number;
  marks: Mark[];
}

/** Pairs openers with closers, and finds quoted targets. */
export class Marks {
  /** In the order of their annotations. */
  readonly all: Mark[] = [];
  private line = 0;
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
    const kin = this.openedLike(effect);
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
    const kin = this.openedLike(closer).reverse();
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

  target(first: string | null, last: string, effects: Effect[]): void {
    if (first === '' || last === '') return;
    const marks = effects.map((effect) => this.add(effect, 0, 0));
    this.targets.push({ first, last, before: this.buffer.length, marks });
  }

  /** Looks for the pending targets in the paragraph that starts at unit `from`. */
  findTargets(from: number): void {
    if (this.targets.length === 0) return;
    const { units, anchors } = this.buffer;
    const targets = this.targets;
    this.targets = [];
    const lasts = nearestMatches(
      units,
      from,
      targets.map(({ last, before }) => ({ text: last, before })),
    );
    const firsts = nearestMatches(
      units,
      from,
      targets.map(({ first }, i) => ({ text: first ?? '', before: Math.max(from, lasts[i]) })),
    );
    targets.forEach(({ last, marks }, i) => {
      if (lasts[i] < 0 || firsts[i] < 0) return;
      for (const mark of marks) {
        mark.start = offsetOfUnit(anchors, firsts[i]);
        mark.end = offsetOfUnit(anchors, lasts[i] + last.length - 1) + 1;
      }
    });
  }

  /** Ends with the line what it left open. A block is lengthened later if its closer comes in time. */
  endLine(offset: number): void {
    this.line++;
    if (this.opened.length === 0) return;
    for (const mark of this.opened) if (mark.end === mark.start) mark.end = offset;
    this.opened = this.opened.filter(({ lastLine }) => lastLine >= this.line);
  }

  private openedLike({ family }: Effect): OpenMark[] {
    return this.opened.filter(({ effect }) => effect.family === family);
  }
}
