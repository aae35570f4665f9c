import { StyleSheet, View } from 'react-native';
import { formatCount, formatNumber } from '@/lib/i18n/formatCount';
import { t } from '@/lib/i18n/strings';
import { AppText } from '@/shared/components/AppText';
import { ProgressLine } from '@/shared/components/ProgressLine';
import { useAnnouncement } from '@/shared/components/useAnnouncement';
import { GAP } from '@/theme/measures';
import type { SearchResults } from '../lib/startSearch';

function summaryOf({ matches: { length }, status }: Pick<SearchResults, 'matches' | 'status'>): string {
  const count = formatNumber(length);
  if (status === 'searching') return t(length === 0 ? 'search.searching' : 'search.soFar', { count });
  if (status !== 'done') return t(`search.${status}`, { count });
  return length === 0 ? t('search.none') : formatCount(length, 'match');
}

/** How many matches there are, and how far the search has come. `results` is null until its first report. */
export function SearchStatus({ results }: { results: SearchResults | null }) {
  const { matches = [], status = 'searching', progress = 0 } = results ?? {};
  const summary = summaryOf({ matches, status });
  const isOver = status !== 'searching';
  useAnnouncement(isOver ? summary : '');
  return (
    <View style={styles.status} testID={isOver ? 'search-done' : undefined}>
      <AppText
        kind="detail"
        tone={status === 'failed' ? 'vermilion' : 'inkQuiet'}
        role="status"
        aria-busy={!isOver}
      >
        {summary}
      </AppText>
      {!isOver && progress > 0 && (
        <View style={styles.progress}>
          <ProgressLine fraction={progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: GAP.x3, paddingBottom: GAP.x2, marginHorizontal: GAP.x4 },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 2 },
});
