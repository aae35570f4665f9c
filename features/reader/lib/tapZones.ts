import type { Direction } from '@/engine/book/reading';
import type { Region } from '@/engine/layout/geometry';
import type { Page, PagePicture } from '@/engine/layout/page';
import type { PagePoint } from '@/engine/layout/pagePositions';
import type { Settings } from '@/lib/settings/schema';
import { TOUCH_TARGET } from '@/theme/measures';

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
export const zoomablePicturesOf = (page: Page): PagePicture[] =>
  page.pictures.filter(({ width, height }) => Math.min(width, height) >= 1.5 * TOUCH_TARGET);

/** Only this corner opens a picture, so that one which fills the page leaves the tap zones working. */
export const zoomCornerOf = ({ x, y, width, height }: Region): Region => ({
  x: x + width - TOUCH_TARGET,
  y: y + height - TOUCH_TARGET,
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
});

export function pictureZoomedAt(page: Page, point: PagePoint): PagePicture | undefined {
  return zoomablePicturesOf(page).find((picture) => {
    const corner = zoomCornerOf(picture);
    return [point.x - corner.x, point.y - corner.y].every((offset) => offset >= 0 && offset <= TOUCH_TARGET);
  });
}
