import formatOne from '../lib/library/transfer/formatOne.json';
import { expect, test } from './support/fixtures';

test('what release 1.0.0 stored in a browser opens whole', async ({ app, page }) => {
  await page.evaluate(async ({ values, files }) => {
    // The fixture's font and background are only a few bytes, which could not be drawn.
    const { settings: _settings, fonts: _fonts, ...records } = values;
    for (const [key, value] of Object.entries(records)) localStorage.setItem(key, value);
    const opening = indexedDB.open('vertical-text-book-reader');
    opening.onupgradeneeded = () => opening.result.createObjectStore('files');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('files', 'readwrite');
    for (const [uri, base64] of Object.entries(files).filter(([name]) => name.includes('/books/'))) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      writing.objectStore('files').put(new Blob([bytes]), uri.slice(uri.indexOf('books/')));
    }
    await new Promise((resolve) => (writing.oncomplete = resolve));
  }, formatOne);

  await app.start();
  await expect(app.fileRows).toHaveCount(2);
  expect(await page.evaluate(() => localStorage.getItem('works'))).toBeNull();

  await app.start();
  await app.button(/ch1\.txt/).tap();
  await app.expectPage(3, '三の巻。');
  await app.chooseFromMenu('Bookmarks');
  await app.button(/栞/).first().tap();
  await app.expectPage(2, '二の巻。');
});
