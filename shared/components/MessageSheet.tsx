import { t } from '@/lib/i18n/strings';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  hint?: string;
  onClose: () => void;
}

export function MessageSheet({ title, hint, onClose }: Props) {
  return (
    <Sheet title={title} hint={hint} onDismiss={onClose}>
      <PillButton label={t('common.ok')} onPress={onClose} />
    </Sheet>
  );
}
