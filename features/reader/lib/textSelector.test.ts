import { startSession } from '@/test/readingSession';
import { REST_TO_TURN_MS, TextSelector } from './textSelector';

const TEXT =
  '風の強い燈台守《とうだいもり》はランプを磨く。朝だ。\n二行目の文。\n［＃改ページ］\n次の頁の文。\n［＃改ページ］\n三頁目。';
const NO_GRIP = { x: 0, y: 0 };

async function open(text = TEXT) {
  const session = startSession(text);
  await session.whenIdle();
  const selector = new TextSelector(session);
  selector.followPages();
  /** A point in the first cell that holds `character`, at a share of its height. */
  function at(character, down = 0.5) {
    const glyphs = session.getState().current.lines.flatMap((line) => line.glyphs);
    const { x, y, length } = glyphs.find(({ text }) => text === character);
    return { x, y: y + length * down };
  }
  async function selectWordAt(character) {
    await selector.holdAt(at(character));
    selector.release();
  }
  async function restAt(point) {
    jest.useFakeTimers({ doNotFake: ['performance', 'setImmediate', 'nextTick', 'queueMicrotask'] });
    selector.dragTo(point);
    await jest.advanceTimersByTimeAsync(5 * REST_TO_TURN_MS);
    jest.useRealTimers();
    await session.whenIdle();
  }
  const selected = async () => selector.selection.get() && session.textIn(selector.selection.get());
  return { session, selector, at, selectWordAt, restAt, selected };
}

test.each([
  ['台', '燈台守'],
  ['ン', 'ランプ'],
])('holding %s selects %s', async (character, word) => {
  const { selectWordAt, selected } = await open();
  await selectWordAt(character);
  expect(await selected()).toBe(word);
});

test('a finger that lifts before the word is found still gets the word', async () => {
  const { selector, at, selected } = await open();
  const holding = selector.holdAt(at('ン'));
  expect(selector.release()).toBe(true);
  await holding;
  expect(await selected()).toBe('ランプ');
  expect(selector.selection.get().isDragged).toBe(false);
});

test('holding empty paper selects nothing', async () => {
  const { selector, selected } = await open();
  await selector.holdAt({ x: 40, y: 200 });
  expect(selector.release()).toBe(false);
  expect(await selected()).toBeNull();
});

test('the held finger extends the word either way, and never cuts it', async () => {
  const { selector, at, selected } = await open();
  await selector.holdAt(at('台'));
  for (const [point, text] of [
    [at('行', 0.9), '燈台守はランプを磨く。朝だ。\n二行'],
    [at('強', 0.1), '強い燈台守'],
    [at('台'), '燈台守'],
  ]) {
    selector.dragTo(point);
    expect(await selected()).toBe(text);
  }
});

test('a handle may pass the other one, and never leaves the selection empty', async () => {
  const { selector, at, selectWordAt, selected } = await open();
  await selectWordAt('ン');
  selector.grab('end', NO_GRIP);
  for (const [point, text] of [
    [at('ラ', 0.9), 'ラ'],
    [at('ラ', 0.1), 'ラ'],
    [at('守', 0.1), '守は'],
  ]) {
    selector.dragTo(point);
    expect(await selected()).toBe(text);
  }
});

test('a handle that rests beyond the text turns one page, and goes on there', async () => {
  const { session, selector, at, selectWordAt, restAt, selected } = await open();
  await selectWordAt('行');
  selector.grab('end', NO_GRIP);
  await restAt({ x: 2, y: 200 });
  expect(session.getState().pageNumber).toBe(2);
  selector.dragTo(at('頁', 0.9));
  expect(await selected()).toMatch(/^二行目の文。\n+次の頁$/);

  await restAt({ x: 900, y: 200 });
  selector.dragTo(at('行', 0.9));
  selector.release();
  expect([session.getState().pageNumber, await selected()]).toEqual([1, '二行']);
});

test('turning away from the selection ends it', async () => {
  const { session, selectWordAt, selected } = await open();
  await selectWordAt('ン');
  await session.turn('next');
  expect(await selected()).toBeNull();
});

test('a screen reader steps through the sentences, and moves an end by one character', async () => {
  const { selector, selected } = await open();
  const sentences = [];
  for (let step = 0; step < 4; step++) {
    selector.selectNextSentence();
    sentences.push(await selected());
  }
  expect(sentences).toEqual(['風の強い燈台守はランプを磨く。', '朝だ。', '二行目の文。', sentences[0]]);
  selector.nudge('start', 'next');
  selector.nudge('end', 'previous');
  expect(await selected()).toBe('の強い燈台守はランプを磨く');
});

test('a sentence takes its closing bracket and no indent, and ends at any stop or with its paragraph', async () => {
  const wrapped = `${'長い'.repeat(15)}朝だ。`;
  const { selector, selected } = await open(`　「行こう。」と言った．本当か!?\n「ああ」\n\n　${wrapped}`);
  for (const sentence of ['「行こう。」', 'と言った．', '本当か!?', '「ああ」', wrapped]) {
    selector.selectNextSentence();
    expect(await selected()).toBe(sentence);
  }
});
