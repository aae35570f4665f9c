import { StoredRecord, type RecordHome } from '@/lib/storage/storedRecord';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './schema';

type SettingName = keyof Settings;

/** These go together: one scheme's text may be invisible on another's page. */
const COLOR_SETTINGS: SettingName[] = ['followsSystemColors', 'textColor', 'bgColor'];

/** `earlier`, but for the settings that the reader has changed in `current`. */
function underChanges(earlier: Settings, current: Settings): Settings {
  const isChanged = (name: SettingName): boolean =>
    JSON.stringify(current[name]) !== JSON.stringify(DEFAULT_SETTINGS[name]);
  const changed = settingsSchema
    .keyof()
    .options.filter((name) => (COLOR_SETTINGS.includes(name) ? COLOR_SETTINGS : [name]).some(isChanged));
  return { ...earlier, ...Object.fromEntries(changed.map((name) => [name, current[name]])) };
}

export class SavedSettings extends StoredRecord<Settings> {
  readonly get = this.state.get;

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
