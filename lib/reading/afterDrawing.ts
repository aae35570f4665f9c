import { yieldThread } from '@/lib/threadPacer';

/** Waits for React to show what has been published, and for the frame that draws it. */
export async function afterDrawing(): Promise<void> {
  await yieldThread();
  await new Promise(requestAnimationFrame);
  await yieldThread();
}
