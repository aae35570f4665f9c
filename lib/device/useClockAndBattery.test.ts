import { act, renderHook } from '@testing-library/react-native';
import { moveAppTo, settle } from '@/test/appState';
import { implementNative } from '@/test/nativeModule';
import { useClockAndBattery } from './useClockAndBattery';

const getBatteryLevelAsync = jest.fn<Promise<number>, []>();
implementNative('expo-battery/build/ExpoBattery', { getBatteryLevelAsync });

async function watch(shown = { clock: true, battery: true }) {
  const { result } = renderHook(() => useClockAndBattery(shown));
  await settle();
  return result;
}
const passSeconds = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 9, 4, 50) });
  // The native side reports a 32-bit float.
  getBatteryLevelAsync.mockReset().mockResolvedValue(Math.fround(0.57));
});
afterEach(() => jest.useRealTimers());

test('reads both at once, and again on the minute', async () => {
  const result = await watch();
  expect(result.current).toEqual({ time: '9:04', batteryPercent: 57 });
  getBatteryLevelAsync.mockResolvedValue(0.56);
  await passSeconds(10);
  expect(result.current).toEqual({ time: '9:05', batteryPercent: 56 });
});

test('hides a level that is unknown or cannot be read', async () => {
  getBatteryLevelAsync.mockResolvedValueOnce(-1).mockRejectedValueOnce(new Error('No context'));
  const result = await watch();
  expect(result.current.batteryPercent).toBeNull();
  await passSeconds(10);
  expect(result.current).toEqual({ time: '9:05', batteryPercent: null });
});

test('asks for nothing that is switched off', async () => {
  expect((await watch({ clock: true, battery: false })).current).toEqual({
    time: '9:04',
    batteryPercent: null,
  });
  expect(getBatteryLevelAsync).not.toHaveBeenCalled();
  expect((await watch({ clock: false, battery: true })).current).toEqual({ time: null, batteryPercent: 57 });
});

test('rests in the background, and is right at once on return', async () => {
  const result = await watch();
  await moveAppTo('background');
  await passSeconds(3600);
  expect(getBatteryLevelAsync).toHaveBeenCalledTimes(1);
  await moveAppTo('active');
  expect(result.current.time).toBe('10:04');
});
