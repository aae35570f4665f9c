import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '@/shared/components/ToastHost';
import { OpeningSheet } from '@/shared/opening/OpeningSheet';
import { useTones } from '@/theme/tones';
import { DeviceLinks } from '../components/DeviceLinks';
import { useStartUp } from '../hooks/useStartUp';
import { CrashView } from './CrashView';

/** A swipe to the right turns the page, so iOS must not take it for "back". */
const READER_OPTIONS = { gestureEnabled: false, animation: 'fade', animationDuration: 150 } as const;

/** What stands round every screen. The router itself provides the safe area. */
export function AppShell() {
  const ground = { backgroundColor: useTones().canvas };
  const isReady = useStartUp();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={[styles.root, ground]}>
      <StatusBar style="auto" />
      <Stack
        unstable_screenErrorBoundary={CrashView}
        screenOptions={{ headerShown: false, contentStyle: ground }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen name="reader/[id]" options={READER_OPTIONS} />
        {/* From iOS 26 the back swipe starts anywhere, and would take drags from sliders. */}
        <Stack.Screen name="settings" options={{ fullScreenGestureEnabled: false }} />
      </Stack>
      <DeviceLinks />
      <OpeningSheet />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
