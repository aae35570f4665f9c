import { Directory, FileMode, type File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { ByteSink } from '@/lib/files/disk';
import { bufferReleaser } from './bufferReleaser';
import { pickFolderUri } from './folders';

function append(file: File, bytes: Uint8Array): void {
  // Android's handle on a picked folder's file does not keep its descriptor from being garbage-collected.
  if (Platform.OS === 'android') return file.write(bytes, { append: true });
  // On iOS only a handle reports a full disk as an error. `write` would crash the app.
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/**
 * Asks where to save, then has `fill` write the file piece by piece. Resolves to false if the reader cancels the
 * picker. If `fill` or a write fails, no partial file is left.
 */
export async function saveZip(name: string, fill: (sink: ByteSink) => Promise<void>): Promise<boolean> {
  const folderUri = await pickFolderUri();
  if (folderUri === null) return false;
  const file = new Directory(folderUri).createFile(name, 'application/zip');
  const releaseBuffers = bufferReleaser();
  let written = 0;
  try {
    await fill(async (bytes) => {
      append(file, bytes);
      written += bytes.length;
      await releaseBuffers(bytes);
    });
    // Another app's folder may take "append" for "overwrite".
    if (file.size !== written) throw new Error(`Only ${file.size} of ${written} bytes were saved`);
    return true;
  } catch (error) {
    file.delete();
    throw error;
  }
}
