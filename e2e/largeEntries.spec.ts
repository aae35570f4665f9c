import { flowingProse, PAGE_BREAK, solidPng } from '../test/books';
import { heightOf, widthOf, type Colour } from '../test/ink';
import { zipOf } from '../test/sourceFiles';
import { expect, test } from './support/fixtures';

const RED: Colour = [200, 0, 0];

test('a long entry with a wrong CRC is refused after its first page, and is not recorded', async ({
  app,
}) => {
  const archive = Buffer.from(zipOf({ 'long.txt': flowingProse(3000) }));
  const CRC_IN_DIRECTORY = 16;
  archive[archive.lastIndexOf('PK\x01\x02') + CRC_IN_DIRECTORY] ^= 1;
  await app.pick({ 'long.zip': archive });
  await expect(app.text('The archive is damaged.')).toBeVisible();
  await expect(app.page).toHaveURL(/reader/);
  await expect(app.pageText).toBeHidden();
  await app.start();
  await expect(app.text(/^No books yet/)).toBeVisible();
});

test('an emoji and a 12-megapixel picture are drawn with the network gone', async ({
  app,
  page,
  context,
}) => {
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const text = `➖\n${PAGE_BREAK}\n［＃地図（map.png）入る］`;
  await app.read({ 'map.zip': zipOf({ 'a.txt': text, 'map.png': solidPng(4000, 3000, RED) }) });
  // The mark for a missing character would be square.
  const emoji = (await app.paintedPage(1)).bounds()!;
  expect(heightOf(emoji)).toBeGreaterThan(2 * widthOf(emoji));
  await app.tap('left');
  await app.expectInk((ink) => {
    const map = ink.bounds({ colour: RED })!;
    expect(widthOf(map) / heightOf(map)).toBeCloseTo(4 / 3, 1);
  });
});
