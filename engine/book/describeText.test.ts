import { fileOf, openPick, zipOf } from '../../test/sourceFiles';
import { typeset } from '../../test/typeset';
import { Pacer } from '../pacing';
import { fileEntry } from '../source/fileSet';
import { describeEntry, describeWork } from './describeText';

const describeText = (content, name, mode) =>
  describeEntry(fileEntry(fileOf(name, content)), mode, new Pacer());
const utf8 = (text) => new TextEncoder().encode(text);
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');
const bytes = (...parts) => new Uint8Array(parts.flatMap((part) => [...part]));
/** 東京 and 表 in Shift_JIS. */
const TOKYO = [0x93, 0x8c, 0x8b, 0x9e];
const TABLE = [0x95, 0x5c];

test.each([
  ['｜港《みなと》の朝［＃「港の朝」は大見出し］\n副題\n著者\n誰か訳\n\n本文', '港の朝', '著者'],
  ['\n\n題\n著者\n-----\n本文', '題', '著者'],
  ['題\n\n著者ではない', '題', null],
  ['題\n著者\n［＃口絵（a.png）入る］\n\n本文', '題', '著者'],
  ['<img src="a.png">\n\n題', '題', null],
  ['朝になった。\n\n本文', '本', null],
  [`${'題'.repeat(101)}\n\n本文`, '本', null],
])('the head of %j', async (text, title, author) => {
  expect(await describeText(utf8(text), '棚/本.TXT', 'auto')).toMatchObject({ title, author });
});

test.each([
  ['empty', []],
  ['empty', [0xef, 0xbb, 0xbf, 0x20, 13, 10]],
  [
    'notText',
    [0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13, 73, 72, 68, 82, 0, 0, 0, 1, 0, 0, 0, 1, 8],
  ],
  ['notText', utf8('%PDF-1.7\n')],
  ['notText', new Uint8Array(5000)],
])('refuses a file as %s', async (reason, content) => {
  await expect(describeText(bytes(content), 'a.txt', 'auto')).rejects.toThrow(reason);
});

test.each([
  ['sjis', bytes(utf8('a'.repeat(70_000)), TOKYO), 'auto'],
  ['utf8', bytes(utf8('あ'.repeat(30_000)), [0xff]), 'auto'],
  ['sjis', bytes(utf8('あ'.repeat(21_000)), [0xff]), 'auto'],
  ['sjis', bytes(utf8('あ'), [0xe3, 0x81]), 'auto'],
  ['utf8', utf8('ascii'), 'auto'],
  ['sjis', utf8('ascii'), 'sjis'],
  ['utf16', utf16('題'), 'utf8'],
])('settles on %s', async (encoding, content, mode) =>
  expect((await describeText(content, 'a.txt', mode)).encoding).toBe(encoding),
);

test('a long text reads the same in every encoding and with every line end', async () => {
  const text = `${'東京'.repeat(12_000)}a\n${'表a東京\n\n'.repeat(1500)}表`;
  const { lineTexts } = await typeset(text);
  for (const lineEnd of ['\n', '\r\n', '\r']) {
    const saved = text.replaceAll('\n', lineEnd);
    const sjis = bytes(
      saved.match(/東京|[^]/g).flatMap((word) => ({ 東京: TOKYO, 表: TABLE })[word] ?? word.charCodeAt(0)),
    );
    for (const content of [utf8(`\ufeff${saved}`), sjis, utf16(saved), utf16(saved).swap16()]) {
      expect((await typeset([content])).lineTexts).toEqual(lineTexts);
    }
  }
});

test('a note names the encoding when more than 1 character in 100 is undecodable', async () => {
  const damaged = (count) => bytes(Array(100).fill(TOKYO).flat(), Array(count).fill(0xfd));
  expect((await typeset([damaged(2)])).notes).toEqual([]);
  expect((await typeset([damaged(3)])).notes).toEqual([{ kind: 'undecodable', encoding: 'sjis' }]);
});

describe('a sequence', () => {
  const titleOf = async (files, opened) => {
    const { parts, set } = await openPick(files, opened);
    return (await describeWork(parts, set.name, 'auto', new Pacer())).title;
  };
  const [chapter, signed] = ['一の巻\n\n本文。', '旅\n著者\n\n本文。'];
  const picked = (texts) => Object.entries(texts).map(([name, text]) => fileOf(name, text));
  const packed = (texts) => [fileOf('棚/長旅.ZIP', zipOf(texts))];

  test.each([
    ['長旅', packed, { 'ch1.txt': chapter, 'ch2.txt': signed }],
    ['下', packed, { '上/下/ch1.txt': chapter, '上/下/ch2.txt': chapter }],
    ['旅', packed, { 'ch1.txt': signed, 'ch2.txt': chapter }],
    ['旅', packed, { 'ch2.txt': signed, 'ch1.txt': '' }],
    ['一の巻', packed, { 'ch1.txt': chapter }],
    ['一の巻', picked, { 'ch1.txt': chapter, 'ch2.txt': chapter }],
  ])('is called %s (%#)', async (title, filesOf, texts) =>
    expect(await titleOf(filesOf(texts), Object.keys(texts)[0])).toBe(title),
  );
});
