import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

function swallow(event: MouseEvent): void {
  // Keyboards and screen readers click with no count.
  if (event.detail === 0) return;
  event.preventDefault();
  event.stopPropagation();
}

/**
 * Covers the page. A browser follows the touch that opened the overlay with a click on whatever is now under the
 * finger, so clicks count only from the next touch on.
 */
export function PageShield({ children }: { children: ReactNode }) {
  useLayoutEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('mousedown', swallow, options);
    window.addEventListener('click', swallow, options);
    window.addEventListener('pointerdown', () => listening.abort(), options);
    return () => listening.abort();
  }, []);
  return <View style={StyleSheet.absoluteFill}>{children}</View>;
}
