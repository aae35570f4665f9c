import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Region } from '@/engine/layout/geometry';
import { t } from '@/lib/i18n/strings';
import { placed } from '@/shared/page/placed';
import { MARK_COLORS } from '@/theme/markColors';
import { CORNER, TOUCH_TARGET } from '@/theme/measures';
import type { RangeEnd, TextSelector } from '../../lib/textSelector';

const KNOB = 13;
const BAR = 2;
/** How far the touch target reaches over the selection, so that those of one character hardly overlap. */
const INWARD_REACH = 12;
const NO_BOX: Region = { x: 0, y: 0, width: 0, height: 0 };

interface Props {
  end: RangeEnd;
  /** The selection's box at this end. There is none while that end is on another page. */
  box: Region | undefined;
  /** The selected text, for screen readers. */
  text: string;
  selector: TextSelector;
}

/**
 * A bar across the line with a knob beside it: on the right at the start, and on the left at the end. It stays
 * mounted while its end is off the page, since a finger may be holding it as the page turns.
 */
export function SelectionHandle({ end, box, text, selector }: Props) {
  const isStart = end === 'start';
  const { x, y, width, height } = box ?? NO_BOX;
  const tip = { x: x + width / 2, y: isStart ? y : y + height };
  const barTop = isStart ? TOUCH_TARGET - INWARD_REACH : INWARD_REACH;
  const target = {
    x: x - TOUCH_TARGET / 2,
    y: tip.y - barTop,
    width: width + TOUCH_TARGET,
    height: TOUCH_TARGET,
  };
  const bar = { x: TOUCH_TARGET / 2 - BAR, y: barTop - BAR / 2, width: width + 2 * BAR, height: BAR };
  const knob = {
    x: TOUCH_TARGET / 2 + (isStart ? width : -KNOB),
    y: barTop - KNOB / 2,
    width: KNOB,
    height: KNOB,
  };

  const drag = Gesture.Pan()
    .withTestId(`selection-${end}`)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => selector.grab(end, { x: tip.x - absoluteX, y: tip.y - absoluteY }))
    .onUpdate(({ absoluteX, absoluteY }) => selector.dragTo({ x: absoluteX, y: absoluteY }))
    .onFinalize(() => void selector.release());

  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        accessible
        // With `role="slider"`, iOS would not let VoiceOver adjust it.
        accessibilityRole="adjustable"
        aria-label={t(`selection.${end}`)}
        aria-valuetext={text}
        aria-hidden={!box}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selector.nudge(end, nativeEvent.actionName === 'increment' ? 'next' : 'previous')
        }
        style={[placed(target), !box && styles.offPage]}
      >
        <View style={[placed(bar), styles.part]} />
        <View style={[placed(knob), styles.part]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  offPage: { opacity: 0, pointerEvents: 'none' },
  part: { backgroundColor: MARK_COLORS.selection, borderRadius: CORNER.round, pointerEvents: 'none' },
});
