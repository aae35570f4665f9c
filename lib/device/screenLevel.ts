import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

/** At 0, some Android phones switch the backlight off, and the slider could not be found again. */
const DIMMEST = 0.01;

/** Makes a function that sets the screen's brightness. Null hands it back to the system. */
export function screenLevelSetter(): (level: number | null) => Promise<void> {
  // On iOS the brightness is the whole screen's, and the system does not put it back.
  let levelToRestore: number | null = null;
  return async (level) => {
    if (level !== null) {
      if (Platform.OS === 'ios') levelToRestore ??= await getBrightnessAsync();
      await setBrightnessAsync(Math.max(level, DIMMEST));
    } else if (levelToRestore !== null) {
      await setBrightnessAsync(levelToRestore);
      levelToRestore = null;
    } else {
      await restoreSystemBrightnessAsync();
    }
  };
}
