import * as fc from 'fast-check';
import { annotatedText, anyLayout } from '../../test/annotatedText';
import { crowdedText } from '../../test/crowdedText';
import { typeset } from '../../test/typeset';
import { boxesOf, glyphAt, pictureAt, positionAt, rubiesIn } from './pagePositions';

const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
const rangeOf = (source, first, last = first) => ({
  start: source.indexOf(first),
  end: source.indexOf(last) + last.length,
});

test('a glyph has the range of the source that it came from', async () => {
  const gaiji = '※［＃「木＋靈」、第3水準1-86-29］';
  const source = `｜朝《あさ》［＃傍点］𠮟${gaiji}12`;
  const { glyphs } = await typeset(source);
  expect(glyphs.map(({ start, end }) => source.slice(start, end))).toEqual(['朝', '𠮟', gaiji, '12']);
});

test('positions in a later file count from the start of the work', async () => {
  const { pages } = await typeset(['abc', '海《うみ》']);
  expect(pages[1].lines[0]).toMatchObject({ glyphs: [{ start: 4, end: 5 }], rubies: [{ start: 4, end: 5 }] });
});

test('a finger finds a character from beside it, and none on empty paper', async () => {
  const { pages, glyphs } = await typeset('山川\n\n海');
  const { x, y } = centreOf(glyphs[1].box);
  const found = [
    [15, 0],
    [-15, 0],
    [0, 60],
    [-36, 0],
    [30, 0],
  ].map(([dx, dy]) => glyphAt(pages[0], { x: x + dx, y: y + dy })?.text);
  expect(found).toEqual(['川', '川', undefined, undefined, undefined]);
});

test('any point has a nearest boundary', async () => {
  const { pages, glyphs } = await typeset('山川\n海');
  const { x, y } = centreOf(glyphs[1].box);
  const points = [
    { x, y: y - 4 },
    { x, y: y + 4 },
    { x: 9999, y: -9999 },
    { x: -9999, y: 9999 },
  ];
  expect(points.map((point) => positionAt(pages[0], point))).toEqual([1, 2, 0, 4]);
});

test('a range has a box on each line, and on each row of a warichu', async () => {
  const source = '一二三四五六七［＃割り注］あいうえ［＃割り注終わり］八';
  const { pages, geometry } = await typeset(source, { chars: 5 });
  const { firstLineX, textBox } = geometry;
  const boxes = boxesOf(pages[0], rangeOf(source, '四', 'う'));
  expect(
    boxes.map(({ x, y, width, height }) => [x - firstLineX, y - textBox.y, width, height].map(Math.round)),
  ).toEqual([
    [-9, 54, 18, 36],
    [-45, 0, 18, 36],
    [-36, 36, 9, 18],
    [-45, 36, 9, 9],
  ]);
  expect(boxesOf(pages[0], { start: 2, end: 2 })).toEqual([]);
});

test('a part of a base finds its whole reading, and no margin note', async () => {
  const source = '朝の灯台《とうだい》と港［＃「港」に「ママ」の注記］';
  const { pages } = await typeset(source);
  expect(rubiesIn(pages[0], rangeOf(source, '台', '港'))).toMatchObject([
    { reading: 'とうだい', start: 2, end: 4 },
  ]);
});

test('a picture is found under a point', async () => {
  const { pages, glyphs } = await typeset('山\n［＃図（medium.png）入る］');
  expect(pictureAt(pages[0], centreOf(pages[0].pictures[0])).file.name).toBe('medium.png');
  expect(pictureAt(pages[0], centreOf(glyphs[0].box))).toBeNull();
});

describe('for any text and settings', () => {
  const texts = fc.array(
    fc.oneof(
      annotatedText.map(({ markup }) => markup),
      crowdedText,
    ),
    { minLength: 1, maxLength: 2 },
  );
  const check = (assertion) =>
    fc.assert(
      fc.asyncProperty(texts, anyLayout, async (text, layout) =>
        assertion((await typeset(text, layout)).pages),
      ),
      { seed: 11, numRuns: 100 },
    );
  const glyphsOn = (page) => page.lines.flatMap(({ glyphs }) => glyphs);

  test('the pages tile the work, and each glyph is from its own page', () =>
    check((pages) => {
      expect(pages.map(({ start }) => start)).toEqual([0, ...pages.map(({ end }) => end)].slice(0, -1));
      const strays = pages.flatMap((page) =>
        glyphsOn(page).filter(({ start, end }) => end <= page.start || start >= page.end),
      );
      expect(strays).toEqual([]);
    }));

  test('the centre of a glyph leads back to its range, and the range to a box over that centre', () =>
    check((pages) => {
      const isAstray = (page, glyph) => {
        const { x, y } = centreOf(glyph.box);
        const covers = (box) =>
          x > box.x && x < box.x + box.width && y >= box.y && y <= box.y + box.height + 1e-6;
        return (
          glyphAt(page, { x, y })?.start !== glyph.start ||
          positionAt(page, { x, y }) !== glyph.start ||
          !boxesOf(page, glyph).some(covers)
        );
      };
      expect(pages.flatMap((page) => glyphsOn(page).filter((glyph) => isAstray(page, glyph)))).toEqual([]);
    }));
});
