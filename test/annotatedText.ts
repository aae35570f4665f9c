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

export const annotatedText = fc
  .array(fc.oneof({ weight: 20, arbitrary: piece }, pageBreak), { minLength: 1, maxLength: 120, size: 'max' })
  .map((pieces) => ({
    markup: pieces.map(({ markup }) => markup).join(''),
    shown: pieces.map(({ shown }) => shown).join(''),
  }));

const FRAGMENTS = [
  ...'［］[]＃#《》｜|※「」〔〕／＼″、。（）<>"\n\r\t\0 　あア山ae\'1-!\u0301\u200d\ufe0f𠮟🇯',
  ...'［＃ ［＃「 」に傍点］ 」は縦中横］ 」は大見出し］ 」～「 ここから ここで 終わり］ 傍点 傍線 割り注 縦中横 中見出し'.split(
    ' ',
  ),
  ...'［＃改丁］ ［＃改段］ ［＃地付き］ ［＃割り注］ ［＃ここから割り注］ ［＃割り注終わり］ ［＃縦中横］ ［＃傍点］ 《よみ》'.split(
    ' ',
  ),
  ...'９字下げ］ 第3水準1-84-77］ U+3042］ U+301］ U+20］ （small.png）入る］ （huge.png）入る］ （none.png）入る］'.split(
    ' ',
  ),
  '<img src="medium.png">',
];

/** Fragments of markup in any order, as a file typed carelessly might have them. */
export const brokenMarkup = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 80, size: 'max' });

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
