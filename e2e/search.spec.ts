import { PAGE_BREAK } from '../test/books';
import { expect, test } from './support/fixtures';

const BOOK = [
  '出航［＃「出航」は中見出し］\n雨が止んだ。船は岬《みさき》の灯台を目指した。',
  '風のない一日だった。',
  '帰港［＃「帰港」は中見出し］\n古い燈臺《とうだい》が見える。',
].join(`\n${PAGE_BREAK}\n`);

test.beforeEach(async ({ app }) => {
  await app.read({ 'book.txt': BOOK });
});

test('a search lists old and new forms in their sentences, and a tap shows the match on its page', async ({
  app,
}) => {
  await app.goToPage(3);
  const unmarked = await app.paintedPage(2);
  await app.goToPage(1);
  await app.chooseFromMenu('Search');
  await app.page.getByRole('textbox', { name: 'Search' }).fill('灯台');
  await expect(app.text('2 matches')).toBeVisible();
  await expect(app.button('船は岬の灯台を目指した。, 出航, p. 1')).toBeVisible();
  await app.button('古い燈臺が見える。, 帰港, p. 3').tap();
  await app.expectPage(3, /燈臺/);
  await app.expectOtherPixels(unmarked);
});

test("an input method's unfinished text is searched, and stays unfinished", async ({
  app,
  context,
  page,
}) => {
  await app.chooseFromMenu('Search');
  const field = page.getByRole('textbox', { name: 'Search' });
  await expect(field).toBeFocused();
  const input = await context.newCDPSession(page);
  for (const text of ['み', 'みさ', 'みさｋ', 'みさき']) {
    await input.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(field).toHaveValue(text);
    await expect(app.text('1 match')).toBeVisible();
  }
  await input.send('Input.insertText', { text: '岬' });
  await expect(field).toHaveValue('岬');
  await expect(app.button(/船は岬の灯台/)).toBeVisible();
});

test('a very common character stops at 10,000 matches, of which one screenful is drawn', async ({
  app,
  page,
}) => {
  await app.leaveBook();
  await app.read({ 'long.txt': '海の上の雲の影。\n'.repeat(20_000) });
  await app.chooseFromMenu('Search');
  await page.getByRole('textbox', { name: 'Search' }).fill('の');
  await expect(app.text(/^The first 10,000 matches/)).toBeVisible();
  const rows = app.button(/^海の上の雲の影/);
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});
