import type { Settings } from '@/lib/settings/schema';

/** TypeScript leaves `lock` out, because few desktop browsers have it. */
type Lockable = ScreenOrientation & { lock(to: string): Promise<void> };

/** A browser locks the orientation only in full screen, so the lock is asked for again on entering it. */
export async function applyRotation(rotation: Settings['rotation']): Promise<void> {
  document.onfullscreenchange = () => applyRotation(rotation).catch(() => {});
  if (rotation === 'auto') screen.orientation.unlock();
  else await (screen.orientation as Lockable).lock(rotation);
}
