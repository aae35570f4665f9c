import { useKeyEventListener } from 'expo-key-event';
import { handlerOf, type PageKeyHandlers } from './keyActions';

/** Turns pages from a keyboard or a remote. It takes the input focus, so mount it only while no field needs it. */
export function PageKeys(handlers: PageKeyHandlers): null {
  useKeyEventListener(
    (press) => {
      const handler = handlerOf(press);
      if (handler) handlers[handler]();
    },
    { captureModifiers: true },
  );
  return null;
}
