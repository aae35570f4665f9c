import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Reading } from '@/engine/book/reading';
import { t } from '@/lib/i18n/strings';
import { useBookmarks, useLibrary } from '@/lib/library/context';
import { useReadingState } from '@/lib/reading/openReading';
import { deleteBookmarks } from '@/shared/marks/deleteWithUndo';
import { useCoverLastTouch } from '@/shared/surface/DoubleTapGuard';
import { bookmarkedPlace } from '../../lib/bookmarkedPlace';
import { bookmarksOn } from '../../lib/ranges';
import { MenuAction } from './MenuAction';

/** Bookmarks the page, or takes its bookmarks away if it has any. */
export function AddBookmarkAction({ workId, reading }: { workId: string; reading: Reading }) {
  const library = useLibrary();
  const coverLastTouch = useCoverLastTouch();
  const { pageRange } = useReadingState(reading);
  const onPage = bookmarksOn(pageRange, useBookmarks(workId));
  const isMarked = onPage.length > 0;
  const isAdding = useRef(false);

  async function toggle() {
    coverLastTouch();
    if (isAdding.current) return;
    if (isMarked) return deleteBookmarks(library, workId, onPage);
    isAdding.current = true;
    await library.bookmarks.add(workId, await bookmarkedPlace(reading));
    isAdding.current = false;
    AccessibilityInfo.announceForAccessibility(t('bookmarks.added'));
  }

  return (
    <MenuAction
      icon={isMarked ? 'check-circle' : 'plus-circle'}
      label={t(isMarked ? 'overlay.bookmarked' : 'overlay.addBookmark')}
      done={isMarked}
      onPress={toggle}
    />
  );
}
