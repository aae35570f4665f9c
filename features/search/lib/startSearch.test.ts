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

test('matches stream in, in a few reports', async () => {
  const { reports } = await reportsOf(`峠${'あ'.repeat(200)}\n`.repeat(1000), '峠');
  const counts = reports.map(({ matches }) => matches.length);
  expect(counts[0]).toBeLessThan(100);
  expect(counts.length).toBeLessThan(15);
  expect(counts.at(-1)).toBe(1000);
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
