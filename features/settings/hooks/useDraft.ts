import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { Observable } from '@/lib/observable';
import type { Settings } from '@/lib/settings/schema';
import { currentSettings, saveSettings, settingsRecord } from '@/lib/settings/store';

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

function subscribe(listener: () => void): () => void {
  const stops = [settingsRecord.state.subscribe(listener), unsaved.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

/** As text, so that saving what is already shown renders nothing again while the book is being laid out. */
const draftAsText = (): string => JSON.stringify({ ...currentSettings(), ...unsaved.get() });

/** The settings as the controls show them. Leaving the screen saves them. */
export function useDraft(): Settings {
  const text = useSyncExternalStore(subscribe, draftAsText);
  useEffect(() => () => commitChange(), []);
  return useMemo(() => JSON.parse(text), [text]);
}
