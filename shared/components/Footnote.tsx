import { StyleSheet } from 'react-native';
import { GAP } from '@/theme/measures';
import { AppText } from './AppText';

/** A line of help under a card. */
export function Footnote({ children }: { children: string }) {
  return (
    <AppText kind="detail" tone="inkQuiet" style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: GAP.x3, marginHorizontal: GAP.x4 },
});
