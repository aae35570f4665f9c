import { device } from '@/test/deviceStorage';
import { act, renderHook } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import type { Refusal } from '@/engine/refusal';
import { MAX_FILE_BYTES } from '@/engine/source/limits';
import { settle } from '@/test/appState';
import { implementNative } from '@/test/nativeModule';
import { takeIncomingFile } from './incomingFile';
import { useIncomingFiles } from './useIncomingFiles';

/** Linking keeps the last URL until it is cleared. */
let linkingUrl: string | null = null;
implementNative('expo-linking/build/ExpoLinking', {
  getLinkingURL: () => linkingUrl,
  clearInitialURL: () => (linkingUrl = null),
});

const listeners = new Set<(event: { url: string }) => void>();
jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

let nextId = 1042;

/** Does what the system does when a file is opened with the app, and gives the URL that Linking reports. */
function handOver(name: string, text: string): string {
  const isIos = Platform.OS === 'ios';
  const uri = isIos
    ? `file:///private/var/mobile/App/Documents/Inbox/${encodeURIComponent(name)}`
    : `content://com.android.providers.downloads.documents/document/msf%3A${nextId++}`;
  device.files.set(uri, new Uint8Array(Buffer.from(text)));
  return (linkingUrl = isIos ? uri : `${uri}#${encodeURIComponent(name)}`);
}

/** Mounts the hook. Each file that arrives is listed as its name and text, or as the reason that it was refused. */
async function startApp(beforeOpening = () => Promise.resolve()) {
  const arrived: string[] = [];
  const { unmount } = renderHook(() =>
    useIncomingFiles(async (take) => {
      await beforeOpening();
      const outcome = take().then(async ({ name, read }) => `${name}: ${Buffer.from(await read())}`);
      arrived.push(await outcome.catch(({ reason }: Refusal) => reason));
    }),
  );
  await settle();
  return { arrived, unmount };
}

async function deliverWarm(url: string): Promise<string | null> {
  const route = redirectSystemPath({ path: url, initial: false });
  await act(async () => listeners.forEach((listener) => listener({ url })));
  await settle();
  return route;
}

beforeEach(() => device.reset());

test('a cold start goes to the Library and opens the file once', async () => {
  expect(redirectSystemPath({ path: handOver('羅生門.txt', '下人'), initial: true })).toBe('/');
  expect((await startApp()).arrived).toEqual(['羅生門.txt: 下人']);
});

test('a cold start whose URL the router did not wait for still opens the file, and only that once', async () => {
  handOver('羅生門.txt', '下人');
  const first = await startApp();
  expect(first.arrived).toEqual(['羅生門.txt: 下人']);
  first.unmount();
  expect((await startApp()).arrived).toEqual([]);
});

test('a warm start opens the file without making a route of its name', async () => {
  const { arrived } = await startApp();
  expect(await deliverWarm(handOver('100% [上] #1?.txt', '本文'))).toBeNull();
  expect(arrived).toEqual(['100% [上] #1?.txt: 本文']);
});

test('files that arrive together are opened one after the other', async () => {
  const waiting: (() => void)[] = [];
  const { arrived } = await startApp(() => new Promise((resolve) => waiting.push(resolve)));
  await deliverWarm(handOver('a.txt', '一'));
  await deliverWarm(handOver('b.txt', '二'));
  expect(waiting).toHaveLength(1);
  for (const turn of [0, 1]) {
    waiting[turn]();
    await settle();
  }
  expect(arrived).toEqual(['a.txt: 一', 'b.txt: 二']);
});

test("iOS's Inbox copy is deleted, and no file of another app's ever is", async () => {
  await startApp();
  device.files.set('file:///storage/Books/a.txt', new Uint8Array(1));
  await deliverWarm('file:///storage/Books/a.txt');
  await deliverWarm(handOver('b.txt', '二'));
  expect(device.files.has('file:///storage/Books/a.txt')).toBe(true);
  expect(device.files.size).toBe(Platform.OS === 'ios' ? 1 : 2);
});

test('a file that cannot be read is refused, and the next one still opens', async () => {
  const { arrived } = await startApp();
  await deliverWarm('content://mail/attachment/expired');
  await deliverWarm(handOver('b.txt', '二'));
  expect(arrived).toEqual(['unreadable', 'b.txt: 二']);
});

test.each(['content://mail.fileprovider/big.txt', 'content://drive/pipe/big.txt'])(
  'a file over 16 MiB from another app arrives whole, and leaves no copy: %s',
  async (uri) => {
    const bytes = Buffer.alloc(17 * 2 ** 20, '0123456');
    device.files.set(uri, new Uint8Array(bytes));
    expect(bytes.equals(await (await takeIncomingFile(uri)).read())).toBe(true);
    expect([...device.files.keys()]).toEqual([uri]);
  },
);

test('when Android mounts the app again, the picked files that are still being stored stay', async () => {
  device.files.set('file:///app/cache/DocumentPicker/1.txt', Uint8Array.of(1));
  await startApp();
  expect(device.filesIn('DocumentPicker')).toHaveLength(1);
});

test('a file over the limit is refused unread', async () => {
  const { arrived } = await startApp();
  const size = jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(MAX_FILE_BYTES + 1);
  await deliverWarm(handOver('huge.zip', 'PK'));
  size.mockRestore();
  expect(arrived).toEqual(['fileTooLarge']);
  expect(device.bytesRead).toBe(0);
});

test("the app's own links are left to the router", async () => {
  const { arrived } = await startApp();
  expect(await deliverWarm('verticalreader://settings')).toBe('verticalreader://settings');
  expect(arrived).toEqual([]);
});
