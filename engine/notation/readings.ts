import type { Ruby } from './content';
import type { Paragraphs } from './paragraphs';
import type { UnitRange } from './ranges';
import { findRubyBase } from './rubyBase';
import { flagRubyBase, type TextBuffer } from './textBuffer';

const SPACE = 0x20;
const MOST_KANA_A_KANJI = 4;
/** A reading in katakana may be longer, since in kanbun it includes the okurigana. */
const HIRAGANA = /^[ぁ-ゞ]+$/;

/** Gives each reading its base. */
export class Readings {
  readonly all: Ruby[] = [];
  /** The descriptions of gaiji and the placeholders of pictures. */
  readonly spelledOut: UnitRange[] = [];
  private spelledOutEnd = 0;
  private lastBaseEnd = 0;
  /** The last two units at which an annotation ended a word. */
  private wordEnd = 0;
  private earlierWordEnd = 0;
  /** From the end of each gaiji in the paragraph to its start. */
  private readonly gaiji = new Map<number, number>();

  constructor(
    private readonly buffer: TextBuffer,
    private readonly paragraphs: Paragraphs,
    private readonly hasLegend: boolean,
  ) {}

  /** Puts a reading on the text from a unit on. False if there is none. */
  addFrom(unit: number, text: string): boolean {
    const start = Math.max(unit, this.lastBaseEnd, this.paragraphs.start);
    this.paragraphs.keepFrom(start);
    return this.add(start, this.buffer.length, text);
  }

  /** Puts a reading that has no bar on the run before it. False if there is none. */
  addToRun(text: string): boolean {
    const { buffer, hasLegend } = this;
    let end = buffer.length;
    // The library sets Western words off with spaces, which some works type before the reading.
    while (buffer.units[end - 1] === SPACE && hasLegend) end--;
    const { start } = this.paragraphs;
    let floor = this.lastBaseEnd > start ? this.lastBaseEnd : start;
    if (this.wordEnd > floor) floor = Math.max(floor, this.wordStart(end, text));
    return this.add(findRubyBase(buffer, floor, end, this.gaiji, text, hasLegend), end, text);
  }

  /** The units just written stand for one kanji. */
  noteGaiji(start: number): void {
    this.gaiji.set(this.buffer.length, start);
  }

  /** The same, but they are words, among which a line may end. */
  noteSpelledOut(start: number): void {
    this.noteGaiji(start);
    this.spelledOutEnd = this.buffer.length;
    this.spelledOut.push({ start, end: this.spelledOutEnd });
  }

  /** A run does not reach back over this place. */
  endWord(): void {
    if (this.wordEnd === this.buffer.length) return;
    this.earlierWordEnd = this.wordEnd;
    this.wordEnd = this.buffer.length;
  }

  endParagraph(): void {
    if (this.gaiji.size > 0) this.gaiji.clear();
    this.wordEnd = this.earlierWordEnd = 0;
  }

  /** A reading too long for the last word belongs to the whole run, as in 就［＃レ］中《なかんずく》. */
  private wordStart(end: number, reading: string): number {
    const start = this.wordEnd < end ? this.wordEnd : this.earlierWordEnd;
    return reading.length > MOST_KANA_A_KANJI * (end - start) && HIRAGANA.test(reading) ? 0 : start;
  }

  private add(start: number, end: number, text: string): boolean {
    if (start >= end) return false;
    flagRubyBase(this.buffer.classes, start, end);
    this.all.push({ start, end, text, isAside: false, wraps: start < this.spelledOutEnd });
    this.lastBaseEnd = end;
    return true;
  }
}
