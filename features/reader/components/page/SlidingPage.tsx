import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Page } from '@/engine/layout/page';

interface Props {
  /** Null while there is none, or it is still being laid out. */
  page: Page | null;
  /** The count of turns at which this page fills the screen. Later pages lie to the left. */
  turns: number;
  turnsInView: SharedValue<number>;
  width: number;
  children: (page: Page) => ReactNode;
}

export function SlidingPage({ turns, turnsInView, page, width, children }: Props) {
  // With no page, the old one stays unseen: making a native canvas in the middle of a slide would stall it.
  const [kept, setKept] = useState(page);
  if (page && page !== kept) setKept(page);
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateX: (turnsInView.get() - turns) * width }],
  }));
  if (!kept) return null;
  return (
    <Animated.View style={[styles.page, !page && styles.unseen, offset]}>{children(kept)}</Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  unseen: { opacity: 0 },
});
