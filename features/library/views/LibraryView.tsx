import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import type { Item } from '@/lib/library/records';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { Message } from '@/shared/components/Message';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { CoverTile } from '@/shared/shelf/CoverTile';
import { FindBar } from '@/shared/shelf/FindBar';
import { FEW_ROWS, NO_QUERY } from '@/shared/shelf/query';
import { GAP } from '@/theme/measures';
import { LibraryList } from '../components/LibraryList';
import { OpenButtons } from '../components/OpenButtons';
import { useLibraryRows } from '../hooks/useLibraryRows';

/** On a lower screen, such as a phone on its side, the find bar shares the title's line. */
const HEIGHT_FOR_TWO_LINES = 480;

function holdManyWorks(items: readonly Item[]): boolean {
  const counts = items.slice(0, FEW_ROWS + 1).map((item) => (item.kind === 'set' ? item.workCount : 1));
  return counts.reduce((sum, count) => sum + count, 0) > FEW_ROWS;
}

export function LibraryView() {
  const [query, setQuery] = useState(NO_QUERY);
  const rows = useLibraryRows(query);
  const { width, height } = useWindowDimensions();
  const isLow = height < HEIGHT_FOR_TWO_LINES && width > HEIGHT_FOR_TWO_LINES;
  const reset = () => setQuery(NO_QUERY);
  const findBar = (holdManyWorks(rows.recent) || !!rows.found) && (
    <FindBar
      query={query}
      ownOrder={t('order.recent')}
      onChange={setQuery}
      style={isLow ? styles.findBeside : styles.findBelow}
    />
  );
  return (
    <ScreenFrame>
      <View style={styles.masthead}>
        <AppText kind="display" role="heading" style={styles.title}>
          {t('library.title')}
        </AppText>
        {isLow && findBar}
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {!isLow && findBar}
      {rows.recent.length > 0 ? (
        <LibraryList {...rows} onReset={reset} />
      ) : (
        <Message
          figure={<CoverTile title="本" width={84} />}
          title={t('library.empty')}
          hint={t('library.emptyHint')}
        />
      )}
      <OpenButtons onPicked={reset} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  masthead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: GAP.x2,
    paddingLeft: GAP.x4,
  },
  title: { flexShrink: 1, marginLeft: GAP.x1 },
  findBeside: { flex: 1, marginLeft: GAP.x6 },
  findBelow: { paddingLeft: GAP.x4, paddingRight: GAP.x2, paddingBottom: GAP.x2 },
});
