import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import type { Settings } from '@/lib/settings/schema';

const LOCKS: Record<Settings['rotation'], OrientationLock> = {
  auto: OrientationLock.DEFAULT,
  // PORTRAIT includes upside down, and an iPhone with no home button refuses it.
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
};

export function applyRotation(rotation: Settings['rotation']): Promise<void> {
  return lockAsync(LOCKS[rotation]);
}
