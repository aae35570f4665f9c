import { useEffect, useState } from 'react';
import type { FontFile } from '@/lib/fonts/fonts';
import { formatMoment } from '@/lib/i18n/formatMoment';
import { t } from '@/lib/i18n/strings';
import { useFontFiles, useLibrary } from '@/lib/library/context';
import { useChosenFont } from '@/lib/reading/useChosenFont';
import { BUNDLED_FONTS } from '@/lib/settings/schema';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { Footnote } from '@/shared/components/Footnote';
import { PanelList } from '@/shared/components/PanelList';
import { FontEntry } from './FontEntry';

export function FontList() {
  const { settings, fonts, fontFolder } = useLibrary();
  const files = useFontFiles();
  const chosen = useChosenFont();
  const [toDelete, setToDelete] = useState<FontFile | null>(null);
  useEffect(() => void fontFolder.rescan(), [fontFolder]);

  return (
    <>
      <PanelList
        items={[...BUNDLED_FONTS, ...files]}
        keyOf={(font) => font.id}
        renderRow={(font) => (
          <FontEntry
            name={font.name}
            detail={
              'addedAt' in font
                ? formatMoment(font.addedAt)
                : t('fonts.builtInStyle', { style: t(`fonts.${font.style}`) })
            }
            chosen={font.id === chosen.id}
            onChoose={() => settings.save({ fontId: font.id })}
            onDelete={'addedAt' in font ? () => setToDelete(font) : undefined}
          />
        )}
        ListFooterComponent={<Footnote>{t('fonts.hint')}</Footnote>}
      />
      {toDelete && (
        <ConfirmSheet
          title={toDelete.name}
          hint={t('fonts.deleteHint')}
          actionLabel={t('common.delete')}
          onConfirm={() => fonts.remove(toDelete.id)}
          onClose={() => setToDelete(null)}
        />
      )}
    </>
  );
}
