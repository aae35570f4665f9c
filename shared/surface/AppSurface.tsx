import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '@/shared/components/ToastHost';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Lighting } from './Lighting';
import { TopLayerHost } from './TopLayer';

/** What the screens are drawn on: day or night, with sheets and toasts above them. */
export function AppSurface({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <Lighting>
        <DoubleTapGuard>
          <TopLayerHost>{children}</TopLayerHost>
          <ToastHost />
        </DoubleTapGuard>
      </Lighting>
    </GestureHandlerRootView>
  );
}
