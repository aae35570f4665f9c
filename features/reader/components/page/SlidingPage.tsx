import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { PageCanvas } from '@/shared/page/PageCanvas';
import type { PageCanvasProps } from '@/shared/page/usePageResources';

interface Props extends PageCanvasProps {
  /** The count of turns at which this page fills the screen. Later pages lie to the left. */
  turns: number;
  position: SharedValue<number>;
}

export function SlidingPage({ turns, position, ...canvas }: Props) {
  const { width } = canvas;
  const offset = useAnimatedStyle(() => ({ transform: [{ translateX: (position.get() - turns) * width }] }));
  return (
    <Animated.View style={[styles.page, offset]}>
      <PageCanvas {...canvas} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
