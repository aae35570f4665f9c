import { act, fireEvent, press, screen, settle } from '@/test/screens';
import { Share } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { showOverlay } from '@/test/overlay';

async function showOneBookmark() {
  const open = await showOverlay();
  await act(() =>
    open.library.bookmarks.add(open.workId, {
      charOffset: 1100,
      pageAtSave: 3,
      snippet: '雨やみを待っていた',
    }),
  );
  await press('Bookmarks');
  return { ...open, stored: () => open.library.bookmarks.load(open.workId) };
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

test('a screen reader can delete, and undo that', async () => {
  const { stored } = await showOneBookmark();
  const before = await stored();
  fireEvent(screen.getByText('p. 12'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await settle();
  expect(screen.getByText('No bookmarks in this work')).toBeTruthy();
  await press('Undo');
  expect(await stored()).toEqual(before);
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
  const dismiss = () => fireEvent.press(screen.getByTestId('sheet-outside', { includeHiddenElements: true }));
  startRenaming('名場面');
  dismiss();
  await press('Keep editing');
  expect(screen.getByDisplayValue('名場面')).toBeTruthy();
  dismiss();
  await press('Discard');
  expect(await stored()).toMatchObject([{ label: '' }]);
});

describe('a highlight', () => {
  async function showOneHighlight() {
    const open = await showOverlay();
    const highlight = { start: 1100, end: 1105, color: 'pink', text: '雨やみ', note: '冒頭' };
    await act(() => open.library.highlights.add(open.workId, highlight));
    await press('Bookmarks');
    await press('Highlights', 'radio');
    return { ...open, stored: () => open.library.highlights.load(open.workId) };
  }

  test('is listed with its note and its page, and a tap goes there', async () => {
    const { page } = await showOneHighlight();
    expect(screen.getByText('冒頭')).toBeTruthy();
    await press('p. 12');
    expect(page()).toBe(12);
  });

  test('is deleted from its sheet, and comes back whole', async () => {
    const { stored } = await showOneHighlight();
    const before = await stored();
    fireEvent(screen.getByText('雨やみ'), 'longPress');
    await press('Delete');
    expect(await stored()).toEqual([]);
    await press('Undo');
    expect(await stored()).toEqual(before);
  });

  test('is exported through the share sheet, and a failure is shown', async () => {
    const share = jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
    await showOneHighlight();
    await press('Export as text');
    expect(share.mock.calls[0][0]).toEqual({ title: '作品', message: '作品\n作者\n\n雨やみ\nNote: 冒頭\n' });
    expect(screen.getByText('The highlights could not be exported')).toBeTruthy();
  });
});
