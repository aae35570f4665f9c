import { router, type ErrorBoundaryProps } from 'expo-router';
import { t } from '@/lib/i18n/strings';
import { Message } from '@/shared/components/Message';
import { PillButton } from '@/shared/components/PillButton';
import { ScreenFrame } from '@/shared/components/ScreenFrame';

/** Stands in for a screen that has thrown. The navigator stays alive, so there is always a way out. */
export function CrashView({ retry }: ErrorBoundaryProps) {
  function leave() {
    router.dismissTo('/');
    // In case it was the Library itself.
    void retry();
  }
  return (
    <ScreenFrame>
      <Message figure="alert-circle" title={t('common.failed')} hint={t('common.failedHint')}>
        <PillButton label={t('reader.backToLibrary')} onPress={leave} />
      </Message>
    </ScreenFrame>
  );
}
