import { useEffect, useEffectEvent } from 'react';
import { handlerOf, type PageKeyHandlers } from './keyActions';

function belongsToFocusedControl({ key, target }: KeyboardEvent): boolean {
  const isPress = key === ' ' || key === 'Enter';
  const controls = `input, textarea, [role="slider"]${isPress ? ', button, [role="button"]' : ''}`;
  // A button on a screen that has since been covered may still have the focus.
  return target instanceof HTMLElement && target.matches(controls) && target.offsetParent !== null;
}

export function PageKeys(handlers: PageKeyHandlers): null {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlerOf(event);
    if (!handler || belongsToFocusedControl(event)) return;
    event.preventDefault();
    handlers[handler]();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
  return null;
}
