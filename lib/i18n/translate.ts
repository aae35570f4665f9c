import { LIMITS } from '@/engine/source/limits';
import en from './en.json';
import ja from './ja.json';

type Paths<T> = {
  [K in keyof T & string]: T[K] extends string ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];

export type StringKey = Paths<typeof en>;
export type StringValues = Record<string, string | number>;

/** Each language must have every key of the other, or this fails to compile. */
const STRINGS = { en: en satisfies typeof ja, ja: ja satisfies typeof en };

export type Language = keyof typeof STRINGS;

/** Any message may quote a limit by its name. */
const QUOTED_LIMITS: StringValues = { ...LIMITS, entries: LIMITS.entries.toLocaleString('en-US') };

/** Fills the `{names}` in one pass, so that a value is never read as a pattern. Runs under plain Node too. */
export function translate(language: Language, key: StringKey, values: StringValues = {}): string {
  const text = key
    .split('.')
    .reduce<unknown>((group, step) => (group as Record<string, unknown>)[step], STRINGS[language]) as string;
  return text.replace(/\{(\w+)\}/g, (slot, name: string) =>
    String(values[name] ?? QUOTED_LIMITS[name] ?? slot),
  );
}
