import { LINE_KINDS } from '../notation/lineKinds';
import type { PageGeometry } from './geometry';
import type { PageLine, PagePicture, Side } from './page';
import { outward, SIDES } from './placeMarks';

/** Something beside a line, from `top` to `bottom`, that reaches `depth` out from the text. */
interface Extent {
  top: number;
  bottom: number;
  depth: number;
}

/** Things that merely touch end to end do not compete. */
const TOUCH = 0.01;

function depthAt(extents: Extent[], top: number, bottom: number): number {
  let depth = 0;
  for (const extent of extents) {
    if (extent.top < bottom - TOUCH && extent.bottom > top + TOUCH) depth = Math.max(depth, extent.depth);
  }
  return depth;
}

const sideLineExtents = (line: PageLine, side: Side): Extent[] =>
  line.sideLines
    .filter((mark) => mark.side === side)
    .map(({ top, bottom, kind, em }) => ({ top, bottom, depth: LINE_KINDS[kind].band * em }));

/** Moves the line's readings outside its side lines, and returns what then stands on each side. */
function stackReadings(line: PageLine): Record<Side, Extent[]> {
  const right = sideLineExtents(line, 'right');
  const readings = line.rubies.flatMap(({ glyphs }) => {
    if (glyphs.length === 0) return [];
    const [first, last] = [glyphs[0], glyphs[glyphs.length - 1]];
    const [top, bottom] = [first.y, last.y + last.length];
    const under = depthAt(right, top, bottom);
    for (const glyph of glyphs) glyph.x += under;
    return [{ top, bottom, depth: under + first.size }];
  });
  return { right: [...right, ...readings], left: sideLineExtents(line, 'left') };
}

/**
 * Stacks side lines, readings and dots outward from each line. Where those of two lines compete for the
 * gap between them, the dots shrink to fit.
 */
export function shareGaps(
  lines: PageLine[],
  pictures: PagePicture[],
  { bodySize, linePitch }: PageGeometry,
): void {
  const extents = lines.map(stackReadings);
  lines.forEach((line, i) => {
    for (const side of SIDES) {
      const direction = outward(side);
      const facingSide = side === 'right' ? 'left' : 'right';
      const neighbour = lines[i - direction] as PageLine | undefined;
      const facesLine = neighbour !== undefined && Math.abs(neighbour.x - line.x) < linePitch + TOUCH;
      for (const dot of line.dots) {
        if (dot.side !== side) continue;
        const [top, bottom] = [dot.y - dot.size / 2, dot.y + dot.size / 2];
        const under = depthAt(extents[i][side], top, bottom);
        let free = dot.size;
        if (facesLine) {
          // A facing dot may itself stand on a reading, so look as far as one could reach.
          const rival = neighbour.dots.find(
            (other) => other.side === facingSide && Math.abs(other.y - dot.y) < dot.size,
          );
          const reach = rival ? dot.size : 0;
          const own = depthAt(extents[i][side], top - reach, bottom + reach);
          const facing = depthAt(extents[i - direction][facingSide], top - reach, bottom + reach);
          free = (linePitch - bodySize - own - facing) / (rival ? 2 : 1);
        }
        for (const { x, y, width, height } of pictures) {
          const distance = direction * ((side === 'right' ? x : x + width) - line.x) - bodySize / 2;
          if (distance > 0 && y < bottom && y + height > top) free = Math.min(free, distance - under);
        }
        dot.size = Math.max(bodySize / 32, Math.min(dot.size, free));
        dot.x = line.x + direction * (bodySize / 2 + under + dot.size / 2);
      }
    }
  });
}
