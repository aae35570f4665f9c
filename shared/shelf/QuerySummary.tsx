import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/lib/i18n/formatCount';
import { t } from '@/lib/i18n/strings';
import type { Query } from '@/lib/library/rows';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/Tappable';
import { GAP } from '@/theme/measures';
import { isNarrowed } from './query';

interface Props {
  query: Query;
  count: number;
  onReset: () => void;
}

/** Heads a list that is narrowed or sorted: says how, and offers the whole list back. */
export function QuerySummary({ query, count, onReset }: Props) {
  const { status, order } = query;
  const facts = [
    isNarrowed(query) && t('shelf.found', { count: formatNumber(count) }),
    status && t(`status.${status}`),
    order && t(`order.${order}`),
  ];
  return (
    <>
      <View style={styles.line}>
        <AppText kind="caption" tone="inkQuiet" role="status" style={styles.facts}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        <Tappable onPress={onReset} style={styles.reset}>
          <AppText kind="caption" tone="vermilion">
            {t('shelf.reset')}
          </AppText>
        </Tappable>
      </View>
      {count === 0 && (
        <View style={styles.nothing}>
          <AppText kind="title">{t('shelf.nothingFound')}</AppText>
          <AppText tone="inkQuiet" style={styles.centred}>
            {t(status ? 'shelf.nothingFilteredHint' : 'shelf.nothingFoundHint')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: GAP.x4 },
  facts: { flex: 1 },
  reset: { justifyContent: 'center', paddingHorizontal: GAP.x4 },
  nothing: { alignItems: 'center', gap: GAP.x2, padding: GAP.x6 },
  centred: { textAlign: 'center' },
});
