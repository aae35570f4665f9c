import { batched } from './batches';

test('calls that come while a batch runs form the next one, and a failure is only its own batch’s', async () => {
  const batches = [];
  const double = batched(async (numbers) => {
    batches.push(numbers);
    await new Promise(setImmediate);
    if (numbers.includes(0)) throw new Error('zero');
    return numbers.map((number) => 2 * number);
  });
  const failing = expect(double(0)).rejects.toThrow('zero');
  while (batches.length === 0) await Promise.resolve();
  expect(await Promise.all([1, 2, 3].map(double))).toEqual([2, 4, 6]);
  await failing;
  expect(batches).toEqual([[0], [1, 2, 3]]);
});
