import { getLocales } from 'expo-localization';
import { translate, type Language, type StringKey, type StringValues } from './translate';

/** The first of the device's languages that the app speaks, as they were when it started. */
const language: Language =
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'ja' || code === 'en') ?? 'en';

/** An interface string in the device's language. */
export function t(key: StringKey, values?: StringValues): string {
  return translate(language, key, values);
}
