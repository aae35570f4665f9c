import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { InputBox } from '@/shared/components/InputBox';
import { InputError } from '@/shared/components/InputError';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { parseColor } from '../lib/parseColor';
import { Field } from './Field';

interface Props {
  label: string;
  value: string;
  onChange: (color: string) => void;
}

/** A colour is saved the moment it is whole. Anything else stays in the field, with its error once typing ends. */
export function ColorField({ label, value, onChange }: Props) {
  const tones = useTones();
  const [edit, setEdit] = useState<{ typed: string; savedColor: string; isFinished: boolean } | null>(null);
  // A colour scheme that changes the value replaces what was typed.
  if (edit && edit.savedColor !== value) setEdit(null);
  const isInvalid = edit !== null && edit.isFinished && parseColor(edit.typed) === null;

  function type(typed: string) {
    const color = parseColor(typed);
    setEdit({ typed, savedColor: color ?? value, isFinished: false });
    if (color) onChange(color);
  }
  const finish = () =>
    setEdit(edit && parseColor(edit.typed) === null ? { ...edit, isFinished: true } : null);

  return (
    <Field
      label={label}
      beside={
        <>
          <View style={[styles.swatch, { backgroundColor: value, borderColor: tones.inkFaint }]} />
          <InputBox
            label={label}
            value={edit?.typed ?? value}
            invalid={isInvalid}
            autoCapitalize="characters"
            autoCorrect={false}
            keyboardType="ascii-capable"
            enterKeyHint="done"
            onChangeText={type}
            onBlur={finish}
            style={styles.input}
          />
        </>
      }
    >
      {isInvalid && <InputError text={t('settings.badColor')} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: GAP.x6,
    height: GAP.x6,
    borderRadius: CORNER.round,
    borderWidth: StyleSheet.hairlineWidth,
  },
  input: { width: '42%', maxWidth: 160 },
});
