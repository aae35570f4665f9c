import { format } from 'date-fns/format';
import type { Pacer } from '@/engine/pacing';
import type { ProgressListener } from '@/engine/source/sourceFile';
import { pickZip } from '@/lib/device/pickZip';
import { saveZip } from '@/lib/device/saveZip';
import type { Backup, RestoreResult } from '@/lib/library/transfer/backup';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

export interface Watcher {
  /** Cancelling it makes the task reject with `Cancelled`. */
  pacer: Pacer;
  /** Called once the system's picker has closed and the work begins. */
  onStart(): void;
  onProgress: ProgressListener;
}

/** Saves the whole library as one ZIP, and resolves to its name. Null when the reader cancels the picker. */
export async function saveBackup(
  backup: Backup,
  { pacer, onStart, onProgress }: Watcher,
): Promise<string | null> {
  const name = `reader-backup-${format(new Date(), 'yyyy-MM-dd-HHmmss')}.zip`;
  const isSaved = await saveZip(name, async (sink) => {
    onStart();
    await writeBackup(await backup.entries(pacer), sink, pacer, onProgress);
  });
  return isSaved ? name : null;
}

/** Asks for a backup and merges it into the library. Null when the reader cancels the picker. */
export async function restoreBackup(
  backup: Backup,
  { pacer, onStart, onProgress }: Watcher,
): Promise<RestoreResult | null> {
  const lend = await pickZip();
  if (!lend) return null;
  onStart();
  return lend(async (file) => {
    const contents = await readBackup(file, pacer);
    return contents.kind === 'refused' ? contents : backup.restore(contents.entries, { pacer, onProgress });
  });
}
