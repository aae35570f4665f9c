import { bytesOf } from '@/test/sourceFiles';
import { device, launch, picked } from '@/test/storedLibrary';

const fontBytes = (variant: string) => bytesOf(`OTTO\0\x09${variant}`);
const FOLDER = 'content://com.android.externalstorage.documents/tree/Fonts';

let app;
const names = () => app.fontsRecord.state.get().map(({ name }) => name);
beforeEach(async () => {
  device.reset();
  app = await launch();
});

test('a font is stored once, and can be read after a restart', async () => {
  const { id } = await app.importFont(picked('明朝[wght].OTF', fontBytes('a')));
  await app.importFont(picked('copy.otf', fontBytes('a')));
  app = await launch();
  expect(names()).toEqual(['明朝[wght]']);
  expect(await app.readFontBytes(id)).toEqual(fontBytes('a'));
});

test('a font from another app is known by its bytes', async () => {
  expect(await app.open([picked('msf:1042', fontBytes('a'))])).toMatchObject({ kind: 'font' });
  expect(await app.open([picked('msf:1043', 'OTTO went home.')])).toMatchObject({ kind: 'work' });
  expect(names()).toEqual(['msf:1042']);
});

test('what is no font, or finds no room, is refused and leaves nothing', async () => {
  await expect(app.importFont(picked('a.ttf', 'words'))).rejects.toMatchObject({ reason: 'notFont' });
  device.failsWrite = (number) => number === 2;
  await expect(app.importFont(picked('a.ttf', fontBytes('a')))).rejects.toMatchObject({
    reason: 'notStored',
  });
  expect([names(), device.files.size]).toEqual([[], 0]);
});

test('deleting the chosen font goes back to the built-in one', async () => {
  const { id } = await app.importFont(picked('a.otf', fontBytes('a')));
  await app.saveSettings({ fontId: id });
  await app.deleteFont(id);
  expect([names(), device.files.size, app.currentSettings().fontId]).toEqual([[], 0, 'builtin']);
});

test('a font whose file is gone cannot be read, and leaves the list', async () => {
  const { id } = await app.importFont(picked('a.otf', fontBytes('a')));
  device.files.clear();
  expect(await app.readFontBytes(id)).toBeNull();
  await app.rescanFonts();
  expect(names()).toEqual([]);
});

describe('a linked folder', () => {
  beforeEach(async () => {
    device.files.set(`${FOLDER}/a.ttf`, fontBytes('a')).set(`${FOLDER}/fake.ttf`, bytesOf('words'));
    jest.requireMock('expo-file-system').Directory.pickDirectoryAsync.mockResolvedValueOnce({ uri: FOLDER });
    await app.linkFontFolder();
  });

  test('gives its new fonts at each rescan, but not one that was deleted', async () => {
    expect(names()).toEqual(['a']);
    await app.deleteFont(app.fontsRecord.state.get()[0].id);
    device.files.set(`${FOLDER}/b.otf`, fontBytes('b'));
    app = await launch();
    await app.linkFontFolder();
    await app.rescanFonts();
    expect(names()).toEqual(['b']);
  });

  test('that has become unreadable is reported, and its fonts stay', async () => {
    device.unreadable.add(FOLDER);
    await app.rescanFonts();
    expect([app.takeNotices(), names()]).toEqual([['readFailed'], ['a']]);
  });
});
