import * as fc from 'fast-check';
import { annotatedText, pageSize, withoutSpaces } from '../../test/annotatedText';
import { pageFlow } from '../../test/pageFlow';
import { pageText, typeset } from '../../test/typeset';
import { textIn } from './passages';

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

test.each(['改ぺージ', '改ペ－ジ', '改段。', '改ページ：第二部', '改見開き（底本では改丁）'])(
  '%s is a break',
  async (name) => expect(await pagesOf(`あ［＃${name}］い`)).toEqual(['あ', 'い']),
);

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

test.each([
  ['あ\n［＃改段］\n\n@\nい', [0, 1, 0]],
  ['あ\n［＃改丁］\n　\n@\nい', [0, 0, 1, 0]],
  ['@\n\n\n@', [1, 1]],
  [`あ${'\n'.repeat(20)}い`, [0, 0]],
])('empty lines get no page of their own in %j', async (text, pictures) => {
  const { pages } = await typeset(text.replaceAll('@', '［＃（huge.png）入る］'), SMALL);
  expect(pages.map((page) => page.pictures.length)).toEqual(pictures);
});

test.each([
  ['goes to the next page with its text', 'あ\nあ\n@\nい', ['ああ', '章い']],
  ['does so across an empty line', 'あ\n　　@\n\nい', ['あ', '　　章い']],
  ['takes the heading above it along', 'あ\n@\n@\nい', ['あ', '章章い']],
  ['leaves the empty lines before it behind', 'あ［＃改段］\n\n\n@\nい', ['あ', '章い']],
  ['stays when a line of its text fits', 'あ\n@\nい\nう', ['あ章い', 'う']],
  ['stays before a break', 'あ\nあ\n@\n［＃改段］\nい', ['ああ章', 'い']],
  ['stays at the head of a page', '@\n\n\nい', ['章', 'い']],
  ['stays before a picture that fills a page', 'あ\nあ\n@\n［＃（huge.png）入る］', ['ああ章', '']],
])('a heading %s', async (_, text, pages) => {
  expect(await pagesOf(text.replaceAll('@', '章［＃「章」は中見出し］'))).toEqual(pages);
});

test.each(['medium', 'huge'])('a caption stays on the page of a %s picture', async (name) => {
  for (let before = 0; before < 8; before++) {
    const text = `${'あ\n'.repeat(before)}［＃（${name}.png）入る］\n図［＃「図」はキャプション］\nい`;
    const { pages } = await typeset(text, { lines: 6 });
    expect(pageText(pages.find(({ pictures }) => pictures.length > 0))).toContain('図');
  }
});

test('a heading stays with its text wherever the text is cut into sections', async () => {
  for (let filler = 1340; filler < 1370; filler++) {
    const text = `${'山'.repeat(filler)}\n章［＃「章」は中見出し］\n${'い'.repeat(90)}`;
    expect((await typeset(text, { chars: 100, lines: 15 })).headings).toEqual([[2, '章', 2]]);
  }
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

  test('no page holds only empty lines, and 改丁 keeps its parity', () =>
    fc.assert(
      fc.asyncProperty(fc.array(pageFlow, { minLength: 1, maxLength: 3 }), pageSize, async (files, size) => {
        const texts = files.map((lines) => `${lines.join('\n')}\n`);
        const { pages, book, index } = await typeset(texts, size);
        const showsSomething = (page) =>
          pageText(page).trim() !== '' ||
          page.pictures.length > 0 ||
          page.lines.some(({ divider }) => divider);
        expect(pages.filter((page) => page.lines.length > 0 && !showsSomething(page))).toEqual([]);

        let [lastPage, breaks] = [0, []];
        files.forEach((lines, part) => {
          let position = book.parts[part].charStart;
          for (const line of lines) {
            if (line.includes('＃改')) breaks.push(line);
            else if (line.trim() === '') breaks.push('');
            else {
              const number = index.pageOf(position + (line.startsWith('［') ? line.length - 1 : 0));
              const between = breaks.join('/');
              // An empty line between two breaks asks for a blank page, which is tested above.
              if (lastPage > 0 && between.includes('改') && !between.includes('］//［')) {
                expect(number).toBe(lastPage + (between.includes('改丁') && lastPage % 2 === 1 ? 2 : 1));
              }
              [lastPage, breaks] = [index.pageOf(position + line.length - 1), []];
            }
            position += line.length + 1;
          }
        });
      }),
      { seed: 12, numRuns: 400 },
    ));

  test('the pages tile the work, and each shows the text of its range', () =>
    check(fc.array(annotatedText, { minLength: 1, maxLength: 3 }), async (texts, size) => {
      const { pages, book } = await typeset(
        texts.map(({ markup }) => `［＃謎］序${markup}`),
        size,
      );
      expect([...pages.map(({ start }) => start), book.end]).toEqual([0, ...pages.map(({ end }) => end)]);
      for (const page of pages) {
        expect(withoutSpaces(await textIn(book, page))).toBe(withoutSpaces(pageText(page)));
      }
    }));
});
