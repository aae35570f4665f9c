import { Skia } from '@shopify/react-native-skia';
import { Dimensions } from 'react-native';
import { firstPageOf } from '@/engine/book/firstPageOf';
import { pageGeometry } from '@/engine/layout/geometry';
import { loadFonts } from '@/lib/reading/readingFonts';
import { currentSettings } from '@/lib/settings/store';
import { threadPacer } from '@/lib/threadPacer';
import { PagePainter } from '@/paint/pagePainter';
import { PictureCache } from '@/paint/pictureCache';
import { rehearsePage } from '@/shared/page/PageCanvas';
// The router would load the Reader's code only at the first tap on a book.
import '../views/ReadingView';

const DELAY_MS = 100;
const KANA = String.fromCharCode(...Array.from({ length: 83 }, (_, i) => 0x3041 + i));
const KANJI = '一人二三十日大中出見来行言思私自分時事何気手生年上下子女方前間心今知者物顔家目声云様彼';
/** The characters that nearly every page has, in the body and in readings. */
const SPECIMEN = `［＃中見出し］一［＃中見出し終わり］\n「${KANA}」、『ァィェッャュョー』（……！？）――${KANJI}｜雨《${KANA.slice(0, 40)}》｜雪《${KANA.slice(40)}》だ［＃「だ」に傍点］。`;

async function warmUp(): Promise<void> {
  const settings = currentSettings();
  const { typefaces } = await loadFonts(settings.fontId);
  const { width, height } = Dimensions.get('window');
  const geometry = pageGeometry({ x: 0, y: 0, width, height }, settings);
  const page = await firstPageOf(SPECIMEN, geometry, typefaces.measure, settings.autoTcy);
  const painter = new PagePainter(Skia, typefaces, new PictureCache(Skia, threadPacer()), settings);
  rehearsePage({ painter, page, width, height });
}

/**
 * Loads the reading font and shapes its commonest glyphs while the Library is on screen, so that a book opens
 * at once. A failure is left for the Reader to meet and show. Returns a function that calls it off.
 */
export function warmUpSoon(): () => void {
  const timer = setTimeout(() => warmUp().catch(() => undefined), DELAY_MS);
  return () => clearTimeout(timer);
}
