import { getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '@/lib/library/pickedFile';
import { useObserved } from '@/lib/observable';
import { takeIncomingFile } from './incomingFile';
import { dequeue, incomingUris, queueIfFile } from './incomingQueue';

/**
 * Calls `open` for each file that another app hands over, one at a time. Like a picker, `take` gives the file or
 * rejects with a `Refusal`, which `open` is to show. Mount this once, when the app is ready to navigate.
 */
export function useIncomingFiles(open: (take: () => Promise<PickedFile>) => Promise<unknown>): void {
  const uri = useObserved(incomingUris)[0];
  const openUri = useEffectEvent((next: string) => open(() => takeIncomingFile(next)));

  // The router gives up on a cold start's URL after 150 ms.
  useEffect(() => void queueIfFile(getLinkingURL()), []);

  useEffect(() => {
    if (uri) void openUri(uri).finally(() => dequeue(uri));
  }, [uri]);
}
