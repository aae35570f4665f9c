import { useState } from 'react';
import { CAN_LINK_FOLDER } from '@/lib/device/folders';
import { usePickers } from '@/lib/device/usePickers';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import { useObserved } from '@/lib/observable';
import { ActionBar } from '@/shared/components/ActionBar';
import { PillButton } from '@/shared/components/PillButton';
import { useFileOpener } from '@/shared/fileOpener/context';

export function AddFontButtons({ onAdded }: { onAdded: (fontId: string) => void }) {
  const { fonts, fontFolder } = useLibrary();
  const pickers = usePickers();
  const opener = useFileOpener();
  const hasFolder = useObserved(fontFolder.isLinked);
  const [isImporting, setIsImporting] = useState(false);
  const showRefusal = (error: unknown) => opener.showRefusal(error);

  async function importFile() {
    const file = await pickers.fontFile();
    if (!file) return;
    setIsImporting(true);
    const { id } = await fonts.add(file).finally(() => setIsImporting(false));
    onAdded(id);
  }

  async function linkFolder() {
    const uri = await pickers.folderUri();
    if (uri) await fontFolder.link(uri);
  }

  return (
    <ActionBar>
      <PillButton
        wide
        icon="plus"
        label={t(isImporting ? 'fonts.importing' : 'fonts.import')}
        disabled={isImporting}
        onPress={() => importFile().catch(showRefusal)}
      />
      {CAN_LINK_FOLDER && (
        <PillButton
          wide
          look="quiet"
          icon="folder"
          label={t(hasFolder ? 'fonts.relink' : 'fonts.link')}
          onPress={() => linkFolder().catch(showRefusal)}
        />
      )}
    </ActionBar>
  );
}
