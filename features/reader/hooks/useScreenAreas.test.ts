import { renderHook } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@/lib/settings/schema';
import { useScreenAreas } from './useScreenAreas';

let mockBars;
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaFrame: () => ({ width: 390, height: 844 }),
  useSafeAreaInsets: () => ({ top: mockBars, bottom: mockBars, left: 0, right: 0 }),
}));

function lineLengths(steps) {
  mockBars = steps[0].bars;
  const { result, rerender } = renderHook(
    ({ fullScreen }) => useScreenAreas({ ...DEFAULT_SETTINGS, fullScreen }),
    {
      initialProps: steps[0],
    },
  );
  return steps.map((step) => {
    mockBars = step.bars;
    rerender({ ...step });
    return result.current.geometry.charsPerLine;
  });
}

test('in full screen the page keeps its shape when the bars come back, until full screen is switched off', () => {
  const steps = [36, 0, 36, 0].map((bars) => ({ bars, fullScreen: true }));
  expect(lineLengths([...steps, { bars: 36, fullScreen: false }])).toEqual([38, 42, 42, 42, 38]);
});
