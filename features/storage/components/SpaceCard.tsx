import { StyleSheet, View } from 'react-native';
import { formatSize } from '@/lib/i18n/formatSize';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import { AppText } from '@/shared/components/AppText';
import { Panel } from '@/shared/components/Panel';
import { MenuLine } from '@/shared/shelf/MenuLine';
import { useSpaceUsed } from '@/shared/shelf/useSpaceUsed';
import { GAP } from '@/theme/measures';

const KINDS = ['books', 'fonts', 'backgrounds', 'cache'] as const;

export function SpaceCard() {
  const { shelf } = useLibrary();
  const space = useSpaceUsed();
  const sizeOf = (kind: keyof NonNullable<typeof space>) => (space ? formatSize(space[kind]) : '…');
  return (
    <>
      <Panel last={false} style={styles.figures}>
        <View accessible style={styles.line}>
          <AppText kind="title">{t('storage.total')}</AppText>
          <AppText kind="title" testID="space-used">
            {sizeOf('total')}
          </AppText>
        </View>
        {KINDS.map((kind) => (
          <View accessible key={kind} style={styles.line}>
            <AppText tone="inkBody">{t(`storage.${kind}`)}</AppText>
            <AppText tone="inkQuiet">{sizeOf(kind)}</AppText>
          </View>
        ))}
      </Panel>
      <Panel first={false} style={styles.action}>
        <MenuLine
          icon="wind"
          label={t('storage.clearCache')}
          hint={t('storage.clearCacheHint')}
          disabled={!space?.cache}
          onPress={() => shelf.clearCache()}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { gap: GAP.x2, padding: GAP.x4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: GAP.x2 },
  action: { paddingHorizontal: GAP.x3 },
});
