import { useEffect, useRef, useState } from 'react';
import type { OpenReading } from '@/lib/reading/openReading';
import { startSearch, type SearchResults } from '../lib/startSearch';

interface Searching {
  /** Those of the previous query stay until the new one has something to show. */
  results: SearchResults | null;
  /** Has the Reader mark the matches and go to one of them. */
  showOnPage(results: SearchResults, index: number): void;
}

export function useSearchResults({ reading, search }: OpenReading, query: string): Searching {
  const [results, setResults] = useState<SearchResults | null>(null);
  /** What was last handed to the Reader. Its search runs on after this screen has closed, while the Reader shows it. */
  const handedOver = useRef<SearchResults | null>(null);
  if (query === '' && results) setResults(null);

  useEffect(() => {
    if (query === '') return;
    const isHandedOver = (): boolean => handedOver.current?.query === query;
    const stop = startSearch(reading, query, (latest) => {
      setResults(latest);
      if (!isHandedOver()) return;
      const shown = search.get();
      if (!shown || shown.matches !== handedOver.current?.matches) return stop();
      handedOver.current = latest;
      search.set({ ...shown, matches: latest.matches });
    });
    return () => {
      if (!isHandedOver()) stop();
    };
  }, [reading, search, query]);

  function showOnPage(chosen: SearchResults, index: number): void {
    handedOver.current = chosen;
    search.set({ query: chosen.query, matches: chosen.matches, index });
    reading.goToPosition(chosen.matches[index].start);
  }

  return { results, showOnPage };
}
