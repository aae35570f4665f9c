import { useState } from 'react';
import { screenLevelSetter } from './screenLevel';
import { useDeviceSwitch } from './useDeviceSwitch';
import { useIsInForeground } from './useIsInForeground';

/** Holds the screen at `level`, 0 to 1, while `active` and in the foreground. Null leaves it to the system. */
export function useReaderBrightness(level: number | null, active: boolean): void {
  const [setScreenLevel] = useState(screenLevelSetter);
  const applies = useIsInForeground() && active;
  useDeviceSwitch(applies ? level : null, null, setScreenLevel);
}
