import { StyleSheet, View } from 'react-native';
import { TITLE_SLIP } from '@/theme/bindings';
import { CORNER } from '@/theme/measures';
import { clothFor, useTileOpacity } from './CoverTile';

const SPINE_HEIGHTS = ['92%', '100%', '86%'] as const;

/** A few volumes standing side by side, in the room of one cover. */
export function SetTile({ title, width }: { title: string; width: number }) {
  const opacity = useTileOpacity();
  return (
    <View aria-hidden style={[styles.volumes, { width, height: width * 1.4, gap: width / 22, opacity }]}>
      {SPINE_HEIGHTS.map((height, volume) => (
        <View key={height} style={[styles.spine, { height, backgroundColor: clothFor(title, volume) }]}>
          <View style={styles.slip} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  volumes: { flexDirection: 'row', alignItems: 'flex-end' },
  spine: { flex: 1, borderRadius: CORNER.tile / 2 },
  slip: { top: '12%', left: '28%', width: '44%', height: '42%', backgroundColor: TITLE_SLIP.ground },
});
