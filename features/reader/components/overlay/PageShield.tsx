import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/**
 * Covers the page, and keeps touches from it. On Android gestures pass through any view that has no background,
 * unless it has a gesture of its own: so this has one, which never activates.
 */
export function PageShield({ children }: { children: ReactNode }) {
  const inert = Gesture.Pan().manualActivation(true);
  return (
    <GestureDetector gesture={inert}>
      <View collapsable={false} accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
