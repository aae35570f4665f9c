import { readFileSync } from 'node:fs';
import { inShiftJis } from '../test/shiftJis';
import { zipOf } from '../test/sourceFiles';
import { numberedPages, PAGE_BREAK, solidPng, textOfPage } from '../test/books';
import { expect, test } from './support/fixtures';
import type { Colour } from '../test/ink';

const RED: Colour = [200, 0, 0];
const SKY: Colour = [200, 220, 255];
const OTHER_FONT = require.resolve('@expo-google-fonts/biz-udmincho/700Bold/BIZUDMincho_700Bold.ttf');
/** Four for the page, and the icons. */
const BUNDLED_FONTS = 5;
/** The built-in font lacks ⅓, which the spare one must supply. */
const SPARE_GAIJI = '※［＃3分の1、1-7-88］';

const ARCHIVE = zipOf({
  'ch1.txt': inShiftJis(`${SPARE_GAIJI}\n${PAGE_BREAK}\n［＃挿絵（red.png）入る］`),
  'ch2.txt': `二［＃「二」は中見出し］\n<img src="https://example.invalid/a.png">\n${PAGE_BREAK}\n${numberedPages(5)}`,
  'red.png': solidPng(100, 100, RED),
});

test('12. Airplane mode', async ({ app, page, context }) => {
  // A browser has the whole app, as a phone has once it is installed, when the last font has arrived.
  await page.waitForFunction(
    (count) =>
      performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.ttf')).length >= count,
    BUNDLED_FONTS,
  );
  await context.setOffline(true);
  const errors: string[] = [];
  page.on('requestfailed', (failed) => errors.push(failed.url()));
  page.on(
    'console',
    (message) => message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
  );

  await test.step('an archive, a sequence, a rare character and a picture', async () => {
    await app.pick({ 'work.zip': ARCHIVE });
    await app.button(/ch1\.txt/).tap();
    await app.expectPage(1, '⅓');
    await app.paintedPage(1);
    await app.tap('left');
    await app.expectInk((ink) => expect(ink.bounds({ colour: RED })).not.toBeNull());
  });

  await test.step('headings, and a picture whose address is never loaded', async () => {
    await app.chooseFromMenu('Headings');
    await app.button('二, p. 3').tap();
    await app.expectPage(3, '二\n[image]');
  });

  await test.step('going to a page, the slider and bookmarks', async () => {
    await app.goToPage(5);
    await app.addBookmark();
    await app.tap('centre');
    await app.slide('Page', 8);
    await app.button('Bookmarks').tap();
    await app.longPress(app.button(/p\. 5/), 'Save');
    await page.getByRole('textbox', { name: 'Label' }).fill('栞');
    await app.button('Save').tap();
    await app.button(/栞/).tap();
    await app.expectPage(5, textOfPage(2));
  });

  await test.step('an imported font', async () => {
    const builtIn = await app.paintedPage();
    await app.inSettings(async () => {
      await app.button(/^Font,/).tap();
      await app.pick({ 'Heavy.ttf': readFileSync(OTHER_FONT) }, 'Import font file');
      await app.button('Use this font').tap();
      await app.button('Back').tap();
    });
    await app.expectOtherPixels(builtIn);
  });

  await test.step('a background, the clock, the battery and the screen', async () => {
    await app.inSettings(async () => {
      await app.pick({ 'sky.png': solidPng(8, 8, SKY) }, 'Choose image');
      await expect(app.button('Clear image')).toBeVisible();
      await app.toggle('Bold', 'Show clock', 'Show battery', 'Keep screen awake', 'Full screen');
      await app.choose('Screen rotation', 'Portrait');
    });
    await app.expectInk((ink) => expect(ink.paper).toEqual(SKY));
    await expect(app.text(/^\d+:\d\d$/)).toBeVisible();
  });

  await test.step('brightness, resuming from the Library, and removing from it', async () => {
    await app.tap('centre');
    await app.slide('Brightness', 0.5);
    await app.button('Back').tap();
    await app.button('Back').tap();
    await app.fileRows.tap();
    await app.expectPage(5, textOfPage(2));
    await app.leaveBook();
    await app.longPress(app.fileRows, 'Remove from list');
    await app.button('Remove from list').tap();
    await expect(app.fileRows).toHaveCount(0);
  });

  expect(errors).toEqual([]);
});
