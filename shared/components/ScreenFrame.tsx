import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/theme/measures';
import { useTones } from '@/theme/tones';

interface Props {
  children: ReactNode;
  /** Whether the content may be wider than one column. */
  wide?: boolean;
}

/** The ground of every screen but the page: clear of the system's bars and cut-outs. */
export function ScreenFrame({ children, wide = false }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clearance = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, clearance, { backgroundColor: useTones().canvas }]}>
      <View style={[styles.column, !wide && styles.narrow]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  narrow: { maxWidth: COLUMN_WIDTH },
});
