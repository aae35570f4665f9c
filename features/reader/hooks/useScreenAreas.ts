import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { divideScreen } from '@/engine/layout/chrome';
import { pageGeometry, type Region, type PageGeometry } from '@/engine/layout/geometry';
import type { Settings } from '@/lib/settings/schema';

export interface ScreenAreas {
  width: number;
  height: number;
  /** All that is clear of the system's bars and cutouts. */
  safe: Region;
  header: Region;
  footer: Region;
  geometry: PageGeometry;
}

const SIDES = ['top', 'bottom', 'left', 'right'] as const;

/**
 * In full screen the system's bars come back for a screen above or a keyboard, and that must not renumber
 * the pages. Bars only add to the insets, so growth alone is ignored. If any side shrinks, the bars have gone or the
 * phone has turned, and the new insets hold.
 */
function useSteadyInsets(insets: EdgeInsets, size: string, isFullScreen: boolean): EdgeInsets {
  const [held, setHeld] = useState({ size, insets });
  const keepsSide = (side: keyof EdgeInsets): boolean =>
    isFullScreen ? insets[side] >= held.insets[side] : insets[side] === held.insets[side];
  if (size === held.size && SIDES.every(keepsSide)) return held.insets;
  setHeld({ size, insets });
  return insets;
}

/** From the measured frame, since a tablet may ignore the rotation setting. */
export function useScreenAreas(settings: Settings): ScreenAreas {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom, left, right } = useSteadyInsets(
    useSafeAreaInsets(),
    `${width}x${height}`,
    settings.fullScreen,
  );
  return useMemo(() => {
    const safe = { x: left, y: top, width: width - left - right, height: height - top - bottom };
    const { header, page, footer } = divideScreen(safe, settings);
    return { width, height, safe, header, footer, geometry: pageGeometry(page, settings) };
  }, [width, height, top, bottom, left, right, settings]);
}
