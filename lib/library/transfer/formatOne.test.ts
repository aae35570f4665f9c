import { marksOf, openWork, startLibrary, takeNotices, textsOf, turnTo } from '@/test/library';
import { withEachWriteFailing } from '@/test/doubles/memoryStorage';
import { formatOneStorage } from '@/test/formatOneStorage';
import { bytesOf, pngHeader } from '@/test/sourceFiles';
import formatOne from './formatOne.json';

const [SEQUENCE, ARCHIVED, REMOVED] = JSON.parse(formatOne.values.works).data;

async function startFully(storage) {
  const library = await startLibrary(storage);
  await library.idle();
  return library;
}

async function expectWhole(library) {
  const { works, shelf, bookmarks, settings, fonts, backgrounds } = library;
  expect(shelf.recent()).toMatchObject([
    { id: SEQUENCE.id, title: '港', author: '山田花子', lastCharOffset: 67, lastPage: 2, totalPages: 9 },
    { id: ARCHIVED.id, fileName: '旅.zip/本/海.txt' },
  ]);
  expect(await textsOf(library, SEQUENCE.id)).toEqual([
    '港\n山田花子\n\n［＃図（fig.png）入る］',
    '二の巻。',
    '三の巻。',
  ]);
  expect(await (await works.parts(SEQUENCE.id))[0].findPicture('fig.png').measure()).toEqual({
    width: 3,
    height: 4,
  });
  expect(await bookmarks.load(SEQUENCE.id)).toMatchObject([
    { auto: true, charOffset: 67 },
    { label: '栞', charOffset: 51 },
  ]);
  expect([await textsOf(library, ARCHIVED.id), await textsOf(library, REMOVED.id)]).toEqual([
    ['海。'],
    ['空。'],
  ]);
  expect(settings.get()).toMatchObject({
    ...JSON.parse(formatOne.values.settings).data,
    followsSystemColors: false,
  });
  expect(await fonts.read(settings.get().fontId)).toEqual(bytesOf('OTTO\0'));
  expect(await backgrounds.read(settings.get().bgImageUri)).toEqual(pngHeader(5, 6));
}

test('data in format 1 opens whole, and its keys are then removed', async () => {
  const storage = formatOneStorage();
  const library = await startFully(storage);
  await expectWhole(library);
  expect(takeNotices(library)).toEqual([]);
  expect([...storage.items.keys()].filter((key) => /^(works|places|bookmarks)/.test(key))).toEqual([]);

  await expectWhole(await startFully(storage.copy()));
  expect(await openWork(library, { 'again.txt': '空。' })).toBe(REMOVED.id);
});

test('it opens whole whichever write of the migration fails, in that run and in the next', async () => {
  const runs = withEachWriteFailing(formatOneStorage(), async (storage) =>
    expectWhole(await startFully(storage)),
  );
  for await (const storage of runs) await expectWhole(await startFully(storage));
});

test.each([
  ['the works', 'works'],
  ['the places', 'places'],
  ["a work's bookmarks", `bookmarks:${SEQUENCE.id}`],
  ["a work's list of files", SEQUENCE.sequenceGroup],
])('if %s cannot be read, that is said, and a later start gets everything', async (_name, key) => {
  const storage = formatOneStorage();
  storage.unreadable.add(key);
  expect(takeNotices(await startFully(storage))).toEqual(['note.readFailed']);
  await expectWhole(await startFully(storage.copy()));
});

test('bookmarks that are migrated late do not bring an old place back', async () => {
  const storage = formatOneStorage();
  storage.unreadable.add(`bookmarks:${SEQUENCE.id}`);
  const now = jest.useFakeTimers({ now: Date.parse(SEQUENCE.lastOpenedAt) + 60_000 });
  await turnTo(await startFully(storage), SEQUENCE.id, 3);
  now.useRealTimers();
  const library = await startFully(storage.copy());
  expect([library.works.find(SEQUENCE.id).lastCharOffset, await marksOf(library, SEQUENCE.id)]).toEqual([
    3,
    [67, 51],
  ]);
});

test('one bad record costs no other, and is set aside with its files', async () => {
  const storage = formatOneStorage();
  const text = JSON.stringify({ version: 1, data: [{ ...SEQUENCE, id: 7 }, ARCHIVED, null] });
  storage.items.set('works', text);
  const books = storage.keysIn('books');
  const library = await startFully(storage);
  expect([await textsOf(library, ARCHIVED.id), takeNotices(library)]).toEqual([
    ['海。'],
    ['note.readFailed'],
  ]);
  expect([storage.items.get('aside:works:1'), storage.keysIn('books')]).toEqual([text, books]);
});

test('a work keeps the encoding that it was saved with, whatever the setting was', async () => {
  const storage = formatOneStorage();
  storage.items.set('settings', JSON.stringify({ version: 1, data: { encodingMode: 'sjis' } }));
  storage.items.set(
    'works',
    JSON.stringify({ version: 1, data: [SEQUENCE, { ...ARCHIVED, encoding: 'sjis' }] }),
  );
  expect((await startFully(storage)).shelf.recent()).toMatchObject([
    { encoding: 'utf8', encodingMode: 'auto' },
    { encodingMode: 'sjis' },
  ]);
});
