import {
  lineAt,
  mark,
  marksOf,
  MemoryStorage,
  openWork,
  picked,
  positionOf,
  startLibrary,
  textsOf,
  turnTo,
} from '@/test/library';
import { Cancelled, Pacer } from '@/engine/pacing';
import { writeBackup } from '@/lib/backup/writeBackup';
import { bytesOf, zipOf } from '@/test/sourceFiles';

jest.mock('@/lib/files/validate');

const SERIAL = {
  'ch1.txt': '一の巻。',
  'ch2.txt': '二の巻。\n栞のある文。',
  'ch3.txt': '三の巻。\n今読んでいる文。',
};
const SHELF = { '棚.zip': zipOf({ 'sea.txt': '海\n海野\n\n波。', 'sky.txt': '空\n空野\n\n雲。' }) };

async function backUp(library) {
  const entries = await library.backup.entries();
  return new Map(await Promise.all(entries.map(async ({ name, size, read }) => [name, await read(0, size)])));
}
const restore = (library, files, options) =>
  library.backup.restore(
    Array.from(files, ([name, bytes]) => ({ name, size: bytes.length, read: async () => bytes })),
    options,
  );
const edited = (files, name, from, to) =>
  new Map(files).set(name, bytesOf(Buffer.from(files.get(name)).toString().replace(from, to)));

let serialId, files, storage, library;
beforeEach(async () => {
  jest.useFakeTimers();
  const old = await startLibrary();
  serialId = await openWork(old, SERIAL);
  await turnTo(old, serialId, await positionOf(old, serialId, '今読んで'));
  await mark(old, serialId, await positionOf(old, serialId, '栞のある'));
  await old.highlights.add(serialId, { start: 0, end: 3, color: 'pink', text: '一の巻', note: '覚え' });
  await old.shelf.rename(serialId, '連載');
  await openWork(old, SHELF, 'sea.txt');
  const font = await old.fonts.add(picked('a.otf', 'OTTO\0a'));
  await old.settings.save({
    fontId: font.id,
    bgImageUri: await old.backgrounds.add(picked('a.png', 'PNG')),
    bodySize: 24,
  });
  files = await backUp(old);

  jest.advanceTimersByTime(60_000);
  library = await startLibrary((storage = new MemoryStorage()));
  await library.idle();
});
afterEach(() => jest.useRealTimers());

test('a new phone gets every work, set, place, mark, font and setting, and a second restore adds nothing', async () => {
  expect(await restore(library, files)).toEqual({ kind: 'restored', works: 3 });
  await restore(library, files);
  library = await startLibrary(storage.copy());
  const { shelf, works, settings, fonts, backgrounds, highlights } = library;
  expect(
    shelf
      .recent()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['棚', '海', '連載']);
  expect(await lineAt(library, serialId, works.find(serialId).lastCharOffset)).toBe('今読んでいる文。');
  expect([(await marksOf(library, serialId)).length, await highlights.load(serialId)]).toMatchObject([
    1,
    [{ note: '覚え' }],
  ]);
  const [{ setId, path }] = await shelf.find({ text: '空野' });
  expect(await textsOf(library, (await library.openEntry(setId, path)).workId)).toEqual(['空\n空野\n\n雲。']);
  const { fontId, bgImageUri, bodySize } = settings.get();
  expect([await fonts.read(fontId), await backgrounds.read(bgImageUri), bodySize]).toEqual([
    bytesOf('OTTO\0a'),
    bytesOf('PNG'),
    24,
  ]);
});

describe('a library that already has a later edition of the serial', () => {
  const LATER = {
    'ch2.txt': SERIAL['ch2.txt'],
    'ch3.txt': `書き足し。\n${SERIAL['ch3.txt']}`,
    'ch1.txt': SERIAL['ch1.txt'],
    'ch0.txt': '序。',
  };
  let ownId;
  const placeLine = () => lineAt(library, ownId, library.works.find(ownId).lastCharOffset);
  beforeEach(async () => {
    ownId = await openWork(library, { 'later.zip': zipOf(LATER) });
    await mark(library, ownId, await positionOf(library, ownId, '書き足し'));
    await openWork(library, SHELF, 'sky.txt');
    await library.settings.save({ bodySize: 30 });
  });

  test('keeps its chapters and settings, and gains the place and the marks, on their own words', async () => {
    await restore(library, files);
    expect(
      library.shelf
        .recent()
        .map(({ title }) => title)
        .sort(),
    ).toEqual(['棚', '海', '空', '連載']);
    expect([(await textsOf(library, ownId))[3], library.settings.get().bodySize]).toEqual([
      LATER['ch3.txt'],
      30,
    ]);
    expect(await placeLine()).toBe('今読んでいる文。');
    const lines = (await marksOf(library, ownId)).map((at) => lineAt(library, ownId, at));
    expect(await Promise.all(lines)).toEqual(['栞のある文。', '書き足し。']);
  });

  test('puts a restored work into the set that it already has', async () => {
    await restore(library, files);
    const sea = library.shelf.recent().find(({ title }) => title === '海');
    expect(await library.sets.textAfter(sea.id)).toMatchObject({ path: 'sky.txt' });
  });

  test('does not call the backup damaged when its own list of files cannot be read', async () => {
    storage.unreadable = new Set(library.works.find(ownId).fileLists);
    const own = await backUp(library);
    await expect(restore(await startLibrary(storage), own)).rejects.toMatchObject({ reason: 'unreadable' });
  });

  test('keeps its own place if the reader moved there later', async () => {
    await turnTo(library, ownId, await positionOf(library, ownId, '一の巻'));
    await restore(library, files);
    expect(await placeLine()).toBe('一の巻。');
  });
});

test('no backup is made without bookmarks that cannot be read just now', async () => {
  await restore(library, files);
  storage.unreadable = new Set(library.works.find(serialId).marks);
  await expect(backUp(await startLibrary(storage))).rejects.toMatchObject({ reason: 'unreadable' });
});

test('a set whose list cannot be read just now is not replaced by the one in a backup', async () => {
  await restore(library, files);
  const setOf = ({ shelf }) => shelf.recent().find(({ kind }) => kind === 'set');
  const { fileLists } = setOf(library);
  storage.unreadable = new Set(fileLists);
  const restarted = await startLibrary(storage);
  await expect(restore(restarted, files)).rejects.toMatchObject({ reason: 'unreadable' });
  expect(setOf(restarted).fileLists).toEqual(fileLists);
});

test('a later backup brings the labels, notes and automatic bookmark made since the last one', async () => {
  const place = (charOffset) => ({ charOffset, pageAtSave: 1, snippet: '' });
  await restore(library, files);
  await library.bookmarks.replaceAutomatic(serialId, place(1));
  const plain = await library.highlights.add(serialId, { start: 3, end: 4, color: 'blue', text: '。' });

  jest.advanceTimersByTime(60_000);
  const other = await startLibrary();
  await restore(other, await backUp(library));
  await other.bookmarks.replaceAutomatic(serialId, place(2));
  await other.bookmarks.rename(serialId, (await other.bookmarks.load(serialId))[1].id, '栞');
  for (const { id } of await other.highlights.load(serialId))
    await other.highlights.change(serialId, id, { note: id === plain.id ? '追記' : '' });

  await restore(library, await backUp(other));
  expect(await library.marks.of(serialId)).toMatchObject({
    bookmarks: [{ auto: true, charOffset: 2 }, { label: '栞' }],
    highlights: [{ note: '覚え' }, { note: '追記' }],
  });
});

const lastName = () => [...files.keys()].at(-1);

test.each([
  ['foreign', 'has no manifest', () => new Map([['a.txt', bytesOf('本文。')]])],
  ['foreign', "is another app's", () => edited(files, 'backup.json', 'vertical', 'horizontal')],
  ['newer', 'is of a later format', () => edited(files, 'backup.json', '"version":2', '"version":3')],
  ['damaged', 'has a bad record', () => edited(files, 'records/1.json', '"work"', '7')],
  ['damaged', 'names a file outside the store', () => edited(files, 'records/1.json', /books\//g, '../')],
  [
    'damaged',
    'has a changed book',
    () =>
      new Map(files).set(
        lastName(),
        files.get(lastName()).map((byte) => byte ^ 1),
      ),
  ],
  ['damaged', 'lacks a book', () => new Map([...files].slice(0, -1))],
])('a backup is refused as %s if it %s, and changes nothing', async (cause, _fault, spoilt) => {
  const before = storage.copy();
  expect(await restore(library, spoilt())).toEqual({ kind: 'refused', cause });
  expect([storage.items, storage.files, library.shelf.recent()]).toEqual([before.items, before.files, []]);
});

test('a cancelled restore leaves no file behind', async () => {
  const pacer = new Pacer();
  await expect(restore(library, files, { pacer, onProgress: () => pacer.cancel() })).rejects.toBeInstanceOf(
    Cancelled,
  );
  expect(storage.files.size).toBe(0);
});

test('a work whose book has vanished does not spoil the backup', async () => {
  await openWork(library, { 'gone.txt': '消えた。' });
  storage.files.clear();
  expect(await restore(await startLibrary(), await backUp(library))).toEqual({ kind: 'restored', works: 1 });
});

test('a backup that is opened as a book is known for what it is, whatever its name', async () => {
  await openWork(library, SERIAL);
  const pieces = [];
  await writeBackup(await library.backup.entries(), async (bytes) => void pieces.push(bytes), new Pacer());
  const file = picked('本.zip', new Uint8Array(Buffer.concat(pieces)));
  expect(await library.openFiles([file])).toEqual({ kind: 'backup' });
});

test('bookmarks that are added while a backup is being merged stay', async () => {
  const ownId = await openWork(library, SERIAL);
  let added = 0;
  const pacer = new Pacer();
  pacer.breathe = async () => void (added < 40 && (await mark(library, ownId, added++)));
  await restore(library, files, { pacer });
  expect(await marksOf(library, ownId)).toHaveLength(added + 1);
});
