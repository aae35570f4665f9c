import { unstable_LowPriority as LOW_PRIORITY, unstable_scheduleCallback as schedule } from 'scheduler';
import { Pacer } from '@/engine/pacing';

/** Waits behind React's own work. A timer would idle for 4 ms in a browser, and until the next frame on a phone. */
export const yieldThread = (): Promise<void> =>
  new Promise((resume) => schedule(LOW_PRIORITY, () => resume()));

/** A pacer that hands the thread back to the interface between slices. */
export function threadPacer(): Pacer {
  return new Pacer(yieldThread);
}
