import { TITLE_SLIP } from './bindings';
import { contrastRatio, isDarkColor, READABLE_CONTRAST } from '@/paint/contrast';
import { PAGE_COLORS } from '@/lib/settings/schema';
import { TEXT_TONES, TONES } from './tones';

test("contrast agrees with WCAG's own figures", () => {
  expect(contrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(TONES))('by %s', (_, tones) => {
  test.each(TEXT_TONES)('%s is readable on every ground, and as a fill', (tone) => {
    for (const ground of [tones.canvas, tones.surface, tones.well, tones.onFill]) {
      expect(contrastRatio(tones[tone], ground)).toBeGreaterThanOrEqual(READABLE_CONTRAST);
    }
  });

  test("the main button's label is readable", () => {
    expect(contrastRatio(tones.onButton, tones.button)).toBeGreaterThanOrEqual(READABLE_CONTRAST);
  });

  test('the outlines of controls reach 3 to 1', () => {
    for (const ground of [tones.canvas, tones.surface]) {
      expect(contrastRatio(tones.inkFaint, ground)).toBeGreaterThanOrEqual(3);
    }
  });
});

test.each(Object.entries(PAGE_COLORS))('the %s page is readable', (name, { textColor, bgColor }) => {
  expect(contrastRatio(textColor, bgColor)).toBeGreaterThanOrEqual(7);
  expect(isDarkColor(bgColor)).toBe(name === 'dark');
});

test("a cover's character is readable", () => {
  expect(contrastRatio(TITLE_SLIP.character, TITLE_SLIP.ground)).toBeGreaterThanOrEqual(READABLE_CONTRAST);
});
