import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { useLibrary, useSetting } from '@/lib/library/context';
import { SETTING_RANGES } from '@/lib/settings/schema';
import { GAP } from '@/theme/measures';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { RangeTrack } from './RangeTrack';

/** Where the thumb rests while the system sets the brightness. */
const RESTING_LEVEL = 0.5;

/** The reading brightness, with the way back to the system's. */
export function BrightnessControl() {
  const { settings } = useLibrary();
  const brightness = useSetting((saved) => saved.brightness);
  const followsSystem = brightness === null;
  const valueText = followsSystem ? t('overlay.system') : `${Math.round(brightness * 100)}%`;
  const setLevel = (level: number | null) => settings.save({ brightness: level });
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.level}>
        <Icon name="sun" size={18} tone="inkQuiet" />
        {!followsSystem && (
          <AppText kind="tag" tone="inkBody">
            {valueText}
          </AppText>
        )}
      </View>
      <RangeTrack
        label={t('overlay.brightness')}
        value={brightness ?? RESTING_LEVEL}
        valueText={valueText}
        range={SETTING_RANGES.brightness}
        idle={followsSystem}
        onDrag={setLevel}
        onChange={setLevel}
      />
      <Chip
        role="checkbox"
        label={t('overlay.system')}
        aria-label={t('overlay.useSystem')}
        chosen={followsSystem}
        onPress={() => setLevel(followsSystem ? RESTING_LEVEL : null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.x2 },
  // Wide enough for 100%, so that the track does not move under the finger.
  level: { minWidth: GAP.x8, alignItems: 'center' },
});
