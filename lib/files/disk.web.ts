import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Pacer } from '@/engine/pacing';
import type { Folder } from './keys';

/** Files are kept as blobs, which the browser can read by ranges without loading them. */
const blobs = createStore('vertical-text-book-reader', 'files');

export async function sizeOnDisk(key: string): Promise<number | null> {
  return (await get<Blob>(key, blobs))?.size ?? null;
}

export async function readFromDisk(key: string, start = 0, end = Infinity): Promise<Uint8Array> {
  const blob = await get<Blob>(key, blobs);
  if (!blob) throw new Error(`No stored file: ${key}`);
  return new Uint8Array(await blob.slice(start, Math.min(end, blob.size)).arrayBuffer());
}

export function writeToDisk(key: string, bytes: Uint8Array, _pacer: Pacer): Promise<void> {
  return set(key, new Blob([bytes as Uint8Array<ArrayBuffer>]), blobs);
}

export function deleteFromDisk(key: string): Promise<void> {
  return del(key, blobs);
}

export async function keysOnDisk(folder: Folder): Promise<string[]> {
  return (await keys<string>(blobs)).filter((key) => key.startsWith(`${folder}/`));
}
