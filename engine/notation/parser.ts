import { accentAt } from './accents';
import { readAnnotation, readImageTag } from './annotation';
import { pairAnnotations, type AnnotationBrackets } from './brackets';
import { CLASS_OF } from './charClasses';
import { readGaiji, remarksOnMark } from './gaiji';
import { SESAME } from './keywords';
import { FLUSH, textOf, type Indentation, type NotationContext, type Section } from './section';
import { SectionWriter } from './sectionWriter';

const MAX_NESTING = 8;
const STEP_CHARACTERS = 8192;
const MAY_HOLD_MARKUP = /[［[｜|《／〔<\0-\x1f]/;
const ANNOTATION_OPENER = /^.[ \u3000]*[＃#]/;
const READING = /《([^《》\r\n]+)》/y;
const ENDS_BAR_BASE = /[｜|《［[\r\n]/g;
const ENDS_DOTTED = /》》|《《|[\r\n]/g;
const REPEAT_MARK = /／([″”]?)＼/y;

/** All that a section needs to know of those before it. Only the parser looks inside, and it survives JSON. */
export type ParserState = Indentation & { opensFile?: boolean };

export const FILE_START: ParserState = { ...FLUSH, opensFile: true };

/** Scans annotated text, fed in whole lines, into one section. */
export class SectionParser {
  private readonly writer: SectionWriter;
  private source = '';
  /** The offset of `source` in its file. */
  private base = 0;
  private at = 0;
  private lineStart = 0;
  private brackets: AnnotationBrackets | null = null;
  /** The unit at which a ｜ started a base, or -1. */
  private barAt = -1;
  private isDotted = false;
  /** The 〕 that ends the accented text being read. */
  private accentsEnd = -1;

  constructor(
    private readonly context: NotationContext,
    state: ParserState,
    opensFile = state.opensFile ?? false,
    private readonly depth = 0,
  ) {
    const plainText = (markup: string): string => plainTextOf(markup, context, depth + 1);
    const { first, wrapped, raise } = state;
    this.writer = new SectionWriter(context, { first, wrapped, raise }, opensFile, plainText);
  }

  /** Whether the section may end here, because no later line can change it. */
  get isSettled(): boolean {
    return this.writer.paragraphs.isSettled && !this.writer.marks.isWaiting;
  }

  /** The indent block in force, which is all that the next section needs to know. */
  get block(): Indentation {
    return this.writer.paragraphs.block;
  }

  /** What the next section starts from. */
  get state(): ParserState {
    return this.block;
  }

  feed(lines: string, offset: number): void {
    this.source = lines;
    this.base = offset;
    this.at = this.lineStart = 0;
    this.brackets = null;
    this.accentsEnd = -1;
  }

  /** Reads a bounded amount of what was fed. False once it is all read. */
  step(): boolean {
    const { source, base } = this;
    const { buffer } = this.writer;
    const stop = Math.min(source.length, this.at + STEP_CHARACTERS);
    let at = this.at;
    buffer.reserve(2 * (stop - at));
    while (at < stop) {
      if (at <= this.accentsEnd) at = this.readAccented(at);
      else if ((at = buffer.copyPlain(source, at, stop, base)) < stop) at = this.readMarkup(at);
    }
    this.at = at;
    return at < source.length;
  }

  finish(endsFile: boolean): Section {
    if (this.lineStart < this.source.length) this.writer.endLine(this.base + this.source.length);
    if (endsFile) this.writer.paragraphs.endFile();
    return this.writer.finish();
  }

  /** Each `read…` returns where to go on, or 0 if what stands at `at` is only text. */
  private readMarkup(at: number): number {
    const { source, writer } = this;
    let next = 0;
    switch (source[at]) {
      case '《':
        next = source[at + 1] === '《' ? this.readDottedStart(at) : this.readReading(at);
        break;
      case '\r':
      case '\n':
      case '\u2028':
      case '\u2029':
        return this.readLineEnd(at);
      case '｜':
      case '|':
        next = this.readBar(at);
        break;
      case '［':
      case '[':
        next = this.readAnnotation(at);
        break;
      case '※':
        next = this.readGaiji(at);
        break;
      case '／':
        next = this.readRepeatMark(at);
        break;
      case '〔':
        next = this.readAccentsStart(at);
        break;
      case '》':
        next = this.readDottedEnd(at);
        break;
      case '<':
        next = this.readImageTag(at);
        break;
      case '\t':
        writer.buffer.write('　', this.base + at);
        return at + 1;
      default:
        // Control and invisible format characters are dropped.
        return at + 1;
    }
    return next || this.readCharacter(at);
  }

  private readCharacter(at: number): number {
    const code = this.source.charCodeAt(at);
    this.writer.buffer.put(code, CLASS_OF[code], this.base + at);
    return at + 1;
  }

  private readLineEnd(at: number): number {
    this.writer.endLine(this.base + at);
    this.barAt = -1;
    this.isDotted = false;
    return (this.lineStart = at + (this.source.startsWith('\r\n', at) ? 2 : 1));
  }

  /** The closing bracket of the annotation that opens at `at`, or 0. */
  private closerOf(at: number): number {
    const character = this.source[at];
    if ((character !== '［' && character !== '[') || this.depth >= MAX_NESTING) return 0;
    if (!this.brackets || this.brackets.lineEnd < at) this.brackets = pairAnnotations(this.source, at);
    return this.brackets.closers.get(at) ?? 0;
  }

  private inside(opener: number, closer: number): string {
    return this.source.slice(opener, closer).replace(ANNOTATION_OPENER, '');
  }

  private readAnnotation(at: number): number {
    const closer = this.closerOf(at);
    if (!closer) return 0;
    this.writer.paragraphs.noteAnnotation();
    // Each directive gets offsets of its own, since two may both write a unit.
    readAnnotation(this.inside(at, closer)).forEach((directive, i) => {
      this.writer.obey(directive, this.base + at + 2 * i, this.source[closer + 1]);
    });
    return closer + 1;
  }

  private readGaiji(at: number): number {
    const closer = this.closerOf(at + 1);
    if (!closer) return 0;
    const inside = this.inside(at + 1, closer);
    const directives = readAnnotation(inside);
    if (directives[0]?.type === 'picture') return at + 1;
    if (directives.length > 0 || remarksOnMark(inside) || inside.trim() === '') return 0;
    const { character, description } = readGaiji(inside, this.context.canDraw);
    const text = character ?? `〔${plainTextOf(description, this.context, this.depth + 1)}〕`;
    this.writer.buffer.markups.push(this.base + at, this.base + closer + 1);
    this.writer.addGaiji(text, this.base + at);
    return closer + 1;
  }

  private readReading(at: number): number {
    READING.lastIndex = at;
    const markup = READING.exec(this.source)?.[1];
    if (markup === undefined) return 0;
    const barAt = this.barAt;
    this.barAt = -1;
    const reading = plainTextOf(markup, this.context, this.depth + 1);
    return this.writer.addRuby(reading, barAt) ? at + markup.length + 2 : 0;
  }

  /** A bar starts a base only if text and then a reading follow before the next bar. */
  private readBar(at: number): number {
    const { source } = this;
    ENDS_BAR_BASE.lastIndex = at + 1;
    for (let match; (match = ENDS_BAR_BASE.exec(source));) {
      const found = match.index;
      if (match[0] === '［' || match[0] === '[')
        ENDS_BAR_BASE.lastIndex = (this.closerOf(found) || found) + 1;
      else if (source.startsWith('《《', found)) ENDS_BAR_BASE.lastIndex = found + 2;
      else {
        READING.lastIndex = found;
        if (found === at + 1 || !READING.test(source)) return 0;
        this.barAt = this.writer.buffer.length;
        return at + 1;
      }
    }
    return 0;
  }

  private readDottedStart(at: number): number {
    ENDS_DOTTED.lastIndex = at + 2;
    const end = ENDS_DOTTED.exec(this.source);
    if (this.isDotted || end?.[0] !== '》》' || end.index === at + 2) return 0;
    this.isDotted = true;
    this.writer.marks.open(SESAME, this.base + at, false);
    return at + 2;
  }

  private readDottedEnd(at: number): number {
    if (!this.isDotted || this.source[at + 1] !== '》') return 0;
    this.isDotted = false;
    this.writer.marks.close(SESAME, this.base + at);
    return at + 2;
  }

  private readRepeatMark(at: number): number {
    REPEAT_MARK.lastIndex = at;
    const match = REPEAT_MARK.exec(this.source);
    if (!match) return 0;
    this.writer.buffer.substitute(
      match[1] ? '〴〵' : '〳〵',
      this.base + at,
      this.base + at + match[0].length,
    );
    return at + match[0].length;
  }

  private readImageTag(at: number): number {
    const tag = readImageTag(this.source, at);
    if (tag) this.writer.addPicture(tag.path, this.base + at);
    return tag?.end ?? 0;
  }

  /** 〔〕 mark accents only round half-width text with an accent pair. Annotations may stand among it. */
  private readAccentsStart(at: number): number {
    const { source } = this;
    let hasAccent = false;
    let end = at + 1;
    for (; source[end] !== '〕'; end++) {
      const closer = this.closerOf(source[end] === '※' ? end + 1 : end);
      if (closer) end = closer;
      else if (source[end] >= ' ' && source[end] <= '~') hasAccent ||= accentAt(source, end) !== null;
      else return 0;
    }
    if (!hasAccent) return 0;
    this.accentsEnd = end;
    return at + 1;
  }

  private readAccented(at: number): number {
    if (at === this.accentsEnd) return at + 1;
    const accent = accentAt(this.source, at);
    if (!accent)
      return (
        (this.source[at] === '※' ? this.readGaiji(at) : this.readAnnotation(at)) || this.readCharacter(at)
      );
    this.writer.buffer.substitute(accent.letter, this.base + at, this.base + at + accent.length);
    return at + accent.length;
  }
}

/** Parses a whole text at once. */
function parseSection(text: string, context: NotationContext, depth = 0): Section {
  const parser = new SectionParser(context, FLUSH, true, depth);
  parser.feed(text, 0);
  while (parser.step());
  return parser.finish(true);
}

/** What a piece of markup displays: gaiji resolved, with no readings and no annotations. */
export function plainTextOf(markup: string, context: NotationContext, depth = 0): string {
  if (!MAY_HOLD_MARKUP.test(markup) || depth > MAX_NESTING) return markup;
  const { units } = parseSection(markup, context, depth);
  return textOf(units, 0, units.length);
}
