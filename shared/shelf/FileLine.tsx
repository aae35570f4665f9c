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
      {!!folder && (
        <AppText kind="detail" tone="inkQuiet" numberOfLines={1} style={styles.folder}>
          {folder}
        </AppText>
      )}
      <AppText
        kind="detail"
        tone="inkQuiet"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={folder ? styles.nameInFolder : styles.name}
      >
        {name}
      </AppText>
      {!!extent && (
        <AppText kind="detail" tone="inkQuiet" style={styles.extent}>
          {extent}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  folder: { flexShrink: 1 },
  name: { flexShrink: 1 },
  nameInFolder: { maxWidth: '60%' },
  extent: { marginLeft: 'auto', paddingLeft: GAP.x2 },
});
