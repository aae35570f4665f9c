import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Pacer } from '@/engine/pacing';

/**
 * Most of a small file's time is spent waiting, so several are in flight. In a browser they share transactions, and
 * more is quicker. On a phone a long queue would only delay the Reader's own reads.
 */
const FILES_AT_ONCE = Platform.OS === 'web' ? 128 : 8;
const SMALL_FILE_BYTES = 256 * 1024;

/** Runs `step` for each entry, but for one large file at a time. After a failure it starts no more. */
export async function forEachFile<T extends { size: number }>(
  entries: readonly T[],
  pacer: Pacer,
  step: (entry: T, index: number) => Promise<void>,
): Promise<void> {
  const [starting, large] = [pLimit(1), pLimit(1)];
  const failures: unknown[] = [];
  await pLimit(FILES_AT_ONCE).map(entries, async (entry, index) => {
    try {
      if (failures.length > 0) return;
      // One at a time, or every file would see time left in the same slice, and all would start without a pause.
      await starting(() => pacer.breathe());
      await (entry.size > SMALL_FILE_BYTES ? large(step, entry, index) : step(entry, index));
    } catch (error) {
      failures.push(error);
    }
  });
  if (failures.length > 0) throw failures[0];
}
