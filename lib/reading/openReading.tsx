import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import type { Reading, ReadingState } from '@/engine/book/reading';
import type { TextRange } from '@/engine/layout/page';
import { Observable, useObserved } from '@/lib/observable';

/** A search whose matches are marked on the pages. */
export interface ShownSearch {
  query: string;
  matches: readonly TextRange[];
  /** Which match the reader has gone to. */
  index: number;
}

/** What a Reader shares with the screens above it. */
export interface OpenReading {
  workId: string;
  reading: Reading;
  search: Observable<ShownSearch | null>;
}

/** One for each Reader in the stack, the topmost last. */
const OpenReadings = createContext<Observable<OpenReading[]> | null>(null);

function useOpenReadings(): Observable<OpenReading[]> {
  const readings = use(OpenReadings);
  if (!readings) throw new Error('An OpenReadingProvider must stand round the screens');
  return readings;
}

export function OpenReadingProvider({ children }: { children: ReactNode }) {
  const [readings] = useState(() => new Observable<OpenReading[]>([]));
  return <OpenReadings value={readings}>{children}</OpenReadings>;
}

/** Shares a work with the screens above its Reader, for as long as the caller is mounted. */
export function useSharedReading(workId: string, reading: Reading): OpenReading {
  const readings = useOpenReadings();
  const open = useMemo(
    () => ({ workId, reading, search: new Observable<ShownSearch | null>(null) }),
    [workId, reading],
  );
  useEffect(() => {
    readings.set([...readings.get(), open]);
    return () => readings.set(readings.get().filter((other) => other !== open));
  }, [readings, open]);
  return open;
}

export function useOpenReading(): OpenReading | null {
  return useObserved(useOpenReadings()).at(-1) ?? null;
}

export function useReadingState(reading: Reading): ReadingState {
  return useSyncExternalStore(reading.subscribe, reading.getState);
}
