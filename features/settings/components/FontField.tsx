import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useFontFiles } from '@/lib/fonts/store';
import { t } from '@/lib/i18n/strings';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/Tappable';
import { AppText } from '@/shared/components/AppText';
import { Field } from './Field';

export function FontField({ fontId }: { fontId: string }) {
  const name = useFontFiles().find((font) => font.id === fontId)?.name ?? t('fonts.builtIn');
  return (
    <Tappable aria-label={`${t('settings.font')}, ${name}`} onPress={() => router.navigate('/fonts')}>
      <Field
        label={t('settings.font')}
        beside={
          <>
            <AppText tone="inkQuiet" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <Icon name="chevron-right" size={18} tone="inkFaint" />
          </>
        }
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '55%' },
});
