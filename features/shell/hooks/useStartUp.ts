import Feather from '@expo/vector-icons/Feather';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { warmUpSoon } from '@/features/reader/lib/warmUp';
import { loadStoredData } from '@/lib/storedData';

void preventAutoHideAsync();

/** Once in a run: Android may mount the app again while a file is being copied in. */
let loading: Promise<unknown> | undefined;

/** Holds the splash until the stored data and the icons are in. A failure of either never holds it longer. */
export function useStartUp(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    loading ??= Promise.allSettled([loadStoredData(), Feather.loadFont()]);
    void loading.then(() => setIsReady(true));
  }, []);
  useEffect(() => {
    if (!isReady) return;
    hide();
    return warmUpSoon();
  }, [isReady]);
  return isReady;
}
