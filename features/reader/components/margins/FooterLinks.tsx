import { StyleSheet, View } from 'react-native';
import type { Reading } from '@/engine/book/reading';
import type { Region } from '@/engine/layout/geometry';
import { t } from '@/lib/i18n/strings';
import type { Work } from '@/lib/library/records';
import { useReadingState } from '@/lib/reading/openReading';
import { Icon } from '@/shared/components/Icon';
import { placed } from '@/shared/page/placed';
import { GAP, THUMB } from '@/theme/measures';
import { holds } from '../../lib/ranges';
import { FinishedLink } from './FinishedLink';
import { MarginLink } from './MarginLink';

function WayBackLink({ reading, place }: { reading: Reading; place: number }) {
  const label = t('reader.backToPage', { page: reading.pageOf(place) ?? '…' });
  return (
    <MarginLink label={label} onPress={() => reading.goToPosition(place)}>
      <Icon name="rotate-ccw" size={12} tone="vermilion" />
    </MarginLink>
  );
}

/** In the footer's corners: the way on from the last page, and the way back after a jump. */
export function FooterLinks({ work, reading, footer }: { work: Work; reading: Reading; footer: Region }) {
  const { isLastPage, pageRange } = useReadingState(reading);
  const wayBack = work.wayBack && !holds(pageRange, work.wayBack.charOffset) ? work.wayBack : null;
  if (!isLastPage && !wayBack) return null;
  return (
    <View style={[placed({ ...footer, y: footer.y + footer.height - THUMB, height: THUMB }), styles.row]}>
      {isLastPage && <FinishedLink workId={work.id} />}
      <View style={styles.between} />
      {wayBack && <WayBackLink reading={reading} place={wayBack.charOffset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: GAP.x2, pointerEvents: 'box-none' },
  between: { flexGrow: 1, pointerEvents: 'none' },
});
