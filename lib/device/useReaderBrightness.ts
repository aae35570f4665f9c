import { useEffect } from 'react';
import { deviceSwitch } from './deviceSwitch';
import { applyScreenLevel } from './screenLevel';
import { useIsInForeground } from './useIsInForeground';

const setScreenLevel = deviceSwitch<number | null>(null, applyScreenLevel);

/** Holds the screen at `level`, 0 to 1, while `active` and in the foreground. Null leaves it to the system. */
export function useReaderBrightness(level: number | null, active: boolean): void {
  const applies = useIsInForeground() && active;
  useEffect(() => {
    if (!applies) return;
    setScreenLevel(level);
    return () => setScreenLevel(null);
  }, [level, applies]);
}
