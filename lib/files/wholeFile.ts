import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { yieldThread } from '@/lib/threadPacer';

const PIECE_BYTES = 4 * 1024 * 1024;

/** The folder of the cache in which the document picker leaves its copies. Ours join them, to be cleared with them. */
export const handedCopies = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

/** The bytes from `start` up to `end`, or to the end of the file if that is nearer. It blocks. */
export function readRange(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.max(0, Math.min(end, file.size) - start));
  } finally {
    handle.close();
  }
}

/** `open()` throws for a file that another Android app provides, so `read` is lent a copy of it. */
export async function withLocalCopy<T>(file: File, read: (copy: File) => Promise<T>): Promise<T> {
  const copy = new File(handedCopies(), randomUUID());
  copy.create({ intermediates: true });
  try {
    await file.copy(copy, { overwrite: true });
    return await read(copy);
  } finally {
    if (copy.exists) copy.delete();
  }
}

async function readInPieces(file: File, size: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  let length = 0;
  while (length < size) {
    const piece = readRange(file, length, Math.min(length + PIECE_BYTES, size));
    if (piece.length === 0) break;
    bytes.set(piece, length);
    length += piece.length;
    await yieldThread();
  }
  return bytes.subarray(0, length);
}

/** On Android `bytes()` holds a file twice over on the Java heap, which has no room for a large one. */
export async function readWholeFile(file: File, size = file.size ?? 0): Promise<Uint8Array> {
  if (size <= 4 * PIECE_BYTES) return file.bytes();
  if (!file.uri.startsWith('content:')) return readInPieces(file, size);
  // A provider that answers through a pipe leaves the copy empty, and then only `bytes()` can read it.
  return withLocalCopy(file, (copy) => (copy.size === size ? readInPieces(copy, size) : file.bytes()));
}
