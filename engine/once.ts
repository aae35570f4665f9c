/** Builds a value when it is first asked for, so that a large table costs nothing at start-up. */
export function once<T>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}
