import { useSyncExternalStore } from 'react';
import type { Reading, ReadingState } from '@/engine/book/reading';
import { Observable, useObserved } from '@/lib/observable';

export interface OpenReading {
  workId: string;
  reading: Reading;
}

const openReading = new Observable<OpenReading | null>(null);

/** Offers a work to the screens above its Reader, until the returned function is called. */
export function offerReading(offer: OpenReading): () => void {
  openReading.set(offer);
  return () => {
    if (openReading.get() === offer) openReading.set(null);
  };
}

export function useOpenReading(): OpenReading | null {
  return useObserved(openReading);
}

export function useReadingState(reading: Reading): ReadingState {
  return useSyncExternalStore(reading.subscribe, reading.getState);
}
