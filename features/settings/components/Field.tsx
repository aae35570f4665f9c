import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { GAP } from '@/theme/measures';

interface Props {
  label: string;
  hint?: string;
  /** At the end of the label's line. */
  beside?: ReactNode;
  /** Under the label. */
  children?: ReactNode;
}

/** The layout of every row in Settings. */
export function Field({ label, hint, beside, children }: Props) {
  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <View style={styles.names}>
          <AppText>{label}</AppText>
          {!!hint && (
            <AppText kind="detail" tone="inkQuiet">
              {hint}
            </AppText>
          )}
        </View>
        {beside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: GAP.x2, paddingHorizontal: GAP.x4, paddingVertical: GAP.x3 },
  line: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: GAP.x3 },
  names: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
