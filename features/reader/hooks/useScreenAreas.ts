import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { divideScreen } from '@/engine/layout/chrome';
import { pageGeometry, type Box, type PageGeometry } from '@/engine/layout/geometry';
import type { Settings } from '@/lib/settings/schema';

export interface ScreenAreas {
  width: number;
  height: number;
  header: Box;
  footer: Box;
  geometry: PageGeometry;
}

/** From the measured frame, since a tablet may ignore the rotation setting. */
export function useScreenAreas(settings: Settings): ScreenAreas {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return useMemo(() => {
    const safe = { x: left, y: top, width: width - left - right, height: height - top - bottom };
    const { header, page, footer } = divideScreen(safe, settings);
    return { width, height, header, footer, geometry: pageGeometry(page, settings) };
  }, [width, height, top, bottom, left, right, settings]);
}
