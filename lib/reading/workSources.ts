import type { TextPart } from '@/engine/source/textPart';
import { readWorkCache } from '@/lib/files/workCache';
import { loadParts } from '@/lib/library/loadParts';
import { findWork } from '@/lib/library/works';

type Sources = Promise<[parts: TextPart[], savedOutline: string | null]>;

let early: { workId: string; sources: Sources } | null = null;

function load(workId: string): Sources {
  const isNew = findWork(workId)?.lastPage === null;
  return Promise.all([loadParts(workId), isNew ? null : readWorkCache(workId)]);
}

/** Starts on storage at the tap, so that it works while the Reader is being mounted. */
export function requestSources(workId: string): void {
  early = { workId, sources: load(workId) };
  // The Reader meets a failure when it takes them.
  early.sources.catch(() => undefined);
}

/** A work's texts and its saved outline. Rejects with a `Refusal` if its files are gone. */
export function takeSources(workId: string): Sources {
  const sources = early?.workId === workId ? early.sources : load(workId);
  early = null;
  return sources;
}
