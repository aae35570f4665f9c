import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';

/** From iOS 27 the calls behind expo-status-bar do nothing, so the caller's screen asks for the bar to be hidden. */
export function useFullScreen(active: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ statusBarHidden: active }), [navigation, active]);
}
