import { renderHook } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@/lib/settings/schema';
import { useScreenAreas } from './useScreenAreas';

let mockInsets;
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaFrame: () => ({ width: 390, height: 844 }),
  useSafeAreaInsets: () => ({ top: 0, bottom: 0, left: 0, right: 0, ...mockInsets }),
}));

function lineLengths(steps) {
  mockInsets = { top: steps[0].bars, bottom: steps[0].bars };
  const { result, rerender } = renderHook(
    ({ fullScreen }) => useScreenAreas({ ...DEFAULT_SETTINGS, fullScreen }),
    {
      initialProps: steps[0],
    },
  );
  return steps.map((step) => {
    mockInsets = { top: step.bars, bottom: step.bars };
    rerender({ ...step });
    return result.current.geometry.charsPerLine;
  });
}

test('in full screen the page keeps its shape when the bars come back, until full screen is switched off', () => {
  const steps = [36, 0, 36, 0].map((bars) => ({ bars, fullScreen: true }));
  expect(lineLengths([...steps, { bars: 36, fullScreen: false }])).toEqual([38, 42, 42, 42, 38]);
});

test('after a half turn in full screen, the text keeps clear of the cutout on its new side', () => {
  mockInsets = { left: 44 };
  const { result, rerender } = renderHook(() => useScreenAreas({ ...DEFAULT_SETTINGS, fullScreen: true }));
  mockInsets = { right: 44 };
  rerender({});
  const { x, width } = result.current.geometry.textBox;
  expect(x + width).toBeLessThanOrEqual(390 - 44);
  expect(x).toBeLessThan(44);
});
