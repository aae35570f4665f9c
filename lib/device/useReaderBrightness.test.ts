import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { moveAppTo, settle } from '@/test/appState';
import { implementNative } from '@/test/nativeModule';
import { useReaderBrightness } from './useReaderBrightness';

/** Android lays a window's level over the system's. iOS has one level, which an app overwrites. */
const phone = { system: 0.8, window: null as number | null };
const shown = () => phone.window ?? phone.system;
const setBrightnessAsync = jest.fn(async (level: number) => {
  phone[Platform.OS === 'ios' ? 'system' : 'window'] = level;
});
implementNative('expo-brightness/build/ExpoBrightness', {
  setBrightnessAsync,
  getBrightnessAsync: async () => shown(),
  restoreSystemBrightnessAsync: async () => void (phone.window = null),
});

async function openReader(level: number | null) {
  const { rerender, unmount } = renderHook(
    (props: Parameters<typeof useReaderBrightness>) => useReaderBrightness(...props),
    { initialProps: [level, true] },
  );
  await settle();
  return {
    change: (...props: Parameters<typeof useReaderBrightness>) => (rerender(props), settle()),
    leave: () => (unmount(), settle()),
  };
}

beforeEach(async () => {
  await moveAppTo('active');
  Object.assign(phone, { system: 0.8, window: null });
  setBrightnessAsync.mockClear();
});

test('applies in the Reader, and gives the system its value back on leaving', async () => {
  const reader = await openReader(0.3);
  expect(shown()).toBe(0.3);
  await reader.leave();
  expect(phone).toEqual({ system: 0.8, window: null });
});

test('touches nothing when left to the system', async () => {
  await (await openReader(null)).leave();
  expect(setBrightnessAsync).not.toHaveBeenCalled();
});

test('a drag never passes through the system value, and "system" afterwards restores it', async () => {
  const reader = await openReader(0.3);
  await reader.change(0.4, true);
  await reader.change(0.5, true);
  expect(setBrightnessAsync.mock.calls).toEqual([[0.3], [0.4], [0.5]]);
  await reader.change(null, true);
  expect(phone).toEqual({ system: 0.8, window: null });
});

test('lets go while no book is open', async () => {
  const reader = await openReader(0.3);
  await reader.change(0.3, false);
  expect(shown()).toBe(0.8);
  await reader.change(0.3, true);
  expect(shown()).toBe(0.3);
});

test.each(['inactive', 'background'] as const)(
  'lets go while %s, and keeps a value set meanwhile',
  async (state) => {
    const reader = await openReader(0.3);
    await moveAppTo(state);
    expect(shown()).toBe(0.8);
    phone.system = 0.6;
    await moveAppTo('active');
    expect(shown()).toBe(0.3);
    await reader.leave();
    expect(shown()).toBe(0.6);
  },
);

test('restores when the Reader is left before the device has answered', async () => {
  let answer = () => {};
  const apply = setBrightnessAsync.getMockImplementation()!;
  setBrightnessAsync.mockImplementationOnce((level) =>
    new Promise<void>((resolve) => (answer = resolve)).then(() => apply(level)),
  );
  await (await openReader(0.3)).leave();
  answer();
  await settle();
  expect(phone).toEqual({ system: 0.8, window: null });
});

test('carries on after the device refuses', async () => {
  setBrightnessAsync.mockRejectedValueOnce(new Error('The current activity is no longer available'));
  const reader = await openReader(0.3);
  await reader.change(0.4, true);
  expect(shown()).toBe(0.4);
});

test('never switches the backlight off', async () => {
  await openReader(0);
  expect(shown()).toBeGreaterThan(0);
});
