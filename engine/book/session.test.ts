import * as fc from 'fast-check';
import { pageSize } from '../../test/annotatedText';
import { pageFlow } from '../../test/pageFlow';
import { bookOf, pageText, partsOf, shapeOf, typeset } from '../../test/typeset';
import { Pacer } from '../pacing';
import { ReadingSession } from './session';

const NUMBERED = Array.from(
  { length: 3000 },
  (_, i) => `第${i}段は港《みなと》の話。${'あ'.repeat(i % 50)}`,
).join('\n');
const tick = () => new Promise(setImmediate);

/** With `held`, nothing runs in the background until `release` is called. */
async function open(texts, { place = 0, savedIndex = null, held = false, pictures, rest, ...layout } = {}) {
  const parts = partsOf([texts].flat(), pictures);
  const { book, notes } = bookOf(parts, { pacer: new Pacer(rest) });
  let release;
  const gate = held ? new Promise((resolve) => (release = resolve)) : null;
  const saves = [];
  const session = new ReadingSession(book, {
    place,
    savedIndex,
    shape: shapeOf(layout),
    saveIndex: (saved) => saves.push(saved),
    afterDrawing: async () => gate,
  });
  await (held ? tick() : session.whenIdle());
  return {
    session,
    book,
    parts,
    notes,
    saves,
    release,
    shown: () => pageText(session.getState().current),
  };
}

test('the first page is shown before the rest is decoded', async () => {
  const { session, book, shown, release } = await open(NUMBERED, { held: true });
  expect(shown()).toMatch(/^第0段/);
  expect(session.getState().totalPages).toBeNull();
  expect(book.readers[0].starts.length).toBeLessThan(4);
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

describe.each([
  ['near the start', 100],
  ['far into a long work', 2900],
])('changing the size %s', (_, paragraph) => {
  const place = NUMBERED.indexOf(`第${paragraph}段`);

  test('keeps the passage and the place, and changing back gives the same page', async () => {
    const { session, shown } = await open(NUMBERED);
    session.goToPosition(place);
    await session.whenIdle();
    const [before, { moves, pageNumber }] = [shown(), session.getState()];
    for (const chars of [13, 31, 20]) {
      session.reshape(shapeOf({ chars }).geometry);
      await session.whenIdle();
      expect(shown()).toContain(`第${paragraph}段`);
      expect(session.getState()).toMatchObject({ place, moves, pageNumber: session.pageOf(place) });
    }
    expect([shown(), session.getState().pageNumber]).toEqual([before, pageNumber]);
  });

  test('repeats no line on the turns after it, and the page numbers follow them', async () => {
    const { session, shown } = await open(NUMBERED, { place });
    session.reshape(shapeOf({ chars: 13 }).geometry);
    await session.whenIdle();
    for (let turns = 0; turns < 3; turns++) await session.turn('previous');
    const { pageNumber } = session.getState();
    let read = '';
    for (let turns = 0; turns < 7; turns++) {
      expect(session.getState().pageNumber).toBe(pageNumber + turns);
      read += shown();
      await session.turn('next');
    }
    expect(read).toContain(`第${paragraph}段`);
    expect(NUMBERED.replace(/《みなと》|\n/g, '').includes(read)).toBe(true);
  });
});

test('a change of size after a pause shows its page without first resting', async () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  const rest = jest.fn(tick);
  const { session } = await open(NUMBERED, { place: NUMBERED.indexOf('第100段'), rest });
  clock.mockReturnValue(60_000);
  const restsBeforePage = await new Promise((resolve) => {
    session.subscribe(() => resolve(rest.mock.calls.length));
    session.reshape(shapeOf({ chars: 13 }).geometry);
  });
  session.close();
  clock.mockRestore();
  expect(restsBeforePage).toBe(0);
});

test('a jump within the page on screen moves the place and not the page', async () => {
  const { session } = await open(NUMBERED, { place: NUMBERED.indexOf('第2900段') });
  const { current } = session.getState();
  session.goToPosition(current.end - 1);
  await session.whenIdle();
  expect(session.getState().current).toBe(current);
  expect(session.getState()).toMatchObject({ place: current.end - 1, moves: 1, turns: 0 });
});

test('the last page is known before the count, and is then numbered as the total', async () => {
  const { session, release } = await open(NUMBERED, { place: NUMBERED.indexOf('第2993段'), held: true });
  expect(session.getState().isLastPage).toBe(false);
  while (await session.turn('next'));
  expect(session.getState()).toMatchObject({ isLastPage: true, pageNumber: null });
  release();
  await session.whenIdle();
  expect(session.getState().pageNumber).toBe(session.getState().totalPages);
});

describe('the current chapter', () => {
  const heading = (name) => `${name}［＃「${name}」は中見出し］\n`;
  const lines = (count) => 'あ\n'.repeat(count);
  const text = `${lines(10)}\n${heading('一')}あ\n${heading('二')}${lines(36)}${heading('三')}${lines(15)}`;

  test.each([
    ['before the first heading', 0, undefined, 0],
    ['at the top of a page with two headings', 20, '一', 0],
    ['at the first of them', text.indexOf('一'), '一', 0],
    ['at the second', text.indexOf('二'), '二', 3],
    ['in the last chapter', text.indexOf('三'), '三', 1],
  ])('%s', async (_, place, name, pagesLeft) => {
    const { chapter, pagesLeftInChapter } = (await open(text, { place })).session.getState();
    expect([chapter?.text, pagesLeftInChapter]).toEqual([name, pagesLeft]);
  });

  test.each([
    ['runs over its smaller headings', `節［＃「節」は小見出し］\n${lines(28)}`, 2],
    ['takes in the page that it shares with the next', lines(12), 1],
    ['ends before a page that only empty lines share', `${lines(9)}\n\n　`, 0],
  ])('%s', async (_, body, pagesLeft) => {
    const { session } = await open(`${heading('一')}${body}${heading('二')}あ`);
    expect(session.getState().pagesLeftInChapter).toBe(pagesLeft);
  });

  test('is known for any page', async () => {
    const { session } = await open(text);
    const names = [1, 2, 3, 6, 7, 8].map((page) => session.chapterOfPage(page)?.text);
    expect(names).toEqual([undefined, '一', '二', '三', '三', undefined]);
  });
});

test("a page's text is its paragraphs, without their readings", async () => {
  const { session } = await open('\n港《みなと》へ［＃「へ」に傍点］\n行く［＃改段］次');
  expect(session.getState().pageText).toBe('港へ\n行く');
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

test('after any moves made while it counts, a short work shows its counted pages', async () => {
  const move = fc.oneof(
    fc.tuple(fc.constant('turn'), fc.constantFrom('next', 'next', 'previous')),
    fc.tuple(fc.constant('goToPosition'), fc.nat(900)),
    fc.tuple(fc.constant('reshape'), pageSize),
  );
  const work = fc.array(
    pageFlow.map((lines) => `序\n${lines.join('\n')}`),
    { minLength: 1, maxLength: 3 },
  );
  const property = fc.asyncProperty(work, fc.array(fc.tuple(move, fc.nat(4))), async (texts, moves) => {
    const { session, book, release } = await open(texts, { held: true });
    book.pacer.breathe = tick;
    release();
    let size = {};
    for (const [[name, value], ticks] of moves) {
      void session[name](name === 'reshape' ? shapeOf((size = value)).geometry : value);
      for (let i = 0; i < ticks; i++) await tick();
    }
    await session.whenIdle();
    const { previous, current, next, pageNumber, totalPages } = session.getState();
    const { pages } = await typeset(texts, size);
    expect(totalPages).toBe(pages.length);
    expect([previous, current, next].map((page) => page?.start)).toEqual(
      [-2, -1, 0].map((step) => pages[pageNumber + step]?.start),
    );
  });
  await fc.assert(property, { seed: 4, numRuns: 200 });
});

test('a blank page that was turned past before the count is there on the way back', async () => {
  const { session, shown, release } = await open('あ［＃改丁］い', { held: true });
  await session.turn('next');
  release();
  await session.whenIdle();
  await session.turn('previous');
  expect([shown(), session.getState().pageNumber]).toEqual(['', 2]);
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

describe('a saved index', () => {
  const text = `［＃ここから２字下げ］\n${NUMBERED}［＃（medium.png）入る］`;
  const place = text.indexOf('第2700段');

  test('gives the page, its number and the total at once', async () => {
    const first = await open(text, { place });
    const { session, shown } = await open(text, { place, held: true, savedIndex: first.saves[0] });
    const { pageNumber, totalPages } = first.session.getState();
    expect(session.getState()).toMatchObject({ pageNumber, totalPages });
    expect(shown()).toContain('第2700段');
    expect(session.getState().current.lines[0].start).toBe(2);
  });

  test('serves again when the page comes back to its shape, as on going full screen', async () => {
    const first = await open(text, { place });
    const { session } = await open(text, { place, held: true, chars: 19, savedIndex: first.saves[0] });
    session.reshape(shapeOf().geometry);
    await tick();
    expect(session.getState().totalPages).toBe(first.session.getState().totalPages);
  });

  test('is that of the shape in use, also after going back to an earlier one', async () => {
    const { session, saves } = await open(text);
    for (const chars of [19, 20]) {
      session.reshape(shapeOf({ chars }).geometry);
      await session.whenIdle();
    }
    session.close();
    expect([saves.length, saves[2] === saves[0]]).toEqual([3, true]);
  });

  test('lets a large file reopen, and be read on, from the bytes round the place', async () => {
    const large = NUMBERED.repeat(4);
    const first = await open(large);
    first.session.goToPosition(400_000);
    const again = await open(large, { place: 400_000, savedIndex: first.saves[0] });
    for (let turns = 0; turns < 100; turns++) {
      await Promise.all([first.session.turn('next'), again.session.turn('next')]);
      expect(again.shown()).toBe(first.shown());
    }
    expect(again.parts[0].bytesRead).toBeLessThan(again.parts[0].size / 2);
  });

  test.each([
    ['another page shape', text, { chars: 21 }, (saved) => saved],
    ['another text', `あ${text}`, {}, (saved) => saved],
    ['a picture that has gone', text, { pictures: {} }, (saved) => saved],
    ['damage', text, {}, (saved) => saved.slice(0, -9)],
  ])('is not trusted after %s', async (_, changed, options, alter) => {
    const savedIndex = alter((await open(text)).saves[0]);
    const { session, shown } = await open(changed, { ...options, place, held: true, savedIndex });
    expect(session.getState().totalPages).toBeNull();
    expect(shown()).toContain('第2700段');
  });
});

describe('a sequence', () => {
  test('opens at a later part without reading the earlier ones', async () => {
    const { parts, shown } = await open(['あ', 'い', 'う'], { place: 8, held: true });
    expect([shown(), parts.map(({ bytesRead }) => bytesRead > 0)]).toEqual(['う', [false, false, true]]);
  });

  test('leads from the start of a part to its first page, whatever it opens with', async () => {
    const { session, parts, shown } = await open(['あ', '［＃３字下げ］い', 'う', '［＃改丁］え']);
    for (const [part, text] of [
      [1, 'い'],
      [3, 'え'],
    ]) {
      session.goToPosition(parts[part].charStart);
      await session.whenIdle();
      expect(shown()).toBe(text);
    }
  });

  test('is counted again when a part of its saved count has become unreadable', async () => {
    const { saves } = await open(['あ', 'いろは!', 'う']);
    const { session } = await open(['あ', null, 'う'], { savedIndex: saves[0] });
    expect(session.getState().totalPages).toBe(2);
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

test('closing stops the index', async () => {
  const { session, book, release } = await open(NUMBERED, { held: true });
  session.close();
  release();
  await session.whenIdle();
  expect(book.readers[0].starts.length).toBeLessThan(4);
  expect(session.getState()).toMatchObject({ totalPages: null, error: null });
});
