import { Pacer } from '@/engine/pacing';
import { forEachFile } from './forEachFile';

test('steps that block as they start do not all start in one slice', async () => {
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => now);
  const startedBySlice = [0];
  const pacer = new Pacer(async () => {
    await new Promise(setImmediate);
    startedBySlice.unshift(0);
  });
  await forEachFile(Array(40).fill({ size: 1 }), pacer, async () => {
    now += 10;
    startedBySlice[0]++;
  });
  clock.mockRestore();
  expect(Math.max(...startedBySlice)).toBeLessThanOrEqual(2);
});
