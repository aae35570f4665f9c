import { typeset } from '../../test/typeset';

const LEGEND = '題\n\n-----\n【テキスト中に現れる記号について】\n《》：ルビ\n-----\n';

describe('ruby', () => {
  test.each([
    ['この｜赤い屋根《やね》だ', [['赤い屋根', 'やね']]],
    ['この|赤い屋根《やね》だ', [['赤い屋根', 'やね']]],
    [
      'あの代々木《よよぎ》と八ヶ岳《やつがたけ》',
      [
        ['代々木', 'よよぎ'],
        ['八ヶ岳', 'やつがたけ'],
      ],
    ],
    [
      '山《やま》川《かわ》',
      [
        ['山', 'やま'],
        ['川', 'かわ'],
      ],
    ],
    ['と葛\u{e0100}城《かつらぎ》', [['葛\u{e0100}城', 'かつらぎ']]],
    ['の※［＃「木＋靈」、第3水準1-86-29］子《れんじ》', [['欞子', 'れんじ']]],
    ['の※［＃「石＋夢」、9-1］《いし》', [['〔石＋夢〕', 'いし']]],
    ['はParis《パリ》へ', [['Paris', 'パリ']]],
    ['時々《とき／″＼》', [['時々', 'とき〴〵']]],
    ['｜山［＃「山」は底本では「｜川《かわ》」］道《みち》', [['山道', 'みち']]],
  ])('%s', async (text, rubies) => expect((await typeset(text)).rubies).toEqual(rubies));

  test.each([
    '魔法は《炎の矢》だ',
    'スキル《鑑定》',
    '《始まり》の日',
    '甲｜乙',
    '山《》',
    '山《やま',
    '山（やま）',
  ])('%s stays as typed', async (text) => expect(await typeset(text)).toMatchObject({ text, rubies: [] }));

  test('a file with a legend also has kana and symbols as bases', async () => {
    const { rubies } = await typeset(`${LEGEND}山のすそ《裾》とカギ《鍵》と○×《ばつ》`);
    expect(rubies).toEqual([
      ['のすそ', '裾'],
      ['カギ', '鍵'],
      ['×', 'ばつ'],
    ]);
  });

  test('the nearer of two bars starts the base', async () => {
    expect(await typeset('甲｜乙｜丙《へい》')).toMatchObject({ text: '甲｜乙丙', rubies: [['丙', 'へい']] });
  });
});

describe('displayed text', () => {
  test.each([
    ['※［＃「口＋世」、U+546D、3-4］', '呭'],
    ['※［＃ゆすり点、１－２－２２］', '〻'],
    ['※[#「てへん＋丑」,第4水準2-12-93]', '扭'],
    ['※［＃「※」は「木＋靈」、第3水準1-86-29］', '欞'],
    ['※［＃感嘆符三つ、26-3］', '!!!'],
    ['※［＃「石＋夢」、第3水準1-99-99］', '〔石＋夢〕'],
    ['※［＃「口＋※［＃二の字点、1-2-22］」、5-上-2］', '〔口＋〻〕'],
    ['※［＃「壊れた字」、U+D800］', '〔壊れた字〕'],
    ['山※［＃始め二重山括弧、1-1-52］やま※［＃終わり二重山括弧、1-1-53］', '山《やま》'],
    ['※［＃「※」は底本では「＊」］印', '※印'],
    ['※［＃「※」に傍点］', '※'],
    ['あ［＃「［」は底本では「（」］い', 'あい'],
    ['あ［＃「a[1]」は底本では「a]1」］い', 'あい'],
    ['あ［＃底本では［ のまま］い', 'あい'],
    ['あ[#注記］い', 'あい'],
    ['あ［注］い［＃閉じない', 'あ［注］い［＃閉じない'],
    ['あ［＃閉じない［＃太字］い', 'あ［＃閉じないい'],
    ["〔e'te'〕と〔Stras&e〕と〔oe&uvre〕", 'étéとStraßeとœuvre'],
    ["〔cafe'［＃「cafe」は斜体］ noir〕", 'café noir'],
    ["〔plain〕〔e'の字〕", '〔plain〕éの字'],
    ['島［＃ここから割り注］南\n北［＃ここで割り注終わり］へ', '島（南北）へ'],
    ['島［＃割り注］南\n北', '島南北'],
    ['島［＃割り注］（南）［＃割り注終わり］', '島（南）'],
    ['あ\tい\x07う\x1a', 'あ　いう'],
    ['…\uf91d', '…\uf91d'],
    ['a<b <img alt="x">', 'a<b <img alt="x">'],
  ])('%s', async (text, shown) => expect((await typeset(text)).text).toBe(shown));

  test('a gaiji that no font has shows its description', async () => {
    const canDraw = async (character) => character === '呭';
    const { text } = await typeset('※［＃「口＋世」、U+546D］※［＃「山＋竜」、U+2D000、1-2］', { canDraw });
    expect(text).toBe('呭〔山＋竜〕');
  });

  test('lines end at CRLF, LF and CR, and one of annotations alone takes no room', async () => {
    expect((await typeset('あ\r\nい\rう\n\n　［＃太字］\nえ')).lineTexts).toEqual([
      'あ',
      'い',
      'う',
      '',
      'え',
    ]);
  });

  test('only the legend after the head is hidden, and nothing in it acts', async () => {
    const block = '-----\n記号について［＃改ページ］［＃ここから２字下げ］\n-----\n';
    expect(await typeset(`題\n${block}本文`)).toMatchObject({ pageTexts: ['題本文'], starts: [0, 0] });
    expect((await typeset(`題\n\n本文\n${block}`)).text).toContain('記号について');
    expect((await typeset('題\n\n-----\n目次\n-----\n')).text).toBe('題-----目次-----');
  });
});

describe('indent and raise', () => {
  test.each([
    ['［＃十二字下げ］あ', [10], [11]],
    ['［＃天から 2 字下げ］あ\nい', [2, 0], [3, 1]],
    [`［＃ここから改行天付き、折り返して１字下げ］\n${'あ'.repeat(22)}`, [0, 1], [20, 3]],
    ['［＃ここから３字下げ］あ［＃ここで字下げ終わり］\nい', [3, 0], [4, 1]],
    ['［＃ここから地から２字上げ］\nあ\n［＃ここで字上げ終わり］\nい', [17, 0], [18, 1]],
    ['［＃地より９９字上げ］あ', [9], [10]],
    ['［＃９９字下げ、地より９９字あきで］あい', [10, 10], [11, 11]],
    ['あ［＃地付き］い', [0], [20]],
    [`${'あ'.repeat(18)}［＃地付き］いうえ`, [0, 17], [18, 20]],
    ['［＃底本では２字下げ］あ', [0], [1]],
  ])('%s', async (text, starts, ends) => expect(await typeset(text)).toMatchObject({ starts, ends }));
});

test('raised text that does not fit after the rest is no wrapped line', async () => {
  const { lines } = await typeset(`${'あ'.repeat(38)}［＃地付き］いうえ`);
  expect(lines.map(({ continues }) => continues)).toEqual([false, true, false]);
});

describe('tate-chu-yoko', () => {
  test.each([
    ['第3章、A案、えっ!?、本当!!', ['3', 'A', '!?', '!!']],
    ['第 12 章', ['12']],
    ['123と1.5とgo onとé', []],
    ['［＃縦中横］（一）［＃縦中横終わり］と1945［＃「1945」は縦中横、行右小書き］', ['（一）', '1945']],
  ])('%s', async (text, tcy) => expect((await typeset(text)).tcy).toEqual(tcy));
});

test('headings are listed once each, bold, on their pages', async () => {
  const { headings, glyphs } = await typeset(
    '［＃大見出し］上《じょう》［＃「上」は大見出し］［＃大見出し終わり］\n［＃改丁］\n' +
      '［＃ここから小見出し］\n朝\n\n夕\n［＃ここで小見出し終わり］\n窓［＃「窓」は窓中見出し］',
  );
  expect(headings).toEqual([
    [1, '上', 1],
    [3, '朝　夕', 3],
  ]);
  expect(glyphs.map(({ weight }) => weight > 0)).toEqual([true, true, true, false]);
});

describe('pictures', () => {
  test.each([
    '［＃挿絵（medium.png、横100×縦100）入る］',
    '［＃「図（一）」のキャプション付きの図（medium.png）］',
    '[#挿絵(medium.png)入る]',
    '<IMG data-src="x.png" alt="図" SRC=\'medium.png\' />',
  ])('%s takes whole lines', async (markup) => {
    const { pages, lines, geometry } = await typeset(`前${markup}後`);
    expect(pages[0].pictures).toMatchObject([{ width: 100, height: 100 }]);
    expect(lines[0].x - lines[1].x).toBe(4 * geometry.linePitch);
  });

  test('a large one is scaled to a page of its own, and a small one is a cell', async () => {
    const { pages, geometry, ends } = await typeset('あ［＃（small.png）入る］い［＃（huge.png）入る］');
    expect(ends).toEqual([3]);
    expect(pages.map(({ pictures }) => pictures[0].width)).toEqual([18, geometry.textBox.width]);
  });

  test('a missing or switched-off one is a placeholder', async () => {
    expect((await typeset('［＃（none.png）入る］')).text).toBe('[image]');
    expect((await typeset('［＃（medium.png）入る］', { showImages: false })).text).toBe('[image]');
  });
});

describe('looser wording', () => {
  test('ここまで after a keyword closes its block', async () => {
    const { starts } = await typeset('［＃ここから２字下げ］\n山\n［＃字下げここまで］\n川');
    expect(starts).toEqual([2, 0]);
  });

  test('two marks joined by と both apply', async () => {
    const { dots, sideLines } = await typeset('山［＃「山」に白丸傍点と波線］');
    expect(dots).toMatchObject([{ kind: 'whiteCircle' }]);
    expect(sideLines).toMatchObject([{ kind: 'wavy' }]);
  });

  test('prose about two marks applies neither', async () => {
    const { dots, sideLines } = await typeset('山［＃「山」は底本では傍点と傍線］');
    expect([dots, sideLines]).toEqual([[], []]);
  });

  test.each(['１２ページ３行', '40頁上段', '7行目'])(
    'the reference %s is left out of a gaiji',
    async (place) => {
      expect((await typeset(`※［＃「石＋夢」、${place}］`)).text).toBe('〔石＋夢〕');
    },
  );
});
