import { useEffect, useState } from 'react';
import { deviceSwitch } from './deviceSwitch';
import { screenLevelSetter } from './screenLevel';
import { useIsInForeground } from './useIsInForeground';

/** Holds the screen at `level`, 0 to 1, while `active` and in the foreground. Null leaves it to the system. */
export function useReaderBrightness(level: number | null, active: boolean): void {
  const [setScreenLevel] = useState(() => deviceSwitch(null, screenLevelSetter()));
  const applies = useIsInForeground() && active;
  useEffect(() => {
    if (!applies) return;
    setScreenLevel(level);
    return () => setScreenLevel(null);
  }, [level, applies, setScreenLevel]);
}
