import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { GAP, TOUCH_TARGET } from '@/theme/measures';
import { InputBox } from './InputBox';
import { InputError } from './InputError';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  hint?: string;
  /** The field's name. */
  label: string;
  initialText: string;
  /** In characters. */
  maxLength: number;
  multiline?: boolean;
  /** Other controls, above the field. With any, the keyboard waits until the field is tapped. */
  header?: ReactNode;
  onSave: (text: string) => void;
  /** Called after saving and deleting too. */
  onClose: () => void;
  /** Offers "Delete" beside "Save". */
  onDelete?: () => void;
}

/** Edits one text, and asks before it throws away what was typed. */
export function TextEntrySheet(props: Props) {
  const {
    title,
    hint,
    label,
    initialText,
    maxLength,
    multiline = false,
    header,
    onSave,
    onClose,
    onDelete,
  } = props;
  const [text, setText] = useState(initialText);
  const [isAsking, setIsAsking] = useState(false);
  // Not the field's `maxLength`, which counts a rare kanji twice and cuts into text that is still being converted.
  const isTooLong = Array.from(text.trim()).length > maxLength;

  function save() {
    if (isTooLong) return;
    onSave(text.trim());
    onClose();
  }

  function remove() {
    onDelete?.();
    onClose();
  }

  if (isAsking) {
    const keepEditing = () => setIsAsking(false);
    return (
      <Sheet title={t('textEntry.discardQuestion')} hint={text} onDismiss={keepEditing}>
        <PillButton label={t('textEntry.keepEditing')} onPress={keepEditing} />
        <PillButton look="quiet" label={t('textEntry.discard')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} hint={hint} onDismiss={text === initialText ? onClose : () => setIsAsking(true)}>
      {header}
      <InputBox
        label={label}
        placeholder={label}
        value={text}
        invalid={isTooLong}
        autoFocus={!header}
        multiline={multiline}
        enterKeyHint={multiline ? 'enter' : 'done'}
        style={multiline && styles.lines}
        onChangeText={setText}
        onSubmitEditing={multiline ? undefined : save}
      />
      {isTooLong && <InputError text={t('textEntry.tooLong', { max: maxLength })} />}
      <View style={styles.buttons}>
        {onDelete && (
          <PillButton wide look="quiet" icon="trash-2" label={t('common.delete')} onPress={remove} />
        )}
        <PillButton wide label={t('common.save')} disabled={isTooLong} onPress={save} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: GAP.x2 },
  lines: { height: 2 * TOUCH_TARGET, paddingVertical: GAP.x2, textAlignVertical: 'top' },
});
