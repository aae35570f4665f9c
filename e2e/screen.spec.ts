import { numberedPages } from '../test/books';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.read({ 'book.txt': numberedPages(3) }));

test('brightness dims an open book alone, and can be handed back to the system', async ({ app, page }) => {
  const bright = await app.paintedPage(1);
  await app.tap('centre');
  await app.slide('Brightness', 0.3);
  await app.button('Close menu').tap();
  await app.expectInk(({ paper }) => expect(paper[0]).toBeLessThan(160));

  await app.leaveBook();
  await app.expectInk(({ paper }) => expect(paper[0]).toBeGreaterThan(230));

  await app.fileRows.tap();
  await app.tap('centre');
  await page.getByRole('checkbox', { name: 'Use system brightness' }).tap();
  await app.button('Close menu').tap();
  await app.expectSamePixels(bright);
});

test('full screen lasts while the Reader is open', async ({ app, page }) => {
  const isFullScreen = () => page.evaluate(() => document.fullscreenElement !== null);
  await app.inSettings(() => app.toggle('Full screen'));
  await expect.poll(isFullScreen).toBe(true);
  await app.leaveBook();
  await expect.poll(isFullScreen).toBe(false);
});

test('the wake lock lasts while the Reader is open', async ({ app, page }) => {
  // A headless browser has no screen to hold, and refuses the real lock.
  const locks = await page.evaluateHandle(() => {
    const counter = { held: 0 };
    const acquire = async () => (counter.held++, { release: async () => void counter.held-- });
    Object.defineProperty(navigator, 'wakeLock', { value: { request: acquire } });
    return counter;
  });
  await app.inSettings(() => app.toggle('Keep screen awake'));
  await expect.poll(() => locks.jsonValue()).toEqual({ held: 1 });
  await app.leaveBook();
  await expect.poll(() => locks.jsonValue()).toEqual({ held: 0 });
});

test('the footer shows the clock and the battery, and the title can be hidden', async ({ app, page }) => {
  await page.evaluate(() => Object.assign(navigator, { getBattery: async () => ({ level: 0.42 }) }));
  await app.inSettings(() => app.toggle('Show clock', 'Show battery', 'Show title'));
  await expect(app.text(/^\d+:\d\d$/)).toBeVisible();
  await expect(app.text('42%')).toBeVisible();
  await expect(page.getByTestId('page-title')).toHaveCount(0);
});
