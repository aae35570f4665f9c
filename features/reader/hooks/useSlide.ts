import { useLayoutEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Direction } from '@/engine/book/pageFinder';

/** A drag turns the page if it would pass this share of the width, counting a moment more at its speed. */
const TURN_SHARE = 0.15;
const FLING_SECONDS = 0.1;
const DRAG_SLOP = 12;
/** How far a page follows the finger when there is none beyond it. */
const END_GIVE = 0.2;

interface Options {
  turns: number;
  width: number;
  duration: number;
  canSwipe: boolean;
  hasNext: boolean;
  hasPrevious: boolean;
  onTurn(direction: Direction): void;
}

function slideTo(turns: number, duration: number): number {
  'worklet';
  return duration > 0 ? withTiming(turns, { duration, easing: Easing.out(Easing.cubic) }) : turns;
}

/** `position` is the count of turns that is in view, with a fraction while pages slide. It moves on the UI thread. */
export function useSlide(options: Options): { position: SharedValue<number>; pan: PanGesture } {
  const { turns, width, duration, canSwipe, hasNext, hasPrevious, onTurn } = options;
  const position = useSharedValue(turns);
  const target = useSharedValue(turns);

  useLayoutEffect(() => {
    // After a swipe the slide is already under way.
    if (target.get() === turns) return;
    target.set(turns);
    position.set(clamp(position.get(), turns - 1, turns + 1));
    position.set(slideTo(turns, duration));
  }, [turns, duration, position, target]);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('page-swipe')
        .enabled(canSwipe)
        .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
        .onUpdate(({ translationX }) => {
          const isOpen = translationX > 0 ? hasNext : hasPrevious;
          position.set(turns + clamp(translationX / width, -1, 1) * (isOpen ? 1 : END_GIVE));
        })
        .onEnd(({ translationX, velocityX }, isFinished) => {
          const reach = (translationX + velocityX * FLING_SECONDS) / width;
          const step =
            isFinished && Math.abs(reach) > TURN_SHARE && reach * translationX > 0 ? Math.sign(reach) : 0;
          target.set(turns + ((step > 0 ? hasNext : hasPrevious) ? step : 0));
          position.set(slideTo(target.get(), duration));
          if (step !== 0) scheduleOnRN(onTurn, step > 0 ? 'next' : 'previous');
        }),
    [turns, width, duration, canSwipe, hasNext, hasPrevious, onTurn, position, target],
  );
  return { position, pan };
}
