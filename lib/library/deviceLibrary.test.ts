import { mark, marksOf, openWork, takeNotices, textsOf } from '@/test/library';
import { device } from '@/test/deviceStorage';
import { zipOf } from '@/test/sourceFiles';
import { createDeviceLibrary } from './deviceLibrary';

async function launch() {
  const library = createDeviceLibrary();
  await library.start();
  return library;
}

beforeEach(() => device.reset());

test("a phone's storage keeps a work and its bookmark, under no name from outside, and gives the space back", async () => {
  let library = await launch();
  const workId = await openWork(library, { '[a]|b.zip': zipOf({ '../c.txt': '本文。' }) });
  await mark(library, workId, 1);
  library = await launch();
  expect([await textsOf(library, workId), await marksOf(library, workId)]).toEqual([['本文。'], [1]]);
  await library.shelf.deleteFromDevice(workId);
  expect(device.files.size).toBe(0);
});

test('a write that a full disk tears leaves no file and no record', async () => {
  const library = await launch();
  await library.idle();
  device.mend();
  device.failsWrite = (number) => number === 2;
  await openWork(library, { 'a.txt': '本文。' });
  expect([takeNotices(library), device.files.size, (await launch()).shelf.recent()]).toEqual([
    ['note.saveFailed'],
    0,
    [],
  ]);
});

test('the space of a thousand books is measured without parsing a path for each', async () => {
  const library = await launch();
  await library.idle();
  for (let i = 0; i < 1000; i++) device.files.set(`file:///app/files/books/1-${i}`, new Uint8Array(1));
  device.pathsParsed = 0;
  expect([(await library.shelf.spaceUsed()).books, device.pathsParsed]).toEqual([1000, 0]);
});
