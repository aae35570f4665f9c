import { OpenReadingProvider } from '@/lib/reading/openReading';
import { FileOpenerProvider } from '@/shared/fileOpener/context';
import { FileOpenerSheet } from '@/shared/fileOpener/FileOpenerSheet';
import { PageWarmUp } from '@/shared/page/PageWarmUp';
import { AppSurface } from '@/shared/surface/AppSurface';
import { DeviceLinks } from '../components/DeviceLinks';
import { ScreenStack } from '../components/ScreenStack';
import { useStartUp } from '../hooks/useStartUp';

/** What stands round every screen. The router itself provides the safe area. */
export function AppShell() {
  const isReady = useStartUp();
  if (!isReady) return null;
  return (
    <OpenReadingProvider>
      <FileOpenerProvider>
        <AppSurface>
          <ScreenStack />
          <DeviceLinks />
          <FileOpenerSheet />
          <PageWarmUp />
        </AppSurface>
      </FileOpenerProvider>
    </OpenReadingProvider>
  );
}
