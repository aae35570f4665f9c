import CRC32 from 'crc-32';
import * as fc from 'fast-check';
import { annotatedText, pageSize } from '../../test/annotatedText';
import { bookOf, pageText, partsOf, shapeOf, typeset } from '../../test/typeset';
import { ENGINE_VERSION } from './outline';
import { ReadingSession } from './session';

const NUMBERED = Array.from(
  { length: 3000 },
  (_, i) => `第${i}段は港《みなと》の話。${'あ'.repeat(i % 50)}`,
).join('\n');
const tick = () => new Promise(setImmediate);

/** With `held`, nothing runs in the background until `release` is called. */
async function open(texts, { place = 0, savedOutline = null, held = false, pictures, ...layout } = {}) {
  const parts = partsOf([texts].flat(), pictures);
  const { book, notes } = bookOf(parts);
  let release;
  const gate = held ? new Promise((resolve) => (release = resolve)) : null;
  const outlines = [];
  const session = new ReadingSession(book, {
    place,
    savedOutline,
    shape: shapeOf(layout),
    saveOutline: (outline) => outlines.push(outline),
    afterDrawing: async () => gate,
  });
  await (held ? tick() : session.whenIdle());
  return {
    session,
    book,
    parts,
    notes,
    outlines,
    release,
    shown: () => pageText(session.getState().current),
  };
}

test('the first page is shown before the rest is decoded', async () => {
  const { session, book, shown, release } = await open(NUMBERED, { held: true });
  expect(shown()).toMatch(/^第0段/);
  expect(session.getState().totalPages).toBeNull();
  expect(book.readers[0].starts).toHaveLength(2);
  release();
  await session.whenIdle();
  const { pages } = await typeset(NUMBERED);
  expect(session.getState()).toMatchObject({
    pageNumber: 1,
    totalPages: pages.length,
    previous: null,
    next: pages[1],
  });
});

test('changing the size keeps the passage and the place, and changing back gives the same page', async () => {
  const { session, shown } = await open(NUMBERED);
  session.goToPage(300);
  await session.whenIdle();
  const [before, { place, moves }] = [shown(), session.getState()];
  for (const chars of [13, 31, 20]) {
    session.reshape(shapeOf({ chars }).geometry);
    await session.whenIdle();
    expect(shown()).toContain(before.slice(0, 1));
    expect(session.getState()).toMatchObject({ place, moves, pageNumber: session.pageOf(place) });
  }
  expect([shown(), session.getState().pageNumber]).toEqual([before, 300]);
});

test('quick turns and jumps land in order, and stop at the ends', async () => {
  const { session } = await open(NUMBERED);
  expect(await session.turn('previous')).toBe(false);
  for (const page of [5, 90, 40]) session.goToPage(page);
  for (const direction of ['next', 'next', 'previous', 'next']) void session.turn(direction);
  await session.whenIdle();
  expect(session.getState().pageNumber).toBe(42);
  session.goToPosition(1e9);
  expect(await session.turn('next')).toBe(false);
  expect(session.getState().pageNumber).toBe(session.getState().totalPages);
});

test('before and after the index arrives, turning either way never skips a line', async () => {
  const lineKeys = (page) =>
    page.lines.map((line) => line.glyphs.map(({ text }) => text).join('') + line.end);
  const property = fc.asyncProperty(
    annotatedText,
    pageSize,
    fc.nat(),
    fc.nat(3),
    fc.boolean(),
    async ({ markup }, size, at, early, forward) => {
      const { session, release } = await open(markup, { ...size, place: at % markup.length, held: true });
      const seen = [session.getState().current];
      for (let turns = 0; ; turns++) {
        if (turns === early) {
          release();
          await session.whenIdle();
          if (seen.at(-1).lines.length > 0) expect(session.getState().current).toBe(seen.at(-1));
        }
        if (!(await session.turn(forward ? 'next' : 'previous'))) break;
        seen.push(session.getState().current);
      }
      const { pages } = await typeset(markup, size);
      const passed = pages.filter(({ offset }) =>
        forward ? offset >= seen[0].offset : offset < seen[0].offset,
      );
      const read = new Set(seen.flatMap(lineKeys));
      expect(passed.flatMap(lineKeys).filter((key) => !read.has(key))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 150 });
});

test('a blank page is resumed while it exists, and only then', async () => {
  const text = `${'あ'.repeat(150)}［＃改丁］い`;
  const first = await open(text);
  await first.session.turn('next');
  const { place } = first.session.getState();
  const resumed = await open(text, { place });
  expect([resumed.shown(), resumed.session.getState().pageNumber]).toEqual(['', 2]);
  const narrower = await open(text, { place, chars: 10 });
  expect([narrower.shown(), narrower.session.getState().totalPages]).toEqual(['あ'.repeat(50), 3]);
});

describe('a saved outline', () => {
  const text = `［＃ここから２字下げ］\n${NUMBERED}［＃（medium.png）入る］`;
  const place = text.indexOf('第2700段');

  test('gives the page, its number and the total at once', async () => {
    const first = await open(text, { place });
    const { session, shown } = await open(text, { place, held: true, savedOutline: first.outlines[0] });
    const { pageNumber, totalPages } = first.session.getState();
    expect(session.getState()).toMatchObject({ pageNumber, totalPages });
    expect(shown()).toContain('第2700段');
    expect(session.getState().current.lines[0].start).toBe(2);
  });

  test('serves again when the page comes back to its shape, as on going full screen', async () => {
    const first = await open(text, { place });
    const { session } = await open(text, { place, held: true, chars: 19, savedOutline: first.outlines[0] });
    session.reshape(shapeOf().geometry);
    await tick();
    expect(session.getState().totalPages).toBe(first.session.getState().totalPages);
  });

  test('lets a large file reopen, and be read on, from the ranges round the place', async () => {
    const large = NUMBERED.repeat(4);
    const first = await open(large, { place: 400_000 });
    const again = await open(large, { place: 400_000, savedOutline: first.outlines[0] });
    expect(again.parts[0].reads).toBe(0);
    for (let turns = 0; turns < 100; turns++) {
      await Promise.all([first.session.turn('next'), again.session.turn('next')]);
      expect(again.shown()).toBe(first.shown());
    }
    expect(again.parts[0].reads).toBe(1);
  });

  test.each([
    ['another page shape', text, { chars: 21 }, (outline) => outline],
    ['another text', `あ${text}`, {}, (outline) => outline],
    ['a picture that has gone', text, { pictures: {} }, (outline) => outline],
    ['damage', text, {}, (outline) => outline.slice(0, -9)],
  ])('is not trusted after %s', async (_, changed, options, alter) => {
    const savedOutline = alter((await open(text)).outlines[0]);
    const { session, shown } = await open(changed, { ...options, place, held: true, savedOutline });
    expect(session.getState().totalPages).toBeNull();
    expect(shown()).toContain('第2700段');
  });

  test('is the same for as long as the engine version is', async () => {
    const sample = fc.sample(annotatedText, { seed: 1, numRuns: 60 }).map(({ markup }) => markup);
    const { outlines } = await open(sample.join('\n'));
    // If this fails, pages have moved: raise ENGINE_VERSION, then update both numbers.
    expect([ENGINE_VERSION, CRC32.str(outlines[0])]).toEqual([1, -2018716426]);
  });
});

describe('a sequence', () => {
  test('opens at a later part without reading the earlier ones', async () => {
    const { parts, shown } = await open(['あ', 'い', 'う'], { place: 8, held: true });
    expect([shown(), parts.map(({ reads }) => reads)]).toEqual(['う', [0, 0, 1]]);
  });

  test('skips an unreadable part with a note', async () => {
    const { session, notes, shown } = await open(['あ', null, 'う']);
    await session.turn('next');
    expect([shown(), session.getState().totalPages, notes]).toEqual([
      'う',
      2,
      [{ kind: 'skipped', name: '2.txt' }],
    ]);
  });

  test('fails only when no part can be read', async () => {
    expect((await open([null, null])).session.getState().error).toMatchObject({ reason: 'unreadable' });
  });
});

test('a snippet is 20 displayed characters', async () => {
  const { session } = await open(`\n　［＃３字下げ］港《みなと》\n${'𠮟'.repeat(30)}`);
  expect(await session.snippetAt(0)).toBe(`港${'𠮟'.repeat(19)}`);
});

test('closing stops the index', async () => {
  const { session, book, release } = await open(NUMBERED, { held: true });
  session.close();
  release();
  await session.whenIdle();
  expect(book.readers[0].starts.length).toBeLessThan(4);
  expect(session.getState()).toMatchObject({ totalPages: null, error: null });
});
