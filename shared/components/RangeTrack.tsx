import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { useThumb } from './useThumb';

export interface RangeTrackProps {
  label: string;
  value: number;
  /** What a screen reader says for the value. */
  valueText: string;
  range: { min: number; max: number; step: number };
  /** The value at the end of a drag, or after a step by a key or a screen reader. */
  onChange: (value: number) => void;
  /** Each value that the thumb passes under a finger. */
  onDrag: (value: number) => void;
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
  onDrag,
  leftward,
  idle,
  disabled,
}: RangeTrackProps) {
  const tones = useTones();
  const thumb = useThumb(onDrag, onChange);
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
      onValueChange={(moved) => thumb.move(Number(moved.toFixed(2)))}
      onSlidingStart={thumb.grab}
      onSlidingComplete={thumb.release}
      minimumTrackTintColor={tint}
      maximumTrackTintColor={tones.inkFaint}
      thumbTintColor={tint}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, flexShrink: 1, height: TOUCH_TARGET },
});
