import { act, fireEvent, press, settle, showApp } from './screens';
import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { settle as runRealTasks } from './appState';
import { numberedPages, textOfPage } from './books';
import { offerToPicker } from './documentPicker';
import { heightOf, Ink, widthOf } from './ink';
import { MemoryStorage, startLibrary } from './library';
import { inShiftJis } from './shiftJis';
import { bytesOf } from './sourceFiles';

const SCREEN = { width: 390, height: 844 };
const CELL = 18;
const HANG_MS = 60_000;

// Jest makes every asset the same number, so both bundled faces are read from the built-in one's file.
const mockFont = readFileSync(
  require.resolve('@expo-google-fonts/noto-serif-jp/400Regular/NotoSerifJP_400Regular.ttf'),
);
jest.mock('@/lib/reading/assetReader', () => ({
  readAsset: async () => new Uint8Array(mockFont),
  keepForOffline() {},
}));

/** Starts the whole app, real Reader included, on what a storage holds. */
async function launch(storage = new MemoryStorage()) {
  const app = await showApp(
    '/',
    jest.requireActual('@/app/reader/[id]').default,
    await startLibrary(storage),
  );
  const insets = { top: 24, bottom: 16, left: 0, right: 0 };
  const nativeEvent = { frame: { x: 0, y: 0, ...SCREEN }, insets };
  fireEvent(app.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', { nativeEvent });

  /** The router fakes the clock, but React's scheduler runs on the real one. */
  async function until(check: () => void): Promise<void> {
    const giveUpAt = jest.getRealSystemTime() + HANG_MS;
    for (;;) {
      await runRealTasks();
      await settle();
      try {
        return check();
      } catch (error) {
        if (jest.getRealSystemTime() > giveUpAt) throw error;
      }
    }
  }

  return {
    app,
    press,
    /** What a kill would leave, once the place has been saved. */
    async storageAtPage(number: number) {
      await until(() => expect([...storage.items.values()].join()).toContain(`"lastPage":${number}`));
      return storage.copy();
    },
    async open(name: string, bytes: Uint8Array) {
      offerToPicker({ [name]: bytes });
      await press('Open file');
    },
    async tapAt(x: number) {
      act(() => fireGestureHandler(getByGestureTestId('page-tap'), [{ x }]));
      await settle();
    },
    async goToPage(number: number) {
      await this.tapAt(SCREEN.width / 2);
      fireEvent.changeText(app.getByLabelText('Go to page'), String(number));
      await press('Go');
    },
    /** Plays back the pictures that the page's Skia views were given. */
    canvases(): Ink[] {
      const views = app.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.picture);
      return views.map(({ props }) => {
        const surface = Skia.Surface.Make(SCREEN.width, SCREEN.height);
        surface.getCanvas().drawPicture(props.picture);
        return new Ink(Buffer.from(surface.makeImageSnapshot().encodeToBytes()));
      });
    },
    expectPage: (footer: string, text: string) =>
      until(() => {
        expect(app.queryByTestId('page-number')).toHaveTextContent(footer);
        expect(app.queryByTestId('page-text')).toHaveProp('aria-label', text);
      }),
  };
}

test('1. Encoding and ruby', async () => {
  const phone = await launch();
  await phone.open('tokyo.txt', inShiftJis('｜東京《とうきょう》の空は青く晴れていた。'));
  await phone.expectPage('1 / 1', '東京の空は青く晴れていた。');

  const [page] = phone.canvases();
  const line = page.bounds()!;
  expect(line.left).toBeGreaterThan(300);
  expect(heightOf(line)).toBeGreaterThan(6 * widthOf(line));
  const reading = page.bounds({ from: line.left + CELL + 1 })!;
  expect(reading.top).toBeLessThan(line.top + CELL / 2);
  expect(Math.floor(heightOf(reading) / CELL)).toBe(2);

  await phone.tapAt(SCREEN.width / 2);
  await phone.press('Back');
  expect(phone.app.getPathname()).toBe('/');
  expect(phone.app.getAllByRole('button', { name: /\.txt/ })).toHaveLength(1);
  phone.app.unmount();
});

test('7. Automatic resume', async () => {
  const first = await launch();
  await first.open('book.txt', bytesOf(numberedPages(50)));
  await first.expectPage('1 / 50', textOfPage(1));
  await first.goToPage(29);
  await first.expectPage('29 / 50', textOfPage(29));
  await first.tapAt(10);
  await first.expectPage('30 / 50', textOfPage(30));
  const atKill = await first.storageAtPage(30);
  first.app.unmount();

  const second = await launch(atKill);
  expect(second.app.getByText('30 / 50')).toBeTruthy();
  await second.press(/book\.txt/);
  await second.expectPage('30 / 50', textOfPage(30));
  second.app.unmount();
});
