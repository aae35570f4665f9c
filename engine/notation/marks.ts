import { offsetOfUnit } from './anchors';
import { JOINED } from './charClasses';
import type { Style } from './keywords';
import { nearestMatches } from './nearestMatches';
import type { TextBuffer } from './textBuffer';

const BLOCK_LINES = 200;
/** More open ranges than this in one layer are a slip, and would make the work grow with their square. */
const MOST_OPEN = 8;

/** A styled range, in source offsets, which stay true when empty lines are dropped from the buffer. */
export interface Mark {
  style: Style;
  start: number;
  end: number;
}

interface OpenMark extends Mark {
  isOpen: boolean;
  /** The last line on which a closer still counts. */
  lastLine: number;
  /** For an inline note: whether it added a （, and the unit of the ） that ends it unless a closer comes. */
  isBracketed: boolean;
  standInCloser: number;
}

interface PendingTarget {
  first: string | null;
  last: string;
  before: number;
  marks: Mark[];
}

/** Collects styled ranges in the order of their annotations, in which a later one wins. */
export class Marks {
  readonly all: Mark[] = [];
  private line = 0;
  private targets: PendingTarget[] = [];
  private openedOnLine: OpenMark[] = [];
  /** The marks that may still be open, by layer, oldest first. */
  private readonly stacks = new Map<Style['layer'], OpenMark[]>();
  private lastBlockLine = -1;

  constructor(private readonly buffer: TextBuffer) {}

  /** Whether a block may yet find its closer. */
  get isWaiting(): boolean {
    if (this.line > this.lastBlockLine) return false;
    return [...this.stacks.values()].some((stack) => this.dropExpired(stack).length > 0);
  }

  open(style: Style, offset: number, isBlock: boolean, followedByBracket = false): void {
    const { buffer } = this;
    const afterBracket = '（('.includes(String.fromCharCode(buffer.units[buffer.length - 1]));
    const isBracketed = style.layer === 'inlineNote' && !afterBracket && !followedByBracket;
    if (isBracketed) buffer.write('（', offset);
    const lastLine = this.line + (isBlock ? BLOCK_LINES : 0);
    const mark = {
      style,
      start: offset,
      end: offset,
      isOpen: true,
      lastLine,
      isBracketed,
      standInCloser: -1,
    };
    if (isBlock) this.lastBlockLine = lastLine;
    this.all.push(mark);
    this.openedOnLine.push(mark);
    const stack = this.stacks.get(style.layer) ?? [];
    this.stacks.set(style.layer, stack);
    if (stack.push(mark) <= MOST_OPEN) return;
    const oldest = stack.shift()!;
    if (oldest.end === oldest.start && !oldest.isBracketed)
      Object.assign(oldest, { end: offset, isOpen: false });
  }

  close(style: Style, offset: number): void {
    const stack = this.dropExpired(this.stacks.get(style.layer) ?? []);
    // Ranges of two kinds may cross, so the closer looks for its own kind before it takes the innermost.
    let index = stack.length - 1;
    for (let i = index; i >= 0; i--) {
      if (stack[i].style.value !== style.value || stack[i].lastLine < this.line) continue;
      index = i;
      break;
    }
    if (index < 0) return;
    const [mark] = stack.splice(index, 1);
    mark.end = offset;
    mark.isOpen = false;
    if (!mark.isBracketed) return;
    if (mark.standInCloser >= 0) {
      this.buffer.units[mark.standInCloser] = 0;
      this.buffer.classes[mark.standInCloser] = JOINED;
    }
    this.buffer.write('）', offset);
  }

  target(first: string | null, last: string, styles: Style[]): void {
    if (first === '' || last === '') return;
    const marks = styles.map((style) => ({ style, start: 0, end: 0 }));
    this.all.push(...marks);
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

  /** Ends what is still open with the line. A block is lengthened later if its closer comes in time. */
  endLine(offset: number): void {
    this.line++;
    if (this.openedOnLine.length === 0) return;
    let isClosed = false;
    for (const mark of this.openedOnLine) {
      if (!mark.isOpen) continue;
      mark.end = offset;
      if (!mark.isBracketed || isClosed) continue;
      isClosed = true;
      mark.standInCloser = this.buffer.length;
      this.buffer.write('）', offset);
    }
    this.openedOnLine = [];
  }

  private dropExpired(stack: OpenMark[]): OpenMark[] {
    while (stack.length > 0 && stack[stack.length - 1].lastLine < this.line) stack.pop();
    return stack;
  }
}
