import { StoredRecord, type RecordHome } from '@/lib/storage/storedRecord';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './schema';

/** `earlier`, but for the fields that the reader has changed in `current`. */
function underChanges(earlier: Settings, current: Settings): Settings {
  const defaults = new Map(Object.entries(DEFAULT_SETTINGS));
  const changes = Object.entries(current).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults.get(name)),
  );
  return { ...earlier, ...Object.fromEntries(changes) };
}

export class SavedSettings extends StoredRecord<Settings> {
  readonly get = this.state.get;
  readonly subscribe = this.state.subscribe;

  constructor(home: RecordHome) {
    super(home, 'settings', {
      empty: DEFAULT_SETTINGS,
      parse: (data) => ({ value: settingsSchema.parse(data), isWhole: true }),
      merge: underChanges,
    });
  }

  save(changes: Partial<Settings>): Promise<boolean> {
    return this.update((settings) => settingsSchema.parse({ ...settings, ...changes }));
  }

  /** Takes a backup's value for each setting that still has its default. */
  adopt(restored: Settings): Promise<boolean> {
    return this.update((settings) => underChanges(restored, settings));
  }
}
