import { act, fireEvent, press, screen, settle } from '@/test/screens';
import { BackHandler, Keyboard } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { showOverlay } from '@/test/overlay';

const isOpen = () => screen.queryByLabelText('Go to page') !== null;

async function goTo(typed: string) {
  fireEvent.changeText(screen.getByLabelText('Go to page'), typed);
  await press('Go');
}

afterEach(() => jest.restoreAllMocks());

test.each(['51', '0', '', '-3', '1.5', '1e1', '0x10', '1 2', '十'])(
  '"%s" is refused, and the page stays',
  async (typed) => {
    const { page } = await showOverlay();
    await goTo(typed);
    expect(screen.getByText('Enter 1–50')).toBeTruthy();
    expect(screen.getByDisplayValue(typed)).toBeTruthy();
    expect(page()).toBe(1);
  },
);

test.each([
  ['50', 50],
  ['　１２ ', 12],
  ['007', 7],
])('"%s" goes to page %i', async (typed, expected) => {
  const { page } = await showOverlay();
  await goTo(typed);
  expect(page()).toBe(expected);
  expect(isOpen()).toBe(false);
});

test('a request made while pages are being counted waits for the total', async () => {
  const { page, reading } = await showOverlay({ totalPages: null });
  await goTo('40');
  expect(page()).toBe(1);
  act(() => reading.change({ totalPages: 50 }));
  expect(page()).toBe(40);
});

test('closing the overlay withdraws a waiting request', async () => {
  const { page, reading } = await showOverlay({ totalPages: null });
  await goTo('40');
  await press('Close menu');
  act(() => reading.change({ totalPages: 50 }));
  expect(page()).toBe(1);
});

test('the page slider runs from right to left', async () => {
  const { page } = await showOverlay();
  const slider = screen.getByLabelText('Page');
  expect(slider.props).toMatchObject({ inverted: true, minimumValue: 1, maximumValue: 50 });
  fireEvent(slider, 'valueChange', 31);
  expect(page()).toBe(31);
});

test("the chapter under the slider's thumb is named before its page is laid out", async () => {
  const headings = [
    { level: 2, text: '春', charOffset: 0 },
    { level: 2, text: '夏', charOffset: 200 },
  ] as const;
  const { reading } = await showOverlay({ headings });
  const chapterLine = () => screen.getByTestId('chapter-line');
  expect(chapterLine()).toHaveTextContent('春1 page left');
  act(() => reading.goToPage(2));
  expect(chapterLine()).toHaveTextContent('春End of chapter');

  jest.spyOn(reading, 'goToPage').mockImplementation(() => {});
  fireEvent(screen.getByLabelText('Page'), 'slidingStart');
  fireEvent(screen.getByLabelText('Page'), 'valueChange', 30);
  expect(chapterLine()).toHaveTextContent('夏');
  expect(screen.getByText('30 / 50')).toBeTruthy();
});

test('a tap outside the quick pane steps back to the menu', async () => {
  await showOverlay();
  await press('Display');
  await press('Gothic', 'radio');
  expect(screen.getByRole('radio', { name: 'Gothic' })).toBeChecked();
  await press('Back to menu');
  expect(isOpen()).toBe(true);
});

test('brightness follows the slider, and can be handed back to the system', async () => {
  const { library } = await showOverlay();
  fireEvent(screen.getByLabelText('Brightness'), 'valueChange', Math.fround(0.3));
  expect(library.settings.get().brightness).toBe(0.3);
  await press('Use system brightness', 'checkbox');
  expect(library.settings.get().brightness).toBeNull();
});

test('two quick presses add one bookmark', async () => {
  const { workId, library } = await showOverlay({ place: 1100, pageNumber: 12 });
  fireEvent.press(screen.getByRole('button', { name: 'Add bookmark' }));
  await press('Add bookmark');
  expect(await library.bookmarks.load(workId)).toMatchObject([
    { charOffset: 1100, pageAtSave: 12, snippet: '本文1100' },
  ]);
});

test("Android's back button puts the keyboard away, and then the overlay", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await showOverlay();
  const pressBack = () => act(() => void [...listen.mock.calls].reverse().some(([, handle]) => handle()));
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  pressBack();
  expect(isOpen()).toBe(true);
  pressBack();
  expect(isOpen()).toBe(false);
});

test.each([
  [10, true],
  [90, false],
])('after a pull of %i points on the handle, open is %s', async (translationY, staysOpen) => {
  await showOverlay();
  fireGestureHandler(getByGestureTestId('sheet-handle'), [{ translationY: 0 }, { translationY }]);
  await settle();
  expect(isOpen()).toBe(staysOpen);
});
