import { z } from 'zod';

export const BUILTIN_FONT_ID = 'builtin';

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
  textColor: hexColorSchema.catch('#1A1918'),
  bgColor: hexColorSchema.catch('#FFFEFB'),
  bold: z.boolean().catch(false),
  /** A key in the file store, which outlives a move of the app's folder. */
  bgImageUri: z.string().nullable().catch(null),
  margins: margins.catch(() => margins.parse({})),
  showImages: z.boolean().catch(true),
  fullScreen: z.boolean().catch(false),
  keepAwake: z.boolean().catch(false),
  restoreOnResume: z.boolean().catch(true),
  rotation: z.enum(SETTING_CHOICES.rotation).catch('auto'),
  pageTurn: z.enum(SETTING_CHOICES.pageTurn).catch('both'),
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

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
