import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { isDarkColor } from '@/paint/contrast';
import { LETTERING } from '@/theme/lettering';
import { CORNER, GAP, TOUCH_TARGET } from '@/theme/measures';
import { useTones } from '@/theme/tones';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  invalid: boolean;
}

/**
 * In a sheet, `value` arrives one render after the keystroke. React Native would put the old text back meanwhile, and
 * so end an input method's conversion. This keeps what was typed until `value` changes.
 */
function useTypedText(value: string | undefined) {
  const [state, setState] = useState({ given: value, typed: value });
  if (state.given !== value) setState({ given: value, typed: value });
  return [state.typed, (typed: string) => setState({ given: value, typed })] as const;
}

export function InputBox({ label, invalid, value, onChangeText, style, ...rest }: Props) {
  const [typed, setTyped] = useTypedText(value);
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
      keyboardAppearance={isDarkColor(tones.surface) ? 'dark' : 'light'}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        onChangeText?.(text);
      }}
      {...rest}
      style={[styles.box, colors, style]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GAP.x3,
    borderWidth: 1,
    borderRadius: CORNER.field,
    fontSize: LETTERING.body.fontSize,
  },
});
