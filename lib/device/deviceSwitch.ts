/**
 * Makes a setter that brings something on the device to the value last asked for. Changes never overlap, and
 * values that are overtaken are skipped, so a dragged slider builds no backlog.
 */
export function deviceSwitch<T>(initial: T, apply: (value: T) => Promise<unknown>): (value: T) => void {
  let wanted = initial;
  let applied = initial;
  let queue = Promise.resolve();

  async function catchUp(): Promise<void> {
    const value = wanted;
    if (value === applied) return;
    applied = value;
    try {
      await apply(value);
    } catch {
      // These are comforts. Where the device or the browser refuses one, reading goes on without it.
    }
  }

  return (value) => {
    wanted = value;
    queue = queue.then(catchUp);
  };
}
