import pLimit from 'p-limit';
import { useEffect, useState } from 'react';

type Apply<T> = (value: T) => Promise<unknown>;

/** Changes never overlap, and values that are overtaken are skipped, so a dragged slider builds no backlog. */
function setterOf<T>(initial: T, apply: Apply<T>): (value: T) => void {
  const inTurn = pLimit(1);
  let wanted = initial;
  let applied = initial;

  async function catchUp(): Promise<void> {
    if (wanted !== applied) await apply((applied = wanted));
  }

  return (value) => {
    wanted = value;
    // These are comforts. Where the device or the browser refuses one, reading goes on without it.
    inTurn(catchUp).catch(() => undefined);
  };
}

/** Holds something on the device at `value` while the caller is mounted, and then puts it back to `resting`. */
export function useDeviceSwitch<T>(value: T, resting: T, apply: Apply<T>): void {
  const [set] = useState(() => setterOf(resting, apply));
  useEffect(() => {
    set(value);
    return () => set(resting);
  }, [set, value, resting]);
}
