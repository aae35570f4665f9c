import { str as crc32 } from 'crc-32';
import type { TextPart } from '@/engine/source/textPart';
import { readFromDisk, writeToDisk } from '@/lib/files/disk';
import { threadPacer } from '@/lib/threadPacer';
import { afterCopying } from './backgroundCopy';

/** A smaller text inflates in about the time that it takes to read a file. */
const WORTH_KEEPING_BYTES = 64 * 1024;

/**
 * Keeps an archive's long texts in the cache as they are inflated and verified, so that reopening them waits
 * for neither. A work's archive never changes, so a copy of the right length is the right text.
 */
export function withInflatedCopies(
  workId: string,
  parts: TextPart[],
  { lookFirst }: { lookFirst: boolean },
): TextPart[] {
  return parts.map((part): TextPart => {
    if (part.size < WORTH_KEEPING_BYTES) return part;
    const key = `cache/${workId}-${crc32(part.name) >>> 0}-${part.size}`;
    return {
      ...part,
      async read(pacer) {
        const copy = lookFirst ? await readFromDisk(key).catch(() => null) : null;
        if (copy?.length === part.size) return copy;
        const bytes = await part.read(pacer);
        afterCopying()
          .then(() => writeToDisk(key, bytes, threadPacer()))
          .catch(() => undefined);
        return bytes;
      },
    };
  });
}
