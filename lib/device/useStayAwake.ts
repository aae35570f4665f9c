import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useId } from 'react';
import { useDeviceSwitch } from './useDeviceSwitch';
import { useIsInForeground } from './useIsInForeground';

export function useStayAwake(active: boolean): void {
  const tag = useId();
  // A browser drops the lock when its tab is hidden, so the lock is taken afresh on each return.
  const applies = useIsInForeground() && active;
  useDeviceSwitch(applies, false, (awake) => (awake ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)));
}
