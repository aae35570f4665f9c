import * as fc from 'fast-check';
import { annotatedText, pageSize } from '../../test/annotatedText';
import { pageText, typeset } from '../../test/typeset';

const SMALL = { chars: 10, lines: 3 };
const FULL = 'あ\nあ\nあ\n';
const pagesOf = async (text) => (await typeset(text, SMALL)).pageTexts;

describe.each(['改ページ', '改頁', '改段', '改見開き', ' 改ﾍﾟｰｼﾞ ', '改見開き左', '改段、左寄せで'])(
  '%s',
  (name) => {
    test.each([
      ['あ\n@\nい', ['あ', 'い']],
      ['あ@い', ['あ', 'い']],
      ['あ\n　@ \nい', ['あ', 'い']],
      ['@\n\n@\nあ\n@\n\n@\n\n', ['あ']],
      ['あ\n@@\n@\nい', ['あ', 'い']],
      [`${FULL}@\nい`, ['あああ', 'い']],
      [`${FULL}\n　\n\n\n@\nい`, ['あああ', 'い']],
      ['あ\n@\n\n@\nい', ['あ', '', 'い']],
      ['あ\n@\n\n\n@\nい', ['あ', 'い']],
      ['［＃（huge.png）入る］\n@\nい', ['', 'い']],
    ])('%j', async (text, pages) =>
      expect(await pagesOf(text.replaceAll('@', `［＃${name}］`))).toEqual(pages),
    );
  },
);

test.each([
  ['あ@い', ['あ', '', 'い']],
  [`${FULL}あ@い`, ['あああ', 'あ', 'い']],
  ['あ［＃改段］@［＃改段］い', ['あ', '', 'い']],
  ['@あ@', ['あ']],
  ['あ\n@\n\n@\nい', ['あ', '', '', '', 'い']],
  [
    ['あ@', '@い', 'う', '@え@', ''],
    ['あ', '', 'い', 'う', 'え'],
  ],
])('a sheet break starts an odd page in %j', async (texts, pages) => {
  expect(await pagesOf([texts].flat().map((text) => text.replaceAll('@', '［＃改丁］')))).toEqual(pages);
});

test.each(['底本では改ページ', '原稿では、改丁', '改段落', 'ここから２段組み', '「あ」の後で改頁'])(
  '%s is no break',
  async (note) => {
    expect(await pagesOf(`あ［＃${note}］い`)).toEqual(['あい']);
  },
);

test('a break is found wherever the text is cut into sections', async () => {
  for (let filler = 1350; filler < 1380; filler++) {
    const text = `${'山'.repeat(filler)}\n${'\n'.repeat(40)}［＃ここから２字下げ］\n［＃改段］\n\n［＃改丁］\nい`;
    const { pageTexts, starts } = await typeset(text, { chars: 100, lines: 20 });
    expect([pageTexts.slice(1), starts.at(-1)]).toEqual([['', 'い'], 2]);
  }
});

test('centred lines stand in the middle when they fit on one page', async () => {
  const { pages, area } = await typeset('あ［＃改丁、ページの左右中央に］\n\n題\n名\n\n［＃改段］\nい');
  const [title, name] = pages[2].lines.slice(-2);
  expect((title.x + name.x) / 2).toBeCloseTo(area.width / 2);
  expect(pages[3].lines[0].x).toBe(pages[0].lines[0].x);
  const long = await typeset(`［＃ページの左右中央］\n${FULL}あ`, SMALL);
  expect(long.lines[3].x).toBe(long.lines[0].x);
});

describe('for any text and page size', () => {
  const check = (arbitrary, assertion) =>
    fc.assert(fc.asyncProperty(arbitrary, pageSize, assertion), { seed: 11, numRuns: 120 });

  test('column and spread breaks give the pages that page breaks give', () =>
    check(annotatedText, async ({ markup }, size) => {
      const swapped = markup.replace(/改段|改見開き/g, '改ページ');
      expect((await typeset(markup, size)).pageTexts).toEqual((await typeset(swapped, size)).pageTexts);
    }));

  test('text after a break is first on its page, odd after 改丁, and only the two rules leave a page blank', () => {
    const chapter = fc.record({
      name: fc.constantFrom('改ページ', '改段', '改見開き', '改丁'),
      hasBlank: fc.boolean(),
      length: fc.nat(400),
      emptyLines: fc.nat(12),
    });
    return check(fc.array(chapter, { minLength: 1 }), async (chapters, size) => {
      const text = chapters.map(
        ({ name, hasBlank, length, emptyLines }) =>
          `${hasBlank ? '［＃改段］\n\n' : ''}［＃${name}］\n章${'あ'.repeat(length)}\n${'\n'.repeat(emptyLines)}`,
      );
      const expected = ['序'];
      for (const { name, hasBlank, length } of chapters) {
        if (hasBlank) expected.push('');
        if (name === '改丁' && expected.length % 2 === 1) expected.push('');
        expected.push(
          ...`章${'あ'.repeat(length)}`.match(new RegExp(`.{1,${size.chars * size.lines}}`, 'g')),
        );
      }
      expect((await typeset(`序\n${text.join('')}`, size)).pageTexts).toEqual(expected);
    });
  });

  test('an indexed page laid out alone is the page reached by turning', () =>
    check(annotatedText, async ({ markup }, size) => {
      const { pages, paginator } = await typeset(markup.repeat(4), size);
      const turned = [];
      for (let start = await paginator.pageStartFrom(await paginator.book.locate(0), false); start;) {
        const { page, end } = await paginator.layOut(start);
        start = await paginator.pageStartFrom(end, turned.push(page) % 2 === 1);
      }
      const summary = (page) => [
        page.offset,
        pageText(page),
        page.lines.map(({ end }) => end),
        page.pictures.length,
      ];
      expect(turned.map(summary)).toEqual(pages.map(summary));
    }));
});
