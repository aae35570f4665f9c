import { fileOf, openPick, textOf, zipOf } from '../../test/sourceFiles';
import { Pacer } from '../pacing';

const MB = 1024 * 1024;

/** A file that claims a size, and fails the test if it is read. */
const unread = (name: string, size: number) => ({
  name,
  size,
  read: () => Promise.reject(new Error('read')),
});

test('a file picked alone is a text whatever its name', async () => {
  const { parts } = await openPick([fileOf('msf:1042', '本文')]);
  expect(await textOf(parts[0])).toBe('本文');
});

test('the only text among pictures opens at once', async () => {
  const { parts } = await openPick([unread('fig.png', 9), fileOf('a.txt', '本文'), unread('._a.txt', 9)]);
  expect(parts[0].findPicture('fig.png').name).toBe('fig.png');
});

test('several texts and archives are listed without reading any', async () => {
  const { choices } = await openPick(
    ['b10.txt', 'fig.png', 'b9.ZIP', 'a/c.txt'].map((name) => unread(name, 9)),
  );
  expect(choices.map(({ name }) => name)).toEqual(['a/c.txt', 'b9.ZIP', 'b10.txt']);
});

test('an archive in a pick is a set of its own', async () => {
  const archive = fileOf('in.zip', zipOf({ 'ch1.txt': '一' }));
  const { parts } = await openPick([archive, unread('ch2.txt', 9), unread('fig.png', 9)], 'in.zip');
  expect(parts.map(({ name }) => name)).toEqual(['ch1.txt']);
  expect(parts[0].findPicture('fig.png')).toBeNull();
});

test('a sequence gets its positions from sizes alone', async () => {
  const files = [unread('ch10.txt', 5), fileOf('ch2.txt', '二'), unread('ch1.txt', 7)];
  const { parts, openedIndex } = await openPick(files, 'ch2.txt');
  expect(parts.map(({ charStart }) => charStart)).toEqual([0, 8, 12]);
  expect(openedIndex).toBe(1);
});

test('a member that has outgrown its positions is unreadable', async () => {
  const { parts } = await openPick(
    [fileOf('ch1.txt', '一'), { ...fileOf('ch2.txt', '二三'), size: 3 }],
    'ch1.txt',
  );
  await expect(parts[1].read(new Pacer())).rejects.toMatchObject({ reason: 'unreadable' });
});

test.each([
  ['noTextInSet', [unread('a.png', 1), unread('b.png', 1)]],
  ['textTooLarge', [unread('a.txt', 100 * MB + 1)]],
  ['textTooLarge', [fileOf('ch1.txt', '一'), unread('ch2.txt', 60 * MB), unread('ch3.txt', 60 * MB)]],
  ['fileTooLarge', [unread('a.zip', 200 * MB + 1)]],
  ['tooManyEntries', Array.from({ length: 20_001 }, (_, i) => unread(`${i}.txt`, 1))],
])('%s is refused before the memory is spent', (reason, files) =>
  expect(openPick(files, 'ch1.txt')).rejects.toMatchObject({ reason }),
);
