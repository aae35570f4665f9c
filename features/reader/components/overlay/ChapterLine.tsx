import { StyleSheet, View } from 'react-native';
import type { Reading } from '@/engine/book/reading';
import { formatCount } from '@/lib/i18n/formatCount';
import { t } from '@/lib/i18n/strings';
import { useReadingState } from '@/lib/reading/openReading';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { GAP } from '@/theme/measures';

interface Props {
  reading: Reading;
  /** The page under the slider's thumb during a drag. The page on screen may be a moment behind it. */
  draggedPage: number | null;
}

/** Names the chapter, and the pages left in it. It keeps its height between chapters, so the slider stays put. */
export function ChapterLine({ reading, draggedPage }: Props) {
  const { headings, chapter, pageNumber, pagesLeftInChapter } = useReadingState(reading);
  if (headings.length === 0) return null;
  const isAhead = draggedPage !== null && draggedPage !== pageNumber;
  const named = isAhead ? reading.chapterOfPage(draggedPage) : chapter;
  return (
    <View testID="chapter-line" style={styles.line}>
      {named && <Icon name="list" size={14} tone="inkQuiet" />}
      <AppText kind="book" numberOfLines={1} style={styles.name}>
        {named?.text}
      </AppText>
      {named && named.charOffset === chapter?.charOffset && pagesLeftInChapter !== null && (
        <AppText kind="detail" tone="inkQuiet">
          {pagesLeftInChapter === 0 ? t('overlay.chapterEnds') : formatCount(pagesLeftInChapter, 'pageLeft')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: GAP.x6, flexDirection: 'row', alignItems: 'center', gap: GAP.x2 },
  name: { flex: 1, fontSize: 15, lineHeight: GAP.x6 },
});
