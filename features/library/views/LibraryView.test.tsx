import { act, fireEvent, press, screen, settle, showApp } from '@/test/screens';
import { router } from 'expo-router';
import { strToU8, zipSync } from 'fflate';
import { allWorks, recordPlace, worksRecord } from '@/lib/library/works';
import { openBook } from '@/shared/opening/openBook';
import { openingState } from '@/shared/opening/openingState';
import { cancelNextPick, offerToPicker } from '@/test/documentPicker';

const EMPTY = 'No books yet — open a .txt or .zip file';
const book = (title: string) => strToU8(`${title}\n作者\n\n本文。`);

async function openFile(name: string, bytes: Uint8Array) {
  offerToPicker({ [name]: bytes });
  await press('Open file');
}

async function back() {
  act(() => router.back());
  await settle();
}

beforeEach(() => {
  worksRecord.state.set([]);
  openingState.set(null);
});

test('a picked text opens in the Reader, and is then listed with its place', async () => {
  const app = await showApp();
  expect(screen.getByText(EMPTY)).toBeTruthy();
  await openFile('[1] $& {x}.txt', book('羅生門'));
  const [{ id }] = allWorks();
  expect(app.getPathname()).toBe(`/reader/${id}`);

  await act(() => recordPlace(id, { charOffset: 5, page: 12, totalPages: 50 }));
  await back();
  for (const text of ['羅生門', '作者', '[1] $& {x}.txt', '12 / 50', /^Today/])
    expect(screen.getByText(text)).toBeTruthy();
  await press(/羅生門/);
  expect(app.getPathname()).toBe(`/reader/${id}`);
});

test('a long press and a screen reader both remove a work from the list', async () => {
  await showApp();
  for (const title of ['河童', '歯車']) {
    await openFile(`${title}.txt`, book(title));
    await back();
  }
  expect(screen.getAllByText(/\.txt$/).map(({ props }) => props.children)).toEqual(['歯車.txt', '河童.txt']);

  fireEvent(screen.getByText('河童'), 'longPress');
  await press('Remove from list');
  expect(screen.queryByText('河童')).toBeNull();
  fireEvent(screen.getByText('歯車'), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  await settle();
  expect(screen.getByText(EMPTY)).toBeTruthy();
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

test('an archive of several texts shows its contents, to which the Reader returns', async () => {
  const app = await showApp();
  await openFile('集.zip', zipSync({ '話10の巻.txt': book('後編'), '話2の巻.txt': book('前編') }));
  expect(screen.getAllByText(/\.txt$/).map(({ props }) => props.children)).toEqual([
    '話2の巻.txt',
    '話10の巻.txt',
  ]);
  await press(/話10/);
  expect(app.getPathname()).toMatch(/^\/reader\//);
  await back();
  expect(screen.getByText('ZIP contents')).toBeTruthy();
  expect(screen.getByText('後編')).toBeTruthy();
});

test('a slow import shows progress, and goes nowhere once cancelled', async () => {
  const app = await showApp();
  let finish, options;
  act(() => void openBook((given) => new Promise((resolve) => ([finish, options] = [resolve, given]))));
  expect(screen.queryByText('Opening…')).toBeNull();
  await settle();
  act(() => options.onProgress(0.4));
  expect(screen.getByRole('progressbar', { value: { now: 40 } })).toBeTruthy();

  await press('Cancel');
  await expect(options.pacer.breathe()).rejects.toThrow();
  finish({ kind: 'work', workId: 'late' });
  await settle();
  expect(app.getPathname()).toBe('/');
  expect(screen.queryByText('Opening…')).toBeNull();
});

test('of a thousand works, only those in view are rendered', async () => {
  const lastOpenedAt = new Date().toISOString();
  const common = { fileName: 'a.txt', lastPage: 1, totalPages: 2, lastOpenedAt, listed: true };
  worksRecord.state.set(
    Array.from({ length: 1000 }, (_, n) => ({ ...common, id: `${n}`, title: `作品${n}` })),
  );
  await showApp();
  expect(screen.getAllByText(/^作品/).length).toBeGreaterThan(5);
  expect(screen.getAllByText(/^作品/).length).toBeLessThan(50);
});
