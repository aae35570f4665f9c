import { useEffect, useState } from 'react';
import { useLibrary } from '@/lib/library/context';
import { loadedFonts, loadFonts, type ReadingFonts } from './readingFonts';

/** The fonts last loaded, so that a page stays on screen while another font loads. Throws if none can be. */
export function useReadingFonts(fontId: string): ReadingFonts | null {
  const library = useLibrary();
  const [fonts, setFonts] = useState(() => loadedFonts(fontId));
  useEffect(() => {
    let isWanted = true;
    const rethrow = (error: unknown) => () => {
      throw error;
    };
    loadFonts(fontId, library.fonts).then(
      (loaded) => {
        if (!isWanted) return;
        if (loaded.fontKey !== fontId) library.notices.show({ key: 'note.fontFailed' });
        setFonts(loaded);
      },
      (error) => isWanted && setFonts(rethrow(error)),
    );
    return () => void (isWanted = false);
  }, [fontId, library]);
  return fonts;
}
