import { firstPageOf } from '../engine/book/firstPageOf';
import { divideScreen } from '../engine/layout/chrome';
import { pageGeometry } from '../engine/layout/geometry';
import { DOT_KIND_LIST, DOT_KINDS } from '../engine/notation/dotKinds';
import { DEFAULT_SETTINGS } from '../lib/settings/schema';
import { expect, test } from './support/fixtures';
import { BAND } from './support/readerApp';

const SCALE = 3;
const INKED_AT_CENTRE = ['sesame', 'circle', 'blackTriangle', 'bullseye', 'cross'];

test.use({ deviceScaleFactor: SCALE });

test('all nine kinds of emphasis dot are on the canvas, each with a shape of its own', async ({
  app,
  page,
}) => {
  const text = DOT_KIND_LIST.map((kind) => `国［＃「国」に${DOT_KINDS[kind].names[0]}］`).join('\n');
  const { page: area } = divideScreen({ x: 0, y: 0, ...page.viewportSize() }, DEFAULT_SETTINGS);
  const { lines } = await firstPageOf(text, pageGeometry(area, DEFAULT_SETTINGS), () => 1, true);
  const dots = lines.flatMap((line) => line.dots);
  expect(dots.map(({ kind }) => kind)).toEqual(DOT_KIND_LIST);

  await app.read({ 'dots.txt': text });
  await app.expectInk((ink) => {
    const isInked = (x, y) => ink.colourAt(Math.floor(x * SCALE), Math.floor((y - BAND) * SCALE))[0] < 128;
    const steps = Array.from({ length: 27 }, (_, i) => (i - 13) / SCALE);
    const shapes = dots.map(({ x, y }) =>
      steps.flatMap((down) => steps.map((across) => isInked(x + across, y + down))),
    );
    expect(dots.filter(({ x, y }) => isInked(x, y)).map(({ kind }) => kind)).toEqual(INKED_AT_CENTRE);
    shapes.forEach((shape, i) => {
      expect(shape.filter(Boolean).length).toBeGreaterThan(60);
      for (const other of shapes.slice(i + 1))
        expect(shape.filter((inked, at) => inked !== other[at]).length).toBeGreaterThan(50);
    });
  });
});
