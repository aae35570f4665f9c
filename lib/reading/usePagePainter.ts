import { Skia } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { readBackgroundBytes } from '@/lib/settings/background';
import type { Settings } from '@/lib/settings/schema';
import { usePageColors } from '@/lib/settings/usePageColors';
import { threadPacer } from '@/lib/threadPacer';
import { decodePicture } from '@/paint/images';
import { PageBackground } from '@/paint/pageBackground';
import { PagePainter } from '@/paint/pagePainter';
import { PictureCache } from '@/paint/pictureCache';
import type { ReadingFonts } from './readingFonts';

let lastBackground: { key: string; image: PageBackground | null } | null = null;

function useBackground(key: string | null): PageBackground | null {
  const [background, setBackground] = useState(lastBackground);
  const isLoaded = background?.key === key;
  useEffect(() => {
    if (key === null || isLoaded) return;
    let isWanted = true;
    void readBackgroundBytes(key).then((bytes) => {
      const image = bytes && decodePicture(Skia, bytes);
      if (isWanted) setBackground((lastBackground = { key, image: image && new PageBackground(Skia, image) }));
    });
    return () => void (isWanted = false);
  }, [key, isLoaded]);
  return isLoaded ? background.image : null;
}

/** A painter for one work's pages, in the colours of the settings. */
export function usePagePainter(fonts: ReadingFonts | null, settings: Settings): PagePainter | null {
  const { bold, showRuby } = settings;
  const { textColor, bgColor } = usePageColors(settings);
  const background = useBackground(settings.bgImageUri);
  const [pictures] = useState(() => new PictureCache(Skia, threadPacer()));
  const painter = useMemo(
    () =>
      fonts &&
      new PagePainter(Skia, fonts.typefaces, pictures, { textColor, bgColor, bold, showRuby }, background),
    [fonts, pictures, textColor, bgColor, bold, showRuby, background],
  );
  useEffect(() => () => pictures.dispose(), [pictures]);
  return painter;
}
