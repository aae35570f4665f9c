import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import type { RangeTrackProps } from '@/shared/components/RangeTrack';
import { StepButton } from '@/shared/components/StepButton';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';

/** A labelled number between a minus and a plus. */
export function AmountStepper(props: Pick<RangeTrackProps, 'label' | 'value' | 'range' | 'onChange'>) {
  return (
    <View style={styles.stepper}>
      <AppText kind="tag" tone="inkBody" style={styles.centred}>
        {props.label}
      </AppText>
      <View style={[styles.pill, { backgroundColor: useTones().well }]}>
        <StepButton direction="decrease" {...props} />
        <AppText kind="action" aria-live="polite" style={[styles.centred, styles.amount]}>
          {props.value}
        </AppText>
        <StepButton direction="increase" {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, gap: GAP.x1 },
  pill: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER.round },
  centred: { textAlign: 'center' },
  amount: { flex: 1, fontVariant: ['tabular-nums'] },
});
