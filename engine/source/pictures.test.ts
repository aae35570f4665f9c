import * as fc from 'fast-check';
import { bytesOf, fileOf, pngHeader } from '../../test/sourceFiles';
import { Pacer } from '../pacing';
import { setOfFiles } from './fileSet';
import { pictureMentions } from './mentionedPictures';
import { measurePicture } from './pictureSize';

const latin1 = (text: string) => Buffer.from(text, 'latin1');
const measure = (bytes: Uint8Array) => measurePicture(async (length) => bytes.subarray(0, length));

function segment(marker: number, body: Uint8Array): Buffer {
  return Buffer.concat([Buffer.from([0xff, marker, (body.length + 2) >> 8, body.length + 2]), body]);
}

/** A progressive JPEG's header, 300 wide and 200 high. */
function jpeg(...before: Buffer[]): Buffer {
  return Buffer.concat([latin1('\xff\xd8'), ...before, segment(0xc2, Buffer.from([8, 0, 200, 1, 44, 3]))]);
}

describe('paths', () => {
  const names = ['本/話.txt', '本/fig.png', '本/Fig.png', '本/絵/が.png', 'img/A.PNG', 'top.png'];
  const { findPicture } = setOfFiles(names.map((name) => fileOf(name, '')));

  test.each([
    ['fig.png', '本/fig.png'],
    ['Fig.png', '本/Fig.png'],
    ['./絵/か\u3099.png', '本/絵/が.png'],
    ['..\\img\\a.png', 'img/A.PNG'],
    ['絵/../../top.png', 'top.png'],
    ['top.png', null],
    ['../../top.png', null],
    ['/fig.png', null],
    ['file:fig.png', null],
    ['https://example.invalid/../../fig.png', null],
    ['constructor', null],
  ])('%s leads to %s', (path, name) => expect(findPicture('本/話.txt', path)?.name ?? null).toBe(name));
});

describe('sizes', () => {
  const metadata = segment(0xe2, new Uint8Array(60_000));
  const exif = (tiff: string) => segment(0xe1, latin1(`Exif\0\0${tiff}`));

  test.each([
    ['a PNG', pngHeader(300, 200)],
    ['a GIF', latin1('GIF89a\x2c\x01\xc8\0')],
    ['a JPEG', jpeg(segment(0xc4, new Uint8Array(9)), latin1('\xff\xff'))],
    ['a JPEG with long metadata', jpeg(metadata, metadata)],
    ['an upside-down JPEG', jpeg(exif('MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x03\0\0'))],
  ])('%s is measured', async (_name, bytes) =>
    expect(await measure(bytes)).toEqual({ width: 300, height: 200 }),
  );

  test('a JPEG that is shown on its side is measured that way', async () => {
    const turned = jpeg(exif('II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0'));
    expect(await measure(turned)).toEqual({ width: 200, height: 300 });
  });

  test('40 megapixels is the most', async () => {
    expect(await measure(pngHeader(8000, 5000))).not.toBeNull();
    expect(await measure(pngHeader(8000, 5001))).toBeNull();
  });

  test.each([
    [pngHeader(0, 9)],
    [pngHeader(9, 9).subarray(0, 20)],
    [jpeg(metadata).subarray(0, 5000)],
    [bytesOf('')],
  ])('a broken header has no size (%#)', async (bytes) => expect(await measure(bytes)).toBeNull());

  test('no Exif data changes more than the orientation', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 40, max: 20 }), async (tail) => {
        const { width, height } = await measure(
          jpeg(exif(`MM\0*\0\0\0${Buffer.from(tail).toString('latin1')}`)),
        );
        expect(width * height).toBe(60_000);
      }),
      { seed: 3, numRuns: 500 },
    ));
});

describe('mentions', () => {
  const pictures = ['img/図 1.PNG', 'photo.jpg', 'が.gif'].map((name) => ({ name }));
  const mentioned = async (bytes: Uint8Array, mode = 'auto') =>
    (await pictureMentions(pictures)(bytes, mode, new Pacer())).map(({ name }) => name);

  test('are found in any encoding', async () => {
    expect(await mentioned(bytesOf('［＃絵（img\\図 1.png）入る］<img src="か\u3099.gif">'))).toEqual([
      'img/図 1.PNG',
      'が.gif',
    ]);
    expect(await mentioned(latin1('(\x82\xaa.gif)'))).toEqual(['が.gif']);
    expect(await mentioned(Buffer.from('\ufeffphoto.jpg', 'utf16le'))).toEqual(['photo.jpg']);
  });

  test('are read in the encoding chosen for the text', async () => {
    const withBadByte = Buffer.concat([latin1('\xff\n'), bytesOf('（が.gif）')]);
    expect(await mentioned(withBadByte, 'utf8')).toEqual(['が.gif']);
    expect(await mentioned(withBadByte, 'sjis')).toEqual([]);
  });

  test('are found across the end of a slice', async () => {
    for (let before = 16_374; before <= 16_384; before++) {
      expect(await mentioned(bytesOf(`${' '.repeat(before)}が.gif`))).toEqual(['が.gif']);
    }
  });
});
