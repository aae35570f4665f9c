import * as fc from 'fast-check';
import { zipOf } from '@/test/sourceFiles';
import { device, launch, picked, pickOf } from '@/test/storedLibrary';

/** Every chapter takes ten positions. */
const textOf = (number: number) => `Part ${String(number).padStart(4, '0')}`;
const chapters = (...numbers: number[]) => numbers.map((number) => picked(`ch${number}.txt`, textOf(number)));

let app;
beforeEach(async () => {
  device.reset();
  app = await launch();
});
afterEach(() => app.finishCopying());

test('opening a sequence of 500 reads only the opened member, at import and after a restart', async () => {
  const files = chapters(...Array(500).keys());
  const { workId } = await app.openSetEntry((await app.importFiles(files)).setId, 'ch0.txt');
  expect(await app.loadParts(workId)).toHaveLength(500);
  expect(files.filter(({ read }) => read.mock.calls.length > 0)).toEqual([files[0]]);

  await app.finishCopying();
  expect(device.values.get('works').length).toBeLessThan(1000);
  app = await launch();
  files.forEach((_file, i) => i > 0 && device.unreadable.add(device.filesIn('books')[i]));
  expect((await app.texts(workId)).slice(0, 2)).toEqual([textOf(0), 'unreadable']);
});

test('a new work opened at a later member starts there, under the title of the first', async () => {
  const { workId, startAt } = await app.open(chapters(1, 2, 3), 'ch2.txt');
  expect(startAt).toBe(10);
  expect(app.findWork(workId)).toMatchObject({ title: textOf(1), fileName: 'ch1.txt' });
});

test('a known work resumes from its first member or the one that holds the place, and from no other', async () => {
  const { workId } = await app.open(chapters(1, 2, 3), 'ch1.txt');
  await app.turnTo(workId, 14);
  const opened = [];
  for (const name of ['ch1.txt', 'ch2.txt', 'ch3.txt']) opened.push(await app.open(chapters(1, 2, 3), name));
  expect(opened).toEqual([undefined, undefined, 20].map((startAt) => ({ kind: 'work', workId, startAt })));
  expect(app.findWork(workId).lastCharOffset).toBe(14);

  await app.saveSettings({ restoreOnResume: false });
  expect((await app.open(chapters(1, 2, 3), 'ch2.txt')).startAt).toBe(10);
});

test('fewer members make a separate work, and leave the known one untouched', async () => {
  const { workId } = await app.open(chapters(1, 2, 3), 'ch1.txt');
  const before = app.findWork(workId);
  const fewer = await app.open(chapters(1, 2), 'ch1.txt');
  expect(fewer.workId).not.toBe(workId);
  expect(app.findWork(workId)).toEqual(before);
  expect((await app.open(chapters(1, 2, 3), 'ch1.txt')).workId).toBe(workId);
  expect((await app.open(chapters(1, 2), 'ch1.txt')).workId).toBe(fewer.workId);
});

test("an archive's entry grows into its sequence when joining is turned on", async () => {
  const archive = pickOf({ 'a.zip': zipOf({ 'ch1.txt': textOf(1), 'ch2.txt': textOf(2) }) });
  await app.saveSettings({ sequenceMode: 'off' });
  const { workId } = await app.open(archive, 'ch2.txt');
  await app.turnTo(workId, 4);
  await app.saveSettings({ sequenceMode: 'both' });
  expect(await app.texts(workId)).toEqual([textOf(2)]);

  expect(await app.open(archive, 'ch2.txt')).toEqual({ kind: 'work', workId });
  app = await launch();
  expect([await app.texts(workId), app.findWork(workId).lastCharOffset]).toEqual([
    [textOf(1), textOf(2)],
    14,
  ]);
});

test('an unreadable member keeps its positions, and is filled in when it can be read', async () => {
  const files = chapters(1, 2, 3);
  files[1].read.mockRejectedValue(new Error('gone'));
  const { workId } = await app.open(files, 'ch1.txt');
  await app.mark(workId, 24);
  app = await launch();
  expect(await app.texts(workId)).toEqual([textOf(1), 'unreadable', textOf(3)]);

  await app.open(chapters(1, 2, 3), 'ch1.txt');
  await app.open(files, 'ch1.txt');
  expect([await app.texts(workId), await app.marks(workId)]).toEqual([[1, 2, 3].map(textOf), [24]]);
});

test('members with the same bytes stay apart', async () => {
  const same = (...numbers) => numbers.map((number) => picked(`ch${number}.txt`, textOf(0)));
  const { workId } = await app.open(same(2, 3), 'ch2.txt');
  await app.mark(workId, 14);
  await app.open(same(1, 2, 3), 'ch2.txt');
  expect(await app.marks(workId)).toEqual([24]);
});

test('a work that cannot be stored as grown keeps the members it has', async () => {
  const { workId } = await app.open(chapters(2), 'ch2.txt');
  await app.turnTo(workId, 4);
  device.failsWrite = (_number, target) => target === 'works';
  await app.open(chapters(1, 2), 'ch2.txt');
  expect(app.takeNotices()).toEqual(['saveFailed']);
  expect([await app.texts(workId), app.findWork(workId).lastCharOffset]).toEqual([[textOf(2)], 4]);
});

test('however a sequence grows, its place and bookmarks follow their members', () =>
  fc.assert(
    fc.asyncProperty(fc.uniqueArray(fc.nat(30), { minLength: 2, maxLength: 6 }), async (arrivals) => {
      device.reset();
      app = await launch();
      const present = [];
      const positionIn = (number) => present.indexOf(number) * 10 + 4;
      for (const number of arrivals) {
        present.push(number);
        present.sort((a, b) => a - b);
        const { workId } = await app.open(chapters(...present), `ch${number}.txt`);
        await app.mark(workId, positionIn(number));
        if (number === arrivals[0]) await app.turnTo(workId, positionIn(number));
      }
      app = await launch();
      expect(app.allWorks()).toMatchObject([{ lastCharOffset: positionIn(arrivals[0]) }]);
      expect(await app.marks(app.allWorks()[0].id)).toEqual(present.map(positionIn));
    }),
    { numRuns: 12, seed: 3 },
  ));
