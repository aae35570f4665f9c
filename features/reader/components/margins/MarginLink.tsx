import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/Tappable';
import { useCoverLastTouch } from '@/shared/surface/DoubleTapGuard';
import { TouchBarrier } from '@/shared/surface/TouchBarrier';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';

interface Props {
  label: string;
  /** What stands before the label. */
  children: ReactNode;
  onPress: () => void;
  style?: ViewStyle;
}

/** A pill as low as the footer, so that it covers no text. Its touch target reaches up into the margin. */
export function MarginLink({ label, children, onPress, style }: Props) {
  const { surface, edge } = useTones();
  const coverLastTouch = useCoverLastTouch();
  function press() {
    coverLastTouch();
    onPress();
  }
  return (
    <TouchBarrier style={[styles.shrinking, style]}>
      <Tappable onPress={press} style={styles.target}>
        <View style={[styles.pill, { backgroundColor: surface, borderColor: edge }]}>
          {children}
          <AppText
            kind="caption"
            tone="inkBody"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      </Tappable>
    </TouchBarrier>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  target: { justifyContent: 'flex-end', paddingBottom: GAP.x1 },
  pill: {
    height: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.x1,
    paddingHorizontal: GAP.x2,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER.round,
  },
  label: { flexShrink: 1, fontWeight: '500', letterSpacing: 0 },
});
