import { StyleSheet, View } from 'react-native';
import { pickPicture } from '@/lib/device/pickers';
import { t } from '@/lib/i18n/strings';
import { storeBackground } from '@/lib/settings/background';
import { PillButton } from '@/shared/components/PillButton';
import { showRefusal, showRefusalText } from '@/shared/opening/openingState';
import { GAP } from '@/theme/measures';
import { commitChange } from '../hooks/useDraft';
import { Field } from './Field';

async function chooseBackground(): Promise<void> {
  const unchanged = t('settings.background.kept');
  const file = await pickPicture().catch(() => showRefusalText(t('settings.background.refused'), unchanged));
  if (!file) return;
  try {
    commitChange({ bgImageUri: await storeBackground(file) });
  } catch (error) {
    showRefusal(error, unchanged);
  }
}

export function BackgroundField({ isSet }: { isSet: boolean }) {
  return (
    <Field label={t('settings.background.label')}>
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
            onPress={() => commitChange({ bgImageUri: null })}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.x2 },
});
