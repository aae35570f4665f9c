import { useSyncExternalStore } from 'react';

const DARK = '(prefers-color-scheme: dark)';

// Chromium sends no change to a query that was read since the switch, and react-native-web reads its own at every
// render. So this one is only listened to.
function subscribe(onChange: () => void): () => void {
  const query = matchMedia(DARK);
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

export const useIsSystemDark = (): boolean => useSyncExternalStore(subscribe, () => matchMedia(DARK).matches);
