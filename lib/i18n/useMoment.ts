import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { everyMinute } from '@/lib/everyMinute';
import { formatMoment } from './formatMoment';

/** One timer set for midnight would be late by however long the device slept, so the clock is read each minute. */
function followClock(onTick: () => void): () => void {
  const stopTicking = everyMinute(onTick);
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    stopTicking();
    waking.remove();
  };
}

/** `formatMoment`, with "Today" turning into "Yesterday" at midnight. */
export function useMoment(iso: string): string {
  return useSyncExternalStore(followClock, () => formatMoment(iso));
}
