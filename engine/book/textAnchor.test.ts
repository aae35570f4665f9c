import * as fc from 'fast-check';
import { annotatedText } from '../../test/annotatedText';
import { partsOf } from '../../test/typeset';
import { Pacer } from '../pacing';
import { unpagedBook } from './book';
import { textIn } from './passages';
import { anchorOf, findAnchor } from './textAnchor';

const bookWith = (texts) => unpagedBook(partsOf([texts].flat()), 'utf8', new Pacer());

async function carry(before, range, after, near = range.start) {
  const anchor = JSON.parse(JSON.stringify(await anchorOf(bookWith(before), range)));
  return findAnchor(bookWith(after), anchor, near);
}

/** In these texts ^ marks a position, and a second one the end of a range. */
function unmark(marked) {
  const start = marked.indexOf('^');
  return [marked.replaceAll('^', ''), { start, end: Math.max(start, marked.lastIndexOf('^') - 1) }];
}

test.each([
  ['text is added before it', '雨が降る。船が^出る。', '朝になった。\n雨が降る。船が^出る。'],
  ['its neighbours change', '雨が降る。船が^出る。鐘が鳴る。', '雪だ。\n船が^出る。\n終わり'],
  ['it gains a reading', '雨。船が^港を出る。', '雨《あめ》。船《ふね》が｜^港《みなと》を出る。'],
  [
    'its sentence is mended',
    '老いた船長は^長い桟橋をゆっくりと歩いて行つた。',
    '船長は^長い桟橋をゆっくりと歩いて行った。',
  ],
  [
    'a nearer sentence reads the same',
    '「はい」\n彼は頷いた。\n^「はい」\n彼女も。',
    '序の一行がここに入る。\n「はい」\n彼は頷いた。\n^「はい」\n彼女も。',
  ],
  ['it is an indent', '雨。\n^　船が出る。', '雪が降る。\n^　船が出る。'],
  [
    'it is a range that grows inside',
    '雨が^降る。船が出る。鐘が^鳴る。',
    '序。雨が^降る。白い船が出る。鐘が^鳴る。',
  ],
  [
    'it is a range that ends in a gaiji',
    '^草を※［＃1-84-77］^る。',
    '庭。^草を※［＃「てへん＋劣」、第3水準1-84-77］^る。',
  ],
])('an anchor is found when %s', async (_, old, changed) => {
  const [[before, range], [after, expected]] = [unmark(old), unmark(changed)];
  expect(await carry(before, range, after)).toEqual(expected);
});

test('text that has gone gives the nearest paragraph of its file', async () => {
  const [before, range] = unmark('一行目。\n船が^出る。');
  expect(await carry(before, range, '一行目。\n鐘が鳴った。')).toEqual({ start: 5, end: 5 });
  expect(await carry(before, range, ['短い章', '次の章'])).toEqual({ start: 0, end: 0 });
});

test('a sentence is followed into another file, past one that reads much like it', async () => {
  const sentence = '老いた船長は長い桟橋を歩いた。';
  const found = await carry([`雨。${sentence}`, '鐘。'], { start: 5, end: 7 }, [
    '若い船長は長い桟橋を歩いた。',
    `${sentence}鐘。`,
  ]);
  expect(found).toEqual({ start: 46, end: 48 });
});

test('in an unchanged book, any range keeps its text', async () => {
  const property = fc.asyncProperty(annotatedText, fc.nat(), fc.nat(80), async ({ markup }, at, length) => {
    const book = bookWith(markup);
    const first = await book.locate(at % markup.length);
    fc.pre(first !== null);
    const start = first.section.sourceStart(first.unit);
    const last = Math.min(first.unit + length, first.section.length - 1);
    const range = { start, end: first.section.sourceEnd(last) };
    const found = await carry(markup, range, markup);
    expect([found.start, await textIn(book, found)]).toEqual([start, await textIn(book, range)]);
  });
  await fc.assert(property, { seed: 7, numRuns: 150 });
});

test('after any revision, a position is on the same character if its sentence still exists', async () => {
  const sentence = fc.record({
    words: fc.string({ unit: fc.constantFrom(...'あい、'), maxLength: 70, size: 'max' }),
    fate: fc.constantFrom('kept', 'kept', 'added', 'removed'),
    before: fc.constantFrom('', '\n', '\n\n　'),
    after: fc.constantFrom('', '\n', '［＃改段］'),
  });
  const property = fc.asyncProperty(fc.array(sentence), fc.nat(), fc.nat(), async (drafts, pick, at) => {
    // Each has a character of its own in every stretch that an anchor can quote.
    const sentences = drafts.map((draft, i) => {
      const own = String.fromCharCode(0x5c71 + i);
      return { ...draft, text: `${own}${draft.words.replace(/.{20}/g, `$&${own}`)}。` };
    });
    const kept = sentences.filter(({ fate }) => fate === 'kept');
    fc.pre(kept.length > 0);
    const edition = (without, gap) =>
      sentences.map((one) => (one.fate === without ? '' : one[gap] + one.text)).join('');
    const [before, after] = [edition('added', 'before'), edition('removed', 'after')];
    const { text } = kept[pick % kept.length];
    const start = before.indexOf(text) + (at % text.length);
    const found = await carry(before, { start, end: start }, after);
    expect(found.start).toBe(after.indexOf(text) + (at % text.length));
  });
  await fc.assert(property, { seed: 8, numRuns: 300 });
});
