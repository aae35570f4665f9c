import { zipOf } from '@/test/sourceFiles';
import { device, launch, picked } from '@/test/storedLibrary';

const LONG = `港\n\n${'船が出る。'.repeat(10_000)}`;

async function openOnce() {
  device.reset();
  const app = await launch();
  const { workId } = await app.open([picked('book.zip', zipOf({ 'long.txt': LONG }))]);
  expect(await app.texts(workId)).toEqual([LONG]);
  while (device.filesIn('works').length === 0) await new Promise(setImmediate);
  return workId;
}

async function reopen(workId, change = (copy) => copy) {
  const app = await launch();
  const disk = jest.requireActual('@/lib/files/disk');
  const [key] = await disk.keysOnDisk('cache');
  await disk.writeToDisk(key, change(await disk.readFromDisk(key)), new app.Pacer());
  const pushes = jest.spyOn(jest.requireActual('fflate').Inflate.prototype, 'push');
  return { texts: await app.texts(workId), wasInflated: pushes.mock.calls.length > 0 };
}

test('a long text from an archive reopens without being inflated again', async () => {
  expect(await reopen(await openOnce())).toEqual({ texts: [LONG], wasInflated: false });
});

test('a copy that was cut short is passed over', async () => {
  expect(await reopen(await openOnce(), (copy) => copy.subarray(0, 1000))).toEqual({
    texts: [LONG],
    wasInflated: true,
  });
});
