import { lastAtMost } from '@/engine/binarySearch';
import { unpagedBook, type Book } from '@/engine/book/book';
import { anchorOf, findAnchor } from '@/engine/book/textAnchor';
import type { TextRange } from '@/engine/layout/page';
import type { Pacer } from '@/engine/pacing';
import type { EncodingMode } from '@/engine/source/encoding';
import { asParts } from '@/engine/source/parts';
import type { WorkMarks } from '@/lib/bookmarks/schema';
import type { BookEntry } from '../bookFile';
import { placeOf, type Place } from '../records';

/** Where an old text is among the new ones, and whether its bytes are the same. */
export interface TextMove {
  index: number;
  isUnchanged: boolean;
}

/** Carries positions from a work's old texts over to its new ones. In a changed text it goes by the words. */
export class Relocator {
  private readonly range: (range: TextRange) => Promise<TextRange>;

  constructor(
    olds: readonly BookEntry[],
    news: readonly BookEntry[],
    moves: readonly TextMove[],
    mode: EncodingMode,
    pacer: Pacer,
  ) {
    const [oldParts, newParts] = [olds, news].map((texts) => asParts(texts, () => null));
    let books: [before: Book, after: Book] | undefined;

    function estimate(position: number): { near: number; isExact: boolean } {
      const old = lastAtMost(oldParts.length, (i) => oldParts[i].charStart, position);
      const { index, isUnchanged } = moves[old];
      const offset = position - oldParts[old].charStart;
      const { charStart, size } = newParts[index];
      return { near: charStart + (isUnchanged ? offset : Math.min(offset, size)), isExact: isUnchanged };
    }

    this.range = async (range) => {
      const [start, end] = [estimate(range.start), estimate(range.end)];
      if (start.isExact && end.isExact) return { start: start.near, end: Math.max(start.near, end.near) };
      const [before, after] = (books ??= [
        unpagedBook(oldParts, mode, pacer),
        unpagedBook(newParts, mode, pacer),
      ]);
      return findAnchor(after, await anchorOf(before, range), start.near);
    };
  }

  async place(place: Place): Promise<Place> {
    const { lastCharOffset, wayBack } = place;
    return {
      ...placeOf(place),
      lastCharOffset: await this.position(lastCharOffset),
      wayBack: wayBack && { ...wayBack, charOffset: await this.position(wayBack.charOffset) },
    };
  }

  async marks(marks: WorkMarks): Promise<WorkMarks> {
    const [bookmarks, highlights] = [[...marks.bookmarks], [...marks.highlights]];
    for (const [i, bookmark] of bookmarks.entries()) {
      bookmarks[i] = { ...bookmark, charOffset: await this.position(bookmark.charOffset) };
    }
    for (const [i, highlight] of highlights.entries())
      highlights[i] = { ...highlight, ...(await this.range(highlight)) };
    return { bookmarks, highlights };
  }

  private async position(position: number): Promise<number> {
    return (await this.range({ start: position, end: position })).start;
  }
}
