/** Lets the first page appear before hashing and writing begin to share the thread with it. */
const HEAD_START_MS = 120;

let copying: Promise<void> = Promise.resolve();
let startNow = () => {};

/** Runs `copy` shortly, after any earlier one. It must not reject. */
export function copyInBackground(copy: () => Promise<void>): void {
  const earlier = finishCopying();
  const headStart = new Promise<void>((start) => {
    const timer = setTimeout(start, HEAD_START_MS);
    startNow = () => {
      clearTimeout(timer);
      start();
    };
  });
  copying = Promise.all([earlier, headStart]).then(copy);
}

/** Resolves once every work opened so far is in storage, or has failed to get there. */
export function finishCopying(): Promise<void> {
  startNow();
  return copying;
}

/** Like `finishCopying`, but leaves the first page its head start. */
export const afterCopying = (): Promise<void> => copying;
