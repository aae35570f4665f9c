import * as fc from 'fast-check';
import { PAGE_COLORS } from '../lib/settings/schema';
import { startHeadless } from '../scripts/pages/headless';
import { contrastRatio } from './contrast';
import { PageBackground } from './pageBackground';

const SIZE = { width: 250, height: 130 };
let skia;
beforeAll(async () => ({ skia } = await startHeadless()));

const hexOf = (channels) => `#${Buffer.from(channels).toString('hex')}`;

/** The colours on a page whose picture is `ground`, but for one pixel of `speck`. */
function shownColors(colors, ground: string, speck = ground, at = { x: 249, y: 129 }): string[] {
  const [picture, page] = [0, 1].map(() => skia.Surface.Make(SIZE.width, SIZE.height));
  const pen = skia.Paint();
  pen.setColor(skia.Color(speck));
  picture.getCanvas().clear(skia.Color(ground));
  picture.getCanvas().drawRect({ ...at, width: 1, height: 1 }, pen);

  page.getCanvas().clear(skia.Color(colors.bgColor));
  new PageBackground(skia, picture.makeImageSnapshot()).paint(
    page.getCanvas(),
    SIZE.width,
    SIZE.height,
    colors,
  );
  const pixels = new Set(new Uint32Array(page.makeImageSnapshot().readPixels().slice().buffer));
  return [...pixels].map((pixel) => hexOf([pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255]));
}

const leastContrast = (colors, shown: string[]) =>
  Math.min(...shown.map((color) => contrastRatio(colors.textColor, color)));

test.each([
  ['light', '#FFFFFF', '#000000'],
  ['sepia', '#C08040', '#000000'],
  ['dark', '#000000', '#FFFFFF'],
])('on the %s page, one glaring pixel is veiled to 4.5 to 1 and little further', (name, ground, speck) => {
  const contrast = leastContrast(PAGE_COLORS[name], shownColors(PAGE_COLORS[name], ground, speck));
  expect(contrast).toBeGreaterThanOrEqual(4.5);
  expect(contrast).toBeLessThan(5.1);
});

test('a pale paper texture is shown as it is', () => {
  expect(shownColors(PAGE_COLORS.light, '#f0e8d8', '#d8c8b0')).toEqual(['#f0e8d8', '#d8c8b0']);
});

test('a clear picture leaves the page as it is', () => {
  expect(shownColors(PAGE_COLORS.dark, 'transparent')).toEqual([PAGE_COLORS.dark.bgColor]);
});

test('no picture lowers the contrast below 4.5, or below that of the plain page', () => {
  const color = fc.uint8Array({ minLength: 3, maxLength: 3 }).map(hexOf);
  const place = fc.record({ x: fc.nat(SIZE.width - 1), y: fc.nat(SIZE.height - 1) });
  const scheme = fc.oneof(
    fc.record({ textColor: color, bgColor: color }),
    fc.constantFrom(...Object.values(PAGE_COLORS)),
  );
  fc.assert(
    fc.property(scheme, color, color, place, (colors, ground, speck, at) => {
      const owed = Math.min(4.5, contrastRatio(colors.textColor, colors.bgColor));
      expect(leastContrast(colors, shownColors(colors, ground, speck, at))).toBeGreaterThanOrEqual(owed);
    }),
    { seed: 18, numRuns: 80 },
  );
});
