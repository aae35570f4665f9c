import { ActivityIndicator } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { goBack } from '@/lib/navigation';
import { Message } from '@/shared/components/Message';
import { PillButton } from '@/shared/components/PillButton';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { useTones } from '@/theme/tones';
import { useHasWaited } from '../../hooks/useHasWaited';

/** Stands in for a page that is slow to come. */
export function WaitingForPage() {
  const tones = useTones();
  if (!useHasWaited()) return null;
  return (
    <ScreenFrame>
      <Message figure={<ActivityIndicator color={tones.vermilion} />} title={t('reader.opening')}>
        <PillButton look="quiet" label={t('common.cancel')} onPress={goBack} />
      </Message>
    </ScreenFrame>
  );
}
