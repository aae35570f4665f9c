import type { Side } from '../notation/content';
import type { SourceRanges } from '../notation/offsetPairs';
import type { Section } from '../notation/section';
import { endOf, openWarichu, startOf, type Cell } from './cells';
import type { PageGeometry } from './geometry';
import { justify } from './justify';
import type { LineRuler } from './lineRuler';
import { CELL } from './metrics';
import type { TextRange } from './page';
import type { Ruler } from './ruler';
import { runsOf, type Run } from './runs';

/** A stretch down the page, in dp. */
export interface Span {
  top: number;
  bottom: number;
}

/** What may stand beside a line, from the text outward. */
export const GAP_LAYERS = ['box', 'sideLine', 'ruby', 'dot', 'frame'] as const;
export type GapLayer = (typeof GAP_LAYERS)[number];

/** A request for room beside a line. `shareGaps` answers it once all of a page's requests are known. */
export interface Claim extends Span {
  layer: GapLayer;
  side: Side;
  /** How far across the gap it reaches at full size, in dp. */
  depth: number;
  /** Takes the x of its inner edge, and the share of its full size that there is room for. */
  settle(edge: number, share: number): void;
}

/** The side on which a cell's marks stand. A row of warichu has only its outer side free. */
export const freeSide = (cell: Cell, named: Side): Side => cell.row ?? named;

/** A justified line at its place on a page, from which its glyphs and marks are positioned. */
export class SetLine {
  readonly ruler: Ruler;
  readonly section: Section;
  readonly geometry: PageGeometry;
  /** In reading order. */
  readonly cells: Cell[];
  /** Where its text begins and ends, and where a full line would end, in ticks. */
  readonly top: number;
  readonly bottom: number;
  readonly limit: number;
  readonly continues: boolean;
  readonly dpPerTick: number;
  readonly claims: Claim[] = [];
  private readonly sources: SourceRanges;

  constructor(
    ruler: LineRuler,
    /** Its first unit, and that of the row after it. */
    readonly start: number,
    readonly next: number,
    /** Its middle. */
    readonly x: number,
    private readonly partStart: number,
  ) {
    const cells = justify(ruler, start, next);
    this.ruler = ruler;
    this.section = ruler.section;
    this.geometry = ruler.metrics.geometry;
    this.cells = cells.flatMap((cell) => openWarichu(ruler, cell));
    this.top = cells.length > 0 ? startOf(cells[0]) : 0;
    this.bottom = cells.length > 0 ? endOf(cells[cells.length - 1]) : 0;
    this.limit = ruler.indent + ruler.room;
    // Raised text that did not fit after the rest is a line of its own, not a wrapped one.
    this.continues = ruler.continues && start !== ruler.format.raiseFrom;
    this.sources = this.section.sourceRanges(start, next);
    this.dpPerTick = this.geometry.cellPitch / CELL;
  }

  /** How far down anything may reach, in ticks: to the end of a hanging stop's ink. */
  get foot(): number {
    return this.limit + CELL / 2;
  }

  yOf(ticks: number): number {
    return this.geometry.textBox.y + ticks * this.dpPerTick;
  }

  /** The positions of the source that the units from `from` to `to` stand for. They may run on past the line. */
  rangeOf(from: number, to: number): TextRange {
    const { sources, start, partStart } = this;
    const end = sources.ends[to - 1 - start] ?? this.section.sourceRanges(to - 1, to).ends[0];
    return { start: partStart + sources.starts[from - start], end: partStart + end };
  }

  /** The runs of cells that carry the same mark, divided where the mark has to change sides. */
  markedRuns<Mark>(side: Side, markOf: (cell: Cell) => Mark | null): Run<Cell, Mark>[] {
    return runsOf(this.cells, markOf, (before, after) => freeSide(before, side) !== freeSide(after, side));
  }
}
