import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

export async function applyBarsHidden(hidden: boolean): Promise<void> {
  StatusBar.setHidden(hidden);
  NavigationBar.setHidden(hidden);
}
