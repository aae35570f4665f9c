import { readFileSync } from 'node:fs';
import type { Locator } from '@playwright/test';
import { PAGE_COLORS } from '../lib/settings/schema';
import { contrastRatio } from '../paint/contrast';
import { flowingProse, numberedPages, PAGE_BREAK, solidPng } from '../test/books';
import { Ink } from '../test/ink';
import { expect, test } from './support/fixtures';
import type { ReaderApp } from './support/readerApp';

/** The red of a pixel at the screen's left edge, where every screen shows its plain ground. */
async function groundAt({ page }: ReaderApp, y: number): Promise<number> {
  return new Ink(await page.screenshot({ clip: { x: 3, y, width: 1, height: 1 } })).paper[0];
}

test('the quick pane changes the page while it stays in view', async ({ app }) => {
  await app.read({ 'book.txt': flowingProse() });
  const abovePane = () => app.page.screenshot({ clip: { x: 0, y: 30, width: 390, height: 500 } });
  await app.chooseFromMenu('Display');
  for (const change of [
    () => app.button('Increase Body size').tap(),
    () => app.button('Increase Line spacing').tap(),
    () => app.choose('Font', 'Gothic'),
    () => app.choose('Colour scheme', 'Dark'),
  ]) {
    const before = new Ink(await abovePane());
    await change();
    await expect(async () => {
      const after = new Ink(await abovePane());
      expect(after.isSameAs(before)).toBe(false);
      expect(after.lines().length).toBeGreaterThan(5);
    }).toPass();
  }
  expect(await groundAt(app, 300)).toBeLessThan(60);
});

test('the menu and the quick pane fit a small phone in landscape', async ({ app, page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await app.read({ 'book.txt': `一［＃「一」は中見出し］\n${flowingProse()}` });
  const expectWhole = (control: Locator) => expect(control).toBeInViewport({ ratio: 1 });
  await app.tap('centre');
  for (const name of ['Back', 'Search', 'Go', 'Headings', 'Settings']) await expectWhole(app.button(name));
  await app.button('Display').tap();
  await expectWhole(app.button('Decrease Body size'));
  const dark = page.getByRole('radio', { name: 'Dark' });
  await expectWhole(dark);
  const { x, width } = (await dark.boundingBox())!;
  expect(x + width).toBeLessThan(0.6 * 568);
});

test("the page follows the system's mode until a scheme is picked", async ({ app, page }) => {
  await app.read({ 'book.txt': numberedPages(3) });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => groundAt(app, 300)).toBeLessThan(60);
  await app.chooseFromMenu('Display');
  await app.choose('Colour scheme', 'Light');
  for (const y of [300, 830]) await expect.poll(() => groundAt(app, y)).toBeGreaterThan(230);
});

test("the screens over a book take its page's lightness and brightness, and the Library does not", async ({
  app,
}) => {
  await app.read({ 'book.txt': numberedPages(3) });
  await app.chooseFromMenu('Settings');
  await app.slide('Brightness', 0.3);
  await expect(app.text('30%')).toBeVisible();
  await expect.poll(() => groundAt(app, 830)).toBeLessThan(160);
  await app.slide('Brightness', 1);
  await app.choose('Colour scheme', 'Dark');
  await expect.poll(() => groundAt(app, 830)).toBeLessThan(60);
  await app.button('Back').tap();

  for (const name of ['Headings', 'Bookmarks', 'Search']) {
    await app.tap('centre');
    await expect(app.button(name)).toBeVisible();
    expect(await groundAt(app, 830)).toBeLessThan(60);
    await app.button(name).tap();
    await expect(app.pageText).toBeHidden();
    expect(await groundAt(app, 830)).toBeLessThan(60);
    await app.button('Back').tap();
  }
  await app.leaveBook();
  await expect.poll(() => groundAt(app, 830)).toBeGreaterThan(230);
});

test('a black background picture is veiled until the text can be read', async ({ app }) => {
  await app.read({ 'book.txt': numberedPages(3) });
  await app.inSettings(async () => {
    await app.pick({ 'black.png': solidPng(40, 40, [0, 0, 0]) }, 'Choose image');
    await expect(app.button('Clear image')).toBeVisible();
  });
  await app.expectInk(({ paper }) => {
    const contrast = contrastRatio(PAGE_COLORS.light.textColor, `#${Buffer.from(paper).toString('hex')}`);
    expect(contrast).toBeGreaterThanOrEqual(4.5);
    expect(contrast).toBeLessThan(6);
  });
});

test("the menu names the chapter and its pages left, and then the chapter under the slider's thumb", async ({
  app,
  page,
}) => {
  const chapters = ['春の巻', '夏の巻'].map(
    (name) => `${name}［＃「${name}」は中見出し］\n${numberedPages(4)}`,
  );
  await app.read({ 'book.txt': chapters.join(`\n${PAGE_BREAK}\n`) });
  await app.tap('centre');
  const chapterLine = page.getByTestId('chapter-line');
  await expect(chapterLine).toContainText('春の巻3 pages left');

  const { x, y, width, height } = (await page.getByRole('slider', { name: 'Page' }).boundingBox())!;
  await app.finger.down({ x: x + width - 10, y: y + height / 2 });
  await app.finger.moveTo({ x: x + width / 4, y: y + height / 2 });
  await expect(chapterLine).toContainText('夏の巻');
  await app.finger.up();
  await expect(chapterLine).toContainText('夏の巻2 pages left');
});

test('a slider dragged by a finger is saved, and the sample shows a reading at the largest size', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.button('Settings').tap();
  const size = page.getByRole('slider', { name: 'Body size' });
  await app.swipe(size, 130);
  await app.toggle('Show ruby');
  await page.reload();
  await expect(size).toHaveValue('48');

  const sample = async () => new Ink(await page.getByRole('img', { name: 'Preview' }).screenshot());
  await expect(page.getByRole('img', { name: 'Preview' }).locator('canvas')).toBeVisible();
  const before = await sample();
  await app.button('Increase Ruby size').tap();
  await expect.poll(async () => (await sample()).isSameAs(before)).toBe(false);
});

test('an imported font is announced, and can be used at once', async ({ app, page }) => {
  await app.button('Settings').tap();
  await app.button(/^Font, /).tap();
  const font = readFileSync(
    require.resolve('@expo-google-fonts/biz-udmincho/400Regular/BIZUDMincho_400Regular.ttf'),
  );
  await app.pick({ '教科書.ttf': font }, 'Import font file');
  await expect(app.text('“教科書” is ready to use')).toBeVisible();
  await app.button('Use this font').tap();
  await expect(page.getByRole('radio', { name: '教科書' })).toBeChecked();
});
