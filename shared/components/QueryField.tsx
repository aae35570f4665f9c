import { useRef } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { CORNER, GAP, TOUCH_TARGET } from '@/theme/measures';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface Props extends Pick<TextInputProps, 'placeholder' | 'autoFocus'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A field for what to look for, with a button that empties it for the next try. */
export function QueryField(props: Props) {
  const input = useRef<TextInput>(null);
  const hasText = props.value !== '';

  function clear() {
    props.onChangeText('');
    input.current?.focus();
  }

  return (
    <View style={styles.field}>
      <InputBox
        {...props}
        ref={input}
        invalid={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, hasText && styles.besideClear]}
      />
      <View style={styles.glass}>
        <Icon name="search" size={18} tone="inkQuiet" />
      </View>
      {hasText && (
        <IconButton
          icon="x"
          size={18}
          tone="inkQuiet"
          label={t('common.clearText')}
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: GAP.x8 + GAP.x2, borderRadius: CORNER.round },
  besideClear: { paddingRight: TOUCH_TARGET },
  glass: { position: 'absolute', left: GAP.x4 - 2, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
