import { strFromU8, strToU8 } from 'fflate';
import { Pacer } from '@/engine/pacing';
import { readFromDisk, writeToDisk } from './disk';

/** Null when there is none. It may be stale or cut short, so the caller must check what it gets. */
export function readWorkCache(workId: string): Promise<string | null> {
  return readFromDisk(`cache/${workId}`)
    .then((bytes) => strFromU8(bytes))
    .catch(() => null);
}

/** Keeps what can be worked out again, so a failure is not worth a word. */
export function writeWorkCache(workId: string, text: string): Promise<void> {
  return writeToDisk(`cache/${workId}`, strToU8(text), new Pacer()).catch(() => undefined);
}
