import { MemoryStorage, picked, startLibrary, takeNotices } from '@/test/library';
import { readFileSync } from 'node:fs';
import { device } from '@/test/deviceStorage';
import { bytesOf } from '@/test/sourceFiles';

const FONT = readFileSync(
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf'),
);
const fontBytes = (variant: string) => new Uint8Array(Buffer.concat([FONT, Buffer.from(variant)]));
const FOLDER = 'content://com.android.externalstorage.documents/tree/Fonts';

let storage, library;
const names = () => library.fonts.state.get().map(({ name }) => name);
beforeEach(async () => {
  device.reset();
  library = await startLibrary((storage = new MemoryStorage()));
});

test('a font is stored once, and can be read after a restart', async () => {
  const { id } = await library.fonts.add(picked('明朝[wght].OTF', fontBytes('a')));
  await library.fonts.add(picked('copy.otf', fontBytes('a')));
  library = await startLibrary(storage.copy());
  expect([names(), Buffer.compare(await library.fonts.read(id), fontBytes('a'))]).toEqual([
    ['明朝[wght]'],
    0,
  ]);
});

test('a font from another app is known by its bytes', async () => {
  expect(await library.openFiles([picked('msf:1042', fontBytes('a'))])).toMatchObject({ kind: 'font' });
  expect(await library.openFiles([picked('msf:1043', 'OTTO went home.')])).toMatchObject({ kind: 'work' });
  await library.idle();
  expect(names()).toEqual(['msf:1042']);
});

test('what is no font, is cut short or finds no room is refused, and leaves nothing', async () => {
  const add = (bytes) => expect(library.fonts.add(picked('a.ttf', bytes))).rejects;
  await add('words').toMatchObject({ reason: 'notFont' });
  await add(fontBytes('').subarray(0, -999)).toMatchObject({ reason: 'notFont', detail: 'cutShort' });
  storage.failsWrite = (number) => storage.writes[number - 1].bytes > 0;
  await add(fontBytes('a')).toMatchObject({ reason: 'notStored' });
  expect([names(), storage.files.size]).toEqual([[], 0]);
});

test('deleting the chosen font goes back to the built-in one', async () => {
  const { id } = await library.fonts.add(picked('a.otf', fontBytes('a')));
  await library.settings.save({ fontId: id });
  await library.fonts.remove(id);
  expect([names(), storage.files.size, library.settings.get().fontId]).toEqual([[], 0, 'builtin']);
});

test('a font whose file is gone cannot be read, and leaves the list', async () => {
  const { id } = await library.fonts.add(picked('a.otf', fontBytes('a')));
  storage.files.clear();
  expect(await library.fonts.read(id)).toBeNull();
  await library.fontFolder.rescan();
  expect(names()).toEqual([]);
});

test('a font whose file cannot be looked at just now stays in the list', async () => {
  await library.fonts.add(picked('a.otf', fontBytes('a')));
  jest.spyOn(storage.disk, 'sizeOf').mockRejectedValue(new Error('busy'));
  await library.fontFolder.rescan();
  expect(names()).toEqual(['a']);
});

describe('a linked folder', () => {
  beforeEach(async () => {
    device.files.set(`${FOLDER}/a.ttf`, fontBytes('a')).set(`${FOLDER}/fake.ttf`, bytesOf('words'));
    await library.fontFolder.link(FOLDER);
  });

  test('gives its new fonts at each rescan, but not one that was deleted', async () => {
    expect(names()).toEqual(['a']);
    await library.fonts.remove(library.fonts.state.get()[0].id);
    device.files.set(`${FOLDER}/b.otf`, fontBytes('b'));
    library = await startLibrary(storage.copy());
    await library.fontFolder.rescan();
    expect([names(), library.fontFolder.isLinked.get()]).toEqual([['b'], true]);
  });

  test('that has become unreadable is reported, and its fonts stay', async () => {
    device.unreadable.add(FOLDER);
    await library.fontFolder.rescan();
    expect([takeNotices(library), names()]).toEqual([['note.readFailed'], ['a']]);
  });
});
