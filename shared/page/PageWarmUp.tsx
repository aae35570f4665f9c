import { Skia } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { firstPageOf } from '@/engine/book/firstPageOf';
import { pageGeometry } from '@/engine/layout/geometry';
import type { Library } from '@/lib/library/library';
import { afterDrawing } from '@/lib/reading/afterDrawing';
import { loadFonts } from '@/lib/reading/readingFonts';
import { useLibrary } from '@/lib/library/context';
import { threadPacer } from '@/lib/threadPacer';
import { PagePainter } from '@/paint/pagePainter';
import { PictureCache } from '@/paint/pictureCache';
import { rehearsePage } from './PageCanvas';

const KANA = String.fromCharCode(...Array.from({ length: 83 }, (_, i) => 0x3041 + i));
const KANJI = '一人二三十日大中出見来行言思私自分時事何気手生年上下子女方前間心今知者物顔家目声云様彼';
/** The characters that nearly every page has, in the body and in readings. */
const SPECIMEN = `［＃中見出し］一［＃中見出し終わり］\n「${KANA}」、『ァィェッャュョー』（……！？）――${KANJI}｜雨《${KANA.slice(0, 40)}》｜雪《${KANA.slice(40)}》だ［＃「だ」に傍点］。`;

async function warmUp(library: Library): Promise<void> {
  await afterDrawing();
  const settings = library.settings.get();
  const { typefaces } = await loadFonts(settings.fontId, library.fonts);
  const { width, height } = Dimensions.get('window');
  const geometry = pageGeometry({ x: 0, y: 0, width, height }, settings);
  const page = await firstPageOf(SPECIMEN, geometry, typefaces.measure, settings.autoTcy);
  const painter = new PagePainter(Skia, typefaces, new PictureCache(Skia, threadPacer()), settings);
  rehearsePage({ painter, page, width, height });
}

/**
 * Draws nothing. Once the first screen is up, it loads the reading font and paints one unseen page, so that the
 * first book finds the commonest glyphs ready.
 */
export function PageWarmUp() {
  const library = useLibrary();
  // A failure is left to the Reader, which meets it too and can show it.
  useEffect(() => void warmUp(library).catch(() => undefined), [library]);
  return null;
}
