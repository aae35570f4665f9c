import { hexColorSchema } from '@/lib/settings/schema';

/** `#RRGGBB` from what was typed, in either width and with or without its #. Null when it is no colour. */
export function parseColor(typed: string): string | null {
  const color = `#${typed.normalize('NFKC').trim().replace(/^#/, '').toUpperCase()}`;
  return hexColorSchema.safeParse(color).success ? color : null;
}
