import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { deviceSwitch } from './deviceSwitch';
import { useIsInForeground } from './useIsInForeground';

const TAG = 'reader';

const setAwake = deviceSwitch(false, (awake) =>
  awake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG),
);

export function useStayAwake(active: boolean): void {
  // A browser drops the lock when its tab is hidden, so the lock is taken afresh on each return.
  const applies = useIsInForeground() && active;
  useEffect(() => {
    if (!applies) return;
    setAwake(true);
    return () => setAwake(false);
  }, [applies]);
}
