import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { GAP } from '@/theme/measures';

/** The name of a file or a folder on one line, with how much it holds at the far end. */
export function FileLine({ name, extent }: { name: string; extent?: string }) {
  return (
    <View style={styles.line}>
      <AppText kind="detail" tone="inkQuiet" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {name}
      </AppText>
      {!!extent && (
        <AppText kind="detail" tone="inkQuiet">
          {extent}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GAP.x2 },
  name: { flex: 1 },
});
