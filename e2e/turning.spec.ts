import { numberedPages, textOfPage } from '../test/books';
import { expect, test } from './support/fixtures';
import { cellAt } from './support/pageCells';

const SWIPE = 150;
const SLOW_TAP_MS = 900;

test.use({ contextOptions: { reducedMotion: 'no-preference' } });
test.beforeEach(({ app }) => app.read({ 'book.txt': numberedPages(3) }));

test('taps turn leftward, and stop at both ends', async ({ app }) => {
  const first = await app.paintedPage(1);
  for (const [side, number] of [
    ['right', 1],
    ['left', 2],
    ['left', 3],
    ['left', 3],
    ['right', 2],
    ['right', 1],
  ] as const) {
    await app.tap(side);
    await app.expectPage(number, textOfPage(number));
  }
  await app.expectSamePixels(first);
});

test('a swipe to the right goes forward, and one to the left goes back', async ({ app }) => {
  const first = await app.paintedPage(1);
  await app.swipe(app.pageText, SWIPE);
  await app.expectPage(2, textOfPage(2));
  await app.expectOtherPixels(first);
  await app.swipe(app.pageText, -SWIPE);
  await app.expectPage(1, textOfPage(1));
  await app.expectSamePixels(first);
});

test('the next page follows the finger in from the left', async ({ app }) => {
  await app.drag(app.pageText, SWIPE);
  await app.expectInk((ink) => expect(ink.lines().map(({ right }) => right < SWIPE)).toEqual([true]));
  await app.expectPage(1);
});

test('keys turn pages, except while a field is being typed in', async ({ app, page }) => {
  for (const [forward, back] of [
    ['ArrowLeft', 'ArrowRight'],
    ['Space', 'Shift+Space'],
    ['PageDown', 'PageUp'],
  ]) {
    await page.keyboard.press(forward);
    await app.expectPage(2, textOfPage(2));
    await page.keyboard.press(back);
    await app.expectPage(1, textOfPage(1));
  }
  await page.keyboard.press('Enter');
  const field = page.getByRole('textbox', { name: 'Go to page' });
  await field.press('Space');
  await field.press('ArrowLeft');
  await expect(field).toHaveValue(' ');
  await page.keyboard.press('Escape');
  await page.keyboard.press('ArrowLeft');
  await app.expectPage(2, textOfPage(2));
});

test('with taps alone, a swipe turns nothing', async ({ app }) => {
  await app.inSettings(() => app.choose('Page-turn method', 'Tap'));
  await app.tap('left');
  await app.swipe(app.pageText, SWIPE);
  await app.tap('right');
  await app.expectPage(1, textOfPage(1));
});

test('with swipes alone, a tap anywhere opens the menu', async ({ app }) => {
  await app.inSettings(() => app.choose('Page-turn method', 'Swipe'));
  await app.tap('left');
  await app.button('Close menu').tap();
  await app.swipe(app.pageText, SWIPE);
  await app.expectPage(2, textOfPage(2));
});

test('a slow tap, and one that drifts, are taps', async ({ app, page }) => {
  const start = { x: 60, y: 400 };
  await app.finger.down(start);
  await page.waitForTimeout(SLOW_TAP_MS);
  await app.finger.up();
  await app.expectPage(2);
  await app.finger.down(start);
  await app.finger.moveTo({ x: start.x - 18, y: start.y + 9 }, 3);
  await app.finger.up();
  await app.expectPage(3);
});

test('for the right hand, the right side goes forward', async ({ app }) => {
  await app.inSettings(() => app.choose('Reading hand', 'Right hand'));
  await app.tap('right');
  await app.expectPage(2, textOfPage(2));
  await app.tap('left');
  await app.expectPage(1, textOfPage(1));
});

test('the last page says 読了 below its text, and leads to the Library', async ({ app }) => {
  await app.tap('left');
  await app.tap('left');
  await expect(app.text('読了')).toBeVisible();
  const last = await app.paintedPage();
  await app.tap('left');
  await app.expectSamePixels(last);
  expect((await app.text('読了').boundingBox())!.y).toBeGreaterThan(cellAt(0, 42).y);
  await app.button(/Library/).tap();
  await expect(app.fileRows).toContainText('3 / 3');
});
