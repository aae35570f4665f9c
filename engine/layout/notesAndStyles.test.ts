import { typeset } from '../../test/typeset';

const TEN = { chars: 10 };
const ranged = (name, text) => `［＃${name}］${text}［＃${name.replace(/^.段階/, '')}終わり］`;
const warichu = (text) => ranged('割り注', text);
const small = (text) => ranged('２段階小さな文字', text);
const large = (text) => ranged('２段階大きな文字', text);

/** Each glyph's text, then its middle across, its top and its size, in em from the top of the first line. */
const placesOf = (glyphs, { firstLineX, textBox, bodySize }) =>
  glyphs.map(({ text, x, y, size }) =>
    [text, ...[x - firstLineX, y - textBox.y, size].map((dp) => Number((dp / bodySize).toFixed(2)))].join(
      ' ',
    ),
  );

describe('kanbun marks', () => {
  test('stand below their character, okurigana right and kaeriten left', async () => {
    const { lines, glyphs, geometry } = await typeset('学［＃（ビテ）］［＃レ］之');
    expect(placesOf([...lines[0].kanbun[0].glyphs, glyphs[1]], geometry)).toEqual([
      'ビ 0.25 1 0.5',
      'テ 0.25 1.5 0.5',
      'レ -0.25 1 0.5',
      '之 0 2 1',
    ]);
  });

  test('go to the next line with their character', async () => {
    expect(await typeset('一二三四五六七八九習［＃（フ）］之', TEN)).toMatchObject({
      lineTexts: ['一二三四五六七八九', '習之'],
      ends: [10, 2.5],
    });
  });

  test('leave a reading and a dot beside the character itself', async () => {
    const { lines, dots, geometry } = await typeset('［＃傍点］学《まな》［＃（ビテ）］');
    expect(placesOf(lines[0].rubies[0].glyphs, geometry)).toEqual(['ま 0.75 0 0.5', 'な 0.75 0.5 0.5']);
    expect(dots[0].y - geometry.textBox.y).toBeCloseTo(9);
  });

  test('shrink with their character where no line can hold them', async () => {
    expect((await typeset('学［＃（ビテ）］', { chars: 1 })).glyphs[0].size).toBe(9);
  });
});

describe('ruby on the left', () => {
  const left = (base, text) => `［＃「${base}」の左に「${text}」のルビ］`;

  test('mirrors a reading', async () => {
    const { lines, geometry } = await typeset(`東南《とうなん》${left('東南', 'たつ')}`);
    expect(placesOf(lines[0].rubies[1].glyphs, geometry)).toEqual(['た -0.75 0.25 0.5', 'つ -0.75 1.25 0.5']);
  });

  test.each([
    [`山政${left('政', 'まつりごと')}山`, 4.5],
    [`の政${left('政', 'まつりごと')}の`, 3.5],
    [`山｜政《せいじ》${left('政', 'まつりごと')}山`, 4.5],
    [`山｜政《まつりごと》${left('政', 'せいじ')}山`, 4.5],
  ])('makes %s %d cells long', async (text, end) => expect((await typeset(text)).ends).toEqual([end]));

  test('keeps its base on one line', async () => {
    expect((await typeset(`一二三四五六七八九東南${left('東南', 'たつみ')}`, TEN)).lineTexts[1]).toBe('東南');
  });

  test('shares the gap with a reading of the next line', async () => {
    const { lines } = await typeset(`山${left('山', 'やま')}\n海《うみ》`);
    const [aside, reading] = [lines[0].rubies[0].glyphs[0], lines[1].rubies[0].glyphs[0]];
    expect([aside.size, reading.size, aside.x - reading.x]).toEqual([7.875, 7.875, 10.125]);
  });
});

test('a voicing mark in a reading takes no room', async () => {
  expect((await typeset('山｜叫《あ゛ぁ゛》山')).ends).toEqual([3]);
});

test('二重取消線 is a line on each side of the middle', async () => {
  const [{ strikes, x }] = (await typeset(ranged('二重取消線', '山川'))).lines;
  expect(strikes.map((strike) => Math.sign(strike.x - x))).toEqual([1, -1]);
});

test('a short note on a long base stays together in its middle', async () => {
  const { lines, geometry } = await typeset('東西南北［＃「東西南北」に「ママ」の注記］');
  expect(placesOf(lines[0].asides[0].glyphs, geometry)).toEqual(['マ 0.75 1.5 0.5', 'マ 0.75 2 0.5']);
});

test("a gaiji's description wraps, and its reading stays together at its start", async () => {
  const { lineTexts, lines, rubies } = await typeset(
    'あいうえ※［＃「山の下に川と海」、8-1］《さけび》と',
    TEN,
  );
  expect(lineTexts).toEqual(['あいうえ〔山の下に川', 'と海〕と']);
  expect(rubies).toEqual([['〔山の下に川と海〕', 'さけび']]);
  const [first, , last] = lines[0].rubies[0].glyphs;
  expect([first.y, last.y].map((y) => y - lines[0].glyphs[4].y)).toEqual([9, 27]);
});

describe('warichu', () => {
  test('is two half-size rows, the right one first', async () => {
    const { glyphs, geometry } = await typeset(`島${warichu('あいう')}へ`);
    expect(placesOf(glyphs, geometry)).toEqual([
      '島 0 0 1',
      'あ 0.25 1 0.5',
      'い 0.25 1.5 0.5',
      'う -0.25 1 0.5',
      'へ 0 2 1',
    ]);
  });

  test.each([
    ['starts no row with a comma', warichu('あい、う'), [[['あい、', 'う']]], [1.5]],
    ['ends no row with an opening bracket', warichu('あい「うえ」'), [[['あい「う', 'え」']]], [2]],
    ['keeps a reading on one row', warichu('あ｜灯台《とうだい》う'), [[['あ灯台', 'う']]], [1.5]],
    ['divides where the text says', warichu('あ［＃改行］いうえ'), [[['あ', 'いうえ']]], [1.5]],
    [
      'goes on into the next line',
      `一二三四五六七八${warichu('あいうえおかきくけこさ')}`,
      [[['あいうえ', 'おかきく']], [['けこ', 'さ']]],
      [10, 1],
    ],
    [
      'stays whole if its rows are named',
      `一二三四五六七八九${warichu('あいう［＃改行］え')}`,
      [[], [['あいう', 'え']]],
      [10, 1.5],
    ],
    [
      'takes its closing bracket along',
      `一二三四五六七（${warichu('あいうえおかきく')}）」`,
      [[['あいうえ', 'おかき']], [['く', '']]],
      [10, 2],
    ],
  ])('%s', async (_, text, rows, ends) => {
    const set = await typeset(text, TEN);
    expect([set.lines.map((line) => line.warichu), set.ends]).toEqual([rows, ends]);
  });

  test('has the dots of each row on its outer side', async () => {
    const { dots, lines } = await typeset(warichu(ranged('傍点', 'あい')));
    expect(dots.map(({ x, size }) => [Math.sign(x - lines[0].x), size])).toEqual([
      [1, 4.5],
      [-1, 4.5],
    ]);
  });
});

describe('sizes', () => {
  test.each([
    [
      'lines of small text end level',
      small('一二三四五六七八九十壱弐参四'),
      ['一二三四五六七八九十壱弐参', '四'],
      [10, 0.75],
    ],
    [
      'a small stop hangs',
      `一二三四五六七八九十${small('。あ')}`,
      ['一二三四五六七八九十。', 'あ'],
      [10.75, 0.75],
    ],
    [
      'a large stop does not',
      `一二三四五六七八九十${large('。')}`,
      ['一二三四五六七八九', '十。'],
      [10, 2.3],
    ],
    [
      'a note number stays with its word',
      `一二三四五六七八九十${ranged('行右小書き', '注')}`,
      ['一二三四五六七八九', '十注'],
      [10, 1.6],
    ],
  ])('%s', async (_, text, lineTexts, ends) =>
    expect(await typeset(text, TEN)).toMatchObject({ lineTexts, ends }),
  );

  test('small text stands against an edge of the line, and a subscript below the baseline', async () => {
    const { glyphs, geometry } = await typeset(
      `${ranged('行右小書き', 'あ')}${ranged('行左小書き', 'い')}CO${ranged('下付き小文字', '2')}`,
    );
    expect(placesOf(glyphs, geometry)).toEqual([
      'あ 0.2 0 0.6',
      'い -0.2 0.6 0.6',
      'C 0 1.2 1',
      'O 0 1.7 1',
      '2 -0.3 2.2 0.6',
    ]);
  });

  test('a reading stands against its base, and shrinks with it', async () => {
    const { lines, geometry } = await typeset(`${large('木《き》')}${small('｜葉《は》')}`);
    expect(
      placesOf(
        lines[0].rubies.flatMap(({ glyphs }) => glyphs),
        geometry,
      ),
    ).toEqual(['き 0.9 0.4 0.5', 'は 0.56 1.49 0.38']);
  });
});

describe('boxes', () => {
  const edgesOf = ({ lines }) =>
    lines.flatMap(({ boxes }) =>
      boxes.map(({ isDrawn }) =>
        Object.keys(isDrawn)
          .filter((edge) => isDrawn[edge])
          .join(' '),
      ),
    );

  test('one round characters is open where a line cuts it', async () => {
    expect(edgesOf(await typeset(ranged('罫囲み', 'あ'.repeat(22)), TEN))).toEqual([
      'left right top',
      'left right',
      'left right bottom',
    ]);
  });

  test('the kanbun marks of its last character stand below it', async () => {
    const [{ boxes, kanbun }] = (await typeset(`${ranged('罫囲み', '欠字')}［＃レ］`)).lines;
    expect(kanbun[0].glyphs[0].y).toBeGreaterThan(boxes[0].bottom);
  });

  test('one round lines is open where a page cuts it', async () => {
    const text = `［＃ここから罫囲み］\n${'あ\n'.repeat(5)}［＃ここで罫囲み終わり］\nい`;
    expect(edgesOf(await typeset(text, { lines: 2 }))).toEqual([
      'right top bottom',
      'top bottom',
      'left top bottom',
    ]);
  });
});

test('a line length counts from the indent, and hanging lines end level', async () => {
  const { starts, ends, lines } = await typeset(
    `［＃ここから１字下げ、折り返して３字下げ、６字詰め］\n${'あ'.repeat(11)}\n［＃ここで字下げ終わり］`,
  );
  expect([starts, ends, lines.map(({ limit }) => limit)]).toEqual([
    [1, 3, 3],
    [7, 7, 4],
    [7, 7, 7],
  ]);
});

test('a picture shrinks to share its page with its caption, and starts level with it', async () => {
  const { pages, pageTexts, geometry } = await typeset(
    `前\n［＃図（huge.png）入る］\n${ranged('キャプション', '図'.repeat(12))}\n後`,
    TEN,
  );
  expect(pageTexts).toEqual(['前', '図'.repeat(12), '後']);
  expect(pages[1].pictures).toMatchObject([{ width: 8 * geometry.linePitch, y: geometry.textBox.y }]);
});

test('an empty line does not part a caption from its picture', async () => {
  const { pageTexts } = await typeset(`［＃（huge.png）入る］\n\n${ranged('キャプション', '図')}\n\n後`);
  expect(pageTexts).toEqual(['図', '後']);
});
