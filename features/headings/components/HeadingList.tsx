import { useState } from 'react';
import type { Reading } from '@/engine/book/reading';
import { t } from '@/lib/i18n/strings';
import { goBack } from '@/lib/navigation';
import { useReadingState } from '@/lib/reading/openReading';
import { GroupLabel } from '@/shared/components/GroupLabel';
import { Message } from '@/shared/components/Message';
import { PanelList } from '@/shared/components/PanelList';
import { ProgressLine } from '@/shared/components/ProgressLine';
import { HeadingEntry } from './HeadingEntry';

/** How many earlier headings stay in view above the current one. */
const ROWS_ABOVE = 5;

export function HeadingList({ reading }: { reading: Reading }) {
  const { headings, chapter, totalPages, indexed } = useReadingState(reading);
  const isComplete = totalPages !== null;
  const current = chapter ? headings.indexOf(chapter) : -1;
  const [firstShown] = useState(current > ROWS_ABOVE ? current - ROWS_ABOVE : undefined);

  function jumpTo(charOffset: number) {
    reading.goToPosition(charOffset);
    goBack();
  }

  if (headings.length === 0) {
    return isComplete ? (
      <Message figure="list" title={t('headings.empty')} hint={t('headings.emptyHint')} />
    ) : (
      <Message title={t('headings.searching')}>
        <ProgressLine label={t('headings.searching')} fraction={indexed} />
      </Message>
    );
  }
  return (
    <PanelList
      items={headings}
      keyOf={(_, index) => String(index)}
      initialScrollIndex={firstShown}
      renderRow={(heading, index) => (
        <HeadingEntry
          heading={heading}
          page={reading.pageOf(heading.charOffset)}
          current={index === current}
          onPress={() => jumpTo(heading.charOffset)}
        />
      )}
      ListFooterComponent={isComplete ? null : <GroupLabel>{t('headings.searching')}</GroupLabel>}
    />
  );
}
