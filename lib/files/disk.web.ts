import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Pacer } from '@/engine/pacing';
import type { Folder } from './keys';

/** Files are kept as blobs, which the browser can read by ranges without loading them. */
const blobs = createStore('vertical-text-book-reader', 'files');

const BLOCK_BYTES = 128 * 1024;
const MOST_BLOCKS = 64;
/** Only books are read by ranges, and a book's key names its content, so a block never goes stale. */
const recentBlocks = new Map<string, Uint8Array>();

/** The file last found, since a book is measured just before it is read. */
let lastFound: { key: string; blob: Blob | undefined } | null = null;

export async function sizeOnDisk(key: string): Promise<number | null> {
  lastFound = { key, blob: await get<Blob>(key, blobs) };
  return lastFound.blob?.size ?? null;
}

async function readBlob(key: string, start: number, end: number): Promise<Uint8Array> {
  const blob = (lastFound?.key === key && lastFound.blob) || (await get<Blob>(key, blobs));
  if (!blob) throw new Error(`No stored file: ${key}`);
  return new Uint8Array(await blob.slice(start, Math.min(end, blob.size)).arrayBuffer());
}

/** A read takes milliseconds however short it is, and an archive of chapters is read in hundreds of short ones. */
export async function readFromDisk(key: string, start = 0, end = Infinity): Promise<Uint8Array> {
  const blockStart = start - (start % BLOCK_BYTES);
  if (end > blockStart + BLOCK_BYTES) return readBlob(key, start, end);
  const name = `${blockStart} ${key}`;
  const block = recentBlocks.get(name) ?? (await readBlob(key, blockStart, blockStart + BLOCK_BYTES));
  recentBlocks.delete(name);
  recentBlocks.set(name, block);
  if (recentBlocks.size > MOST_BLOCKS) recentBlocks.delete(recentBlocks.keys().next().value!);
  return block.slice(start - blockStart, end - blockStart);
}

export function writeToDisk(key: string, bytes: Uint8Array, _pacer: Pacer): Promise<void> {
  lastFound = null;
  return set(key, new Blob([bytes as Uint8Array<ArrayBuffer>]), blobs);
}

export function deleteFromDisk(key: string): Promise<void> {
  lastFound = null;
  return del(key, blobs);
}

export async function keysOnDisk(folder: Folder): Promise<string[]> {
  return (await keys<string>(blobs)).filter((key) => key.startsWith(`${folder}/`));
}
