import {
  mark,
  marksOf,
  MemoryStorage,
  openText,
  openWork,
  picked,
  pickOf,
  startLibrary,
  takeNotices,
  textsOf,
  turnTo,
} from '@/test/library';
import { Inflate } from 'fflate';
import { Cancelled, Pacer } from '@/engine/pacing';
import { device } from '@/test/deviceStorage';
import { bytesOf, noise, pngHeader, zipOf } from '@/test/sourceFiles';

const BOOK = '港\n山田花子\n\n船が出る。';
const MB = 1024 * 1024;
const longText = (length) => bytesOf('船が出る。\n'.repeat(length / 16));

let storage, library;
beforeEach(async () => {
  storage = new MemoryStorage();
  library = await startLibrary(storage);
  await library.idle();
  storage.writes = [];
  device.reset();
});

async function restart() {
  storage = storage.copy();
  library = await startLibrary(storage);
}

describe('a text', () => {
  test('can be read before it is hashed or copied, shows that it is being stored, and is there after a restart', async () => {
    const { workId } = await library.openFiles([picked('[a]|b.txt', BOOK)]);
    expect(await textsOf(library, workId)).toEqual([BOOK]);
    expect([device.hashedBytes, storage.writes]).toEqual([0, []]);
    expect(library.storing.get().get(workId)).toEqual({ done: 0, total: 1 });

    await library.idle();
    expect(library.storing.get().size).toBe(0);
    await restart();
    expect(library.shelf.recent()).toMatchObject([
      { title: '港', author: '山田花子', encoding: 'utf8', fileName: '[a]|b.txt' },
    ]);
    expect(await textsOf(library, workId)).toEqual([BOOK]);
  });

  test('keeps a place and a bookmark that were made before it was stored', async () => {
    const { workId } = await library.openFiles([picked('a.txt', BOOK)]);
    await Promise.all([turnTo(library, workId, 7), mark(library, workId, 3)]);
    await library.idle();
    await restart();
    expect([library.works.find(workId).lastCharOffset, await marksOf(library, workId)]).toEqual([7, [3]]);
  });

  test('is the same work under another name or in an archive, and another work with other bytes', async () => {
    const workId = await openWork(library, { 'a.txt': '一' });
    expect(await openWork(library, { 'b.txt': '一' })).toBe(workId);
    expect(await openWork(library, { 'a.txt': '二' })).not.toBe(workId);
    expect(await openWork(library, { 'a.zip': zipOf({ 'c.txt': '一' }) })).toBe(workId);
    expect(storage.keysIn('books')).toHaveLength(2);
  });

  test('that arrives twice at once is one work', async () => {
    await Promise.all([
      library.openFiles([picked('a.txt', BOOK)]),
      library.openFiles([picked('a.txt', BOOK)]),
    ]);
    expect(library.shelf.recent()).toHaveLength(1);
  });

  test('whose size was not reported is read whole', async () => {
    const { workId } = await library.openFiles([{ ...picked('a.txt', BOOK), size: 0 }]);
    await library.idle();
    await restart();
    expect(await textsOf(library, workId)).toEqual([BOOK]);
  });

  test('comes back as it was after "Remove from list"', async () => {
    const workId = await openWork(library, { 'a.txt': BOOK });
    await Promise.all([
      turnTo(library, workId, 7),
      mark(library, workId, 3),
      library.shelf.removeFromList(workId),
    ]);
    await restart();
    expect([library.shelf.recent(), library.shelf.removed().length]).toEqual([[], 1]);

    await openWork(library, { 'a.txt': BOOK });
    expect(library.shelf.recent()).toMatchObject([{ id: workId, lastCharOffset: 7 }]);
    expect(await marksOf(library, workId)).toEqual([3]);
  });

  test('over 20 MB warns and opens', async () => {
    const workId = await openWork(library, { 'a.txt': new Uint8Array(21 * MB).fill(0x61) });
    expect(takeNotices(library)).toEqual(['note.large']);
    await restart();
    expect((await textsOf(library, workId))[0]).toHaveLength(21 * MB);
  });
});

test.each([
  ['empty', picked('a.txt', '')],
  ['notText', picked('a.txt', pngHeader(1, 1))],
  ['unreadable', { name: 'a.txt', size: 9, read: () => Promise.reject(new Error('gone')) }],
  ['fileTooLarge', { name: 'a.zip', size: 201 * MB, read: () => Promise.reject(new Error('read')) }],
  ['noTextInArchive', picked('a.zip', zipOf({ 'a.txt': BOOK }).fill(0, 40, 44))],
])('a file refused as %s leaves nothing behind', async (reason, file) => {
  expect(await library.openFiles([file])).toMatchObject({ kind: 'refusal', refusal: { reason } });
  await library.idle();
  expect([library.shelf.recent(), storage.writes]).toEqual([[], []]);
});

test('a cancelled import leaves nothing behind', async () => {
  const pacer = new Pacer();
  const file = picked('a.txt', BOOK);
  const result = library.openFiles([file], { pacer });
  pacer.cancel();
  await expect(result).rejects.toBeInstanceOf(Cancelled);
  expect([library.shelf.recent(), storage.writes]).toEqual([[], []]);
});

describe('an archive', () => {
  const two = { 'two.zip': zipOf({ 'sea.txt': '海', 'sky.txt': '空', 'fig.png': pngHeader(3, 4) }) };

  test('is stored once for all its works, and opening it again adds nothing', async () => {
    const [sea, sky] = [await openWork(library, two, 'sea.txt'), await openWork(library, two, 'sky.txt')];
    await restart();
    expect(await openWork(library, two, 'sea.txt')).toBe(sea);
    expect(
      library.shelf
        .recent()
        .map(({ fileName }) => fileName)
        .sort(),
    ).toEqual(['two.zip', 'two.zip/sea.txt', 'two.zip/sky.txt']);
    expect(storage.keysIn('books')).toHaveLength(1);
    expect(await textsOf(library, sky)).toEqual(['空']);
    const [part] = await library.works.parts(sea);
    expect(await part.findPicture('FIG.png').measure()).toEqual({ width: 3, height: 4 });
  });

  test('shows the start of a long entry at once, and records nothing if the rest is damaged', async () => {
    const archive = zipOf({ 'a.txt': longText(MB) }, { level: 0 });
    archive[MB - 100] ^= 1;
    const { workId } = await library.openFiles([picked('a.zip', archive)]);
    const [part] = await library.works.parts(workId);
    expect(await part.readRange(0, 96, new Pacer())).toEqual(longText(96));
    await Promise.all([library.works.markOpened(workId), turnTo(library, workId, 5), library.idle()]);
    expect([library.shelf.recent(), storage.writes]).toEqual([[], []]);
  });

  test('over 20 MB warns when it is opened, and not for each small entry', async () => {
    const archive = zipOf(
      { 'sea.txt': '海', 'sky.txt': '空', 'a.png': new Uint8Array(21 * MB) },
      { level: 0 },
    );
    const { setId } = await library.openFiles([picked('big.zip', archive)]);
    expect(takeNotices(library)).toEqual(['note.largeArchive']);
    await library.openEntry(setId, 'sea.txt');
    await library.idle();
    expect(takeNotices(library)).toEqual([]);
  });

  test('is read from storage by ranges', async () => {
    const workId = await openWork(library, {
      'big.zip': zipOf({ 'a.txt': BOOK, 'big.png': noise(2 * MB) }, { level: 0 }),
    });
    await restart();
    expect(await textsOf(library, workId)).toEqual([BOOK]);
    expect(storage.reads.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(MB / 10);
  });

  test('has a long entry inflated only once, unless its copy in the cache is cut short', async () => {
    const text = longText(100_000);
    const workId = await openWork(library, { 'a.zip': zipOf({ 'a.txt': text }) });
    const inflate = jest.spyOn(Inflate.prototype, 'push');
    await restart();
    expect(await textsOf(library, workId)).toEqual([Buffer.from(text).toString()]);
    expect(inflate).not.toHaveBeenCalled();

    storage.files.set(storage.keysIn('cache')[0], text.subarray(1));
    await restart();
    expect(await textsOf(library, workId)).toEqual([Buffer.from(text).toString()]);
    await library.idle();
    expect(storage.files.get(storage.keysIn('cache')[0])).toHaveLength(text.length);
    inflate.mockRestore();
  });
});

describe('pictures beside a text', () => {
  const text = '［＃図（img/図.png）入る］';
  async function measured(workId) {
    await restart();
    return (await library.works.parts(workId))[0].findPicture('img/図.png')?.measure();
  }

  test('are copied only when the text names them', async () => {
    const files = pickOf({ 'a.txt': text, 'img/図.png': pngHeader(3, 4), 'holiday.jpg': noise(99) });
    const { workId } = await library.openFiles(files);
    await library.idle();
    expect(await measured(workId)).toEqual({ width: 3, height: 4 });
    expect(files[2].read).not.toHaveBeenCalled();
  });

  test("can be added later, by names read in the work's own encoding", async () => {
    const workId = await openWork(library, { 'a.txt': text });
    await library.settings.save({ encodingMode: 'sjis' });
    await openWork(library, { '本/a.txt': text, '本/img/図.png': pngHeader(3, 4) });
    expect(await measured(workId)).toEqual({ width: 3, height: 4 });
  });

  test.each([
    ['a folder', (files) => files],
    ['an archive', (files) => ({ 'a.zip': zipOf(files) })],
  ])('that came in %s stay when the text is opened alone', async (_name, pack) => {
    const workId = await openWork(library, pack({ '本/a.txt': text, '本/img/図.png': pngHeader(3, 4) }));
    await openWork(library, { 'a.txt': text });
    expect(await measured(workId)).toEqual({ width: 3, height: 4 });
  });
});

describe('a sequence', () => {
  /** Every chapter takes ten positions. */
  const textOf = (number) => `Part ${String(number).padStart(4, '0')}`;
  const chapters = (...numbers) =>
    Object.fromEntries(numbers.map((number) => [`ch${number}.txt`, textOf(number)]));

  test('opens after reading one member, and has no row for its set', async () => {
    const files = pickOf(chapters(...Array(600).keys()));
    const { workId } = await library.openEntry((await library.openFiles(files)).setId, 'ch0.txt');
    expect(await library.works.parts(workId)).toHaveLength(600);
    expect(files.filter(({ read }) => read.mock.calls.length > 0)).toEqual([files[0]]);
    await library.idle();
    await restart();
    expect(library.shelf.recent()).toMatchObject([{ kind: 'work', textCount: 600, missingFiles: 0 }]);
  });

  test('keeps what was stored before an interruption, and is completed by opening it again', async () => {
    const all = chapters(...Array(600).keys());
    storage.failsWrite = (number) => number > 400;
    const workId = await openWork(library, all);
    await restart();
    expect(library.works.find(workId).missingFiles).toBe(350);
    expect((await textsOf(library, workId)).slice(249, 251)).toEqual([textOf(249), 'unreadable']);
    await mark(library, workId, 2494);

    expect(await openWork(library, all)).toBe(workId);
    expect([await textsOf(library, workId), await marksOf(library, workId)]).toEqual([
      Object.values(all),
      [2494],
    ]);
  });

  test('that is new and opened at a later member starts there, under the title of the first', async () => {
    const { workId, startAt } = await openText(library, chapters(1, 2, 3), 'ch2.txt');
    expect(startAt).toBe(10);
    expect(library.works.find(workId)).toMatchObject({ title: textOf(1), fileName: 'ch1.txt' });
    await library.idle();
  });

  test('that is known resumes from its first member or the one that holds the place, and from no other', async () => {
    const workId = await openWork(library, chapters(1, 2, 3));
    await turnTo(library, workId, 14);
    const opened = [];
    for (const name of ['ch1.txt', 'ch2.txt', 'ch3.txt'])
      opened.push(await openText(library, chapters(1, 2, 3), name));
    expect(opened).toEqual([undefined, undefined, 20].map((startAt) => ({ kind: 'work', workId, startAt })));
    expect([library.works.find(workId).lastCharOffset, takeNotices(library)]).toEqual([14, []]);

    await library.settings.save({ restoreOnResume: false });
    expect((await openText(library, chapters(1, 2, 3), 'ch2.txt')).startAt).toBe(10);
  });

  test('keeps the positions of an unreadable member, which is filled in when it can be read', async () => {
    const files = pickOf(chapters(1, 2, 3));
    files[1].read.mockRejectedValue(new Error('gone'));
    const openDamaged = async () => library.openEntry((await library.openFiles(files)).setId, 'ch1.txt');
    const { workId } = await openDamaged();
    await Promise.all([mark(library, workId, 24), library.idle()]);
    await restart();
    expect(await textsOf(library, workId)).toEqual([textOf(1), 'unreadable', textOf(3)]);

    await openWork(library, chapters(1, 2, 3));
    await openDamaged();
    expect([await textsOf(library, workId), await marksOf(library, workId)]).toEqual([
      [1, 2, 3].map(textOf),
      [24],
    ]);
  });
});

test.each([
  ['a text', { 'ch1.txt': '一。' }, ['一。']],
  ['a sequence', { 'ch1.txt': '一。', 'ch2.txt': '二。' }, ['一。', '二。']],
  ['an archive', { 'a.zip': zipOf({ 'ch1.txt': '一。' }) }, ['一。']],
  [
    'a sequence in an archive',
    { 'a.zip': zipOf({ 'ch1.txt': '一。', 'ch2.txt': '二。' }) },
    ['一。', '二。'],
  ],
])('%s whose files have vanished says so, and opening it again restores it', async (_name, files, texts) => {
  const workId = await openWork(library, files);
  const place = texts.length * 7 - 6;
  await turnTo(library, workId, place);
  storage.files.clear();
  await restart();
  await expect(library.works.parts(workId)).rejects.toMatchObject({ reason: 'vanished' });

  await openWork(library, files);
  await restart();
  expect([await textsOf(library, workId), library.works.find(workId).lastCharOffset]).toEqual([texts, place]);
});

test('on a full disk a work is read from memory, and is stored when it is opened with room again', async () => {
  storage.failsWrite = (_number, key) => key.startsWith('books/');
  const workId = await openWork(library, { 'a.txt': BOOK });
  await library.works.markOpened(workId);
  expect([takeNotices(library), await textsOf(library, workId)]).toEqual([['note.saveFailed'], [BOOK]]);
  expect(storage.items.has('catalogue')).toBe(false);

  storage.failsWrite = () => false;
  await openWork(library, { 'a.txt': BOOK });
  await restart();
  expect(await textsOf(library, workId)).toEqual([BOOK]);
});
