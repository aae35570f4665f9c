import { Pacer } from '@/engine/pacing';

/** A pacer that hands the thread back to the interface between slices. */
export function threadPacer(): Pacer {
  return new Pacer(() => new Promise((resume) => setTimeout(resume)));
}
