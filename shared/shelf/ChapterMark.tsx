import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { CORNER, LIST_ROW } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { TILE_WIDTH } from './ShelfRow';

/** One knot on the thread that runs through the rows of a sequence. */
export function ChapterMark({ index, count }: { index: number; count: number }) {
  const { inkFaint } = useTones();
  const drawn = { backgroundColor: inkFaint };
  return (
    <View aria-hidden style={styles.column}>
      <View style={[styles.thread, index > 0 && drawn]} />
      <View style={[styles.knot, { borderColor: inkFaint }]}>
        <Icon name="link-2" size={16} tone="inkBody" />
      </View>
      <View style={[styles.thread, index < count - 1 && drawn]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: TILE_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    marginVertical: -LIST_ROW.paddingVertical,
  },
  thread: { flex: 1, width: 1 },
  knot: { padding: 6, borderWidth: 1, borderRadius: CORNER.round, transform: [{ rotate: '90deg' }] },
});
