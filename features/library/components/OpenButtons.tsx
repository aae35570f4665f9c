import { useWindowDimensions } from 'react-native';
import { pickBookFiles, pickFolder } from '@/lib/device/pickers';
import { t } from '@/lib/i18n/strings';
import { importFiles } from '@/lib/library/importFiles';
import type { PickedFile } from '@/lib/library/pickedFile';
import { ActionBar } from '@/shared/components/ActionBar';
import { PillButton } from '@/shared/components/PillButton';
import { openBook } from '@/shared/opening/openBook';
import { showRefusal } from '@/shared/opening/openingState';

/** On a narrower screen the icons would push the buttons onto two lines. */
const WIDTH_FOR_ICONS = 375;

async function openFrom(pick: () => Promise<PickedFile[] | null>): Promise<void> {
  const files = await pick().catch(showRefusal);
  if (files) await openBook((options) => importFiles(files, options));
}

export function OpenButtons() {
  const hasIcons = useWindowDimensions().width >= WIDTH_FOR_ICONS;
  return (
    <ActionBar>
      <PillButton
        wide
        icon={hasIcons ? 'file-text' : undefined}
        label={t('library.openFile')}
        onPress={() => openFrom(pickBookFiles)}
      />
      <PillButton
        wide
        look="quiet"
        icon={hasIcons ? 'folder' : undefined}
        label={t('library.openFolder')}
        onPress={() => openFrom(pickFolder)}
      />
    </ActionBar>
  );
}
