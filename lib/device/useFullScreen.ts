import { useEffect } from 'react';
import { deviceSwitch } from './deviceSwitch';
import { applyBarsHidden } from './systemBars';

const setBarsHidden = deviceSwitch<boolean>(false, applyBarsHidden);

/** Hides the status bar and Android's navigation bar while `active`. */
export function useFullScreen(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    setBarsHidden(true);
    return () => setBarsHidden(false);
  }, [active]);
}
