import { useLayoutEffect, useMemo } from 'react';
import { clamp, Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Both are counts of turns, and change on the UI thread. */
export interface Slide {
  /** What is in view, with a fraction while pages slide. */
  position: SharedValue<number>;
  /** Where the slide will end. */
  target: SharedValue<number>;
}

export function slideTo(turns: number, duration: number): number {
  'worklet';
  return duration > 0 ? withTiming(turns, { duration, easing: Easing.out(Easing.cubic) }) : turns;
}

/** Slides after each turn. */
export function useSlide(turns: number, duration: number): Slide {
  const position = useSharedValue(turns);
  const target = useSharedValue(turns);
  useLayoutEffect(() => {
    // After a swipe the slide is already under way.
    if (target.get() === turns) return;
    target.set(turns);
    position.set(clamp(position.get(), turns - 1, turns + 1));
    position.set(slideTo(turns, duration));
  }, [turns, duration, position, target]);
  return useMemo(() => ({ position, target }), [position, target]);
}
