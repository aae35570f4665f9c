import type { PagePoint } from '../engine/layout/pagePositions';
import { solidPng } from '../test/books';
import { heightOf, widthOf, type Colour } from '../test/ink';
import { centreOf } from './support/finger';
import { expect, test } from './support/fixtures';
import type { ReaderApp } from './support/readerApp';

const TEAL: Colour = [0, 128, 128];
const MIDDLE = { x: 195, y: 422 };

async function spreadTwoFingers({ page }: ReaderApp, { x, y }: PagePoint, from: number, to: number) {
  const session = await page.context().newCDPSession(page);
  const apart = (distance: number) => [-1, 1].map((side, id) => ({ id, x: x + (side * distance) / 2, y }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: apart(from) });
  for (let distance = from; distance <= to; distance += 10)
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: apart(distance) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const bookWith = (width: number, height: number) => ({
  'book.txt': '［＃地図（map.png）入る］\n［＃改ページ］\n次の頁。',
  'map.png': solidPng(width, height, TEAL),
});

test('a picture opens from its corner, and is pinched and panned', async ({ app, page }) => {
  await app.read(bookWith(300, 2400));
  await app.pageText.tap({ position: await centreOf(page.getByTestId('zoom-badge')) });
  await expect(app.button('Close image')).toBeVisible();
  await app.expectInk((ink) => expect(widthOf(ink.bounds({ colour: TEAL })!)).toBeCloseTo(844 / 8, -1));

  await spreadTwoFingers(app, MIDDLE, 80, 200);
  const pinched = await app.expectInk((ink) =>
    expect(widthOf(ink.bounds({ colour: TEAL })!)).toBeGreaterThan(150),
  );
  expect(widthOf(pinched.bounds({ colour: TEAL })!)).toBeLessThan(300);
  const top = async () => (await page.getByTestId('picture-viewer').locator('img').boundingBox())!.y;
  const before = await top();
  await app.finger.down(MIDDLE);
  await app.finger.moveTo({ ...MIDDLE, y: 600 });
  await expect.poll(top).toBeGreaterThan(before + 100);
  // Chromium ignores the tap that follows a fling, so the finger rests before it lifts.
  await app.ink();
  await app.finger.up();

  await app.button('Close image').tap();
  await app.expectInk((ink) => expect(heightOf(ink.bounds({ colour: TEAL })!)).toBeLessThanOrEqual(756));
  await app.expectPage(1);
});

test('on a picture that fills the page, taps still open the menu and turn', async ({ app }) => {
  await app.read(bookWith(900, 2100));
  await app.tap('centre');
  await app.button('Close menu').tap();
  await app.tap('left');
  await app.expectPage(2, '次の頁。');
});
