import { applyBarsHidden } from './systemBars';
import { useDeviceSwitch } from './useDeviceSwitch';

/** Hides the status bar and Android's navigation bar while `active`. */
export function useFullScreen(active: boolean): void {
  useDeviceSwitch(active, false, applyBarsHidden);
}
