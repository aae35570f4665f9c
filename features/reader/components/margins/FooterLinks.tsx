import { StyleSheet, View } from 'react-native';
import type { Reading } from '@/engine/book/reading';
import { useSettings } from '@/lib/library/context';
import { useReadingState } from '@/lib/reading/openReading';
import { placed } from '@/shared/page/placed';
import { GAP, TOUCH_TARGET } from '@/theme/measures';
import type { ScreenAreas } from '../../hooks/useScreenAreas';
import { LEAST_PILL_HEIGHT, paperRoundText } from '../../lib/marginRoom';
import { FinishedLink } from './FinishedLink';
import { WayBackLink } from './WayBackLink';

/** The width of "1234 / 5678", with a gap on each side. */
const PAGE_NUMBER_EMS = 6.5;

interface Props {
  workId: string;
  reading: Reading;
  areas: ScreenAreas;
}

/** On both sides of the page number: the way on from the last page, and the way back after a jump. */
export function FooterLinks({ workId, reading, areas }: Props) {
  const { isLastPage } = useReadingState(reading);
  const { pageNumSize } = useSettings();
  const { safe } = areas;
  const room = {
    width: (safe.width - PAGE_NUMBER_EMS * pageNumSize) / 2 - GAP.x2,
    height: paperRoundText(areas).below,
  };
  return (
    <View
      style={[placed({ ...safe, y: safe.y + safe.height - TOUCH_TARGET, height: TOUCH_TARGET }), styles.row]}
    >
      {isLastPage && <FinishedLink workId={workId} room={room} />}
      <View style={styles.between} />
      {/* It stays for several pages, so it must never hide text. The menu has it too. */}
      {room.height >= LEAST_PILL_HEIGHT && <WayBackLink {...{ workId, reading, room }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: GAP.x2, pointerEvents: 'box-none' },
  between: { flexGrow: 1, pointerEvents: 'none' },
});
