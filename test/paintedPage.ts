import { Pacer } from '../engine/pacing';
import { DEFAULT_SETTINGS } from '../lib/settings/schema';
import { PagePainter } from '../paint/pagePainter';
import { PictureCache } from '../paint/pictureCache';
import { preparePage } from '../scripts/pages/headless';

export const LIGHT = { textColor: '#000000', bgColor: '#FFFFFF' };
export const DARK = { textColor: '#FFFFFF', bgColor: '#000000' };
const SCALE = 3;
// Jest's sandbox makes each look-up of a global slow, and this one runs for every pixel.
const { abs } = Math;

/** Paints with real Skia. `ink` gives how far a pixel is from the paper, 0 to 1. */
export async function paintedPage({ skia, typefaces }, page, area, changes = {}, background = null) {
  const settings = { ...DEFAULT_SETTINGS, ...LIGHT, ...changes };
  const painter = new PagePainter(skia, typefaces, new PictureCache(skia, new Pacer()), settings, background);
  await preparePage(painter, page);
  const [width, height] = [Math.ceil(area.width * SCALE), Math.ceil(area.height * SCALE)];
  const surface = skia.Surface.Make(width, height);
  surface.getCanvas().scale(SCALE, SCALE);
  painter.paint(surface.getCanvas(), page, area.width, area.height);
  const image = surface.makeImageSnapshot();
  const pixels = image.readPixels();
  [image, surface].forEach((resource) => resource.dispose());

  const paper = parseInt(settings.bgColor.slice(1, 3), 16);
  const ink = new Float32Array(width * height).map((_, i) => abs(pixels[4 * i] - paper) / 255);
  const indexAt = (x, y) => Math.floor(y * SCALE) * width + Math.floor(x * SCALE);
  return {
    ink,
    inkAt: (x, y) => ink[indexAt(x, y)],
    colorAt: (x, y) => [...pixels.subarray(4 * indexAt(x, y), 4 * indexAt(x, y) + 3)],
    /** The box round all the ink, in dp. */
    bounds() {
      const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
      ink.forEach((amount, i) => {
        if (amount < 0.2) return;
        const [x, y] = [(i % width) / SCALE, Math.floor(i / width) / SCALE];
        box.left = Math.min(box.left, x);
        box.top = Math.min(box.top, y);
        box.right = Math.max(box.right, x + 1 / SCALE);
        box.bottom = Math.max(box.bottom, y + 1 / SCALE);
      });
      return box;
    },
  };
}

/** The page with only some kinds of thing left on its lines. */
export function withOnly(page, ...kept) {
  const none = {
    glyphs: [],
    kanbun: [],
    rubies: [],
    asides: [],
    dots: [],
    sideLines: [],
    boxes: [],
    strikes: [],
    divider: null,
  };
  const lines = page.lines.map((line) => ({
    ...line,
    ...none,
    ...Object.fromEntries(kept.map((key) => [key, line[key]])),
  }));
  return { ...page, lines };
}

export const totalInk = ({ ink }) => ink.reduce((sum, amount) => sum + amount, 0);
export const difference = (a, b) => a.ink.reduce((sum, amount, i) => sum + abs(amount - b.ink[i]), 0);
