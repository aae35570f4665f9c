import {
  unstable_LowPriority as LOW_PRIORITY,
  unstable_requestPaint as requestPaint,
  unstable_scheduleCallback as schedule,
} from 'scheduler';
import { Pacer } from '@/engine/pacing';

declare module 'scheduler' {
  /** Missing from the package's types. */
  export function unstable_requestPaint(): void;
}

/** Waits behind React's own work. A timer would idle for 4 ms in a browser, and until the next frame on a phone. */
export const yieldThread = (): Promise<void> =>
  new Promise((resume) =>
    schedule(LOW_PRIORITY, () => {
      // Or every job that is waiting would take its slice before a touch is served.
      requestPaint();
      resume();
    }),
  );

/** A pacer that hands the thread back to the interface between slices. */
export function threadPacer(): Pacer {
  return new Pacer(yieldThread);
}
