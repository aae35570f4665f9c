import { useFontFiles, useSetting } from '@/lib/library/context';
import { BUNDLED_FONTS } from '@/lib/settings/schema';

/** The font that the settings name, or the default one if that font has gone. */
export function useChosenFont(): { id: string; name: string } {
  const fontId = useSetting((settings) => settings.fontId);
  return [...BUNDLED_FONTS, ...useFontFiles()].find(({ id }) => id === fontId) ?? BUNDLED_FONTS[0];
}
