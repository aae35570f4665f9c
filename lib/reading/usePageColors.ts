import { useIsSystemDark } from '@/lib/device/useIsSystemDark';
import { useSetting } from '@/lib/library/context';
import { PAGE_COLORS, type Settings } from '@/lib/settings/schema';

export type PageColors = Pick<Settings, 'textColor' | 'bgColor'>;

/** The colours in which a page is drawn: the reader's own, or those of the system's light or dark mode. */
export function usePageColors(): PageColors {
  const followsSystemColors = useSetting((settings) => settings.followsSystemColors);
  const textColor = useSetting((settings) => settings.textColor);
  const bgColor = useSetting((settings) => settings.bgColor);
  const systemColors = PAGE_COLORS[useIsSystemDark() ? 'dark' : 'light'];
  return followsSystemColors ? systemColors : { textColor, bgColor };
}
