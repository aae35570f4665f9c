import { formatSize } from './formatSize';

test.each([
  [1023, '1023 B'],
  [1024, '1 KB'],
  [1024 * 1024 - 1, '1.0 MB'],
  [2_200_000, '2.1 MB'],
  [1024 ** 3 - 1, '1.00 GB'],
  [5_000_000_000, '4.66 GB'],
])('%i bytes are %s', (bytes, text) => {
  expect(formatSize(bytes)).toBe(text);
});
