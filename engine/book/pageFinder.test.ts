import * as fc from 'fast-check';
import { annotatedText, pageSize } from '../../test/annotatedText';
import { pageFlow } from '../../test/pageFlow';
import { bookOf, pageText, partsOf, shapeOf, typeset } from '../../test/typeset';
import { lineText } from '../layout/page';
import { PageFinder } from './pageFinder';
import { PageIndex } from './pageIndex';
import { Paginator } from './paginator';

/** A finder that has counted nothing, and for which no position is near its file's start. */
function uncounted(texts, size) {
  const { geometry, measure } = shapeOf(size);
  const paginator = new Paginator(bookOf(partsOf([texts].flat())).book, geometry, measure);
  const finder = new PageFinder(paginator, new PageIndex(), 0);
  const count = async () => {
    while (await finder.index.extend(paginator));
  };
  return { finder, count };
}

/** Every page that turning reaches from a position, in order. The count arrives after `early` turns. */
async function turnThrough({ finder, count }, position, early = Infinity) {
  const found = [await finder.holding(position)];
  const [first] = found;
  for (const direction of ['next', 'previous']) {
    for (let from = first; from;) {
      if (found.length > early) await count();
      from = await finder.beside(from, direction, null);
      if (from) found[direction === 'next' ? 'push' : 'unshift'](from);
    }
  }
  return { first, found, pages: found.map(({ page }) => page) };
}

const visibleLines = (page) => page.lines.filter((line) => lineText(line).trim() !== '');
const contentOf = (pages) => ({
  lines: pages.flatMap(visibleLines).map((line) => [line.glyphs[0].start, lineText(line)]),
  pictures: pages.flatMap((page) => page.pictures).map(({ file }) => file.name),
});

const anyText = fc.oneof(
  annotatedText.map(({ markup }) => markup),
  pageFlow.map((lines) => lines.join('\n')),
);
const anyWork = fc.array(anyText, { minLength: 1, maxLength: 2 });

test('from any place, before or after the count arrives, no turn repeats or skips a line', async () => {
  const property = fc.asyncProperty(
    anyWork,
    pageSize,
    fc.nat(),
    fc.nat(12),
    async (texts, size, at, early) => {
      const whole = await typeset(texts, size);
      const glyphs = whole.glyphs.filter(({ text }) => text.trim() !== '');
      fc.pre(glyphs.length > 0);
      const { start: place } = glyphs[at % glyphs.length];
      const reading = uncounted(texts, size);
      const { first, found, pages } = await turnThrough(reading, place, early);

      expect(first.page.lines.flatMap((line) => line.glyphs).map(({ start }) => start)).toContain(place);
      expect(contentOf(pages)).toEqual(contentOf(whole.pages));
      for (const { lines, pictures } of pages.filter((page) => page.lines.length > 0)) {
        expect(lines.length).toBeLessThanOrEqual(size.lines);
        const shown = lines.filter((line) => line.divider || line.rubies.length > 0 || lineText(line).trim());
        expect(shown.length + pictures.length).toBeGreaterThan(0);
      }

      await reading.count();
      const numbers = found.map((page) => reading.finder.numberOf(page));
      expect([numbers[0], numbers.at(-1)]).toEqual([
        found.length > 1 ? 1 : whole.pages.length,
        whole.pages.length,
      ]);
      expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 300 });
});

test('turning from a counted page gives the counted pages', async () => {
  const property = fc.asyncProperty(anyWork, pageSize, fc.nat(600), async (texts, size, place) => {
    const whole = await typeset(texts, size);
    fc.pre(whole.pages.length > 0);
    const reading = uncounted(texts, size);
    await reading.count();
    const { pages } = await turnThrough(reading, place);
    const summary = (page) => [page.start, page.end, page.lines.map(lineText), page.pictures.length];
    expect(pages.map(summary)).toEqual(whole.pages.map(summary));
  });
  await fc.assert(property, { seed: 3, numRuns: 200 });
});

test.each([
  ['い', ['あ', '章いう', 'えおか']],
  ['お', ['あ章い', 'うえ', 'おか']],
])('floating pages round %s keep a heading with its text', async (character, expected) => {
  const text = 'あ\n章［＃「章」は中見出し］\nい\nう\nえ\nお\nか';
  const { pages } = await turnThrough(uncounted(text, { lines: 3 }), text.indexOf(character));
  expect(pages.map(pageText)).toEqual(expected);
});
