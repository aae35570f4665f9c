import { readFileSync } from 'node:fs';
import { Inflate, Zip, ZipDeflate } from 'fflate';
import {
  bytesOf,
  fileOf,
  noise,
  openPick,
  openZip,
  pngHeader,
  textOf,
  zipOf,
} from '../../../test/sourceFiles';
import { PartReader } from '../../book/partReader';
import { Cancelled, Pacer } from '../../pacing';

const SEA = '海へ行く。'.repeat(40);
const SKY = '空を見る。'.repeat(40);
const MB = 1024 * 1024;

const fixture = (name: string) => new Uint8Array(readFileSync(`${__dirname}/fixtures/${name}.zip`));
const namesIn = async (bytes: Uint8Array) => (await openZip(bytes)).choices.map(({ name }) => name);
const refusal = (detail?: string) => ({ reason: 'noTextInArchive', detail });

async function openedText(bytes: Uint8Array, choice?: string) {
  const { parts, openedIndex } = await openZip(bytes, choice);
  return textOf(parts[openedIndex]);
}

const FIELD = { signature: 0, crc: 16, size: 24, headerAt: 42 };

/** Overwrites a number in the first record of the central directory. */
function withField(archive: Uint8Array, field: keyof typeof FIELD, value: number): Uint8Array {
  const copy = Buffer.from(archive);
  copy.writeUInt32LE(value, copy.readUInt32LE(copy.length - 6) + FIELD[field]);
  return copy;
}

let inflatedBytes = 0;
beforeAll(() => {
  const { push } = Inflate.prototype;
  jest.spyOn(Inflate.prototype, 'push').mockImplementation(function (chunk, final) {
    const { ondata } = this;
    this.ondata = (output, isLast) => {
      inflatedBytes += output.length;
      ondata(output, isLast);
    };
    push.call(this, chunk, final);
    this.ondata = ondata;
  });
});
beforeEach(() => void (inflatedBytes = 0));

describe('archives from other tools', () => {
  test.each([
    'infozip-comment',
    'infozip-stored',
    'infozip-zip64',
    'infozip-descriptors',
    '7zip-deflate',
    'python-zip64',
    'python-unicode-path',
  ])('%s lists and opens', async (name) => {
    expect(await namesIn(fixture(name))).toEqual(['本/海.txt', '本/空.txt']);
    expect(await openedText(fixture(name), '本/海.txt')).toBe(SEA);
    expect(await openedText(fixture(name), '本/空.txt')).toBe(SKY);
  });

  test.each([
    ['infozip-password', 'passwordProtected'],
    ['7zip-aes', 'passwordProtected'],
    ['7zip-lzma', 'unsupportedCompression'],
  ])('%s is refused as %s', (name, cause) =>
    expect(openZip(fixture(name))).rejects.toMatchObject(refusal(cause)),
  );

  test('names are read as UTF-8 or CP932, composed, and never from a stale Unicode path', async () => {
    expect(await namesIn(fixture('python-names'))).toEqual([
      'renamed.txt',
      'がけ.txt',
      'ソ/ソ.txt',
      '予告/表.txt',
    ]);
  });

  test('an unsupported entry does not hide its neighbour', async () => {
    const archive = fixture('python-bzip2-neighbour');
    expect(await openedText(archive, '本/海.txt')).toBe(SEA);
    await expect(openZip(archive, '本/空.txt')).rejects.toMatchObject(refusal('unsupportedCompression'));
  });
});

describe('listing', () => {
  test('one text opens at once, whatever lies beside it', async () => {
    const litter = {
      'dir.txt/': '',
      '__MACOSX/a.txt': 'x',
      'dir/._TABI.TXT': 'x',
      'fig.png': 'x',
      'in.zip': 'x',
    };
    expect(await openedText(zipOf({ ...litter, 'dir/TABI.TXT': SEA }))).toBe(SEA);
  });

  test('names stay text, and none hides another', async () => {
    const names = ['../up.txt', '/abs.txt', '__proto__/a.txt', 'が.txt', 'か\u3099.txt'];
    expect(await namesIn(zipOf(Object.fromEntries(names.map((name) => [name, 'x']))))).toEqual([
      '../up.txt',
      '__proto__/a.txt',
      'abs.txt',
      'が (2).txt',
      'が.txt',
    ]);
  });

  test('an archive is known by its bytes', async () => {
    const { parts } = await openPick([fileOf('book.txt', zipOf({ 'a.txt': SEA }))]);
    expect(await textOf(parts[0])).toBe(SEA);
  });

  test('bytes before or after the archive are stepped over', async () => {
    expect(await openedText(Buffer.concat([noise(999), zipOf({ 'a.txt': SEA }), noise(99)]))).toBe(SEA);
  });

  test('a comment of the greatest length may hold an end record', async () => {
    const archive = Buffer.from(zipOf({ 'a.txt': SEA }));
    archive.writeUInt16LE(0xffff, archive.length - 2);
    const comment = Buffer.alloc(0xffff);
    comment.set(zipOf({}), 100);
    expect(await openedText(Buffer.concat([archive, comment]))).toBe(SEA);
  });

  test('a streamed archive, whose sizes follow the data, opens', async () => {
    const chunks = [];
    const archive = new Zip((_error, chunk) => chunks.push(chunk));
    const entry = new ZipDeflate('a.txt');
    archive.add(entry);
    entry.push(bytesOf(SEA), true);
    archive.end();
    expect(await openedText(Buffer.concat(chunks))).toBe(SEA);
  });

  test('a broken record hides no other', async () => {
    const archive = withField(zipOf({ 'a.txt': 'x', 'b.txt': SEA, 'c.txt': SKY }), 'signature', 0);
    expect(await namesIn(archive)).toEqual(['b.txt', 'c.txt']);
  });
});

describe('refusals', () => {
  const whole = zipOf({ 'a.txt': SEA });

  test.each([
    ['no entries', zipOf({}), undefined],
    ['no text', zipOf({ 'fig.png': 'x' }), undefined],
    ['an inner archive', zipOf({ 'in.zip': whole }), 'nestedArchive'],
    ['an EPUB', zipOf({ mimetype: 'application/epub+zip', 'META-INF/container.xml': 'x' }), 'epub'],
    ['a missing end', whole.subarray(0, -9), 'damaged'],
    [
      'a missing end after an inner archive',
      zipOf({ 'in.zip': whole }, { level: 0 }).subarray(0, -9),
      'damaged',
    ],
    ['a name but nothing else of an archive', bytesOf('plain words'), 'damaged'],
    ['a broken only record', withField(whole, 'signature', 0), 'damaged'],
    ['a wrong CRC', withField(whole, 'crc', 1), 'damaged'],
    ['an understated size', withField(whole, 'size', 10), 'damaged'],
    ['an overstated size', withField(whole, 'size', 601), 'damaged'],
    ['an impossible size', withField(whole, 'size', 0xfffffff0), 'damaged'],
    ['a header beyond the end', withField(whole, 'headerAt', 1e9), 'damaged'],
  ])('%s', (_name, bytes, cause) => expect(openZip(bytes)).rejects.toMatchObject(refusal(cause)));

  test('a stream that ends early is not followed to the end of the entry', async () => {
    const archive = zipOf({ 'a.txt': noise(2 * MB) });
    const LAST_BLOCK = 1;
    archive[30 + 'a.txt'.length] |= LAST_BLOCK;
    const file = fileOf('book.zip', archive);
    await expect((await openPick([file])).verify(new Pacer())).rejects.toMatchObject(refusal('damaged'));
    expect(file.bytesRead).toBeLessThan(MB);
  });
});

describe('limits', () => {
  const bomb = zipOf({ 'a.txt': new Uint8Array(101 * MB) });

  test('a text over the limit is refused without inflating it', async () => {
    await expect(openZip(bomb)).rejects.toMatchObject({ reason: 'textTooLarge' });
    expect(inflatedBytes).toBe(0);
  });

  test('inflating stops soon after an understated size is passed', async () => {
    await expect(openZip(withField(bomb, 'size', 1000))).rejects.toMatchObject(refusal('damaged'));
    expect(inflatedBytes).toBeLessThan(9 * MB);
  });

  test('the warning counts inflated text', async () => {
    expect((await openZip(zipOf({ 'a.txt': new Uint8Array(21 * MB) }))).warning).toBe('large');
    expect((await openZip(zipOf({ 'a.txt': SEA }))).warning).toBeNull();
  });

  test('a large archive warns when it is opened, and its small entries do not', async () => {
    const archive = zipOf({ 'a.txt': SEA, 'b.txt': SKY, 'plate.png': new Uint8Array(21 * MB) }, { level: 0 });
    expect((await openZip(archive)).warning).toBe('largeArchive');
    expect((await openZip(archive, 'a.txt')).warning).toBeNull();
  });

  test('20,000 entries list, and one more is refused', async () => {
    const entries = Object.fromEntries(Array.from({ length: 20_000 }, (_, i) => [`${i}.txt`, '']));
    expect(await namesIn(zipOf(entries, { level: 0 }))).toHaveLength(20_000);
    const over = zipOf({ ...entries, 'more.txt': '' }, { level: 0 });
    await expect(openZip(over)).rejects.toMatchObject({ reason: 'tooManyEntries' });
  });
});

describe('work done', () => {
  const archive = zipOf(Object.fromEntries(Array.from({ length: 5000 }, (_, i) => [`ch${i}.txt`, SEA + i])));

  test('listing 5,000 entries inflates nothing', async () => {
    expect(await namesIn(archive)).toHaveLength(5000);
    expect(inflatedBytes).toBe(0);
  });

  test('opening one of them inflates only that one, and once', async () => {
    expect(await openedText(archive, 'ch4321.txt')).toBe(`${SEA}4321`);
    expect(inflatedBytes).toBe(bytesOf(`${SEA}4321`).length);
  });

  test('measuring a picture inflates little more than its header', async () => {
    const picture = Buffer.concat([pngHeader(300, 200), noise(MB)]);
    const { parts } = await openZip(zipOf({ 'a.txt': 'x', 'fig.png': picture }));
    expect(await parts[0].findPicture('fig.png').measure()).toEqual({ width: 300, height: 200 });
    expect(inflatedBytes).toBeLessThan(MB / 8);
    expect(picture.equals(await parts[0].findPicture('fig.png').read(new Pacer()))).toBe(true);
  });

  test('inflating can be cancelled on the way, and another reader carries on', async () => {
    const { verify } = await openZip(zipOf({ 'a.txt': noise(MB) }));
    const pacer = new Pacer();
    pacer.cancel();
    await expect(verify(pacer)).rejects.toBeInstanceOf(Cancelled);
    expect(inflatedBytes).toBeLessThan(MB / 4);
    await verify(new Pacer());
    expect(inflatedBytes).toBe(MB);
  });
});

describe('a long entry', () => {
  const text = Array.from(noise(100_000), (byte) => `第${byte}章\n`).join('');
  const archive = zipOf({ 'a.txt': text });
  const readerOf = ({ parts }) =>
    new PartReader(parts[0], { encodingMode: 'auto', pacer: new Pacer(), onNote() {} });

  test('gives its first section before much is inflated', async () => {
    const reader = readerOf(await openZip(archive));
    expect(await reader.section(0)).not.toBeNull();
    expect(inflatedBytes).toBeLessThan(bytesOf(text).length / 4);
  });

  test('is inflated once, though it is read and verified at the same time', async () => {
    const opened = await openZip(archive);
    await Promise.all([readerOf(opened).sectionAt(Infinity), opened.verify(new Pacer())]);
    expect(await textOf(opened.parts[0])).toBe(text);
    expect(inflatedBytes).toBe(bytesOf(text).length);
  });

  test('with a wrong CRC is refused by the check, and by reading on to its end', async () => {
    const opened = await openZip(withField(archive, 'crc', 1));
    await expect(opened.verify(new Pacer())).rejects.toMatchObject(refusal('damaged'));
    await expect(readerOf(opened).sectionAt(Infinity)).rejects.toMatchObject(refusal('damaged'));
  });
});
