import Feather from '@expo/vector-icons/Feather';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadStoredData } from '@/lib/storedData';

void preventAutoHideAsync();

/** Holds the splash until the stored data and the icons are in. A failure of either never holds it longer. */
export function useStartUp(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([loadStoredData(), Feather.loadFont()]).then(() => setIsReady(true));
  }, []);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  return isReady;
}
