import { jisCharacter } from '../engine/notation/gaiji';
import { startHeadless } from '../scripts/pages/headless';
import { DARK, difference, paintedPage, totalInk, withOnly } from '../test/paintedPage';
import { typeset } from '../test/typeset';

let headless;
beforeAll(async () => (headless = await startHeadless()));

async function paint(text, options = {}) {
  const laidOut = await typeset(text, {
    chars: 4,
    lines: 1,
    measure: headless.typefaces.measure,
    ...options,
  });
  return { ...laidOut, ...(await paintedPage(headless, laidOut.pages[0], laidOut.area, options)) };
}

function png(side, color) {
  const surface = headless.skia.Surface.Make(side, side);
  surface.getCanvas().clear(headless.skia.Color(color));
  return surface.makeImageSnapshot().encodeToBytes();
}

test('the spare font is loaded only for a character that needs it', async () => {
  const { typefaces } = await startHeadless();
  expect(typefaces.prepare([...'吾輩は猫、a'])).toBeNull();
  expect(typefaces.faceOf('≒', false)).toBeNull();
  await typefaces.prepare(['≒']);
  expect(typefaces.faceOf('≒', false)).not.toBeNull();
});

test('all 11,233 characters of JIS X 0213 have a glyph', async () => {
  const codes = Array.from({ length: 2 * 94 * 94 }, (_, i) => [
    1 + Math.floor(i / 94 / 94),
    1 + (Math.floor(i / 94) % 94),
    1 + (i % 94),
  ]);
  const characters = codes.map((code) => jisCharacter(...code)).filter(Boolean);
  await headless.typefaces.prepare([...new Set(characters.join(''))]);
  expect(characters).toHaveLength(11_233);
  expect(characters.filter((character) => !headless.typefaces.faceOf(character, false))).toEqual([]);
});

test('a character in no font is known to be undrawable', async () => {
  expect(await headless.typefaces.canDraw('\u{2d000}')).toBe(false);
  expect(await headless.typefaces.canDraw('≒')).toBe(true);
});

test('an undecodable byte is drawn as the geta, not as an empty box', async () => {
  const [undecodable, geta] = [await paint('\ufffd'), await paint('〓')];
  expect(difference(undecodable, geta)).toBeLessThan(0.1 * totalInk(geta));
});

test('a character from the spare font is drawn in the body and in a reading', async () => {
  const [spare, missing] = [await paint('｜≒《≒》'), await paint('｜\u{2d000}《\u{2d000}》')];
  for (const part of ['glyphs', 'rubies']) {
    const [a, b] = await Promise.all(
      [spare, missing].map(({ pages, area }) => paintedPage(headless, withOnly(pages[0], part), area)),
    );
    expect(totalInk(a)).toBeGreaterThan(10);
    expect(difference(a, b)).toBeGreaterThan(totalInk(a));
  }
});

test('punctuation and small kana take their vertical forms', async () => {
  const shapeOf = async (text) => {
    const { bounds, glyphs } = await paint(text);
    const { left, top, right, bottom } = bounds();
    const [x, y] = [(left + right) / 2 - glyphs[0].x, (top + bottom) / 2 - glyphs[0].y - 9];
    return { isTall: bottom - top > right - left, isRight: x > 1, isHigh: y < -1 };
  };
  expect(await shapeOf('。')).toMatchObject({ isRight: true, isHigh: true });
  expect(await shapeOf('っ')).toMatchObject({ isRight: true });
  expect(await shapeOf('（')).toMatchObject({ isTall: false, isHigh: false });
  for (const text of ['ー', '〜', '…', 'mmm'])
    expect([text, (await shapeOf(text)).isTall]).toEqual([text, true]);
});

test('two dashes are one unbroken rule, even with spacing', async () => {
  const { glyphs, inkAt } = await paint('――', { charSpacing: 0.5 });
  for (let y = glyphs[0].y + 2; y < glyphs[1].y + 16; y += 0.5)
    expect(inkAt(glyphs[0].x, y)).toBeGreaterThan(0.9);
});

test('tate-chu-yoko is condensed into its cell', async () => {
  const { left, right } = (await paint('1945［＃「1945」は縦中横］')).bounds();
  expect(right - left).toBeGreaterThan(15);
  expect(right - left).toBeLessThan(18.5);
});

test('full-width signs in tate-chu-yoko are drawn in their narrow forms', async () => {
  expect(difference(await paint('［＃縦中横］（１）'), await paint('［＃縦中横］(1)'))).toBe(0);
});

test.each(['国', '「'])('bold adds ink to %s', async (text) => {
  expect(totalInk(await paint(text, { bold: true }))).toBeGreaterThan(1.3 * totalInk(await paint(text)));
});

test('a transparent drawing gets a light ground on a dark page, and a damaged one the placeholder', async () => {
  const size = { width: 100, height: 100 };
  const pictures = {
    'clear.png': { ...size, bytes: png(100, 'transparent') },
    'bad.png': { ...size, bytes: new Uint8Array(9) },
  };
  const options = { ...DARK, pictures, chars: 8, lines: 4 };
  const clear = await paint('［＃（clear.png）入る］', options);
  expect(clear.inkAt(clear.area.width / 2, clear.area.height / 2)).toBeGreaterThan(0.6);
  const { left, top, right, bottom } = (await paint('［＃（bad.png）入る］', options)).bounds();
  expect([right - left < 20, bottom - top > 50]).toEqual([true, true]);
});

test('a picture is dimmed on a dark page only', async () => {
  const pictures = { 'a.png': { width: 100, height: 100, bytes: png(100, '#C8C8C8') } };
  const greyOn = async (colors) => {
    const { colorAt, area } = await paint('［＃（a.png）入る］', { ...colors, pictures, chars: 8, lines: 4 });
    return colorAt(area.width / 2, area.height / 2)[0];
  };
  expect([await greyOn({}), await greyOn(DARK)]).toEqual([200, 150]);
});

test('a page painted without its readings keeps all else in place', async () => {
  const text = '［＃傍点］灯台《とうだい》［＃「灯台」の左に「ママ」の注記］';
  const [shown, hidden] = [await paint(text), await paint(text, { showRuby: false })];
  const rest = await paintedPage(headless, withOnly(shown.pages[0], 'glyphs', 'asides', 'dots'), shown.area);
  expect(difference(hidden, rest)).toBe(0);
  expect(totalInk(shown)).toBeGreaterThan(1.1 * totalInk(hidden));
});

test('a reading on the left is hidden with the others', async () => {
  const hidden = await paint('灯［＃「灯」の左に「ひ」のルビ］', { showRuby: false });
  expect(difference(hidden, await paint('灯'))).toBe(0);
});

test('bold text is bolder than the text round it, with the Bold setting on too', async () => {
  const [plain, bold] = [await paint('国', { bold: true }), await paint('［＃太字］国', { bold: true })];
  expect(totalInk(bold)).toBeGreaterThan(1.15 * totalInk(plain));
});

test.each(['一', 'lll'])('slanted %s drops towards the right', async (text) => {
  const { bounds, inkAt } = await paint(`［＃斜体］${text}`);
  const { left, right, top } = bounds();
  const firstInkAt = (x) => Array.from({ length: 40 }, (_, i) => top + i / 3).find((y) => inkAt(x, y) > 0.3);
  expect(firstInkAt(right - 4) - firstInkAt(left + 2)).toBeGreaterThan(1);
});

test('a voicing mark typed after a kana sits at its upper right', async () => {
  const [plain, voiced] = [await paint('あ'), await paint('あ゛')];
  const [before, after] = [plain.bounds(), voiced.bounds()];
  expect(totalInk(voiced)).toBeGreaterThan(1.02 * totalInk(plain));
  expect([after.left, after.bottom, after.right > before.right]).toEqual([before.left, before.bottom, true]);
});

test.each([
  ['a strike', '［＃取消線］　　　。', 0],
  ['a dividing rule', '［＃区切り線］', 0],
  ['the side of a box', '［＃罫囲み］　　。', 11.1],
])('%s is an unbroken line', async (_, text, across) => {
  const { lines, geometry, inkAt } = await paint(text);
  for (let y = 10; y < 50; y++)
    expect(inkAt(lines[0].x + across, geometry.textBox.y + y)).toBeGreaterThan(0.6);
});

test('kanbun marks are drawn below their character', async () => {
  const [plain, marked] = [await paint('学'), await paint('学［＃（ビテ）］')];
  expect(marked.bounds().bottom - plain.bounds().bottom).toBeGreaterThan(16);
});

test('an emoji wider than its cell stays round', async () => {
  const { left, top, right, bottom } = (await paint('😀')).bounds();
  expect(right - left).toBeLessThan(18);
  expect(Math.abs(bottom - top - (right - left))).toBeLessThan(1);
});
