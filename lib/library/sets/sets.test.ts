import { MemoryStorage, openWork, pickOf, startLibrary, textsOf, turnTo } from '@/test/library';
import { noise, pngHeader, zipOf } from '@/test/sourceFiles';

const WORKS = {
  'dazai/merosu.txt': '走れメロス\n太宰治\n\n激怒した。',
  'kenji/ginga.txt': '銀河鉄道の夜\n初期形\n宮沢賢治\n\n［＃図（fig.png）入る］',
  'kenji/todai.txt': '燈臺\n宮沢賢治\n\n光る。',
};
const CHAPTERS = { 'ch1.txt': '一。', 'ch2.txt': '二。', 'ch3.txt': '三。' };
const many = (count) =>
  Object.fromEntries(Array.from({ length: count }, (_, i) => [`${i}/a.txt`, `題${i}\n著者\n\n本文。`]));

let storage, library;
beforeEach(async () => {
  storage = new MemoryStorage();
  library = await startLibrary(storage);
});

async function restart() {
  await library.idle();
  storage = storage.copy();
  library = await startLibrary(storage);
}
const openSet = async (files, folderName = '文庫') =>
  (await library.openFiles(pickOf(files), { folderName })).setId;
const rowsOf = async (setId, query) => (await library.sets.contents(setId, query)).rows;
const titleOf = (row) => (row.head ?? row).title;

describe.each([
  ['a folder', (files) => files],
  ['an archive', (files) => ({ '文庫.zip': zipOf(files) })],
])('%s of several works', (_name, pack) => {
  const files = pack({ ...WORKS, 'kenji/fig.png': pngHeader(3, 4) });

  test('has one row, and after a restart its heads are known and its texts and pictures open', async () => {
    const setId = await openSet(files);
    await restart();
    expect(library.shelf.recent()).toMatchObject([
      { id: setId, title: '文庫', workCount: 3, missingFiles: 0 },
    ]);
    expect((await rowsOf(setId))[1].head).toEqual({
      title: '銀河鉄道の夜',
      subtitle: '初期形',
      author: '宮沢賢治',
    });
    expect(storage.reads.filter(({ key }) => key.startsWith('books/'))).toEqual([]);

    const { workId } = await library.openEntry(setId, 'kenji/ginga.txt');
    await restart();
    expect(await (await library.works.parts(workId))[0].findPicture('fig.png').measure()).toEqual({
      width: 3,
      height: 4,
    });
    expect((await rowsOf(setId)).map(({ work }) => work?.id)).toEqual([undefined, workId, undefined]);
    expect(await library.sets.textAfter(workId)).toMatchObject({ setId, path: 'kenji/todai.txt' });
  });

  test('is the same set when it is picked again', async () => {
    const setId = await openSet(files);
    expect(await openSet(files)).toBe(setId);
    await restart();
    expect(await openSet(files)).toBe(setId);
  });

  test('takes in the new files of a later pick, and brings its serials up to date', async () => {
    const workId = await openWork(library, pack({ ...WORKS, ...CHAPTERS }), 'ch1.txt');
    await turnTo(library, workId, 7);
    const setId = await openSet(pack({ ...WORKS, ...CHAPTERS, 'ch0.txt': '序。', 'new.txt': '新。' }));
    await restart();
    expect(
      library.shelf
        .recent()
        .map(({ id }) => id)
        .sort(),
    ).toEqual([setId, workId].sort());
    expect(library.sets.find(setId).workCount).toBe(5);
    expect([await textsOf(library, workId), library.works.find(workId).lastCharOffset]).toEqual([
      ['序。', '一。', '二。', '三。'],
      14,
    ]);
  });

  test('shows the new head of a revised file, and frees the space of the old one', async () => {
    const setId = await openSet(pack({ ...WORKS, 'a.txt': '旧題' }));
    await restart();
    const books = storage.keysIn('books').length;
    await openSet(pack({ ...WORKS, 'a.txt': '新題' }));
    await restart();
    expect([titleOf((await rowsOf(setId))[0]), storage.keysIn('books').length]).toEqual(['新題', books]);
  });

  test('keeps a file that a later pick lacks', async () => {
    const setId = await openSet(pack({ ...WORKS, ...CHAPTERS }));
    await restart();
    expect(await openSet(pack({ ...WORKS, 'ch3.txt': '三。', 'ch4.txt': '四。' }))).toBe(setId);
    await restart();
    const { workId } = await library.openEntry(setId, 'ch4.txt');
    await restart();
    expect(await textsOf(library, workId)).toEqual(['一。', '二。', '三。', '四。']);
  });

  test('is not replaced by another that shares only its names and its notices', async () => {
    const packed = (text) => pack({ 'readme.txt': '説明', 'licence.txt': '許諾', '本文.txt': text });
    const setId = await openSet(packed(WORKS['dazai/merosu.txt']));
    await restart();
    expect(await openSet(packed(WORKS['kenji/todai.txt']))).not.toBe(setId);
  });

  test('is searched by the Library, whatever the width, kana or kanji form', async () => {
    await openWork(library, files, 'kenji/todai.txt');
    await restart();
    const find = async (query) =>
      (await library.shelf.find(query)).map((row) => `${row.kind} ${titleOf(row)}`);
    expect(await find({ text: 'ﾒﾛｽ' })).toEqual(['entry 走れメロス']);
    expect(await find({ text: 'めろす　太宰' })).toEqual(['entry 走れメロス']);
    expect(await find({ text: 'ＧＩＮＧＡ' })).toEqual(['entry 銀河鉄道の夜']);
    expect(await find({ text: '灯台' })).toEqual(['work 燈臺']);
    expect(await find({ text: '賢治' })).toEqual(['work 燈臺', 'entry 銀河鉄道の夜']);
    expect(await find({ text: '.*' })).toEqual([]);
  });

  test('can be deleted, and the work that was opened from it stays', async () => {
    const workId = await openWork(library, files, 'kenji/todai.txt');
    await library.shelf.deleteFromDevice(library.works.find(workId).setId);
    await restart();
    expect([storage.keysIn('books').length, await textsOf(library, workId)]).toEqual([
      1,
      [WORKS['kenji/todai.txt']],
    ]);
    await library.shelf.deleteFromDevice(workId);
    expect([...storage.files.keys()]).toEqual([]);
  });
});

test('a folder of downloaded archives shows the head of each, and the progress of one opened earlier', async () => {
  const download = { '1_ruby_2.zip': zipOf({ 'a.txt': WORKS['dazai/merosu.txt'] }) };
  const workId = await openWork(library, download);
  const setId = await openSet({
    ...download,
    '3_ruby_4.zip': zipOf(WORKS),
    'broken.zip': noise(99),
    'holiday.jpg': noise(9),
  });
  await restart();
  expect(await rowsOf(setId)).toMatchObject([
    { head: { title: '走れメロス' }, work: { id: workId } },
    { head: null, work: null },
    { head: null, work: null },
  ]);
  expect(storage.keysIn('books')).toHaveLength(3);
  expect(await library.openEntry(setId, '3_ruby_4.zip')).toMatchObject({ kind: 'set' });
  expect(await library.openEntry(setId, 'broken.zip')).toMatchObject({ kind: 'refusal' });
});

test('while a folder is being stored, it shows progress, reads visible heads first and can be read from', async () => {
  const files = pickOf(many(600));
  let release;
  const held = files[300].read();
  files[300].read.mockReturnValue(new Promise((resolve) => (release = () => resolve(held))));
  const { setId } = await library.openFiles(files);
  library.sets.readHeadsFirst(setId, ['598/a.txt']);
  const { workId } = await library.openEntry(setId, '599/a.txt');
  await library.works.markOpened(workId);
  await new Promise(setImmediate);

  expect(library.storing.get()).toEqual(new Map([[setId, { done: 498, total: 600 }]]));
  expect((await rowsOf(setId)).slice(597, 599).map(({ head }) => head?.title)).toEqual([undefined, '題598']);
  const interrupted = storage.copy();
  release();
  await library.idle();

  library = await startLibrary(interrupted);
  expect(library.sets.find(setId).missingFiles).toBe(350);
  expect((await rowsOf(setId)).slice(249, 251).map(({ isStored }) => isStored)).toEqual([true, false]);
  expect([(await library.shelf.find({ text: '題249' })).length, await textsOf(library, workId)]).toEqual([
    1,
    [many(600)['599/a.txt']],
  ]);

  expect(await openSet(many(600))).toBe(setId);
  await library.idle();
  expect(library.sets.find(setId).missingFiles).toBe(0);
  expect(
    interrupted.writes.filter(({ key, bytes }) => key.startsWith('books/') && bytes > 0).length,
  ).toBeLessThanOrEqual(350);
});

test('one set can be read separately, and joined again, while the setting stays', async () => {
  const setId = await openSet(CHAPTERS);
  expect((await rowsOf(setId))[1].joined).toEqual({ first: 'ch1.txt', index: 1, count: 3 });
  const joined = await library.openEntry(setId, 'ch1.txt');
  await library.sets.setJoined(setId, false);
  await restart();
  expect([library.sets.find(setId).workCount, library.settings.get().sequenceMode]).toEqual([3, 'both']);
  expect((await rowsOf(setId))[1]).toMatchObject({ joined: null, work: null });
  expect(await textsOf(library, (await library.openEntry(setId, 'ch2.txt')).workId)).toEqual(['二。']);

  await library.sets.setJoined(setId, true);
  expect(await library.openEntry(setId, 'ch2.txt')).toMatchObject(joined);
});

test("a set's older chapters never replace those of an updated serial", async () => {
  const workId = await openWork(library, { 'all.zip': zipOf({ ...WORKS, ...CHAPTERS }) }, 'ch1.txt');
  const { setId } = library.works.find(workId);
  await openWork(library, { ...CHAPTERS, 'ch3.txt': '三、改。' });
  expect(await library.openEntry(setId, 'ch2.txt')).toEqual({ kind: 'work', workId, startAt: 7 });
  expect(await textsOf(library, workId)).toEqual(['一。', '二。', '三、改。']);
});

test('contents can be sorted, and filtered by status', async () => {
  const workId = await openWork(library, { ...WORKS, 'a.txt': '無名' }, 'kenji/todai.txt');
  const { setId } = library.works.find(workId);
  await library.works.setStatus(workId, 'finished');
  expect((await rowsOf(setId, { order: 'author' })).map(titleOf)).toEqual([
    '走れメロス',
    '燈臺',
    '銀河鉄道の夜',
    '無名',
  ]);
  expect((await rowsOf(setId, { status: 'finished' })).map(titleOf)).toEqual(['燈臺']);
  expect(await rowsOf(setId, { status: 'unread' })).toHaveLength(3);
});

test('two rows with the same title and author are two works, and nothing is asked', async () => {
  const spellings = { 'new.txt': '舞姫\n森鴎外\n\n言う。', 'old.txt': '舞姫\n森鴎外\n\n言ふ。' };
  expect(await openWork(library, spellings, 'new.txt')).not.toBe(
    await openWork(library, spellings, 'old.txt'),
  );
});

test('a set follows the work that is read from it to the top of the Library', async () => {
  const workId = await openWork(library, WORKS);
  const otherId = await openWork(library, { 'other.txt': '別。' });
  await library.works.markOpened(workId);
  expect(library.shelf.recent().map(({ id }) => id)).toEqual([
    workId,
    library.works.find(workId).setId,
    otherId,
  ]);
});

test('another chapter of a sequence that is still being stored opens without waiting for it', async () => {
  const setId = await openSet(CHAPTERS);
  const { workId } = await library.openEntry(setId, 'ch1.txt');
  expect(await library.openEntry(setId, 'ch3.txt')).toEqual({ kind: 'work', workId, startAt: 14 });
  expect(storage.keysIn('books')).toEqual([]);
  await library.idle();
});

test('an archive is written once, though an entry is opened while it is being written', async () => {
  const { write } = storage.disk;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  storage.disk.write = (...args) => released.then(() => write(...args));
  const { workId } = await library.openEntry(await openSet({ 'a.zip': zipOf(WORKS) }), 'kenji/todai.txt');
  await library.works.markOpened(workId);
  await new Promise(setImmediate);
  release();
  await library.idle();
  expect(storage.writes.filter(({ key }) => key.startsWith('books/'))).toHaveLength(1);
});

test('a few files that were picked loose take the name of their folder once that is opened', async () => {
  const setId = await openSet(WORKS, null);
  expect(await openSet({ ...WORKS, 'new.txt': '新。' })).toBe(setId);
  expect(library.sets.find(setId).title).toBe('文庫');
});

test('a renamed work has its new title in the contents too', async () => {
  const workId = await openWork(library, WORKS, 'kenji/todai.txt');
  await library.shelf.rename(workId, '愛読書');
  expect((await rowsOf(library.works.find(workId).setId, { text: '愛読' })).map(titleOf)).toEqual(['愛読書']);
});

test('a renamed work is found by its folder, also after a search of the Library', async () => {
  const workId = await openWork(library, WORKS, 'kenji/todai.txt');
  await library.shelf.rename(workId, '愛読書');
  await library.shelf.find({ text: '愛読' });
  const rows = await rowsOf(library.works.find(workId).setId, { text: 'kenji 愛読' });
  expect(rows.map(titleOf)).toEqual(['愛読書']);
});
