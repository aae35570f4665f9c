import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { firstPageOf } from '@/engine/book/firstPageOf';
import { pageGeometry } from '@/engine/layout/geometry';
import type { Page } from '@/engine/layout/page';
import { usePagePainter } from '@/lib/reading/usePagePainter';
import { useReadingFonts } from '@/lib/reading/useReadingFonts';
import type { Settings } from '@/lib/settings/schema';
import { usePageColors } from '@/lib/reading/usePageColors';
import { PageCanvas } from './PageCanvas';

interface Props {
  settings: Settings;
  /** Annotated text, of which the first page is shown. */
  text: string;
  height: number;
}

/** A sample set and painted by the code that sets and paints a book. It fills its parent's width. */
export function PagePreview({ settings, text, height }: Props) {
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState<Page | null>(null);
  const fonts = useReadingFonts(settings.fontId);
  const { bgColor } = usePageColors();
  const painter = usePagePainter(fonts, settings);

  useEffect(() => {
    if (!fonts || width === 0) return;
    let isWanted = true;
    const geometry = pageGeometry({ x: 0, y: 0, width, height }, settings);
    void firstPageOf(text, geometry, fonts.typefaces.measure, settings.autoTcy).then(
      (laidOut) => isWanted && setPage(laidOut),
    );
    return () => void (isWanted = false);
  }, [fonts, settings, text, width, height]);

  return (
    <View
      style={{ height, backgroundColor: bgColor, overflow: 'hidden' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {painter && page && <PageCanvas painter={painter} page={page} width={width} height={height} />}
    </View>
  );
}
