import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import type { StringKey } from '@/lib/i18n/translate';
import { useLibrary, useSetting } from '@/lib/library/context';
import { SETTING_CHOICES } from '@/lib/settings/schema';
import { Chip } from '@/shared/components/Chip';
import { GAP } from '@/theme/measures';
import { Field } from './Field';

type ChoiceName = keyof typeof SETTING_CHOICES;
type Choice<Name extends ChoiceName> = (typeof SETTING_CHOICES)[Name][number];

interface Props<Name extends ChoiceName> {
  name: Name;
  /** Shown in place of the saved choice. */
  value?: Choice<Name>;
  hint?: string;
  /** Called as the choice is saved. */
  onChoose?: (choice: Choice<Name>) => void;
}

export function ChoiceField<Name extends ChoiceName>({ name, value, hint, onChoose }: Props<Name>) {
  const { settings } = useLibrary();
  const shown = useSetting<string>((saved) => value ?? saved[name]);
  const label = t(`settings.${name}.label`);
  const choices: readonly Choice<Name>[] = SETTING_CHOICES[name];

  function choose(choice: Choice<Name>) {
    void settings.save({ [name]: choice });
    onChoose?.(choice);
  }

  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={t(`settings.${name}.${choice}` as StringKey)}
            chosen={choice === shown}
            onPress={() => choose(choice)}
            style={choices.length === 3 ? styles.third : styles.half}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.x2 },
  third: { flexGrow: 1, minWidth: '22%', paddingHorizontal: GAP.x2 },
  half: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: GAP.x2 },
});
