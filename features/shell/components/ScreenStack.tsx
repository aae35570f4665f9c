import { Stack } from 'expo-router';
import { useBarIcons } from '@/lib/device/useBarIcons';
import { TONES, useTones } from '@/theme/tones';
import { CrashView } from '../views/CrashView';

/** A swipe to the right turns the page, so iOS must not take it for "back". */
const READER_OPTIONS = { gestureEnabled: false, animation: 'fade', animationDuration: 150 } as const;

export function ScreenStack() {
  const barIcons = useBarIcons(useTones() === TONES.night ? 'light' : 'dark');
  return (
    <Stack unstable_screenErrorBoundary={CrashView} screenOptions={{ headerShown: false, ...barIcons }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="reader/[id]" options={READER_OPTIONS} />
      {/* From iOS 26 the back swipe starts anywhere, and would take drags from sliders. */}
      <Stack.Screen name="settings" options={{ fullScreenGestureEnabled: false }} />
    </Stack>
  );
}
