import { StyleSheet, View } from 'react-native';
import { formatMoment } from '@/lib/i18n/formatMoment';
import { t } from '@/lib/i18n/strings';
import type { Work } from '@/lib/library/work';
import { GAP } from '@/theme/measures';
import { AppText } from './AppText';

/** "12 / 340", or as much of that as is known. */
function pagesOf({ lastPage, totalPages }: Work): string {
  if (lastPage === null) return '';
  return totalPages === null ? t('common.page', { page: lastPage }) : `${lastPage} / ${totalPages}`;
}

/** How far a work has been read, and when. */
export function ReadingProgress({ work }: { work: Work }) {
  return (
    <View style={styles.line}>
      <AppText kind="detail" tone="inkBody">
        {pagesOf(work)}
      </AppText>
      <AppText kind="detail" tone="inkQuiet">
        {formatMoment(work.lastOpenedAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: GAP.x2 },
});
