import { typeset } from '../../test/typeset';

const chaptersOf = async (texts) => (await typeset(texts)).chapters.map(([text]) => text);
const withLines = (...lines) => `題\n${lines.map((line) => `\n${line}\n\n本文。\n`).join('')}`;

test.each([
  ['一', '十二'],
  ['１', '23'],
  ['（一）', '（二）'],
  ['Ⅰ', 'II'],
  ['その一', '其二'],
  ['第一', '第２章'],
  ['一　机', '２　硯と筆'],
  ['第一章　出発', '第十話「帰郷」'],
])('the lines %s and %s are chapters', async (...lines) => {
  expect(await chaptersOf(withLines(...lines.map((line) => `　　${line}`)))).toEqual(lines);
});

test.each([
  ['one number alone', withLines('一')],
  ['numbers beside text', '題\n\n一\n本文\n\n本文\n二\n\n本文\n\n三\n本文'],
  ['the items of a list', withLines('一、米五升', '一、塩')],
  ['years', withLines('1923', '1924')],
  ['sentences', withLines('第一回の会は流れた', '第二章　それはこうして始まった。', '一人', '二人')],
  ['numbers in a text with a heading', `${withLines('一', '二')}跋［＃「跋」は中見出し］`],
])('%s make no chapters', async (_, text) => expect(await chaptersOf(text)).toEqual([]));

test('a break stands for an empty line, and the chapter is on the page after it', async () => {
  const { chapters } = await typeset('［＃５字下げ］一\n\n本文\n［＃改丁］\n二\n［＃改段］\n本文');
  expect(chapters).toEqual([
    ['一', 1],
    ['二', 3],
  ]);
});

test('a numbered line is found wherever the text is cut into sections', async () => {
  for (let filler = 1350; filler < 1370; filler++) {
    const text = `一\n\n${'山'.repeat(filler)}\n\n二\n\n三\n本文\n四\n\n本文`;
    expect(await chaptersOf(text)).toEqual(['一', '二']);
  }
});

test('a file of a sequence is a chapter unless it has a heading or nothing to show', async () => {
  const late = `${'あ\n'.repeat(2000)}嵐［＃「嵐」は中見出し］`;
  const { chapters, headings } = await typeset([
    withLines('一', '二'),
    '',
    '［＃３字下げ］い',
    late,
    null,
    'う',
  ]);
  expect(headings).toEqual([[2, '嵐', 203]]);
  expect(chapters).toEqual([
    ['1', 1],
    ['3', 2],
    ['6', 204],
  ]);
});
