import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { device, launch, picked } from '@/test/storedLibrary';

const dataOf = (key: string) => JSON.parse(device.values.get(key)).data;

let app, workId;
beforeEach(async () => {
  device.reset();
  app = await launch();
  ({ workId } = await app.open([picked('a.txt', '一。')]));
});

test.each([
  ['corrupt JSON', '{"version":1,"data":[{'],
  ['another shape', '{"version":1,"data":7}'],
  ['a later format', '{"version":2,"data":[]}'],
  ['nothing at all', 'null'],
])('%s gives the defaults and a notice, and is set aside before it is replaced', async (_name, text) => {
  device.values.set('works', text).set('settings', text);
  app = await launch();
  expect([app.allWorks(), app.currentSettings().bodySize, app.takeNotices()]).toEqual([
    [],
    18,
    ['readFailed'],
  ]);

  await Promise.all([app.open([picked('b.txt', '二。')]), app.saveSettings({ bodySize: 24 })]);
  expect([device.values.get('aside:works:1'), device.values.get('aside:settings:1')]).toEqual([text, text]);
  expect([dataOf('works').length, dataOf('settings').bodySize]).toEqual([1, 24]);
});

test('one bad record costs no other', async () => {
  const text = JSON.stringify({ version: 1, data: [{ id: 7 }, ...dataOf('works'), null] });
  device.values.set('works', text);
  app = await launch();
  expect([await app.texts(workId), app.takeNotices()]).toEqual([['一。'], ['readFailed']]);
  await app.markOpened(workId);
  expect(device.values.get('aside:works:1')).toBe(text);
});

test('a second corruption does not replace the first copy', async () => {
  for (const text of ['first', 'second']) {
    device.values.set('settings', text);
    await (await launch()).saveSettings({ bold: true });
  }
  expect([1, 2].map((copy) => device.values.get(`aside:settings:${copy}`))).toEqual(['first', 'second']);
});

test('what cannot be set aside is not replaced', async () => {
  device.values.set('settings', 'corrupt');
  device.failsWrite = (_number, key) => key.startsWith('aside:');
  app = await launch();
  expect(await app.saveSettings({ bold: true })).toBe(false);
  expect([device.values.get('settings'), app.currentSettings().bold]).toEqual(['corrupt', true]);
});

test('a key that cannot be read is never written, and is merged once it can be', async () => {
  await Promise.all([app.mark(workId, 1), app.turnTo(workId, 2), app.saveSettings({ bodySize: 24 })]);
  device.unreadable = new Set(['works', 'settings', `bookmarks:${workId}`]);
  const before = new Map(device.values);
  app = await launch();
  const other = await app.open([picked('b.txt', '二。')]);
  await Promise.all([app.mark(workId, 3), app.saveSettings({ bold: true })]);
  expect([device.values, app.takeNotices()]).toEqual([before, ['readFailed', 'saveFailed']]);

  device.mend();
  await Promise.all([
    app.markOpened(other.workId),
    app.mark(workId, 5),
    app.saveSettings({ showClock: true }),
  ]);
  app = await launch();
  expect(app.allWorks()).toMatchObject([{ id: other.workId }, { id: workId, lastCharOffset: 2 }]);
  expect(await app.marks(workId)).toEqual([1, 3, 5]);
  expect(app.currentSettings()).toMatchObject({ bodySize: 24, bold: true, showClock: true });
});

test('a failed write keeps the change in memory, and the next write stores it', async () => {
  device.failsWrite = () => true;
  expect(await app.mark(workId, 1)).toBe(false);
  expect([await app.marks(workId), app.takeNotices()]).toEqual([[1], ['saveFailed']]);
  device.mend();
  await app.mark(workId, 2);
  expect(await (await launch()).marks(workId)).toEqual([1, 2]);
});

test('a value too long to be read back is not written', async () => {
  await app.mark(workId, 1);
  expect(await app.addBookmark(workId, { charOffset: 2, pageAtSave: 1, snippet: '本'.repeat(700_000) })).toBe(
    false,
  );
  expect(await (await launch()).marks(workId)).toEqual([1]);
});

test('quick writes land in order, however long each takes', () =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), async (scheduler) => {
      device.beforeSetItem = () => scheduler.schedule(Promise.resolve());
      const id = randomUUID();
      const save = (charOffset) => app.replaceAutoBookmark(id, { charOffset, pageAtSave: 1, snippet: '' });
      const saves = [1, 2, 3, 4].map((step) => scheduler.schedule(Promise.resolve()).then(() => step));
      let last = 0;
      await scheduler.waitFor(Promise.all(saves.map((step) => step.then((offset) => save((last = offset))))));
      expect(dataOf(`bookmarks:${id}`)).toMatchObject([{ charOffset: last }]);
    }),
    { numRuns: 50, seed: 3 },
  ));
