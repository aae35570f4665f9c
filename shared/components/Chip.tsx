import { StyleSheet } from 'react-native';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { Tappable, type TappableProps } from './Tappable';
import { AppText } from './AppText';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  chosen: boolean;
}

/** One option, ringed in the accent while it is the chosen one. */
export function Chip({ label, chosen, style, ...rest }: Props) {
  const tones = useTones();
  const colors = chosen
    ? { borderColor: tones.vermilion }
    : { borderColor: tones.edge, backgroundColor: tones.well };
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      {...rest}
      style={[styles.chip, !chosen && styles.thinEdge, colors, style]}
    >
      <AppText kind="action" tone={chosen ? 'vermilion' : 'inkBody'} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.x3,
    borderWidth: 2,
    borderRadius: CORNER.round,
  },
  label: { textAlign: 'center' },
  thinEdge: { borderWidth: 1, marginHorizontal: 1 },
});
