import * as fc from 'fast-check';
import { typeset } from '../../test/typeset';
import { nearestMatches } from './nearestMatches';

const brief = (marks) => marks.map(({ text, kind, side }) => `${text} ${kind} ${side}`);
const namesOf = (table) =>
  Object.entries(table).flatMap(([kind, names]) => names.split(' ').map((name) => [name, kind]));
const DOT_NAMES = {
  sesame: '傍点 ゴマ傍点 黒ゴマ傍点 胡麻傍点 圏点 星形傍点',
  whiteSesame: '白ゴマ傍点 白胡麻傍点 白ごま傍点',
  circle: '丸傍点 黒丸傍点',
  whiteCircle: '白丸傍点 傍点（白丸） 白丸圏点',
  blackTriangle: '黒三角傍点 三角傍点',
  whiteTriangle: '白三角傍点',
  doubleCircle: '二重丸傍点 傍点◎',
  bullseye: '蛇の目傍点 蛇ノ目傍点',
  cross: 'ばつ傍点 バツ傍点 ×傍点',
};
const LINE_NAMES = { single: '傍線', double: '二重傍線', chain: '鎖線', dashed: '破線', wavy: '波線' };
const forms = (name) => [
  [`波と雲［＃「雲」に${name}］だ`, 'right'],
  [`雲と波［＃「雲」は${name}、罫囲み］`, 'right'],
  [`波と雲［＃「雲」の左に${name}］`, 'left'],
  [`波［＃${name}］雲［＃${name}終わり］だ`, 'right'],
  [`波［＃左に${name}］雲［＃左に${name}終わり］だ`, 'left'],
  [`波\n［＃ここから${name}］\n雲\n［＃ここで${name}終わり］\nだ`, 'right'],
];

test.each(namesOf(DOT_NAMES))('%s is %s in every form', async (name, kind) => {
  for (const [text, side] of forms(name))
    expect(brief((await typeset(text)).dots)).toEqual([`雲 ${kind} ${side}`]);
});

test.each(namesOf(LINE_NAMES))('%s is %s in every form', async (name, kind) => {
  for (const [text, side] of forms(name))
    expect(brief((await typeset(text)).sideLines)).toEqual([`雲 ${kind} ${side}`]);
});

test.each([
  ['あいうえお［＃「い」から「え」まで傍点］', 'い う え'],
  ['あいうえお［＃「い」〜「え」に傍点］', 'い う え'],
  ['《《｜空《そら》へ》》行く', '空 へ'],
  ['「山」だ［＃「「山」」に傍点］', '山'],
  ['山と川［＃「山」に傍点、「川」に傍点］', '山 川'],
  ['［＃傍点］あ、い　う。「え」［＃傍点終わり］', 'あ い う え'],
  ['あ、［＃「、」に傍点］', '、'],
  ['［＃傍点］𠮟か\u309a12［＃傍点終わり］', '𠮟 か\u309a 12'],
  ['［＃傍点］abcdef［＃傍点終わり］', 'ab cd ef'],
  ['山［＃「山」は底本では傍点］［＃ルビの「山」に傍点］［＃「山」は底本では「山」に傍点］', ''],
  ['山［＃「山」の傍点は底本ではなし］［＃「川」に傍点］', ''],
  ['山\n［＃「山」に傍点］', ''],
  ['山［＃改段］川［＃「山」に傍点］', '山'],
  ['山［＃（medium.png）入る］川［＃「山川」に傍点］', '山 川'],
  ['　　［＃「山」に傍点］［＃改段］山川', ''],
  ['［＃左に傍点］あ［＃傍点終わり］い', 'あ'],
  ['［＃傍点］［＃左に傍点］あ［＃傍点終わり］い', 'あ あ い'],
  ['［＃ここから傍点］あ\nい', 'あ'],
  [`［＃ここから傍点］あ\n${'い\n'.repeat(200)}［＃ここで傍点終わり］`, 'あ'],
])('the dots of %s', async (text, marked) => {
  expect((await typeset(text)).dots.map((dot) => dot.text).join(' ')).toBe(marked);
});

test('a block reaches a closer 200 lines on, however long the lines are', async () => {
  const { dots } = await typeset(
    `［＃ここから傍点］\n${`${'い'.repeat(40)}\n`.repeat(199)}［＃ここで傍点終わり］う`,
  );
  expect(dots).toHaveLength(40 * 199);
});

test('on one side the later annotation wins', async () => {
  const { dots } = await typeset(
    '［＃傍点］あ［＃丸傍点］い［＃丸傍点終わり］う［＃「う」にばつ傍点］え［＃傍点終わり］',
  );
  expect(dots.map(({ kind }) => kind)).toEqual(['sesame', 'circle', 'cross', 'sesame']);
});

test('the nearest of several like targets is marked', async () => {
  const { dots, glyphs } = await typeset('山と山と川［＃「山」に傍点］');
  expect(dots.map(({ y }) => y)).toEqual([glyphs[2].y + 9]);
});

test.each(['small', 'none'])('a target may hold a character that is drawn from %s.png', async (name) => {
  const target = `山※［＃謎の字（${name}.png）入る］川`;
  const { sideLines, glyphs } = await typeset(`${target}［＃「${target}」に傍線］へ`);
  expect(sideLines).toMatchObject([{ top: glyphs[0].y, bottom: glyphs.at(-1).y }]);
});

test('thousands of targets in one paragraph, near, far and lost, all resolve', async () => {
  const pieces = Array.from(
    { length: 3000 },
    (_, i) => `山と川［＃「山」に傍点］［＃「川」に丸傍点］［＃「海${i}」に傍点］`,
  );
  expect((await typeset(pieces.join(''))).dots).toHaveLength(6000);
});

test('nearestMatches agrees with lastIndexOf', () => {
  const word = (maxLength) => fc.string({ unit: fc.constantFrom(...'abc'), minLength: 1, maxLength });
  const property = fc.property(word(40), fc.array(fc.tuple(word(4), fc.nat(40))), (text, pairs) => {
    const queries = pairs.map(([target, before]) => ({
      text: target,
      before: Math.min(before, text.length),
    }));
    const units = Uint16Array.from(text, (character) => character.charCodeAt(0));
    expect(nearestMatches(units, 0, queries).map((match) => match?.start ?? -1)).toEqual(
      queries.map((query) => text.slice(0, query.before).lastIndexOf(query.text)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
