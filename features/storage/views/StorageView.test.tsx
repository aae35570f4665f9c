import { act, press, screen, settle, showApp } from '@/test/screens';
import { Directory, File } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';
import { device } from '@/test/deviceStorage';
import { mark, marksOf, MemoryStorage, openWork, startLibrary } from '@/test/library';

const FOLDER = 'content://files/tree/backups';

async function showWithOneWork() {
  const library = await startLibrary();
  const workId = await openWork(library, { '河童.txt': '河童\n作者\n\n本文。' });
  await mark(library, workId, 7);
  return Object.assign(await showApp('/storage', undefined, library), { workId });
}

async function backUp() {
  Directory.pickDirectoryAsync.mockResolvedValueOnce(new Directory(FOLDER));
  await press('Back up');
  return device.files.get(device.filesIn('backups')[0]);
}

/** Backs one work up, and restores what `change` makes of that file in a fresh install. */
async function moveToNewPhone(change: (backup: Uint8Array) => Uint8Array) {
  const old = await showWithOneWork();
  const uri = 'content://files/document/7';
  device.files.set(uri, change(await backUp()));
  old.unmount();

  const storage = new MemoryStorage();
  const { library } = await showApp('/storage', undefined, await startLibrary(storage));
  const before = storage.copy();
  File.pickFileAsync.mockResolvedValueOnce({ canceled: false, result: new File(uri) });
  await press('Restore from a backup');
  return { library, workId: old.workId, storage, before };
}

beforeEach(() => device.reset());

test('a backup is saved in the picked folder, and restores the work with its bookmark', async () => {
  const { library, workId } = await moveToNewPhone((backup) => {
    expect(screen.getByText(/^reader-backup-[\d-]+\.zip$/)).toBeTruthy();
    return backup;
  });
  expect(screen.getByText('It held 1 work.')).toBeTruthy();
  expect(await marksOf(library, workId)).toEqual([7]);
  await press('OK');
  expect(screen.getByTestId('space-used')).toHaveTextContent('24 B');
});

const flipTextByte = (backup) => backup.with(Buffer.from(backup).lastIndexOf('本文。'), 0);
const newer = strToU8(JSON.stringify({ app: 'vertical-text-book-reader', version: 99 }));

test.each([
  ['cut short', (backup) => backup.slice(0, -40), 'This backup is damaged'],
  ['changed in one byte', flipTextByte, 'This backup is damaged'],
  ['from a later version', () => zipSync({ 'backup.json': newer }), /from a newer version/],
  ['a book’s ZIP', () => zipSync({ 'a.txt': strToU8('本文') }), /not a backup of this app/],
  ['no ZIP', () => strToU8('本文'), /not a backup of this app/],
])('a file that is %s is refused with its cause, and changes nothing', async (_name, change, message) => {
  const { storage, before } = await moveToNewPhone(change);
  expect(screen.getByText(message)).toBeTruthy();
  expect([storage.items, storage.files]).toEqual([before.items, before.files]);
});

test('a full disk fails the backup, and leaves no file', async () => {
  await showWithOneWork();
  device.failsWrite = (number) => number === 2;
  expect(await backUp()).toBeUndefined();
  expect(screen.getByText('The backup could not be saved')).toBeTruthy();
});

test('a cancelled backup leaves no file, and says nothing', async () => {
  const { library } = await showWithOneWork();
  const entries = await library.backup.entries();
  let goOn;
  library.backup.entries = () => new Promise((resolve) => (goOn = () => resolve(entries)));
  await backUp();
  expect(screen.getByText('Backing up…')).toBeTruthy();
  await press('Cancel');
  expect(screen.queryByText('Backing up…')).toBeNull();
  act(goOn);
  await settle();
  expect(device.filesIn('backups')).toEqual([]);
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
});

test('a work that was removed from the list can be returned to it', async () => {
  const { library, workId } = await showWithOneWork();
  await act(() => library.shelf.removeFromList(workId));
  await settle();
  await press('More actions');
  await press('Return to list');
  expect(library.shelf.recent()).toMatchObject([{ id: workId }]);
  expect(screen.queryByText('河童')).toBeNull();
});

test('clearing the cache shows at once', async () => {
  const library = await startLibrary();
  await library.works.saveIndex(await openWork(library, { 'a.txt': '本文。' }), 'x'.repeat(2048));
  await showApp('/storage', undefined, library);
  expect(screen.getByTestId('space-used')).toHaveTextContent('2 KB');
  await press('Clear cache');
  expect(screen.getByTestId('space-used')).toHaveTextContent('9 B');
});
