import { noise, pngHeader, zipOf } from '@/test/sourceFiles';
import { device, launch, picked, pickOf } from '@/test/storedLibrary';

const BOOK = '港\n山田花子\n\n船が出る。';
const MB = 1024 * 1024;

let app;
beforeEach(async () => {
  device.reset();
  app = await launch();
});
afterEach(() => app.finishCopying());

describe('a text', () => {
  test('can be read before it is hashed or copied, and is there after a restart', async () => {
    const { workId } = await app.importFiles([picked('[a]|b.txt', BOOK)]);
    expect(await app.texts(workId)).toEqual([BOOK]);
    expect([device.hashedBytes, device.writes]).toEqual([0, []]);

    await app.finishCopying();
    app = await launch();
    expect(app.allWorks()).toMatchObject([
      { title: '港', author: '山田花子', encoding: 'utf8', fileName: '[a]|b.txt' },
    ]);
    expect(await app.texts(workId)).toEqual([BOOK]);
  });

  test('keeps a place that was reached before the copy was made', async () => {
    const { workId } = await app.importFiles([picked('a.txt', BOOK)]);
    await Promise.all([app.markOpened(workId), app.turnTo(workId, 7)]);
    await app.finishCopying();
    expect((await launch()).findWork(workId).lastCharOffset).toBe(7);
  });

  test('is the same work under another name, and another work with other bytes of the same length', async () => {
    const { workId } = await app.open([picked('a.txt', '一。')]);
    expect((await app.open([picked('b.txt', '一。')])).workId).toBe(workId);
    expect((await app.open([picked('a.txt', '二。')])).workId).not.toBe(workId);
    expect(device.filesIn('books')).toHaveLength(2);
  });

  test('that arrives twice at once is one work', async () => {
    await Promise.all([app.importFiles([picked('a.txt', BOOK)]), app.importFiles([picked('a.txt', BOOK)])]);
    expect(app.allWorks()).toHaveLength(1);
  });

  test('whose size was not reported is read whole', async () => {
    const { workId } = await app.open([{ ...picked('a.txt', BOOK), size: 0 }]);
    expect(await (await launch()).texts(workId)).toEqual([BOOK]);
  });

  test('comes back as it was after "Remove from list"', async () => {
    const { workId } = await app.open([picked('a.txt', BOOK)]);
    await Promise.all([app.turnTo(workId, 7), app.mark(workId, 3), app.removeFromList(workId)]);
    app = await launch();
    expect(app.findWork(workId).listed).toBe(false);

    await app.open([picked('a.txt', BOOK)]);
    expect(app.allWorks()).toMatchObject([{ id: workId, listed: true, lastCharOffset: 7 }]);
    expect(await app.marks(workId)).toEqual([3]);
  });

  test('over 20 MB warns and opens', async () => {
    const { workId } = await app.open([picked('a.txt', new Uint8Array(21 * MB).fill(0x61))]);
    expect(app.takeNotices()).toEqual(['large']);
    expect((await (await launch()).texts(workId))[0]).toHaveLength(21 * MB);
  });
});

test.each([
  ['empty', picked('a.txt', '')],
  ['notText', picked('a.txt', pngHeader(1, 1))],
  ['unreadable', { name: 'a.txt', size: 9, read: () => Promise.reject(new Error('gone')) }],
  ['fileTooLarge', { name: 'a.zip', size: 201 * MB, read: () => Promise.reject(new Error('read')) }],
  ['noTextInArchive', picked('a.zip', zipOf({ 'a.txt': BOOK }).fill(0, 40, 44))],
])('a file refused as %s leaves nothing behind', async (reason, file) => {
  await expect(app.open([file])).rejects.toMatchObject({ reason });
  await app.finishCopying();
  expect([app.allWorks(), device.writes]).toEqual([[], []]);
});

test('a cancelled import leaves nothing behind', async () => {
  const pacer = new app.Pacer();
  const archive = picked('a.zip', zipOf({ 'a.txt': noise(MB).map((byte) => 0x40 | (byte & 0x1f)) }));
  await expect(
    app.importFiles([archive], { pacer, onProgress: () => pacer.cancel() }),
  ).rejects.toBeInstanceOf(app.Cancelled);
  expect([app.allWorks(), device.writes]).toEqual([[], []]);
});

describe('an archive', () => {
  const archive = () => [
    picked('two.zip', zipOf({ 'sea.txt': '海。', 'sky.txt': '空。', 'fig.png': pngHeader(3, 4) })),
  ];

  test('is stored once for all its works, and opening it again adds nothing', async () => {
    const { setId } = await app.importFiles(archive());
    const sea = await app.openSetEntry(setId, 'sea.txt');
    const sky = await app.openSetEntry(setId, 'sky.txt');
    await app.finishCopying();
    app = await launch();
    expect(await app.open(archive(), 'sea.txt')).toEqual(sea);
    expect(app.allWorks().map(({ fileName }) => fileName)).toEqual(['two.zip/sky.txt', 'two.zip/sea.txt']);
    expect(device.filesIn('books')).toHaveLength(1);
    expect(await app.texts(sky.workId)).toEqual(['空。']);
  });

  test('gives its pictures after a restart', async () => {
    const { workId } = await app.open(archive(), 'sea.txt');
    const [part] = await (await launch()).loadParts(workId);
    expect(await part.findPicture('FIG.png').measure()).toEqual({ width: 3, height: 4 });
  });

  test('has its entry inflated once between the import and the Reader', async () => {
    const push = jest.spyOn(jest.requireActual('fflate').Inflate.prototype, 'push');
    const { workId } = await app.open(archive(), 'sea.txt');
    expect(await app.texts(workId)).toEqual(['海。']);
    expect(push).toHaveBeenCalledTimes(1);
  });

  test('is read from storage by ranges', async () => {
    const { workId } = await app.open([
      picked('big.zip', zipOf({ 'a.txt': BOOK, 'big.png': noise(5 * MB) }, { level: 0 })),
    ]);
    app = await launch();
    device.mend();
    expect(await app.texts(workId)).toEqual([BOOK]);
    expect(device.bytesRead).toBeLessThan(MB / 10);
  });
});

describe('loose pictures', () => {
  const text = '［＃図（img/fig.png）入る］';
  const measured = async (workId) =>
    (await (await launch()).loadParts(workId))[0].findPicture('img/fig.png')?.measure();

  test('are copied only when the text names them', async () => {
    const files = pickOf({ 'a.txt': text, 'img/fig.png': pngHeader(3, 4), 'holiday.jpg': noise(99) });
    expect(await measured((await app.open(files)).workId)).toEqual({ width: 3, height: 4 });
    expect(files[2].read).not.toHaveBeenCalled();
  });

  test('can be added later, and stay when the text is opened alone', async () => {
    const { workId } = await app.open(pickOf({ 'a.txt': text }));
    await app.open(pickOf({ '本/a.txt': text, '本/img/fig.png': pngHeader(3, 4) }));
    await app.open(pickOf({ 'a.txt': text }));
    expect(await measured(workId)).toEqual({ width: 3, height: 4 });
  });
});

describe('a vanished file', () => {
  test.each([
    ['a text', () => pickOf({ 'ch1.txt': '一。' }), ['一。']],
    ['a sequence', () => pickOf({ 'ch1.txt': '一。', 'ch2.txt': '二。' }), ['一。', '二。']],
    ['an archive', () => pickOf({ 'a.zip': zipOf({ 'ch1.txt': '一。' }) }), ['一。']],
    [
      'a sequence in an archive',
      () => pickOf({ 'a.zip': zipOf({ 'ch1.txt': '一。', 'ch2.txt': '二。' }) }),
      ['一。', '二。'],
    ],
  ])('of %s says so, and opening it again restores the work', async (_name, files, texts) => {
    const { workId } = await app.open(files(), 'ch1.txt');
    await app.mark(workId, 1);
    device.files.clear();
    app = await launch();
    await expect(app.loadParts(workId)).rejects.toMatchObject({ reason: 'vanished' });

    await app.open(files(), 'ch1.txt');
    app = await launch();
    expect([await app.texts(workId), await app.marks(workId)]).toEqual([texts, [1]]);
  });
});

test('on a full disk the work is read from memory, and is stored when it is opened with room again', async () => {
  device.failsWrite = (_number, target) => target.includes('/books/');
  const { workId } = await app.open([picked('a.txt', BOOK)]);
  await app.markOpened(workId);
  expect(app.takeNotices()).toEqual(['saveFailed']);
  expect([await app.texts(workId), await app.texts(workId)]).toEqual([[BOOK], [BOOK]]);
  expect(device.values.get('works')).not.toContain(workId);

  device.mend();
  await app.open([picked('a.txt', BOOK)]);
  expect(await (await launch()).texts(workId)).toEqual([BOOK]);
});
