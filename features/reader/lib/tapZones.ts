import type { Direction } from '@/engine/book/reading';
import type { Region } from '@/engine/layout/geometry';
import type { Page, PagePicture } from '@/engine/layout/page';
import type { PagePoint } from '@/engine/layout/pagePositions';
import type { Settings } from '@/lib/settings/schema';
import { THUMB } from '@/theme/measures';

/** What a tap asks for, by the third of the screen that it is in. */
export function zoneAt(
  x: number,
  width: number,
  { pageTurn, hand }: Pick<Settings, 'pageTurn' | 'hand'>,
): Direction | 'menu' {
  const side = x < width / 3 ? 'left' : x >= (width * 2) / 3 ? 'right' : null;
  if (side === null || pageTurn === 'swipe') return 'menu';
  return side === hand ? 'next' : 'previous';
}

/** The pictures that have room for a button. The smaller ones stand for characters. */
export const platesOf = (page: Page): PagePicture[] =>
  page.pictures.filter(({ width, height }) => Math.min(width, height) >= 1.5 * THUMB);

/** Only this corner opens a picture, so that one which fills the page leaves the tap zones working. */
export const zoomCornerOf = ({ x, y, width, height }: Region): Region => ({
  x: x + width - THUMB,
  y: y + height - THUMB,
  width: THUMB,
  height: THUMB,
});

export function plateZoomedAt(page: Page, point: PagePoint): PagePicture | undefined {
  return platesOf(page).find((plate) => {
    const corner = zoomCornerOf(plate);
    return [point.x - corner.x, point.y - corner.y].every((offset) => offset >= 0 && offset <= THUMB);
  });
}
