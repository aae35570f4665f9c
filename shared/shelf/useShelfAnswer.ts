import { useFocusEffect } from 'expo-router';
import pLimit from 'p-limit';
import { startTransition, useCallback, useState } from 'react';
import { Cancelled, type Pacer } from '@/engine/pacing';
import { useLibrary } from '@/lib/library/context';
import { threadPacer } from '@/lib/threadPacer';

/** Storing a large set changes the shelf many times a second, and a list need not follow every change. */
const LEAST_REST_MS = 250;
/** Listing 20,000 files can outlast that rest. Resting in proportion leaves most of the thread to the storing. */
const REST_PER_MS_ASKED = 3;

/**
 * The latest answer of `ask`, which must be memoised. It is asked again after the shelf changes, but only while the
 * screen is in front, so a screen under the Reader costs a page turn nothing.
 */
export function useShelfAnswer<T>(ask: (pacer: Pacer) => T | Promise<T>): T | undefined {
  const { shelf } = useLibrary();
  const [answer, setAnswer] = useState<T>();
  useFocusEffect(
    useCallback(() => {
      const pacer = threadPacer();
      const inTurn = pLimit(1);
      async function refresh() {
        await pacer.breathe();
        const start = performance.now();
        const fresh = await ask(pacer);
        await pacer.breathe();
        startTransition(() => setAnswer(fresh));
        const rest = Math.max(LEAST_REST_MS, (performance.now() - start) * REST_PER_MS_ASKED);
        await new Promise((resume) => setTimeout(resume, rest));
      }
      function refreshSoon() {
        if (inTurn.pendingCount > 0) return;
        inTurn(refresh).catch((error) => error instanceof Cancelled || Promise.reject(error));
      }
      refreshSoon();
      const unsubscribe = shelf.subscribe(refreshSoon);
      return () => {
        unsubscribe();
        pacer.cancel();
      };
    }, [shelf, ask]),
  );
  return answer;
}
