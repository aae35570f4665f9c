import * as fc from 'fast-check';
import { brokenMarkup, pageSize, withoutSpaces } from '../../test/annotatedText';
import { typeset } from '../../test/typeset';

/** FUZZ_SECONDS=600 turns the short seeded run into a long one from a fresh seed. */
const seconds = Number(process.env.FUZZ_SECONDS ?? 0);
const parameters = seconds
  ? { numRuns: Infinity, interruptAfterTimeLimit: seconds * 1000 }
  : { seed: 7, numRuns: 600 };

test(
  'broken markup lays out, and shows the same characters at every page size',
  async () => {
    const property = fc.asyncProperty(brokenMarkup, pageSize, async (markup, size) => {
      const text = `${'あ'.repeat(2000 * Number(markup.includes('\0')))}${markup}`;
      const [small, large] = [await typeset(text, size), await typeset(text, { chars: 3000, lines: 200 })];
      expect(withoutSpaces(small.text)).toBe(withoutSpaces(large.text));
      expect(small.text.isWellFormed()).toBe(true);
      small.pages.forEach((page, i) => expect(page.offset).toBeGreaterThan(small.pages[i - 1]?.offset ?? -1));
      const readings = small.lines.flatMap((line) => line.rubies.flatMap((ruby) => ruby.glyphs));
      const lengths = [...small.glyphs, ...readings, ...small.dots].map(({ x, y, size }) => x + y + size);
      expect(lengths.every(Number.isFinite)).toBe(true);
    });
    await fc.assert(property, parameters);
  },
  (seconds + 120) * 1000,
);

test.each([
  '［＃',
  '《',
  '｜',
  '《《',
  '〔a',
  '<img ',
  '［＃傍点］あ',
  '［＃割り注］',
  '※［＃］',
  'あ［＃「い」に傍点］',
  '」',
])('a long line of nothing but %s loses nothing', async (piece) => {
  const count = 20_000;
  const [once, many] = [
    await typeset(`山、${piece.repeat(2)}`),
    await typeset(`山、${piece.repeat(count)}`, { lines: 50 }),
  ];
  const perPiece = (await typeset(`山、${piece.repeat(3)}`)).text.length - once.text.length;
  expect(many.text).toHaveLength(once.text.length + (count - 2) * perPiece);
});
