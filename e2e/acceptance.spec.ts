import { inShiftJis } from '../test/shiftJis';
import { zipOf } from '../test/sourceFiles';
import { flowingProse, numberedPages, PAGE_BREAK, textOfPage } from '../test/books';
import { expect, test } from './support/fixtures';
import { heightOf, widthOf } from '../test/ink';
import { BAND, ReaderApp } from './support/readerApp';

const CELL = 18;
const MARGIN = 16;

test('1. Encoding and ruby', async ({ app }) => {
  await expect(app.text('No books yet — open a .txt or .zip file')).toBeVisible();
  await app.pick({ 'tokyo.txt': inShiftJis('｜東京《とうきょう》の空は青く晴れていた。') });
  await app.expectPage(1, '東京の空は青く晴れていた。');

  await app.expectInk((ink) => {
    const line = ink.bounds()!;
    expect(line.left, 'the first line stands at the right').toBeGreaterThan(300);
    expect(heightOf(line), 'thirteen cells run downward').toBeGreaterThan(12 * CELL);
    expect(widthOf(line), 'one line and its reading').toBeLessThan(2 * CELL);
    const reading = ink.bounds({ from: line.left + CELL + 1 })!;
    expect(reading.top, 'the reading starts at the top').toBeLessThan(line.top + CELL / 2);
    expect(heightOf(reading), 'five half-size kana').toBeGreaterThan(2 * CELL);
    expect(heightOf(reading), 'and nothing beside the rest').toBeLessThan(3 * CELL);
  });

  await app.leaveBook();
  await expect(app.fileRows).toHaveText([/tokyo\.txt/]);
});

test('2. ZIP with several texts', async ({ app }) => {
  await app.pick({ 'two.zip': zipOf({ 'spring.txt': '春の話。', 'winter.txt': '冬の話。\n雪が降る。' }) });
  await expect(app.text('ZIP contents')).toBeVisible();
  await expect(app.fileRows).toHaveText([/spring\.txt/, /winter\.txt/]);
  await app.button(/winter\.txt/).tap();
  await app.expectPage(1, '冬の話。\n雪が降る。');
  await app.paintedPage(2);
});

test('3. Sequence files', async ({ app }) => {
  await app.button('Settings').tap();
  await app.choose('Sequence handling', 'Suffix number');
  await app.button('Back').tap();
  await app.pick({ 'ch10.txt': '十。\n十。\n十。', 'ch1.txt': '一。', 'ch2.txt': '二。\n二。' });
  await app.button(/ch1\.txt/).tap();

  for (const [index, text] of ['一。', '二。\n二。', '十。\n十。\n十。'].entries()) {
    if (index > 0) await app.tap('left');
    await app.expectPage(index + 1, text);
    await app.paintedPage(index + 1);
  }
  expect(await app.totalPages()).toBe(3);
});

test('4. Indent limit', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 20 * CELL + 2 * MARGIN + 2 * BAND });
  await app.read({ 'indent.txt': `${'国'.repeat(21)}\n［＃１５字下げ］国\n［＃９字下げ］国` });

  const [full, overflow, capped, uncapped] = (await app.paintedPage(4)).lines();
  expect([full, overflow].map((line) => Math.round(heightOf(line) / CELL))).toEqual([20, 1]);
  expect([capped, uncapped].map(({ top }) => (top - full.top) / CELL)).toEqual([10, 9]);
});

test('5. Breaks', async ({ app }) => {
  await app.read({ 'break.txt': '前の段。\n［＃改段］\n後の段。\n続く行。' });
  await app.expectPage(1, '前の段。');
  const [before] = (await app.paintedPage(1)).lines();

  await app.tap('left');
  await app.expectPage(2, '後の段。\n続く行。');
  const [after] = (await app.paintedPage(2)).lines();
  expect(Math.abs(after.right - before.right), 'it is the first line of its page').toBeLessThan(CELL / 4);
});

test('6. Manual bookmark', async ({ app }) => {
  await app.read({ 'book.txt': numberedPages(50) });
  await app.goToPage(12);
  await app.addBookmark();
  // Its one line, and the ribbon.
  const twelve = await app.paintedPage(2);
  await app.goToPage(1);
  await app.expectOtherPixels(twelve);

  await app.chooseFromMenu('Bookmarks');
  await app.button(/p\. 12/).tap();
  await app.expectPage(12, textOfPage(12));
  await app.expectSamePixels(twelve);
});

test('7. Automatic resume', async ({ app, page, context }) => {
  await app.read({ 'book.txt': numberedPages(50) });
  await app.goToPage(30);
  const thirty = await app.paintedPage(1);
  await app.expectPlaceStored(30);
  await page.close();

  const reopened = new ReaderApp(await context.newPage());
  await reopened.start();
  await reopened.button(/book\.txt.*30 \/ 50/).tap();
  await reopened.expectPage(30, textOfPage(30));
  await reopened.expectSamePixels(thirty);
});

test('8. Go to page limits', async ({ app }) => {
  await app.read({ 'book.txt': numberedPages(50) });
  await app.goToPage(7);
  const seven = await app.paintedPage(1);

  for (const typed of ['51', '0']) {
    await app.askForPage(typed);
    await expect(app.text('Enter 1–50')).toBeVisible();
    await app.button('Close menu').tap();
    await app.expectPage(7, textOfPage(7));
    await app.expectSamePixels(seven);
  }
});

test('9. Headings', async ({ app }) => {
  const chapter = (title: string, size: string) =>
    `${title}［＃「${title}」は${size}見出し］\n本文。\n${PAGE_BREAK}\n続き。`;
  const chapters = [chapter('出発', '大'), chapter('峠の茶屋', '中'), chapter('帰郷', '小')];
  await app.read({ 'book.txt': chapters.join(`\n${PAGE_BREAK}\n`) });

  await app.chooseFromMenu('Headings');
  await expect(app.button(/, p\. \d/)).toHaveText([/出発1/, /峠の茶屋3/, /帰郷5/]);
  await app.button(/峠の茶屋/).tap();
  await app.expectPage(3, '峠の茶屋\n本文。');
  await app.expectInk((ink) => expect(Math.round(heightOf(ink.lines()[0]) / CELL)).toBe(4));
});

test('10. Missing image', async ({ app }) => {
  await app.read({
    'book.zip': zipOf({ 'book.txt': `［＃挿絵（gone.png）入る］\n${PAGE_BREAK}\n次の頁。` }),
  });
  await app.expectPage(1, '[image]');
  const [placeholder] = (await app.paintedPage(1)).lines();
  expect(heightOf(placeholder)).toBeGreaterThan(2 * CELL);

  await app.tap('left');
  await app.expectPage(2, '次の頁。');
});

test('11. Font size change', async ({ app }) => {
  await app.read({ 'prose.txt': flowingProse() });
  const totalAt18 = await app.totalPages();
  await app.goToPage(10);
  const [passage] = (await app.shownText()).match(/\d{4}/)!;
  await app.paintedPage(9);

  await app.inSettings(() => app.slide('Body size', 24));
  await expect.poll(() => app.totalPages()).toBeGreaterThan(totalAt18);
  expect(await app.shownText()).toContain(passage);
  const [firstLine] = (await app.paintedPage(7)).lines();
  expect(widthOf(firstLine)).toBeGreaterThan(CELL + 2);
});
