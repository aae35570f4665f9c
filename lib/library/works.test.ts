import { device, launch, picked } from '@/test/storedLibrary';

let app, first, second;
beforeEach(async () => {
  device.reset();
  app = await launch();
  first = (await app.open([picked('a.txt', '一。')])).workId;
  second = (await app.open([picked('b.txt', '二。')])).workId;
  device.mend();
});

test('opening a work moves it to the top, and saves its encoding', async () => {
  await app.markOpened(first, { encoding: 'sjis' });
  expect((await launch()).allWorks()).toMatchObject([{ id: first, encoding: 'sjis' }, { id: second }]);
});

test('a page turn leaves the list of works unwritten, and is there after a restart', async () => {
  await app.turnTo(first, 3);
  await app.turnTo(second, 5);
  expect(device.writes).toEqual(['places', 'places']);
  expect((await launch()).allWorks()).toMatchObject([{ lastCharOffset: 5 }, { lastCharOffset: 3 }]);
});

test('a place whose own write failed is not undone by an older one', async () => {
  await app.turnTo(first, 3);
  device.failsWrite = (_number, key) => key === 'places';
  await app.turnTo(first, 5);
  await app.markOpened(first);
  expect((await launch()).findWork(first).lastCharOffset).toBe(5);
});

test('figures that are not yet known keep their last values, while those make sense', async () => {
  await app.recordPlace(first, { charOffset: 1, page: 4, totalPages: 9 });
  await app.recordPlace(first, { charOffset: 2, page: null, totalPages: null });
  expect(app.findWork(first)).toMatchObject({ lastCharOffset: 2, lastPage: 4, totalPages: 9 });
  await app.recordPlace(first, { charOffset: 2, page: 10, totalPages: null });
  expect(app.findWork(first)).toMatchObject({ lastPage: 10, totalPages: null });
});

test("a work's cache is optional in every way", async () => {
  await app.writeWorkCache(first, '見出し𠮟');
  expect([await app.readWorkCache(first), await app.readWorkCache(second)]).toEqual(['見出し𠮟', null]);
  expect(await app.readWorkCache('../books')).toBeNull();
  device.failsWrite = () => true;
  await app.writeWorkCache(second, 'x');
  expect(app.takeNotices()).toEqual([]);
});
