import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import type { ProgressListener, SourceFile } from '@/engine/source/sourceFile';
import { batchesOf } from '@/lib/batches';
import type { ByteSink } from '@/lib/files/disk';
import { progressCounter } from '@/lib/library/progressCounter';
import { ZipWriter } from './zipWriter';

const PIECE_BYTES = 512 * 1024;
/** A browser takes a millisecond or two over any read, however short, but serves many at once. */
const PIECES_AT_ONCE = 16;

interface Piece {
  file: SourceFile;
  start: number;
}

function piecesOf(file: SourceFile): Piece[] {
  const length = Math.max(1, Math.ceil(file.size / PIECE_BYTES));
  return Array.from({ length }, (_, index) => ({ file, start: index * PIECE_BYTES }));
}

async function readPiece({ file, start }: Piece): Promise<Uint8Array> {
  const end = Math.min(start + PIECE_BYTES, file.size);
  const bytes = await file.read(start, end);
  if (bytes.length !== end - start) throw new Refusal('unreadable');
  return bytes;
}

/** Streams `files` into one ZIP, holding a few megabytes at a time. */
export async function writeBackup(
  files: readonly SourceFile[],
  sink: ByteSink,
  pacer: Pacer,
  onProgress?: ProgressListener,
): Promise<void> {
  const zip = new ZipWriter(sink, pacer);
  const pieces = files.flatMap(piecesOf);
  const count = progressCounter(pieces.length, onProgress);
  for (const batch of batchesOf(pieces, PIECES_AT_ONCE)) {
    const contents = await Promise.all(batch.map(readPiece));
    for (const [index, { file, start }] of batch.entries()) {
      if (start === 0) zip.startEntry(file.name);
      await zip.write(contents[index]);
    }
    count(batch.length);
  }
  await zip.end();
}
