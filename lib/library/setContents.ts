import { useEffect, useMemo, useState } from 'react';
import { baseNameOf, isTextName } from '@/engine/source/paths';
import { sizeInKey } from '@/lib/files/keys';
import { threadPacer } from '@/lib/threadPacer';
import { findSet, type OpenSet } from './openSets';
import type { Work } from './work';
import { filesInRecord, readWorkFiles } from './workFiles';
import { allWorks, useWorks } from './works';

export interface ContentsRow {
  /** What `openSetEntry` takes. */
  path: string;
  size: number;
  isArchive: boolean;
  /** The work in the Library that this row belongs to, if it has been opened. */
  work: Work | null;
}

export interface SetContents {
  /** Null for loose files. */
  archiveName: string | null;
  rows: ContentsRow[];
}

/** Loose files are told by name and length, so that listing a folder reads none of them. */
const looseLabel = (name: string, size: number) => `${size} ${baseNameOf(name)}`;

/** The label of the loose file that a work began with: its first text, or its archive. */
function pickedAs({ fileName, zipEntry, textSize, sourceUri }: Work): string {
  if (zipEntry === null) return looseLabel(fileName, textSize);
  return looseLabel(fileName.slice(0, fileName.indexOf('/')), sizeInKey(sourceUri));
}

async function worksFrom({ set, choices }: OpenSet, works: readonly Work[]): Promise<Work[]> {
  const { archive } = set;
  if (!archive) {
    const labels = new Set(choices.map(({ name, size }) => looseLabel(name, size)));
    return works.filter((work) => labels.has(pickedAs(work)));
  }
  const alike = works.filter((work) => work.zipEntry !== null && sizeInKey(work.sourceUri) === archive.size);
  const key = alike.length > 0 ? await archive.contentKey(threadPacer()) : null;
  return alike.filter((work) => work.sourceUri === key);
}

/** The id of the work that each path belongs to. The most recently opened one wins. */
export async function workIdsByPath(contents: OpenSet, works: readonly Work[]): Promise<Map<string, string>> {
  const labelOf = contents.set.archive ? (name: string) => name : looseLabel;
  const byLabel = new Map<string, string>();
  for (const work of (await worksFrom(contents, works)).reverse()) {
    if (!contents.set.archive && work.zipEntry !== null) {
      byLabel.set(pickedAs(work), work.id);
      continue;
    }
    const { members } = await readWorkFiles(work).catch(() => filesInRecord(work));
    for (const { name, size } of members) byLabel.set(labelOf(name, size), work.id);
  }
  const ids = new Map<string, string>();
  for (const { name, size } of contents.choices) {
    const id = byLabel.get(labelOf(name, size));
    if (id) ids.set(name, id);
  }
  return ids;
}

/** The rows of the contents screen, in natural order. Null once the set is gone, as it is after a restart. */
export function useSetContents(setId: string): SetContents | null {
  const contents = findSet(setId);
  const works = useWorks();
  const [workIds, setWorkIds] = useState<ReadonlyMap<string, string>>(new Map());

  // The screen stays mounted under the Reader, and a page turn changes `works` but none of this.
  const sources = works.map(({ id, sourceUri, sequenceGroup }) => id + sourceUri + sequenceGroup).join();
  useEffect(() => {
    if (!contents) return;
    let isCurrent = true;
    const listed = allWorks().filter((work) => work.listed);
    workIdsByPath(contents, listed).then(
      (ids) => isCurrent && setWorkIds(ids),
      // The rows are complete without their progress.
      () => undefined,
    );
    return () => void (isCurrent = false);
  }, [contents, sources]);

  return useMemo(() => {
    if (!contents) return null;
    const byId = new Map(works.map((work) => [work.id, work]));
    const { archive } = contents.set;
    return {
      archiveName: archive && baseNameOf(archive.name),
      rows: contents.choices.map(({ name, size }) => ({
        path: name,
        size,
        isArchive: !isTextName(name),
        work: byId.get(workIds.get(name) ?? '') ?? null,
      })),
    };
  }, [contents, works, workIds]);
}
