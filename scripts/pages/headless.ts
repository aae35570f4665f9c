import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Page } from '../../engine/layout/page';
import { Face } from '../../paint/face';
import type { PagePainter } from '../../paint/pagePainter';
import type { SkiaApi } from '../../paint/skia';
import { Typefaces } from '../../paint/typefaces';

const load = createRequire(join(process.cwd(), 'package.json'));

export const BUILT_IN_FONT = load.resolve(
  '@expo-google-fonts/noto-serif-jp/400Regular/NotoSerifJP_400Regular.ttf',
);
export const EMOJI_FONT = load.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf');
export const SPARE_FONT = load.resolve(
  '@expo-google-fonts/biz-udmincho/400Regular/BIZUDMincho_400Regular.ttf',
);

export interface Headless {
  skia: SkiaApi;
  typefaces: Typefaces;
}

/** The app's Skia and fonts under Node, through CanvasKit. */
export async function startHeadless(): Promise<Headless> {
  const canvasKit = await load('canvaskit-wasm/bin/full/canvaskit')();
  const skia: SkiaApi = load('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(canvasKit);
  const face = (path: string): Face => new Face(skia, readFileSync(path));
  const fallbacks = { spare: async () => face(SPARE_FONT), emoji: async () => face(EMOJI_FONT) };
  return { skia, typefaces: new Typefaces(face(BUILT_IN_FONT), null, fallbacks) };
}

export async function preparePage(painter: PagePainter, page: Page): Promise<void> {
  for (let loading; (loading = painter.prepare(page));) await loading;
}

export function paintPng(
  skia: SkiaApi,
  painter: PagePainter,
  page: Page,
  { width, height }: { width: number; height: number },
  scale: number,
): Uint8Array {
  const surface = skia.Surface.Make(Math.ceil(width * scale), Math.ceil(height * scale))!;
  surface.getCanvas().scale(scale, scale);
  painter.paint(surface.getCanvas(), page, width, height);
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return png;
}
