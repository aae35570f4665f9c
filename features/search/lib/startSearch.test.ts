import { searchBook } from '@/engine/book/search';
import { bookOf, partsOf } from '@/test/typeset';
import { queryFrom, startSearch } from './startSearch';

function reportsOf(text, query) {
  const { book } = bookOf(partsOf([text]));
  const reports = [];
  return new Promise((resolve) =>
    startSearch({ search: (...args) => searchBook(book, ...args) }, query, (results) => {
      reports.push(results);
      if (results.status !== 'searching') resolve({ book, reports, last: results });
    }),
  );
}

test('matches stream in a few times a second', async () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  async function search(_, onFound) {
    for (let start = 1; start <= 50; start++) {
      clock.mockReturnValue(10 * start);
      onFound([{ start, end: start + 1 }], start / 50);
    }
  }
  const counts = [];
  await new Promise((resolve) =>
    startSearch({ search }, '峠', ({ matches, status }) => {
      counts.push(matches.length);
      if (status === 'done') resolve();
    }),
  );
  clock.mockRestore();
  expect(counts).toEqual([20, 40, 50]);
});

test('a search stops at 10,000 matches, and reads no further', async () => {
  const { book, last } = await reportsOf('野の花\n'.repeat(100_000), 'の');
  expect([last.status, last.matches.length]).toEqual(['tooMany', 10_000]);
  expect(book.parts[0].bytesRead).toBeLessThan(book.parts[0].size / 2);
});

test.each([
  ['岬《みさき》', 'みさｋ', 1],
  ['ビタミンCとビタミンD', 'ビタミンc', 1],
  ['cat', 'catch', 0],
])('in %s, the query %s has %i matches', async (text, query, count) => {
  expect((await reportsOf(text, query)).last.matches).toHaveLength(count);
});

test('a long selection is searched by its first line, in whole characters', () => {
  expect(queryFrom('\n　峠の茶屋 \n次の行')).toBe('峠の茶屋');
  expect(queryFrom(`あ${'𠮟'.repeat(300)}`)).toBe(`あ${'𠮟'.repeat(99)}`);
});
