import { device } from '@/test/deviceStorage';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickZip } from './pickZip';
import { saveZip } from './saveZip';

const isAndroid = Platform.OS === 'android';
const onAndroid = isAndroid ? test : () => {};
const FOLDER = isAndroid ? 'content://files/tree/backups' : 'file:///iCloud/backups';
const PICKED = isAndroid ? 'content://files/document/7' : 'file:///app/tmp/reader-Inbox/b.zip';

const offerFolder = (uri) => Directory.pickDirectoryAsync.mockResolvedValueOnce(new Directory(uri));

function offerFile(uri, bytes) {
  device.files.set(uri, bytes);
  File.pickFileAsync.mockResolvedValueOnce({ canceled: false, result: new File(uri) });
}

async function writeTwoPieces(sink) {
  await sink(Uint8Array.of(1, 2));
  await sink(Uint8Array.of(3, 4));
}

beforeEach(() => device.reset());

describe('saving', () => {
  test('the pieces go straight into the picked folder', async () => {
    offerFolder(FOLDER);
    expect(await saveZip('b.zip', writeTwoPieces)).toBe(true);
    expect([...device.files]).toEqual([[`${FOLDER}/b.zip`, Uint8Array.of(1, 2, 3, 4)]]);
  });

  test('a cancelled picker writes nothing', async () => {
    expect(await saveZip('b.zip', writeTwoPieces)).toBe(false);
    expect(device.writes).toEqual([]);
  });

  test.each([1, 2, 3])('no partial file is left when write %i fails', async (failing) => {
    offerFolder(FOLDER);
    device.failsWrite = (number) => number === failing;
    await expect(saveZip('b.zip', writeTwoPieces)).rejects.toThrow(/ENOSPC|Unable to create/);
    expect(device.files.size).toBe(0);
  });

  onAndroid('a folder that cannot append is noticed', async () => {
    offerFolder('content://cloud/tree/overwriting/backups');
    await expect(saveZip('b.zip', writeTwoPieces)).rejects.toThrow('Only 2 of 4 bytes');
    expect(device.files.size).toBe(0);
  });
});

describe('picking', () => {
  test('the file is read by ranges, and only the reader’s own is left afterwards', async () => {
    offerFile(PICKED, Uint8Array.of(1, 2, 3, 4));
    const lend = await pickZip();
    const read = await lend(async (file) => [file.size, await file.read(1, 3), await file.read(3, Infinity)]);
    expect(read).toEqual([4, Uint8Array.of(2, 3), Uint8Array.of(4)]);
    expect([...device.files.keys()]).toEqual(isAndroid ? [PICKED] : []);
  });

  test('the copy is deleted after a failure too', async () => {
    offerFile(PICKED, Uint8Array.of(1));
    await expect((await pickZip())(() => Promise.reject(new Error('damaged')))).rejects.toThrow('damaged');
    expect([...device.files.keys()]).toEqual(isAndroid ? [PICKED] : []);
  });

  test('a cancelled picker gives null', async () => {
    expect(await pickZip()).toBeNull();
  });

  onAndroid('a file whose provider gives no size is read whole', async () => {
    offerFile('content://cloud/document/unsized/7', Uint8Array.of(1, 2));
    expect(await (await pickZip())((file) => file.read(0, file.size))).toEqual(Uint8Array.of(1, 2));
  });

  onAndroid('a file that cannot be copied is not taken for an empty one', async () => {
    offerFile('content://cloud/document/pipe/7', Uint8Array.of(1, 2));
    await expect((await pickZip())(async () => {})).rejects.toThrow('Only 0 bytes');
  });
});

test('memory stays level while a long file is saved and read', async () => {
  const piece = new Uint8Array(16 * 2 ** 20);
  const starts = [0, 1, 2, 3].map((index) => index * piece.length);
  async function eachPiece(step) {
    for (const start of starts) {
      await step(start);
      expect(device.unfreedBytes).toBeLessThanOrEqual(2 * piece.length);
    }
  }
  offerFolder(FOLDER);
  await saveZip('b.zip', (sink) => eachPiece(() => sink(piece)));
  offerFile(PICKED, device.files.get(`${FOLDER}/b.zip`));
  const lend = await pickZip();
  await lend((file) => eachPiece((start) => file.read(start, start + piece.length)));
});
