import type { Settings } from '@/lib/settings/schema';
import { applyRotation } from './orientation';
import { useDeviceSwitch } from './useDeviceSwitch';

/** Holds the screen to the rotation setting for as long as the caller is mounted. */
export function useRotation(rotation: Settings['rotation']): void {
  useDeviceSwitch(rotation, 'auto', applyRotation);
}
