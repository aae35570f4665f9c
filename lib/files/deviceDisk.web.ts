import { createStore, del, getMany, promisifyRequest, setMany } from 'idb-keyval';
import { LRUCache } from 'lru-cache';
import type { Pacer } from '@/engine/pacing';
import { batched } from '@/lib/batches';
import type { Disk } from './disk';
import { sizeInKey } from './keys';

/** A longer file is kept as a blob, which can be read by ranges. A shorter one is quicker as plain bytes. */
const BLOCK_BYTES = 128 * 1024;
const CACHED_BLOCKS = 64;
const COPIED_BYTES = 2 * 1024 * 1024;

type Content = Blob | Uint8Array;

const isBook = (key: string): boolean => key.startsWith('books/');

/** Making a blob copies its bytes, so a long one is made in pieces. */
async function blobOf(bytes: Uint8Array, pacer: Pacer): Promise<Blob> {
  const pieces = [];
  for (let start = 0; start < bytes.length; start += COPIED_BYTES) {
    await pacer.breathe();
    pieces.push(new Blob([bytes.subarray(start, start + COPIED_BYTES) as Uint8Array<ArrayBuffer>]));
  }
  return new Blob(pieces);
}

export function deviceDisk(): Disk {
  const store = createStore('vertical-text-book-reader', 'files');
  const blocks = new LRUCache<string, Uint8Array>({ max: CACHED_BLOCKS });
  // A transaction costs more than a small file does, so the files of an import share them.
  const get = batched((keys: string[]) => getMany<Content | undefined>(keys, store));
  const set = batched((files: [string, Content][]) => setMany(files, store).then((): void[] => []));
  const count = batched((keys: string[]) =>
    store('readonly', (files) => Promise.all(keys.map((key) => promisifyRequest(files.count(key))))),
  );

  async function readRange(key: string, start: number, end: number): Promise<Uint8Array> {
    const content = await get(key);
    if (!content) throw new Error(`No stored file: ${key}`);
    if (!(content instanceof Blob)) return content.subarray(start, end);
    return new Uint8Array(await content.slice(start, Math.min(end, content.size)).arrayBuffer());
  }

  return {
    async sizeOf(key) {
      // A write here is never torn, so a book need not be loaded to be measured.
      if (isBook(key)) return (await count(key)) > 0 ? sizeInKey(key) : null;
      const content = await get(key);
      return content instanceof Blob ? content.size : (content?.length ?? null);
    },

    // A read takes milliseconds however short it is, and an archive of chapters is read in hundreds of short
    // ones. Only books are cached, because a book's key names its content and so never goes stale.
    async read(key, start = 0, end = Infinity) {
      const blockStart = start - (start % BLOCK_BYTES);
      if (end > blockStart + BLOCK_BYTES || !isBook(key)) return readRange(key, start, end);
      const name = `${blockStart} ${key}`;
      const block = blocks.get(name) ?? (await readRange(key, blockStart, blockStart + BLOCK_BYTES));
      blocks.set(name, block);
      return block.slice(start - blockStart, end - blockStart);
    },

    async write(key, bytes, pacer) {
      return set([key, bytes.length > BLOCK_BYTES ? await blobOf(bytes, pacer) : bytes.slice()]);
    },

    remove: (key) => del(key, store),

    keysIn(folder) {
      const inFolder = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
      return store('readonly', (files) => promisifyRequest(files.getAllKeys(inFolder))) as Promise<string[]>;
    },
  };
}
