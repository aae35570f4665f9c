import { device } from '@/test/deviceStorage';
import { renderHook } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { Cancelled, Pacer } from '@/engine/pacing';
import { LIMITS } from '@/engine/source/limits';
import type { PickedFile } from '@/lib/files/pickedFile';
import { cancelNextPick, failNextPick, offerToPicker } from '@/test/documentPicker';
import { bytesOf } from '@/test/sourceFiles';
import { deletePickedCopies } from './pickedAssets';
import { usePickers } from './usePickers';

const textOf = async (file: PickedFile | null) => String(Buffer.from(await file!.read()));

let pickers;
beforeEach(() => {
  device.reset();
  pickers = renderHook(usePickers).result.current;
});

describe('picking files', () => {
  test('gives their real names and sizes before anything is read', async () => {
    offerToPicker({ '[上] 猫.txt': bytesOf('吾輩'), 'b.zip': bytesOf('PK') });
    const files = (await pickers.bookFiles())!;
    expect(device.pathsParsed).toBe(0);
    expect(files.map(({ name, size }) => [name, size])).toEqual([
      ['[上] 猫.txt', 6],
      ['b.zip', 2],
    ]);
    expect(device.bytesRead).toBe(0);
    expect(await textOf(files[0])).toBe('吾輩');
  });

  test.each(['bookFiles', 'fontFile', 'picture'])('gives null when cancelled: %s', async (kind) => {
    cancelNextPick();
    expect(await pickers[kind]()).toBeNull();
  });

  test("rejects with the system's refusal", async () => {
    failNextPick();
    await expect(pickers.picture()).rejects.toThrow();
  });

  test('takes a double tap as one pick', async () => {
    offerToPicker({ 'a.txt': bytesOf('一') });
    const [first, second] = await Promise.all([pickers.bookFiles(), pickers.bookFiles()]);
    expect([await textOf(first[0]), second]).toEqual(['一', null]);
  });

  test('leaves an earlier pick readable, since it may still be being stored, until the next start', async () => {
    offerToPicker({ 'a.txt': bytesOf('一') });
    const [earlier] = await pickers.bookFiles();
    offerToPicker({ 'b.txt': bytesOf('二') });
    await pickers.bookFiles();
    expect(await textOf(earlier)).toBe('一');

    deletePickedCopies();
    expect(device.filesIn('DocumentPicker')).toEqual([]);
  });
});

describe('picking a folder', () => {
  const picker = jest.mocked(Directory.pickDirectoryAsync);

  function offerFolder(uri: string, paths: string[]): void {
    for (const path of paths) device.files.set(`${uri}/${encodeURI(path)}`, bytesOf(path));
    picker.mockResolvedValueOnce(new Directory(uri));
  }

  test('gives the files at every depth, named by their path, and reads none', async () => {
    offerFolder('file:///books', ['序.txt', '上/1.txt', '上/挿絵/a.png']);
    const { name, listFiles } = await pickers.folder();
    const files = await listFiles(new Pacer());
    expect(name).toBe('books');
    expect(files.map(({ name }) => name)).toEqual(['序.txt', '上/1.txt', '上/挿絵/a.png']);
    expect(device.bytesRead).toBe(0);
    expect(await textOf(files[1])).toBe('上/1.txt');
  });

  test('gives the real names where a provider lists ids, and never has a subtree measured', async () => {
    const info = jest.fn();
    Object.assign(Directory.prototype, { info });
    offerFolder('content://downloads/tree/msf:本', ['msf:ch1.txt', 'msf:挿絵/msf:a.png']);
    const { name, listFiles } = await pickers.folder();
    const files = await listFiles(new Pacer());
    expect([name, ...files.map((file) => file.name)]).toEqual(['本', 'ch1.txt', '挿絵/a.png']);
    expect(info).not.toHaveBeenCalled();
  });

  test("reads another app's files without blocking on that app", async () => {
    offerFolder('content://downloads/tree/msf:本', ['msf:ch1.txt']);
    const [file] = await (await pickers.folder()).listFiles(new Pacer());
    expect([await textOf(file), device.blockingQueries]).toEqual(['msf:ch1.txt', 0]);
  });

  test('leaves out what is hidden, and does not look inside it', async () => {
    offerFolder('file:///.books', ['a.b.txt', '._a.b.txt', '.git/b.txt', '上/.trashed-1-c.txt']);
    device.unreadable.add('file:///.books/.git');
    const files = await (await pickers.folder()).listFiles(new Pacer());
    expect(files.map(({ name }) => name)).toEqual(['a.b.txt']);
  });

  test('refuses one with too many entries', async () => {
    offerFolder(
      'file:///books',
      Array.from({ length: LIMITS.entries + 1 }, (_, index) => `${index}.txt`),
    );
    await expect((await pickers.folder()).listFiles(new Pacer())).rejects.toMatchObject({
      reason: 'tooManyEntries',
    });
  });

  test('stops listing when that is cancelled', async () => {
    offerFolder('file:///books', ['上/1.txt']);
    const pacer = new Pacer();
    const listing = (await pickers.folder()).listFiles(pacer);
    pacer.cancel();
    await expect(listing).rejects.toBeInstanceOf(Cancelled);
  });

  test('gives null when cancelled, and rejects on any other failure', async () => {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    picker.mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code }));
    expect(await pickers.folder()).toBeNull();
    picker.mockRejectedValueOnce(new Error('No activity found'));
    await expect(pickers.folder()).rejects.toThrow('No activity found');
  });
});
