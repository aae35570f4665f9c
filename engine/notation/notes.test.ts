import { typeset } from '../../test/typeset';

const listed = async (text, field) =>
  (await typeset(text, { chars: 60 })).lines.flatMap((line) => line[field]);

describe('asides', () => {
  test.each([
    ['山道［＃「道」に「ママ」の注記］', ['道 ママ right']],
    ['山道［＃「道」にママの注記］', ['道 ママ right']],
    ['山道［＃「山道」の左に「ママ」の注記］', ['山道 ママ left']],
    [
      '［＃注記付き］山※［＃二の字点、1-2-22］［＃「峰※［＃二の字点、1-2-22］」の注記付き終わり］',
      ['山〻 峰〻 right'],
    ],
    ['［＃左に注記付き］山［＃左に「峰」の注記付き終わり］', ['山 峰 left']],
    ['山道《やまみち》［＃「道」に「路」の注記］', ['道 路 left']],
    ['山［＃「山」に「峰」の注記］《やま》', ['山 峰 left']],
    [
      '山［＃「山」に「甲」の注記］［＃「山」に「乙」の注記］［＃「山」に「丙」の注記］',
      ['山 甲 right', '山 乙　丙 left'],
    ],
    ['第12［＃「2」に「三」の注記］', ['12 三 right']],
    ['山𠮟［＃「山𠮟」に「×」の傍記］', ['山 × right', '𠮟 × right']],
    ['山道［＃「山道」に「○×」の傍記］', ['山 ○ right', '道 × right']],
    ['山［＃「川」に「ママ」の注記］［＃ルビの「山」に「ママ」の注記］［＃注記付き］道', []],
    ['山［＃「山」は底本では「山」に「ママ」の注記］', []],
  ])('%s', async (text, asides) => {
    const found = (await listed(text, 'asides')).map(
      ({ base, reading, side }) => `${base} ${reading} ${side}`,
    );
    expect(found.sort()).toEqual([...asides].sort());
  });
});

test.each(['山道［＃「山」の左に「さん」のルビ］', '［＃左にルビ付き］山［＃左に「さん」のルビ付き終わり］'])(
  '%s is a reading on the left',
  async (text) =>
    expect(await listed(text, 'rubies')).toMatchObject([{ base: '山', reading: 'さん', side: 'left' }]),
);

describe('kanbun', () => {
  test.each([
    ['読［＃レ］書', [['読', '', 'レ']]],
    [
      '有［＃（リ）］［＃下］人［＃上レ］',
      [
        ['有', 'リ', '下'],
        ['人', '', '上レ'],
      ],
    ],
    ['𠮟［＃一］［＃レ］［＃（ルヽ）］', [['𠮟', 'ルヽ', '一レ']]],
    ['云《い》［＃（フ※［＃コト、1-2-24］）］', [['云', 'フヿ', '']]],
    ['山\n［＃レ］川［＃二人］［＃（ここは後で書き直すつもりだ）］', []],
  ])('%j', async (text, marks) => {
    const found = await listed(text, 'kanbun');
    expect(found.map(({ after, okurigana, kaeriten }) => [after, okurigana, kaeriten])).toEqual(marks);
  });
});

describe('warichu', () => {
  const [twenty, long] = ['𠮟'.repeat(20), 'あ'.repeat(41)];

  test.each([
    ['山［＃割り注］一二三四五［＃割り注終わり］へ', [['一二三', '四五']]],
    ['山［＃ここから割り注］一［＃改行］二三四［＃ここで割り注終わり］', [['一', '二三四']]],
    ['山一二［＃「一二」は割り注］', [['一', '二']]],
    ['［＃割り注］一二［＃割り注］三［＃割り注終わり］四［＃割り注終わり］', [['一二', '三四']]],
    [
      '［＃割り注］一二［＃割り注終わり］［＃改行］［＃割り注］三四',
      [
        ['一', '二'],
        ['三', '四'],
      ],
    ],
    [`［＃割り注］${twenty}${twenty}［＃割り注終わり］`, [[twenty, twenty]]],
    [`［＃割り注］${long}［＃割り注終わり］`, []],
  ])('the rows of %s', async (text, rows) => expect(await listed(text, 'warichu')).toEqual(rows));

  test.each([
    ['山［＃割り注］_［＃割り注終わり］へ', '山（_）へ', '（_）'],
    ['山［＃割り注］_\nへ', '山（_）へ', '（_）'],
    ['山［＃割り注］_', '山（_）', '（_）'],
    ['山（［＃割り注］_［＃割り注終わり］）', '山（_）', '_'],
    ['山［＃割り注］（_）［＃割り注終わり］', '山（_）', '（_）'],
  ])('with a long note, %j shows %s', async (markup, shown, small) => {
    const { text, glyphs, geometry } = await typeset(markup.replace('_', long));
    const reduced = glyphs.filter(({ size }) => size === 0.75 * geometry.bodySize).map((glyph) => glyph.text);
    expect([text, reduced.join('')]).toEqual([shown.replace('_', long), small.replace('_', long)]);
  });
});
