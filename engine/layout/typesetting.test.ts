import * as fc from 'fast-check';
import { annotatedText, anyLayout, withoutSpaces } from '../../test/annotatedText';
import { typeset } from '../../test/typeset';
import { DEFAULT_SETTINGS } from '../../lib/settings/schema';
import { pageGeometry } from './geometry';

const TEN = { chars: 10 };
const middle = ({ y, length }) => y + length / 2;

test('the page follows the formulas of size, spacing and margins', () => {
  const style = { ...DEFAULT_SETTINGS, bodySize: 20, rubySize: 10, charSpacing: 0.25, lineSpacing: 1 };
  expect(pageGeometry({ x: 0, y: 0, width: 390, height: 800 }, style)).toMatchObject({
    charsPerLine: 30,
    linesPerPage: 7,
  });
  expect(pageGeometry({ x: 0, y: 0, width: 10, height: 10 }, style)).toMatchObject({
    charsPerLine: 1,
    linesPerPage: 1,
  });
});

test.each([
  ['a comma hangs', '一二三四五六七八九十、あ', ['一二三四五六七八九十、', 'あ'], [11, 1]],
  ['blanks are squeezed first', '一、二、三四五六七八っと', ['一、二、三四五六七八っ', 'と'], [10, 1]],
  ['a closer gives up its blank', '一、二三四五六七八九」あ', ['一、二三四五六七八九」', 'あ'], [10, 1]],
  ['with no blanks the line is stretched', '一二三四五六七八九十々', ['一二三四五六七八九', '十々'], [10, 2]],
  [
    'a wrapped line starts flush',
    '一二三四五六七八九十「あ」',
    ['一二三四五六七八九十', '「あ」'],
    [10, 2.5],
  ],
  ['a dash stays whole', '一二三四五六七八九――あ', ['一二三四五六七八九', '――あ'], [10, 3]],
  ['a number stays whole', '一二三四五六七１２．５度', ['一二三四五六七', '１２．５度'], [10, 5]],
  ['Latin breaks between words', 'one two three four five', ['one two three four ', 'five'], [10, 2]],
  ['a space does not start a line', '一二三四五六七八九！　あ', ['一二三四五六七八九！　', 'あ'], [10, 1]],
  [
    'a word too long for a line breaks in place',
    `あい${'w'.repeat(30)}`,
    [`あい${'w'.repeat(16)}`, 'w'.repeat(14)],
    [10, 7],
  ],
  ['punctuation shares blanks', '「『あ』。」', ['「『あ』。」'], [4.5]],
])('%s', async (_, text, lineTexts, ends) =>
  expect(await typeset(text, TEN)).toMatchObject({ lineTexts, ends }),
);

test('a paragraph of many thousand characters breaks the same way all through', async () => {
  const line = '山と「港《みなと》」、ab cdefの海へ';
  const { lineTexts } = await typeset(line.repeat(900), { chars: 12, autoTcy: false });
  expect(new Set(lineTexts)).toEqual(new Set(['山と「港」、ab cdefの海へ']));
});

test('Western quotation marks round Japanese are drawn as vertical ones, and a wavy dash runs down', async () => {
  const { glyphs } = await typeset('“波〰”と“a b”');
  expect(
    glyphs
      .slice(0, 6)
      .map(({ text, form }) => text + form)
      .join(' '),
  ).toBe('〝vertical 波upright 〰sideways 〟vertical とupright “sideways');
});

test('cells take their form from their vertical orientation', async () => {
  const { glyphs } = await typeset('山「っー。abc→①―12👨‍👩‍👧');
  expect(glyphs.map(({ text, form }) => `${text}${form}`).join(' ')).toBe(
    '山upright 「vertical っvertical ーvertical 。vertical asideways bsideways csideways →sideways ①upright ―rule 12tateChuYoko 👨‍👩‍👧upright',
  );
});

test('the halves of a くの字点 meet, in spaced text and in a spread reading', async () => {
  const { lines } = await typeset('いろ／＼の｜七日七日《なぬか／＼》', { charSpacing: 0.5 });
  for (const glyphs of [lines[0].glyphs.slice(2, 4), lines[0].rubies[0].glyphs.slice(-2)]) {
    expect(glyphs[0].y + glyphs[0].length).toBeCloseTo(glyphs[1].y);
  }
});

describe('readings', () => {
  const readingOf = (line, i = 0) => line.rubies[i].glyphs;

  test('a short one is spread 1:2:1', async () => {
    const { lines, glyphs } = await typeset('五月雨《さみ》');
    expect(readingOf(lines[0]).map(middle)).toEqual([glyphs[0].y + 13.5, glyphs[0].y + 40.5]);
  });

  test.each([
    ['の港《みなと》へ', 3],
    ['の政《まつりごと》へ', 3.5],
    ['山、政《まつりごと》山', 5],
    ['山｜港《みなと》山', 3.5],
    ['港《みなと》へ', 2],
    ['港《みなと》', 1.5],
  ])('%s is %d cells long', async (text, end) => expect((await typeset(text)).ends).toEqual([end]));

  test('two long ones do not meet over the kana between them', async () => {
    const { lines } = await typeset('の政《まつりごと》と志《こころざし》を');
    const last = readingOf(lines[0]).at(-1);
    expect(readingOf(lines[0], 1)[0].y).toBeGreaterThan(last.y + last.length + 2);
  });

  test('a base longer than a line shares its reading out', async () => {
    const { rubies } = await typeset(`｜${'山'.repeat(15)}《${'や'.repeat(30)}》`, TEN);
    expect(rubies.map(([base, reading]) => [base.length, reading.length])).toEqual([
      [10, 20],
      [5, 10],
    ]);
  });
});

describe('dots', () => {
  test.each([
    ['a stretched line', '［＃傍点］一二三四五六七八九十々', {}],
    ['a squeezed line', '［＃傍点］一、二、三四五六七八っと', {}],
    ['a spread base', '山［＃傍点］｜政治《まつりごとのみち》山', {}],
    ['tate-chu-yoko and side lines', '［＃傍点］［＃二重傍線］第12回', {}],
    ['spacing and an indent', '［＃３字下げ］［＃左に傍点］一二三四五六七八九', { charSpacing: 0.6 }],
  ])('stay centred on their cells in %s', async (_, text, options) => {
    const { dots, glyphs } = await typeset(text, { ...TEN, ...options });
    const marked = glyphs.filter((glyph) => glyph.text !== '、').slice(-dots.length);
    expect(dots.length).toBeGreaterThan(2);
    expect(dots.map(({ y }) => y.toFixed(3))).toEqual(marked.map((glyph) => middle(glyph).toFixed(3)));
  });

  test('stand outside a reading, which stands outside a side line', async () => {
    const { lines } = await typeset('山《やま》［＃「山」に丸傍点］［＃「山」に傍線］');
    const [{ sideLines, rubies, dots }] = lines;
    expect(rubies[0].glyphs[0].x - 4.5).toBeGreaterThan(sideLines[0].x);
    expect(dots[0].x - 0.26 * dots[0].size).toBeCloseTo(rubies[0].glyphs[0].x + 4.5, 0);
  });

  test('shrink only where two lines compete for a gap', async () => {
    const { dots } = await typeset('［＃左に丸傍点］山と川\n［＃丸傍点］海《うみ》と');
    expect(dots.map(({ size }) => Math.round(size))).toEqual([5, 9, 9, 6, 9]);
  });
});

describe('for any text and settings', () => {
  test('no character is lost or doubled', () =>
    fc.assert(
      fc.asyncProperty(annotatedText, anyLayout, async ({ markup, shown }, layout) => {
        expect(withoutSpaces((await typeset(markup, layout)).text)).toBe(withoutSpaces(shown));
      }),
      { seed: 3, numRuns: 150 },
    ));

  test('prose breaks only where it may, and its wrapped lines end level', async () => {
    const word = fc.constantFrom(
      '山',
      'あい',
      'きっと',
      '人々',
      'ボート',
      '「あ」',
      'だ。',
      'は、',
      'あ――',
      'え……',
      'あ！',
      '港《みなと》の',
      '（注）',
      '見［＃（ル）］［＃レ］',
      '［＃２段階大きな文字］わっ［＃大きな文字終わり］',
      '［＃１段階小さな文字］そっと［＃小さな文字終わり］',
      '［＃罫囲み］掲示［＃罫囲み終わり］',
      '島（［＃割り注］ずっと北の「ボート」場［＃割り注終わり］）',
    );
    const prose = fc.array(word, { minLength: 20, maxLength: 80 }).map((words) => words.join(''));
    const property = fc.asyncProperty(prose, fc.integer({ min: 10, max: 45 }), async (text, chars) => {
      const { lineTexts, ends } = await typeset(text, { chars });
      lineTexts.slice(1).forEach((line, i) => {
        expect(`${lineTexts[i].at(-1)}/${line[0]}`).not.toMatch(/\/[、。」）っー々！]|[「（]\/|―\/―|…\/…/);
        expect(/[、。]$/.test(lineTexts[i]) ? [0, 0.5, 1] : [0]).toContain(ends[i] - chars);
      });
    });
    await fc.assert(property, { seed: 5, numRuns: 300 });
  });
});

test.each(['!?', '?', '〰'])('%s starts no line', async (mark) => {
  expect((await typeset(`一二三四${mark}と`, { chars: 4 })).lineTexts).toEqual(['一二三', `四${mark}と`]);
});
