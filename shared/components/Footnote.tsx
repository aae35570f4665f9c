import { StyleSheet } from 'react-native';
import { GAP } from '@/theme/measures';
import { Words } from './Words';

/** A line of help under a card. */
export function Footnote({ children }: { children: string }) {
  return (
    <Words kind="detail" tone="inkQuiet" style={styles.note}>
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: GAP.x3, marginHorizontal: GAP.x4 },
});
