import { readFileSync } from 'node:fs';
import { readAsset } from './assetReader';
import { loadFonts } from './readingFonts';

jest.mock('./assetReader');
jest.mock('@expo-google-fonts/noto-sans-jp/400Regular', () => ({ NotoSansJP_400Regular: 'sans' }));

const FONT = readFileSync('node_modules/@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf');
const installed = { read: jest.fn(async () => FONT) };

beforeEach(() => jest.mocked(readAsset).mockResolvedValue(FONT));

test('Gothic is read only when it is chosen, and again after a failure', async () => {
  await loadFonts('builtin', installed);
  expect(readAsset).not.toHaveBeenCalledWith('sans');
  jest.mocked(readAsset).mockRejectedValueOnce(new Error('busy'));
  expect(await loadFonts('gothic', installed)).toMatchObject({ fontId: 'gothic', fontKey: 'builtin' });
  expect((await loadFonts('gothic', installed)).fontKey).toBe('gothic');
  expect(readAsset).toHaveBeenLastCalledWith('sans');
});

test.each([
  ['missing', null],
  ['cut short', FONT.subarray(0, -1000)],
])('an installed font that was %s gives way to the built-in one, and is tried again', async (id, bytes) => {
  installed.read.mockResolvedValueOnce(bytes);
  expect((await loadFonts(id, installed)).fontKey).toBe('builtin');
  expect((await loadFonts(id, installed)).fontKey).toBe(id);
});
