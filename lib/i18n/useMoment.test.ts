import { act, renderHook } from '@testing-library/react-native';
import { useMoment } from './useMoment';

beforeEach(() => jest.useFakeTimers({ now: new Date(2030, 0, 1, 23, 58, 30) }));
afterEach(() => jest.useRealTimers());

const showMorning = () => renderHook(() => useMoment(new Date(2030, 0, 1, 9, 5).toISOString())).result;

test('"Today" ends at midnight', () => {
  const shown = showMorning();
  act(() => jest.advanceTimersByTime(89_000));
  expect(shown.current).toBe('Today 09:05');
  act(() => jest.advanceTimersByTime(1000));
  expect(shown.current).toBe('Yesterday 09:05');
});

test('it catches up after the device has slept, when no timer ran', () => {
  const shown = showMorning();
  jest.setSystemTime(new Date(2030, 0, 3, 7));
  act(() => jest.advanceTimersByTime(60_000));
  expect(shown.current).toBe('Jan 1, 09:05');
});
