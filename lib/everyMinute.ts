const MINUTE_MS = 60_000;

/** Calls `onTick` now, and then on the minute. Returns a function that stops it. */
export function everyMinute(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    onTick();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  tick();
  return () => clearTimeout(timer);
}
