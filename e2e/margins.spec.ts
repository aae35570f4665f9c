import type { Locator } from '@playwright/test';
import { numberedPages } from '../test/books';
import { Ink } from '../test/ink';
import { zipOf } from '../test/sourceFiles';
import { expect, test } from './support/fixtures';

async function edgesOf(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { left: x, top: y, right: x + width, bottom: y + height };
}

test.use({ viewport: { width: 320, height: 568 } });

test('on a small phone, the links in the footer leave a long page number clear', async ({ app, page }) => {
  await app.read({ 'book.txt': numberedPages(1200) });
  await app.goToPage(1000);
  for (let turn = 0; turn < 6; turn++) await app.tap('left');
  await app.expectPage(1006);
  await app.goToPage(1200);
  const pills = page.getByTestId('margin-pill');
  await expect(pills).toHaveCount(2);
  const number = await edgesOf(app.pageNumber);
  expect((await edgesOf(pills.first())).right).toBeLessThan(number.left - 4);
  expect((await edgesOf(pills.last())).left).toBeGreaterThan(number.right + 4);
  await expect(app.button('Back to page 1006')).toContainText('p. 1006');
});

test('with no header or footer, the match bar and the way back cover no text', async ({ app, page }) => {
  await app.read({ 'book.txt': `${'國'.repeat(1000)}岬${'國'.repeat(1000)}` });
  await app.inSettings(() => app.toggle('Show title', 'Show page number'));
  await app.paintedPage();
  const text = new Ink(await page.screenshot()).bounds()!;
  expect(text.top).toBeLessThan(26);
  await app.chooseFromMenu('Search');
  await page.getByRole('textbox', { name: 'Search' }).fill('岬');
  await app.button(/國岬國/).tap();
  const pills = page.getByTestId('margin-pill');
  await expect(pills).toHaveCount(2);
  expect((await edgesOf(pills.first())).bottom).toBeLessThanOrEqual(text.top);
  expect((await edgesOf(pills.last())).top).toBeGreaterThanOrEqual(text.bottom);
});

test('a slip on the slider is undone from the menu', async ({ app }) => {
  await app.read({ 'book.txt': numberedPages(30) });
  await app.tap('left');
  await app.tap('centre');
  await app.slide('Page', 20);
  await app.expectPage(20);
  await app.button('Back to page 2').tap();
  await app.expectPage(2);
  await expect(app.button(/^Back to page/)).toBeHidden();
});

test("the last page leads to its archive's next text", async ({ app }) => {
  await app.pick({
    'set.zip': zipOf({ 'a.txt': '春の話\n甲\n\n花が咲く。', 'b.txt': '夏の話\n乙\n\n蝉が鳴く。' }),
  });
  await app.button(/春の話/).tap();
  await app.button(/^読了 Next: 夏の話/).tap();
  await app.expectPage(1, /蝉が鳴く/);
  await expect(app.button('読了 Library')).toBeVisible();
});
