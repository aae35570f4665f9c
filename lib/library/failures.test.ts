import {
  lineAt,
  mark,
  marksOf,
  MemoryStorage,
  openText,
  openWork,
  picked,
  positionOf,
  startLibrary,
  takeNotices,
  textsOf,
  turnTo,
} from '@/test/library';
import * as fc from 'fast-check';
import { withEachWriteFailing } from '@/test/doubles/memoryStorage';
import { formatOneStorage } from '@/test/formatOneStorage';
import { bytesOf, pngHeader, zipOf } from '@/test/sourceFiles';

jest.mock('@/lib/files/validate');

const STRAY = 'books/1-00';
const SERIAL = {
  'part2.txt': '二の巻。\n栞のある文。',
  'part3.txt': '三の巻。\n今読んでいる文。\nその次の文。',
  'part4.txt': '四の巻。',
};
const UPDATED = { 'part1.txt': '一の巻。', ...SERIAL, 'part3.txt': `書き足した文。\n${SERIAL['part3.txt']}` };

/** Starts a library as on another day, when it cleans up. */
async function startNextDay(storage) {
  storage.items.delete('cleanedOn');
  const library = await startLibrary(storage);
  await library.idle();
  return library;
}

describe('whichever write fails', () => {
  let start, serialId, spareId, backup;
  beforeAll(async () => {
    // With this many works, the next one sends the oldest to a volume on disk.
    start = formatOneStorage(68);
    const library = await startLibrary(start);
    spareId = await openWork(library, { 'spare.txt': '余り。' });
    serialId = await openWork(library, SERIAL);
    await mark(library, serialId, await positionOf(library, serialId, '栞のある'));
    await library.highlights.add(serialId, { start: 0, end: 3, color: 'pink', text: '二の巻' });
    await turnTo(library, serialId, await positionOf(library, serialId, '今読んで'));

    const other = await startLibrary();
    await openWork(other, { 'set.zip': zipOf({ ...UPDATED, 'sea.txt': '海原。' }) });
    await other.fonts.add(picked('a.otf', 'OTTO\0a'));
    backup = (await other.backup.entries()).map((entry) => ({
      ...entry,
      read: () => entry.read(0, entry.size),
    }));
  });

  /** Like the Reader, this records no position that an update has overtaken. */
  async function readOn(library) {
    const { edition } = library.works.find(serialId);
    const position = await positionOf(library, serialId, 'その次').catch(() => null);
    if (edition === library.works.find(serialId).edition) await turnTo(library, serialId, position);
  }
  const actions = {
    'importing a text': (library) => openText(library, { 'new.txt': '（a.png）', 'a.png': pngHeader(1, 1) }),
    'importing a sequence': (library) =>
      openText(library, { 'a.zip': zipOf({ '1.txt': '一。', '2.txt': '二。' }) }),
    'importing a folder': (library) => openText(library, { 'sea.txt': '海原。', 'sky.txt': '青空。' }),
    'importing an archive of works': (library) =>
      openText(library, { 'a.zip': zipOf({ 'sea.txt': '海原。', 'sky.txt': '青空。' }) }),
    'updating a serial and reading on': (library) => openText(library, UPDATED).then(() => readOn(library)),
    'updating a serial from an archive': (library) => openText(library, { 'a.zip': zipOf(UPDATED) }),
    'deleting a work': (library) => library.shelf.deleteFromDevice(spareId),
    'restoring a backup': (library) => library.backup.restore(backup),
    'importing a font': (library) => library.fonts.add(picked('b.otf', 'OTTO\0b')).catch(() => null),
    'naming a bookmark': async ({ bookmarks }) =>
      bookmarks.rename(serialId, (await bookmarks.load(serialId))[0].id, '栞'),
    'turning a page': (library) => library.works.markOpened(serialId).then(() => readOn(library)),
  };

  async function expectNothingLost(storage) {
    const library = await startNextDay(storage);
    const { shelf, works, sets, fonts, settings, highlights } = library;
    const line = (position) => lineAt(library, serialId, position);
    expect([takeNotices(library), settings.get().bodySize]).toEqual([[], 24]);
    expect(shelf.recent().length).toBeGreaterThanOrEqual(71);
    expect(['今読んでいる文。', 'その次の文。']).toContain(await line(works.find(serialId).lastCharOffset));
    expect(await Promise.all((await marksOf(library, serialId)).map(line))).toEqual(['栞のある文。']);
    expect(await line((await highlights.load(serialId))[0].start)).toBe('二の巻。');

    const named = [
      ...storage.items.values(),
      ...storage.keysIn('records').map((key) => Buffer.from(storage.files.get(key))),
    ].join();
    expect([...storage.files.keys()].filter((key) => !named.includes(key))).toEqual([]);
    for (const { id } of fonts.state.get()) expect(await fonts.read(id)).not.toBeNull();
    for (const { id, kind } of shelf.recent()) {
      if (kind === 'work') expect((await textsOf(library, id)).join()).not.toMatch(/vanished|unreadable/);
      else expect((await sets.contents(id)).rows.length).toBeGreaterThan(1);
    }
  }

  test.each(Object.entries(actions))(
    'in %s, nothing is lost and no stray file stays',
    async (_name, action) => {
      const runs = withEachWriteFailing(start, async (storage) => {
        const library = await startLibrary(storage);
        await action(library);
        await library.idle();
      });
      for await (const storage of runs) await expectNothingLost(storage);
    },
  );

  test('nothing is lost when they overlap with each other and the clean-up, wherever the app is killed', () => {
    const names = fc.shuffledSubarray(Object.keys(actions), { minLength: 2 });
    const delays = fc.array(fc.nat(6), { minLength: 7 });
    async function overlap(chosen, ticks, killedAt) {
      const storage = start.copy();
      storage.items.delete('cleanedOn');
      storage.failsWrite = (number) => number > killedAt;
      let calls = 0;
      for (const part of [storage.values, storage.disk]) {
        for (const [name, call] of Object.entries(part)) {
          part[name] = async (...args) => {
            for (let left = ticks[calls++ % ticks.length]; left > 0; left--) await new Promise(setImmediate);
            return call(...args);
          };
        }
      }
      const library = await startLibrary(storage);
      await Promise.all(chosen.map((name) => actions[name](library)));
      await library.idle();
      await expectNothingLost(storage.copy());
    }
    return fc.assert(fc.asyncProperty(names, delays, fc.nat(60), overlap), { numRuns: 40, seed: 14 });
  });
});

describe('with a work stored', () => {
  let storage, workId;
  const dataOf = (key) => JSON.parse(storage.items.get(key)).data;
  beforeEach(async () => {
    storage = new MemoryStorage();
    const library = await startLibrary(storage);
    workId = await openWork(library, SERIAL);
    await Promise.all([
      mark(library, workId, 1),
      turnTo(library, workId, 2),
      library.settings.save({ bodySize: 24 }),
    ]);
    storage.files.set(STRAY, bytesOf('x'));
  });

  test("stray files are deleted, and a removed work's files are not", async () => {
    await (await startLibrary(storage)).shelf.removeFromList(workId);
    const library = await startNextDay(storage);
    expect([storage.files.has(STRAY), await textsOf(library, workId)]).toEqual([
      false,
      Object.values(SERIAL),
    ]);
  });

  test.each([
    ['the catalogue cannot be read', () => storage.unreadable.add('catalogue')],
    ['the catalogue is corrupt', () => storage.items.set('catalogue', '[')],
    [
      'one work is bad',
      () => storage.items.set('catalogue', storage.items.get('catalogue').replace('"work"', '7')),
    ],
    [
      'a volume is gone',
      () =>
        storage.items.set(
          'catalogue',
          storage.items.get('catalogue').replace('"volumes":[', '$&"records/0"'),
        ),
    ],
    ['the catalogue was once set aside', () => storage.items.set('aside:catalogue:1', '[')],
    [
      "a work's list of files cannot be read",
      () => storage.unreadable.add(dataOf('catalogue').items[0].fileLists[0]),
    ],
  ])('no file is deleted when %s', async (_name, spoil) => {
    spoil();
    const before = [...storage.files.keys()];
    await startNextDay(storage);
    expect([...storage.files.keys()]).toEqual(before);
  });

  test.each([
    ['corrupt JSON', '{"version":2,"data":[{'],
    ['another shape', '{"version":2,"data":7}'],
    ['a later format', '{"version":3,"data":{}}'],
    ['nothing at all', 'null'],
  ])('%s gives the defaults and a notice, and is set aside before it is replaced', async (_name, text) => {
    storage.items.set('catalogue', text).set('settings', text);
    const library = await startLibrary(storage);
    expect([library.shelf.recent(), library.settings.get().bodySize, takeNotices(library)]).toEqual([
      [],
      18,
      ['note.readFailed'],
    ]);
    await Promise.all([openWork(library, { 'b.txt': '二。' }), library.settings.save({ bodySize: 20 })]);
    expect([storage.items.get('aside:catalogue:1'), storage.items.get('aside:settings:1')]).toEqual([
      text,
      text,
    ]);
    expect([dataOf('catalogue').items.length, dataOf('settings').bodySize]).toEqual([1, 20]);
  });

  test('a second corruption does not replace the first copy, and what cannot be set aside is not replaced', async () => {
    for (const text of ['first', 'second', 'third']) {
      storage.items.set('settings', text);
      storage.failsWrite = (_number, key) => key === 'aside:settings:3';
      await (await startLibrary(storage)).settings.save({ bold: true });
    }
    expect(['aside:settings:1', 'aside:settings:2', 'settings'].map((key) => storage.items.get(key))).toEqual(
      ['first', 'second', 'third'],
    );
  });

  test('a key that cannot be read is never written, and is merged once it can be', async () => {
    storage.unreadable = new Set(['catalogue', 'settings']);
    const before = new Map(storage.items);
    let library = await startLibrary(storage);
    const otherId = await openWork(library, { 'b.txt': '二。' });
    await library.settings.save({ bold: true });
    expect([storage.items, takeNotices(library)]).toEqual([before, ['note.readFailed', 'note.saveFailed']]);

    storage.unreadable.clear();
    await Promise.all([library.works.markOpened(otherId), library.settings.save({ showClock: true })]);
    library = await startLibrary(storage.copy());
    expect(library.shelf.recent()).toMatchObject([{ id: otherId }, { id: workId, lastCharOffset: 2 }]);
    expect(library.settings.get()).toMatchObject({ bodySize: 24, bold: true, showClock: true });
  });

  test('bookmarks that cannot be read are kept beside those added meanwhile', async () => {
    storage.unreadable = new Set(dataOf('catalogue').items[0].marks);
    const library = await startLibrary(storage);
    await mark(library, workId, 3);
    expect(takeNotices(library)).toEqual(['note.readFailed']);
    expect(await marksOf(await startLibrary(storage.copy()), workId)).toEqual([1, 3]);
  });

  test('while its list of files cannot be read, it is neither updated nor backed up in part', async () => {
    const later = { ...SERIAL, 'part5.txt': '五の巻。' };
    delete later['part3.txt'];
    storage.unreadable = new Set(dataOf('catalogue').items[0].fileLists);
    const library = await startLibrary(storage);
    expect(await openText(library, later)).toMatchObject({ refusal: { reason: 'unreadable' } });
    await expect(library.backup.entries()).rejects.toMatchObject({ reason: 'unreadable' });
    expect(await openWork(library, { '1.txt': '一。', '2.txt': '二。' })).not.toBe(workId);

    storage.unreadable.clear();
    await openWork(library, later);
    expect(await textsOf(library, workId)).toEqual([...Object.values(SERIAL), '五の巻。']);
  });

  test('once its list of files is gone, opening its files restores it', async () => {
    storage.files.delete(dataOf('catalogue').items[0].fileLists[0]);
    const library = await startLibrary(storage);
    await openWork(library, SERIAL);
    expect(await textsOf(library, workId)).toEqual(Object.values(SERIAL));
  });

  test('a failed write keeps the change in memory, and the next write stores it', async () => {
    const library = await startLibrary(storage);
    storage.failsWrite = () => true;
    expect(await mark(library, workId, 3)).toBe(false);
    expect([await marksOf(library, workId), takeNotices(library)]).toEqual([[1, 3], ['note.saveFailed']]);
    storage.failsWrite = () => false;
    await library.works.markOpened(workId);
    expect(await marksOf(await startLibrary(storage.copy()), workId)).toEqual([1, 3]);
  });
});
