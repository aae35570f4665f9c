import { Refusal } from '@/engine/refusal';
import { looseEntry } from '@/engine/source/fileSet';
import { asParts } from '@/engine/source/parts';
import { pictureFinder } from '@/engine/source/pictures';
import type { TextPart } from '@/engine/source/textPart';
import { archiveSet } from '@/engine/source/zip/archive';
import { isStored, readStored, storedFile } from '@/lib/files/store';
import { threadPacer } from '@/lib/threadPacer';
import { withInflatedCopies } from './inflatedCopies';
import type { Work } from './work';
import { readWorkFiles, type StoredMember, type WorkFiles } from './workFiles';
import { findWork } from './works';

/** Parts that an import has just read, so that the Reader neither waits for the copy nor inflates twice. */
const inHand = new Map<string, TextPart[]>();

/** Only a work that has not reached storage needs its parts held beyond the Reader's first request. */
function releaseStoredParts(): void {
  for (const workId of inHand.keys()) if (!findWork(workId)?.unsaved) inHand.delete(workId);
}

/** Null makes the Reader read the work from storage. */
export function handOverParts(workId: string, parts: TextPart[] | null): void {
  releaseStoredParts();
  if (parts) inHand.set(workId, parts);
}

const refuseUnreadable = () => Promise.reject(new Refusal('unreadable'));

async function archiveParts(work: Work, { members }: WorkFiles): Promise<TextPart[]> {
  const set = await archiveSet(storedFile(work.fileName, work.sourceUri), threadPacer());
  const entries = new Map(set.entries.map((entry) => [entry.name, entry]));
  const readable = members.map((member) => ({
    ...member,
    read: entries.get(member.name)?.read ?? refuseUnreadable,
  }));
  return asParts(readable, set.findPicture);
}

async function isAnyStored(members: StoredMember[]): Promise<boolean> {
  for (const { uri } of members) if (uri !== null && (await isStored(uri))) return true;
  return false;
}

async function looseParts({ members, pictures }: WorkFiles): Promise<TextPart[]> {
  if (!(await isAnyStored(members))) throw new Refusal('vanished');
  return asParts(
    members.map(({ name, size, uri }) => ({
      name,
      size,
      read: uri === null ? refuseUnreadable : () => readStored(uri),
      readRange: uri === null ? undefined : (start: number, end: number) => readStored(uri, start, end),
    })),
    pictureFinder(() => pictures.map(({ name, uri }) => looseEntry(storedFile(name, uri)))),
  );
}

/** A work's texts, none of them read yet. Rejects with the `Refusal` 'vanished' when its files are gone. */
export async function loadParts(workId: string): Promise<TextPart[]> {
  const parts = inHand.get(workId);
  releaseStoredParts();
  const work = findWork(workId);
  if (!work) throw new Refusal('vanished');
  if (parts) return work.zipEntry === null ? parts : withInflatedCopies(workId, parts, { lookFirst: false });
  const files = await readWorkFiles(work).catch(() => Promise.reject(new Refusal('vanished')));
  if (work.zipEntry === null) return looseParts(files);
  return withInflatedCopies(workId, await archiveParts(work, files), { lookFirst: true });
}
