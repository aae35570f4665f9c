import { randomUUID } from 'expo-crypto';
import { describeText } from '@/engine/book/describeText';
import { Cancelled, type Pacer } from '@/engine/pacing';
import type { OpenedText } from '@/engine/source/opening';
import type { TextPart } from '@/engine/source/textPart';
import { notify } from '@/lib/notices';
import { currentSettings } from '@/lib/settings/store';
import { threadPacer } from '@/lib/threadPacer';
import { copyInBackground, finishCopying } from './backgroundCopy';
import type { IncomingCopy } from './incomingCopy';
import { keepSources, sourceOf } from './keepSources';
import { findKnownWork, shiftsOf, unlessRefused, type KnownWork } from './knownWork';
import { handOverParts } from './loadParts';
import { followGrowth, type Work } from './work';
import { addUnsavedWork, changeWork, findWork, loadWorks } from './works';

type Incoming = OpenedText<IncomingCopy>;

export interface OpenedWork {
  kind: 'work';
  workId: string;
  /** Set when the Reader should open at this position instead of the saved place. */
  startAt?: number;
}

async function describePart(part: TextPart, pacer: Pacer) {
  return describeText(await part.read(pacer), part.name, currentSettings().encodingMode);
}

/** Null when the files could not be copied, which the reader is told. */
function tryKeeping(incoming: Incoming, known: KnownWork | null, pacer: Pacer) {
  return keepSources(incoming, known, pacer).catch((error) => {
    if (error instanceof Cancelled) throw error;
    notify({ key: 'saveFailed' });
    return null;
  });
}

/** The work can be read at once. Its record is written only after its files. */
function addWork(incoming: Incoming, description: Pick<Work, 'title' | 'author' | 'encoding'>): OpenedWork {
  const { parts, members, openedIndex } = incoming;
  const workId = randomUUID();
  const { charStart } = parts[openedIndex];
  addUnsavedWork({
    id: workId,
    ...description,
    ...sourceOf(incoming, { ...parts[0], uri: null }),
    sequenceGroup: null,
    lastCharOffset: charStart,
    lastPage: null,
    totalPages: null,
    lastOpenedAt: new Date().toISOString(),
    revision: 0,
    growth: [],
    listed: true,
  });
  handOverParts(workId, parts);
  copyInBackground(async () => {
    const pacer = threadPacer();
    const source = await tryKeeping(incoming, null, pacer);
    if (source) return void (await changeWork(workId, { ...source, unsaved: undefined }));
    // With its key, the work is still recognised when the same file is opened again in this run.
    const sourceUri = await members[0].file.contentKey(pacer).catch(() => '');
    await changeWork(workId, { sourceUri });
  });
  return { kind: 'work', workId, startAt: openedIndex > 0 ? charStart : undefined };
}

/** A known work resumes from its first member, and from the member that holds its place. */
function startFor({ parts, openedIndex }: Incoming, place: number): number | undefined {
  const { charStart, size } = parts[openedIndex];
  const holdsPlace = place >= charStart && place <= charStart + size;
  return openedIndex === 0 || (holdsPlace && currentSettings().restoreOnResume) ? undefined : charStart;
}

/** Restores whatever has vanished, and takes on new members and pictures. */
async function reopenWork(incoming: Incoming, known: KnownWork, pacer: Pacer): Promise<OpenedWork> {
  const workId = known.work.id;
  const source = await tryKeeping(incoming, known, pacer);
  const before = findWork(workId) ?? known.work;
  const shifts = shiftsOf(known, incoming);
  // The members, the place and the shifts that bookmarks follow all change in one write.
  const moved = shifts.length > 0 && {
    growth: [...before.growth, shifts],
    lastCharOffset: followGrowth(before.lastCharOffset, [shifts]),
    revision: before.revision + 1,
  };
  const isSaved =
    source && (await changeWork(workId, { ...source, ...moved, listed: true, unsaved: undefined }));

  const grows = shifts.length > 0 || incoming.members.length > known.files.members.length;
  if (grows && !isSaved && !before.unsaved) {
    // Places saved from now on must fit the members that the next run will find.
    if (source) await changeWork(workId, before);
    handOverParts(workId, null);
    return { kind: 'work', workId };
  }
  // A list of loose files may hold pictures and members that this pick lacks.
  handOverParts(workId, source?.sequenceGroup && !incoming.set.archive ? null : incoming.parts);
  return { kind: 'work', workId, startAt: startFor(incoming, (moved || before).lastCharOffset) };
}

/** Finds or makes the work for a text that has been opened. Refuses one that is empty or no text. */
export async function registerWork(incoming: Incoming, pacer: Pacer): Promise<OpenedWork> {
  const { parts, openedIndex } = incoming;
  const own = await describePart(parts[openedIndex], pacer);
  await Promise.all([finishCopying(), loadWorks()]);
  const known = await findKnownWork(incoming, pacer);
  if (known) return reopenWork(incoming, known, pacer);
  const ofFirstMember = openedIndex > 0 ? await unlessRefused(describePart(parts[0], pacer)) : null;
  await pacer.breathe();
  return addWork(incoming, ofFirstMember ?? own);
}
