import { numberedPages, textOfPage } from '../test/books';
import { expect, test } from './support/fixtures';
import { expectSaved } from './support/shelf';

const BOOK = { 'book.txt': numberedPages(9) };

test('a work whose file has vanished says so, and opening the file again restores it', async ({
  app,
  page,
}) => {
  await app.read(BOOK);
  await app.goToPage(4);
  await app.addBookmark();
  await app.leaveBook();
  await expectSaved(app);
  await page.evaluate(async () => {
    const opening = indexedDB.open('vertical-text-book-reader');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const deleting = opening.result.transaction('files', 'readwrite');
    deleting.objectStore('files').delete(IDBKeyRange.bound('books/', 'books/~'));
    await new Promise((resolve) => (deleting.oncomplete = resolve));
  });
  await app.start();

  await app.fileRows.tap();
  await expect(app.text(/file is missing/)).toBeVisible();
  await app.button('Back to Library').tap();
  await app.pick(BOOK);
  await app.expectPage(4, textOfPage(4));
  await app.chooseFromMenu('Bookmarks');
  await expect(app.button(/第4頁/)).toHaveCount(2);
});

test('an unexpected error in the Reader shows a message and a way back, and loses no place', async ({
  app,
  page,
}) => {
  await app.read(BOOK);
  await app.goToPage(4);
  await app.leaveBook();
  await page.evaluate(() => {
    const { prototype } = CanvasRenderingContext2D;
    const { putImageData } = prototype;
    prototype.putImageData = () => {
      prototype.putImageData = putImageData;
      throw new Error('The canvas is lost');
    };
  });

  await app.fileRows.tap();
  await expect(app.text('Something went wrong while showing this book')).toBeVisible();
  await app.button('Back to Library').tap();
  await app.fileRows.tap();
  await app.expectPage(4, textOfPage(4));
});
