import * as fc from 'fast-check';
import { SETTING_RANGES } from '../lib/settings/schema';

const run = (characters, maxLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength });
const plain = (arbitrary) => arbitrary.map((text) => ({ markup: text, shown: text }));
const hidden = (...markups) => fc.constantFrom(...markups).map((markup) => ({ markup, shown: '' }));

const kanji = run([...'山川海空道家雪風', '𠮟', '辻\u{e0100}'], 4);
const kana = run([...'あいうえおかきくのはを'], 9);
const marked = (keywords) =>
  fc.tuple(kana, fc.constantFrom(...keywords), fc.boolean()).map(([shown, keyword, isRange]) => ({
    markup: isRange
      ? `［＃${keyword}］${shown}［＃${keyword}終わり］`
      : `${shown}［＃「${shown}」に${keyword}］`,
    shown,
  }));

/** A piece of well-formed markup, and the characters that it displays. */
const piece = fc.oneof(
  { weight: 8, arbitrary: plain(kana) },
  { weight: 4, arbitrary: plain(kanji) },
  {
    weight: 6,
    arbitrary: plain(fc.constantFrom(...'、。「」『』（）っゃー々！・　', '――', '……', '。」', 'か\u309a')),
  },
  plain(fc.constantFrom(' word ', '12', '3.14', 'Mississippi', '１２３４')),
  {
    weight: 3,
    arbitrary: fc
      .tuple(kanji, kana)
      .map(([shown, reading]) => ({ markup: `｜${shown}《${reading}》`, shown })),
  },
  { weight: 2, arbitrary: marked(['傍点', '左に丸傍点', '二重丸傍点', '傍線', '左に波線', '中見出し']) },
  fc.constant({ markup: '※［＃「てへん＋劣」、第3水準1-84-77］', shown: '挘' }),
  hidden(
    '［＃３字下げ］',
    '［＃地付き］',
    '［＃地から２字上げ］',
    '［＃謎の注記］',
    '［＃ページの左右中央］',
  ),
  hidden(
    '［＃ここから２字下げ、折り返して９字下げ］',
    '［＃ここで字下げ終わり］',
    '［＃図（small.png）入る］',
  ),
  { weight: 3, arbitrary: hidden('\n', '\r\n', '\n\n') },
);
const pageBreak = hidden(
  ...['改ページ', '改段', '改見開き', '改丁'].flatMap((name) => [`［＃${name}］`, `\n［＃${name}］\n`]),
  '［＃図（medium.png）入る］',
  '［＃図（huge.png）入る］',
);

const joined = (pieces) => ({
  markup: pieces.map(({ markup }) => markup).join(''),
  shown: pieces.map(({ shown }) => shown).join(''),
});

export const annotatedText = fc
  .array(fc.oneof({ weight: 20, arbitrary: piece }, pageBreak), { minLength: 1, maxLength: 120, size: 'max' })
  .map(joined);

const words = (text) => text.split(/\s+/);
const annotation = (keyword) => `［＃${keyword}］`;

const RANGE_KEYWORDS =
  words(`傍点 左に波線 縦中横 中見出し 割り注 太字 斜体 ２段階小さな文字 ２段階大きな文字 行右小書き
  下付き小文字 罫囲み キャプション ３字詰め 横組み 取消線 前書き 後書き ２字下げ、４字詰め、罫囲み 地から１字上げ ２字上げ`);

/** Whole annotations that hide no text. */
const ANNOTATIONS = [
  ...RANGE_KEYWORDS.flatMap((name) => [
    name,
    `ここから${name}`,
    `${name}終わり`,
    `「山」は${name}`,
    `「あ」～「a」は${name}`,
  ]),
  ...words(`レ 一レ （ヲ） （シクシテ） 改行 区切り線 濁点 濁点終わり 柱 ここから柱 地付き 改段 改丁 ページの左右中央 注記付き
    左にルビ付き 「ママ」の注記付き終わり 「山」に「ながいながい注」の注記 「a」の左に「エー」のルビ 「山あ」に「×」の傍記
    （small.png）入る （medium.png）入る`),
].map(annotation);

/** Text among ranges that are unclosed, crossed and nested in any way, and the characters that it must still show. */
export const tangledRanges = fc
  .array(
    fc.oneof(
      { weight: 6, arbitrary: hidden(...ANNOTATIONS) },
      {
        weight: 8,
        arbitrary: plain(fc.constantFrom(...'山山山あああaa1Ａ、「」𠮟', 'word', 'あ'.repeat(39))),
      },
      fc.constant({ markup: '山《やまやま》', shown: '山' }),
      hidden('\n'),
    ),
    { maxLength: 80, size: 'max' },
  )
  .map(joined);

const FRAGMENTS = [
  ...'［］[]＃#《》｜|※「」〔〕／＼″、。（）<>"“”&;゛―\n\r\t\0 　あア山ae\'1-!\u0301\u200d\ufe0f𠮟🇯',
  ...words(`［＃ ［＃「 」に傍点］ 」は縦中横］ 」は大見出し］ 」は割り注］ 」～「 」に「 」の注記］ 」の傍記］ ここから ここで 終わり］
    傍点 傍線 割り注 縦中横 中見出し 罫囲み 《よみ》 （よみ） ９字下げ］ 第3水準1-84-77］ U+3042］ U+301］ U+20］ 感嘆符三つ］ 縦線］
    （small.png）入る］ （huge.png）入る］ （none.png）入る］ ［＃柱終わり］ ※［＃「石＋夢」］ 〔e'
    <ruby> <rt> </rt> <rp> </ruby> </a> <i123|45> &amp; &#x301; &#10; [[rb: [[jumpuri: ]] [chapter: [newpage] [pixivimage:1]`),
  '<img src="medium.png">',
  '<a href="x">',
  'あ'.repeat(41),
];

/** Fragments of markup in any order, as a file typed carelessly might have them. */
export const brokenMarkup = fc.string({
  unit: fc.oneof({ weight: 2, arbitrary: fc.constantFrom(...FRAGMENTS) }, fc.constantFrom(...ANNOTATIONS)),
  maxLength: 80,
  size: 'max',
});

const within = (name) => {
  const { min, max, step } = SETTING_RANGES[name];
  return fc.integer({ min: 0, max: Math.round((max - min) / step) }).map((steps) => min + steps * step);
};
const margin = fc.oneof(fc.constant(0), within('margin'));

export const pageSize = fc.record({
  chars: fc.integer({ min: 1, max: 30 }),
  lines: fc.integer({ min: 1, max: 8 }),
});

export const anyLayout = fc
  .tuple(
    pageSize,
    fc.record({
      bodySize: within('bodySize'),
      rubySize: within('rubySize'),
      charSpacing: within('charSpacing'),
      lineSpacing: within('lineSpacing'),
      margins: fc.record({ top: margin, bottom: margin, left: margin, right: margin }),
      autoTcy: fc.boolean(),
    }),
  )
  .map(([size, settings]) => ({ ...size, ...settings }));

export const withoutSpaces = (text) => text.replace(/\s/g, '');
