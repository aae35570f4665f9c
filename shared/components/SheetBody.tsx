import { useEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN_WIDTH, CORNER, DURATION, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';

const ENTRY_DISTANCE = 48;
const DISMISS_DISTANCE = 48;
const DISMISS_VELOCITY = 600;

interface Props {
  children: ReactNode;
  /** Makes it as narrow as a phone, in the left corner. */
  atLeft?: boolean;
  onDismiss: () => void;
}

/** A sheet at the foot of its parent, with a handle to pull it down by. It scrolls when room is short. */
export function SheetBody({ children, atLeft = false, onDismiss }: Props) {
  const tones = useTones();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(ENTRY_DISTANCE);
  useEffect(() => drop.set(withTiming(0, { duration: DURATION.sheet })), [drop]);
  const dropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  const pull = Gesture.Pan()
    .withTestId('sheet-handle')
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      drop.set(withTiming(0, { duration: DURATION.sheet }));
    });

  return (
    <View style={[styles.place, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {/* On a wide screen there is room to tap outside on both sides of the sheet. */}
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <Animated.View
        style={[
          styles.sheet,
          atLeft && styles.atLeft,
          { backgroundColor: tones.surface, borderColor: tones.edge },
          dropStyle,
        ]}
      >
        <GestureDetector gesture={pull}>
          <View testID="sheet-handle" collapsable={false} style={styles.grip}>
            <View style={[styles.handle, { backgroundColor: tones.inkFaint }]} />
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, GAP.x4) }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexShrink: 1, alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  atLeft: { alignSelf: 'flex-start', maxWidth: 304, marginLeft: GAP.x2 },
  grip: { height: GAP.x6, alignItems: 'center', paddingTop: GAP.x2 },
  handle: { width: 36, height: 4, borderRadius: CORNER.round, opacity: 0.6 },
  content: { gap: GAP.x3, paddingHorizontal: GAP.x4 },
});
