import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { GAP } from '@/theme/measures';

interface Props {
  /** Shown before the name, and shortened before it. */
  folder?: string;
  name: string;
  /** How much it holds, shown at the far end. */
  extent?: string;
}

/** The name of a file or a folder on one line. */
export function FileLine({ folder, name, extent }: Props) {
  return (
    <View style={styles.line}>
      <View style={styles.path}>
        {!!folder && (
          <AppText kind="detail" tone="inkQuiet" numberOfLines={1} style={styles.shortened}>
            {folder}
          </AppText>
        )}
        <AppText
          kind="detail"
          tone="inkQuiet"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={folder ? styles.nameInFolder : styles.shortened}
        >
          {name}
        </AppText>
      </View>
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
  path: { flex: 1, flexDirection: 'row' },
  shortened: { flexShrink: 1 },
  nameInFolder: { flexShrink: 0, maxWidth: '80%' },
});
