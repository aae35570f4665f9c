import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Tappable, type TappableProps } from '@/shared/components/Tappable';
import { GAP, LIST_ROW } from '@/theme/measures';
import type { TextTone } from '@/theme/tones';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  hint?: string;
  tone?: TextTone;
}

/** One action in a list of them. */
export function MenuLine({ icon, label, hint, tone = 'inkStrong', style, ...rest }: Props) {
  return (
    <Tappable aria-label={label} accessibilityHint={hint} {...rest} style={[styles.line, style]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <AppText tone={tone}>{label}</AppText>
        {!!hint && (
          <AppText kind="detail" tone="inkQuiet">
            {hint}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { ...LIST_ROW, gap: GAP.x4, paddingLeft: GAP.x1, paddingRight: GAP.x1 },
  words: { flex: 1 },
});
