import { lastAtMost } from '../binarySearch';
import type { TextRange } from '../layout/page';
import { isSpace, PARAGRAPH_END } from '../notation/charClasses';
import type { Section } from '../notation/section';
import { chapterNameOf } from '../source/paths';
import type { Book, Cursor } from './book';
import { NumberedLines } from './numberedLines';
import type { Heading } from './reading';
import { isBreakOrBlank } from './rows';

/** The index of the last heading at or before a position, or -1. */
export const headingAt = (headings: readonly Heading[], position: number): number =>
  lastAtMost(headings.length, (i) => headings[i].charOffset, position);

/**
 * The index of the heading that a reader is under. A page with headings counts as under its first, or under
 * a later one that the reader has gone to.
 */
export function currentHeading(headings: readonly Heading[], page: TextRange, place: number): number {
  const firstOnPage = headingAt(headings, page.start - 1) + 1;
  const reached = headingAt(headings, place);
  return headings[firstOnPage]?.charOffset < page.end ? Math.max(firstOnPage, reached) : reached;
}

/** A position on the last page of the chapter at an index, or null if it runs to the end of the work. */
export function chapterEnd(headings: readonly Heading[], index: number): number | null {
  let next = index + 1;
  while (headings[next]?.level > headings[index]?.level) next++;
  return next < headings.length ? (headings[next].textBefore ?? headings[next].charOffset - 1) : null;
}

/** The offset of the last character, picture or rule before a unit. */
function lastVisibleBefore(section: Section, end: number): number | null {
  for (let unit = end - 1; unit >= 0; unit--) {
    const kind = section.kindAt(unit);
    if (kind !== PARAGRAPH_END && !isSpace(kind) && !isBreakOrBlank(kind)) return section.offsetOf(unit);
  }
  return null;
}

/** Gathers a work's headings from its start on, and infers chapters where it has none. */
export class HeadingCollector {
  isComplete: boolean;
  private found: Heading[];
  private snapshot: readonly Heading[] = [];
  private lastRead = { part: 0, index: -1 };
  /** The file being read, as a chapter, for as long as it has shown no heading. */
  private fileChapter: Heading | null = null;
  /** The position of the last visible character in this file's earlier sections. */
  private lastVisible: number | undefined;
  private readonly numberedLines = new NumberedLines();

  /** `saved` are all the headings, from an earlier reading. */
  constructor(
    private readonly book: Book,
    saved?: readonly Heading[],
  ) {
    this.found = saved?.slice() ?? [];
    this.isComplete = saved !== undefined;
  }

  /** The same array for as long as no heading is added. */
  get list(): readonly Heading[] {
    if (this.snapshot.length < this.found.length) this.snapshot = this.found.slice();
    return this.snapshot;
  }

  /** Reads the sections up to a cursor's, or with null all that are left. */
  async readTo(limit: Cursor | null): Promise<void> {
    while (!this.isComplete) {
      const { part, index } = this.lastRead;
      if (limit && (part - limit.part || index - limit.index) >= 0) return;
      const cursor = await this.book.sectionAfter(this.lastRead);
      if (cursor) this.read(cursor);
      else this.finish();
    }
  }

  private read({ part, index, section }: Cursor): void {
    const { found, book } = this;
    const { name, charStart } = book.parts[part];
    const isSequence = book.parts.length > 1;
    this.lastRead = { part, index };
    if (index === 0) this.lastVisible = undefined;
    const textBefore = (unit: number): number | undefined => {
      const offset = lastVisibleBefore(section, unit);
      return offset === null ? this.lastVisible : charStart + offset;
    };
    if (isSequence && index === 0) {
      if (this.fileChapter) found.push(this.fileChapter);
      const level = found.at(-1)?.level ?? 1;
      this.fileChapter = { level, text: chapterNameOf(name), charOffset: charStart, isInferred: true };
    }
    for (const { level, text, offset } of section.headings) {
      found.push({
        level,
        text,
        charOffset: charStart + offset,
        textBefore: textBefore(section.unitAt(offset)),
      });
      this.fileChapter = null;
    }
    if (!isSequence && found.length === 0) this.numberedLines.read(section, textBefore);
    this.lastVisible = textBefore(section.length);
  }

  private finish(): void {
    if (this.fileChapter) this.found.push(this.fileChapter);
    if (this.found.length === 0) this.found = this.numberedLines.chapters();
    this.isComplete = true;
  }
}
