import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/theme/measures';
import { useTones } from '@/theme/tones';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Without a label it is decoration beside a figure, and screen readers skip it. */
  label?: string;
  /** For progress through a book, whose pages turn leftward. */
  leftward?: boolean;
}

export function ProgressLine({ fraction, label, leftward = false }: Props) {
  const tones = useTones();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      accessible={!!label}
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, leftward && styles.leftward, { backgroundColor: tones.edge }]}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: tones.vermilion }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 3, borderRadius: CORNER.round },
  leftward: { alignItems: 'flex-end' },
  done: { height: 3, minWidth: 3, borderRadius: CORNER.round },
});
