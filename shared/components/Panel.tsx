import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER } from '@/theme/measures';
import { useTones } from '@/theme/tones';

interface Props extends ViewProps {
  /** A recycled list draws its one card in slices, of which only the first and last have corners. */
  first?: boolean;
  last?: boolean;
}

/** A card, or one row's slice of a card. */
export function Panel({ first = true, last = true, style, ...rest }: Props) {
  const tones = useTones();
  const colors = { backgroundColor: tones.surface, borderColor: tones.edge };
  return <View {...rest} style={[styles.slice, first && styles.first, last && styles.last, colors, style]} />;
}

const styles = StyleSheet.create({
  slice: { borderWidth: StyleSheet.hairlineWidth, borderTopWidth: 0, overflow: 'hidden' },
  first: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
  },
  last: { borderBottomLeftRadius: CORNER.card, borderBottomRightRadius: CORNER.card },
});
