import { useState } from 'react';
import { Refusal } from '@/engine/refusal';
import { CAN_LINK_FOLDER } from '@/lib/device/folders';
import { pickFontFile } from '@/lib/device/pickers';
import { linkFontFolder, useHasFontFolder } from '@/lib/fonts/linkedFolder';
import { importFont } from '@/lib/fonts/store';
import { t } from '@/lib/i18n/strings';
import { IncomingCopy } from '@/lib/library/incomingCopy';
import type { PickedFile } from '@/lib/library/pickedFile';
import { isUsableFont } from '@/lib/reading/validate';
import { ActionBar } from '@/shared/components/ActionBar';
import { PillButton } from '@/shared/components/PillButton';
import { showRefusal } from '@/shared/opening/openingState';

async function importIfUsable(file: PickedFile): Promise<void> {
  const bytes = await new IncomingCopy(file).bytes();
  if (!isUsableFont(bytes)) throw new Refusal('notFont');
  await importFont({ ...file, read: async () => bytes });
}

export function AddFontButtons() {
  const hasFolder = useHasFontFolder();
  const [isImporting, setIsImporting] = useState(false);

  async function pickAndImport() {
    const file = await pickFontFile().catch(showRefusal);
    if (!file) return;
    setIsImporting(true);
    await importIfUsable(file).catch(showRefusal);
    setIsImporting(false);
  }

  return (
    <ActionBar>
      <PillButton
        wide
        icon="plus"
        label={t(isImporting ? 'fonts.importing' : 'fonts.import')}
        disabled={isImporting}
        onPress={pickAndImport}
      />
      {CAN_LINK_FOLDER && (
        <PillButton
          wide
          look="quiet"
          icon="folder"
          label={t(hasFolder ? 'fonts.relink' : 'fonts.link')}
          onPress={() => linkFontFolder().catch(showRefusal)}
        />
      )}
    </ActionBar>
  );
}
