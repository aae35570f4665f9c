import { StyleSheet } from 'react-native';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { AppText } from './AppText';

const LOOKS = {
  main: { fill: 'button', rim: 'button', text: 'onButton' },
  quiet: { fill: 'surface', rim: 'inkFaint', text: 'inkStrong' },
  destructive: { fill: 'vermilion', rim: 'vermilion', text: 'onFill' },
} as const;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  /** Shares out the width of a row with the buttons beside it. */
  wide?: boolean;
}

export function PillButton({ label, icon, look = 'main', wide = false, style, ...rest }: Props) {
  const tones = useTones();
  const { fill, rim, text } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      {...rest}
      style={[
        styles.pill,
        wide && styles.wide,
        { backgroundColor: tones[fill], borderColor: tones[rim] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} tone={text} />}
      <AppText kind="action" tone={text} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.x2,
    paddingHorizontal: GAP.x4,
    paddingVertical: GAP.x2,
    borderRadius: CORNER.round,
    borderWidth: StyleSheet.hairlineWidth,
  },
  wide: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
