import { act, fireEvent, press, screen, settle } from '@/test/screens';
import { Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addBookmark, loadBookmarks } from '@/lib/bookmarks/store';
import { showOverlay } from '@/test/overlay';

async function showOneBookmark() {
  const open = await showOverlay();
  await act(() =>
    addBookmark(open.workId, { charOffset: 1100, pageAtSave: 3, snippet: '雨やみを待っていた' }),
  );
  await press('Bookmarks');
  return { ...open, stored: () => loadBookmarks(open.workId) };
}

function startRenaming(label: string) {
  fireEvent(screen.getByText('雨やみを待っていた'), 'longPress');
  fireEvent.changeText(screen.getByLabelText('Label'), label);
}

test('a bookmark shows its page under the current settings, and a tap goes there', async () => {
  const { app, page } = await showOneBookmark();
  await press(/p\. 12/);
  expect(page()).toBe(12);
  expect(app.getPathname()).toBe('/reader/1');
});

test.each([
  [-40, 1],
  [-150, 0],
])('a swipe of %i leaves %i', async (translationX, left) => {
  const { stored } = await showOneBookmark();
  const [{ id }] = await stored();
  fireGestureHandler(getByGestureTestId(`swipe-${id}`), [{ translationX: 0 }, { translationX }]);
  await settle();
  expect(await stored()).toHaveLength(left);
});

test('a screen reader can delete', async () => {
  await showOneBookmark();
  fireEvent(screen.getByText('p. 12'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await settle();
  expect(screen.getByText('No bookmarks in this work')).toBeTruthy();
});

test('a label holds 40 characters, a rare kanji counting as one', async () => {
  const { stored } = await showOneBookmark();
  startRenaming('𠮷'.repeat(41));
  expect(screen.getByText('Use at most 40 characters')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Label'), '𠮷'.repeat(40));
  await press('Save');
  expect(await stored()).toMatchObject([{ label: '𠮷'.repeat(40) }]);
  expect(screen.getByText('𠮷'.repeat(40))).toBeTruthy();
});

test('a typed label is not lost without a question', async () => {
  const { stored } = await showOneBookmark();
  const dismiss = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  startRenaming('名場面');
  dismiss();
  await press('Keep editing');
  expect(screen.getByDisplayValue('名場面')).toBeTruthy();
  dismiss();
  await press('Discard');
  expect(await stored()).toMatchObject([{ label: '' }]);
});
