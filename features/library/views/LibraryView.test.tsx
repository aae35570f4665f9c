import { act, fireEvent, press, screen, settle, showApp } from '@/test/screens';
import { router } from 'expo-router';
import { strToU8, zipSync } from 'fflate';
import { cancelNextPick, offerToPicker } from '@/test/documentPicker';
import { mark, MemoryStorage, openWork, pickOf, startLibrary, turnTo } from '@/test/library';

const EMPTY = 'No books yet — open a .txt or .zip file';
const book = (title: string, author = '作者') => strToU8(`${title}\n${author}\n\n本文。`);
const fileNames = () => screen.queryAllByText(/\.txt$/).map(({ props }) => props.children);

async function openFile(name: string, bytes: Uint8Array) {
  offerToPicker({ [name]: bytes });
  await press('Open file');
}

async function back() {
  act(() => router.back());
  await settle();
}

async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Each is "title author". The last is the newest. */
async function showWorks(...names: string[]) {
  const app = await showApp();
  const ids = [];
  for (const [title, author] of names.map((name) => name.split(' '))) {
    ids.push(await act(() => openWork(app.library, { [`${title}.txt`]: book(title, author) })));
    await settle();
  }
  return { library: app.library, ids };
}

describe('opening', () => {
  test('a picked text opens in the Reader, and is then listed with its place', async () => {
    const app = await showApp();
    expect(screen.getByText(EMPTY)).toBeTruthy();
    await openFile('[1] $& {x}.txt', book('羅生門\n上の巻'));
    const [{ id }] = app.library.shelf.recent();
    expect(app.getPathname()).toBe(`/reader/${id}`);

    await act(() => turnTo(app.library, id, 5));
    await back();
    for (const text of ['羅生門', '上の巻', '作者', '[1] $& {x}.txt', '2 / 9', /^Today/])
      expect(screen.getByText(text)).toBeTruthy();
    await press(/羅生門/);
    expect(app.getPathname()).toBe(`/reader/${id}`);
  });

  test('a cancelled picker says nothing, and a damaged archive says why', async () => {
    const app = await showApp();
    cancelNextPick();
    await press('Open file');
    expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();

    await openFile('a.zip', zipSync({ 'a.txt': book('甲') }).slice(0, 40));
    expect(screen.getByText('No text file in archive')).toBeTruthy();
    expect(screen.getByText('The archive is damaged.')).toBeTruthy();
    await press('OK');
    expect(screen.getByText(EMPTY)).toBeTruthy();
    expect(app.getPathname()).toBe('/');
  });

  test('an archive of several texts shows its contents with their titles, and has a row that leads back to them', async () => {
    const app = await showApp();
    await openFile('集.zip', zipSync({ '話10の巻.txt': book('後編'), '話2の巻.txt': book('前編') }));
    expect(fileNames()).toEqual(['話2の巻.txt', '話10の巻.txt']);
    await press(/後編/);
    expect(app.getPathname()).toMatch(/^\/reader\//);
    await back();
    expect(screen.getByText('ZIP contents')).toBeTruthy();
    expect(screen.getByText('2 works · 集')).toBeTruthy();
    await back();
    await press(/2 works/);
    expect(screen.getByText('前編')).toBeTruthy();
  });

  test('a slow file shows progress, and goes nowhere once cancelled', async () => {
    const app = await showApp();
    let finish, options;
    app.library.openFiles = (_files, given) =>
      new Promise((resolve) => ([finish, options] = [resolve, given]));
    await openFile('a.txt', book('甲'));
    act(() => options.onProgress(0.4));
    expect(screen.getByRole('progressbar', { value: { now: 40 } })).toBeTruthy();

    await press('Cancel');
    await expect(options.pacer.breathe()).rejects.toThrow();
    finish({ kind: 'work', workId: 'late' });
    await settle();
    expect(app.getPathname()).toBe('/');
    expect(screen.queryByText('Opening…')).toBeNull();
  });

  test('a set says that it is being saved, and after a restart which files were not', async () => {
    const storage = new MemoryStorage();
    const app = await showApp('/', undefined, await startLibrary(storage));
    const files = pickOf({ '甲.txt': book('甲'), '乙.txt': book('乙') });
    let fail;
    files[1].read.mockReturnValue(new Promise((_resolve, reject) => (fail = reject)));
    await act(() => app.library.openFiles(files, { folderName: '棚' }));
    await settle();
    expect(screen.getByText('Saving… 1 of 2')).toBeTruthy();

    fail(new Error('The card was taken out'));
    await settle();
    app.unmount();
    await showApp('/', undefined, await startLibrary(storage.copy()));
    await press(/1 file not saved/);
    expect(screen.getByRole('button', { name: /Not saved/ })).toHaveTextContent(/乙\.txt/);
  });
});

describe('the actions of a row', () => {
  test('a long press removes a work from the list, and the toast brings it back', async () => {
    await showWorks('河童', '歯車');
    fireEvent(screen.getByText('河童'), 'longPress');
    await press('Remove from list');
    expect(fileNames()).toEqual(['歯車.txt']);
    await press('Undo');
    expect(fileNames()).toEqual(['歯車.txt', '河童.txt']);
  });

  test('a work is renamed, and an empty name brings its own title back', async () => {
    await showWorks('河童');
    for (const [typed, shown] of [
      ['かっぱ', 'かっぱ'],
      [' ', '河童'],
    ]) {
      await press('More actions');
      await press('Rename');
      await type('Title', typed);
      await press('Save');
      expect(screen.getByText(shown)).toBeTruthy();
    }
  });

  test('a work is marked as finished, and as unread', async () => {
    await showWorks('河童');
    for (const status of ['Finished', 'Unread']) {
      await press('More actions');
      await press(`Mark as ${status.toLowerCase()}`);
      expect(screen.getByText(status)).toBeTruthy();
    }
  });

  test('deleting says what will go, and waits for the answer', async () => {
    const { library, ids } = await showWorks('河童');
    await act(() => mark(library, ids[0], 3));
    for (const [answer, bytesLeft] of [
      ['Cancel', 24],
      ['Delete', 0],
    ]) {
      await press('More actions');
      await press('Delete from this device');
      expect(screen.getByText(/copy, 1 bookmark and your place.*It frees 24 B/s)).toBeTruthy();
      await press(answer);
      expect((await library.shelf.spaceUsed()).books).toBe(bytesLeft);
    }
    expect(screen.getByText(EMPTY)).toBeTruthy();
  });
});

describe('finding', () => {
  const EIGHT = ['う 乙', 'メロス 太宰', 'あ 甲', 'か 乙', 'き 乙', 'く 乙', 'け 乙', 'こ 乙'];

  test('nothing is offered for a few books', async () => {
    await showWorks(...EIGHT);
    expect(screen.queryByLabelText('Find a book')).toBeNull();
    expect(screen.queryByLabelText('Sort and filter')).toBeNull();
  });

  test('more are found as they are typed, and "Reset" shows them all again', async () => {
    await showWorks(...EIGHT, 'い 丙');
    await type('Find a book', 'めろ');
    expect(fileNames()).toEqual(['メロス.txt']);
    await type('Find a book', '.*');
    expect(screen.getByText('No books match')).toBeTruthy();
    await press('Reset');
    expect(fileNames()).toHaveLength(9);
  });

  test('they are filtered and sorted', async () => {
    const { library, ids } = await showWorks(...EIGHT, 'い 丙');
    for (const id of [ids[0], ids[2], ids[8]]) await act(() => library.works.setStatus(id, 'finished'));
    await press('Sort and filter');
    await press('Finished', 'radio');
    await press('Title', 'radio');
    await press('Done');
    expect(screen.getByText('3 found · Finished · Title')).toBeTruthy();
    expect(fileNames()).toEqual(['あ.txt', 'い.txt', 'う.txt']);
  });

  test('of a thousand finds, only those in view are rendered', async () => {
    await showApp();
    const texts = Array.from({ length: 1000 }, (_, n) => [`${n}/a.txt`, book(`作品${n}`)]);
    await openFile('全集.zip', zipSync(Object.fromEntries(texts)));
    await back();
    await type('Find a book', '作品');
    expect(screen.getByText('1,000 found')).toBeTruthy();
    expect(fileNames().length).toBeGreaterThan(5);
    expect(fileNames().length).toBeLessThan(50);
  });
});
