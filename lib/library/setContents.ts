import { useEffect, useMemo, useState } from 'react';
import { baseNameOf, isTextName } from '@/engine/source/paths';
import { sizeInKey } from '@/lib/files/keys';
import { threadPacer } from '@/lib/threadPacer';
import type { IncomingCopy } from './incomingCopy';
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

interface NamedFile {
  name: string;
  size: number;
}

/** The loose file that a work began with: its first text, or its archive. */
function pickedAs({ fileName, zipEntry, textSize, sourceUri }: Work): NamedFile {
  if (zipEntry === null) return { name: fileName, size: textSize };
  return { name: fileName.slice(0, fileName.indexOf('/')), size: sizeInKey(sourceUri) };
}

async function membersOf(work: Work): Promise<NamedFile[]> {
  return (await readWorkFiles(work).catch(() => filesInRecord(work))).members;
}

/** Loose files are told by name and length, so that listing a folder reads none of them. */
function pathsAmongLooseFiles({ choices }: OpenSet) {
  const namesakes = new Map<string, NamedFile[]>();
  for (const choice of choices) {
    const name = baseNameOf(choice.name);
    namesakes.set(name, [...(namesakes.get(name) ?? []), choice]);
  }
  const pathsOf = ({ name, size }: NamedFile) =>
    (namesakes.get(baseNameOf(name)) ?? [])
      .filter((choice) => choice.size === size)
      .map((choice) => choice.name);
  return async (work: Work) => {
    const paths = pathsOf(pickedAs(work));
    return paths.length > 0 && work.zipEntry === null ? (await membersOf(work)).flatMap(pathsOf) : paths;
  };
}

async function pathsInArchive(archive: IncomingCopy, work: Work): Promise<string[]> {
  if (work.zipEntry === null || sizeInKey(work.sourceUri) !== archive.size) return [];
  if (work.sourceUri !== (await archive.contentKey(threadPacer()))) return [];
  return (await membersOf(work)).map(({ name }) => name);
}

/** The id of the work that each path belongs to. The most recently opened one wins. */
async function workIdsByPath(contents: OpenSet): Promise<Map<string, string>> {
  const { archive } = contents.set;
  const pathsOf = archive ? (work: Work) => pathsInArchive(archive, work) : pathsAmongLooseFiles(contents);
  const ids = new Map<string, string>();
  for (const work of allWorks().filter(({ listed }) => listed)) {
    for (const path of await pathsOf(work)) if (!ids.has(path)) ids.set(path, work.id);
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
    workIdsByPath(contents).then(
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
      rows: contents.choices.map((choice) => ({
        path: choice.name,
        // Only for the rows on screen, since a picked folder may be slow to answer.
        get size() {
          return choice.size;
        },
        isArchive: !isTextName(choice.name),
        work: byId.get(workIds.get(choice.name) ?? '') ?? null,
      })),
    };
  }, [contents, works, workIds]);
}
