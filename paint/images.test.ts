import { Pacer } from '../engine/pacing';
import { inspectPicture } from '../engine/source/inspectPicture';
import { startHeadless } from '../scripts/pages/headless';
import { solidPng } from '../test/books';
import { bytesOf } from '../test/sourceFiles';
import { decodePicture } from './images';
import { PictureCache } from './pictureCache';

const FORMAT = { jpeg: 3, webp: 6 };
const latin1 = (text) => Buffer.from(text, 'latin1');
/** One pixel, with a palette and an extension block before it. */
const GIF = latin1(
  'GIF89a\x01\0\x01\0\x80\0\0\0\0\0\xff\xff\xff!\xf9\x04\x01\0\0\0\0,\0\0\0\0\x01\0\x01\0\0\x02\x02D\x01\0;',
);
const BMP = latin1(`BM>\0\0\0\0\0\0\0\x36\0\0\0(\0\0\0\x02\0\0\0\x01\0\0\0\x01\0\x18${'\0'.repeat(33)}`);

let skia;
beforeAll(async () => ({ skia } = await startHeadless()));

const png = () => solidPng(30, 20, [200, 0, 0]);
const encoded = (format, quality = 90) => decodePicture(skia, png()).encodeToBytes(FORMAT[format], quality);
const jpegWithThumbnail = () =>
  Buffer.concat([latin1('\xff\xd8\xff\xe5\0\x06\xff\xd8\xff\xd9'), encoded('jpeg').subarray(2)]);

/** With its pixels as the only chunk. */
function plainWebp(quality, chunk) {
  const full = Buffer.from(encoded('webp', quality));
  const plain = Buffer.concat([full.subarray(0, 12), full.subarray(full.indexOf(chunk))]);
  plain.writeUInt32LE(plain.length - 8, 4);
  return plain;
}

test.each([
  ['PNG', png, 4],
  ['JPEG', jpegWithThumbnail, 0],
  ['GIF', () => GIF, 1],
  ['lossy WebP', () => plainWebp(90, 'VP8 '), 0],
  ['lossless WebP', () => plainWebp(100, 'VP8L'), 0],
  ['WebP with metadata', () => encoded('webp'), 0],
  ['BMP', () => BMP, 0],
])('a %s passes whole or padded, and is refused wherever it is cut', (_name, make, spareBytes) => {
  const bytes = make();
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
  const size = { width: image.width(), height: image.height() };
  expect(inspectPicture(bytes)).toEqual(size);
  expect(inspectPicture(Buffer.concat([bytes, new Uint8Array(50)]))).toEqual(size);
  for (let length = 4; length < bytes.length - spareBytes; length++) {
    expect(inspectPicture(bytes.subarray(0, length))).toMatchObject({ detail: 'cutShort' });
    expect(decodePicture(skia, bytes.subarray(0, length))).toBeNull();
  }
});

test('a picture over the limit, and a file that is none, are told apart', () => {
  const huge = Buffer.from(GIF);
  huge.writeUInt16LE(8000, 6);
  huge.writeUInt16LE(5001, 8);
  expect(inspectPicture(huge)).toMatchObject({ reason: 'pictureTooLarge' });
  expect(inspectPicture(bytesOf('文字'))).toMatchObject({ reason: 'notPicture', detail: undefined });
});

test('the cache decodes a picture once, and frees the one used longest ago', async () => {
  const decode = jest.fn(async () => ({ width: () => 2500, height: () => 2500, dispose: jest.fn() }));
  const cache = new PictureCache(skia, new Pacer(), decode);
  const files = [...'abcde'].map((name) => ({ name, read: async () => png() }));
  await Promise.all([cache.prepare(files.slice(0, 4)), cache.prepare(files.slice(0, 2))]);
  const [oldest, ...kept] = files.slice(0, 4).map((file) => cache.get(file));
  await cache.prepare([files[4]]);
  expect(decode).toHaveBeenCalledTimes(5);
  expect(cache.prepare(files.slice(1))).toBeNull();
  expect([oldest, ...kept].map(({ dispose }) => dispose.mock.calls.length)).toEqual([1, 0, 0, 0]);
});
