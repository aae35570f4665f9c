import type { Blocks } from './blocks';
import type { NotationContext } from './context';
import { ofFamily } from './effects';
import { Scanner, type Corrections } from './scanner';
import type { Section } from './section';
import type { SectionWriter } from './sectionWriter';
import { missingBrackets } from './warichu';

/** Past this many source characters a section ends even after a picture, or a text full of them would be one section. */
const LONGEST_KEPT_TOGETHER = 32 * 1024;

/** All that a section needs to know of those before it. It survives JSON, and only the parser looks inside. */
export interface ParserState {
  readonly blocks?: Blocks;
  readonly opensFile?: boolean;
}

export const FILE_START: ParserState = { opensFile: true };

/** Only its closer shows that a warichu is long enough to need brackets, or that a running head is to be hidden. */
function correctionsFor({ buffer, marks }: SectionWriter): Corrections | null {
  const brackets = missingBrackets(buffer, marks.all);
  const hidden = ofFamily(marks.all, 'runningHead').filter(({ isClosed }) => isClosed);
  if (brackets.size + hidden.length === 0) return null;
  return { brackets, skips: new Map(hidden.map(({ start, end }) => [start, end])) };
}

/** Turns annotated text, fed in whole lines, into one section. */
export class SectionParser {
  private readonly scanner: Scanner;
  private readonly fed: { lines: string; offset: number }[] = [];
  private fedLength = 0;

  constructor(
    private readonly context: NotationContext,
    private readonly startState: ParserState,
  ) {
    this.scanner = new Scanner(context, startState);
  }

  /** Whether the section may end here, because no later line can change it. */
  get isSettled(): boolean {
    const { paragraphs, marks } = this.scanner.writer;
    const wantsNextLine = paragraphs.wantsNextLine && this.fedLength < LONGEST_KEPT_TOGETHER;
    return paragraphs.isSettled && !marks.isWaiting && !wantsNextLine;
  }

  /** What the next section starts from. */
  get state(): ParserState {
    const { blocks } = this.scanner.writer.paragraphs;
    return blocks.indent || blocks.raise ? { blocks } : {};
  }

  feed(lines: string, offset: number): void {
    this.fed.push({ lines, offset });
    this.fedLength += lines.length;
    this.scanner.feed(lines, offset);
  }

  /** Reads a bounded amount of what was fed. False once it is all read. */
  step(): boolean {
    return this.scanner.step();
  }

  finish(endsFile: boolean): Section {
    let writer = this.scanner.finish();
    const corrections = correctionsFor(writer);
    if (corrections) {
      const scanner = new Scanner(this.context, { ...this.startState, corrections });
      for (const { lines, offset } of this.fed) scanner.scan(lines, offset);
      writer = scanner.finish();
    }
    if (endsFile) writer.paragraphs.endFile();
    return writer.finish();
  }
}

/** Parses a few lines at once, on their own. */
export function parseLines(text: string, context: NotationContext): Section {
  const parser = new SectionParser(context, FILE_START);
  parser.feed(text, 0);
  while (parser.step());
  return parser.finish(false);
}
