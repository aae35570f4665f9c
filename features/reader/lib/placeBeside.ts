import type { Region } from '@/engine/layout/geometry';
import type { PagePoint } from '@/engine/layout/pagePositions';

/** Leaves room for a handle between the text and the menu. */
const DISTANCE = 24;

type Size = Pick<Region, 'width' | 'height'>;

/** The first choice that lies between the bounds, or else the nearest to `fallback` that does. */
const firstWithin = (least: number, most: number, choices: number[], fallback: number): number =>
  choices.find((choice) => choice >= least && choice <= most) ?? Math.max(least, Math.min(fallback, most));

/**
 * Where a menu stands beside the boxes of selected lines, inside `room`. Readings are on a line's right, so the left
 * is tried first. With no room on either side it lies over the selection, below or above both ends or between them.
 */
export function placeBeside(boxes: Region[], menu: Size, room: Region): PagePoint {
  const [first, last] = [boxes[0], boxes[boxes.length - 1]];
  const sides = [last.x - DISTANCE - menu.width, first.x + first.width + DISTANCE];
  const x = firstWithin(room.x, room.x + room.width - menu.width, sides, (sides[0] + sides[1]) / 2);

  const ends = [first.y, last.y + last.height];
  const pastEnds = [Math.max(...ends) + DISTANCE, Math.min(...ends) - DISTANCE - menu.height];
  const level = (ends[0] + ends[1] - menu.height) / 2;
  const y = firstWithin(room.y, room.y + room.height - menu.height, sides.includes(x) ? [] : pastEnds, level);
  return { x, y };
}
