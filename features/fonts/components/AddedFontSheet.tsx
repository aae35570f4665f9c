import { t } from '@/lib/i18n/strings';
import { useFontFiles, useLibrary } from '@/lib/library/context';
import { PillButton } from '@/shared/components/PillButton';
import { Sheet } from '@/shared/components/Sheet';

/** Says that a font was imported, and offers to use it. */
export function AddedFontSheet({ fontId, onClose }: { fontId: string; onClose: () => void }) {
  const { settings } = useLibrary();
  const font = useFontFiles().find(({ id }) => id === fontId);
  if (!font) return null;

  function choose() {
    void settings.save({ fontId });
    onClose();
  }
  return (
    <Sheet title={t('fonts.added', { name: font.name })} onDismiss={onClose}>
      <PillButton label={t('fonts.use')} onPress={choose} />
      <PillButton look="quiet" label={t('fonts.notNow')} onPress={onClose} />
    </Sheet>
  );
}
