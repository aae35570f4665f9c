import { renderHook } from '@testing-library/react-native';
import { OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';
import { settle } from '@/test/appState';
import { implementNative } from '@/test/nativeModule';
import { useRotation } from './useRotation';

let lock = OrientationLock.DEFAULT;
implementNative('expo-screen-orientation/build/ExpoScreenOrientation', {
  async lockAsync(wanted: OrientationLock) {
    const upsideDown = [OrientationLock.ALL, OrientationLock.PORTRAIT, OrientationLock.PORTRAIT_DOWN];
    if (Platform.OS === 'ios' && upsideDown.includes(wanted)) throw new Error('Unsupported orientation lock');
    lock = wanted;
  },
});

test.each([
  ['portrait', OrientationLock.PORTRAIT_UP],
  ['landscape', OrientationLock.LANDSCAPE],
] as const)('locks to %s, and unlocks on auto', async (rotation, expected) => {
  const { rerender } = renderHook(useRotation, { initialProps: rotation });
  await settle();
  expect(lock).toBe(expected);
  rerender('auto');
  await settle();
  expect(lock).toBe(OrientationLock.DEFAULT);
});

test('unlocks when its caller goes', async () => {
  const { unmount } = renderHook(() => useRotation('landscape'));
  await settle();
  unmount();
  await settle();
  expect(lock).toBe(OrientationLock.DEFAULT);
});
