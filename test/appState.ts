import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Lets the promises that effects have started run to their end. */
export async function settle(): Promise<void> {
  await act(() => new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve)));
}

/** React Native's Jest preset records AppState's listeners, and never calls them. */
export async function moveAppTo(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  AppState.currentState = state;
  act(() =>
    calls.forEach(([event, listener], index) => {
      const isRemoved = results[index].value.remove.mock.calls.length > 0;
      if (event === 'change' && !isRemoved) listener(state);
    }),
  );
  await settle();
}
