// Import this first. It shows the app with its real Reader.
import { act, fireEvent, screen, settle, showApp } from './screens';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import ReadingRoute from '@/app/reader/[id]';
import { PageCanvas } from '@/shared/page/PageCanvas';
import { openWork, startLibrary } from './library';

jest.mock('@/lib/reading/assetReader', () => {
  const font = require.resolve('@expo-google-fonts/noto-serif-jp/400Regular/NotoSerifJP_400Regular.ttf');
  return {
    ...jest.requireActual('@/lib/reading/assetReader'),
    readAsset: async () => new Uint8Array(require('node:fs').readFileSync(font)),
  };
});

export const pageView = () => screen.getByTestId('page-text', { includeHiddenElements: true });
export const shownText = () => pageView().props['aria-label'];

export async function openInReader(workId: string) {
  act(() => router.navigate(`/reader/${workId}`));
  await settle();
  await settle();
}

export async function showReader(files, settings = {}) {
  const library = await startLibrary();
  await library.settings.save(settings);
  const workId = await openWork(library, files);
  const app = await showApp('/', ReadingRoute, library);
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: {
      frame: { x: 0, y: 0, width: 320, height: 640 },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
  });
  await openInReader(workId);
  return { app, library, workId };
}

export async function touchPage(gesture: 'tap' | 'hold' | 'swipe', ...events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(`page-${gesture}`), events));
  await settle();
}

/** Does what a screen reader's user does: picks one of the page's actions by its label. */
export async function actOnPage(label: string) {
  const { name } = pageView().props.accessibilityActions.find((action) => action.label === label);
  fireEvent(pageView(), 'accessibilityAction', { nativeEvent: { actionName: name } });
  await settle();
}

/** The centre of a character that the laid-out pages hold only once. */
export function pointOf(character: string) {
  const lines = screen.UNSAFE_getAllByType(PageCanvas).flatMap(({ props }) => props.page.lines);
  const { x, y, length } = lines.flatMap(({ glyphs }) => glyphs).find(({ text }) => text === character);
  return { x, y: y + length / 2 };
}
