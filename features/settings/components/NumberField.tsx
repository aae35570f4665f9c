import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLibrary } from '@/lib/library/context';
import type { Settings } from '@/lib/settings/schema';
import { AppText } from '@/shared/components/AppText';
import { RangeTrack, type RangeTrackProps } from '@/shared/components/RangeTrack';
import { StepButton } from '@/shared/components/StepButton';
import { GAP } from '@/theme/measures';
import { SetDraft } from './DraftPreview';
import { Field } from './Field';

interface Props extends Pick<RangeTrackProps, 'label' | 'value' | 'range'> {
  asText: (value: number) => string;
  /** The settings that a value stands for. */
  asSettings: (value: number) => Partial<Settings>;
}

/** A slider, between two buttons for one exact step. */
export function NumberField({ label, value: saved, range, asText, asSettings }: Props) {
  const { settings } = useLibrary();
  const setDraft = use(SetDraft);
  const [dragged, setDragged] = useState<number | null>(null);
  const value = dragged ?? saved;
  const valueText = asText(value);

  function onDrag(passed: number) {
    setDragged(passed);
    setDraft(asSettings(passed));
  }
  function onChange(chosen: number) {
    void settings.save(asSettings(chosen));
    setDragged(null);
    setDraft(null);
  }

  const amount = { label, value, range, onChange };
  return (
    <Field label={label} beside={<AppText tone="inkQuiet">{valueText}</AppText>}>
      <View style={styles.controls}>
        <StepButton direction="decrease" {...amount} />
        <RangeTrack {...amount} valueText={valueText} onDrag={onDrag} />
        <StepButton direction="increase" {...amount} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The buttons' empty edges reach into the row's padding, so that their icons line up with the label.
  controls: { flexDirection: 'row', marginHorizontal: -GAP.x3, marginTop: -GAP.x3, marginBottom: -GAP.x2 },
});
