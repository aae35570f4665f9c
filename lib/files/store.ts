import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import type { SourceFile } from '@/engine/source/sourceFile';
import { deleteFromDisk, keysOnDisk, readFromDisk, sizeOnDisk, writeToDisk } from './disk';
import { keyForContent, sizeInKey, type Folder } from './keys';

/** A file is written before the record that names it, so the sweep must leave this run's files alone. */
const keptThisRun = new Set<string>();

/** A file that was cut short counts as missing. */
export async function isStored(key: string): Promise<boolean> {
  return (await sizeOnDisk(key).catch(() => null)) === sizeInKey(key);
}

/** Writes the file unless it is already there. A failed write leaves nothing behind. */
export async function storeUnderKey(key: string, bytes: Uint8Array, pacer: Pacer): Promise<void> {
  keptThisRun.add(key);
  if (await isStored(key)) return;
  try {
    await writeToDisk(key, bytes, pacer);
  } catch (error) {
    await discardFile(key);
    throw error;
  }
}

/** Resolves to the file's key. */
export async function storeBytes(folder: Folder, bytes: Uint8Array, pacer: Pacer): Promise<string> {
  const key = await keyForContent(folder, bytes, pacer);
  await storeUnderKey(key, bytes, pacer);
  return key;
}

/** Rejects with a `Refusal` that tells a file that is gone from one that cannot be read. */
export async function readStored(key: string, start = 0, end = Infinity): Promise<Uint8Array> {
  const bytes = await readFromDisk(key, start, end).catch(() => null);
  if (bytes?.length === Math.max(0, Math.min(end, sizeInKey(key)) - start)) return bytes;
  throw new Refusal((await isStored(key)) ? 'unreadable' : 'vanished');
}

export function storedFile(name: string, key: string): SourceFile {
  return { name, size: sizeInKey(key), read: (start, end) => readStored(key, start, end) };
}

/** Never fails: what cannot be deleted now is left to a later sweep. */
export function discardFile(key: string): Promise<void> {
  return deleteFromDisk(key).catch(() => undefined);
}

/** Deletes the files of a folder that no record names. */
export async function sweepFolder(folder: Folder, inUse: ReadonlySet<string | null>): Promise<void> {
  for (const key of await keysOnDisk(folder)) {
    if (!inUse.has(key) && !keptThisRun.has(key)) await discardFile(key);
  }
}
