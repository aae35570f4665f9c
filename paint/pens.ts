import type { SkPaint } from '@shopify/react-native-skia';
import { ROUND_JOIN, STROKE_STYLE, type SkiaApi } from './skia';

/** In em. Skia's own emboldening throws on a phone, so bold is a fill with a stroke over it. */
const BOLD_STROKE = 0.032;
/** Any thicker, and the strokes of a dense kanji run together. */
const MOST_STROKE = 0.06;

/** The paints of one text colour. */
export class Pens {
  readonly fill: SkPaint;
  private readonly strokes = new Map<number, SkPaint>();

  constructor(
    private readonly skia: SkiaApi,
    readonly color: string,
  ) {
    this.fill = this.paint();
  }

  stroke(width: number): SkPaint {
    let paint = this.strokes.get(width);
    if (!paint) {
      paint = this.paint();
      paint.setStyle(STROKE_STYLE);
      paint.setStrokeJoin(ROUND_JOIN);
      paint.setStrokeWidth(width);
      this.strokes.set(width, paint);
    }
    return paint;
  }

  /** The passes that draw text of a size. `weight` is its steps of boldness. */
  forText(size: number, weight: number): SkPaint[] {
    return weight > 0
      ? [this.fill, this.stroke(size * Math.min(MOST_STROKE, BOLD_STROKE * weight))]
      : [this.fill];
  }

  private paint(): SkPaint {
    const paint = this.skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(this.skia.Color(this.color));
    return paint;
  }
}
