import { usePathname } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DURATION } from '@/theme/measures';
import { TouchBarrier } from './TouchBarrier';

/** How far the second tap of a double tap may land from the first. */
const REACH = 32;

interface Spot {
  pageX: number;
  pageY: number;
}

const CoverLastTouch = createContext(() => {});

/** For a press that takes its own control away. */
export function useCoverLastTouch(): () => void {
  return use(CoverLastTouch);
}

/** Tells the guard that other controls are now under the finger: on mount, on unmount, and when `shown` changes. */
export function useDoubleTapGuard(shown?: unknown): void {
  const coverLastTouch = useCoverLastTouch();
  useLayoutEffect(() => {
    coverLastTouch();
    return coverLastTouch;
  }, [coverLastTouch, shown]);
}

function ScreenChanges() {
  useDoubleTapGuard(usePathname());
  return null;
}

/**
 * When a touch opens or closes a screen, a sheet or a menu, this covers the touched spot for a moment. So the second
 * tap of a double tap presses nothing, while a tap anywhere else works at once.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const lastTouch = useRef<{ spot: Spot; wasCovered: boolean }>(null);
  const [covered, setCovered] = useState<Spot | null>(null);

  const coverLastTouch = useCallback(() => {
    if (!lastTouch.current) return;
    lastTouch.current.wasCovered = true;
    setCovered({ ...lastTouch.current.spot });
  }, []);

  useEffect(() => {
    if (!covered) return;
    const timer = setTimeout(() => setCovered(null), DURATION.doubleTap);
    return () => clearTimeout(timer);
  }, [covered]);

  function onDown({ nativeEvent: { pageX, pageY } }: { nativeEvent: Spot }) {
    lastTouch.current = { spot: { pageX, pageY }, wasCovered: false };
  }

  // Cover the spot again on release: after a long press the cover has gone, and a browser would click what is there.
  function onUp() {
    if (lastTouch.current?.wasCovered) coverLastTouch();
  }

  const isBrowser = Platform.OS === 'web';
  return (
    <View
      onTouchStart={isBrowser ? undefined : onDown}
      onPointerDown={isBrowser ? onDown : undefined}
      onPointerUp={isBrowser ? onUp : undefined}
      style={styles.fill}
    >
      <CoverLastTouch value={coverLastTouch}>
        {children}
        <ScreenChanges />
      </CoverLastTouch>
      {covered && (
        <TouchBarrier
          testID="double-tap-cover"
          style={[styles.cover, { left: covered.pageX - REACH, top: covered.pageY - REACH }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
