import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Reading } from '@/engine/book/reading';
import { addBookmark, useBookmarks } from '@/lib/bookmarks/store';
import { t } from '@/lib/i18n/strings';
import { useReadingState } from '@/lib/reading/openReading';
import { MenuAction } from './MenuAction';

/** A place is bookmarked once, however often this is pressed. */
export function AddBookmarkAction({ workId, reading }: { workId: string; reading: Reading }) {
  const { place, pageNumber } = useReadingState(reading);
  const isMarked = useBookmarks(workId).some(({ auto, charOffset }) => !auto && charOffset === place);
  const isAdding = useRef(false);

  async function add() {
    if (isMarked || isAdding.current) return;
    isAdding.current = true;
    // The place is worth keeping even when its text cannot be read just now.
    const snippet = await reading.snippetAt(place).catch(() => '');
    await addBookmark(workId, { charOffset: place, pageAtSave: pageNumber, snippet });
    isAdding.current = false;
    AccessibilityInfo.announceForAccessibility(t('overlay.bookmarked'));
  }

  return (
    <MenuAction
      icon={isMarked ? 'check-circle' : 'plus-circle'}
      label={t(isMarked ? 'overlay.bookmarked' : 'overlay.addBookmark')}
      done={isMarked}
      onPress={add}
    />
  );
}
