import { MemoryStorage, openWork, startLibrary } from '@/test/library';
import { Pagination } from '@/engine/book/pagination';
import { flowingProse } from '@/test/books';
import { zipOf } from '@/test/sourceFiles';
import { bookOf, shapeOf } from '@/test/typeset';

/** The second chapter is long enough to be read by ranges. */
const SERIAL = { '1.txt': '一の巻。', '2.txt': `${flowingProse(2000)}末尾。`, '3.txt': '三の巻。' };
const SKIPPED = { pages: 2, notes: [{ kind: 'skipped', name: '2.txt' }] };

async function readThrough(storage, workId) {
  const { book, notes } = bookOf(await (await startLibrary(storage)).works.parts(workId));
  const pagination = new Pagination(book, shapeOf());
  await pagination.count();
  return { pages: pagination.index.starts.length, notes };
}

test('a long chapter that is damaged in its archive is skipped when the serial is reopened', async () => {
  const storage = new MemoryStorage();
  const archive = Buffer.from(zipOf(SERIAL, { level: 0 }));
  archive[archive.indexOf('末尾')] ^= 1;
  const workId = await openWork(await startLibrary(storage), { 'a.zip': new Uint8Array(archive) });
  expect(await readThrough(storage, workId)).toEqual(SKIPPED);
});

test('a long chapter whose stored file was cut short is skipped too', async () => {
  const storage = new MemoryStorage();
  const workId = await openWork(await startLibrary(storage), SERIAL);
  const [key, bytes] = [...storage.files].find(([, file]) => Buffer.from(file).includes('末尾'));
  storage.files.set(key, bytes.slice(0, -9));
  expect(await readThrough(storage, workId)).toEqual(SKIPPED);
});
