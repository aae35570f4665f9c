import { readFile } from 'node:fs/promises';
import { PAGE_BREAK } from '../test/books';
import { expect, test } from './support/fixtures';
import { cellAt, dragHandle, expectTinted, paperAt, selectWordAt } from './support/pageCells';
import type { ReaderApp } from './support/readerApp';

const BOOK = [
  '港の灯',
  '見本太郎',
  '',
  '［＃中見出し］一［＃中見出し終わり］',
  'その夜も燈台守《とうだいもり》はランプを磨いた。',
  '沖には船の影もなかった。',
  '',
  '',
  'やがてランプに火が入る。',
  PAGE_BREAK,
  '朝になって風がやんだ。',
  PAGE_BREAK,
  '古いランプは消えた。',
].join('\n');

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ app }) => app.read({ 'book.txt': BOOK }));

async function expectCopied(app: ReaderApp, text: RegExp): Promise<void> {
  await app.button('Copy').tap();
  await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toMatch(text);
}

test('a long press selects a word, and its handles go down the line and across lines', async ({ app }) => {
  const plain = await app.paintedPage();
  await selectWordAt(app, 4, 5);
  await expectTinted(app, ['4:4-6']);
  await dragHandle(app, 'Start', 0, -2);
  await app.finger.up();
  await dragHandle(app, 'End', 1, -3);
  await expectTinted(app, ['4:2-15', '5:0-3']);
  await app.finger.up();
  await expectCopied(app, /^夜も燈台守はランプを磨いた。\n沖には船$/);
  await app.expectSamePixels(plain);
});

test('the menu stands beside the line, on screen, and a tap elsewhere only ends the selection', async ({
  app,
  page,
}) => {
  const panel = () => page.getByTestId('selection-panel').boundingBox();
  await selectWordAt(app, 0, 0);
  await expect
    .poll(async () => (await panel())!.x + (await panel())!.width)
    .toBeCloseTo(cellAt(0, 0).x - 33, -1);
  expect((await panel())!.y).toBeGreaterThan(0);
  await app.tap('left');
  await expectTinted(app, []);
  await app.expectPage(1);
  await selectWordAt(app, 8, 4);
  await expect.poll(async () => (await panel())!.x).toBeCloseTo(cellAt(8, 0).x + 33, -1);
});

test('a handle held in the margin takes the selection to the next page', async ({ app }) => {
  await selectWordAt(app, 8, 4);
  await dragHandle(app, 'End', 1, 0);
  await app.expectPage(2);
  await app.finger.moveTo({ ...cellAt(0, 4), y: cellAt(0, 4).y + 8 });
  await expectTinted(app, ['0:0-4']);
  await app.finger.up();
  await expectCopied(app, /^ランプに火が入る。\n+朝になって$/);
});

test('a highlight takes a colour and a note, is listed and exported, and outlasts a restart', async ({
  app,
  page,
}) => {
  await selectWordAt(app, 4, 9);
  await app.button('Highlight').tap();
  const [red, , blue] = paperAt(await expectTinted(app, ['4:8-10']), 4, 9);
  expect(red).toBeGreaterThan(blue);

  await app.pageText.tap({ position: cellAt(4, 9) });
  await page.getByRole('radio', { name: 'Blue' }).tap();
  await page.getByRole('textbox', { name: 'Note' }).fill('灯の初出');
  await app.button('Save').tap();
  await expect(app.button('Save')).toBeHidden();
  await page.reload();
  await app.expectPage(1);
  const [redNow, , blueNow] = paperAt(await expectTinted(app, ['4:8-10']), 4, 9);
  expect(blueNow).toBeGreaterThan(redNow);

  await app.goToPage(3);
  await app.chooseFromMenu('Bookmarks');
  await page.getByRole('radio', { name: 'Highlights' }).tap();
  const [download] = await Promise.all([page.waitForEvent('download'), app.button('Export as text').tap()]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '港の灯\n見本太郎\n\n■ 一\n\nランプ\nNote: 灯の初出\n',
  );
  await app.button(/灯の初出/).tap();
  await app.expectPage(1);
});

test('a highlight stays on its word through a change of margin and of size', async ({ app, page }) => {
  await selectWordAt(app, 4, 9);
  await app.button('Highlight').tap();
  await expectTinted(app, ['4:8-10']);
  await app.inSettings(() => app.slide('Top margin', 16 + 2 * 18));
  await expectTinted(app, ['4:10-12']);
  await app.inSettings(() => app.slide('Body size', 48));
  await app.chooseFromMenu('Bookmarks');
  await page.getByRole('radio', { name: 'Highlights' }).tap();
  await app.button(/^ランプ/).tap();
  await app.expectPage(2, /ランプを/);
});

test('deleting a highlight can be undone, at night too', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await selectWordAt(app, 4, 9);
  await app.button('Highlight').tap();
  await expectTinted(app, ['4:8-10']);
  await app.pageText.tap({ position: cellAt(4, 9) });
  await app.button('Delete').tap();
  await expect(app.text('Highlight deleted')).toBeVisible();
  await app.button('Undo').tap();
  await expectTinted(app, ['4:8-10']);
});

test('a selection is searched for, and its matches are marked and stepped through', async ({ app }) => {
  await selectWordAt(app, 4, 9);
  await app.button('Search').tap();
  await app.button(/火が入る/).tap();
  const onSecond = await expectTinted(app, ['4:8-10', '8:3-5']);
  await app.button('Previous match').tap();
  await expect(app.button('Previous match')).toBeDisabled();
  await app.expectOtherPixels(onSecond);
  await app.button('Next match').tap();
  await app.button('Next match').tap();
  await app.expectPage(3);
  await expectTinted(app, ['0:2-4']);
  await app.button('End search').tap();
  await expectTinted(app, []);
  await app.button('Back to page 1').tap();
  await app.expectPage(1);
});

test('with readings hidden, selecting a word shows its reading', async ({ app }) => {
  const { x } = cellAt(4, 0);
  const besideLine = { from: x + 14, to: x + 19 };
  await app.inSettings(() => app.toggle('Show ruby'));
  await app.expectInk((ink) => expect(ink.bounds(besideLine)).toBeNull());
  await selectWordAt(app, 4, 5);
  await expect(app.text('とうだいもり')).toBeVisible();
  // The start's handle is there too, but only at the top of the word.
  await app.expectInk((ink) =>
    expect(ink.bounds(besideLine)!.bottom - ink.bounds(besideLine)!.top).toBeGreaterThan(45),
  );
});
