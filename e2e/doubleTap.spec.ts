import type { Locator } from '@playwright/test';
import { numberedPages } from '../test/books';
import { centreOf, type ScreenPoint } from './support/finger';
import { expect, test } from './support/fixtures';
import type { ReaderApp } from './support/readerApp';

/** Taps twice, with the app's clock held so that a slow machine cannot stretch the gap. `opened` shows in between. */
async function doubleTap({ page }: ReaderApp, { x, y }: ScreenPoint, opened: Locator) {
  await expect(page.getByTestId('double-tap-cover')).toHaveCount(0);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(150);
  await expect(opened).toBeVisible();
  await page.touchscreen.tap(x + 6, y - 6);
  await page.clock.runFor(1000);
  await page.clock.resume();
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.start();
  await app.read({ 'book.txt': numberedPages(5) });
});

test('a double tap opens the menu, and presses nothing in it', async ({ app }) => {
  await app.tap('centre');
  const overButton = await centreOf(app.button('Add bookmark'));
  await doubleTap(app, { x: 60, y: 300 }, app.pageText);
  await app.expectPage(1);

  await doubleTap(app, overButton, app.button('Add bookmark'));
  await expect(app.button('Add bookmark')).toBeVisible();
});

test('a double tap on a book opens it and turns no page, and the next tap opens the menu', async ({
  app,
}) => {
  await app.leaveBook();
  const { y } = await centreOf(app.fileRows);
  await doubleTap(app, { x: 60, y }, app.pageText);
  await app.tap('centre');
  await expect(app.button('Close menu')).toBeVisible();
  await app.expectPage(1);
});

test("a long press's lifted finger leaves its sheet open", async ({ app, page }) => {
  await app.leaveBook();
  await app.finger.down(await centreOf(app.fileRows));
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByTestId('double-tap-cover')).toHaveCount(0);
  await app.finger.up();
  await app.button('Remove from list').tap();
  await expect(app.fileRows).toHaveCount(0);
});
