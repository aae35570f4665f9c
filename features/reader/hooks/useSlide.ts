import { useLayoutEffect, useMemo } from 'react';
import { clamp, Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Both are counts of turns, and change on the UI thread. */
export interface Slide {
  /** What is in view, with a fraction while pages slide. */
  turnsInView: SharedValue<number>;
  /** Where the slide will end. */
  target: SharedValue<number>;
}

export function slideTo(turns: number, duration: number): number {
  'worklet';
  return duration > 0 ? withTiming(turns, { duration, easing: Easing.out(Easing.cubic) }) : turns;
}

/** Slides after each turn. */
export function useSlide(turns: number, duration: number): Slide {
  const turnsInView = useSharedValue(turns);
  const target = useSharedValue(turns);
  useLayoutEffect(() => {
    // After a swipe the slide is already under way.
    if (target.get() === turns) return;
    target.set(turns);
    turnsInView.set(clamp(turnsInView.get(), turns - 1, turns + 1));
    turnsInView.set(slideTo(turns, duration));
  }, [turns, duration, turnsInView, target]);
  return useMemo(() => ({ turnsInView, target }), [turnsInView, target]);
}
