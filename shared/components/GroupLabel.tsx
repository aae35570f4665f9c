import { StyleSheet } from 'react-native';
import { GAP } from '@/theme/measures';
import { Words } from './Words';

export function GroupLabel({ children }: { children: string }) {
  return (
    <Words kind="caption" tone="inkQuiet" role="heading" style={styles.label}>
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: GAP.x6, marginBottom: GAP.x2, marginHorizontal: GAP.x4 },
});
