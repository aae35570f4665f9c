import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { SETTING_RANGES } from '@/lib/settings/schema';
import { saveSettings, useSettings } from '@/lib/settings/store';
import { GAP } from '@/theme/measures';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { RangeTrack } from './RangeTrack';

/** Where the thumb rests while the system sets the brightness. */
const RESTING_LEVEL = 0.5;

/** The reading brightness, with the way back to the system's. */
export function BrightnessControl() {
  const { brightness } = useSettings();
  const followsSystem = brightness === null;
  return (
    <View style={styles.row}>
      <Icon name="sun" tone="inkQuiet" />
      <RangeTrack
        label={t('overlay.brightness')}
        value={brightness ?? RESTING_LEVEL}
        valueText={followsSystem ? t('overlay.system') : `${Math.round(brightness * 100)}%`}
        range={SETTING_RANGES.brightness}
        idle={followsSystem}
        onChange={(level) => saveSettings({ brightness: level })}
      />
      <Chip
        role="checkbox"
        label={t('overlay.system')}
        aria-label={t('overlay.useSystem')}
        chosen={followsSystem}
        onPress={() => saveSettings({ brightness: followsSystem ? RESTING_LEVEL : null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.x3 },
});
