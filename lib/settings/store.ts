import { useObserved } from '@/lib/observable';
import { StoredRecord } from '@/lib/storage/storedRecord';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './schema';

function changedFields(settings: Settings) {
  const defaults = new Map(Object.entries(DEFAULT_SETTINGS));
  const changes = Object.entries(settings).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults.get(name)),
  );
  return Object.fromEntries(changes);
}

export const settingsRecord = new StoredRecord<Settings>('settings', {
  empty: DEFAULT_SETTINGS,
  parse: (data) => ({ value: settingsSchema.parse(data), whole: true }),
  merge: (stored, current) => ({ ...stored, ...changedFields(current) }),
});

export function currentSettings(): Settings {
  return settingsRecord.state.get();
}

export function useSettings(): Settings {
  return useObserved(settingsRecord.state);
}

/** Takes effect at once. Resolves to whether it was stored; a failure has already been shown. */
export function saveSettings(changes: Partial<Settings>): Promise<boolean> {
  return settingsRecord.update((settings) => settingsSchema.parse({ ...settings, ...changes }));
}
