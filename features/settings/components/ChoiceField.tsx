import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import type { StringKey } from '@/lib/i18n/translate';
import { useLibrary } from '@/lib/library/context';
import { SETTING_CHOICES } from '@/lib/settings/schema';
import { Chip } from '@/shared/components/Chip';
import { GAP } from '@/theme/measures';
import { Field } from './Field';

interface Props {
  name: keyof typeof SETTING_CHOICES;
  value: string;
  hint?: string;
}

export const ChoiceField = memo(function ChoiceField({ name, value, hint }: Props) {
  const { settings } = useLibrary();
  const label = t(`settings.${name}.label`);
  const choices = SETTING_CHOICES[name];
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={t(`settings.${name}.${choice}` as StringKey)}
            chosen={choice === value}
            onPress={() => settings.save({ [name]: choice })}
            style={choices.length === 3 ? styles.third : styles.half}
          />
        ))}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.x2 },
  third: { flexGrow: 1, minWidth: '22%', paddingHorizontal: GAP.x2 },
  half: { flexGrow: 1, minWidth: '48%', paddingHorizontal: GAP.x2 },
});
