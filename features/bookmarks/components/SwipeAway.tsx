import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/shared/components/Icon';
import { COLUMN_WIDTH, DURATION, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';

const START_DISTANCE = 12;
const DELETE_DISTANCE = 96;

interface Props {
  /** A recycled row comes back with another id, and must not come back swiped. */
  id: string;
  onSwipedAway: () => void;
  /** A browser ends a mouse drag with a click, which the row can tell from a tap by `isAtRest`. */
  children: (isAtRest: () => boolean) => ReactNode;
}

/** A row that is deleted by pulling it to the left. */
export function SwipeAway({ id, onSwipedAway, children }: Props) {
  const tones = useTones();
  const shift = useSharedValue(0);
  useLayoutEffect(() => shift.set(0), [id, shift]);
  const shiftStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  // Hidden at rest, or it would tint the card's rounded corners.
  const binStyle = useAnimatedStyle(() => ({ opacity: shift.get() < 0 ? 1 : 0 }));

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${id}`)
    .activeOffsetX(-START_DISTANCE)
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isFinished) => {
      const deletes = isFinished && translationX < -DELETE_DISTANCE;
      shift.set(withTiming(deletes ? -COLUMN_WIDTH : 0, { duration: DURATION.sheet }));
      if (deletes) scheduleOnRN(onSwipedAway);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.bin, { backgroundColor: tones.vermilion }, binStyle]}
        >
          <Icon name="trash-2" tone="onFill" />
        </Animated.View>
        <Animated.View style={[{ backgroundColor: tones.surface }, shiftStyle]}>
          {children(() => shift.get() === 0)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bin: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: GAP.x6 },
});
