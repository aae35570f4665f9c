import Feather from '@expo/vector-icons/Feather';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useLibrary } from '@/lib/library/context';

void preventAutoHideAsync();

/** Holds the splash until the stored data and the icons are in. A failure of either never holds it longer. */
export function useStartUp(): boolean {
  const library = useLibrary();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([library.start(), Feather.loadFont()]).then(() => setIsReady(true));
  }, [library]);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  return isReady;
}
