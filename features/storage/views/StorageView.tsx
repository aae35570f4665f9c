import { useCallback, useState } from 'react';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import type { Item } from '@/lib/library/records';
import { Footnote } from '@/shared/components/Footnote';
import { GroupLabel } from '@/shared/components/GroupLabel';
import { PanelList } from '@/shared/components/PanelList';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { TitleBar } from '@/shared/components/TitleBar';
import { ItemRow } from '@/shared/shelf/ItemRow';
import { ItemSheet } from '@/shared/shelf/ItemSheet';
import { useShelfAnswer } from '@/shared/shelf/useShelfAnswer';
import { BackupCard } from '../components/BackupCard';
import { SpaceCard } from '../components/SpaceCard';

/** Books that were removed from the Library's list still take space, so they are listed here, to be deleted. */
export function StorageView() {
  const { shelf } = useLibrary();
  const listRemoved = useCallback(() => shelf.removed(), [shelf]);
  const removed = useShelfAnswer(listRemoved) ?? [];
  const [chosen, setChosen] = useState<Item | null>(null);
  return (
    <ScreenFrame>
      <TitleBar title={t('storage.title')} />
      <PanelList
        items={removed}
        keyOf={(item) => item.id}
        renderRow={(item) => <ItemRow item={item} onShowActions={setChosen} />}
        ListHeaderComponent={
          <>
            <BackupCard />
            <GroupLabel>{t('storage.spaceUsed')}</GroupLabel>
            <SpaceCard />
            <Footnote>{t('storage.howToFree')}</Footnote>
            {removed.length > 0 && <GroupLabel>{t('storage.removed')}</GroupLabel>}
          </>
        }
      />
      {chosen && <ItemSheet item={chosen} onClose={() => setChosen(null)} />}
    </ScreenFrame>
  );
}
