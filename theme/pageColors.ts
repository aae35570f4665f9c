import { DEFAULT_SETTINGS } from '@/lib/settings/schema';

/** The colour schemes offered for the page, whatever the system's mode. */
export const PAGE_COLORS = {
  light: { textColor: DEFAULT_SETTINGS.textColor, bgColor: DEFAULT_SETTINGS.bgColor },
  sepia: { textColor: '#43331F', bgColor: '#F3E9D2' },
  dark: { textColor: '#D9D4CA', bgColor: '#151413' },
} as const;

export type PageColorName = keyof typeof PAGE_COLORS;
