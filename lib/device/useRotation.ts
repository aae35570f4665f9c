import { useEffect } from 'react';
import type { Settings } from '@/lib/settings/schema';
import { deviceSwitch } from './deviceSwitch';
import { applyRotation } from './orientation';

const setRotation = deviceSwitch<Settings['rotation']>('auto', applyRotation);

/** Holds the screen to the rotation setting for as long as the caller is mounted. */
export function useRotation(rotation: Settings['rotation']): void {
  useEffect(() => {
    setRotation(rotation);
    return () => setRotation('auto');
  }, [rotation]);
}
