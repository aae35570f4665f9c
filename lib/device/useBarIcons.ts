import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';

type IconColor = 'light' | 'dark';

/**
 * Colours the icons in the system's bars. From iOS 27 the calls behind expo-status-bar do nothing, and each screen has
 * to ask for its own, so give the result to the navigator's `screenOptions`.
 */
export function useBarIcons(color: IconColor): { statusBarStyle?: IconColor } {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    StatusBar.setStyle(color);
    NavigationBar.setStyle(color);
  }, [color]);
  return Platform.OS === 'ios' ? { statusBarStyle: color } : {};
}
