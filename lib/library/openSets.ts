import { randomUUID } from 'expo-crypto';
import type { OpenedContents } from '@/engine/source/opening';
import type { IncomingCopy } from './incomingCopy';

export type OpenSet = OpenedContents<IncomingCopy>;

/** Sets live in memory until the next one is picked. Nothing of one is stored before a text is chosen from it. */
const openSets = new Map<string, OpenSet>();

export function holdSet(set: OpenSet): string {
  const setId = randomUUID();
  openSets.set(setId, set);
  return setId;
}

export function findSet(setId: string): OpenSet | null {
  return openSets.get(setId) ?? null;
}

export function releaseSets(): void {
  openSets.clear();
}
