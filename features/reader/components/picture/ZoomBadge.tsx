import { StyleSheet, View } from 'react-native';
import type { PagePicture } from '@/engine/layout/page';
import { Icon } from '@/shared/components/Icon';
import { placed } from '@/shared/page/placed';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { zoomCornerOf } from '../../lib/tapZones';

/** Marks the corner of a picture that opens it. */
export function ZoomBadge({ plate }: { plate: PagePicture }) {
  const { surface, edge } = useTones();
  return (
    <View testID="zoom-badge" style={[placed(zoomCornerOf(plate)), styles.corner]}>
      <View style={[styles.badge, { backgroundColor: surface, borderColor: edge }]}>
        <Icon name="maximize-2" size={13} tone="inkBody" />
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
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER.round,
    opacity: 0.85,
  },
});
