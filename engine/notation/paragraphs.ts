import { FLUSH, indentationOf, type Blocks, type Indentation } from './blocks';
import { BLANK_PAGE, isSpace, PAGE_BREAK, PARAGRAPH_END, SHEET_BREAK, SPACE } from './charClasses';
import type { ParagraphFormat } from './content';
import type { BreakKind } from './keywords';
import { CONTROL, type TextBuffer } from './textBuffer';

const UNFORMATTED: ParagraphFormat = {
  ...FLUSH,
  start: 0,
  end: 0,
  raiseFrom: 0,
  centred: false,
  longest: null,
};

/** Cuts the text into paragraphs, gives each its format, and decides which empty lines and breaks count. */
export class Paragraphs {
  /** The first unit of the paragraph being written. */
  start = 0;
  /** Whether the section should take in the next line with text, which may be a picture's caption. */
  wantsNextLine = false;
  private lineKeepsWithNext = false;
  private readonly formats: ParagraphFormat[] = [{ ...UNFORMATTED }];
  /** How far the paragraph is known to hold only spaces. */
  private spacesEnd = 0;
  /** The end of the last paragraph with something in it. After it come only breaks, then empty lines. */
  private contentEnd = 0;
  private breaksEnd = 0;
  private emptyLines = 0;
  private emptyLineOffset = 0;
  private lineHasAnnotation = false;
  /** What the blocks in force ask for, and that with the line's own annotations on top. */
  private block: Indentation;
  private indentation: Indentation;
  private raiseFrom = 0;
  private centred = false;

  constructor(
    private readonly buffer: TextBuffer,
    public blocks: Blocks,
    private readonly opensFile: boolean,
  ) {
    this.indentation = this.block = indentationOf(blocks);
  }

  /** Whether nothing that follows can change what has been written. */
  get isSettled(): boolean {
    return this.contentEnd > 0 && this.contentEnd === this.buffer.length && !this.centred;
  }

  private get isBlank(): boolean {
    const { classes, length } = this.buffer;
    while (this.spacesEnd < length && isSpace(classes[this.spacesEnd])) this.spacesEnd++;
    return this.spacesEnd === length;
  }

  noteAnnotation(): void {
    this.lineHasAnnotation = true;
  }

  /** Spaces that carry a reading are content, even if they were passed over as blank. */
  keepFrom(unit: number): void {
    if (unit < this.spacesEnd) this.spacesEnd = unit;
  }

  centre(): void {
    this.centred = true;
  }

  keepWithNextLine(): void {
    this.wantsNextLine = this.lineKeepsWithNext = true;
  }

  setBlocks(blocks: Blocks): void {
    this.blocks = blocks;
    this.block = indentationOf(blocks);
    if (this.isBlank) this.indentation = this.block;
  }

  indentLine(amounts: Partial<Indentation>): void {
    const wrapped = amounts.first ?? this.indentation.wrapped;
    this.indentation = { ...this.indentation, wrapped, ...amounts };
    if (amounts.raise !== undefined) this.raiseFrom = this.isBlank ? 0 : this.buffer.length;
  }

  endLine(offset: number): void {
    if (this.lineHasAnnotation || !this.isBlank) this.endParagraph(offset);
    else {
      this.emptyLines++;
      this.emptyLineOffset = offset;
      this.buffer.put(CONTROL, PARAGRAPH_END, offset);
      this.begin();
    }
    this.lineHasAnnotation = this.lineKeepsWithNext = false;
    this.indentation = this.block;
  }

  /** Adds a picture or a divider, which stands between paragraphs. */
  addRow(kind: number, offset: number): void {
    this.endParagraph(offset);
    this.recordFormat();
    this.buffer.put(CONTROL, kind, offset + 1);
    this.endContent();
  }

  addBreak(kind: BreakKind, offset: number): void {
    const { buffer } = this;
    this.endParagraph(offset);
    buffer.truncate(this.breaksEnd);
    const followsBreak = this.breaksEnd > this.contentEnd;
    const leavesBlankPage =
      followsBreak && this.emptyLines === 1 && !(this.opensFile && this.contentEnd === 0);
    if (leavesBlankPage) buffer.put(CONTROL, BLANK_PAGE, this.emptyLineOffset);
    if (leavesBlankPage || !followsBreak) buffer.put(CONTROL, PAGE_BREAK, offset + 1);
    if (kind === 'sheet') buffer.classes[buffer.length - 1] = SHEET_BREAK;
    this.breaksEnd = buffer.length;
    this.emptyLines = 0;
    this.centred = false;
    this.begin();
  }

  /** Drops the empty lines and breaks that close the file. A sheet break stays, for the file that may follow. */
  endFile(): void {
    const { buffer, contentEnd } = this;
    const hasSheetBreak = buffer.classes.subarray(contentEnd, this.breaksEnd).includes(SHEET_BREAK);
    if (hasSheetBreak) buffer.classes[contentEnd] = SHEET_BREAK;
    buffer.truncate(contentEnd + (hasSheetBreak ? 1 : 0));
  }

  /** Formats that cover the whole text. */
  finishFormats(): ParagraphFormat[] {
    const { formats } = this;
    formats[formats.length - 1].end = this.buffer.length;
    return formats;
  }

  /** Ends the paragraph being written, or drops it if it holds only spaces. */
  private endParagraph(offset: number): void {
    const { buffer } = this;
    if (this.isBlank) {
      buffer.truncate(this.start);
      this.begin();
      return;
    }
    // Trailing half-width spaces are dropped: they would lift bottom-aligned text, or wrap onto an empty line.
    while (buffer.classes[buffer.length - 1] === SPACE) buffer.truncate(buffer.length - 1);
    this.recordFormat();
    buffer.put(CONTROL, PARAGRAPH_END, offset);
    this.endContent();
  }

  private recordFormat(): void {
    const { start, raiseFrom, centred } = this;
    const { first, wrapped, foot } = this.indentation;
    const raise =
      raiseFrom > 0 && raiseFrom >= this.buffer.length ? this.block.raise : this.indentation.raise;
    const last = this.formats[this.formats.length - 1];
    const isSame =
      last.first === first && last.wrapped === wrapped && last.raise === raise && last.foot === foot;
    if (isSame && !centred && !last.centred && raiseFrom === 0 && last.raiseFrom === 0) return;
    const tail = raiseFrom < this.buffer.length ? raiseFrom : 0;
    last.end = start;
    this.formats.push({
      first,
      wrapped,
      raise,
      foot,
      start,
      end: start,
      raiseFrom: tail,
      centred,
      longest: null,
    });
  }

  private endContent(): void {
    this.contentEnd = this.breaksEnd = this.buffer.length;
    this.wantsNextLine = this.lineKeepsWithNext;
    this.emptyLines = 0;
    this.centred = false;
    this.begin();
  }

  private begin(): void {
    this.start = this.spacesEnd = this.buffer.length;
    this.raiseFrom = 0;
  }
}
