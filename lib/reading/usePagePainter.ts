import { Skia } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import { useEffect, useMemo, useState } from 'react';
import { useLibrary } from '@/lib/library/context';
import type { Library } from '@/lib/library/library';
import type { Settings } from '@/lib/settings/schema';
import { threadPacer } from '@/lib/threadPacer';
import { PageBackground } from '@/paint/pageBackground';
import { PagePainter } from '@/paint/pagePainter';
import { PictureCache } from '@/paint/pictureCache';
import { decodeInBackground } from './pictureDecoder';
import type { ReadingFonts } from './readingFonts';
import { usePageColors } from './usePageColors';

/** A picture's key is a digest of its bytes, so the Reader and the sample page can share one decoding. */
const decoded = new LRUCache<string, PageBackground, Library['backgrounds']>({
  max: 1,
  async fetchMethod(key, _earlier, { context: backgrounds }) {
    const bytes = await backgrounds.read(key);
    const image = bytes && (await decodeInBackground(bytes));
    return image ? new PageBackground(Skia, image) : undefined;
  },
});

/** Null while it loads, and if it cannot be read: the page is then plain. */
function useBackground(key: string | null): PageBackground | null {
  const { backgrounds } = useLibrary();
  const [loaded, setLoaded] = useState(() => ({
    key,
    background: key === null ? undefined : decoded.get(key),
  }));
  useEffect(() => {
    if (key === null) return;
    let isWanted = true;
    void decoded
      .fetch(key, { context: backgrounds })
      .catch(() => undefined)
      .then((background) => isWanted && setLoaded({ key, background }));
    return () => void (isWanted = false);
  }, [key, backgrounds]);
  return (loaded.key === key && loaded.background) || null;
}

/** A painter for one work's pages, in the colours of the settings. */
export function usePagePainter(fonts: ReadingFonts | null, settings: Settings): PagePainter | null {
  const { bold, showRuby } = settings;
  const { textColor, bgColor } = usePageColors();
  const background = useBackground(settings.bgImageUri);
  const [pictures] = useState(() => new PictureCache(Skia, threadPacer(), decodeInBackground));
  const painter = useMemo(
    () =>
      fonts &&
      new PagePainter(Skia, fonts.typefaces, pictures, { textColor, bgColor, bold, showRuby }, background),
    [fonts, pictures, textColor, bgColor, bold, showRuby, background],
  );
  useEffect(() => () => pictures.dispose(), [pictures]);
  return painter;
}
