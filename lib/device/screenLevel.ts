import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

/** At 0, some Android phones switch the backlight off, and the slider could not be found again. */
const DIMMEST = 0.01;

/** On iOS the brightness is the whole screen's, and the system does not put it back. */
let levelToRestore: number | null = null;

/** Null hands the brightness back to the system. */
export async function applyScreenLevel(level: number | null): Promise<void> {
  if (level !== null) {
    if (Platform.OS === 'ios') levelToRestore ??= await getBrightnessAsync();
    await setBrightnessAsync(Math.max(level, DIMMEST));
  } else if (levelToRestore !== null) {
    await setBrightnessAsync(levelToRestore);
    levelToRestore = null;
  } else {
    await restoreSystemBrightnessAsync();
  }
}
