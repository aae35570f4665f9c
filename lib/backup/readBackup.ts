import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import type { SourceFile } from '@/engine/source/sourceFile';
import { isArchive } from '@/engine/source/zip/archive';
import { readDirectory } from '@/engine/source/zip/directory';
import { extractEntry } from '@/engine/source/zip/extract';
import type { BackupEntry } from '@/lib/library/transfer/backup';

const READ_AHEAD_BYTES = 1024 * 1024;

type BackupContents =
  { kind: 'listed'; entries: BackupEntry[] } | { kind: 'refused'; cause: 'foreign' | 'damaged' };

/** A backup is thousands of small entries that are read in order, so one long read serves many of them. */
function withReadAhead(file: SourceFile): SourceFile {
  let held: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array() };
  return {
    name: file.name,
    size: file.size,
    async read(start, end) {
      if (start < held.start || Math.min(end, file.size) > held.start + held.bytes.length)
        held = { start, bytes: await file.read(start, Math.max(end, start + READ_AHEAD_BYTES)) };
      return held.bytes.subarray(start - held.start, end - held.start);
    },
  };
}

/** Safari unpacks a downloaded ZIP, and packing that folder again puts its name before every entry's. */
function enclosingFolderOf(names: string[]): string {
  const folder = /^[^/]*\//.exec(names[0] ?? '')?.[0] ?? '';
  return names.every((name) => name.startsWith(folder)) ? folder : '';
}

/** Lists a backup's entries without loading any. The limits on a book's archive do not apply to it. */
export async function readBackup(picked: SourceFile, pacer: Pacer): Promise<BackupContents> {
  const file = withReadAhead(picked);
  if (!(await isArchive(file))) return { kind: 'refused', cause: 'foreign' };
  const directory = await readDirectory(file, pacer, Infinity).catch((error) => {
    if (error instanceof Refusal && error.detail === 'damaged') return null;
    throw error;
  });
  if (!directory?.isWhole) return { kind: 'refused', cause: 'damaged' };
  const folder = enclosingFolderOf(directory.records.map(({ name }) => name));
  const entries = directory.records.map((record): BackupEntry => ({
    name: record.name.slice(folder.length),
    read: (entryPacer) => extractEntry(file, record, entryPacer),
  }));
  return { kind: 'listed', entries };
}
