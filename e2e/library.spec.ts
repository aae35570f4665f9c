import { readFileSync } from 'node:fs';
import { numberedPages } from '../test/books';
import { zipOf } from '../test/sourceFiles';
import { expect, test } from './support/fixtures';
import { ReaderApp, type Files } from './support/readerApp';
import { chooseAction, expectSaved, find, pickFolder, rowOf, showStorage } from './support/shelf';

const book = (...head: string[]) => `${head.join('\n')}\n\n本文。`;

async function readAndLeave(app: ReaderApp, files: Files) {
  await app.read(files);
  await app.leaveBook();
  await expectSaved(app);
}

test('the other texts of an archive can be reached after a restart', async ({ app }) => {
  await app.pick({
    '短篇.zip': zipOf({ 'a.txt': book('羅生門', '芥川龍之介'), 'b.txt': book('檸檬', '梶井基次郎') }),
  });
  await rowOf(app, '羅生門').tap();
  await app.expectPage(1);
  await app.leaveBook();
  await expectSaved(app);

  await app.start();
  await rowOf(app, '2 works').tap();
  await rowOf(app, /檸檬.*梶井基次郎/).tap();
  await app.expectPage(1, /^檸檬/);
});

test('a folder of downloaded ZIPs is a bookshelf, which the Library finds its way into', async ({ app }) => {
  const downloads = Array.from({ length: 120 }, (_, n) => {
    const head = n === 110 ? book('走れメロス', '太宰治') : book(`作品${n}`, `著者${n}`);
    return [`${n}_ruby_${n + 500}.zip`, zipOf({ 'text.txt': head })];
  });
  await pickFolder(app, 'downloads', Object.fromEntries(downloads));
  await expect(app.fileRows.first()).toHaveText(/作品0著者0.*0_ruby_500\.zip/);
  await find(app, '太宰');
  await expect(app.fileRows).toHaveText([/走れメロス/]);

  await app.button('Back').tap();
  await find(app, 'ﾒろス');
  await rowOf(app, /走れメロス.*In downloads/).tap();
  await app.expectPage(1, /^走れメロス/);
});

test('volumes of one series differ by their subtitles, and a long press opens a sheet that stays', async ({
  app,
}) => {
  await readAndLeave(app, { 'a.txt': book('大菩薩峠', '甲源一刀流の巻', '中里介山') });
  await readAndLeave(app, { 'b.txt': book('大菩薩峠', '鈴鹿山の巻', '中里介山') });
  await expect(app.fileRows).toHaveText([/鈴鹿山の巻中里介山/, /甲源一刀流の巻中里介山/]);

  await app.longPress(app.fileRows.first(), 'Rename');
  await expect(app.page.getByTestId('double-tap-cover')).toHaveCount(0);
  await app.button('Rename').tap();
  await app.page.getByRole('textbox', { name: 'Title' }).fill('峠 その二');
  await app.button('Save').tap();
  await expect(app.fileRows).toHaveText([/峠 その二/, /大菩薩峠/]);
});

test('a second tab says so, and takes over with the books of both', async ({ app, context }) => {
  await readAndLeave(app, { 'first.txt': book('一冊目') });
  const second = new ReaderApp(await context.newPage());
  await second.page.goto('/');
  await second.button('Use this tab').tap();
  await readAndLeave(second, { 'second.txt': book('二冊目') });
  await expect(app.text('The reader is open in another tab')).toBeVisible();

  await app.button('Use this tab').tap();
  await expect(app.fileRows).toHaveText([/二冊目/, /一冊目/]);
});

test('a removed book keeps its space until it is deleted, cache and all', async ({ app, page }) => {
  await readAndLeave(app, { 'long.zip': zipOf({ 'long.txt': book('長篇') + '長い本文。\n'.repeat(6000) }) });
  await chooseAction(app, app.fileRows, 'Remove from list');
  await expect(app.text(/^No books yet/)).toBeVisible();

  await showStorage(app);
  await expect(page.getByTestId('space-used')).toHaveText(/ KB$/);
  await chooseAction(app, app.fileRows, 'Delete from this device');
  await expect(page.getByRole('dialog')).toContainText(/Delete “長篇”.*It frees \d/s);
  await app.button('Delete').tap();
  await expect(page.getByTestId('space-used')).toHaveText('0 B');
});

test('a book that was read to its end, after a rotation, says so', async ({ app, page }) => {
  await app.read({ 'book.txt': '読み終える本。'.repeat(300) });
  await app.goToPage(2);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(async () => {
    await app.tap('left');
    await expect(app.pageNumber).toHaveText(/^(\d+) \/ \1$/, { timeout: 300 });
  }).toPass();
  await app.leaveBook();
  await expect(app.fileRows).toHaveText(/(\d+) \/ \1Finished/);
});

test('on return the book just read is in view, and "Today" ends at midnight', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 480 });
  await page.clock.install({ time: new Date(2030, 0, 1, 23, 30) });
  await app.start();
  for (const title of ['春', '夏', '秋', '冬']) await readAndLeave(app, { [`${title}.txt`]: book(title) });
  await rowOf(app, '春.txt').tap();
  await app.expectPage(1);
  await app.leaveBook();
  await expect(app.fileRows.first()).toHaveText(/春\.txt.*Today 23:/);
  await expect(app.fileRows.first()).toBeInViewport({ ratio: 1 });

  await page.clock.fastForward('31:00');
  await expect(app.fileRows.first()).toHaveText(/Yesterday 23:/);
});

test('a backup brings books, places and bookmarks to a fresh install, unless it is damaged', async ({
  app,
  page,
  browser,
}) => {
  await app.read({ 'book.txt': numberedPages(9) });
  await app.goToPage(4);
  await app.addBookmark();
  await app.goToPage(6);
  await app.leaveBook();
  await showStorage(app);
  const [download] = await Promise.all([page.waitForEvent('download'), app.button('Back up').tap()]);
  await expect(app.text(download.suggestedFilename())).toBeVisible();
  const backup = readFileSync(await download.path());

  const fresh = new ReaderApp(await browser.newPage());
  await fresh.start();
  await showStorage(fresh);
  const damaged = Buffer.from(backup);
  damaged[damaged.indexOf('第9頁')] ^= 1;
  await fresh.pick({ 'backup.zip': damaged }, 'Restore from a backup');
  await expect(fresh.text('This backup is damaged')).toBeVisible();
  await fresh.button('OK').tap();
  await expect(fresh.page.getByTestId('space-used')).toHaveText('0 B');

  await fresh.pick({ 'backup.zip': backup }, 'Restore from a backup');
  await expect(fresh.text('Backup restored')).toBeVisible();
  await fresh.start();
  await fresh.fileRows.tap();
  await fresh.expectPage(6);
  await fresh.chooseFromMenu('Bookmarks');
  await expect(fresh.button(/第4頁/)).toBeVisible();
  await fresh.page.close();
});
