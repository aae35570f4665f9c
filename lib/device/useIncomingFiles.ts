import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '@/lib/files/pickedFile';
import { isFileUrl, takeIncomingFile } from './incomingFile';

/**
 * Calls `open` for each file that another app hands over, one at a time. Like a picker, `take` gives the file or
 * rejects with a `Refusal`, which `open` is to show. Mount this once, when the app is ready to navigate.
 */
export function useIncomingFiles(open: (take: () => Promise<PickedFile>) => Promise<unknown>): void {
  const openUrl = useEffectEvent((url: string) => open(() => takeIncomingFile(url)));

  useEffect(() => {
    const inTurn = pLimit(1);
    const waiting = new Set<string>();
    function receive(url: string | null): void {
      if (!url || !isFileUrl(url)) return;
      // Linking keeps the last URL, and would hand it over again the next time the root mounts.
      clearInitialURL();
      if (waiting.has(url)) return;
      waiting.add(url);
      void inTurn(() => openUrl(url)).finally(() => waiting.delete(url));
    }
    // The file that started the app arrived before anything listened.
    receive(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  }, []);
}
