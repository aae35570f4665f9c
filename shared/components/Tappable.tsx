import { useState } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATION, TOUCH_TARGET } from '@/theme/measures';

const SinkingPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The app's one pressable: big enough for a thumb, and it shows that it was pressed. */
export function Tappable({ style, disabled, ...rest }: TappableProps) {
  const [depth] = useState(() => new Animated.Value(0));
  const staysStill = useReducedMotion();
  const between = (from: number, to: number) =>
    depth.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const sinkTo = (toValue: number) =>
    Animated.timing(depth, {
      toValue,
      duration: DURATION.press,
      useNativeDriver: Platform.OS !== 'web',
    }).start();

  return (
    <SinkingPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPressIn={() => sinkTo(1)}
      onPressOut={() => sinkTo(0)}
      style={[
        styles.target,
        style,
        {
          opacity: between(disabled ? 0.35 : 1, 0.6),
          transform: [{ translateY: between(0, staysStill ? 0 : 1) }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, userSelect: 'none' },
});
