import * as fc from 'fast-check';
import { placeBeside } from './placeBeside';

const ROOM = { x: 8, y: 30, width: 374, height: 780 };
const MENU = { width: 130, height: 220 };
const lineAt = (x, y = 300, height = 36) => ({ x, y, width: 18, height });

test('the menu stands on the left of a line, and flips to the right at the left edge', () => {
  expect(placeBeside([lineAt(330)], MENU, ROOM)).toEqual({ x: 176, y: 208 });
  expect(placeBeside([lineAt(42)], MENU, ROOM)).toEqual({ x: 84, y: 208 });
});

test('it is always on screen, and covers neither end of the selection', () => {
  const line = fc.integer({ min: 0, max: 8 });
  const cell = fc.integer({ min: 0, max: 41 });
  fc.assert(
    fc.property(line, line, cell, cell, (oneLine, otherLine, firstCell, lastCell) => {
      const boxes = [
        lineAt(330 - 36 * Math.min(oneLine, otherLine), 44 + 18 * firstCell, 18),
        lineAt(330 - 36 * Math.max(oneLine, otherLine), 44 + 18 * lastCell, 18),
      ];
      const { x, y } = placeBeside(boxes, MENU, ROOM);
      expect(x >= ROOM.x && x + MENU.width <= ROOM.x + ROOM.width).toBe(true);
      expect(y >= ROOM.y && y + MENU.height <= ROOM.y + ROOM.height).toBe(true);
      const covers = (box) =>
        x < box.x + 18 && box.x < x + MENU.width && y < box.y + 18 && box.y < y + MENU.height;
      expect(boxes.filter(covers)).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
