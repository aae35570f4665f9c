import { useEffect, useState } from 'react';
import { useLibrary, useWork } from '@/lib/library/context';
import type { Work } from '@/lib/library/records';

/**
 * The work that a route names. It stays if the library drops it, as it does with an archive that proves damaged
 * after its first page, so that the Reader can say why.
 */
export function useWorkToRead(workId: string): Work | 'loading' | 'missing' {
  const { works } = useLibrary();
  const work = useWork(workId);
  const [lastSeen, setLastSeen] = useState(work);
  if (work && work !== lastSeen) setLastSeen(work);

  const [missingId, setMissingId] = useState<string | null>(null);
  useEffect(() => {
    void works.load(workId).then((loaded) => loaded ?? setMissingId(workId));
  }, [works, workId]);

  if (lastSeen?.id === workId) return lastSeen;
  return missingId === workId ? 'missing' : 'loading';
}
