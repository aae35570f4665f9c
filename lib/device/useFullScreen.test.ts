import { renderHook } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Platform, StatusBar } from 'react-native';
import { settle } from '@/test/appState';
import { useFullScreen } from './useFullScreen';

test("hides the status bar, and Android's navigation bar, until the Reader is left", async () => {
  const statusBar = jest.spyOn(StatusBar, 'setHidden').mockImplementation();
  const navigationBar = jest.spyOn(NavigationBar, 'setHidden').mockImplementation();
  const { unmount } = renderHook(() => useFullScreen(true));
  await settle();
  unmount();
  await settle();
  expect(statusBar.mock.calls.map(([hidden]) => hidden)).toEqual([true, false]);
  expect(navigationBar.mock.calls.flat()).toEqual(Platform.OS === 'android' ? [true, false] : []);
});
