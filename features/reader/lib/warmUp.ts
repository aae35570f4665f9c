import { Skia } from '@shopify/react-native-skia';
import { firstPageOf } from '@/engine/book/firstPageOf';
import { pageGeometry } from '@/engine/layout/geometry';
import { loadFonts } from '@/lib/reading/readingFonts';
import { currentSettings } from '@/lib/settings/store';
import { threadPacer } from '@/lib/threadPacer';
import { PagePainter } from '@/paint/pagePainter';
import { PictureCache } from '@/paint/pictureCache';
// The router would load the Reader's code only at the first tap on a book.
import '../views/ReadingView';

const DELAY_MS = 100;
const AREA = { x: 0, y: 0, width: 390, height: 844 };
const KANA = String.fromCharCode(...Array.from({ length: 83 }, (_, i) => 0x3041 + i));
/** The characters that nearly every page has. */
const SPECIMEN = `「${KANA}」、『ァィェッャュョー』（……！？）――\n｜雨《${KANA.slice(0, 40)}》｜雪《${KANA.slice(40)}》だ［＃「だ」に傍点］。`;

async function warmUp(): Promise<void> {
  const settings = currentSettings();
  const { typefaces } = await loadFonts(settings.fontId);
  const page = await firstPageOf(SPECIMEN, pageGeometry(AREA, settings), typefaces.measure, settings.autoTcy);
  const painter = new PagePainter(Skia, typefaces, new PictureCache(Skia, threadPacer()), settings);
  const surface = Skia.Surface.Make(AREA.width, AREA.height)!;
  painter.paint(surface.getCanvas(), page, AREA.width, AREA.height);
  surface.dispose();
}

/**
 * Loads the reading font and shapes its commonest glyphs while the Library is on screen, so that a book opens
 * at once. A failure is left for the Reader to meet and show. Returns a function that calls it off.
 */
export function warmUpSoon(): () => void {
  const timer = setTimeout(() => warmUp().catch(() => undefined), DELAY_MS);
  return () => clearTimeout(timer);
}
