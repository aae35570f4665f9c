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
  /** A search that the Reader shows runs on after this screen has closed. */
  const queryOnPage = useRef<string | null>(null);
  if (query === '' && results) setResults(null);

  useEffect(() => {
    if (query === '') return;
    const isOnPage = (): boolean => queryOnPage.current === query;
    const stop = startSearch(reading, query, (latest) => {
      setResults(latest);
      const shown = search.get();
      if (isOnPage() && shown?.query === query) search.set({ ...shown, matches: latest.matches });
    });
    return () => {
      if (!isOnPage()) stop();
    };
  }, [reading, search, query]);

  function showOnPage({ query: shownQuery, matches }: SearchResults, index: number): void {
    queryOnPage.current = shownQuery;
    search.set({ query: shownQuery, matches, index });
    reading.goToPosition(matches[index].start);
  }

  return { results, showOnPage };
}
