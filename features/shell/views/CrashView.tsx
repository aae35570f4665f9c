import type { ErrorBoundaryProps } from 'expo-router';
import { t } from '@/lib/i18n/strings';
import { Message } from '@/shared/components/Message';
import { PillButton } from '@/shared/components/PillButton';
import { ScreenFrame } from '@/shared/components/ScreenFrame';

/** Stands in for the whole app after an error that no screen caught. */
export function CrashView({ retry }: ErrorBoundaryProps) {
  return (
    <ScreenFrame>
      <Message figure="alert-circle" title={t('common.failed')} hint={t('common.failedHint')}>
        <PillButton label={t('common.retry')} onPress={retry} />
      </Message>
    </ScreenFrame>
  );
}
