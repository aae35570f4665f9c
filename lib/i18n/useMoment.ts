import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatMoment } from './formatMoment';

const MINUTE_MS = 60_000;

/** One timer set for midnight would be late by however long the device slept, so the clock is read each minute. */
function followClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick() {
    onTick();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  tick();
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

/** `formatMoment`, with "Today" turning into "Yesterday" at midnight. */
export function useMoment(iso: string): string {
  return useSyncExternalStore(followClock, () => formatMoment(iso));
}
