import type { ReactNode } from 'react';
import { useActiveTab } from '@/lib/device/useActiveTab';
import { useIsSystemDark } from '@/lib/device/useIsSystemDark';
import { t } from '@/lib/i18n/strings';
import { Message } from '@/shared/components/Message';
import { PillButton } from '@/shared/components/PillButton';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { TONES, TonesContext } from '@/theme/tones';

/** Runs the app in one browser tab at a time. Any other tab says so, and offers to take over. */
export function OneTab({ children }: { children: ReactNode }) {
  const { active, takeOver } = useActiveTab();
  const tones = useIsSystemDark() ? TONES.night : TONES.day;
  if (active === 'this') return children;
  if (active === null) return null;
  return (
    <TonesContext value={tones}>
      <ScreenFrame>
        <Message figure="copy" title={t('tab.elsewhere')} hint={t('tab.elsewhereHint')}>
          <PillButton label={t('tab.takeOver')} onPress={takeOver} />
        </Message>
      </ScreenFrame>
    </TonesContext>
  );
}
