import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { GAP } from '@/theme/measures';

interface Props {
  fact: string | null;
  /** A word in the accent colour, after the fact. */
  badge?: string | null;
  /** At the far end. */
  aside: string;
}

/** The last line of a row. */
export function FactLine({ fact, badge, aside }: Props) {
  return (
    <View style={styles.line}>
      <View style={styles.facts}>
        {!!fact && (
          <AppText kind="detail" tone="inkBody">
            {fact}
          </AppText>
        )}
        {!!badge && (
          <AppText kind="caption" tone="vermilion">
            {badge}
          </AppText>
        )}
      </View>
      <AppText kind="detail" tone="inkQuiet">
        {aside}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: GAP.x2 },
  facts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: GAP.x2 },
});
