// Import this first. It mounts the app's real shell and routes, with a stand-in for the Reader.
import './documentPicker';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ComponentType } from 'react';
import { Text } from 'react-native';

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

export async function showApp(initialUrl = '/', Reader: ComponentType = () => <Text>Reader</Text>) {
  const app = renderRouter(
    {
      _layout: jest.requireActual('@/app/_layout'),
      '+not-found': jest.requireActual('@/app/+not-found'),
      index: jest.requireActual('@/app/index'),
      'contents/[id]': jest.requireActual('@/app/contents/[id]'),
      'reader/[id]': Reader,
      headings: jest.requireActual('@/app/headings'),
      bookmarks: jest.requireActual('@/app/bookmarks'),
      settings: jest.requireActual('@/app/settings'),
      fonts: jest.requireActual('@/app/fonts'),
    },
    { initialUrl },
  );
  await settle();
  await settle();
  return app;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export { act, fireEvent, screen };
