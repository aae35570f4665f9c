import { useState } from 'react';
import type { Reading } from '@/engine/book/reading';
import { deleteBookmark, useBookmarks, type Bookmark } from '@/lib/bookmarks/store';
import { t } from '@/lib/i18n/strings';
import { goBack } from '@/lib/navigation';
import { useReadingState } from '@/lib/reading/openReading';
import { Footnote } from '@/shared/components/Footnote';
import { Message } from '@/shared/components/Message';
import { PanelList } from '@/shared/components/PanelList';
import { BookmarkEntry } from './BookmarkEntry';
import { RenameSheet } from './RenameSheet';

export function BookmarkList({ workId, reading }: { workId: string; reading: Reading }) {
  const bookmarks = useBookmarks(workId);
  const [renamed, setRenamed] = useState<Bookmark | null>(null);
  // Page numbers fill in as the page index grows.
  useReadingState(reading);

  function jumpTo({ charOffset }: Bookmark) {
    reading.goToPosition(charOffset);
    goBack();
  }

  if (bookmarks.length === 0) {
    return <Message figure="bookmark" title={t('bookmarks.empty')} hint={t('bookmarks.emptyHint')} />;
  }
  return (
    <>
      <PanelList
        items={bookmarks}
        keyOf={(bookmark) => bookmark.id}
        renderRow={(bookmark) => (
          <BookmarkEntry
            bookmark={bookmark}
            page={reading.pageOf(bookmark.charOffset)}
            onOpen={() => jumpTo(bookmark)}
            onRename={() => setRenamed(bookmark)}
            onDelete={() => deleteBookmark(workId, bookmark.id)}
          />
        )}
        ListFooterComponent={<Footnote>{t('bookmarks.hint')}</Footnote>}
      />
      {renamed && <RenameSheet bookmark={renamed} onClose={() => setRenamed(null)} />}
    </>
  );
}
