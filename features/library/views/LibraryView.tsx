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
import { GAP, TOUCH_TARGET } from '@/theme/measures';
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
  return (
    <ScreenFrame>
      <View style={[styles.masthead, isLow && styles.oneLine]}>
        <AppText kind="display" role="heading" style={styles.title}>
          {t('library.title')}
        </AppText>
        {(holdManyWorks(rows.recent) || !!rows.found) && (
          <FindBar
            query={query}
            ownOrder={t('order.recent')}
            onChange={setQuery}
            style={isLow && styles.findBeside}
          />
        )}
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
          style={styles.settings}
        />
      </View>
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
  masthead: { rowGap: GAP.x2, columnGap: GAP.x6, padding: GAP.x2, paddingLeft: GAP.x4 },
  oneLine: { flexDirection: 'row', paddingRight: GAP.x2 + TOUCH_TARGET },
  title: { marginLeft: GAP.x1, paddingVertical: GAP.x1 },
  findBeside: { flex: 1 },
  settings: { position: 'absolute', top: GAP.x2, right: GAP.x2 },
});
