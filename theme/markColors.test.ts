import { PAGE_COLORS } from '@/lib/settings/schema';
import { contrastRatio, READABLE_CONTRAST } from '@/paint/contrast';
import { MARK_COLORS, washOf } from './markColors';

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

function seenThrough(wash, color) {
  const [over, alpha] = [channelsOf(wash), channelsOf(wash)[3] / 255];
  const mixed = channelsOf(color).map((under, i) => Math.round(under * (1 - alpha) + over[i] * alpha));
  return `#${Buffer.from(mixed).toString('hex')}`;
}

describe.each(Object.entries(PAGE_COLORS))('on the %s page', (_, { textColor, bgColor }) => {
  test.each(Object.keys(MARK_COLORS))('a %s mark can be seen, and the text under it read', (kind) => {
    const wash = washOf(kind);
    const paper = seenThrough(wash, bgColor);
    expect(contrastRatio(paper, bgColor)).toBeGreaterThan(1.1);
    expect(contrastRatio(seenThrough(wash, textColor), paper)).toBeGreaterThanOrEqual(READABLE_CONTRAST);
  });
});
