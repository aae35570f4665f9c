import type { Reading, ReadingState } from '@/engine/book/reading';
import { Observable } from '@/lib/observable';

const PAGE_LENGTH = 100;

/** An open work of 50 pages, each 100 positions long. */
export function fakeReading(start: Partial<ReadingState> = {}) {
  const state = new Observable<ReadingState>({
    place: 0,
    pageNumber: 1,
    totalPages: 50,
    indexed: 1,
    headings: [],
    ...start,
  });
  const change = (changes: Partial<ReadingState>) => state.set({ ...state.get(), ...changes });
  const pageOf = (position: number) => Math.floor(position / PAGE_LENGTH) + 1;
  const goToPosition = (place: number) => change({ place, pageNumber: pageOf(place) });
  const reading: Reading = {
    subscribe: state.subscribe,
    getState: state.get,
    pageOf,
    goToPosition,
    goToPage: (page) => goToPosition((page - 1) * PAGE_LENGTH),
    snippetAt: async (position) => `本文${position}`,
  };
  return { ...reading, change };
}
