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

  test.each([
    [20, '', [[`${'あ'.repeat(19)}山`, 'やま']]],
    [21, '｜', [['山', 'やま']]],
  ])('a bar %i characters before a reading leaves "%s" on the page', async (length, bar, rubies) => {
    const base = `${'あ'.repeat(length - 1)}山`;
    expect(await typeset(`｜${base}《やま》`, { chars: 40 })).toMatchObject({ text: bar + base, rubies });
  });

  test('annotations and descriptions do not count towards the length of a base, and a legend lifts the limit', async () => {
    const baseOf = async (text) => (await typeset(text, { chars: 60 })).rubies[0][0];
    const long = 'あ'.repeat(30);
    expect(await baseOf(`｜あ［＃「あ」は底本では「${long}」］山《やま》`)).toBe('あ山');
    expect(await baseOf(`｜あ※［＃${long}］《やま》`)).toBe(`あ〔${long}〕`);
    expect(await baseOf(`${LEGEND}｜${long}（い）山《やま》`)).toBe(`${long}（い）山`);
  });

  test.each([
    ['登［＃レ］山《やま》', '山'],
    ['一［＃（ト）］山《やま》', '山'],
    ['里［＃割り注］注［＃割り注終わり］山《やま》', '山'],
    ['登［＃二］高山［＃（ニ）］［＃一］《やま》', '高山'],
    ['｜登［＃レ］山《やま》', '登山'],
    ['里［＃「里」に傍点］山《やま》', '里山'],
    [`${LEGEND}里［＃「里」に傍点］山《やま》`, '山'],
    [`${LEGEND}里※［＃「木＋靈」、第3水準1-86-29］山《やま》`, '里欞山'],
  ])('the base in %j is %s', async (text, base) =>
    expect((await typeset(text)).rubies).toEqual([[base, 'やま']]),
  );

  test.each([
    ['を就［＃レ］中《なかんずく》', '就中'],
    ['を徘［＃「徘」は底本では「俳」］徊《はいくわい》', '徘徊'],
    ['を欲［＃レ］渡《ワタラント》', '渡'],
    ['と Paris 《パリ》へ', 'Paris'],
  ])('in a file with a legend, the base in %s is %s', async (text, base) =>
    expect((await typeset(LEGEND + text)).rubies).toEqual([[base, expect.any(String)]]),
  );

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
    ['※［＃始め 二重山括弧］※［＃終り二重山括弧］', '《》'],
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
    [
      "〔J'ai dit qu'elle s'e'tait tue, n'est-ce pas, l'ami〕",
      "J'ai dit qu'elle s'était tue, n'est-ce pas, l'ami",
    ],
    ['〔garc,on sec, net〕', 'garçon sec, net'],
    ["〔?@Que'? !@Ole'!〕", '¿Qué? ¡Olé!'],
    ["〔l'an〕〔avec, sans〕〔e'\n〕", "〔l'an〕〔avec, sans〕〔e'〕"],
    ["〔注〔e'te'〕〕〔e' 〔sic〕 e'〕", '〔注été〕é 〔sic〕 é'],
    ["〔山［＃「山」は底本では「e'」］〕", '〔山〕'],
    [
      '※［＃「ヰ」の小書き］※［＃「※」は「ヱ」の小書き、8-2］※［＃（印）］',
      '〔「ヰ」の小書き〕〔「ヱ」の小書き〕〔（印）〕',
    ],
    ['※［＃「※」は太字］※［＃レ］※［＃太字］', '※※※'],
    ['島［＃ここから割り注］南\n北［＃ここで割り注終わり］へ', '島（南北）へ'],
    ['島［＃割り注］南\n北', '島南北'],
    ['島［＃割り注］（南）［＃割り注終わり］', '島（南）'],
    ['あ\tい\x07う\x1a', 'あ　いう'],
    ['…\uf91d', '…\uf91d'],
    ['a<b <img alt="x">', 'a<b <img alt="x">'],
  ])('%s', async (text, shown) => expect((await typeset(text)).text).toBe(shown));

  test('accents are read in the readings and the targets among accented text', async () => {
    const { rubies, glyphs } = await typeset("〔｜the'《te'》 noe:l［＃「e:」は斜体］〕");
    expect(rubies).toEqual([['thé', 'té']]);
    expect(glyphs.filter(({ isSlanted }) => isSlanted)).toMatchObject([{ text: 'ë' }]);
  });

  test.each([
    ['彼は“海だ”と', '彼は〝海だ〟と'],
    ['彼は“sea”と', '彼は“sea”と'],
    ['“海の“sea”だ”', '〝海の“sea”だ〟'],
    ['語は”Meer“だ', '語は”Meer“だ'],
    ['幅5”と高さ6”だ', '幅5”と高さ6”だ'],
    ['“海だ\n山だ”', '〝海だ山だ〟'],
  ])('the quotes of %j', async (text, shown) => expect((await typeset(text)).text).toBe(shown));

  test('゛ and ゜ share the cell of a kana, and of nothing else', async () => {
    expect((await typeset('あ゛ァ゜山゛')).glyphs.map(({ text }) => text)).toEqual([
      'あ゛',
      'ァ゜',
      '山',
      '゛',
    ]);
  });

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
    ['［＃ここから１字下げ］\n［＃ここから地付き］\nあ\n［＃ここで地付き終わり］\nい', [19, 1], [20, 2]],
    ['［＃ここから１字下げ］\n［＃ここで字上げ終わり］\nあ', [1], [2]],
    ['［＃ここから地付き］\nあ\n［＃ここで字下げ終わり］\nい', [19, 0], [20, 1]],
    ['［＃ここから１字下げ、地から２字上げ］\nあ\n［＃ここで字上げ終わり］\nい', [17, 0], [18, 1]],
    [`［＃ここから３字上げ］\n${'あ'.repeat(20)}`, [0, 0], [17, 3]],
    ['［＃底本では２字下げ］あ', [0], [1]],
  ])('%s', async (text, starts, ends) => expect(await typeset(text)).toMatchObject({ starts, ends }));
});

test('an indent and a raise both carry over from section to section', async () => {
  const lines = 'あ\n'.repeat(3000);
  const { starts } = await typeset(
    `［＃ここから２字下げ］\n［＃ここから地付き］\n${lines}［＃ここで地付き終わり］\n${lines}`,
  );
  expect(starts).toEqual([...Array(3000).fill(19), ...Array(3000).fill(2)]);
});

test('a raise that starts inside a cell takes the whole cell', async () => {
  expect((await typeset('あ1［＃地付き］2い', { chars: 2 })).lineTexts).toEqual(['あ', '12い']);
});

test('raised text that does not fit after the rest is no wrapped line', async () => {
  const { lines } = await typeset(`${'あ'.repeat(38)}［＃地付き］いうえ`);
  expect(lines.map(({ continues }) => continues)).toEqual([false, true, false]);
});

describe('tate-chu-yoko', () => {
  test.each([
    ['第3章、A案、えっ!?、本当!!', ['3', 'A', '!?', '!!']],
    ['第 12 章', ['12']],
    ['え?　あ!　お??　わ!?!　ん!!!!', ['?', '!', '??', '!?!']],
    ['頁は3―45と7×8', ['3', '45', '7', '8']],
    ['頁は1998―99と1―2―345とx ÷ 3 = y', []],
    ['5と345', ['5']],
    ['面積はm2［＃「2」は上付き小文字］、水はH2［＃「2」は下付き小文字］O', []],
    ['注12［＃「12」は行右小書き］と［＃太字］34［＃太字終わり］', ['12', '34']],
    ['［＃割り注］1［＃改行］2［＃割り注終わり］と3［＃割り注］4［＃割り注終わり］', []],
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
    '［＃挿絵（medium.webp）］',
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

test('each character leads to the source that it stands for', async () => {
  const pieces = [
    ['あ', 'あ'],
    ['𠮟', '𠮟'],
    ['※［＃「木＋靈」、第3水準1-86-29］', '欞'],
    ['※［＃謎］', '〔', '謎', '〕'],
    ['※［＃感嘆符三つ］', '!!!'],
    ['｜'],
    ['山', '山'],
    ['《やま》［＃「山」に傍点］〔'],
    ["e'", 'é'],
    ['〕'],
    ['／″＼', '〴', '〵'],
    ['&hearts;', '♥'],
    ['\r\n[[rb:'],
    ['川', '川'],
    [' > かわ]]'],
    ['［＃（none.png）入る］', ...'[image]'],
  ];
  const text = pieces.map(([source]) => source).join('');
  expect(
    (await typeset(text)).glyphs.map((glyph) => [text.slice(glyph.start, glyph.end), glyph.text]),
  ).toEqual(pieces.flatMap(([source, ...cells]) => cells.map((cell) => [source, cell])));
});

describe('other wordings', () => {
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

test.each(['図（上）（図（１）.png、横9×縦9）入る', '図(図（１）.png)'])(
  'the picture of %s is found',
  async (inside) => {
    const { pages } = await typeset(`［＃${inside}］`, {
      pictures: { '図（１）.png': { width: 99, height: 99 } },
    });
    expect(pages[0].pictures).toHaveLength(1);
  },
);

test('an indent and a raise may be worded loosely', async () => {
  const { starts } = await typeset(
    '［＃２文字下げ］あ\n［＃下げて地より３字あきで］い\n［＃下げて地付きで］う',
  );
  expect(starts).toEqual([2, 16, 19]);
});

test('half-width spaces at the ends of lines change nothing', async () => {
  const { lineTexts, starts } = await typeset('一二三四。   \n［＃地付き］五 \n六［＃地付き］ ', {
    chars: 4,
  });
  expect([lineTexts, starts]).toEqual([
    ['一二三四。', '五', '六'],
    [0, 3, 0],
  ]);
});
