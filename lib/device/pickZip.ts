import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { SourceFile } from '@/engine/source/sourceFile';

/** Lends the picked file to `read`, and cleans up once that has settled. */
export type PickedZip = <T>(read: (file: SourceFile) => Promise<T>) => Promise<T>;

const MEDIA_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

function readRange(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.max(0, Math.min(end, file.size) - start));
  } finally {
    handle.close();
  }
}

/**
 * Asks for one ZIP of any size. Null when the reader cancels. This is not the document picker, which on Android
 * would copy a gigabyte on the UI thread.
 */
export async function pickZip(): Promise<PickedZip | null> {
  const { result: picked } = await File.pickFileAsync({ mimeTypes: MEDIA_TYPES });
  if (!picked) return null;
  return async (read) => {
    // iOS hands over a copy. Android hands over another app's file, which may not be readable by ranges.
    const copy = Platform.OS === 'ios' ? picked : new File(Paths.cache, 'picked.zip');
    try {
      if (copy !== picked) await picked.copy(copy, { overwrite: true });
      // The copy of a file that another app streams comes out empty.
      if (copy.size !== picked.size) throw new Error(`Only ${copy.size} bytes were copied`);
      return await read({
        name: picked.name,
        size: copy.size,
        read: async (start, end) => readRange(copy, start, end),
      });
    } finally {
      if (copy.exists) copy.delete();
    }
  };
}
