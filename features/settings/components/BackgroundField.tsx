import { StyleSheet, View } from 'react-native';
import { usePickers } from '@/lib/device/usePickers';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import { PillButton } from '@/shared/components/PillButton';
import { useFileOpener } from '@/shared/fileOpener/context';
import { GAP } from '@/theme/measures';
import { Field } from './Field';

export function BackgroundField({ isSet }: { isSet: boolean }) {
  const { settings, backgrounds } = useLibrary();
  const pickers = usePickers();
  const opener = useFileOpener();

  async function chooseBackground() {
    const unchanged = t('settings.background.kept');
    const file = await pickers
      .picture()
      .catch(() => opener.showMessage(t('settings.background.refused'), unchanged));
    if (!file) return;
    try {
      await settings.save({ bgImageUri: await backgrounds.add(file) });
    } catch (error) {
      opener.showRefusal(error, unchanged);
    }
  }

  return (
    <Field label={t('settings.background.label')} hint={t('settings.background.hint')}>
      <View style={styles.buttons}>
        <PillButton
          wide
          look="quiet"
          icon="image"
          label={t('settings.background.pick')}
          onPress={chooseBackground}
        />
        {isSet && (
          <PillButton
            wide
            look="quiet"
            label={t('settings.background.clear')}
            onPress={() => settings.save({ bgImageUri: null })}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.x2 },
});
