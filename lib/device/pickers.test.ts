import { device } from '@/test/deviceStorage';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { LIMITS } from '@/engine/source/limits';
import type { PickedFile } from '@/lib/library/pickedFile';
import { cancelNextPick, failNextPick, offerToPicker } from '@/test/documentPicker';
import { bytesOf } from '@/test/sourceFiles';
import { pickBookFiles, pickFolder, pickFontFile, pickPicture } from './pickers';

const textOf = async (file: PickedFile | null) => String(Buffer.from(await file!.read()));

beforeEach(() => device.reset());

describe('picking files', () => {
  test('gives their real names and sizes before anything is read', async () => {
    offerToPicker({ '[上] 猫.txt': bytesOf('吾輩'), 'b.zip': bytesOf('PK') });
    const files = (await pickBookFiles())!;
    expect(files.map(({ name, size }) => [name, size])).toEqual([
      ['[上] 猫.txt', 6],
      ['b.zip', 2],
    ]);
    expect(device.bytesRead).toBe(0);
    expect(await textOf(files[0])).toBe('吾輩');
  });

  test.each([pickBookFiles, pickFontFile, pickPicture])('gives null when cancelled: %p', async (pick) => {
    cancelNextPick();
    expect(await pick()).toBeNull();
  });

  test("rejects with the system's refusal", async () => {
    failNextPick();
    await expect(pickPicture()).rejects.toThrow();
  });

  test("deletes the last pick's copies, but not on a cancel or on a pick of another kind", async () => {
    offerToPicker({ 'a.txt': bytesOf('一') });
    const [book] = (await pickBookFiles())!;
    cancelNextPick();
    await pickBookFiles();
    offerToPicker({ 'mincho.ttf': bytesOf('OTTO') });
    const font = await pickFontFile();
    expect(await textOf(book)).toBe('一');

    offerToPicker({ 'b.txt': bytesOf('二') });
    await pickBookFiles();
    await expect(book.read()).rejects.toThrow();
    expect(await textOf(font)).toBe('OTTO');
    expect(device.filesIn('DocumentPicker')).toHaveLength(2);
  });

  test('succeeds even when an old copy cannot be deleted', async () => {
    device.files.set('file:///app/cache/DocumentPicker/left-over.txt', bytesOf('古'));
    device.failsWrite = () => true;
    offerToPicker({ 'a.png': bytesOf('PNG') });
    expect(await textOf(await pickPicture())).toBe('PNG');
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
    const files = (await pickFolder())!;
    expect(files.map(({ name }) => name)).toEqual(['序.txt', '上/1.txt', '上/挿絵/a.png']);
    expect(device.bytesRead).toBe(0);
    expect(await textOf(files[1])).toBe('上/1.txt');
  });

  test('asks for the names where a provider lists ids', async () => {
    offerFolder('content://com.android.providers.downloads.documents/tree/msd', ['msf:1042']);
    Object.assign(Directory.prototype, { info: () => ({ exists: true, files: ['ch1.txt'] }) });
    expect((await pickFolder())!.map(({ name }) => name)).toEqual(['ch1.txt']);
  });

  test('refuses one with too many entries', async () => {
    offerFolder(
      'file:///books',
      Array.from({ length: LIMITS.entries + 1 }, (_, index) => `${index}.txt`),
    );
    await expect(pickFolder()).rejects.toMatchObject({ reason: 'tooManyEntries' });
  });

  test('gives null when cancelled, and rejects on any other failure', async () => {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    picker.mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code }));
    expect(await pickFolder()).toBeNull();
    picker.mockRejectedValueOnce(new Error('No activity found'));
    await expect(pickFolder()).rejects.toThrow('No activity found');
  });
});
