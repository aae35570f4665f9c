import { createContext, useMemo, useState } from 'react';
import { useSettings } from '@/lib/library/context';
import type { Settings } from '@/lib/settings/schema';

/** Shows the value under a slider's thumb in the sample page, without saving it. Null ends that. */
export const SetDraft = createContext((_draft: Partial<Settings> | null) => {});

/** The settings as the screen shows them. Saving repaginates the open work, so a drag is a draft until it ends. */
export function useDraft() {
  const saved = useSettings();
  const [draft, setDraft] = useState<Partial<Settings> | null>(null);
  const settings = useMemo<Settings>(() => ({ ...saved, ...draft }), [saved, draft]);
  return { settings, setDraft };
}
