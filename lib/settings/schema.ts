import { z } from 'zod';

export const BUILTIN_FONT_ID = 'builtin';
export const GOTHIC_FONT_ID = 'gothic';

/** The fonts that come with the app. The first is the default, and stands in for one that fails. */
export const BUNDLED_FONTS = [
  { id: BUILTIN_FONT_ID, name: 'Noto Serif JP', style: 'mincho' },
  { id: GOTHIC_FONT_ID, name: 'Noto Sans JP', style: 'gothic' },
] as const;

/** The colour schemes offered for the page. */
export const PAGE_COLORS = {
  light: { textColor: '#1A1918', bgColor: '#FFFEFB' },
  sepia: { textColor: '#43331F', bgColor: '#F3E9D2' },
  dark: { textColor: '#D9D4CA', bgColor: '#151413' },
} as const;

/** The bounds of every numeric setting, and the step of its control. */
export const SETTING_RANGES = {
  bodySize: { min: 12, max: 48, step: 1 },
  rubySize: { min: 6, max: 24, step: 1 },
  titleSize: { min: 8, max: 24, step: 1 },
  pageNumSize: { min: 8, max: 24, step: 1 },
  charSpacing: { min: 0, max: 1, step: 0.05 },
  lineSpacing: { min: 0.5, max: 2, step: 0.05 },
  margin: { min: 0, max: 64, step: 1 },
  brightness: { min: 0, max: 1, step: 0.01 },
  animSpeedMs: { min: 0, max: 600, step: 50 },
} as const;

/** The values of every setting that is a choice, in the order in which they are offered. */
export const SETTING_CHOICES = {
  rotation: ['auto', 'portrait', 'landscape'],
  pageTurn: ['tap', 'swipe', 'both'],
  hand: ['left', 'right'],
  encodingMode: ['auto', 'sjis', 'utf8'],
  sequenceMode: ['off', 'suffix', 'prefix', 'both'],
} as const;

export const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

function within(name: keyof typeof SETTING_RANGES) {
  return z.number().min(SETTING_RANGES[name].min).max(SETTING_RANGES[name].max);
}

const margin = within('margin').catch(16);
const margins = z.object({ top: margin, bottom: margin, left: margin, right: margin });

/** Each field carries its own default, so that a missing or out-of-range one falls back alone. */
export const settingsSchema = z.object({
  fontId: z.string().catch(BUILTIN_FONT_ID),
  bodySize: within('bodySize').catch(18),
  rubySize: within('rubySize').catch(9),
  titleSize: within('titleSize').catch(12),
  pageNumSize: within('pageNumSize').catch(12),
  charSpacing: within('charSpacing').catch(0),
  lineSpacing: within('lineSpacing').catch(0.5),
  /** While on, the light and dark schemes stand in for the two colours below. Read them with `usePageColors`. */
  followsSystemColors: z.boolean().catch(false),
  textColor: hexColorSchema.catch(PAGE_COLORS.light.textColor),
  bgColor: hexColorSchema.catch(PAGE_COLORS.light.bgColor),
  bold: z.boolean().catch(false),
  /** A key in the file store, which outlives a move of the app's folder. */
  bgImageUri: z.string().nullable().catch(null),
  margins: margins.catch(() => margins.parse({})),
  showRuby: z.boolean().catch(true),
  showImages: z.boolean().catch(true),
  fullScreen: z.boolean().catch(false),
  keepAwake: z.boolean().catch(false),
  restoreOnResume: z.boolean().catch(true),
  rotation: z.enum(SETTING_CHOICES.rotation).catch('auto'),
  pageTurn: z.enum(SETTING_CHOICES.pageTurn).catch('both'),
  /** The side of the screen on which a tap turns forward. */
  hand: z.enum(SETTING_CHOICES.hand).catch('left'),
  /** Null leaves the brightness to the system. */
  brightness: within('brightness').nullable().catch(null),
  autoTcy: z.boolean().catch(true),
  showTitle: z.boolean().catch(true),
  showPageNumber: z.boolean().catch(true),
  showClock: z.boolean().catch(false),
  showBattery: z.boolean().catch(false),
  animSpeedMs: within('animSpeedMs').catch(200),
  encodingMode: z.enum(SETTING_CHOICES.encodingMode).catch('auto'),
  sequenceMode: z.enum(SETTING_CHOICES.sequenceMode).catch('both'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A new install follows the system's light or dark mode. Stored settings without that field keep their colours. */
export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({ followsSystemColors: true });
