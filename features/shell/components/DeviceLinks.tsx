import { router } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useIncomingFiles } from '@/lib/device/useIncomingFiles';
import { useRotation } from '@/lib/device/useRotation';
import { importFiles, type ImportResult } from '@/lib/library/importFiles';
import { useSettings } from '@/lib/settings/store';
import { goToResult, openBook } from '@/shared/opening/openBook';
import { useTones } from '@/theme/tones';

/** A book from another app closes the one that is open. A font leaves it where it is. */
function arriveFromOutside(result: ImportResult): void {
  if (result.kind !== 'font' && router.canDismiss()) router.dismissAll();
  goToResult(result);
}

/** Ties the app to the device. It draws nothing, so a changed setting renders no screen through it. */
export function DeviceLinks() {
  const { canvas } = useTones();
  useRotation(useSettings().rotation);
  useIncomingFiles((take) =>
    openBook(async (options) => importFiles([await take()], options), arriveFromOutside),
  );
  // The window's own colour shows at the edges while the screen rotates.
  useEffect(() => void setBackgroundColorAsync(canvas), [canvas]);
  return null;
}
