import { Platform, Pressable, Switch } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { useLibrary, useSetting } from '@/lib/library/context';
import type { Settings } from '@/lib/settings/schema';
import { useTones } from '@/theme/tones';
import { Field } from './Field';

type SwitchName = { [K in keyof Settings]: Settings[K] extends boolean ? K : never }[keyof Settings];

interface Props {
  name: Exclude<SwitchName, 'followsSystemColors'>;
  hint?: string;
}

/** The whole row takes a tap. Screen readers and the keyboard meet only the switch. */
export function SwitchField({ name, hint }: Props) {
  const tones = useTones();
  const { settings } = useLibrary();
  const value = useSetting((saved) => saved[name]);
  const label = t(`settings.${name}`);
  const toggle = () => void settings.save({ [name]: !value });
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={toggle}>
      <Field
        label={label}
        hint={hint}
        beside={
          <Switch
            accessibilityLabel={label}
            value={value}
            onValueChange={toggle}
            trackColor={{ false: tones.inkFaint, true: tones.vermilion }}
            thumbColor={tones.knob}
            {...(Platform.OS === 'web' && { activeThumbColor: tones.knob })}
          />
        }
      />
    </Pressable>
  );
}
