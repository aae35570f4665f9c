import type { Pacer } from '../pacing';
import { Refusal } from '../refusal';
import type { PictureFinder } from './pictures';
import type { TextPart } from './textPart';

export interface Member {
  name: string;
  size: number;
  read(pacer: Pacer): Promise<Uint8Array>;
  readRange?: TextPart['readRange'];
}

/** The position at which each member of a work starts. */
export function charStartsOf(members: readonly { size: number }[]): number[] {
  let next = 0;
  return members.map(({ size }) => {
    const start = next;
    next += size + 1;
    return start;
  });
}

export function asParts(members: readonly Member[], findPicture: PictureFinder): TextPart[] {
  const charStarts = charStartsOf(members);
  return members.map(({ name, size, read, readRange }, i) => ({
    name,
    size,
    charStart: charStarts[i],
    readRange,
    async read(pacer) {
      const bytes = await read(pacer);
      // A file that has grown since it was listed would run into the next member's positions.
      if (bytes.length > size) throw new Refusal('unreadable');
      return bytes;
    },
    findPicture: (path) => findPicture(name, path),
  }));
}

/**
 * Reads a member's last byte before any other range, which shows whether all of it is there and sound. A sequence
 * can skip a member that is refused at its start, but not one that fails halfway.
 */
export function verifiedFirst(member: Member): Member {
  const { size, readRange } = member;
  if (!readRange) return member;
  let isVerified = false;
  return {
    ...member,
    async readRange(start, end, pacer) {
      if (!isVerified) await readRange(size - 1, size, pacer);
      isVerified = true;
      return readRange(start, end, pacer);
    },
  };
}
