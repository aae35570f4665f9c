import { useColorScheme } from 'react-native';
import { PAGE_COLORS, type Settings } from './schema';

export type PageColors = Pick<Settings, 'textColor' | 'bgColor'>;

/** The colours in which a page is drawn: the reader's own, or those of the system's light or dark mode. */
export function usePageColors({ followsSystemColors, textColor, bgColor }: Settings): PageColors {
  const systemColors = PAGE_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return followsSystemColors ? systemColors : { textColor, bgColor };
}
