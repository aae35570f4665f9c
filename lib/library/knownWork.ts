import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import type { OpenedText } from '@/engine/source/opening';
import { charStartsOf } from '@/engine/source/parts';
import { baseNameOf } from '@/engine/source/paths';
import { sizeInKey } from '@/lib/files/keys';
import type { IncomingCopy } from './incomingCopy';
import type { Shift, Work } from './work';
import { filesInRecord, readWorkFiles, type StoredMember, type WorkFiles } from './workFiles';
import { allWorks } from './works';

type Incoming = OpenedText<IncomingCopy>;

/** A work all of whose members are among the texts just opened. */
export interface KnownWork {
  work: Work;
  files: WorkFiles;
  /** For each of its members, the index of the same text among those just opened. */
  counterparts: number[];
}

/** Turns the refusal of a file that cannot be read into null. */
export function unlessRefused<T>(attempt: Promise<T>): Promise<T | null> {
  return attempt.catch((error) => (error instanceof Refusal ? null : Promise.reject(error)));
}

/** Makes a function that pairs a known work's members with the opened ones, or gives null if one is absent. */
function memberMatcher({ set, members }: Incoming, pacer: Pacer) {
  const byName = new Map(members.map(({ name }, index) => [baseNameOf(name), index]));

  async function isSame(known: StoredMember, index: number, hasSameName: boolean): Promise<boolean> {
    const { name, file } = members[index];
    if (known.uri === null) return hasSameName;
    // Comparing lengths first is what lets a new file open without being hashed.
    if (file.size !== sizeInKey(known.uri) || (set.archive && name !== known.name)) return false;
    const key = await unlessRefused(file.contentKey(pacer));
    return key === null ? hasSameName : key === known.uri;
  }

  async function counterpartOf(known: StoredMember, taken: Set<number>): Promise<number | null> {
    const namesake = byName.get(baseNameOf(known.name));
    if (namesake !== undefined && !taken.has(namesake) && (await isSame(known, namesake, true)))
      return namesake;
    for (let index = 0; !set.archive && index < members.length; index++) {
      const isCandidate = !taken.has(index) && members[index].size === known.size;
      if (isCandidate && (await isSame(known, index, false))) return index;
    }
    return null;
  }

  return async (known: StoredMember[]): Promise<number[] | null> => {
    if (known.length > members.length) return null;
    const taken = new Set<number>();
    for (const member of known) {
      const index = await counterpartOf(member, taken);
      if (index === null) return null;
      taken.add(index);
    }
    return [...taken];
  };
}

/** Of several, the one with the most members, then one that holds the opened text, then the latest read. */
export async function findKnownWork(incoming: Incoming, pacer: Pacer): Promise<KnownWork | null> {
  const match = memberMatcher(incoming, pacer);
  const sizes = new Set(incoming.members.map(({ file }) => file.size));
  const rank = (counterparts: number[]) =>
    counterparts.length * 2 + Number(counterparts.includes(incoming.openedIndex));
  let best: KnownWork | null = null;
  for (const work of allWorks()) {
    const isSameKind = (work.zipEntry === null) === (incoming.set.archive === null);
    if (!isSameKind || !sizes.has(sizeInKey(work.sourceUri))) continue;
    // A work whose list has vanished is still known by its first text, and so can be restored.
    const files = await readWorkFiles(work).catch(() => filesInRecord(work));
    const counterparts = await match(files.members);
    if (counterparts && (!best || rank(counterparts) > rank(best.counterparts)))
      best = { work, files, counterparts };
  }
  return best;
}

/** How the known work's positions move when it takes on the opened members. Empty when none does. */
export function shiftsOf({ files, counterparts }: KnownWork, { parts }: Incoming): Shift[] {
  const shifts: Shift[] = [];
  charStartsOf(files.members).forEach((from, i) => {
    const by = parts[counterparts[i]].charStart - from;
    if (by !== (shifts[shifts.length - 1]?.by ?? 0)) shifts.push({ from, by });
  });
  return shifts;
}
