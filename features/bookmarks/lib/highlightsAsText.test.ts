import { highlightsAsText } from './highlightsAsText';

const CHAPTERS = [
  { charOffset: 100, text: '一' },
  { charOffset: 500, text: '一' },
];
const reading = {
  chapterAt: (position) => CHAPTERS.findLast(({ charOffset }) => charOffset <= position) ?? null,
};

test('an export has the title and the author, each chapter once, and the notes', () => {
  const highlights = [
    { start: 10, text: '序の言葉', note: '' },
    { start: 120, text: '岬へ行く。\n風が吹く。', note: '{note} と $& はそのまま' },
    { start: 300, text: '灯がともる。', note: '' },
    { start: 600, text: '次の部の冒頭。', note: '' },
  ];
  expect(highlightsAsText({ title: '港', subtitle: null, author: '見本太郎' }, highlights, reading)).toBe(
    [
      '港\n見本太郎',
      '序の言葉',
      '■ 一',
      '岬へ行く。\n風が吹く。\nNote: {note} と $& はそのまま',
      '灯がともる。',
      '■ 一',
      '次の部の冒頭。\n',
    ].join('\n\n'),
  );
});
