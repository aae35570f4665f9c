import { router } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useIncomingFiles } from '@/lib/device/useIncomingFiles';
import { useRotation } from '@/lib/device/useRotation';
import { useLibrary, useSetting } from '@/lib/library/context';
import { useFileOpener } from '@/shared/fileOpener/context';
import { goTo, type Destination } from '@/shared/fileOpener/fileOpener';
import { useTones } from '@/theme/tones';

/** A book from another app closes the one that is open. A font leaves it where it is. */
function arriveFromOutside(destination: Destination): void {
  if (destination.kind !== 'font' && router.canDismiss()) router.dismissAll();
  goTo(destination);
}

/** Ties the app to the device. It draws nothing, so a changed setting renders no screen through it. */
export function DeviceLinks() {
  const library = useLibrary();
  const opener = useFileOpener();
  const { canvas } = useTones();
  useRotation(useSetting(({ rotation }) => rotation));
  useIncomingFiles((take) =>
    opener.open(async (options) => library.openFiles([await take()], options), arriveFromOutside),
  );
  // The window's own colour shows at the edges while the screen rotates.
  useEffect(() => void setBackgroundColorAsync(canvas), [canvas]);
  return null;
}
