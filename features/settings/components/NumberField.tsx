import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { IconButton } from '@/shared/components/IconButton';
import { RangeTrack, type RangeTrackProps } from '@/shared/components/RangeTrack';
import { AppText } from '@/shared/components/AppText';
import { GAP } from '@/theme/measures';
import { Field } from './Field';

type Props = Pick<RangeTrackProps, 'label' | 'value' | 'valueText' | 'range' | 'onChange'>;

/** A slider for the long way, between two buttons for one exact step. */
export function NumberField(props: Props) {
  const { label, value, valueText, range, onChange } = props;
  function stepBy(steps: number) {
    const stepped = Number((value + steps * range.step).toFixed(2));
    onChange(Math.min(range.max, Math.max(range.min, stepped)));
  }
  return (
    <Field label={label} beside={<AppText tone="inkQuiet">{valueText}</AppText>}>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          size={18}
          label={t('common.decrease', { name: label })}
          disabled={value <= range.min}
          onPress={() => stepBy(-1)}
        />
        <RangeTrack {...props} onDrag={onChange} />
        <IconButton
          icon="plus"
          size={18}
          label={t('common.increase', { name: label })}
          disabled={value >= range.max}
          onPress={() => stepBy(1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The buttons' empty edges reach into the row's padding, so that their icons line up with the label.
  controls: { flexDirection: 'row', marginHorizontal: -GAP.x3, marginTop: -GAP.x3, marginBottom: -GAP.x2 },
});
