import { useWindowDimensions } from 'react-native';
import { usePickers } from '@/lib/device/usePickers';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import { ActionBar } from '@/shared/components/ActionBar';
import { PillButton } from '@/shared/components/PillButton';
import { useFileOpener } from '@/shared/fileOpener/context';

/** On a narrower screen the icons would push the buttons onto two lines. */
const WIDTH_FOR_ICONS = 375;

export function OpenButtons({ onPicked }: { onPicked: () => void }) {
  const library = useLibrary();
  const opener = useFileOpener();
  const pickers = usePickers();
  const hasIcons = useWindowDimensions().width >= WIDTH_FOR_ICONS;

  async function openFiles() {
    const files = await pickers.bookFiles().catch(opener.showRefusal);
    if (!files) return;
    onPicked();
    await opener.open((options) => library.openFiles(files, options));
  }
  async function openFolder() {
    const folder = await pickers.folder().catch(opener.showRefusal);
    if (!folder) return;
    onPicked();
    await opener.open(async (options) =>
      library.openFiles(await folder.listFiles(options.pacer), { ...options, folderName: folder.name }),
    );
  }

  return (
    <ActionBar>
      <PillButton
        wide
        icon={hasIcons ? 'file-text' : undefined}
        label={t('library.openFile')}
        onPress={openFiles}
      />
      <PillButton
        wide
        look="quiet"
        icon={hasIcons ? 'folder' : undefined}
        label={t('library.openFolder')}
        onPress={openFolder}
      />
    </ActionBar>
  );
}
