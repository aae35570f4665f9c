import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { Cancelled, Pacer } from '@/engine/pacing';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

const MB = 1024 * 1024;
const fileOf = (name, bytes) => ({
  name,
  size: bytes.length,
  read: async (from, to) => bytes.slice(from, to),
});

async function zipped(files) {
  const pieces = [];
  await writeBackup(files, async (bytes) => void pieces.push(bytes), new Pacer());
  return new Uint8Array(Buffer.concat(pieces));
}

async function unzipped(zip) {
  const { entries } = await readBackup(fileOf('backup.zip', zip), new Pacer());
  const contents = {};
  for (const entry of entries) contents[entry.name] = await entry.read(new Pacer());
  return contents;
}

const digests = (contents) =>
  Object.entries(contents).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]);

test('files of any lengths come back as they were, and fflate reads them too', async () => {
  const length = fc.oneof(fc.nat(300), fc.constantFrom(0, MB / 2, MB / 2 + 1, 2 * MB + 7));
  const roundTrip = async (lengths) => {
    const contents = Object.fromEntries(
      lengths.map((size, index) => [`f${index}`, new Uint8Array(Buffer.alloc(size, `本${index}です`))]),
    );
    const zip = await zipped(Object.entries(contents).map(([name, bytes]) => fileOf(name, bytes)));
    expect(digests(await unzipped(zip))).toEqual(digests(contents));
    expect(digests(unzipSync(zip))).toEqual(digests(contents));
  };
  const lengths = fc.array(length, { minLength: 1, maxLength: 20 });
  await fc.assert(fc.asyncProperty(lengths, roundTrip), { seed: 14, numRuns: 15 });
});

test('more than 65,535 files are all listed', async () => {
  const zip = await zipped(Array.from({ length: 66_000 }, (_, n) => fileOf(`${n}`, strToU8(`${n}`))));
  const { entries } = await readBackup(fileOf('backup.zip', zip), new Pacer());
  expect(entries).toHaveLength(66_000);
  expect(Buffer.from(await entries.at(-1).read(new Pacer())).toString()).toBe('65999');
});

test('what has been read and not yet written stays a few megabytes, and the progress reaches the end', async () => {
  let [held, mostHeld] = [0, 0];
  const read = async (from, to) => {
    mostHeld = Math.max(mostHeld, (held += to - from));
    return new Uint8Array(to - from);
  };
  const onProgress = jest.fn();
  const sink = async (bytes) => void (held -= bytes.length);
  await writeBackup([{ name: 'long', size: 48 * MB, read }], sink, new Pacer(), onProgress);
  expect(mostHeld).toBeLessThan(12 * MB);
  expect(onProgress.mock.calls.flat()).toEqual(
    [1, 2, 3, 4, 5, 6].map((sixths) => expect.closeTo(sixths / 6, 1)),
  );
});

test('a file that is shorter than it says fails the backup, and so does cancelling', async () => {
  const file = fileOf('a', strToU8('abc'));
  await expect(zipped([{ ...file, size: 4 }])).rejects.toMatchObject({ reason: 'unreadable' });
  const pacer = new Pacer();
  pacer.cancel();
  await expect(writeBackup([file], async () => {}, pacer)).rejects.toBeInstanceOf(Cancelled);
});

test('a backup that was unpacked and packed again in its folder reads the same', async () => {
  const inside = { 'records.json': strToU8('{}'), 'books/1-a': strToU8('a') };
  const zip = zipSync({ backup: inside, '__MACOSX/backup/._records.json': strToU8('x') });
  expect(digests(await unzipped(zip))).toEqual(digests(inside));
});

test('no archive is foreign, a cut one is damaged, and a changed byte fails its entry', async () => {
  const zip = await zipped([fileOf('a', strToU8('abcdef'))]);
  const causeOf = async (name, bytes) => (await readBackup(fileOf(name, bytes), new Pacer())).cause;
  expect(await causeOf('notes.txt', strToU8('本文'))).toBe('foreign');
  expect(await causeOf('backup.zip', zip.subarray(0, zip.length - 30))).toBe('damaged');
  zip[Buffer.from(zip).indexOf('abcdef')] ^= 1;
  await expect(unzipped(zip)).rejects.toMatchObject({ detail: 'damaged' });
});
