import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export interface PageKeyHandlers {
  onNext(): void;
  onPrevious(): void;
  onMenu(): void;
}

/** Pages turn leftward. */
const HANDLER_OF_KEY: Partial<Record<string, keyof PageKeyHandlers>> = {
  ArrowLeft: 'onNext',
  ArrowDown: 'onNext',
  PageDown: 'onNext',
  ' ': 'onNext',
  ArrowRight: 'onPrevious',
  ArrowUp: 'onPrevious',
  PageUp: 'onPrevious',
  Enter: 'onMenu',
};

function belongsToFocusedControl({ key, target }: KeyboardEvent): boolean {
  const isPress = key === ' ' || key === 'Enter';
  const controls = `input, textarea, [role="slider"]${isPress ? ', button, [role="button"]' : ''}`;
  // A button on a screen that has since been covered may still have the focus.
  return target instanceof HTMLElement && target.matches(controls) && target.offsetParent !== null;
}

/** Turns pages from the keyboard while `active`. Only a browser reports keys that are pressed outside a field. */
export function usePageKeys(handlers: PageKeyHandlers, active: boolean): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = event.key === ' ' && event.shiftKey ? 'onPrevious' : HANDLER_OF_KEY[event.key];
    if (!handler || event.altKey || event.ctrlKey || event.metaKey || belongsToFocusedControl(event)) return;
    event.preventDefault();
    handlers[handler]();
  });

  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [active]);
}
