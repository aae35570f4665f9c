import { createContext, use, useLayoutEffect, useReducer, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useIsSystemDark } from '@/lib/device/useIsSystemDark';
import { useReaderBrightness } from '@/lib/device/useReaderBrightness';
import { useSetting } from '@/lib/library/context';
import { usePageColors } from '@/lib/reading/usePageColors';
import { isDarkColor } from '@/paint/contrast';
import { TONES, TonesContext } from '@/theme/tones';

const CountOpenBooks = createContext((_change: 1 | -1) => {});

/** While the caller is mounted, the whole app takes the page's lightness and the reading brightness. */
export function useReadingLight(): void {
  const countOpenBooks = use(CountOpenBooks);
  useLayoutEffect(() => {
    countOpenBooks(1);
    return () => countOpenBooks(-1);
  }, [countOpenBooks]);
}

/** Chooses day or night for the interface: by the page while a book is open, else by the system. */
export function Lighting({ children }: { children: ReactNode }) {
  const [openBooks, countOpenBooks] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  const isPageDark = isDarkColor(usePageColors().bgColor);
  const isSystemDark = useIsSystemDark();
  const isNight = openBooks > 0 ? isPageDark : isSystemDark;
  const brightness = useSetting((settings) => settings.brightness);
  useReaderBrightness(brightness, openBooks > 0);

  const tones = isNight ? TONES.night : TONES.day;
  const scrollBars = Platform.OS === 'web' && { colorScheme: isNight ? 'dark' : 'light' };
  return (
    <View style={{ flex: 1, backgroundColor: tones.canvas, ...scrollBars }}>
      <CountOpenBooks value={countOpenBooks}>
        <TonesContext value={tones}>{children}</TonesContext>
      </CountOpenBooks>
    </View>
  );
}
