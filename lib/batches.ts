import pLimit from 'p-limit';

export function batchesOf<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );
}

/**
 * Makes a function of one item out of a function of many. The calls that come while a batch is running wait,
 * and form the next batch.
 */
export function batched<T, R>(runAll: (items: T[]) => Promise<R[]>): (item: T) => Promise<R> {
  const inTurn = pLimit(1);
  const waiting: T[] = [];
  let results: Promise<R[]>;
  return async (item) => {
    const index = waiting.push(item) - 1;
    if (index === 0) results = inTurn(() => runAll(waiting.splice(0)));
    return (await results)[index];
  };
}
