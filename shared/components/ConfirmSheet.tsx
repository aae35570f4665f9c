import { t } from '@/lib/i18n/strings';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  hint: string;
  actionLabel: string;
  onConfirm: () => void;
  /** Called after a confirmation too. */
  onClose: () => void;
}

/** Offers one action that takes something away. */
export function ConfirmSheet({ title, hint, actionLabel, onConfirm, onClose }: Props) {
  function confirm() {
    onConfirm();
    onClose();
  }
  return (
    <Sheet title={title} hint={hint} onDismiss={onClose}>
      <PillButton look="destructive" label={actionLabel} onPress={confirm} />
      <PillButton look="quiet" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
