import { typeset } from '../../test/typeset';

test.each([
  ['山※［＃始め二重山括弧］やま※［＃終わり二重山括弧］', '山《やま》'],
  ['※［＃米印］※［＃始め角括弧］※［＃井げた］注※［＃終わり角括弧］※［＃縦線］', '※［＃注］｜'],
  ['※［＃始めきっこう（亀甲）括弧］※［＃終わりきっこう括弧］', '〔〕'],
  ['※［＃感嘆符疑問符］※［＃疑問符一つ感嘆符二つ］', '⁉?!!'],
  ['［＃濁点］うあ［＃濁点終わり］あ', 'う゛あ゛あ'],
  ['技|《わざ》と｜《《点》》', '技《わざ》と《《点》》'],
  ['<A class="x" HREF=\'a\'>目次</A>と[[jumpuri:次 > https://example.com/]]へ', '目次と次へ'],
  ['&#12354;&#x20B9F;&hellip;&lt;ruby&gt;&amp;amp;山&#x300A;やま》', 'あ𠮟…<ruby>&amp;山《やま》'],
  ['あ\u202aい\u202eう\u2066え\u2069お', 'あいうえお'],
  ['あ&#x200B;い&#7;う', 'あいう'],
  ['<i1|2>、[pixivimage:12-3]、[uploadedimage:4]', '[image]、[image]、[image]'],
])('%s shows %s', async (markup, text) =>
  expect(await typeset(markup)).toMatchObject({ text, rubies: [], dots: [] }),
);

test.each([
  'A&B &amp &nothing; &#0; &#xD800; &#x110000;',
  '<a name="x"> <b> <i> <ruby>山<rt>やま',
  '[jump:2] [chapter:嵐 [[rb:山]] [newpage ]',
  '｜山（ヤマ岳）と｜（やま）と｜山（・・・）',
])('%s stays as typed', async (text) => expect(await typeset(text)).toMatchObject({ text, rubies: [] }));

test.each([
  '<ruby>高い山<rt>やま</rt></ruby>',
  '<RUBY lang="ja"><rb>高い山</rb><rp>（</rp><rt class="a">やま</rt><rp>）</rp></RUBY>',
  '<ruby>高い&#x5C71;<rt>や&#x307E;</ruby>',
  '[[rb:高い山 > やま]]',
  '[[rb: 高い山&gt;やま ]]',
  '｜高い山（やま）',
  '|高い山(やま)',
])('%s is ruby', async (markup) => {
  expect(await typeset(`里${markup}と川《かわ》`)).toMatchObject({
    text: '里高い山と川',
    rubies: [
      ['高い山', 'やま'],
      ['川', 'かわ'],
    ],
  });
});

test.each(['<ruby>山<rt>やま</rt>道<rt>みち</rt>へ</ruby>', '<ruby><rb>山<rb>道<rt>やま<rt>みち</ruby>へ'])(
  '%s has two readings',
  async (markup) => {
    expect(await typeset(markup)).toMatchObject({
      text: '山道へ',
      rubies: [
        ['山', 'やま'],
        ['道', 'みち'],
      ],
    });
  },
);

test('three exclamation marks by name are one cell, with the automatic setting off too', async () => {
  expect((await typeset('No※［＃感嘆符三つ］', { autoTcy: false })).tcy).toEqual(['!!!']);
});

test('a chapter tag is a medium heading, and may hold ruby', async () => {
  expect(await typeset('序\n[newpage]\n[chapter: [[rb:山 > やま]]の[上]]\n本文')).toMatchObject({
    pageTexts: ['序', '山の[上]本文'],
    lineTexts: ['序', '山の[上]', '本文'],
    headings: [[2, '山の[上]', 2]],
    rubies: [['山', 'やま']],
  });
});

const linesOf = async (text) => {
  const { lines, lineTexts, starts } = await typeset(text);
  return lines.map(({ divider }, i) => (divider ? '―' : '_'.repeat(starts[i]) + lineTexts[i])).join('/');
};

test.each([
  ['あ\n　［＃区切り線］\nい［＃水平線］う', 'あ/―/い/―/う'],
  ['［＃ここから前書き］\nあ\n［＃１字下げ］い\n［＃ここで前書き終わり］\nう', '__あ/___い/―/う'],
  ['あ［＃ここから後書き］い\nう［＃ここで後書き終わり］\nえ', 'あ/―/__い/__う/え'],
  ['あ［＃柱］題《だい》［＃柱終わり］い', 'あい'],
  ['あ\n［＃ここから柱］\n題\n副題\n［＃ここで柱終わり］\nい', 'あ/い'],
  ['［＃柱］あ\n［＃ここから柱］い', 'あ/い'],
])('the lines of %j', async (text, lines) => expect(await linesOf(text)).toBe(lines));

test("the writer's remarks are smaller", async () => {
  const { glyphs } = await typeset('［＃ここから前書き］あ［＃ここで前書き終わり］い［＃ここから後書き］う');
  expect(glyphs.map(({ styles }) => styles)).toEqual([['smaller'], [], ['smaller']]);
});

test('a running head that is longer than one reading of the file is hidden whole', async () => {
  expect(
    await linesOf(`あ\n［＃ここから柱］\n${`${'題'.repeat(50)}\n`.repeat(150)}［＃ここで柱終わり］\nい`),
  ).toBe('あ/い');
});

test('a chapter title is centred after a running head, wherever the file is cut into sections', async () => {
  const titlePage = (i) =>
    `［＃ページの左右中央］\n［＃ここから柱］${'題'.repeat(i % 30)}［＃ここで柱終わり］\n章\n［＃改ページ］\n`;
  const { lines, geometry } = await typeset(Array.from({ length: 300 }, (_, i) => titlePage(i)).join(''));
  expect(lines.map(({ x }) => x)).toEqual(Array(300).fill(geometry.firstLineX - 4.5 * geometry.linePitch));
});
