import { Stack } from 'expo-router';
import { OpenReadingProvider } from '@/lib/reading/openReading';
import { FileOpenerProvider } from '@/shared/fileOpener/context';
import { FileOpenerSheet } from '@/shared/fileOpener/FileOpenerSheet';
import { PageWarmUp } from '@/shared/page/PageWarmUp';
import { AppSurface } from '@/shared/surface/AppSurface';
import { DeviceLinks } from '../components/DeviceLinks';
import { useStartUp } from '../hooks/useStartUp';
import { CrashView } from './CrashView';

/** A swipe to the right turns the page, so iOS must not take it for "back". */
const READER_OPTIONS = { gestureEnabled: false, animation: 'fade', animationDuration: 150 } as const;

/** What stands round every screen. The router itself provides the safe area. */
export function AppShell() {
  const isReady = useStartUp();
  if (!isReady) return null;
  return (
    <OpenReadingProvider>
      <FileOpenerProvider>
        <AppSurface>
          <Stack unstable_screenErrorBoundary={CrashView} screenOptions={{ headerShown: false }}>
            <Stack.Screen name="index" />
            <Stack.Screen name="reader/[id]" options={READER_OPTIONS} />
            {/* From iOS 26 the back swipe starts anywhere, and would take drags from sliders. */}
            <Stack.Screen name="settings" options={{ fullScreenGestureEnabled: false }} />
          </Stack>
          <DeviceLinks />
          <FileOpenerSheet />
          <PageWarmUp />
        </AppSurface>
      </FileOpenerProvider>
    </OpenReadingProvider>
  );
}
