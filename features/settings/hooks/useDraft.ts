import { useEffect, useMemo } from 'react';
import { Observable, useObserved } from '@/lib/observable';
import type { Settings } from '@/lib/settings/schema';
import { saveSettings, useSettings } from '@/lib/settings/store';

/** Saving repaginates the open work, so a drag is saved only once it pauses. */
const PAUSE_MS = 250;

const unsaved = new Observable<Partial<Settings> | null>(null);
let pause: ReturnType<typeof setTimeout>;

/** Saves a change at once, together with whatever a drag has left unsaved. */
export function commitChange(changes: Partial<Settings> = {}): void {
  clearTimeout(pause);
  const all = { ...unsaved.get(), ...changes };
  if (Object.keys(all).length > 0) void saveSettings(all);
  unsaved.set(null);
}

/** Shows one step of a drag in the preview, and saves it shortly. */
export function draftChange(changes: Partial<Settings>): void {
  clearTimeout(pause);
  unsaved.set({ ...unsaved.get(), ...changes });
  pause = setTimeout(commitChange, PAUSE_MS);
}

/** The settings as the controls show them. Leaving the screen saves them. */
export function useDraft(): Settings {
  const saved = useSettings();
  const changes = useObserved(unsaved);
  useEffect(() => () => commitChange(), []);
  return useMemo(() => ({ ...saved, ...changes }), [saved, changes]);
}
