import { actOnPage, openInReader, pointOf, shownText, showReader, touchPage } from '@/test/reader';
import { act, fireEvent, press, screen, settle } from '@/test/screens';
import { Image } from '@shopify/react-native-skia';
import { within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';
import { numberedPages, PAGE_BREAK, solidPng, textOfPage } from '@/test/books';
import { openWork, picked } from '@/test/library';
import { implementNative } from '@/test/nativeModule';
import { zipOf } from '@/test/sourceFiles';

const NUMBERED = { 'book.txt': numberedPages(3) };
const LAMP = { 'lamp.txt': '燈台守《とうだいもり》はランプを磨く。朝だ。' };
/** Points of the empty margins. */
const [LEFT, CENTRE, RIGHT] = [2, 160, 318].map((x) => ({ x, y: 2 }));

afterEach(() => jest.restoreAllMocks());

async function leave() {
  act(() => router.back());
  await settle();
}

async function change(library, settings) {
  await act(() => library.settings.save(settings));
  await settle();
}

describe('touch', () => {
  test.each([
    ['left', LEFT, RIGHT],
    ['right', RIGHT, LEFT],
  ])('for the %s hand, a tap on that side goes forward', async (hand, forward, back) => {
    await showReader(NUMBERED, { hand });
    await touchPage('tap', forward);
    expect(shownText()).toBe(textOfPage(2));
    await touchPage('tap', back);
    expect(shownText()).toBe(textOfPage(1));
  });

  test('a long press on empty paper is a slow tap', async () => {
    await showReader(NUMBERED);
    await touchPage('hold', LEFT);
    expect(shownText()).toBe(textOfPage(2));
  });

  test('the view that the menu hides is never flattened, which would remount the canvases in it', async () => {
    // React Native's ViewShadowNode gives a view that only lays out native children only while one of these holds.
    const keepsNativeChildren = ({ props }) => props.collapsable === false || props['aria-hidden'];
    const pages = () => screen.getByTestId('pages', { includeHiddenElements: true });
    await showReader(NUMBERED);
    expect(keepsNativeChildren(pages())).toBe(true);
    await touchPage('tap', CENTRE);
    expect(screen.queryByTestId('page-text')).toBeNull();
    expect(keepsNativeChildren(pages())).toBe(true);
  });
});

test("VoiceOver's escape closes the menu, through a view that is never flattened", async () => {
  await showReader(NUMBERED);
  await actOnPage('Reading menu');
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onAccessibilityEscape);
  expect(views.map(({ props }) => props.collapsable)).toEqual([false]);
  fireEvent(views[0], 'accessibilityEscape');
  expect(screen.queryByLabelText('Go to page')).toBeNull();
});

test('a page is bookmarked if a bookmark lies anywhere on it, and deleting that can be undone', async () => {
  const { library, workId } = await showReader(NUMBERED);
  const ribbons = () => screen.queryAllByTestId('ribbon', { includeHiddenElements: true });
  await act(() => library.bookmarks.replaceAutomatic(workId, { charOffset: 0, pageAtSave: 1, snippet: '' }));
  expect(ribbons()).toHaveLength(0);
  await act(() => library.bookmarks.add(workId, { charOffset: 5, pageAtSave: 1, snippet: '頁の本文' }));
  expect(ribbons()).toHaveLength(1);
  await actOnPage('Reading menu');
  await press('Bookmarked');
  expect(ribbons()).toHaveLength(0);
  await press('Undo');
  expect(ribbons()).toHaveLength(1);
});

test('another font takes over with the page and the menu still there', async () => {
  const { library } = await showReader(NUMBERED);
  await actOnPage('Next page');
  await actOnPage('Reading menu');
  fireEvent.changeText(screen.getByLabelText('Go to page'), '3');
  await change(library, { fontId: 'gothic' });
  expect(screen.getByDisplayValue('3')).toBeTruthy();
  expect(shownText()).toBe(textOfPage(2));
});

test('a changed encoding decodes the open work anew and no other, and changing it back restores the place', async () => {
  async function chooseEncoding(from, to) {
    await actOnPage('Reading menu');
    await press('Settings');
    const choice = (name) => within(screen.getByLabelText('Encoding')).getByRole('radio', { name });
    expect(choice(from)).toBeChecked();
    fireEvent.press(choice(to));
    await settle();
    await leave();
  }
  const { library, workId } = await showReader(LAMP);
  await leave();
  const otherId = await act(() => openWork(library, NUMBERED));
  await openInReader(otherId);
  await actOnPage('Next page');
  await chooseEncoding('Auto', 'Shift_JIS');
  expect(shownText()).not.toContain('本文');

  await leave();
  await openInReader(workId);
  expect(shownText()).toContain('ランプ');

  await leave();
  await change(library, { encodingMode: 'auto' });
  await openInReader(otherId);
  expect(shownText()).not.toContain('本文');
  await chooseEncoding('Shift_JIS', 'Auto');
  expect(shownText()).toBe(textOfPage(2));
});

test('an archive that fails its check after the first page shows the refusal in its place, and records nothing', async () => {
  const { library } = await showReader(NUMBERED);
  await leave();
  const zip = zipOf({ 'long.txt': numberedPages(4000) }, { level: 0 });
  zip[zip.length - 1000] ^= 1;
  const { workId } = await act(() => library.openFiles([picked('long.zip', zip)]));
  act(() => router.navigate(`/reader/${workId}`));
  await act(async () => {});
  expect(shownText()).toBe(textOfPage(1));

  jest.spyOn(console, 'error').mockImplementation(() => {});
  await settle();
  await settle();
  expect(screen.queryByTestId('page-text')).toBeNull();
  expect(screen.getByText('No text file in archive')).toBeTruthy();
  expect(screen.getByText('The archive is damaged.')).toBeTruthy();
  expect(library.works.find(workId)).toBeNull();
});

describe('the last page', () => {
  test('says so, and leads to the Library', async () => {
    const { app } = await showReader(NUMBERED);
    await actOnPage('Next page');
    expect(screen.queryByText('読了')).toBeNull();
    await actOnPage('Next page');
    await actOnPage('Next page');
    expect(screen.queryByText('This is the last page')).toBeNull();
    await press('読了');
    expect(app.getPathname()).toBe('/');
  });

  test("leads to its set's next text, which takes the Reader's place", async () => {
    const { app, library } = await showReader(NUMBERED);
    await leave();
    const zip = zipOf({ 'a.txt': '春の話\n甲\n\n本文。', 'b.txt': '夏の話\n乙\n\n本文。' });
    const { setId } = await act(() => library.openFiles([picked('set.zip', zip)]));
    const { workId } = await act(() => library.openEntry(setId, 'a.txt'));
    await settle();
    await openInReader(workId);
    await press(/Next: 夏の話/);
    await settle();
    expect(shownText()).toContain('夏の話');
    await leave();
    expect(app.getPathname()).toBe('/');
  });
});

describe('a selection', () => {
  async function choose(action) {
    fireEvent(screen.getByTestId('selection-panel'), 'layout', {
      nativeEvent: { layout: { width: 120, height: 220 } },
    });
    await press(action);
  }

  test('goes to the clipboard, the share sheet and the dictionary without its reading', async () => {
    const setStringAsync = jest.fn(async () => true);
    const startActivity = jest.fn(async () => ({ resultCode: 0 }));
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    implementNative('expo-clipboard/build/ExpoClipboard', { setStringAsync });
    implementNative('expo-intent-launcher/build/ExpoIntentLauncher', { startActivity });
    await showReader(LAMP);
    for (const action of ['Copy', 'Share', 'Look up']) {
      await touchPage('hold', pointOf('台'));
      await choose(action);
    }
    expect(setStringAsync.mock.calls).toEqual([['燈台守', {}]]);
    expect(share.mock.calls).toEqual([[{ message: '燈台守' }]]);
    expect(Object.values(startActivity.mock.calls[0][1].extra)).toContain('燈台守');
    expect(screen.queryByText('Copy')).toBeNull();
  });

  test('is highlighted once, however often that is asked', async () => {
    const { library, workId } = await showReader(LAMP);
    for (const character of 'ラン') {
      await touchPage('hold', pointOf(character));
      await choose('Highlight');
    }
    expect(await library.highlights.load(workId)).toMatchObject([{ text: 'ランプ', color: 'yellow' }]);
  });

  test('says when there is no dictionary to take it', async () => {
    const startActivity = () => Promise.reject(new Error('No Activity found to handle Intent'));
    implementNative('expo-intent-launcher/build/ExpoIntentLauncher', { startActivity });
    await showReader(LAMP);
    await touchPage('hold', pointOf('台'));
    await choose('Look up');
    expect(screen.getByText(/No dictionary app/)).toBeTruthy();
  });

  test('is made, adjusted, highlighted and annotated with a screen reader', async () => {
    const { library, workId } = await showReader(LAMP);
    await actOnPage('Select next sentence');
    await actOnPage('Select next sentence');
    fireEvent(screen.getByLabelText('End of selection'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await choose('Highlight');
    await actOnPage('Edit highlight: 朝だ');
    await press('Green', 'radio');
    fireEvent.changeText(screen.getByLabelText('Note'), '夜明け');
    await press('Save');

    await actOnPage('Select next sentence');
    await choose('Highlight');
    expect(await library.highlights.load(workId)).toMatchObject([
      { text: '燈台守はランプを磨く。', color: 'green', note: '' },
      { text: '朝だ', color: 'green', note: '夜明け' },
    ]);
  });
});

test('a book from another app covers an open sheet, which comes back with what was typed', async () => {
  const { library, workId } = await showReader(LAMP);
  await act(() => library.highlights.add(workId, { start: 0, end: 3, text: '燈台守', color: 'yellow' }));
  await actOnPage('Edit highlight: 燈台守');
  fireEvent.changeText(screen.getByLabelText('Note'), '書きかけ');
  await openInReader(await act(() => openWork(library, NUMBERED)));
  expect(screen.queryByLabelText('Note')).toBeNull();
  await leave();
  expect(screen.getByDisplayValue('書きかけ')).toBeTruthy();
});

describe('a picture', () => {
  const ILLUSTRATED = {
    'book.txt': `初めの頁。\n${PAGE_BREAK}\n［＃地図（map.png）入る］\n図の説明。`,
    'map.png': solidPng(200, 100, [0, 128, 128]),
  };

  test('does not hold up the turn to its page', async () => {
    const decoder = jest.requireActual('@/lib/reading/pictureDecoder');
    const decode = jest.spyOn(decoder, 'decodeInBackground').mockReturnValue(new Promise(() => {}));
    await showReader(ILLUSTRATED);
    await actOnPage('Next page');
    expect(decode).toHaveBeenCalled();
    expect(shownText()).toContain('図の説明。');
  });

  test('opens over the whole screen, and is freed when it closes', async () => {
    await showReader(ILLUSTRATED);
    await actOnPage('Next page');
    await actOnPage('Enlarge image 1');
    const { image, ...box } = screen.UNSAFE_getByType(Image).props;
    expect([image.width(), box]).toMatchObject([200, { x: 0, width: 320, height: 160 }]);
    const dispose = jest.spyOn(image, 'dispose');
    await press('Close image');
    expect(dispose).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('page-text')).toBeTruthy();
  });
});
