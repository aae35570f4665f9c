import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reading } from '@/engine/book/reading';
import { t } from '@/lib/i18n/strings';
import { useMoment } from '@/lib/i18n/useMoment';
import { goBack } from '@/lib/navigation';
import { useReadingState } from '@/lib/reading/openReading';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/Tappable';
import { GAP, LIST_ROW } from '@/theme/measures';
import { SwipeAway } from './SwipeAway';

interface Props {
  reading: Reading;
  position: number;
  mark: { id: string; createdAt: string };
  icon?: ReactNode;
  children: ReactNode;
  /** What a screen reader calls the long press. */
  editLabel: string;
  onEdit: () => void;
  onDelete: () => void;
}

/** A bookmark or a highlight in its list. A tap goes there, a long press edits it, and a swipe deletes it. */
export function PlaceRow({ reading, position, mark, icon, children, editLabel, onEdit, onDelete }: Props) {
  const moment = useMoment(mark.createdAt);
  // The page number and the chapter fill in as the pages are counted.
  useReadingState(reading);
  const chapter = reading.chapterAt(position);

  function visit() {
    reading.goToPosition(position);
    goBack();
  }

  return (
    <SwipeAway id={mark.id} onSwipedAway={onDelete}>
      {(isAtRest) => (
        <Tappable
          onPress={() => isAtRest() && visit()}
          onLongPress={onEdit}
          accessibilityActions={[
            { name: 'edit', label: editLabel },
            { name: 'delete', label: t('common.delete') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'edit' ? onEdit() : onDelete()
          }
          style={styles.row}
        >
          {icon}
          <View style={styles.about}>
            {children}
            <View style={styles.details}>
              <AppText kind="detail" tone="inkBody">
                {t('common.page', { page: reading.pageOf(position) ?? '…' })}
              </AppText>
              <AppText kind="detail" tone="inkQuiet" numberOfLines={1} style={styles.chapter}>
                {chapter && `· ${chapter.text}`}
              </AppText>
              <AppText kind="detail" tone="inkQuiet">
                {moment}
              </AppText>
            </View>
          </View>
        </Tappable>
      )}
    </SwipeAway>
  );
}

const styles = StyleSheet.create({
  row: LIST_ROW,
  about: { flex: 1, gap: GAP.x1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.x2 },
  chapter: { flex: 1 },
});
