import { useState } from 'react';
import { t } from '@/lib/i18n/strings';
import type { Work } from '@/lib/library/work';
import { removeFromList } from '@/lib/library/works';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { GroupLabel } from '@/shared/components/GroupLabel';
import { Panel } from '@/shared/components/Panel';
import { PanelList } from '@/shared/components/PanelList';
import { WorkEntry } from './WorkEntry';

/** At least one work, newest first. */
export function Shelf({ works }: { works: readonly Work[] }) {
  const [held, setHeld] = useState<Work | null>(null);
  const [newest, ...earlier] = works;
  return (
    <>
      <PanelList
        items={earlier}
        keyOf={(work) => work.id}
        renderRow={(work) => <WorkEntry work={work} onLongPress={setHeld} />}
        ListHeaderComponent={
          <>
            <Panel>
              <WorkEntry raised work={newest} onLongPress={setHeld} />
            </Panel>
            {earlier.length > 0 && <GroupLabel>{t('library.recent')}</GroupLabel>}
          </>
        }
      />
      {held && (
        <ConfirmSheet
          title={held.title}
          hint={t('library.removeHint')}
          actionLabel={t('library.remove')}
          onConfirm={() => removeFromList(held.id)}
          onClose={() => setHeld(null)}
        />
      )}
    </>
  );
}
