import { StyleSheet, View } from 'react-native';
import { formatSize } from '@/lib/i18n/formatSize';
import { AppText } from '@/shared/components/AppText';
import { GAP } from '@/theme/measures';

/** The name of a file or a folder on one line, with its length in bytes if that is given. */
export function FileLine({ name, size }: { name: string; size?: number }) {
  return (
    <View style={styles.line}>
      <AppText kind="detail" tone="inkQuiet" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {name}
      </AppText>
      {size !== undefined && (
        <AppText kind="detail" tone="inkQuiet">
          {formatSize(size)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GAP.x2 },
  name: { flex: 1 },
});
