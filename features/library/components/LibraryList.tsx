import { useMemo, useState } from 'react';
import { t } from '@/lib/i18n/strings';
import type { Item } from '@/lib/library/records';
import type { Listed } from '@/lib/library/rows';
import { GroupLabel } from '@/shared/components/GroupLabel';
import { Panel } from '@/shared/components/Panel';
import { PanelList } from '@/shared/components/PanelList';
import { ItemRow } from '@/shared/shelf/ItemRow';
import { ItemSheet } from '@/shared/shelf/ItemSheet';
import { QuerySummary } from '@/shared/shelf/QuerySummary';
import { SetEntryRow } from '@/shared/shelf/SetEntryRow';
import type { LibraryRows } from '../hooks/useLibraryRows';

const keyOf = (row: Listed): string => (row.kind === 'entry' ? `${row.setId}/${row.path}` : row.id);

/** What was found, or else the recent items with the newest on a card of its own. There is at least one item. */
export function LibraryList({ recent, found, onReset }: LibraryRows & { onReset: () => void }) {
  const [chosen, setChosen] = useState<Item | null>(null);
  const newest = recent[0];
  const earlier = useMemo(() => recent.slice(1), [recent]);
  // The list starts afresh, at its top, for a new query and when the book just read has moved there.
  const listKey = JSON.stringify([found?.query, found?.query.order ?? newest.lastOpenedAt]);

  const header = found ? (
    <QuerySummary query={found.query} count={found.rows.length} onReset={onReset} />
  ) : (
    <>
      <Panel>
        <ItemRow raised item={newest} onShowActions={setChosen} />
      </Panel>
      {earlier.length > 0 && <GroupLabel>{t('library.recent')}</GroupLabel>}
    </>
  );
  return (
    <>
      <PanelList<Listed>
        key={listKey}
        items={found?.rows ?? earlier}
        keyOf={keyOf}
        getItemType={(row) => row.kind}
        renderRow={(row) =>
          row.kind === 'entry' ? (
            <SetEntryRow namesSet row={row} onShowActions={setChosen} />
          ) : (
            <ItemRow item={row} onShowActions={setChosen} />
          )
        }
        ListHeaderComponent={header}
      />
      {chosen && <ItemSheet item={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
