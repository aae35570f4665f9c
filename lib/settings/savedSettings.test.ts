import { MemoryStorage, picked, startLibrary } from '@/test/library';
import { solidPng } from '@/test/books';
import { bytesOf } from '@/test/sourceFiles';
import { DEFAULT_SETTINGS, PAGE_COLORS } from './schema';

const CHOSEN = Uint8Array.from(solidPng(2, 2, [9, 9, 9, 255]));

test('a setting that is out of range or missing falls back alone', async () => {
  const storage = new MemoryStorage();
  const data = {
    bodySize: 49,
    rubySize: 24,
    textColor: 'red',
    rotation: 'up',
    margins: { top: 65, left: 0 },
    followsSystemColors: true,
  };
  storage.items.set('settings', JSON.stringify({ version: 2, data }));
  expect((await startLibrary(storage)).settings.get()).toEqual({
    ...DEFAULT_SETTINGS,
    rubySize: 24,
    margins: { ...DEFAULT_SETTINGS.margins, left: 0 },
  });
});

test.each([
  ['the light scheme', PAGE_COLORS.light],
  ['black text', { ...PAGE_COLORS.light, textColor: '#000000' }],
])("a reader who chose %s gets neither of a backup's colours", async (_name, colors) => {
  const { settings } = await startLibrary();
  await settings.save({ ...colors, followsSystemColors: false });
  await settings.adopt({ ...DEFAULT_SETTINGS, ...PAGE_COLORS.dark, followsSystemColors: false, bold: true });
  expect(settings.get()).toMatchObject({ ...colors, bold: true });
});

test('a background is kept only while the settings name it', async () => {
  const storage = new MemoryStorage();
  const { backgrounds, settings } = await startLibrary(storage);
  await backgrounds.add(picked('tried.png', solidPng(1, 1, [0, 0, 0, 255])));
  const bgImageUri = await backgrounds.add(picked('chosen.png', CHOSEN));
  await settings.save({ bgImageUri });
  await (await startLibrary(storage)).idle();
  expect([storage.keysIn('backgrounds'), await backgrounds.read(bgImageUri)]).toEqual([[bgImageUri], CHOSEN]);
});

test.each([
  ['no picture', bytesOf('words'), { reason: 'notPicture' }],
  ['cut short', CHOSEN.subarray(0, -20), { detail: 'cutShort' }],
])('a background that is %s is refused', async (_name, bytes, refusal) => {
  const storage = new MemoryStorage();
  const { backgrounds } = await startLibrary(storage);
  await expect(backgrounds.add(picked('a.png', bytes))).rejects.toMatchObject(refusal);
  expect(storage.files.size).toBe(0);
});
