import * as fc from 'fast-check';
import { annotatedText } from '../../test/annotatedText';
import { bookOf, partsOf } from '../../test/typeset';
import { textIn } from './passages';
import { searchBook } from './search';

const bookWith = (texts) => bookOf(partsOf([texts].flat())).book;

async function matchesOf(book, query) {
  const matches = [];
  await searchBook(book, query, (found) => matches.push(...found));
  return matches;
}

async function find(texts, query) {
  const book = bookWith(texts);
  return Promise.all((await matchesOf(book, query)).map((match) => textIn(book, match)));
}

test.each([
  ['across readings and annotations', '峠《たうげ》の茶［＃「茶」に傍点］屋', '峠の茶屋', ['峠の茶屋']],
  ['the text as it is read', 'その峠《とうげ》の茶屋《ちゃや》で', 'のとうげのちやや', ['の峠の茶屋']],
  ['the whole base for a part of its reading', '一面の向日葵《ひまわり》', 'まわ', ['向日葵']],
  ['a base once, however often its reading matches', '父《ちち》', 'ち', ['父']],
  ['a base once when it and its reading both match', '｜トマト《とまと》', 'とまと', ['トマト']],
  ['a repeat mark across two readings', '此《こ》處《ゝ》', 'ここ', ['此處']],
  ['old forms by new', '學校と学校', '学校', ['學校', '学校']],
  ['new forms by old', '學校と学校', '學校', ['學校', '学校']],
  ['a repeat mark that opens the query', 'たゝみ、たたみ', 'ゝみ', ['ゝみ']],
  ['a half-width kana with its voicing mark', 'ｶﾞｽとｶｽ', 'が', ['ｶﾞ']],
  ['no voiced kana for a plain one', 'ｶﾞ、が、か\u309a', 'か', []],
  ['a character with its variation selector', '辻\u{e0100}堂', '辻', ['辻\u{e0100}']],
  ['all of a character that stands for several', '㍻の世', '平', ['㍻']],
  ['a gaiji', '草を※［＃「てへん＋劣」、第3水準1-84-77］る', 'を挘', ['を挘']],
  ['signs as text', 'a.c abc [a] \\d', '.c abc [a] \\', ['.c abc [a] \\']],
  ['matches that do not overlap', 'ははははは', 'はは', ['はは', 'はは']],
  ['nothing across paragraphs', '山\n川', '山川', []],
  ['nothing for a line end', '山\n川', '山\n川', []],
  ['nothing in an annotation', '山［＃「山」に傍点］', '傍点', []],
  ['nothing in a margin note', '山［＃「山」に「ママ」の注記］', 'ママ', []],
  ['nothing for nothing', '山', '', []],
  ['in every readable file', ['山一', null, '山二'], '山', ['山', '山']],
])('finds %s', async (_, texts, query, expected) => expect(await find(texts, query)).toEqual(expected));

test('finds each match once in a paragraph too long for one passage', async () => {
  const found = await find(`${'峠《とうげ》を越える、また'.repeat(9000)}`, 'とうげを越える');
  expect(found).toEqual(Array(9000).fill('峠を越える'));
});

test('reports as it goes, and reads no further once it is aborted', async () => {
  const book = bookWith('峠の茶屋\n'.repeat(50_000));
  const controller = new AbortController();
  const onFound = jest.fn(() => onFound.mock.calls.length === 2 && controller.abort());
  await searchBook(book, 'の', onFound, controller.signal);
  expect(onFound).toHaveBeenCalledTimes(2);
  expect(onFound.mock.calls[1][1]).toBeGreaterThan(onFound.mock.calls[0][1]);
  expect(book.readers[0].starts.length).toBeLessThan(6);
});

test('any stretch of a displayed paragraph is found, in order and apart', async () => {
  const property = fc.asyncProperty(annotatedText, fc.nat(), fc.nat(), async ({ markup }, pick, at) => {
    const book = bookWith(markup);
    // A picture within a line parts the text on its two sides.
    fc.pre(!markup.includes('small.png'));
    const paragraphs = (await textIn(book, { start: 0, end: book.end })).split(/\n+/);
    const characters = paragraphs[pick % paragraphs.length].match(/\P{M}[\p{M}゛゜]*/gu);
    fc.pre(characters !== null);
    const matches = await matchesOf(
      book,
      characters
        .slice(at % characters.length)
        .slice(0, 6)
        .join(''),
    );
    const edges = matches.flatMap(({ start, end }) => [start, end]);
    expect(matches).not.toEqual([]);
    expect(edges).toEqual([...edges].sort((a, b) => a - b));
  });
  await fc.assert(property, { seed: 5, numRuns: 200 });
});
