import CRC32 from 'crc-32';
import * as fc from 'fast-check';
import { bookOf, partsOf, shapeOf } from '../../test/typeset';
import { Pagination } from './pagination';
import { ENGINE_VERSION } from './savedIndex';

const inRange = (keyword, text) => `［＃${keyword}］${text}［＃${keyword}終わり］`;
const inBlock = (opener, closer) =>
  `\n［＃ここから${opener}］\n${'海へ、'.repeat(15)}\n［＃ここで${closer}終わり］\n`;

/** One of everything that takes room, or that decides where a line or a page may end. */
const PIECES = [
  ...'山 川辺 あいう のは カナ 、 。 ， 「 」 （ ） っ ー 々 ゝ ！ ・ 〜 ―― …… ／＼ あ゛ “あ” 𠮟 １２３ 12 !? 3.14'.split(
    ' ',
  ),
  ...[
    '　',
    ' a word ',
    'well-known',
    '\n',
    '\n\n',
    '※［＃「てへん＋劣」、第3水準1-84-77］',
    '※［＃「木＋無」］《き》',
  ],
  ...[
    '｜峠《とうげ》',
    '｜志《こころざし》',
    '｜五月雨《さみだれ》',
    '谷［＃「谷」の左に「たにあい」のルビ］',
  ],
  ...['学［＃（ビテ）］［＃レ］', inRange('割り注', '北の岬にある小さな村'), inRange('縦中横', '123')],
  ...['１段階小さな文字', '２段階大きな文字', '行右小書き', '太字', '罫囲み'].map((style) =>
    inRange(style, 'あの山'),
  ),
  inRange('横組み', 'ＡＢ＝１'),
];
const RARE_PIECES = [
  ...[
    '\n［＃３字下げ］',
    '［＃地から２字上げ］終\n',
    '［＃改ページ］',
    '［＃改丁］',
    '\n［＃区切り線］\n',
    '\n'.repeat(9),
  ],
  ...['small', 'medium', 'huge', 'none'].map((name) => `［＃（${name}.png）入る］`),
  ...[`\n${inRange('中見出し', '章')}\n`, `\n［＃（medium.png）入る］\n${inRange('キャプション', '図')}\n`],
  ...[
    inBlock('２字下げ、折り返して４字下げ', '字下げ'),
    inBlock('８字詰め', '字詰め'),
    inBlock('前書き', '前書き'),
  ],
];

test('an index is the same for as long as the engine version is', async () => {
  const piece = fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom(...PIECES) },
    fc.constantFrom(...RARE_PIECES),
  );
  const text = fc.sample(piece, { seed: 1, numRuns: 20_000, unbiased: true }).join('');
  const saved = [];
  // With one line to a page, the index holds the start of every line.
  for (const size of [
    { chars: 11, lines: 1 },
    { chars: 32, lines: 1 },
    { chars: 24, lines: 6, charSpacing: 0.2 },
  ]) {
    const pagination = new Pagination(bookOf(partsOf([text])).book, shapeOf(size));
    await pagination.count();
    saved.push(pagination.save());
  }
  // If this fails, lines or pages have moved: raise ENGINE_VERSION, run it again, and copy both numbers here.
  expect([ENGINE_VERSION, CRC32.str(saved.join())]).toEqual([2, 1088349909]);
});
