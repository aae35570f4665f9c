import { useSyncExternalStore } from 'react';
import type { Reading, ReadingState } from '@/engine/book/reading';
import { Observable, useObserved } from '@/lib/observable';

export interface OpenReading {
  workId: string;
  reading: Reading;
}

/** One for each Reader in the stack, the topmost last. */
const offers = new Observable<OpenReading[]>([]);

/** Offers a work to the screens above its Reader, until the returned function is called. */
export function offerReading(offer: OpenReading): () => void {
  offers.set([...offers.get(), offer]);
  return () => offers.set(offers.get().filter((other) => other !== offer));
}

export function useOpenReading(): OpenReading | null {
  return useObserved(offers).at(-1) ?? null;
}

export function useReadingState(reading: Reading): ReadingState {
  return useSyncExternalStore(reading.subscribe, reading.getState);
}
