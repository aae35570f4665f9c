import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Direction } from '@/engine/book/pageFinder';
import type { SessionState } from '@/engine/book/session';
import type { Settings } from '@/lib/settings/schema';
import { slideTo, type Slide } from '../../hooks/useSlide';

/** A drag turns the page if it would pass this share of the width, counting a moment more at its speed. */
const TURN_SHARE = 0.15;
const FLING_SECONDS = 0.1;
const SLOP = 12;
/** How far a page follows the finger when there is none beyond it. */
const END_GIVE = 0.2;

interface Props {
  state: SessionState;
  settings: Settings;
  slide: Slide;
  width: number;
  onTurn(direction: Direction): void;
  onMenu(): void;
}

/** Lies over the pages, and takes the taps and swipes that turn them. */
export function TurnGestures({ state, settings, slide, width, onTurn, onMenu }: Props) {
  const { turns } = state;
  const [hasNext, hasPrevious] = [state.next !== null, state.previous !== null];
  const { pageTurn, animSpeedMs: duration } = settings;
  const { position, target } = slide;

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('page-swipe')
      .enabled(pageTurn !== 'tap')
      .activeOffsetX([-SLOP, SLOP])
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
      });
    const tap = Gesture.Tap()
      .withTestId('page-tap')
      .runOnJS(true)
      .maxDistance(SLOP)
      .onEnd(({ x }, isTap) => {
        const third = Math.floor((3 * x) / width);
        if (!isTap) return;
        if (third === 1 || pageTurn === 'swipe') onMenu();
        else onTurn(third < 1 ? 'next' : 'previous');
      });
    return Gesture.Race(pan, tap);
  }, [turns, width, duration, pageTurn, hasNext, hasPrevious, onTurn, onMenu, position, target]);

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
