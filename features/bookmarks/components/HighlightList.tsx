import { useState } from 'react';
import type { Highlight } from '@/lib/bookmarks/schema';
import { exportText } from '@/lib/device/exportText';
import { t } from '@/lib/i18n/strings';
import { useHighlights, useLibrary } from '@/lib/library/context';
import { useReadingState, type OpenReading } from '@/lib/reading/openReading';
import { ActionBar } from '@/shared/components/ActionBar';
import { AppText } from '@/shared/components/AppText';
import { Footnote } from '@/shared/components/Footnote';
import { Message } from '@/shared/components/Message';
import { PanelList } from '@/shared/components/PanelList';
import { PillButton } from '@/shared/components/PillButton';
import { deleteHighlight } from '@/shared/marks/deleteWithUndo';
import { HighlightSheet } from '@/shared/marks/HighlightSheet';
import { Quotation } from '@/shared/marks/Quotation';
import { highlightsAsText } from '../lib/highlightsAsText';
import { PlaceRow } from './PlaceRow';

export function HighlightList({ workId, reading }: OpenReading) {
  const library = useLibrary();
  const highlights = useHighlights(workId);
  const [editedId, setEditedId] = useState<string | null>(null);
  // The chapters that an export names are found as the pages are counted.
  const isCounted = useReadingState(reading).totalPages !== null;

  async function exportAll() {
    const work = library.works.find(workId);
    const isExported = work && (await exportText(work.title, highlightsAsText(work, highlights, reading)));
    if (!isExported) library.notices.show({ key: 'highlights.exportFailed' });
  }

  const rowOf = (highlight: Highlight) => (
    <PlaceRow
      reading={reading}
      position={highlight.start}
      mark={highlight}
      editLabel={t('highlights.edit')}
      onEdit={() => setEditedId(highlight.id)}
      onDelete={() => deleteHighlight(library, workId, highlight)}
    >
      <Quotation highlight={highlight} />
      {highlight.note !== '' && (
        <AppText tone="inkBody" numberOfLines={4}>
          {highlight.note}
        </AppText>
      )}
    </PlaceRow>
  );

  if (highlights.length === 0) {
    return <Message figure="edit-3" title={t('highlights.empty')} hint={t('highlights.emptyHint')} />;
  }
  return (
    <>
      <PanelList
        items={highlights}
        keyOf={({ id }) => id}
        renderRow={rowOf}
        ListFooterComponent={<Footnote>{t('highlights.hint')}</Footnote>}
      />
      <ActionBar>
        <PillButton
          wide
          look="quiet"
          icon="share"
          label={t(isCounted ? 'highlights.export' : 'reader.counting')}
          disabled={!isCounted}
          onPress={exportAll}
        />
      </ActionBar>
      {editedId && (
        <HighlightSheet workId={workId} highlightId={editedId} onClose={() => setEditedId(null)} />
      )}
    </>
  );
}
