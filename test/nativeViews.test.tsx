import { actOnPage, pageView, showReader } from './reader';
import { act, screen, settle } from './screens';
import { PAGE_BREAK, solidPng } from './books';
import { escapeFrom, nativeAncestorsOf } from './doubles/nativeViews';

const BOOK = {
  'map.txt': `朝だ。\n${PAGE_BREAK}\n［＃地図（map.png）入る］`,
  'map.png': solidPng(200, 200, [0, 0, 0]),
};

async function openHighlightSheet({ library, workId }) {
  await act(() => library.highlights.add(workId, { start: 0, end: 1, text: '朝', color: 'yellow' }));
  await actOnPage('Edit highlight: 朝');
}

async function openPicture() {
  await actOnPage('Next page');
  await actOnPage('Enlarge image 1');
}

describe.each([
  ['the menu', () => actOnPage('Reading menu'), 'Settings'],
  ['a sheet', openHighlightSheet, 'Save'],
  ['a picture', openPicture, 'Close image'],
])('%s over the page', (_name, open, button) => {
  test('leaves the canvases mounted', async () => {
    const reader = await showReader(BOOK);
    const before = nativeAncestorsOf(pageView());
    await open(reader);
    expect(screen.queryByTestId('page-text')).toBeNull();
    expect(nativeAncestorsOf(pageView()).map((view) => before.indexOf(view))).toEqual([...before.keys()]);
  });

  test("closes at VoiceOver's escape gesture", async () => {
    await open(await showReader(BOOK));
    act(() => escapeFrom(screen.getByRole('button', { name: button })));
    await settle();
    expect(screen.queryByTestId('page-text')).not.toBeNull();
  });
});
