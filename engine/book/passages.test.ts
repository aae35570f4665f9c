import { bookOf, partsOf } from '../../test/typeset';
import { snippetAt, textIn } from './passages';
import { excerptOf } from './sentences';
import { wordAt } from './words';

const bookWith = (texts) => bookOf(partsOf([texts].flat())).book;
const rangeOf = (text, part) => ({ start: text.indexOf(part), end: text.indexOf(part) + part.length });

test('the text of a range has its gaiji, and no readings, annotations or pictures', async () => {
  const part = '草《くさ》を※［＃「てへん＋劣」、第3水準1-84-77］［＃（small.png）入る］る\n［＃２字下げ］次';
  const text = `前の${part}の行`;
  expect(await textIn(bookWith(text), rangeOf(text, part))).toBe('草を挘る\n次');
});

test('a range runs on across sections and files', async () => {
  const book = bookWith(['山\n'.repeat(5000), '川']);
  expect(await textIn(book, { start: 2, end: book.end })).toBe(`${'山\n'.repeat(4999)}川`);
});

test('a snippet is 20 displayed characters', async () => {
  const book = bookWith(`\n　［＃３字下げ］港《みなと》\n${'𠮟'.repeat(30)}`);
  expect(await snippetAt(book, 0)).toBe(`港${'𠮟'.repeat(19)}`);
});

test.each([
  ['その大｜灯台《とうだい》守は', '台', '灯台', 'とうだい'],
  ['その大｜灯台《とうだい》守衛は', '衛', '守衛', null],
  ['赤いランプシェードの', 'シ', 'ランプシェード', null],
  ['人々が𠮟責した', '責', '𠮟責', null],
  ['「すごーいね」', 'ー', 'すごーいね', null],
  ['an old café here', 'f', 'café', null],
  ['山。」と', '。', '。', null],
  ['草を※［＃「てへん＋劣」、第3水準1-84-77］る', '※', '挘', null],
])('the word in %s at %s is %s', async (text, character, word, reading) => {
  expect(await wordAt(bookWith(text), text.indexOf(character))).toMatchObject({ text: word, reading });
});

test('there is no word at a line end or past the text', async () => {
  expect([await wordAt(bookWith('山\n川'), 1), await wordAt(bookWith('山'), 3)]).toEqual([null, null]);
});

test.each([
  ['雨だ。丘に灯《ひ》が見えた。歩いた。', '丘に[灯]が見えた。'],
  ['前の行\n　「あの灯か！」と言った', '「あの[灯]か！」'],
  [`${'𠮟'.repeat(40)}の灯の${'𠮟'.repeat(40)}`, `…${'𠮟'.repeat(7)}の[灯]の${'𠮟'.repeat(16)}…`],
])('an excerpt of %j is its sentence', async (source, expected) => {
  const { before, text, after } = await excerptOf(bookWith(source), rangeOf(source, '灯'));
  expect(`${before}[${text}]${after}`).toBe(expected);
});
