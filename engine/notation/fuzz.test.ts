import * as fc from 'fast-check';
import { brokenMarkup, pageSize, tangledRanges, withoutSpaces } from '../../test/annotatedText';
import { typeset } from '../../test/typeset';

/** FUZZ_SECONDS=600 turns each short seeded run into a long one from a fresh seed. */
const seconds = Number(process.env.FUZZ_SECONDS ?? 0);
const parameters = seconds
  ? { numRuns: Infinity, interruptAfterTimeLimit: seconds * 1000 }
  : { seed: 7, numRuns: 400 };
const timeout = (seconds + 120) * 1000;

function expectSoundPages({ text, pages, lines, glyphs, dots }) {
  expect(text.isWellFormed()).toBe(true);
  expect(pages.every((page, i) => page.start > (pages[i - 1]?.start ?? -1))).toBe(true);
  expect(glyphs.every(({ start, end }, i) => start < end && start >= (glyphs[i - 1]?.start ?? 0))).toBe(true);
  const beside = lines.flatMap(({ rubies, asides, kanbun }) => [...rubies, ...asides, ...kanbun]);
  const drawn = [...glyphs, ...beside.flatMap((small) => small.glyphs), ...dots];
  expect(drawn.every(({ x, y, size }) => Number.isFinite(x + y + size))).toBe(true);
}

test(
  'broken markup lays out, stays within its lines, and shows the same characters at every page size',
  async () => {
    const property = fc.asyncProperty(brokenMarkup, pageSize, async (markup, size) => {
      // A NUL near the start would have the file refused as no text.
      const text = `始${'あ'.repeat(markup.includes('\0') ? 1300 : 0)}\n${markup}\n了`;
      const [small, large] = [await typeset(text, size), await typeset(text, { chars: 3000, lines: 200 })];
      expect(withoutSpaces(small.text)).toBe(withoutSpaces(large.text));
      expect(small.text).toMatch(/^始[^]*了$/);
      expectSoundPages(small);
    });
    await fc.assert(property, parameters);
  },
  timeout,
);

test(
  'unclosed, crossed and nested ranges lose no text',
  async () => {
    const property = fc.asyncProperty(tangledRanges, pageSize, async ({ markup, shown }, size) => {
      const work = await typeset(`始${markup}`, size);
      expect(work.text.replace(/[（）゛]/g, '')).toBe(`始${shown}`);
      expectSoundPages(work);
    });
    await fc.assert(property, parameters);
  },
  timeout,
);

const AS_TYPED = [
  '［＃',
  '《',
  '｜',
  '《《',
  '」',
  '〔a',
  '｜あ（',
  '<img ',
  '<ruby>',
  '<a href="',
  '<i1',
  '&#',
  '[[rb:',
  '[chapter:',
];

test.each([
  ...AS_TYPED.map((piece) => [piece, piece]),
  ['※［＃］', '※'],
  ['［＃傍点］あ', 'あ'],
  ['［＃ここから罫囲み］あ', 'あ'],
  ['［＃柱］あ', 'あ'],
  ['［＃注記付き］あ', 'あ'],
  ['［＃濁点］あ', 'あ゛'],
  ['あ［＃「い」に傍点］', 'あ'],
  ['あ［＃割り注］い［＃割り注終わり］', 'あい'],
])('a long line of nothing but %s shows each as %s', async (piece, shown) => {
  const count = 3000;
  const { text } = await typeset(`山、${piece.repeat(count)}。`, { lines: 50 });
  expect(text).toBe(`山、${shown.repeat(count)}。`);
});
