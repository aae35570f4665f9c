import { act, press, screen, settle, showApp } from '@/test/screens';
import { router } from 'expo-router';
import { strToU8 } from 'fflate';
import { implementNative } from '@/test/nativeModule';
import { DURATION } from '@/theme/measures';

jest.mock('@/lib/device/incomingFile', () => ({
  ...jest.requireActual('@/lib/device/incomingFile'),
  takeIncomingFile: async (uri: string) => mockFile(uri.split('/').pop()),
}));

function mockFile(title: string) {
  const bytes = strToU8(`${title}\n\n本文。`);
  return { name: `${title}.txt`, size: bytes.length, read: async () => bytes };
}

test('a file from another app goes straight to the Reader, cold or warm, with the Library under it', async () => {
  let url = 'content://files/cold';
  implementNative('expo-linking/build/ExpoLinking', {
    getLinkingURL: () => url,
    clearInitialURL: () => (url = null),
  });
  const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  const app = await showApp();
  const readerOf = (title) => `/reader/${app.library.shelf.recent().find((work) => work.title === title).id}`;
  expect(app.getPathname()).toBe(readerOf('cold'));

  act(() => router.navigate('/settings'));
  act(() => listen.mock.calls.at(-1)[1]({ url: 'content://files/warm' }));
  await settle();
  expect(app.getPathname()).toBe(readerOf('warm'));
  act(() => router.back());
  expect(app.getPathname()).toBe('/');
});

test.each(['/nowhere', '/headings', '/bookmarks', '/contents/gone'])(
  '%s with nothing to show leads home',
  async (url) => {
    expect((await showApp(url)).getPathname()).toBe('/');
  },
);

test('a screen that keeps crashing does not trap the app', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  await showApp('/reader/1', () => {
    throw new Error('broken');
  });
  await press('Back to Library');
  await settle();
  expect(screen.getByRole('button', { name: 'Open file' })).toBeTruthy();
  quiet.mockRestore();
});

test('notices are shown one after another', async () => {
  const { notices } = (await showApp()).library;
  act(() => {
    notices.show({ key: 'note.partSkipped', values: { name: 'ch2.txt' } });
    notices.show({ key: 'note.fontFailed' });
  });
  expect(screen.getByText('ch2.txt could not be read and was skipped')).toBeTruthy();
  expect(screen.queryByText(/built-in font/)).toBeNull();
  await settle(DURATION.toast);
  expect(screen.getByText(/built-in font/)).toBeTruthy();
  await settle(DURATION.toast);
  expect(screen.queryByText(/built-in font/)).toBeNull();
});
