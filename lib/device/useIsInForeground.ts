import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribe, isInForeground);
}
