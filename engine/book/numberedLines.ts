import type { Section } from '../notation/section';
import type { Heading } from './reading';

const LONGEST_TITLE = 30;
/** A section is longer only if one paragraph is, and copying that out would hold up the count. */
const LONGEST_SECTION = 200_000;

const SPACES = '[ \u3000]*';
const NUMBER =
  '(?:[0-9０-９]{1,3}|[〇一二三四五六七八九十百廿卅壱壹弐貳参參拾]{1,5}|[Ⅰ-ⅻ]{1,4}|[IVXＩＶＸ]{1,7})';
const BARE_NUMBER = `(?:(?:第|その|其[のノ]?)${SPACES})?${NUMBER}[、．.]?|[（(〔［【〈｟]${NUMBER}[）)〕］】〉｠]`;
const COUNTER = '[章話回巻卷部節編篇幕場夜日信曲]';
/** A line that goes on as a sentence, such as 第一回の会合は…, has no separator or ends in a stop. */
const TITLE = `[^\n。]{0,${LONGEST_TITLE}}`;
const COUNTED = `(?:第${NUMBER}${COUNTER}|${NUMBER}[章話])(?:[ \u3000、．.：:・―「『（(]${TITLE})?`;
/** Only a space parts a bare number from its title, since 一、 opens each item of a list. */
const NUMBERED = `(?:${BARE_NUMBER})(?:\u3000${TITLE})?`;
/** Such a line, from the empty one before it. It needs another empty line after it, or the end of the text. */
const NUMBERED_LINE = new RegExp(
  `(\n${SPACES}\n${SPACES})((${COUNTED})|${NUMBERED})${SPACES}(?=\n(?:(${SPACES}\n)|$))`,
  'g',
);
const OPENS_WITH_EMPTY_LINE = new RegExp(`^\n${SPACES}\n`);

/** Finds the lines of a single text that stand alone and number a chapter. Sections are read in order. */
export class NumberedLines {
  private readonly found: Heading[] = [];
  /** The last line of the section before, which counts if an empty line opens the next. */
  private undecided: Heading | null = null;
  /** The start of the file stands for an empty line. Every later section follows a line of text. */
  private before = '\n\n';

  read(section: Section, textBefore: (unit: number) => number | undefined): void {
    const { before, undecided, found } = this;
    const text = before + section.wholeText(0, Math.min(section.length, LONGEST_SECTION));
    if (undecided && OPENS_WITH_EMPTY_LINE.test(text)) found.push(undecided);
    this.undecided = null;
    this.before = '\n';
    for (const { 1: lead, 2: line, 3: counted, 4: emptyLine, index } of text.matchAll(NUMBERED_LINE)) {
      const unit = index + lead.length - before.length;
      const chapter: Heading = {
        level: counted ? 1 : 2,
        text: line.trim(),
        charOffset: section.offsetOf(unit),
        textBefore: textBefore(unit),
        isInferred: true,
      };
      if (emptyLine) found.push(chapter);
      else this.undecided = chapter;
    }
  }

  /** One number alone divides nothing. Bare numbers stand a level below 第一章 and its like, if there are any. */
  chapters(): Heading[] {
    const { found } = this;
    if (found.length < 2) return [];
    return found.some(({ level }) => level === 1)
      ? found
      : found.map((chapter) => ({ ...chapter, level: 1 }));
  }
}
