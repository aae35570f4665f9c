import { useCallback, useState } from 'react';
import type { Pacer } from '@/engine/pacing';
import { useLibrary } from '@/lib/library/context';
import type { Item } from '@/lib/library/records';
import type { EntryRow, Query } from '@/lib/library/rows';
import { isBlank } from '@/shared/shelf/query';
import { useShelfAnswer } from '@/shared/shelf/useShelfAnswer';

export interface LibraryRows {
  /** Every listed work and set, newest first. */
  recent: readonly Item[];
  /** Null while the query is blank. Its own `query` may lag behind the one being typed. */
  found: { query: Query; rows: readonly (Item | EntryRow)[] } | null;
}

export function useLibraryRows(query: Query): LibraryRows {
  const { shelf } = useLibrary();
  const [first] = useState((): LibraryRows => ({ recent: shelf.recent(), found: null }));
  const ask = useCallback(
    async (pacer: Pacer): Promise<LibraryRows> => {
      const found = isBlank(query) ? null : { query, rows: await shelf.find(query, pacer) };
      return { recent: shelf.recent(), found };
    },
    [shelf, query],
  );
  return useShelfAnswer(ask) ?? first;
}
