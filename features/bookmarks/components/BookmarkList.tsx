import { useState } from 'react';
import { MAX_LABEL_LENGTH, type Bookmark } from '@/lib/bookmarks/schema';
import { t } from '@/lib/i18n/strings';
import { useBookmarks, useLibrary } from '@/lib/library/context';
import type { OpenReading } from '@/lib/reading/openReading';
import { AppText } from '@/shared/components/AppText';
import { Footnote } from '@/shared/components/Footnote';
import { Icon } from '@/shared/components/Icon';
import { Message } from '@/shared/components/Message';
import { PanelList } from '@/shared/components/PanelList';
import { TextEntrySheet } from '@/shared/components/TextEntrySheet';
import { deleteBookmarks } from '@/shared/marks/deleteWithUndo';
import { PlaceRow } from './PlaceRow';

export function BookmarkList({ workId, reading }: OpenReading) {
  const library = useLibrary();
  const bookmarks = useBookmarks(workId);
  const [renamed, setRenamed] = useState<Bookmark | null>(null);

  const remove = (bookmark: Bookmark) => deleteBookmarks(library, workId, [bookmark]);

  function rowOf(bookmark: Bookmark) {
    const { auto, snippet, charOffset } = bookmark;
    const label = bookmark.label || (auto ? t('bookmarks.auto') : '');
    return (
      <PlaceRow
        reading={reading}
        position={charOffset}
        mark={bookmark}
        icon={<Icon name={auto ? 'clock' : 'bookmark'} tone={auto ? 'inkFaint' : 'vermilion'} />}
        editLabel={t('bookmarks.rename')}
        onEdit={() => setRenamed(bookmark)}
        onDelete={() => remove(bookmark)}
      >
        {!!label && <AppText kind="action">{label}</AppText>}
        <AppText kind="book" tone={snippet ? 'inkStrong' : 'inkQuiet'}>
          {snippet || t('reader.blankPage')}
        </AppText>
      </PlaceRow>
    );
  }

  if (bookmarks.length === 0) {
    return <Message figure="bookmark" title={t('bookmarks.empty')} hint={t('bookmarks.emptyHint')} />;
  }
  return (
    <>
      <PanelList
        items={bookmarks}
        keyOf={({ id }) => id}
        renderRow={rowOf}
        ListFooterComponent={<Footnote>{t('bookmarks.hint')}</Footnote>}
      />
      {renamed && (
        <TextEntrySheet
          title={t('bookmarks.rename')}
          label={t('bookmarks.label')}
          initialText={renamed.label}
          maxLength={MAX_LABEL_LENGTH}
          onSave={(label) => library.bookmarks.rename(workId, renamed.id, label)}
          onClose={() => setRenamed(null)}
          onDelete={() => remove(renamed)}
        />
      )}
    </>
  );
}
