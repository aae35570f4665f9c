import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { THUMB } from '@/theme/measures';
import { useTones } from '@/theme/tones';

export interface RangeTrackProps {
  label: string;
  value: number;
  /** What a screen reader says for the value. */
  valueText: string;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
  /** Puts the least value on the right. */
  leftward?: boolean;
  /** Greys a slider whose value is not in force. */
  idle?: boolean;
  disabled?: boolean;
}

export function RangeTrack({
  label,
  value,
  valueText,
  range,
  onChange,
  leftward,
  idle,
  disabled,
}: RangeTrackProps) {
  const tones = useTones();
  const tint = idle ? tones.inkFaint : tones.vermilion;
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      inverted={leftward}
      disabled={disabled}
      tapToSeek
      // The native sliders count in single precision, and report 0.15 as 0.15000000596.
      onValueChange={(moved) => onChange(Number(moved.toFixed(2)))}
      minimumTrackTintColor={tint}
      maximumTrackTintColor={tones.inkFaint}
      thumbTintColor={tint}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, flexShrink: 1, height: THUMB },
});
