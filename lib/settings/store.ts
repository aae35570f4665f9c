import { forwarded } from '@/lib/library/forwarded';
import type { Settings } from './schema';
export { useSettings } from '@/lib/library/context';
export const currentSettings = () => forwarded.library.settings.get();
export const saveSettings = (c: Partial<Settings>) => forwarded.library.settings.save(c);
export const settingsRecord = {
  get state() {
    return forwarded.library.settings.state;
  },
};
