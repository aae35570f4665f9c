import { useEffect, useState } from 'react';
import { rescanFonts } from '@/lib/fonts/linkedFolder';
import { deleteFont, useFontFiles, type FontFile } from '@/lib/fonts/store';
import { formatMoment } from '@/lib/i18n/formatMoment';
import { t } from '@/lib/i18n/strings';
import { BUILTIN_FONT_ID } from '@/lib/settings/schema';
import { saveSettings, useSettings } from '@/lib/settings/store';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { Footnote } from '@/shared/components/Footnote';
import { PanelList } from '@/shared/components/PanelList';
import { FontEntry } from './FontEntry';

const BUILT_IN = { id: BUILTIN_FONT_ID, name: t('fonts.builtIn') };

export function FontList() {
  const { fontId } = useSettings();
  const fonts = useFontFiles();
  const [doomed, setDoomed] = useState<FontFile | null>(null);
  useEffect(() => void rescanFonts(), []);
  const chosen = fonts.find((font) => font.id === fontId) ?? BUILT_IN;

  return (
    <>
      <PanelList<FontFile | typeof BUILT_IN>
        items={[BUILT_IN, ...fonts]}
        keyOf={(font) => font.id}
        renderRow={(font) => (
          <FontEntry
            name={font.name}
            detail={'addedAt' in font ? formatMoment(font.addedAt) : t('fonts.builtInHint')}
            chosen={font === chosen}
            onChoose={() => saveSettings({ fontId: font.id })}
            onDelete={'addedAt' in font ? () => setDoomed(font) : undefined}
          />
        )}
        ListFooterComponent={<Footnote>{t('fonts.hint')}</Footnote>}
      />
      {doomed && (
        <ConfirmSheet
          title={doomed.name}
          hint={t('fonts.deleteHint')}
          actionLabel={t('common.delete')}
          onConfirm={() => deleteFont(doomed.id)}
          onClose={() => setDoomed(null)}
        />
      )}
    </>
  );
}
