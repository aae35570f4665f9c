import { useEffect, useState } from 'react';
import { notify } from '@/lib/notices';
import { loadedFonts, loadFonts, type ReadingFonts } from './readingFonts';

/** The fonts last loaded, so that a page stays on screen while another font loads. Throws if none can be. */
export function useReadingFonts(fontId: string): ReadingFonts | null {
  const [fonts, setFonts] = useState(() => loadedFonts(fontId));
  useEffect(() => {
    let isWanted = true;
    const rethrow = (error: unknown) => () => {
      throw error;
    };
    loadFonts(fontId).then(
      (loaded) => {
        if (!isWanted) return;
        if (loaded.fontKey !== fontId) notify({ key: 'fontFailed' });
        setFonts(loaded);
      },
      (error) => isWanted && setFonts(rethrow(error)),
    );
    return () => void (isWanted = false);
  }, [fontId]);
  return fonts;
}
