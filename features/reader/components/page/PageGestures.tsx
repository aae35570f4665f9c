import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SessionState } from '@/engine/book/session';
import type { Settings } from '@/lib/settings/schema';
import type { PageTouches } from '../../hooks/usePageTouches';
import { slideTo, type Slide } from '../../hooks/useSlide';

/** A drag turns the page if it would pass this share of the width, counting a moment more at its speed. */
const TURN_SHARE = 0.1;
const FLING_SECONDS = 0.1;
/** A thumb rolls as it taps, so a touch is a tap until it has moved this far. */
const TAP_DRIFT = 24;
const HOLD_MS = 500;
const HOLD_DRIFT = 10;
/** A tap has no time limit, but the gesture needs one. */
const LONGEST_TAP_MS = 60_000;
/** How far a page follows the finger when there is none beyond it. */
const END_GIVE = 0.2;

interface Props {
  state: SessionState;
  settings: Settings;
  slide: Slide;
  width: number;
  touches: PageTouches;
}

/** Lies over the pages, and tells taps, swipes and long presses apart. */
export function PageGestures({ state, settings, slide, width, touches }: Props) {
  const { turns } = state;
  const [hasNext, hasPrevious] = [state.next !== null, state.previous !== null];
  const { pageTurn, animSpeedMs: duration } = settings;

  const gesture = useMemo(() => {
    const { turnsInView, target } = slide;
    const { onTurn, onTap, onHold, onHeldMove, onHeldLift } = touches;
    const swipe = Gesture.Pan()
      .withTestId('page-swipe')
      .enabled(pageTurn !== 'tap')
      .activeOffsetX([-TAP_DRIFT, TAP_DRIFT])
      .onUpdate(({ translationX }) => {
        const isOpen = translationX > 0 ? hasNext : hasPrevious;
        turnsInView.set(turns + clamp(translationX / width, -1, 1) * (isOpen ? 1 : END_GIVE));
      })
      .onEnd(({ translationX, velocityX }, isFinished) => {
        const reach = (translationX + velocityX * FLING_SECONDS) / width;
        const step =
          isFinished && Math.abs(reach) > TURN_SHARE && reach * translationX > 0 ? Math.sign(reach) : 0;
        target.set(turns + ((step > 0 ? hasNext : hasPrevious) ? step : 0));
        turnsInView.set(slideTo(target.get(), duration));
        if (step !== 0) scheduleOnRN(onTurn, step > 0 ? 'next' : 'previous');
      });
    const hold = Gesture.Pan()
      .withTestId('page-hold')
      .runOnJS(true)
      .activateAfterLongPress(HOLD_MS)
      .failOffsetX([-HOLD_DRIFT, HOLD_DRIFT])
      .failOffsetY([-HOLD_DRIFT, HOLD_DRIFT])
      .onStart(onHold)
      .onUpdate(onHeldMove)
      .onEnd(onHeldLift);
    const tap = Gesture.Tap()
      .withTestId('page-tap')
      .runOnJS(true)
      .maxDistance(TAP_DRIFT)
      .maxDuration(LONGEST_TAP_MS)
      .onEnd((point, isTap) => isTap && onTap(point));
    return Gesture.Race(swipe, hold, tap);
  }, [turns, width, duration, pageTurn, hasNext, hasPrevious, touches, slide]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
