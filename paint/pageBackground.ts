import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { contrastRatio, luminance, READABLE_CONTRAST } from './contrast';
import { paintImage } from './images';
import type { SkiaApi } from './skia';

interface Colors {
  textColor: string;
  bgColor: string;
}

/** Red, green and blue, from 0 to 255. */
type Channels = number[];

/** Skia's blend modes that keep the lower and the higher of two channels, and the colour that each starts from. */
const EXTREMES = { darkest: { blendMode: 16, start: 'white' }, lightest: { blendMode: 17, start: 'black' } };
const TILE = 96;
/** Skia's numbers for bytes in the order red, green, blue, alpha, not premultiplied. */
const TILE_BYTES = { width: TILE, height: TILE, colorType: 4, alphaType: 3 };
const VEIL_STEPS = 51;
/** Covers the rounding of each channel to a byte. */
const CONTRAST_MARGIN = 0.1;

const hexOf = (channels: Channels): string =>
  `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;

/**
 * The lowest or highest value of each channel in a picture. Skia folds the picture onto one tile, which is quicker
 * than reading every pixel and, unlike shrinking, loses no thin line.
 */
function extremeOf(skia: SkiaApi, image: SkImage, which: keyof typeof EXTREMES): Channels {
  const surface = skia.Surface.Make(TILE, TILE)!;
  const canvas = surface.getCanvas();
  const paint = skia.Paint();
  paint.setBlendMode(EXTREMES[which].blendMode);
  canvas.clear(skia.Color(EXTREMES[which].start));
  for (let y = 0; y < image.height(); y += TILE) {
    for (let x = 0; x < image.width(); x += TILE) canvas.drawImage(image, -x, -y, paint);
  }
  const tile = surface.makeImageSnapshot();
  const bytes = tile.readPixels(0, 0, TILE_BYTES)!;
  for (const resource of [tile, paint, surface]) resource.dispose();

  const further = which === 'darkest' ? Math.min : Math.max;
  return [0, 1, 2].map((channel) => {
    let extreme = bytes[channel];
    for (let at = channel; at < bytes.length; at += 4) extreme = further(extreme, bytes[at]);
    return extreme;
  });
}

/** A picture behind the text, veiled in the page's colour no more than the text needs to stay readable. */
export class PageBackground {
  private readonly extremes: Partial<Record<keyof typeof EXTREMES, Channels>> = {};

  constructor(
    private readonly skia: SkiaApi,
    private readonly image: SkImage,
  ) {}

  /** Fills the page, cropping the picture round its centre. */
  paint(canvas: SkCanvas, width: number, height: number, colors: Colors): void {
    const { skia, image } = this;
    const scale = Math.max(width / image.width(), height / image.height());
    const cover = { width: image.width() * scale, height: image.height() * scale };
    paintImage(skia, canvas, image, {
      x: (width - cover.width) / 2,
      y: (height - cover.height) / 2,
      ...cover,
    });
    const veil = skia.Color(colors.bgColor).slice();
    veil[3] = this.veilOpacity(colors);
    canvas.drawColor(veil);
  }

  /** Colours that are hard to read even on a plain page hide the picture altogether. */
  private veilOpacity({ textColor, bgColor }: Colors): number {
    const isLighterThanText = (color: string) => luminance(color) > luminance(textColor);
    const which = isLighterThanText(bgColor) ? 'darkest' : 'lightest';
    const worst = (this.extremes[which] ??= extremeOf(this.skia, this.image, which));
    const page = this.skia.Color(bgColor);
    for (let step = 0; step < VEIL_STEPS; step++) {
      const opacity = step / VEIL_STEPS;
      const veiled = hexOf(worst.map((channel, i) => channel + (255 * page[i] - channel) * opacity));
      const standsOut = contrastRatio(textColor, veiled) >= READABLE_CONTRAST + CONTRAST_MARGIN;
      if (standsOut && isLighterThanText(veiled) === isLighterThanText(bgColor)) return opacity;
    }
    return 1;
  }
}
