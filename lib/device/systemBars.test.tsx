import { NavigationBar } from 'expo-navigation-bar';
import { router, Stack, useIsFocused } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Platform, StatusBar } from 'react-native';
import { useBarIcons } from './useBarIcons';
import { useFullScreen } from './useFullScreen';

const statusHidden = jest.spyOn(StatusBar, 'setHidden').mockImplementation();
const statusStyle = jest.spyOn(StatusBar, 'setBarStyle').mockImplementation();
const navigationHidden = jest.spyOn(NavigationBar, 'setHidden').mockImplementation();
const navigationStyle = jest.spyOn(NavigationBar, 'setStyle').mockImplementation();
const lastSet = (setter) => setter.mock.lastCall?.[0];

/** What each of the phone's bars shows. iOS 27 ignores `StatusBar`, and asks the topmost screen. */
function bars() {
  if (Platform.OS === 'ios') {
    const { props } = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
    return [{ isHidden: !!props.statusBarHidden, icons: props.statusBarStyle }];
  }
  return [
    { isHidden: !!lastSet(statusHidden), icons: lastSet(statusStyle)?.replace('-content', '') },
    { isHidden: !!lastSet(navigationHidden), icons: lastSet(navigationStyle) },
  ];
}

function Layout() {
  return <Stack screenOptions={{ headerShown: false, ...useBarIcons('light') }} />;
}

function Reader() {
  useFullScreen(useIsFocused());
  return null;
}

test('the bars are hidden only while the Reader is in front, and keep their icons’ colour', async () => {
  renderRouter({ _layout: Layout, index: () => null, reader: Reader, settings: () => null });
  for (const [move, isHidden] of [
    [() => router.push('/reader'), true],
    [() => router.push('/settings'), false],
    [() => router.back(), true],
    [() => router.back(), false],
  ]) {
    act(move);
    await act(() => jest.advanceTimersByTimeAsync(100));
    for (const bar of bars()) expect(bar).toEqual({ isHidden, icons: 'light' });
  }
});
