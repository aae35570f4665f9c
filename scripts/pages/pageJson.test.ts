import { typeset } from '../../test/typeset';
import { pageJson } from './pageJson';

const linesOf = async (text) =>
  JSON.parse(JSON.stringify(pageJson((await typeset(text)).pages[0], null))).lines;

test('a plain line lists nothing that it lacks', async () => {
  expect(await linesOf('潮騒')).toEqual([{ text: '潮騒', start: 0, end: 2 }]);
});

test.each([
  [
    '学［＃（ブ）］之［＃レ］',
    {
      kanbun: [
        { after: '学', okurigana: 'ブ' },
        { after: '之', kaeriten: 'レ' },
      ],
    },
  ],
  [
    '潮［＃「潮」の左に「しお」のルビ］騒［＃「騒」に「ママ」の注記］',
    {
      asides: [
        { base: '潮', text: 'しお', side: 'left' },
        { base: '騒', text: 'ママ', side: 'right' },
      ],
    },
  ],
  ['［＃割り注］あいう［＃割り注終わり］', { text: 'あいう', warichu: [['あい', 'う']] }],
  [
    '［＃斜体］潮［＃太字］騒',
    {
      styled: [
        { text: '潮騒', kind: 'italic' },
        { text: '騒', kind: 'bold' },
      ],
    },
  ],
  ['［＃ここから６字詰め］\n潮\n［＃ここで字詰め終わり］', { limit: 6 }],
  ['［＃区切り線］', { text: '', start: 0, rule: true }],
])('%s is listed', async (text, fields) => expect(await linesOf(text)).toMatchObject([fields]));
