// Import this first. It mounts the app's real shell and routes, with a stand-in for the Reader.
import './documentPicker';
import { startLibrary } from './library';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ComponentType, ReactElement } from 'react';
import { Text } from 'react-native';
import { LibraryProvider } from '@/lib/library/context';
import type { Library } from '@/lib/library/library';
import { OpenReadingProvider } from '@/lib/reading/openReading';

// Reanimated's own mock, which the router's testing library installs, lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });
jest.mock('@/shared/page/PagePreview', () => ({ PagePreview: jest.fn(() => null) }));
jest.mock('@/shared/page/PageWarmUp', () => ({ PageWarmUp: () => null }));
jest.mock('@/lib/device/orientation');
jest.mock('@expo/vector-icons/Feather', () => Object.assign(() => null, { loadFont: async () => {} }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(60),
  };
});

/** Lets promises and short timers run. The router's testing library fakes the clock. */
export const settle = (milliseconds = 500) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

const APP_FOLDER = join(__dirname, '../app');
const ROUTES = (readdirSync(APP_FOLDER, { recursive: true }) as string[])
  .filter((path) => path.endsWith('.tsx') && !/^(_layout|reader)/.test(path))
  .map((path) => path.replace('.tsx', ''));

export async function showApp(
  initialUrl = '/',
  Reader: ComponentType = () => <Text>Reader</Text>,
  given?: Library,
) {
  const library = given ?? (await startLibrary());
  const { AppShell } = jest.requireActual('@/features/shell/views/AppShell');
  const app = renderRouter(
    {
      ...Object.fromEntries(ROUTES.map((route) => [route, jest.requireActual(join(APP_FOLDER, route))])),
      'reader/[id]': Reader,
      _layout: () => (
        <LibraryProvider library={library}>
          <AppShell />
        </LibraryProvider>
      ),
    },
    { initialUrl },
  );
  await settle();
  await settle();
  return Object.assign(app, { library });
}

/** Shows one element as the only screen, in a library and on the app's surface. */
export async function showInLibrary(element: ReactElement, given?: Library) {
  const library = given ?? (await startLibrary());
  const { AppSurface } = jest.requireActual('@/shared/surface/AppSurface');
  const { FileOpenerProvider } = jest.requireActual('@/shared/fileOpener/context');
  const { FileOpenerSheet } = jest.requireActual('@/shared/fileOpener/FileOpenerSheet');
  const index = () => (
    <LibraryProvider library={library}>
      <OpenReadingProvider>
        <FileOpenerProvider>
          <AppSurface>
            {element}
            <FileOpenerSheet />
          </AppSurface>
        </FileOpenerProvider>
      </OpenReadingProvider>
    </LibraryProvider>
  );
  renderRouter({ index });
  await settle();
  return { library };
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export { act, fireEvent, screen };
