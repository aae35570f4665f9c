import { useEffect, useState } from 'react';
import { forwarded } from '@/lib/library/forwarded';
import type { EntryRow } from './rows';
export type ContentsRow = EntryRow;
export function useSetContents(id: string) {
  const [contents, setContents] = useState<{ archiveName: string | null; rows: EntryRow[] } | null>({
    archiveName: null,
    rows: [],
  });
  useEffect(() => {
    const ask = () =>
      void forwarded.library.sets
        .contents(id)
        .then((c) =>
          setContents(c && { archiveName: c.set.isArchive ? c.set.fileName : null, rows: c.rows }),
        );
    ask();
    return forwarded.library.shelf.subscribe(ask);
  }, [id]);
  return contents;
}
