import { createContext, useMemo, useState, type ReactNode } from 'react';
import { t } from '@/lib/i18n/strings';
import { useSettings } from '@/lib/library/context';
import type { Settings } from '@/lib/settings/schema';
import { PreviewedScreen } from '@/shared/page/PreviewedScreen';

/** Shows the value under a slider's thumb in the sample page, without saving it. Null ends that. */
export const SetDraft = createContext((_draft: Partial<Settings> | null) => {});

/** The sample page, above the fields. Saving repaginates the open work, so a drag is a draft until it ends. */
export function DraftPreview({ children }: { children: ReactNode }) {
  const saved = useSettings();
  const [draft, setDraft] = useState<Partial<Settings> | null>(null);
  const settings = useMemo<Settings>(() => ({ ...saved, ...draft }), [saved, draft]);
  return (
    <PreviewedScreen title={t('settings.title')} settings={settings}>
      <SetDraft value={setDraft}>{children}</SetDraft>
    </PreviewedScreen>
  );
}
