// Draws the pictures in assets/. Run it with: npx tsx scripts/drawIcons.ts
import { readFileSync, writeFileSync } from 'node:fs';
import type { SkCanvas } from '@shopify/react-native-skia';
import { DOT_KINDS } from '../engine/notation/dotKinds';
import { dataOf, ROUND_JOIN, STROKE_STYLE } from '../paint/skia';
import { BUILT_IN_FONT, startHeadless } from './pages/headless';

const DAY = { paper: '#F7F3EA', ink: '#1A1918', accent: '#C8402A' };
const ON_DARK = { ink: '#EFEAE0', accent: '#F0735A' };

interface Icon {
  pixels: number;
  /** The motif's height, as a share of the picture's. */
  fill: number;
  /** Transparent when absent. */
  paper?: string;
  ink: string;
  accent: string;
}

/** Android may crop an adaptive icon to a circle of 61% of its side. */
const ADAPTIVE = { pixels: 1024, fill: 0.46 };
const ICONS: Record<string, Icon> = {
  icon: { pixels: 1024, fill: 0.72, ...DAY },
  'adaptive-icon': { ...ADAPTIVE, ink: DAY.ink, accent: DAY.accent },
  'monochrome-icon': { ...ADAPTIVE, ink: DAY.ink, accent: DAY.ink },
  splash: { pixels: 1024, fill: 0.56, ink: DAY.ink, accent: DAY.accent },
  'splash-dark': { pixels: 1024, fill: 0.56, ...ON_DARK },
  favicon: { pixels: 96, fill: 0.9, ...DAY },
};

/** "Vertical writing", set in cells of 100 round the origin. */
const WORD = ['縦', '書'];

async function main(): Promise<void> {
  const { skia } = await startHeadless();
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(dataOf(skia, readFileSync(BUILT_IN_FONT)))!;
  const font = skia.Font(typeface, 98);
  const sesame = skia.Path.MakeFromSVGString(DOT_KINDS.sesame.shape)!;

  function pen(color: string, strokeWidth?: number) {
    const paint = skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(skia.Color(color));
    if (strokeWidth) {
      paint.setStyle(STROKE_STYLE);
      paint.setStrokeJoin(ROUND_JOIN);
      paint.setStrokeWidth(strokeWidth);
    }
    return paint;
  }

  function drawCell(canvas: SkCanvas, character: string, top: number, { ink, accent }: Icon): void {
    // The stroke thickens the hairlines, which would vanish on a home screen.
    for (const paint of [pen(ink), pen(ink, 2)]) canvas.drawText(character, -63, top + 87, paint, font);
    canvas.save();
    canvas.translate(54, top + 50);
    canvas.scale(0.4, 0.4);
    canvas.drawPath(sesame, pen(accent));
    canvas.restore();
  }

  for (const [name, icon] of Object.entries(ICONS)) {
    const surface = skia.Surface.Make(icon.pixels, icon.pixels)!;
    const canvas = surface.getCanvas();
    const scale = (icon.pixels * icon.fill) / (WORD.length * 100);
    canvas.clear(skia.Color(icon.paper ?? 'transparent'));
    canvas.translate(icon.pixels / 2, icon.pixels / 2);
    canvas.scale(scale, scale);
    WORD.forEach((character, index) => drawCell(canvas, character, (index - WORD.length / 2) * 100, icon));
    writeFileSync(`assets/${name}.png`, surface.makeImageSnapshot().encodeToBytes());
  }
}

void main();
