import * as fc from 'fast-check';

const WORDS = [
  ...[
    '山',
    '川海',
    'の',
    'あいう',
    'きっと',
    '𠮟',
    'か゛',
    '、',
    '。',
    '「あ」',
    '（注）',
    '。」',
    '――',
    '　',
  ],
  ...[
    ' word ',
    '12',
    'illicit',
    'いろ／＼',
    '※［＃「山＋川」、12-3］《やまかわ》',
    '［＃図（small.png）入る］',
  ],
  ...['｜港《みなと》', '｜政《まつりごと》', '｜灯台《とうだい》', '｜五月雨《さみ》'],
  ...['乗［＃レ］', '望［＃（ミテ）］［＃二］', '｜貧《まず》［＃（シクシテ）］'],
  ...[
    '岬［＃「岬」に「ママ」の注記］',
    '密航［＃「密航」に「×」の傍記］',
    '未［＃「未」の左に「いまだざる」のルビ］',
  ],
  '｜島影《しまかげ》［＃「影」の左に「シルエット」のルビ］',
  '［＃割り注］東は岬の先［＃改行］西は島［＃割り注終わり］',
];
const RANGES = [
  ...[
    '傍点',
    '左に傍点',
    '二重丸傍点',
    '左に蛇の目傍点',
    '傍線',
    '左に波線',
    '割り注',
    '罫囲み',
    '取消線',
    '横組み',
  ],
  ...['太字', '斜体', '上付き小文字', '下付き小文字', 'キャプション', '１段階小さな文字', '２段階大きな文字'],
];
const BLOCKS = ['罫囲み', '２字下げ', '７字詰め', '２段階大きな文字', '地から１字上げ', '左に丸傍点'];
const OWN_LINES = [
  '',
  '［＃区切り線］',
  '［＃改ページ］',
  '［＃図（medium.png）入る］',
  '［＃図（huge.png）入る］',
];

const closerOf = (name) => `${name.replace(/^(地から)?[０-９](段階)?/, '')}終わり`;
const joined = (item, maxLength, separator = '') =>
  fc.array(item, { minLength: 1, maxLength }).map((items) => items.join(separator));

function phrase(depth) {
  const word = fc.constantFrom(...WORDS);
  if (depth === 0) return joined(word, 3);
  const ranged = fc
    .tuple(fc.constantFrom(...RANGES), phrase(depth - 1))
    .map(([name, inner]) => `［＃${name}］${inner}［＃${closerOf(name)}］`);
  return joined(fc.oneof(word, ranged, ranged), 3);
}

const line = fc.oneof({ weight: 6, arbitrary: phrase(3) }, fc.constantFrom(...OWN_LINES));
const block = fc
  .tuple(fc.constantFrom(...BLOCKS), joined(line, 3, '\n'))
  .map(([name, inner]) => `［＃ここから${name}］\n${inner}\n［＃ここで${closerOf(name)}］`);

/** Every form that changes how text is set, nested and packed far more densely than in any book. */
export const crowdedText = joined(fc.oneof(line, line, block), 5, '\n');
