import { currentHeading, headingAt } from '@/engine/book/headings';
import type { Reading, ReadingState } from '@/engine/book/reading';
import { Observable } from '@/lib/observable';

const PAGE_LENGTH = 100;

const pageOf = (position: number) => Math.floor(position / PAGE_LENGTH) + 1;
const rangeOf = (page: number) => ({ start: (page - 1) * PAGE_LENGTH, end: page * PAGE_LENGTH });

/** What follows from the place, unless `changes` states it. */
function stateWith(before: Partial<ReadingState>, changes: Partial<ReadingState>): ReadingState {
  const { place = 0, totalPages = 50, indexed = 1, headings = [] } = { ...before, ...changes };
  const pageNumber = pageOf(place);
  const pageRange = rangeOf(pageNumber);
  const chapter = currentHeading(headings, pageRange, place);
  const next = headings.at(chapter + 1);
  const lastPage = next ? pageOf(next.charOffset) - 1 : totalPages;
  return {
    ...{ place, totalPages, indexed, headings, pageNumber, pageRange },
    isLastPage: pageNumber === totalPages,
    chapter: headings[chapter] ?? null,
    pagesLeftInChapter: lastPage && Math.max(0, lastPage - pageNumber),
    ...changes,
  };
}

/** An open work of 50 pages, each 100 positions long. It has no text to select or find. */
export function fakeReading(start: Partial<ReadingState> = {}) {
  const state = new Observable(stateWith({}, start));
  const change = (changes: Partial<ReadingState>) => state.set(stateWith(state.get(), changes));
  const reading: Reading = {
    subscribe: state.subscribe,
    getState: state.get,
    pageOf,
    goToPosition: (place) => change({ place }),
    goToPage: (page) => change({ place: rangeOf(page).start }),
    chapterAt: (position) => state.get().headings[headingAt(state.get().headings, position)] ?? null,
    chapterOfPage: (page) => stateWith(state.get(), { place: rangeOf(page).start }).chapter,
    snippetAt: async (position) => `本文${position}`,
    textIn: async (range) => `本文${range.start}`,
    wordAt: async () => null,
    excerptOf: async (range) => ({ before: '', text: `本文${range.start}`, after: '' }),
    search: async () => {},
  };
  return { ...reading, change };
}
