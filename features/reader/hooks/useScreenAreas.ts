import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { divideScreen } from '@/engine/layout/chrome';
import { pageGeometry, type Region, type PageGeometry } from '@/engine/layout/geometry';
import type { Settings } from '@/lib/settings/schema';

export interface ScreenAreas {
  width: number;
  height: number;
  header: Region;
  footer: Region;
  geometry: PageGeometry;
}

/** From the measured frame, since a tablet may ignore the rotation setting. */
export function useScreenAreas(settings: Settings, isInFront: boolean): ScreenAreas {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // A screen above may bring the system's bars back, and that must not renumber the pages that it lists.
  const [held, setHeld] = useState({ frame, insets });
  if (isInFront && (held.frame !== frame || held.insets !== insets)) setHeld({ frame, insets });
  const { width, height } = held.frame;
  const { top, bottom, left, right } = held.insets;
  return useMemo(() => {
    const safe = { x: left, y: top, width: width - left - right, height: height - top - bottom };
    const { header, page, footer } = divideScreen(safe, settings);
    return { width, height, header, footer, geometry: pageGeometry(page, settings) };
  }, [width, height, top, bottom, left, right, settings]);
}
