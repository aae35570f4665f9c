import type { Side } from '../notation/content';
import { endOf, shiftOf, startOf } from './cells';
import type { PageGeometry, Region } from './geometry';
import { outward } from './page';
import { runsOf } from './runs';
import { GAP_LAYERS, type Claim, type GapLayer, type SetLine, type Span } from './setLine';

/**
 * In em. `least` is the width that inner layers must leave for this one. `clearance` is its distance from
 * anything of the next line.
 */
const NEEDS: Record<GapLayer, { least: number; clearance: number }> = {
  box: { least: 1 / 12, clearance: 1 / 12 },
  sideLine: { least: 1 / 10, clearance: 1 / 12 },
  ruby: { least: 1 / 4, clearance: 1 / 8 },
  dot: { least: 1 / 6, clearance: 1 / 6 },
  frame: { least: 1 / 10, clearance: 1 / 12 },
};
/** However crowded a gap is, a layer gets this share of what is free in it. */
const LEAST_SHARE = 1 / 3;
/** Things that merely touch end to end do not compete. */
const TOUCH = 0.01;

/** Something already beside a line, and the x of its outer edge. */
interface Taken extends Span {
  edge: number;
  clearance: number;
}

const overlap = (a: Span, b: Span): boolean => a.top < b.bottom - TOUCH && b.top < a.bottom - TOUCH;

/** One side of a line, and all that stands on it so far. */
class Flank {
  private readonly taken: Taken[];
  readonly direction: number;
  /** The edge of text of the body size. */
  readonly bodyEdge: number;

  constructor(line: SetLine, side: Side) {
    const { bodySize } = line.geometry;
    const direction = (this.direction = outward(side));
    this.bodyEdge = line.x + (direction * bodySize) / 2;
    const reaches = runsOf(line.cells, (cell) =>
      cell.row ? direction / 2 : shiftOf(cell) + (direction * cell.scale) / 2,
    );
    this.taken = reaches.map(({ value, first, items }) => ({
      top: line.yOf(startOf(first)),
      bottom: line.yOf(Math.max(...items.map(endOf))),
      edge: line.x + value * bodySize,
      clearance: 0,
    }));
  }

  take(taken: Taken): void {
    this.taken.push(taken);
  }

  /** The outermost edge along a span, on which the next layer stands. */
  edgeAlong(span: Span): number {
    const { direction } = this;
    const edges = this.taken.filter((taken) => overlap(taken, span)).map(({ edge }) => direction * edge);
    return edges.length > 0 ? direction * Math.max(...edges) : this.bodyEdge;
  }

  /** How near the facing line's marks may come along a span, if they themselves ask for `clearance`. */
  borderAlong(span: Span, clearance: number): number {
    const { direction } = this;
    const borders = this.taken
      .filter((taken) => overlap(taken, span))
      .map((taken) => direction * taken.edge + Math.max(clearance, taken.clearance));
    return direction * Math.max(direction * this.bodyEdge + clearance, ...borders);
  }
}

/** The room from a flank's `edge` to the nearest picture, or else to the edge of the page. */
function roomToWall(flank: Flank, edge: number, span: Span, pictures: Region[], area: Region): number {
  const isRight = flank.direction > 0;
  const walls = pictures
    .filter(({ y, height }) => overlap({ top: y, bottom: y + height }, span))
    .map(({ x, width }) => (isRight ? x : x + width))
    .filter((wall) => flank.direction * (wall - flank.bodyEdge) > 0);
  walls.push(isRight ? area.x + area.width : area.x);
  return Math.min(...walls.map((wall) => flank.direction * (wall - edge)));
}

/** The depth to leave for some claims: the least that each layer needs, once on each side that has it. */
function reserveFor(claims: Claim[], bodySize: number): number {
  const needs = new Map<string, number>();
  for (const { side, layer } of claims) needs.set(side + layer, NEEDS[layer].least * bodySize);
  return [...needs.values()].reduce((sum, need) => sum + need, 0);
}

/** Settles the claims on the gap between two lines. At an edge of the page one of the two is missing. */
function shareGap(
  lines: Partial<Record<Side, SetLine>>,
  pictures: Region[],
  { bodySize, area }: PageGeometry,
): void {
  const claimsOn = (side: Side): Claim[] => lines[side]?.claims.filter((claim) => claim.side === side) ?? [];
  const claims = [...claimsOn('right'), ...claimsOn('left')];
  if (claims.length === 0) return;
  claims.sort((a, b) => GAP_LAYERS.indexOf(a.layer) - GAP_LAYERS.indexOf(b.layer));
  const right = lines.right && new Flank(lines.right, 'right');
  const left = lines.left && new Flank(lines.left, 'left');
  const usable = (free: number, later: Claim[]): number =>
    Math.max(free - reserveFor(later, bodySize), free * LEAST_SHARE);

  claims.forEach((claim, i) => {
    const [own, facing] = claim.side === 'right' ? [right!, left] : [left!, right];
    // What will stand on this claim may reach past its ends, and needs room there too.
    const waiting = claims.slice(i + 1);
    const touched = [claim, ...waiting.filter((other) => overlap(other, claim))];
    const span = {
      top: Math.min(...touched.map(({ top }) => top)),
      bottom: Math.max(...touched.map(({ bottom }) => bottom)),
    };
    const near = waiting.filter((other) => overlap(other, span));
    const outer = near.filter(
      (other) => other.layer !== claim.layer || (other.side === claim.side && overlap(other, claim)),
    );
    const rivals = near.filter(({ layer, side }) => layer === claim.layer && side !== claim.side);

    const edge = own.edgeAlong(claim);
    const above = outer.filter(({ side }) => side === claim.side);
    let share = Math.min(1, usable(roomToWall(own, edge, span, pictures, area), above) / claim.depth);
    if (facing) {
      const clearance = Math.max(...[claim, ...near].map(({ layer }) => NEEDS[layer].clearance)) * bodySize;
      const room = usable(own.direction * (facing.borderAlong(span, clearance) - edge), outer);
      const rivalDepth = Math.max(0, ...rivals.map(({ depth }) => depth));
      share = Math.min(share, Math.max(0, room / 2, room - rivalDepth) / claim.depth);
    }
    claim.settle(edge, share);
    const { top, bottom, depth, layer } = claim;
    const clearance = NEEDS[layer].clearance * bodySize;
    own.take({ top, bottom, edge: edge + own.direction * depth * share, clearance });
  });
}

/**
 * Stacks what stands beside each line outward from its text. The line pitch never changes, so where a gap
 * cannot hold it all, the outer layers shrink first and then the inner ones.
 */
export function shareGaps(lines: SetLine[], pictures: Region[], geometry: PageGeometry): void {
  for (let i = 0; i <= lines.length; i++)
    shareGap({ left: lines[i - 1], right: lines[i] }, pictures, geometry);
}
