import { solidPng } from '@/test/books';
import { bytesOf, pngHeader } from '@/test/sourceFiles';
import { device, launch, picked } from '@/test/storedLibrary';
import { DEFAULT_SETTINGS } from './schema';

const CHOSEN = Uint8Array.from(solidPng(2, 2, [9, 9, 9, 255]));

beforeEach(() => device.reset());

test('a setting that is out of range or missing falls back alone', async () => {
  const data = {
    bodySize: 49,
    rubySize: 24,
    textColor: 'red',
    rotation: 'up',
    margins: { top: 65, left: 0 },
  };
  device.values.set('settings', JSON.stringify({ version: 1, data }));
  expect((await launch()).currentSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    rubySize: 24,
    margins: { ...DEFAULT_SETTINGS.margins, left: 0 },
  });
});

test('a background is kept while the settings name it', async () => {
  let app = await launch();
  await app.storeBackground(picked('tried.png', solidPng(1, 1, [0, 0, 0, 255])));
  const bgImageUri = await app.storeBackground(picked('chosen.png', CHOSEN));
  await app.saveSettings({ bgImageUri });
  app = await launch();
  expect(device.filesIn('backgrounds')).toHaveLength(1);
  expect(await app.readBackgroundBytes(app.currentSettings().bgImageUri)).toEqual(CHOSEN);

  await app.saveSettings({ bgImageUri: null });
  expect(await (await launch()).readBackgroundBytes(bgImageUri)).toBeNull();
});

test.each([[bytesOf('words')], [pngHeader(9000, 9000)]])(
  'what cannot be drawn is no background (%#)',
  async (bytes) => {
    await expect((await launch()).storeBackground(picked('a.png', bytes))).rejects.toMatchObject({
      reason: 'notPicture',
    });
    expect(device.writes).toEqual([]);
  },
);
