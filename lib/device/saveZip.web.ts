import { createStore, del, get, set } from 'idb-keyval';
import type { ByteSink } from '@/lib/files/disk';
import { download } from './download';

/**
 * A blob that a page makes lies in memory, but one that comes out of IndexedDB lies on disk, and outlives its
 * record. So each piece passes through there, and the download is put together from those.
 */
export async function saveZip(name: string, fill: (sink: ByteSink) => Promise<void>): Promise<boolean> {
  const spool = createStore('vertical-text-book-reader-download', 'pieces');
  const pieces: Blob[] = [];
  try {
    await fill(async (bytes) => {
      await set('piece', new Blob([bytes as Uint8Array<ArrayBuffer>]), spool);
      pieces.push((await get<Blob>('piece', spool))!);
    });
  } finally {
    await del('piece', spool);
  }
  download(name, new Blob(pieces, { type: 'application/zip' }));
  return true;
}
