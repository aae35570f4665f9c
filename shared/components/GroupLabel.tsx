import { StyleSheet } from 'react-native';
import { GAP } from '@/theme/measures';
import { AppText } from './AppText';

export function GroupLabel({ children }: { children: string }) {
  return (
    <AppText kind="caption" tone="inkQuiet" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: GAP.x6, marginBottom: GAP.x2, marginHorizontal: GAP.x4 },
});
