import { useSyncExternalStore } from 'react';
import { Observable } from './observable';

/** Each is the key of a message under `note` in the strings. */
export type NoticeKey =
  /** Stored data could not be read, and defaults stand in for it. */
  | 'readFailed'
  /** A change could not be stored, and lasts until the app closes. */
  | 'saveFailed'
  /** Over 20 MB. */
  | 'large'
  | 'fontFailed'
  | 'lastPage'
  /** Takes `name`. */
  | 'partSkipped'
  /** Takes `encoding`. */
  | 'undecodable';

export interface Notice {
  key: NoticeKey;
  values?: Record<string, string | number>;
}

const waiting = new Observable<readonly Notice[]>([]);

/** Queues a toast, unless the same one is already waiting. */
export function notify(notice: Notice): void {
  const isRepeat = waiting.get().some((other) => JSON.stringify(other) === JSON.stringify(notice));
  if (!isRepeat) waiting.set([...waiting.get(), notice]);
}

/** Takes a notice off the queue once it has been shown. */
export function dismissNotice(notice: Notice): void {
  waiting.set(waiting.get().filter((other) => other !== notice));
}

export function currentNotice(): Notice | null {
  return waiting.get()[0] ?? null;
}

/** The notice to show now. */
export function useNotice(): Notice | null {
  return useSyncExternalStore(waiting.subscribe, currentNotice);
}
