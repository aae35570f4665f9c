import { FileMode, type File } from 'expo-file-system';
import { yieldThread } from '@/lib/threadPacer';

const PIECE_BYTES = 4 * 1024 * 1024;

/** On Android `bytes()` holds a file twice over on the Java heap, which has no room for a large one. */
export async function readWholeFile(file: File): Promise<Uint8Array> {
  const size = file.size ?? 0;
  if (size <= 4 * PIECE_BYTES) return file.bytes();
  const bytes = new Uint8Array(size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    let length = 0;
    while (length < size) {
      const piece = handle.readBytes(Math.min(PIECE_BYTES, size - length));
      if (piece.length === 0) break;
      bytes.set(piece, length);
      length += piece.length;
      await yieldThread();
    }
    return bytes.subarray(0, length);
  } finally {
    handle.close();
  }
}
