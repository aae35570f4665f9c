import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import type { Work } from '@/lib/library/work';
import { allWorks, worksRecord } from '@/lib/library/works';

/** Long enough for the Reader to cover the Library when a file has just been opened. */
const SETTLE_MS = 100;

/** The listed works, followed only while the Library is in front, so that it costs an opening or a turn nothing. */
export function useShelf(): readonly Work[] {
  const [works, setWorks] = useState(allWorks);
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      const catchUp = () => setWorks(allWorks());
      const unsubscribe = worksRecord.state.subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(catchUp, SETTLE_MS);
      });
      catchUp();
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    }, []),
  );
  return useMemo(() => works.filter((work) => work.listed), [works]);
}
