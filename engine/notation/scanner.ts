import { accentAt, withAccents } from './accents';
import { readAnnotation } from './annotation';
import type { Blocks } from './blocks';
import { CLASS_OF, JOINED } from './charClasses';
import type { NotationContext } from './context';
import { SESAME } from './effects';
import { isGaiji, readGaiji } from './gaiji';
import { Lookahead } from './lookahead';
import { unitAtOffset } from './offsetPairs';
import { SectionWriter } from './sectionWriter';
import { referenceAt, repeatMarkAt, type Substitute } from './substitutes';
import { textOf } from './textBuffer';
import { readTag, type Enclosed, type Tag } from './webTags';

const MAX_NESTING = 8;
const STEP_CHARACTERS = 8192;
const LONGEST_BAR_BASE = 20;
const MARKUP_STARTS = '［[｜|《／〔<&\\0-\\x1f';
const MAY_HOLD_MARKUP = new RegExp(`[${MARKUP_STARTS}]`);
const PLAIN_READING = new RegExp(`《[^》${MARKUP_STARTS}]+》`, 'y');
const ANNOTATION_OPENER = /^.[ \u3000]*[＃#]/;
const VOICEABLE = /[ぁ-ゖァ-ヺーι]/;
const VOICING_MARK = '゛'.charCodeAt(0);
const READING_OPENER = '《'.charCodeAt(0);

/** What only later text reveals, and a second scan of the same lines acts on. Keys are source offsets. */
export interface Corrections {
  /** The bracket that an annotation or a line end shows. */
  brackets: Map<number, string>;
  /** From the opener of hidden text to its closer. */
  skips: Map<number, number>;
}

interface ScanOptions {
  blocks?: Blocks;
  opensFile?: boolean;
  corrections?: Corrections;
  /** How many annotations or readings the text stands in. */
  depth?: number;
}

/** Reads the markup of whole lines, and tells a writer what it finds. */
export class Scanner {
  readonly writer: SectionWriter;
  private readonly corrections: Corrections | undefined;
  private readonly depth: number;
  private source = '';
  /** The offset of `source` in its file. */
  private offset = 0;
  private at = 0;
  private lineStart = 0;
  private ahead!: Lookahead;
  /** The offset in the file up to which text is hidden. */
  private hiddenEnd = 0;
  /** The unit at which a ｜ started a base, or -1. */
  private barAt = -1;
  /** The offset of the 《《 that is open, or -1. */
  private dotsAt = -1;
  /** The 〕 that ends the accented text being read. */
  private accentsEnd = -1;
  /** The enclosed text of open tags, the one being read last, each with the place where reading goes on after it. */
  private enclosed: (Enclosed & { next: number })[] = [];
  private enclosedEnd = 0;

  constructor(
    private readonly context: NotationContext,
    { blocks = {}, opensFile = false, corrections, depth = 0 }: ScanOptions,
  ) {
    this.corrections = corrections;
    this.depth = depth;
    this.writer = new SectionWriter(context, blocks, opensFile, (markup) => this.plainText(markup));
  }

  feed(lines: string, offset: number): void {
    this.source = lines;
    this.offset = offset;
    this.at = Math.max(0, this.hiddenEnd - offset);
    this.lineStart = 0;
    this.ahead = new Lookahead(lines, this.depth < MAX_NESTING);
    this.accentsEnd = -1;
    this.enclosed = [];
    this.enclosedEnd = lines.length;
  }

  /** Reads a bounded amount of what was fed. False once it is all read. */
  step(): boolean {
    const { source, offset } = this;
    const { buffer } = this.writer;
    const stop = Math.min(source.length, this.at + STEP_CHARACTERS);
    let at = this.at;
    // No markup displays more than twice its own length.
    buffer.reserve(2 * (stop - at));
    while (at < stop) {
      const limit = this.enclosedEnd < stop ? this.enclosedEnd : stop;
      if (at >= limit) at = this.leaveEnclosed(at);
      else if (this.accentsEnd >= 0) at = this.readAccented(at);
      else if ((at = buffer.copyPlain(source, at, limit, offset)) < limit)
        at = this.readMarkup(at) || this.readCharacter(at);
    }
    this.at = at;
    return at < source.length;
  }

  /** Reads some lines at once. */
  scan(lines: string, offset: number): void {
    this.feed(lines, offset);
    while (this.step());
  }

  /** Ends a last line that has no line end. */
  finish(): SectionWriter {
    if (this.lineStart < this.source.length) this.readLineEnd(this.source.length);
    return this.writer;
  }

  /** Each `read…` returns where to go on, or 0 if what stands at `at` is only text. */
  private readMarkup(at: number): number {
    const { source } = this;
    // Most markup is readings, and without a JIT a code is much cheaper to compare than a string.
    if (source.charCodeAt(at) === READING_OPENER) return this.readReading(at) || this.readDotsStart(at);
    switch (source[at]) {
      case '\r':
      case '\n':
      case '\u2028':
      case '\u2029':
        return this.readLineEnd(at);
      case '｜':
      case '|':
        return this.readBar(at);
      case '［':
        return this.readAnnotation(at);
      case '※':
        return this.readGaiji(at);
      case '〔':
        return this.readAccentsStart(at);
      case '》':
        return this.readDotsEnd(at);
      case '[':
      case '<':
        return this.readAnnotation(at) || this.enterTag(at, readTag(source, at));
      case '／':
        return this.substitute(at, repeatMarkAt(source, at));
      case '&':
        return this.substitute(at, referenceAt(source, at));
      case '\t':
        return this.substitute(at, { text: '　', end: at + 1 });
      default:
        // Control and invisible format characters are dropped.
        return at + 1;
    }
  }

  private readCharacter(at: number): number {
    const code = this.source.charCodeAt(at);
    this.writer.buffer.put(code, CLASS_OF[code], this.offset + at);
    return at + 1;
  }

  private substitute(at: number, substitute: Substitute | null): number {
    if (!substitute) return 0;
    const { text, end } = substitute;
    if (text) this.writer.buffer.substitute(text, this.offset + at, this.offset + end);
    return end;
  }

  /** What the text in an annotation or a reading displays: gaiji and accents resolved, and no markup. */
  private plainText(typed: string): string {
    const markup = this.accentsEnd < 0 ? typed : withAccents(typed);
    if (!MAY_HOLD_MARKUP.test(markup) || this.depth >= MAX_NESTING) return markup;
    const scanner = new Scanner(this.context, { depth: this.depth + 1 });
    scanner.scan(markup, 0);
    const { units, length } = scanner.finish().buffer;
    return textOf(units, 0, length);
  }

  private addMissingBracket(at: number, end: number): void {
    const bracket = this.corrections?.brackets.get(this.offset + at);
    if (bracket) this.substitute(at, { text: bracket, end });
  }

  private readLineEnd(at: number): number {
    this.addMissingBracket(at, at + 1);
    this.writer.endLine(this.offset + at);
    this.barAt = this.dotsAt = -1;
    return (this.lineStart = at + (this.source.startsWith('\r\n', at) ? 2 : 1));
  }

  private inside(opener: number, closer: number): string {
    return this.source.slice(opener, closer).replace(ANNOTATION_OPENER, '');
  }

  private readAnnotation(at: number): number {
    const { offset } = this;
    const end = this.ahead.annotationCloser(at) + 1;
    if (end === 1) return 0;
    const directives = readAnnotation(this.inside(at, end - 1));
    this.addMissingBracket(at, end);
    this.writer.obey(directives, offset + at, offset + end);
    if (directives[0]?.type === 'voicing') return this.readVoiced(end);
    this.hiddenEnd = this.corrections?.skips.get(offset + at) ?? 0;
    return Math.max(end, this.hiddenEnd - offset);
  }

  /** Gives a ゛ to each of the kana that follow ［＃濁点］. Its closer then has nothing left to do. */
  private readVoiced(from: number): number {
    let at = from;
    for (; VOICEABLE.test(this.source.charAt(at)); at++) {
      this.readCharacter(at);
      this.writer.buffer.put(VOICING_MARK, JOINED, this.offset + at);
    }
    return at;
  }

  private readGaiji(at: number): number {
    const closer = this.ahead.annotationCloser(at + 1);
    if (!closer) return 0;
    const inside = this.inside(at + 1, closer);
    const directives = readAnnotation(inside);
    const [start, end] = [this.offset + at, this.offset + closer + 1];
    const { writer } = this;
    if (directives[0]?.type === 'picture') writer.obey(directives, start, end);
    else if (!isGaiji(inside, directives)) return 0;
    else {
      const { character, description, isCondensed } = readGaiji(inside, this.context.canDraw);
      if (character) writer.addGaiji(character, start, end);
      else writer.spellOut(`〔${this.plainText(description)}〕`, start, end);
      if (isCondensed) writer.marks.add({ family: 'tateChuYoko', value: 0 }, start, end);
    }
    return closer + 1;
  }

  private readReading(at: number): number {
    PLAIN_READING.lastIndex = at;
    const isPlain = this.accentsEnd < 0 && PLAIN_READING.test(this.source);
    const end = isPlain ? PLAIN_READING.lastIndex : this.ahead.readingEnd(at);
    if (!end) return 0;
    const barAt = this.barAt;
    this.barAt = -1;
    const typed = this.source.slice(at + 1, end - 1);
    return this.writer.rubyBases.add(isPlain ? typed : this.plainText(typed), barAt) ? end : 0;
  }

  private readBar(at: number): number {
    const { source } = this;
    const { angled, round, roundEnd } = this.ahead.readingsAfterBar(at);
    // Aozora Bunko's own files have long bases, some with round brackets in them.
    const isTrusted = angled >= 0 && this.context.hasLegend;
    if (!isTrusted && round >= 0 && this.isShortBase(at + 1, round)) {
      const enclosed = [{ start: at + 1, end: round, reading: source.slice(round + 1, roundEnd - 1) }];
      return this.enterTag(at, { enclosed, end: roundEnd });
    }
    if (isTrusted || (angled >= 0 && this.isShortBase(at + 1, angled))) {
      this.barAt = this.writer.buffer.length;
      return at + 1;
    }
    // Straight before 《, a bar says that the brackets are text.
    let next = at + 1;
    while (source[next] === '《') next = this.readCharacter(next);
    return next > at + 1 ? next : 0;
  }

  private isShortBase(start: number, end: number): boolean {
    if (end - start <= LONGEST_BAR_BASE) return true;
    // A gaiji's description stands for one character.
    const base = this.plainText(this.source.slice(start, end)).replace(/〔[^〔〕]*〕/g, '〓');
    return [...base].length <= LONGEST_BAR_BASE;
  }

  private readDotsStart(at: number): number {
    if (this.dotsAt >= 0 || !this.ahead.opensDots(at)) return 0;
    this.writer.marks.open(SESAME, (this.dotsAt = this.offset + at), false);
    return at + 2;
  }

  private readDotsEnd(at: number): number {
    if (this.dotsAt < 0 || this.source[at + 1] !== '》') return 0;
    this.writer.marks.close(this.dotsAt, this.offset + at);
    this.dotsAt = -1;
    return at + 2;
  }

  private enterTag(at: number, tag: Tag | null): number {
    if (!tag) return 0;
    const { directives = [], enclosed = [] } = tag;
    this.writer.obey(directives, this.offset + at, this.offset + tag.end);
    return enclosed.reduceRight((next, piece) => {
      this.enclosed.push({ ...piece, next });
      this.enclosedEnd = piece.end;
      return piece.start;
    }, tag.end);
  }

  private leaveEnclosed(at: number): number {
    const { writer, offset } = this;
    const { start, reading = '', effect, next } = this.enclosed.pop()!;
    this.enclosedEnd = this.enclosed.at(-1)?.end ?? this.source.length;
    const text = this.plainText(reading.trim());
    const { offsetPairs, length } = writer.buffer;
    if (text) writer.rubyBases.add(text, unitAtOffset(offsetPairs, length, offset + start));
    if (effect) writer.marks.add(effect, offset + start, offset + at);
    // Markup that began inside may have run on past the tag's end.
    return Math.max(at, next);
  }

  private readAccentsStart(at: number): number {
    const closer = this.accentsEnd < 0 ? this.ahead.accentsCloser(at) : 0;
    if (!closer) return 0;
    this.accentsEnd = closer;
    return at + 1;
  }

  private readAccented(at: number): number {
    const { source, accentsEnd } = this;
    if (at >= accentsEnd) {
      this.accentsEnd = -1;
      return Math.max(at, accentsEnd + 1);
    }
    const accentEnd = this.substitute(at, accentAt(source, at));
    if (accentEnd) return accentEnd;
    const isPlain = this.writer.buffer.copyPlain(source, at, at + 1, this.offset) > at;
    return isPlain ? at + 1 : this.readMarkup(at) || this.readCharacter(at);
  }
}
