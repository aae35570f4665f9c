import { Skia } from '@shopify/react-native-skia';
import { firstPageOf } from '@/engine/book/firstPageOf';
import { pageGeometry } from '@/engine/layout/geometry';
import { currentSettings } from '@/lib/settings/store';
import { threadPacer } from '@/lib/threadPacer';
import { PagePainter } from '@/paint/pagePainter';
import { PictureCache } from '@/paint/pictureCache';
import { loadFonts } from './readingFonts';

const SIDE = 200;
const SPECIMEN = '［＃中見出し］一［＃中見出し終わり］\n「雨《あめ》だ、きっと。」と言う［＃「言う」に傍点］';

/** Loads the reading font and sets a line in it while the Library is on screen, so that a book opens at once. */
export async function warmUpReading(): Promise<void> {
  const settings = currentSettings();
  const { typefaces } = await loadFonts(settings.fontId);
  const geometry = pageGeometry({ x: 0, y: 0, width: SIDE, height: SIDE }, settings);
  const page = await firstPageOf(SPECIMEN, geometry, typefaces.measure, settings.autoTcy);
  const painter = new PagePainter(Skia, typefaces, new PictureCache(Skia, threadPacer()), settings);
  const surface = Skia.Surface.Make(SIDE, SIDE)!;
  painter.paint(surface.getCanvas(), page, SIDE, SIDE);
  painter.dispose();
  surface.dispose();
}
