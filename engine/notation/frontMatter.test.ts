import { readFrontMatter } from './frontMatter';

const LEGEND = '-----\n【テキスト中に現れる記号について】\n-----\n';
const headOf = (text) => {
  const { title, subtitle, author } = readFrontMatter(text);
  return [title, subtitle, author];
};

test.each([
  '\n本文',
  '-----\n本文',
  '――――\n本文',
  '＊　＊　＊\n本文',
  '［＃改ページ］\n本文',
  '［＃改ページ］本文',
  '[newpage]\n本文',
  '［＃区切り線］\n本文',
  '<i123|45>\n本文',
  'あらすじ\n本文',
  '【あらすじ】\n本文',
  'あらすじ：山の話\n本文',
  '　本文\n続き',
  '朝が来た。\n続き',
  '「おはよう」\n続き',
])('the head ends before %j', (rest) => expect(headOf(`題\n著者\n${rest}`)).toEqual(['題', null, '著者']));

test.each([
  ['［＃表紙（a.jpg）入る］\n\n［＃改ページ］題\n著者［＃改ページ］本文\n続き', '題', null, '著者'],
  ['題\nOriginal Title\n副題\n著者\n乙編纂\n丙校注', '題', '副題', '著者'],
  [`題\n副題\n第二の副題\n著者\n甲訳\n乙訳\n丙訳\n${LEGEND}`, '題', '副題', '著者'],
  ['題\n甲訳', '題', null, null],
  ['あらすじの書き方\n著者', 'あらすじの書き方', null, '著者'],
  ['山に登った。\n著者', '山に登った。', null, '著者'],
  ['山に登った。\n\n著者', null, null, null],
  ['山に登った。\n川を見た。', null, null, null],
  [`${'𠮟'.repeat(100)}\n著者`, '𠮟'.repeat(100), null, '著者'],
  [`${'題'.repeat(101)}\n著者`, null, null, null],
  ['一\n二\n三\n四\n五\n六', '一', '二', '六'],
  ['一\n二\n三\n四\n五\n六\n七', null, null, null],
  [`題\n著者\n${'朝が来た。\n'.repeat(30)}`, '題', null, '著者'],
  ['題\n　――山にて――\n著者\n\n本文', '題', '――山にて――', '著者'],
  ['題\n続「山の話」\n著者\n\n本文', '題', '続「山の話」', '著者'],
  ['題\n　朝が来た。\nそして\n\n本文', '題', null, null],
  ['題\n「おはよう」\nと言う\n\n本文', '題', null, null],
  [`題\n山を見た。\n著者\n\n${LEGEND}`, '題', '山を見た。', '著者'],
  ['', null, null, null],
])('the head of %j', (text, ...head) => expect(headOf(text)).toEqual(head));

test('the legend is found after a cover, and past annotations below the head', () => {
  const above = '［＃（a.jpg）］\n\n題\n著者\n\n［＃改ページ］\n';
  expect(readFrontMatter(`${above}${LEGEND}本文`).legend).toEqual({
    start: above.length,
    end: (above + LEGEND).length,
  });
});
