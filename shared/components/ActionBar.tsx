import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/theme/measures';

/** Buttons side by side, or one under another when their labels need the room. */
export function ActionBar({ children }: { children: ReactNode }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP.x2,
    paddingHorizontal: GAP.x4,
    paddingVertical: GAP.x3,
  },
});
