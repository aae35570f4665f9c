import { DOT_KIND_LIST, DOT_KINDS } from '../engine/notation/dotKinds';
import { LINE_KIND_LIST, LINE_KINDS } from '../engine/notation/lineKinds';
import { startHeadless } from '../scripts/pages/headless';
import { DARK, difference, LIGHT, paintedPage, totalInk, withOnly } from '../test/paintedPage';
import { typeset } from '../test/typeset';
import { PageBackground } from './pageBackground';

const INKED_AT_CENTRE = ['sesame', 'circle', 'blackTriangle', 'bullseye', 'cross'];
const NO_MARGINS = { top: 0, bottom: 0, left: 0, right: 0 };
const pairsOf = (list) => list.flatMap((a, i) => list.slice(i + 1).map((b) => [a, b]));

let headless;
beforeAll(async () => (headless = await startHeadless()));

describe.each(
  [12, 18, 48].flatMap((size) => [
    [size, 'light', LIGHT],
    [size, 'dark', DARK],
  ]),
)('dots at size %d on a %s page', (bodySize, _, colors) => {
  const settings = { bodySize, rubySize: bodySize / 2, margins: NO_MARGINS, ...colors };

  async function paintDot(kind, side = '') {
    const { pages, area, dots, glyphs } = await typeset(`［＃${side}${DOT_KINDS[kind].names[0]}］国`, {
      ...settings,
      chars: 1,
      lines: 1,
    });
    return {
      kind,
      dot: dots[0],
      glyph: glyphs[0],
      ...(await paintedPage(headless, withOnly(pages[0], 'dots'), area, settings)),
    };
  }
  const paintAll = (side) => Promise.all(DOT_KIND_LIST.map((kind) => paintDot(kind, side)));

  test('the nine differ from each other, and are of like weight', async () => {
    for (const [a, b] of pairsOf(await paintAll())) {
      expect(difference(a, b)).toBeGreaterThan(0.35 * Math.max(totalInk(a), totalInk(b)));
      expect(Math.abs(Math.log2(totalInk(a) / totalInk(b)))).toBeLessThan(1.5);
    }
  });

  test('solid kinds are inked at the centre, and hollow ones are not', async () => {
    for (const { kind, dot, inkAt } of await paintAll()) {
      expect([kind, Math.round(inkAt(dot.x, dot.y))]).toEqual([kind, Number(INKED_AT_CENTRE.includes(kind))]);
    }
  });

  test.each([
    ['', 1],
    ['左に', -1],
  ])('each is whole, centred on its cell and close against it (%s)', async (side, direction) => {
    for (const { kind, glyph, bounds } of await paintAll(side)) {
      const { left, top, right, bottom } = bounds();
      const tolerance = bodySize / 30 + 0.2;
      expect(Math.abs((top + bottom) / 2 - glyph.y - bodySize / 2)).toBeLessThan(tolerance);
      expect(Math.abs(right - left - (DOT_KINDS[kind].width / 200) * bodySize)).toBeLessThan(tolerance + 0.2);
      const fromCell = direction * ((direction > 0 ? left : right) - glyph.x) - bodySize / 2;
      expect(fromCell).toBeGreaterThan(0);
      expect(fromCell).toBeLessThan(bodySize / 12);
    }
  });

  test('no dot touches a reading, a side line, the text or another dot', async () => {
    for (const kind of DOT_KIND_LIST) {
      const name = DOT_KINDS[kind].names[0];
      const line = `［＃${name}］［＃左に${name}］鬱蒼《うっそう》国［＃波線］闇\n`;
      const { pages, area } = await typeset(line.repeat(2), { ...settings, chars: 4, lines: 2 });
      const [first, second] = pages[0].lines;
      const layers = [
        withOnly(pages[0], 'glyphs', 'rubies', 'sideLines'),
        withOnly({ ...pages[0], lines: [first] }, 'dots'),
        withOnly({ ...pages[0], lines: [second] }, 'dots'),
      ];
      const painted = await Promise.all(layers.map((page) => paintedPage(headless, page, area, settings)));
      for (const [a, b] of pairsOf(painted))
        expect([kind, a.ink.some((amount, i) => amount > 0.25 && b.ink[i] > 0.25)]).toEqual([kind, false]);
    }
  });
});

test('a hollow dot shows the background image through it', async () => {
  const surface = headless.skia.Surface.Make(2, 2);
  surface.getCanvas().clear(headless.skia.Color('#20c060'));
  const { pages, area, dots } = await typeset('［＃白丸傍点］国', { chars: 1, lines: 1 });
  const { colorAt } = await paintedPage(
    headless,
    pages[0],
    area,
    {},
    new PageBackground(headless.skia, surface.makeImageSnapshot()),
  );
  expect(colorAt(dots[0].x, dots[0].y)).toEqual([0x20, 0xc0, 0x60]);
});

test('the five side lines differ, and a single one is unbroken over punctuation and spacing', async () => {
  const painted = [];
  for (const kind of LINE_KIND_LIST) {
    const { pages, area, sideLines } = await typeset(`［＃${LINE_KINDS[kind].names[0]}］山、川。海`, {
      chars: 5,
      lines: 1,
      charSpacing: 0.5,
    });
    painted.push({
      ...sideLines[0],
      ...(await paintedPage(headless, withOnly(pages[0], 'sideLines'), area)),
    });
  }
  for (const [a, b] of pairsOf(painted)) expect(difference(a, b)).toBeGreaterThan(0.25 * totalInk(a));
  const { x, top, bottom, inkAt } = painted[LINE_KIND_LIST.indexOf('single')];
  for (let y = top + 2; y < bottom - 2; y++) expect(inkAt(x, y)).toBeGreaterThan(0.9);
});
