import { t } from '@/lib/i18n/strings';
import { useObserved } from '@/lib/observable';
import { MessageSheet } from '@/shared/components/MessageSheet';
import { PillButton } from '@/shared/components/PillButton';
import { ProgressSheet } from '@/shared/components/ProgressSheet';
import { Sheet } from '@/shared/components/Sheet';
import { useFileOpener } from './context';

export function FileOpenerSheet() {
  const opener = useFileOpener();
  const sheet = useObserved(opener.sheet);
  if (!sheet) return null;
  if (sheet.kind === 'message')
    return <MessageSheet title={sheet.title} hint={sheet.hint} onClose={opener.dismiss} />;
  if (sheet.kind === 'progress')
    return <ProgressSheet title={t('reader.opening')} fraction={sheet.fraction} onCancel={opener.dismiss} />;

  const { reason, work } = sheet.question;
  return (
    <Sheet
      title={t('updateQuestion.title', { title: work.title })}
      hint={`${t(`updateQuestion.${reason}`)}\n${t('updateQuestion.kept')}`}
      onDismiss={opener.dismiss}
    >
      <PillButton label={t('updateQuestion.update')} onPress={() => sheet.answer('update')} />
      <PillButton
        look="quiet"
        label={t('updateQuestion.separate')}
        onPress={() => sheet.answer('separate')}
      />
    </Sheet>
  );
}
