import { mark, marksOf, MemoryStorage, openWork, startLibrary, turnTo } from '@/test/library';
import { formatOneStorage } from '@/test/formatOneStorage';

const BOOK = '港の朝\n山田花子\n\n船が出る。';

let storage, library, works, id;
beforeEach(async () => {
  storage = new MemoryStorage();
  library = await startLibrary(storage);
  works = library.works;
  id = await openWork(library, { 'a.txt': BOOK });
});

const afterRestart = async (workId = id) => (await startLibrary(storage.copy())).works.find(workId);

test('a place keeps the figures that it lacks, but not a total that its page exceeds', async () => {
  await works.recordPlace(id, { charOffset: 1, page: 2, totalPages: 9 });
  await works.recordPlace(id, { charOffset: 2, page: null, totalPages: null });
  expect(await afterRestart()).toMatchObject({ lastCharOffset: 2, lastPage: 2, totalPages: 9 });
  await works.recordPlace(id, { charOffset: 3, page: 12, totalPages: null });
  expect(await afterRestart()).toMatchObject({ lastPage: 12, totalPages: null });
});

test('the way back outlasts later turns and a restart, until it is cleared', async () => {
  const wayBack = { charOffset: 4, turnsSince: 0 };
  await works.recordPlace(id, { charOffset: 9, page: 2, totalPages: 9, wayBack });
  await turnTo(library, id, 10);
  expect((await afterRestart()).wayBack).toEqual(wayBack);
  await works.recordPlace(id, { charOffset: 4, page: 1, totalPages: 9, wayBack: null });
  expect((await afterRestart()).wayBack).toBeNull();
});

test('the last page finishes a work at its total, and it stays finished until it is marked otherwise', async () => {
  await works.markOpened(id);
  expect(works.find(id).status).toBe('reading');
  await works.recordPlace(id, { charOffset: 9, page: 1834, totalPages: 1836, isAtEnd: true });
  await works.markOpened(id);
  expect(await afterRestart()).toMatchObject({ status: 'finished', lastPage: 1836, totalPages: 1836 });
  await works.setStatus(id, 'unread');
  expect((await library.shelf.find({ status: 'unread' })).length).toBe(1);
});

test('a new encoding touches one work only, and going back restores its title, place and bookmarks', async () => {
  const otherId = await openWork(library, { 'b.txt': '岬\n\n灯台。' });
  await Promise.all([turnTo(library, id, 7), mark(library, id, 3)]);
  await library.settings.save({ encodingMode: 'sjis' });
  await works.setEncoding(id, 'sjis');
  await turnTo(library, id, 15);
  expect(await afterRestart()).toMatchObject({
    title: expect.not.stringContaining('港'),
    encoding: 'sjis',
    lastCharOffset: 15,
  });
  expect(await afterRestart(otherId)).toMatchObject({ title: '岬', encodingMode: 'auto' });
  expect(await openWork(library, { 'b.txt': '岬\n\n灯台。' })).toBe(otherId);
  expect(works.find(otherId).encodingMode).toBe('auto');
  expect(works.find(await openWork(library, { 'c.txt': 'New' })).encodingMode).toBe('sjis');

  await works.setEncoding(id, 'auto');
  expect(await afterRestart()).toMatchObject({
    title: '港の朝',
    author: '山田花子',
    encoding: 'utf8',
    lastCharOffset: 7,
  });
  expect(await marksOf(library, id)).toEqual([3]);
});

test("the reader's own title outlasts a change of encoding, and an empty one brings the original back", async () => {
  await library.shelf.rename(id, ' 愛読書 ');
  await Promise.all([works.setEncoding(id, 'sjis'), works.setEncoding(id, 'utf8')]);
  expect((await afterRestart()).title).toBe('愛読書');
  await library.shelf.rename(id, '');
  expect((await afterRestart()).title).toBe('港の朝');
});

test('deleting a work frees its book, its bookmarks and its cache at once', async () => {
  const size = Buffer.byteLength(BOOK);
  works.saveIndex(id, 'index');
  await Promise.all([mark(library, id, 3), library.idle()]);
  expect(await works.readSavedIndex(id)).toBe('index');
  expect(await library.shelf.spaceUsed()).toEqual({ books: size, fonts: 0, backgrounds: 0, cache: 5 });
  expect(await library.shelf.spaceFreedBy(id)).toBe(size);
  await library.shelf.deleteFromDevice(id);
  expect([storage.files.size, await afterRestart()]).toEqual([0, null]);
});

test('only the latest works keep their cache', async () => {
  library = await startLibrary((storage = formatOneStorage(40)));
  const ids = library.shelf.recent().map((work) => work.id);
  for (const workId of ids) library.works.saveIndex(workId, 'index');
  await library.idle();
  library = await startLibrary(storage);
  await library.idle();
  expect(await Promise.all([ids[0], ids[40]].map((workId) => library.works.readSavedIndex(workId)))).toEqual([
    'index',
    null,
  ]);
});
