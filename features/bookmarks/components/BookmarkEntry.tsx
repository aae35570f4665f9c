import { StyleSheet, View } from 'react-native';
import type { Bookmark } from '@/lib/bookmarks/store';
import { formatMoment } from '@/lib/i18n/formatMoment';
import { t } from '@/lib/i18n/strings';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/Tappable';
import { AppText } from '@/shared/components/AppText';
import { GAP, LIST_ROW } from '@/theme/measures';
import { SwipeAway } from './SwipeAway';

interface Props {
  bookmark: Bookmark;
  /** Under the current settings. Null until the page index reaches it. */
  page: number | null;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function BookmarkEntry({ bookmark, page, onOpen, onRename, onDelete }: Props) {
  const { id, auto, snippet, createdAt } = bookmark;
  const label = bookmark.label || (auto ? t('bookmarks.auto') : '');
  return (
    <SwipeAway id={id} onSwipedAway={onDelete}>
      {(isAtRest) => (
        <Tappable
          onPress={() => isAtRest() && onOpen()}
          onLongPress={onRename}
          accessibilityActions={[
            { name: 'rename', label: t('bookmarks.rename') },
            { name: 'delete', label: t('common.delete') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'rename' ? onRename() : onDelete()
          }
          style={styles.entry}
        >
          <Icon name={auto ? 'clock' : 'bookmark'} tone={auto ? 'inkFaint' : 'vermilion'} />
          <View style={styles.about}>
            {!!label && <AppText kind="action">{label}</AppText>}
            <AppText kind="book" tone={snippet ? 'inkStrong' : 'inkQuiet'}>
              {snippet || t('reader.blankPage')}
            </AppText>
            <View style={styles.details}>
              <AppText kind="detail" tone="inkBody">
                {t('common.page', { page: page ?? '…' })}
              </AppText>
              <AppText kind="detail" tone="inkQuiet">
                {formatMoment(createdAt)}
              </AppText>
            </View>
          </View>
        </Tappable>
      )}
    </SwipeAway>
  );
}

const styles = StyleSheet.create({
  entry: LIST_ROW,
  about: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: GAP.x2 },
});
