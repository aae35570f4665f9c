import * as fc from 'fast-check';
import { annotatedText, anyLayout, pageSize } from '../../test/annotatedText';
import { crowdedText } from '../../test/crowdedText';
import { typeset } from '../../test/typeset';
import { DOT_KINDS } from '../notation/dotKinds';
import { LINE_KINDS } from '../notation/lineKinds';

/** In dp. Lengths are rounded to whole ticks. */
const SLACK = 0.1;

const upright = (x, width, top, bottom) => ({ left: x - width / 2, right: x + width / 2, top, bottom });

/** The ink of a bracket, comma or stop is in one half of its em box. */
function glyphBoxes(glyphs) {
  return glyphs
    .filter(({ text }) => text.trim() !== '')
    .map(({ text, x, y, size, length }) => {
      const [opens, closes] = [/^[「『（〔〝]$/.test(text), /^[、。」』）〕〟]$/.test(text)];
      return { name: text, ...upright(x, size, y + (opens ? length / 2 : 0), y + length / (closes ? 2 : 1)) };
    });
}

function edgeBoxes({ isDrawn, thickness, ...box }) {
  const edges = {
    left: { right: box.left + thickness },
    right: { left: box.right - thickness },
    top: { bottom: box.top + thickness },
    bottom: { top: box.bottom - thickness },
  };
  return Object.keys(edges).flatMap((edge) => (isDrawn[edge] ? { name: edge, ...box, ...edges[edge] } : []));
}

const dotBox = ({ kind, x, y, size }) => ({
  name: kind,
  ...upright(x, (size * DOT_KINDS[kind].width) / 100, y - 0.4 * size, y + 0.4 * size),
});

/** Each thing that a line draws, as the boxes that hold its ink. */
const thingsOf = (line) => [
  ...glyphBoxes([...line.glyphs, ...line.kanbun.flatMap(({ glyphs }) => glyphs)]).map((box) => [box]),
  ...[...line.rubies, ...line.asides].map(({ glyphs }) => glyphBoxes(glyphs)),
  ...line.dots.map((dot) => [dotBox(dot)]),
  ...line.sideLines.map(({ kind, x, em, top, bottom }) => [
    { name: kind, ...upright(x, LINE_KINDS[kind].band * em, top, bottom) },
  ]),
  ...line.boxes.map(edgeBoxes),
];

const thingsOn = ({ lines, pictures }) => [
  ...lines.flatMap(thingsOf),
  ...pictures.map(({ file, x, y, width, height }) => [
    { name: file.name, ...upright(x + width / 2, width, y, y + height) },
  ]),
];

/** Whether two boxes are level with each other, and less than `gap` apart across the page. */
const areWithin = (a, b, gap) =>
  a.top < b.bottom - SLACK &&
  b.top < a.bottom - SLACK &&
  a.left < b.right + gap - SLACK &&
  b.left < a.right + gap - SLACK;

const pairsWithin = (boxes, others, gap) =>
  boxes.flatMap((a) => others.filter((b) => areWithin(a, b, gap)).map((b) => [a, b]));

const forAnyPage = (layout, faultsOf) =>
  fc.assert(
    fc.asyncProperty(fc.oneof(annotatedText, crowdedText, crowdedText), layout, async (text, settings) => {
      const { pages, geometry } = await typeset(text.markup ?? text, settings);
      expect(pages.flatMap((page) => faultsOf(page, geometry))).toEqual([]);
    }),
    { seed: 7, numRuns: 100 },
  );

test('nothing leaves the page', () =>
  forAnyPage(anyLayout, (page, { area }) =>
    thingsOn(page)
      .flat()
      .filter(
        ({ left, top, right, bottom }) =>
          !(Math.min(left, top, area.width - right, area.height - bottom) > -SLACK),
      ),
  ));

test('nothing overlaps, on lines of four cells or more', () =>
  forAnyPage(
    anyLayout.filter(({ chars }) => chars >= 4),
    (page) => {
      const seen = [];
      return thingsOn(page).flatMap((boxes) => {
        const pairs = pairsWithin(boxes, seen, 0);
        seen.push(...boxes);
        return pairs;
      });
    },
  ));

test('nothing is shrunk away', () =>
  forAnyPage(pageSize, (page) =>
    thingsOn(page)
      .flat()
      .filter(({ left, right }) => !(right - left > 0.1)),
  ));

test('dots stay a sixth of an em clear of all that the neighbouring lines draw', () =>
  forAnyPage(anyLayout, ({ lines }, { bodySize }) =>
    lines.flatMap((line, i) => {
      const isBeside = ({ left, right }) => left > line.x || right < line.x;
      const neighbours = [lines[i - 1], lines[i + 1]]
        .filter(Boolean)
        .flatMap((other) => thingsOf({ ...other, boxes: other.boxes.filter(isBeside) }))
        .flat();
      return pairsWithin(line.dots.map(dotBox), neighbours, bodySize / 6);
    }),
  ));
