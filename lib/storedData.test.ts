import { bytesOf, pngHeader, zipOf } from '@/test/sourceFiles';
import { device, launch, picked, pickOf } from '@/test/storedLibrary';
import formatOne from './storage/formatOne.json';

const STRAY = 'file:///app/files/books/1-00';

beforeEach(() => device.reset());

describe('when the power is cut', () => {
  const EARLIER = { 'ch2.txt': '二の巻。', 'ch3.txt': '三の巻。' };

  const actions = {
    'importing a text': (app) => app.open(pickOf({ 'new.txt': '（a.png）', 'a.png': pngHeader(1, 1) })),
    'importing an archive': (app) =>
      app.open(pickOf({ 'a.zip': zipOf({ '1.txt': '一。', '2.txt': '二。' }) }), '1.txt'),
    'growing a sequence': (app) => app.open(pickOf({ 'ch1.txt': '一の巻。', ...EARLIER }), 'ch1.txt'),
    'importing a font': (app) => app.importFont(picked('a.otf', 'OTTO\0')).catch(() => null),
    'editing a bookmark': async (app, id) =>
      app.renameBookmark(id, (await app.loadBookmarks(id))[0].id, '栞'),
    'saving settings': (app) => app.saveSettings({ bold: true }),
    'turning a page': (app, id) => Promise.all([app.markOpened(id), app.turnTo(id, 15)]),
  };

  async function libraryWithAWork() {
    device.reset();
    const app = await launch();
    const { workId } = await app.open(pickOf(EARLIER), 'ch2.txt');
    await Promise.all([app.turnTo(workId, 14), app.mark(workId, 2), app.saveSettings({ bodySize: 24 })]);
    device.mend();
    return { app, workId };
  }

  async function expectNothingLost(workId: string) {
    const app = await launch();
    expect([app.takeNotices(), app.currentSettings().bodySize]).toEqual([[], 24]);
    const parts = await app.loadParts(workId);
    const startOf = (name) => parts.find((part) => part.name === name).charStart;
    expect([1, 2]).toContain(app.findWork(workId).lastCharOffset - startOf('ch3.txt'));
    expect(await app.marks(workId)).toEqual([startOf('ch2.txt') + 2]);

    for (const { id } of app.allWorks())
      expect((await app.texts(id)).join()).not.toMatch(/vanished|unreadable/);
    for (const { id } of app.fontsRecord.state.get()) expect(await app.readFontBytes(id)).not.toBeNull();
    const everything = [...device.values.values(), ...device.files.values()]
      .map((value) => Buffer.from(value))
      .join();
    expect([...device.files.keys()].filter((uri) => !everything.includes(uri.split('/').pop()))).toEqual([]);
  }

  test.each(Object.entries(actions))(
    'at each write of %s, nothing is lost and no stray stays',
    async (_name, action) => {
      const undisturbed = await libraryWithAWork();
      await action(undisturbed.app, undisturbed.workId);
      const writes = device.writes.length;
      expect(writes).toBeGreaterThan(0);

      for (let failing = 1; failing <= writes; failing++) {
        for (const failsWrite of [(number) => number >= failing, (number) => number === failing]) {
          const { app, workId } = await libraryWithAWork();
          device.failsWrite = failsWrite;
          await action(app, workId);
          device.mend();
          await expectNothingLost(workId);
        }
      }
    },
  );
});

describe('stray files', () => {
  let app, workId;
  beforeEach(async () => {
    app = await launch();
    ({ workId } = await app.open(pickOf({ 'ch1.txt': '一。', 'ch2.txt': '二。' }), 'ch1.txt'));
    device.files.set(STRAY, bytesOf('x'));
  });

  test("are swept, and a removed work's files are not", async () => {
    await app.removeFromList(workId);
    app = await launch();
    expect([device.files.has(STRAY), await app.texts(workId)]).toEqual([false, ['一。', '二。']]);
  });

  test.each([
    ['the works cannot be read', () => device.unreadable.add('works')],
    ['the works are corrupt', () => device.values.set('works', '[')],
    ['one work is bad', () => device.values.set('works', '{"version":1,"data":[{}]}')],
    ['works were once set aside', () => device.values.set('aside:works:1', '[')],
    [
      "a work's list of files cannot be read",
      () => device.unreadable.add(`file:///app/files/${app.findWork(workId).sequenceGroup}`),
    ],
  ])('stay when %s', async (_name, spoil) => {
    spoil();
    await launch();
    expect(device.filesIn('books')).toHaveLength(4);
  });
});

// The fixture is what the first release wrote. It must never be regenerated: later releases have to open it.
test('data in format 1 opens whole', async () => {
  device.values = new Map(Object.entries(formatOne.values));
  device.files = new Map(
    Object.entries(formatOne.files).map(([uri, base64]) => [
      uri,
      new Uint8Array(Buffer.from(base64, 'base64')),
    ]),
  );
  const app = await launch();
  const [sequence, archived, removed] = app.allWorks();

  expect(sequence).toMatchObject({
    title: '港',
    author: '山田花子',
    lastCharOffset: 67,
    lastPage: 2,
    totalPages: 9,
  });
  expect(await app.texts(sequence.id)).toEqual([
    '港\n山田花子\n\n［＃図（fig.png）入る］',
    '二の巻。',
    '三の巻。',
  ]);
  expect(await (await app.loadParts(sequence.id))[0].findPicture('fig.png').measure()).toEqual({
    width: 3,
    height: 4,
  });
  expect(await app.loadBookmarks(sequence.id)).toMatchObject([
    { auto: true, charOffset: 67 },
    { label: '栞', charOffset: 51 },
  ]);
  expect([archived.fileName, await app.texts(archived.id)]).toEqual(['旅.zip/本/海.txt', ['海。']]);
  expect([removed.listed, await app.texts(removed.id)]).toEqual([false, ['空。']]);

  const settings = app.currentSettings();
  expect(settings).toEqual(JSON.parse(formatOne.values.settings).data);
  expect(await app.readFontBytes(settings.fontId)).toEqual(bytesOf('OTTO\0'));
  expect(await app.readBackgroundBytes(settings.bgImageUri)).toEqual(pngHeader(5, 6));

  await app.rescanFonts();
  expect([app.takeNotices(), device.writes]).toEqual([[], []]);
  expect(await app.open([picked('again.txt', '空。')])).toMatchObject({ workId: removed.id });
});
