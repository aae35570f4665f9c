import { typeset } from '../../test/typeset';

const styledIn = ({ glyphs }) =>
  glyphs
    .filter(({ styles }) => styles.length > 0)
    .map(({ text, styles }) => `${text} ${[...styles].sort().join('+')}`);
const scalesIn = ({ glyphs, geometry }) =>
  glyphs.map(({ size }) => Math.round((100 * size) / geometry.bodySize));

test.each([
  ['太字 ゴシック体', 'bold', 100],
  ['斜体 イタリック体', 'italic', 100],
  ['１段階小さな文字 一段階小さな文字', 'smaller', 85],
  ['2段階小さな文字 ５段階小さな文字', 'smaller', 75],
  ['１段階大きな文字', 'larger', 115],
  ['２段階大きな文字 ３段階大きな文字', 'larger', 130],
  ['行右小書き 上付き小文字 小書き 指数', 'smallRight', 60],
  ['行左小書き 下付き小文字', 'smallLeft', 60],
  ['罫囲み 枠囲み', 'boxed', 100],
  ['キャプション', 'caption', 85],
  ['取消線 取り消し線', 'struck', 100],
  ['二重取消線', 'struckTwice', 100],
  ['横組み', 'horizontal', 100],
])('%s: %s at %i%% in every form', async (names, kind, scale) => {
  for (const name of names.split(' ')) {
    const closer = `${name.replace(/^.段階/, '')}終わり`;
    for (const text of [
      `山Ｚ川［＃「Ｚ」は${name}］`,
      `山［＃${name}］Ｚ［＃${closer}］川`,
      `山［＃${name}］Ｚ\n川`,
      `山\n［＃ここから${name}］\nＺ\n［＃ここで${closer}］\n川`,
    ]) {
      const work = await typeset(text);
      expect([text, styledIn(work), scalesIn(work)]).toEqual([text, [`Ｚ ${kind}`], [100, scale, 100]]);
    }
  }
});

test.each([
  [
    '［＃太字］あ［＃斜体］い［＃太字終わり］う［＃斜体終わり］え',
    ['あ bold', 'い bold+italic', 'う italic'],
  ],
  ['あ［＃「あ」は太字、罫囲み］', ['あ bold+boxed']],
  ['［＃１段階小さな文字］あい［＃「い」は１段階大きな文字］う', ['あ smaller', 'い larger', 'う smaller']],
  ['あ［＃「あ」は２段階大きな文字］い［＃「あい」は小見出し］', []],
  ['あ［＃「あ」は底本では太字］［＃太字終わり］', []],
  ['［＃ここから太字］\nあ', []],
  ['［＃横組み］Ｘの値［＃横組み終わり］', []],
  ['［＃横組み］Ｘ（y）sine［＃横組み終わり］', [...'Ｘ（y）'].map((text) => `${text} horizontal`)],
])('the styles of %j', async (text, styled) => expect(styledIn(await typeset(text))).toEqual(styled));

test('sizes that shrink do not add up', async () => {
  const shrunk = '［＃２段階小さな文字］あい［＃「い」はキャプション］う［＃「う」は小書き］';
  expect(scalesIn(await typeset(`${shrunk}\n［＃２段階大きな文字］え［＃「え」は小書き］`))).toEqual([
    75, 75, 60, 78,
  ]);
});

test('横組み is one sideways run, whose brackets get no dots', async () => {
  const { glyphs, dots } = await typeset('［＃傍点］［＃横組み］（Ｘ）÷2');
  expect(glyphs.map(({ form }) => form)).toEqual(Array(5).fill('sideways'));
  expect(dots.map(({ text }) => text).join('')).toBe('Ｘ÷2');
});

test.each(['ここで字下げ終わり', 'ここで罫囲み終わり', 'ここで字下げ、罫囲み終わり', 'ここから０字下げ'])(
  '%s ends all that the opener began',
  async (closer) => {
    const work = await typeset(
      `［＃ここから２字下げ、３字詰め、罫囲み］\nああああ\n［＃${closer}］\nいいいい`,
    );
    expect(work).toMatchObject({ starts: [2, 2, 0], ends: [5, 3, 4] });
    expect(styledIn(work)).toEqual(Array(4).fill('あ boxed'));
  },
);

test('a closer that names two things of one opener leaves an outer box open', async () => {
  const inner = '［＃ここから２字下げ、罫囲み］\nあ\n［＃ここで字下げ、罫囲み終わり］';
  const work = await typeset(`［＃ここから罫囲み］\n${inner}\nい\n［＃ここで罫囲み終わり］\nう`);
  expect(styledIn(work)).toEqual(['あ boxed', 'い boxed']);
});

test.each([
  ['［＃ここから罫囲み］\nあ\n\nい\n［＃ここで罫囲み終わり］', [1, 0, 0]],
  ['あ［＃「あ」は罫囲み］い［＃「い」は罫囲み］\nう［＃「う」は罫囲み］', [2, 1]],
  ['［＃ここから罫囲み］\nあ\nい［＃「い」は罫囲み］\n［＃ここで罫囲み終わり］', [1, 1]],
])('the boxes of %j', async (text, counts) => {
  expect((await typeset(text)).lines.map(({ boxes }) => boxes.length)).toEqual(counts);
});

test('a caption is on the page of its picture, wherever the file is cut into sections', async () => {
  const figure = '［＃（huge.png）入る］\n図［＃「図」はキャプション］\n';
  const text = Array.from({ length: 400 }, (_, i) => `${figure}${'あ\n'.repeat(1 + (i % 3))}`).join('');
  const { pages, pageTexts } = await typeset(text);
  expect(pageTexts.filter((_, i) => pages[i].pictures.length > 0)).toEqual(Array(400).fill('図'));
});
