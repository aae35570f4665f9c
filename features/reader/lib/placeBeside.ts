import type { Region } from '@/engine/layout/geometry';
import type { Point } from '@/engine/layout/pagePositions';

/** Leaves room for a handle between the text and the menu. */
const DISTANCE = 24;

type Size = Pick<Region, 'width' | 'height'>;

const within = (value: number, least: number, most: number): number => Math.max(least, Math.min(value, most));

/**
 * Where a menu stands beside the boxes of selected lines, inside `room`. Readings are on a line's right, so the
 * left is tried first. A selection too wide for either side has it over its own middle lines.
 */
export function placeBeside(boxes: Region[], menu: Size, room: Region): Point {
  const [first, last] = [boxes[0], boxes[boxes.length - 1]];
  const [leastX, mostX] = [room.x, room.x + room.width - menu.width];
  const [onLeft, onRight] = [last.x - DISTANCE - menu.width, first.x + first.width + DISTANCE];
  const x = [onLeft, onRight].find((side) => side >= leastX && side <= mostX) ?? (onLeft + onRight) / 2;
  const y = (first.y + last.y + last.height - menu.height) / 2;
  return { x: within(x, leastX, mostX), y: within(y, room.y, room.y + room.height - menu.height) };
}
