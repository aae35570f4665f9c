import { useSyncExternalStore } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatCount, formatNumber } from '@/lib/i18n/formatCount';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import type { Item } from '@/lib/library/records';
import { AppText } from '@/shared/components/AppText';
import { ProgressLine } from '@/shared/components/ProgressLine';
import { GAP } from '@/theme/measures';

/** Says that an item's files are still being copied in, or that the copying was cut off. Nothing once it is saved. */
export function SavingProgress({ item, style }: { item: Item; style?: StyleProp<ViewStyle> }) {
  const { storing } = useLibrary();
  const progress = useSyncExternalStore(storing.subscribe, () => storing.get().get(item.id));
  if (!progress && item.missingFiles === 0) return null;
  return (
    <View style={[styles.lines, style]}>
      {progress ? (
        <>
          <AppText kind="detail" tone="inkBody">
            {t('shelf.saving', { done: formatNumber(progress.done), total: formatNumber(progress.total) })}
          </AppText>
          <ProgressLine fraction={progress.done / progress.total} />
        </>
      ) : (
        <AppText kind="detail" tone="vermilion">
          {t('shelf.interrupted', { files: formatCount(item.missingFiles, 'file') })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: GAP.x1 },
});
