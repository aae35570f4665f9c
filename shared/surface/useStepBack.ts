import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button, or a browser's Escape key, for as long as the caller is mounted. */
export function useStepBack(stepBack: () => void): void {
  const onBack = useEffectEvent(stepBack);
  useEffect(() => {
    if (Platform.OS !== 'web') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }
    const onKeyDown = ({ key, isComposing }: KeyboardEvent) => key === 'Escape' && !isComposing && onBack();
    // Captured, because a text field stops the keys that it gets.
    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  }, []);
}
