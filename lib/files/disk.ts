import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Pacer } from '@/engine/pacing';
import type { Folder } from './keys';
import { readWholeFile } from './wholeFile';

const KEY = /^(books|fonts|backgrounds|cache)\/([\da-f-]+)$/;
/** Writing blocks the thread, so a long file is written piece by piece. */
const PIECE_BYTES = 1024 * 1024;

function directoryOf(folder: Folder): Directory {
  return folder === 'cache' ? new Directory(Paths.cache, 'works') : new Directory(Paths.document, folder);
}

/** Keys come back from stored records, so they are checked before they become paths. */
function fileOf(key: string): File {
  const match = KEY.exec(key);
  if (!match) throw new Error(`Not a key of the file store: ${key}`);
  return new File(directoryOf(match[1] as Folder), match[2]);
}

/** Null when there is no such file. */
export async function sizeOnDisk(key: string): Promise<number | null> {
  const file = fileOf(key);
  return file.exists ? file.size : null;
}

export async function readFromDisk(key: string, start = 0, end = Infinity): Promise<Uint8Array> {
  const file = fileOf(key);
  if (start === 0 && end >= file.size) return readWholeFile(file);
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.max(0, Math.min(end, file.size) - start));
  } finally {
    handle.close();
  }
}

/** An interrupted write leaves a file that is too short. */
export async function writeToDisk(key: string, bytes: Uint8Array, pacer: Pacer): Promise<void> {
  const file = fileOf(key);
  file.create({ intermediates: true, overwrite: true });
  // On iOS only a handle reports a full disk as an error: `file.write` appends with a call that raises.
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      // A copy, so that native code is never handed a view into a longer buffer.
      handle.writeBytes(bytes.slice(at, at + PIECE_BYTES));
      await pacer.breathe();
    }
  } finally {
    handle.close();
  }
}

export async function deleteFromDisk(key: string): Promise<void> {
  const file = fileOf(key);
  if (file.exists) file.delete();
}

export async function keysOnDisk(folder: Folder): Promise<string[]> {
  const directory = directoryOf(folder);
  if (!directory.exists) return [];
  return directory
    .list()
    .map(({ name }) => `${folder}/${name}`)
    .filter((key) => KEY.test(key));
}
