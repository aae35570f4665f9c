import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { Chip } from '@/shared/components/Chip';
import { OpenWorkScreen } from '@/shared/components/OpenWorkScreen';
import { GAP } from '@/theme/measures';
import { BookmarkList } from '../components/BookmarkList';
import { HighlightList } from '../components/HighlightList';

const TABS = [
  { title: 'bookmarks.title', List: BookmarkList },
  { title: 'highlights.title', List: HighlightList },
] as const;

export function BookmarksView() {
  const [shown, setShown] = useState<(typeof TABS)[number]>(TABS[0]);
  return (
    <OpenWorkScreen title={t('bookmarks.andHighlights')}>
      {(open) => (
        <>
          <View role="radiogroup" style={styles.tabs}>
            {TABS.map((tab) => (
              <Chip
                key={tab.title}
                label={t(tab.title)}
                chosen={tab === shown}
                onPress={() => setShown(tab)}
                style={styles.tab}
              />
            ))}
          </View>
          <shown.List {...open} />
        </>
      )}
    </OpenWorkScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: GAP.x2, paddingHorizontal: GAP.x4, paddingBottom: GAP.x2 },
  tab: { flex: 1 },
});
