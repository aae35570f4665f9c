import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { useLibrary, useSettings } from '@/lib/library/context';
import { BUNDLED_FONTS, SETTING_RANGES } from '@/lib/settings/schema';
import { Chip } from '@/shared/components/Chip';
import { SchemePicker } from '@/shared/components/SchemePicker';
import { GAP } from '@/theme/measures';
import { AmountStepper } from './AmountStepper';

/** Twice the step of the Settings screen, so that each tap shows on the page. */
const LINE_SPACINGS = { ...SETTING_RANGES.lineSpacing, step: 2 * SETTING_RANGES.lineSpacing.step };

/** The settings that are changed most, while the page stays in view. */
export function QuickPane() {
  const { settings } = useLibrary();
  const { bodySize, lineSpacing, fontId } = useSettings();
  return (
    <>
      <View style={styles.pair}>
        <AmountStepper
          label={t('settings.bodySize')}
          value={bodySize}
          range={SETTING_RANGES.bodySize}
          onChange={(size) => settings.save({ bodySize: size })}
        />
        <AmountStepper
          label={t('settings.lineSpacing')}
          value={lineSpacing}
          range={LINE_SPACINGS}
          onChange={(lineSpacing) => settings.save({ lineSpacing })}
        />
      </View>
      <View role="radiogroup" aria-label={t('settings.font')} style={styles.pair}>
        {BUNDLED_FONTS.map(({ id, style }) => (
          <Chip
            key={id}
            label={t(`fonts.${style}`)}
            chosen={id === fontId}
            onPress={() => settings.save({ fontId: id })}
            style={styles.half}
          />
        ))}
      </View>
      <SchemePicker />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'flex-end', gap: GAP.x2 },
  half: { flex: 1 },
});
