import { StyleSheet } from 'react-native';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  chosen: boolean;
}

/** One option, filled while it is the chosen one. */
export function Chip({ label, chosen, style, ...rest }: Props) {
  const tones = useTones();
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      {...rest}
      style={[styles.chip, { backgroundColor: chosen ? tones.inkStrong : tones.well }, style]}
    >
      <Words kind="action" tone={chosen ? 'onFill' : 'inkBody'}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.x3,
    borderRadius: CORNER.round,
  },
});
