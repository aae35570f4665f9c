import { flowingProse, numberedPages, textOfPage } from '../test/books';
import type { Colour } from '../test/ink';
import { expect, test } from './support/fixtures';
import { ReaderApp } from './support/readerApp';

const VERMILION: Colour = [0xb5, 0x3a, 0x22];

test('a reload keeps the place', async ({ app, page }) => {
  await app.read({ 'prose.txt': flowingProse() });
  await app.goToPage(9);
  const [text, nine] = [await app.shownText(), await app.paintedPage(9)];
  await app.expectPlaceStored(9);
  await page.reload();
  await app.expectPage(9, text);
  await app.expectSamePixels(nine);
});

test('an app that is killed, with no chance to save, keeps the place', async ({ app, page, context }) => {
  await app.read({ 'book.txt': numberedPages(9) });
  await app.tap('left');
  await app.expectPlaceStored(2);
  const session = await context.newCDPSession(page);
  // Without scripts the tab hears of nothing: no visibility change, and no unload.
  await session.send('Emulation.setScriptExecutionDisabled', { value: true });
  await page.close();

  const restarted = new ReaderApp(await context.newPage());
  await restarted.start();
  await restarted.fileRows.tap();
  await restarted.expectPage(2, textOfPage(2));
  await restarted.paintedPage(1);
});

test('rotating keeps the passage, and rotating back gives the same page', async ({ app, page }) => {
  await app.read({ 'prose.txt': flowingProse() });
  await app.goToPage(10);
  const [text, upright] = [await app.shownText(), await app.paintedPage(9)];

  await page.setViewportSize({ width: 844, height: 390 });
  await app.paintedPage(22);
  expect(await app.shownText()).toContain(text.slice(0, 8));

  await page.setViewportSize({ width: 390, height: 844 });
  await app.expectPage(10, text);
  await app.expectSamePixels(upright);
});

test('after a rotation, the pages on both sides repeat and skip nothing', async ({ app, page }) => {
  await app.read({ 'prose.txt': flowingProse() });
  await app.goToPage(10);
  await page.setViewportSize({ width: 844, height: 390 });
  await app.paintedPage(22);
  const texts: string[] = [];
  for (const side of ['right', 'left', 'left'] as const) {
    const before = await app.shownText();
    await app.tap(side);
    await expect(app.pageText).not.toHaveAttribute('aria-label', before);
    texts.push(await app.shownText());
  }
  const joined = (text: string) => text.replaceAll('\n', '');
  expect(joined(flowingProse())).toContain(joined(texts.join('')));
});

test('the automatic bookmark is kept once it has a name', async ({ app, page }) => {
  async function reopenBookmarks() {
    await app.leaveBook();
    await app.fileRows.tap();
    await app.chooseFromMenu('Bookmarks');
  }
  await app.read({ 'book.txt': numberedPages(9) });
  await app.goToPage(3);
  await reopenBookmarks();
  await app.longPress(app.button(/Where you left off/), 'Save');
  await page.getByRole('textbox', { name: 'Label' }).fill('嵐の前');
  await app.button('Save').tap();
  await app.button('Back').tap();
  await app.goToPage(6);
  await reopenBookmarks();
  await expect(app.button(/p\. \d/)).toHaveCount(2);
  await expect(app.button(/嵐の前/)).toContainText('p. 3');
  await expect(app.button(/Where you left off/)).toContainText('p. 6');
});

test('sizes 18, 24, 14 and 18 again end on the same page', async ({ app }) => {
  await app.read({ 'prose.txt': flowingProse() });
  await app.goToPage(10);
  const text = await app.shownText();
  for (const [size, lines] of [
    [24, 7],
    [14, 11],
    [18, 9],
  ]) {
    await app.inSettings(() => app.slide('Body size', size));
    await app.paintedPage(lines);
  }
  await app.expectPage(10, text);
});

test('with resuming off, a work opens at page 1', async ({ app }) => {
  await app.read({ 'book.txt': numberedPages(9) });
  await app.goToPage(4);
  await app.inSettings(() => app.toggle('Resume where I left off'));
  await app.leaveBook();
  await app.fileRows.tap();
  await app.expectPage(1, textOfPage(1));
});

test('a removed work comes back with its place and bookmarks', async ({ app }) => {
  const files = { 'book.txt': numberedPages(9) };
  await app.read(files);
  await app.goToPage(4);
  await app.addBookmark();
  await app.goToPage(6);
  await app.leaveBook();
  await app.longPress(app.fileRows, 'Remove from list');
  await app.button('Remove from list').tap();
  await expect(app.fileRows).toHaveCount(0);

  await app.pick(files);
  await app.expectPage(6, textOfPage(6));
  await app.chooseFromMenu('Bookmarks');
  await app.swipe(app.button(/p\. 4/), -160);
  await expect(app.button(/p\. \d/)).toHaveText([/Where you left off/]);
  await app.button('Undo').tap();
  await expect(app.button(/p\. 4/)).toBeInViewport({ ratio: 1 });
});

test('the blank page before a sheet break is turned through both ways, and resumed', async ({
  app,
  page,
}) => {
  await app.read({ 'sheet.txt': '表の頁。\n［＃改丁］\n次の丁。' });
  const pages = { 1: '表の頁。', 2: 'Blank page', 3: '次の丁。' };
  for (const [side, number] of [
    ['left', 2],
    ['left', 3],
    ['right', 2],
    ['right', 1],
    ['left', 2],
  ] as const) {
    await app.tap(side);
    await app.expectPage(number, pages[number]);
    await app.paintedPage(number === 2 ? 0 : 1);
  }
  await app.leaveBook();
  await app.expectPlaceStored(2);
  await page.reload();
  await app.fileRows.tap();
  await app.expectPage(2, 'Blank page');
});

test('another member of a sequence opens at its start, and the place waits for a turn', async ({ app }) => {
  await app.pick({ 'ch1.txt': numberedPages(5), 'ch2.txt': numberedPages(5) });
  const [first, second] = [app.button(/ch1\.txt/), app.button(/ch2\.txt/)];
  await first.tap();
  await app.goToPage(3);
  await app.leaveBook();
  await second.tap();
  await app.expectPage(6);
  await app.leaveBook();
  await first.tap();
  await app.expectPage(3);
  await app.leaveBook();

  await second.tap();
  await app.expectPage(6);
  await app.tap('left');
  await app.expectPage(7);
  await app.leaveBook();
  await first.tap();
  await app.expectPage(7);
});

test('the way back outlasts further jumps, a turn and a restart', async ({ app, page }) => {
  await app.read({ 'prose.txt': flowingProse() });
  await app.tap('left');
  await app.expectPage(2);
  const second = await app.paintedPage(9);
  await app.tap('centre');
  await app.slide('Page', 30);
  await app.button('Close menu').tap();
  await app.goToPage(12);
  await app.tap('left');
  await app.expectPlaceStored(13);
  await page.reload();
  await app.expectPage(13);
  await app.button('Back to page 2').tap();
  await app.expectPage(2);
  await app.expectSamePixels(second);
});

test('a bookmarked page shows a ribbon, also once a smaller size has put the bookmark mid-page', async ({
  app,
}) => {
  const expectRibbon = (isShown: boolean) =>
    app.expectInk((ink) => expect(ink.bounds({ colour: VERMILION }) !== null).toBe(isShown));
  await app.read({ 'prose.txt': flowingProse() });
  await app.tap('left');
  await app.addBookmark();
  await expectRibbon(true);
  await app.tap('right');
  await expectRibbon(false);
  await app.inSettings(() => app.slide('Body size', 12));
  await app.expectPage(1);
  await expectRibbon(true);
  await app.chooseFromMenu('Bookmarked');
  await app.button('Close menu').tap();
  await expectRibbon(false);
});
