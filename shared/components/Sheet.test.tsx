import { act, fireEvent, press, screen, settle, showApp } from '@/test/screens';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter, Modal, TextInput } from 'react-native';
import { DURATION } from '@/theme/measures';
import { InputBox } from './InputBox';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

const SCREEN = { x: 0, y: 0, width: 390, height: 844 };

function Asker() {
  const [text, setText] = useState<string | null>(null);
  return (
    <>
      <PillButton label="Ask" onPress={() => setText('')} />
      {text !== null && (
        <Sheet title="Question" onDismiss={() => setText(null)}>
          <InputBox label="Answer" invalid={false} value={text} onChangeText={setText} />
          <PillButton label="Empty" onPress={() => setText('')} />
        </Sheet>
      )}
    </>
  );
}

/** As `ReactRootView` does: it watches the activity's window, and a `Modal` is another one. */
function raiseAndroidKeyboard(height: number) {
  if (screen.UNSAFE_queryByType(Modal)) return;
  const endCoordinates = { screenX: 0, screenY: SCREEN.height - height, width: SCREEN.width, height };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates, easing: 'keyboard', duration: 0 }));
}

beforeEach(() => showApp('/reader/1', Asker));
afterEach(() => jest.restoreAllMocks());

test("a sheet rises above Android's keyboard", async () => {
  await press('Ask');
  const room = screen.getByTestId('above-keyboard');
  fireEvent(room, 'layout', { persist() {}, nativeEvent: { layout: SCREEN } });
  raiseAndroidKeyboard(300);
  await settle();
  expect(room).toHaveStyle({ paddingBottom: 300 });
});

test("a field in a sheet is never handed its old text, which would end an input method's conversion", async () => {
  await press('Ask');
  const commits: string[] = [];
  // React Native's own field renders again at each keystroke, and compares its `value` with what was typed.
  const field = screen.UNSAFE_getByType(TextInput).instance;
  act(() => {
    field.props.onChangeText('み');
    field.forceUpdate(() => commits.push(field.props.value));
  });
  expect(commits).toEqual(['み']);

  await press('Empty');
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('');
});

test("screen readers cannot reach under a sheet until Android's back button closes it", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await press('Ask');
  expect(screen.queryByRole('button', { name: 'Ask' })).toBeNull();
  act(() => void listen.mock.lastCall[1]());
  expect(screen.queryByText('Question')).toBeNull();
  expect(screen.getByRole('button', { name: 'Ask' })).toBeTruthy();
});

test('the spot whose touch opened a sheet is covered for the length of a double tap', async () => {
  const button = screen.getByRole('button', { name: 'Ask' });
  const cover = () => screen.queryByTestId('double-tap-cover');
  fireEvent(button, 'touchStart', { nativeEvent: { pageX: 100, pageY: 700 } });
  expect(cover()).toBeNull();
  fireEvent.press(button);
  expect(cover()).toHaveStyle({ left: 68, top: 668, width: 64, height: 64 });
  await settle(DURATION.doubleTap);
  expect(cover()).toBeNull();
});
