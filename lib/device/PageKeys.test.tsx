import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PageKeys } from './PageKeys';

/** Android's KeyEvent codes, and iOS's HID usages. */
const KEY =
  Platform.OS === 'android'
    ? { left: 21, right: 22, pageUp: 92, pageDown: 93, space: 62, enter: 66, a: 29 }
    : { left: 80, right: 79, pageUp: 75, pageDown: 78, space: 44, enter: 40, a: 4 };
const keyboard = globalThis.expo.modules.ExpoKeyEvent;

function mount() {
  const moves: string[] = [];
  const note = (move: string) => () => void moves.push(move);
  const { unmount } = render(
    <PageKeys onNext={note('next')} onPrevious={note('back')} onMenu={note('menu')} />,
  );
  return { moves, unmount };
}

test('a keyboard or a remote turns pages leftward, and opens the menu', () => {
  const { moves } = mount();
  for (const key of [KEY.left, KEY.right, KEY.pageDown, KEY.pageUp, KEY.space]) keyboard.press(key);
  keyboard.press(KEY.space, { shiftKey: true });
  keyboard.press(KEY.enter);
  expect(moves).toEqual(['next', 'back', 'next', 'back', 'next', 'back', 'menu']);
});

test('letters, shortcuts and keys pressed after leaving do nothing', () => {
  const { moves, unmount } = mount();
  keyboard.press(KEY.a);
  keyboard.press(KEY.left, { altKey: true });
  unmount();
  keyboard.press(KEY.left);
  expect(moves).toEqual([]);
});
