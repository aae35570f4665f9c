import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { SourceFile } from '@/engine/source/sourceFile';
import { readRange, withLocalCopy } from '@/lib/files/wholeFile';
import { bufferReleaser } from './bufferReleaser';

/** Lends the picked file to `read`, and cleans up once that has settled. */
export type PickedZip = <T>(read: (file: SourceFile) => Promise<T>) => Promise<T>;

const MEDIA_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

function inRanges(name: string, file: File): SourceFile {
  const releaseBuffers = bufferReleaser();
  return {
    name,
    size: file.size,
    async read(start, end) {
      const bytes = readRange(file, start, end);
      await releaseBuffers(bytes);
      return bytes;
    },
  };
}

/**
 * Asks for one ZIP of any size. Null when the reader cancels. This is not the document picker, which on Android
 * would copy a gigabyte on the UI thread.
 */
export async function pickZip(): Promise<PickedZip | null> {
  const { result: picked } = await File.pickFileAsync({ mimeTypes: MEDIA_TYPES });
  if (!picked) return null;
  return async (read) => {
    const lend = async (copy: File) => {
      // The copy of a file that another app streams comes out empty. An app that knows no size says 0.
      if (copy.size < picked.size) throw new Error(`Only ${copy.size} bytes were copied`);
      return read(inRanges(picked.name, copy));
    };
    // On iOS the picker has already made a copy.
    return Platform.OS === 'ios' ? lend(picked).finally(() => picked.delete()) : withLocalCopy(picked, lend);
  };
}
