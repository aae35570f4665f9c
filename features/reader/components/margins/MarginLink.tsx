import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/Tappable';
import { useCoverLastTouch } from '@/shared/surface/DoubleTapGuard';
import { TouchBarrier } from '@/shared/surface/TouchBarrier';
import { CORNER, GAP, TOUCH_TARGET } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { fitPill } from '../../lib/marginRoom';

const HEIGHT = 24;

/** The space that a link may cover. */
export interface LinkRoom {
  width: number;
  height: number;
}

interface Props {
  label: string;
  /** What a screen reader says, where `label` is abridged. */
  fullLabel?: string;
  /** What stands before the label. */
  children: ReactNode;
  room: LinkRoom;
  onPress: () => void;
}

/** A low pill. Its touch target reaches up over whatever stands above it. */
export function MarginLink({ label, fullLabel, children, room, onPress }: Props) {
  const { surface, edge } = useTones();
  const coverLastTouch = useCoverLastTouch();
  const { height, inset } = fitPill(HEIGHT, room.height);
  function press() {
    coverLastTouch();
    onPress();
  }
  return (
    <TouchBarrier style={{ maxWidth: room.width, marginTop: height + inset - TOUCH_TARGET }}>
      <Tappable aria-label={fullLabel} onPress={press} style={[styles.target, { paddingBottom: inset }]}>
        <View
          testID="margin-pill"
          style={[styles.pill, { height, backgroundColor: surface, borderColor: edge }]}
        >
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
  target: { justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.x1,
    paddingHorizontal: GAP.x2,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER.round,
  },
  label: { flexShrink: 1, fontWeight: '500', letterSpacing: 0 },
});
