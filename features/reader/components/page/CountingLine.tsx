import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { ProgressLine } from '@/shared/components/ProgressLine';
import { useHasWaited } from '../../hooks/useHasWaited';

/** Shows how far a long count of the pages has come. */
export function CountingLine({ fraction, bottom }: { fraction: number; bottom: number }) {
  if (!useHasWaited()) return null;
  return (
    <View style={[styles.line, { top: bottom - 4 }]}>
      <ProgressLine fraction={fraction} label={t('reader.counting')} leftward />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', alignSelf: 'center', width: 96, pointerEvents: 'none' },
});
