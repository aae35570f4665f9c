import { clearInitialURL } from 'expo-linking';
import { Observable } from '@/lib/observable';

/** The URIs of files that other apps have handed over, oldest first. */
export const incomingUris = new Observable<readonly string[]>([]);

/** Queues the URL if it is a file's, and says whether it was. */
export function queueIfFile(url: string | null): boolean {
  if (!url || !/^(?:content|file):/i.test(url)) return false;
  // Linking keeps the last URL, and would hand it over again the next time the root mounts.
  clearInitialURL();
  if (!incomingUris.get().includes(url)) incomingUris.set([...incomingUris.get(), url]);
  return true;
}

export function dequeue(uri: string): void {
  incomingUris.set(incomingUris.get().filter((other) => other !== uri));
}
