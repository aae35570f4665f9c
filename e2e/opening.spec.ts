import { mkdirSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { zipOf } from '../test/sourceFiles';
import { PAGE_BREAK, solidPng } from '../test/books';
import { expect, test } from './support/fixtures';
import { heightOf, widthOf, type Colour } from '../test/ink';
import type { Files } from './support/readerApp';

const RED: Colour = [200, 0, 0];
const BLUE: Colour = [0, 0, 200];
const NO_TEXT = 'No text file in archive';

test.describe('with one work in the Library', () => {
  test.beforeEach(async ({ app }) => {
    await app.read({ 'kept.txt': '残る本。' });
    await app.leaveBook();
    await app.expectPlaceStored(1);
  });

  test('bad input gets a message that names the cause, and changes nothing', async ({ app, page }) => {
    const refused: [Files, ...string[]][] = [
      [{ 'empty.txt': '' }, 'This file is empty'],
      [{ 'photo.txt': solidPng(40, 40, RED) }, 'This file is not a text file'],
      [{ 'pictures.zip': zipOf({ 'a.png': solidPng(4, 4, RED) }) }, NO_TEXT],
      [
        { 'cut.zip': zipOf({ 'a.txt': '切れた本。'.repeat(50) }).subarray(0, 50) },
        NO_TEXT,
        'The archive is damaged.',
      ],
    ];
    for (const [files, ...message] of refused) {
      await app.pick(files);
      for (const line of message) await expect(app.text(line)).toBeVisible();
      await app.button('OK').tap();
      await expect(app.fileRows).toHaveText([/kept\.txt/]);
    }
    await page.reload();
    await expect(app.fileRows).toHaveText([/kept\.txt/]);
  });

  test('a file over the limit is refused with the limit', async ({ app }) => {
    const huge = test.info().outputPath('huge.zip');
    writeFileSync(huge, 'PK');
    truncateSync(huge, 201 * 1024 * 1024);
    await (await app.chooserOf('Open file')).setFiles(huge);
    await expect(app.text('This file is over the limit of 200 MB')).toBeVisible();
    await app.button('OK').tap();
    await expect(app.fileRows).toHaveText([/kept\.txt/]);
  });

  test('a cancelled picker changes nothing, and the next pick works', async ({ app, page }) => {
    for (const button of ['Open file', 'Open folder']) {
      await (await app.chooserOf(button)).element().dispatchEvent('cancel');
      await expect(app.fileRows).toHaveText([/kept\.txt/]);
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
    await app.read({ 'next.txt': '次の本。' });
    await app.leaveBook();
    await expect(app.fileRows).toHaveText([/next\.txt/, /kept\.txt/]);
  });
});

test("an archive's pictures are drawn in both forms, scaled to fit, until they are switched off", async ({
  app,
}) => {
  const text = `［＃挿絵（figs/red.png、横120×縦80）入る］\n${PAGE_BREAK}\n<img src="figs/blue.png">`;
  const pictures = { 'figs/red.png': solidPng(120, 80, RED), 'figs/blue.png': solidPng(2000, 1000, BLUE) };
  await app.read({ 'book.zip': zipOf({ 'book.txt': text, ...pictures }) });
  await app.expectInk((ink) => {
    const picture = ink.bounds({ colour: RED })!;
    expect([widthOf(picture), heightOf(picture)]).toEqual([120, 80]);
  });

  await app.tap('left');
  await app.expectInk((ink) => {
    const picture = ink.bounds({ colour: BLUE })!;
    expect(widthOf(picture)).toBeGreaterThan(300);
    expect(widthOf(picture) / heightOf(picture)).toBeCloseTo(2, 1);
  });

  await app.inSettings(() => app.toggle('Show images'));
  await app.expectPage(2, '[image]');
  await app.expectInk((ink) => expect(ink.lines().map((line) => widthOf(line) < 30)).toEqual([true]));
});

test('going back from the Reader finds the contents where they were, with the progress', async ({
  app,
  page,
}) => {
  const entries = Array.from({ length: 60 }, (_, index) => [
    `tale ${index + 1} of many.txt`,
    `題${index + 1}\n\n本文。`,
  ]);
  await app.pick({ 'tales.zip': zipOf(Object.fromEntries(entries)) });
  const row = app.button(/tale 25 of/);
  await expect(async () => {
    await app.finger.down({ x: 200, y: 700 });
    await app.finger.moveTo({ x: 200, y: 200 });
    await app.finger.up();
    expect(await row.count()).toBe(1);
  }).toPass();
  await row.tap();
  await app.expectPage(1, /^題25/);

  await app.leaveBook();
  await expect(row).toBeInViewport();
  await expect(row).toHaveText(/題25.*1 \/ 1/);
});

test('a folder is one set: its chapters join, and its pictures are found', async ({ app }) => {
  const folder = test.info().outputPath('novel');
  const files = {
    '01_序.txt': '序。',
    '02_旅.txt': '［＃挿絵（絵/a.png）入る］',
    '絵/a.png': solidPng(90, 90, RED),
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  await (await app.chooserOf('Open folder')).setFiles(folder);
  await app.button(/01_序/).tap();
  await app.expectPage(1, '序。');
  await app.tap('left');
  await app.expectInk((ink) => expect(ink.bounds({ colour: RED })).not.toBeNull());
});

test('a title and a file name that look like markup or a route stay text', async ({ app, page }) => {
  const title = '<b>{name}</b> %s ../100%';
  await app.read({ '[id] #1?%.txt': `${title}\n\n本文。` });
  await expect(page.getByTestId('page-title')).toHaveText(title);
  await app.leaveBook();
  await expect(app.fileRows).toContainText('[id] #1?%.txt');
});

test('the app says so when Skia cannot be loaded', async ({ page }) => {
  await page.route('**/*.wasm', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('The reader could not start');
});
