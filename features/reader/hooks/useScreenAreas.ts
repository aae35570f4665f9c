import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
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

const SIDES = ['top', 'bottom', 'left', 'right'] as const;

/**
 * In full screen the system's bars come back for a screen above or a keyboard, and that must not renumber
 * the pages. So the least insets seen at this size hold.
 */
function useSteadyInsets(insets: EdgeInsets, size: string, isFullScreen: boolean): EdgeInsets {
  const [least, setLeast] = useState({ size, insets });
  const follows = !isFullScreen || size !== least.size;
  const steady = { ...insets };
  if (!follows) for (const side of SIDES) steady[side] = Math.min(insets[side], least.insets[side]);
  if (size !== least.size || SIDES.some((side) => steady[side] !== least.insets[side]))
    setLeast({ size, insets: steady });
  return steady;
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
    return { width, height, header, footer, geometry: pageGeometry(page, settings) };
  }, [width, height, top, bottom, left, right, settings]);
}
