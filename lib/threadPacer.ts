import { unstable_LowPriority as LOW_PRIORITY, unstable_scheduleCallback as schedule } from 'scheduler';
import { Pacer } from '@/engine/pacing';

/**
 * A pacer that hands the thread back to the interface between slices. It queues behind React's own work,
 * where a timer would idle for 4 ms in a browser and until the next frame on a phone.
 */
export function threadPacer(): Pacer {
  return new Pacer(() => new Promise((resume) => schedule(LOW_PRIORITY, () => resume())));
}
