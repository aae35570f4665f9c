import type { ProgressListener } from '@/engine/source/sourceFile';

/** Makes a function that counts work as it is done. The listener hears at most once for each hundredth. */
export function progressCounter(total: number, listener?: ProgressListener): (amount?: number) => void {
  let done = 0;
  const percent = (): number => Math.floor((done * 100) / total);
  return (amount = 1) => {
    const before = percent();
    done += amount;
    if (percent() > before) listener?.(done / total);
  };
}
