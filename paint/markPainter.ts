import type { SkCanvas, SkPath } from '@shopify/react-native-skia';
import type { PageBox, PageDot, PageRule, PageSideLine } from '../engine/layout/page';
import { DOT_BOX_SIDE, DOT_KINDS, type DotKind } from '../engine/notation/dotKinds';
import type { LineKind } from '../engine/notation/lineKinds';
import type { Pens } from './pens';
import { EVEN_ODD, type SkiaApi } from './skia';

/** In em. */
const LINE_WIDTH = 1 / 16;
const THIN_LINE_WIDTH = 1 / 22;
const LINE_END_GAP = 0.04;

/** Divides a line into whole repeats about `period` long, so that its pattern ends as it begins. */
function repeats(top: number, bottom: number, period: number): { starts: number[]; step: number } {
  const count = Math.max(1, Math.round((bottom - top) / period));
  const step = (bottom - top) / count;
  return { starts: Array.from({ length: count }, (_, i) => top + i * step), step };
}

/** Draws emphasis dots, side lines, rules and boxes as vector shapes, the same in every font. */
export class MarkPainter {
  private readonly dotPaths = new Map<DotKind, SkPath>();

  constructor(
    private readonly skia: SkiaApi,
    private readonly pens: Pens,
  ) {}

  paintDot(canvas: SkCanvas, { kind, x, y, size }: PageDot): void {
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(size / DOT_BOX_SIDE, size / DOT_BOX_SIDE);
    canvas.drawPath(this.dotPath(kind), this.pens.fill);
    canvas.restore();
  }

  paintSideLine(canvas: SkCanvas, line: PageSideLine): void {
    const { x, em } = line;
    const [top, bottom] = [line.top + LINE_END_GAP * em, line.bottom - LINE_END_GAP * em];
    const [pen, thinPen] = [this.pens.stroke(LINE_WIDTH * em), this.pens.stroke(THIN_LINE_WIDTH * em)];
    const painters: Record<LineKind, () => void> = {
      single: () => canvas.drawLine(x, top, x, bottom, pen),
      double: () =>
        [x - em * 0.06, x + em * 0.06].forEach((at) => canvas.drawLine(at, top, at, bottom, thinPen)),
      chain: () => {
        const { starts, step } = repeats(top, bottom, em / 5);
        for (const y of starts) canvas.drawCircle(x, y + step / 2, em * 0.048, this.pens.fill);
      },
      dashed: () => {
        const { starts, step } = repeats(top, bottom, em / 2);
        for (const y of starts) canvas.drawLine(x, y + step * 0.15, x, y + step * 0.85, pen);
      },
      wavy: () => {
        const { starts, step } = repeats(top, bottom, em / 4);
        const builder = this.skia.PathBuilder.Make().moveTo(x, top);
        starts.forEach((y, i) => builder.quadTo(x + (i % 2 ? -0.14 : 0.14) * em, y + step / 2, x, y + step));
        const path = builder.detach();
        canvas.drawPath(path, thinPen);
        path.dispose();
        builder.dispose();
      },
    };
    painters[line.kind]();
  }

  paintRule(canvas: SkCanvas, { x, top, bottom, thickness }: PageRule): void {
    canvas.drawRect({ x: x - thickness / 2, y: top, width: thickness, height: bottom - top }, this.pens.fill);
  }

  paintBox(canvas: SkCanvas, { left, top, right, bottom, isDrawn, thickness }: PageBox): void {
    const down = { y: top, width: thickness, height: bottom - top };
    const across = { x: left, width: right - left, height: thickness };
    if (isDrawn.left) canvas.drawRect({ ...down, x: left }, this.pens.fill);
    if (isDrawn.right) canvas.drawRect({ ...down, x: right - thickness }, this.pens.fill);
    if (isDrawn.top) canvas.drawRect({ ...across, y: top }, this.pens.fill);
    if (isDrawn.bottom) canvas.drawRect({ ...across, y: bottom - thickness }, this.pens.fill);
  }

  private dotPath(kind: DotKind): SkPath {
    let path = this.dotPaths.get(kind);
    if (!path) {
      const outline = this.skia.Path.MakeFromSVGString(DOT_KINDS[kind].shape)!;
      path = this.skia.PathBuilder.Make().addPath(outline).setFillType(EVEN_ODD).detach();
      this.dotPaths.set(kind, path);
    }
    return path;
  }
}
