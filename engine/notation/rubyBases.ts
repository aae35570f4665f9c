import type { Ruby } from './content';
import { findRubyBase } from './findRubyBase';
import type { Paragraphs } from './paragraphs';
import type { UnitRange } from './ranges';
import { flagRubyBase, type TextBuffer } from './textBuffer';

const SPACE = 0x20;
const MOST_KANA_A_KANJI = 4;
/** A reading in katakana may be longer, since in kanbun it includes the okurigana. */
const HIRAGANA = /^[ぁ-ゞ]+$/;

/** Gives each reading its base. */
export class RubyBases {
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

  /** Puts a reading on the text from unit `from`, or with -1 on the run before it. False if there is no base. */
  add(text: string, from: number): boolean {
    const { buffer, paragraphs, lastBaseEnd } = this;
    let start = lastBaseEnd > paragraphs.start ? lastBaseEnd : paragraphs.start;
    let end = buffer.length;
    if (from >= 0) paragraphs.keepFrom((start = Math.max(start, from)));
    else {
      // Aozora Bunko sets Western words off with spaces, which some works type before the reading.
      while (buffer.units[end - 1] === SPACE && this.hasLegend) end--;
      if (this.wordEnd > start) start = Math.max(start, this.wordStart(end, text));
      start = findRubyBase(buffer, start, end, this.gaiji, text, this.hasLegend);
    }
    if (start >= end) return false;
    flagRubyBase(buffer.classes, start, end);
    this.all.push({ start, end, text, isAside: false, wraps: start < this.spelledOutEnd });
    this.lastBaseEnd = end;
    return true;
  }

  /** The units just written stand for one kanji. */
  noteGaiji(start: number): void {
    this.gaiji.set(this.buffer.length, start);
  }

  /** Like `noteGaiji`, for a description or "[image]", inside which a line may break. */
  noteSpelledOut(start: number): void {
    this.noteGaiji(start);
    this.spelledOutEnd = this.buffer.length;
    this.spelledOut.push({ start, end: this.spelledOutEnd });
  }

  /** A later reading with no ｜ takes no base from before this point. */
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
}
