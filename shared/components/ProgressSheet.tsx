import { ActivityIndicator } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { useTones } from '@/theme/tones';
import { PillButton } from './PillButton';
import { ProgressLine } from './ProgressLine';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  hint?: string;
  /** From 0 to 1. Null while it is not known. */
  fraction: number | null;
  onCancel: () => void;
}

/** Only its button cancels, so that a stray tap outside does not throw minutes of work away. */
export function ProgressSheet({ title, hint, fraction, onCancel }: Props) {
  const tones = useTones();
  return (
    <Sheet title={title} hint={hint} onDismiss={() => {}}>
      {fraction === null ? (
        <ActivityIndicator accessibilityLabel={title} color={tones.vermilion} />
      ) : (
        <ProgressLine label={title} fraction={fraction} />
      )}
      <PillButton look="quiet" label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
