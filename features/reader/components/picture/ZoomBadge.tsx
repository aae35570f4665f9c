import { StyleSheet, View } from 'react-native';
import type { PagePicture } from '@/engine/layout/page';
import { Icon } from '@/shared/components/Icon';
import { placed } from '@/shared/page/placed';
import { CORNER, GAP } from '@/theme/measures';
import { TONES, TonesContext } from '@/theme/tones';
import { zoomCornerOf } from '../../lib/tapZones';

/** Marks the corner of a picture that opens it. It is dark by day too, since most pictures are lines on white. */
export function ZoomBadge({ picture }: { picture: PagePicture }) {
  return (
    <View testID="zoom-badge" style={[placed(zoomCornerOf(picture)), styles.corner]}>
      <View style={styles.badge}>
        <TonesContext value={TONES.night}>
          <Icon name="maximize-2" size={14} />
        </TonesContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { padding: GAP.x2 },
  badge: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: TONES.night.edge,
    opacity: 0.9,
  },
});
