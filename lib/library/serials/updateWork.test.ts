import {
  lineAt,
  mark,
  marksOf,
  MemoryStorage,
  openText,
  openWork,
  positionOf,
  startLibrary,
  takeNotices,
  textsOf,
  turnTo,
} from '@/test/library';
import * as fc from 'fast-check';
import { zipOf } from '@/test/sourceFiles';

const sentence = (chapter, line) => `これは${chapter}番の話の${line}番目の文である。`;
const chapterOf = (chapter, lines = [1, 2, 3, 4, 5]) =>
  lines.map((line) => sentence(chapter, line)).join('\n');
const serial = (...numbers) =>
  Object.fromEntries(numbers.map((number) => [`第${number}話.txt`, chapterOf(number)]));
const zipped = (files) => ({ '連載.zip': zipOf(files) });
const PACKINGS = { plain: (files) => files, zipped };

let storage, library;
beforeEach(async () => {
  storage = new MemoryStorage();
  library = await startLibrary(storage);
});

const placeOf = (workId) => lineAt(library, workId, library.works.find(workId).lastCharOffset);

describe.each([
  ['plain', 'plain'],
  ['plain', 'zipped'],
  ['zipped', 'plain'],
  ['zipped', 'zipped'],
])('a serial that was %s and comes again %s', (before, after) => {
  test('is the same work, with its place, way back, bookmarks and highlights on the same words', async () => {
    const workId = await openWork(library, PACKINGS[before](serial(1, 2, 3)));
    const at = (chapter, line) => positionOf(library, workId, sentence(chapter, line));
    const wayBack = { charOffset: await at(3, 5), turnsSince: 1 };
    await library.works.recordPlace(workId, {
      charOffset: await at(2, 4),
      page: 9,
      totalPages: 9,
      isAtEnd: true,
      wayBack,
    });
    await mark(library, workId, await at(3, 2));
    await library.highlights.add(workId, {
      start: await at(2, 3),
      end: (await at(2, 3)) + 7,
      color: 'blue',
      text: '',
    });

    const update = { ...serial(1, 2, 3, 4, 5), '第2話.txt': chapterOf(2, [8, 9, 1, 3, 4, 5]) };
    expect(await openWork(library, PACKINGS[after](update))).toBe(workId);
    expect(library.notices.current()).toEqual({ key: 'serial.updated', values: { added: 2, changed: 1 } });
    expect(storage.keysIn('books')).toHaveLength(after === 'plain' ? 5 : 1);

    library = await startLibrary(storage.copy());
    const [work] = library.shelf.recent();
    const [{ start, end }] = await library.highlights.load(workId);
    const positions = [
      work.lastCharOffset,
      work.wayBack.charOffset,
      ...(await marksOf(library, workId)),
      start,
    ];
    expect(await Promise.all(positions.map((position) => lineAt(library, workId, position)))).toEqual([
      sentence(2, 4),
      sentence(3, 5),
      sentence(3, 2),
      sentence(2, 3),
    ]);
    expect([end - start, work.status, await textsOf(library, workId)]).toEqual([
      7,
      'reading',
      Object.values(update),
    ]);
  });
});

test('a bookmark whose sentence has gone stays at a paragraph of its chapter', async () => {
  const workId = await openWork(library, {
    ...serial(1, 2, 3),
    '第2話.txt': `${sentence(2, 1)}\n消える一文。\n${sentence(2, 2)}`,
  });
  await mark(library, workId, await positionOf(library, workId, 'える一文'));
  await openWork(library, serial(1, 2, 3));
  expect(await lineAt(library, workId, (await marksOf(library, workId))[0])).toBe(sentence(2, 2));
});

test('chapters with the same bytes stay apart', async () => {
  const same = (...numbers) => Object.fromEntries(numbers.map((number) => [`ch${number}.txt`, 'Same text']));
  const workId = await openWork(library, same(2, 3));
  await mark(library, workId, 14);
  await openWork(library, same(1, 2, 3));
  expect(await marksOf(library, workId)).toEqual([24]);
});

test('one of its chapters, picked alone, opens the work there', async () => {
  const workId = await openWork(library, serial(1, 2, 3));
  expect(await openText(library, serial(3))).toEqual({
    kind: 'work',
    workId,
    startAt: await positionOf(library, workId, sentence(3, 1)),
  });
  expect(await textsOf(library, workId)).toHaveLength(3);
});

test('a chapter that is damaged in the new archive does not replace the sound one', async () => {
  const workId = await openWork(library, zipped(serial(1, 2, 3)));
  const archive = Buffer.from(zipOf(serial(1, 2, 3, 4), { level: 0 }));
  archive[archive.indexOf(sentence(2, 3))] ^= 1;
  await openWork(library, { '連載.zip': new Uint8Array(archive) });
  expect(await textsOf(library, workId)).toEqual(Object.values(serial(1, 2, 3, 4)));
});

test.each(['', '\r\n', '\0\0\0\0'])(
  'a chapter downloaded as %j does not replace the sound one',
  async (text) => {
    const workId = await openWork(library, serial(1, 2, 3));
    await openWork(library, { ...serial(1, 2, 3, 4), '第2話.txt': text });
    expect(await textsOf(library, workId)).toEqual(Object.values(serial(1, 2, 3, 4)));
  },
);

test('chapters that only swap their numbers take the place with them', async () => {
  const workId = await openWork(library, serial(1, 2, 3));
  await turnTo(library, workId, await positionOf(library, workId, sentence(2, 4)));
  await openWork(library, { ...serial(1), '第2話.txt': chapterOf(3), '第3話.txt': chapterOf(2) });
  expect(await placeOf(workId)).toBe(sentence(2, 4));
});

test('an open Reader is told to reload when the files that it reads are replaced, and only then', async () => {
  const workId = await openWork(library, serial(1, 2, 3));
  await openWork(library, serial(1, 2, 3));
  expect(library.works.find(workId).edition).toBe(0);
  await openWork(library, zipped(serial(1, 2, 3)));
  expect(library.works.find(workId).edition).toBeGreaterThan(0);
});

test('a second chapter that repeats the head of the first is added, and does not replace it', async () => {
  const [first, second] = [1, 2].map((number) => `港\n山田花子\n\n${chapterOf(number, [1, 2])}`);
  const workId = await openWork(library, { '第1話.txt': first });
  await (await openText(library, { '第2話.txt': second })).answer('update');
  expect(await textsOf(library, workId)).toEqual([first, second]);
});

test('another serial with the same file names is another work, and nothing is asked', async () => {
  const workId = await openWork(library, serial(1, 2, 3));
  expect(await openWork(library, { '第1話.txt': chapterOf(7), '第2話.txt': chapterOf(8) })).not.toBe(workId);
});

describe.each([
  ['nextChapter', serial(1, 2, 3), serial(4), serial(1, 2, 3, 4)],
  [
    'revisedChapter',
    serial(1, 2, 3),
    { '第2話.txt': chapterOf(2, [1, 2, 3, 9]) },
    [chapterOf(1), chapterOf(2, [1, 2, 3, 9]), chapterOf(3)],
  ],
  ['someChapters', serial(1, 2, 3, 4), serial(4, 5), serial(1, 2, 3, 4, 5)],
  [
    'sameTitle',
    { 'a.txt': '港\n山田花子\n\n船が出る。' },
    { 'b.txt': '港\n山田花子\n\n船が着く。' },
    ['港\n山田花子\n\n船が着く。'],
  ],
])('the question %s', (reason, known, arriving, updated) => {
  test('changes nothing until it is answered, and "update" keeps one work', async () => {
    const workId = await openWork(library, known);
    storage.writes = [];
    const question = await openText(library, arriving);
    expect([question, storage.writes]).toMatchObject([
      { kind: 'question', reason, work: { id: workId } },
      [],
    ]);
    expect(await question.answer('update')).toMatchObject({ workId });
    expect([library.shelf.recent().length, await textsOf(library, workId)]).toEqual([
      1,
      Object.values(updated),
    ]);
  });

  test('is asked only once after "keep separately"', async () => {
    const knownId = await openWork(library, known);
    const { workId } = await (await openText(library, arriving)).answer('separate');
    expect(await openWork(library, arriving)).toBe(workId);
    expect([await textsOf(library, knownId), takeNotices(library)]).toEqual([Object.values(known), []]);
  });
});

test('after any mix of added, inserted, revised and missing chapters, the place and bookmarks keep their sentences', () => {
  const fate = fc.record({
    kind: fc.constantFrom('same', 'same', 'revised', 'missing'),
    hasInsertionBefore: fc.boolean(),
    revisedLines: fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    markedLine: fc.integer({ min: 1, max: 5 }),
  });
  const packing = fc.constantFrom(...Object.values(PACKINGS));
  const update = fc.record({
    fates: fc.array(fate, { minLength: 2, maxLength: 6 }),
    renumbers: fc.boolean(),
    before: packing,
    after: packing,
    reading: fc.nat(),
  });
  return fc.assert(
    fc.asyncProperty(update, async ({ fates, renumbers, before, after, reading }) => {
      library = await startLibrary();
      const olds = fates.map((old, i) => ({
        ...old,
        number: 2 * i + 2,
        marked: sentence(2 * i + 2, old.markedLine),
      }));
      const workId = await openWork(library, before(serial(0, ...olds.map(({ number }) => number))));
      const place = olds[reading % olds.length].marked;
      await turnTo(library, workId, await positionOf(library, workId, place));
      for (const { marked } of olds) await mark(library, workId, await positionOf(library, workId, marked));

      const chapters = olds.flatMap(({ number, kind, hasInsertionBefore, revisedLines }) => [
        ...(hasInsertionBefore ? [[number - 1, chapterOf(number - 1)]] : []),
        ...(kind === 'missing'
          ? []
          : [[number, chapterOf(number, kind === 'revised' ? revisedLines : undefined)]]),
      ]);
      const files = [[0, chapterOf(0)], ...chapters, [99, chapterOf(99)]].map(([number, text], i) => [
        `第${renumbers ? i : number}話.txt`,
        text,
      ]);
      const result = await openText(library, after(Object.fromEntries(files)));
      expect(result.kind === 'question' ? await result.answer('update') : result).toMatchObject({ workId });

      const texts = await textsOf(library, workId);
      const exists = (words) => texts.join().includes(words);
      const marked = await Promise.all(
        (await marksOf(library, workId)).map((at) => lineAt(library, workId, at)),
      );
      expect(marked).toHaveLength(olds.length);
      expect(marked).toEqual(expect.arrayContaining(olds.map((old) => old.marked).filter(exists)));
      if (exists(place)) expect(await placeOf(workId)).toBe(place);

      const absent = olds
        .filter(({ kind }) => kind === 'missing')
        .map(({ number }) => [number, chapterOf(number)]);
      const inOrder = [[0, chapterOf(0)], ...chapters, ...absent, [99, chapterOf(99)]].sort(
        ([a], [b]) => a - b,
      );
      if (renumbers) expect(texts).toEqual(expect.arrayContaining(files.map(([, text]) => text)));
      else expect(texts).toEqual(inOrder.map(([, text]) => text));
    }),
    { numRuns: 60, seed: 15 },
  );
});
