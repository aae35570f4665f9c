import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { yieldThread } from '@/lib/threadPacer';

const PIECE_BYTES = 4 * 1024 * 1024;

/** The folder of the cache in which the document picker leaves its copies. Ours join them, to be cleared with them. */
export const handedCopies = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

async function readInPieces(file: File, size: number): Promise<Uint8Array> {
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

/** `open()` throws for a file that another Android app provides, so its copy is read instead. */
async function readThroughCopy(file: File, size: number): Promise<Uint8Array> {
  const copy = new File(handedCopies(), randomUUID());
  copy.create({ intermediates: true });
  try {
    await file.copy(copy, { overwrite: true });
    // A provider that answers through a pipe leaves the copy empty, and then only `bytes()` can read it.
    return await (copy.size === size ? readInPieces(copy, size) : file.bytes());
  } finally {
    if (copy.exists) copy.delete();
  }
}

/** On Android `bytes()` holds a file twice over on the Java heap, which has no room for a large one. */
export async function readWholeFile(file: File): Promise<Uint8Array> {
  const size = file.size ?? 0;
  if (size <= 4 * PIECE_BYTES) return file.bytes();
  return file.uri.startsWith('content:') ? readThroughCopy(file, size) : readInPieces(file, size);
}
