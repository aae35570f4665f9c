export interface PageKeyHandlers {
  onNext(): void;
  onPrevious(): void;
  onMenu(): void;
}

interface KeyPress {
  key: string;
  shiftKey?: boolean;
  altKey?: boolean;
  ctrlKey?: boolean;
  metaKey?: boolean;
}

/** Pages turn leftward. */
const HANDLER_OF_KEY: Partial<Record<string, keyof PageKeyHandlers>> = {
  ArrowLeft: 'onNext',
  ArrowDown: 'onNext',
  PageDown: 'onNext',
  ArrowRight: 'onPrevious',
  ArrowUp: 'onPrevious',
  PageUp: 'onPrevious',
  Enter: 'onMenu',
};
/** As a browser names it, and as a phone does. */
const SPACE_BAR = [' ', 'Space'];

/** Shortcuts are left to the system. */
export function handlerOf(press: KeyPress): keyof PageKeyHandlers | undefined {
  if (press.altKey || press.ctrlKey || press.metaKey) return undefined;
  if (SPACE_BAR.includes(press.key)) return press.shiftKey ? 'onPrevious' : 'onNext';
  return HANDLER_OF_KEY[press.key];
}
