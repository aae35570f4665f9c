import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { LETTERING } from '@/theme/lettering';
import { CORNER, GAP, THUMB } from '@/theme/measures';
import { useTones } from '@/theme/tones';

interface Props extends TextInputProps {
  label: string;
  invalid: boolean;
}

export function InputBox({ label, invalid, style, ...rest }: Props) {
  const tones = useTones();
  const colors = {
    color: tones.inkStrong,
    backgroundColor: tones.surface,
    borderColor: invalid ? tones.vermilion : tones.inkFaint,
  };
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={tones.inkQuiet}
      maxFontSizeMultiplier={2}
      autoComplete="off"
      // In landscape Android would cover the screen, and the error with it.
      disableFullscreenUI
      {...rest}
      style={[styles.box, colors, style]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 0,
    minHeight: THUMB,
    paddingHorizontal: GAP.x3,
    borderWidth: 1,
    borderRadius: CORNER.field,
    fontSize: LETTERING.body.fontSize,
  },
});
