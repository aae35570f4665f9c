import { Pacer } from '../engine/pacing';
import { startHeadless } from '../scripts/pages/headless';
import { solidPng } from '../test/books';
import { bytesOf } from '../test/sourceFiles';
import { decodePicture, inspectPicture } from './images';
import { PictureCache } from './pictureCache';

const FORMAT = { jpeg: 3, webp: 6 };
const latin1 = (text) => Buffer.from(text, 'latin1');
/** One pixel, with a palette and an extension block before it. */
const GIF = latin1(
  'GIF89a\x01\0\x01\0\x80\0\0\0\0\0\xff\xff\xff!\xf9\x04\x01\0\0\0\0,\0\0\0\0\x01\0\x01\0\0\x02\x02D\x01\0;',
);

let skia;
beforeAll(async () => ({ skia } = await startHeadless()));

const png = () => solidPng(30, 20, [200, 0, 0]);
const encoded = (format) => decodePicture(skia, png()).encodeToBytes(FORMAT[format], 90);
const jpegWithThumbnail = () =>
  Buffer.concat([latin1('\xff\xd8\xff\xe5\0\x06\xff\xd8\xff\xd9'), encoded('jpeg').subarray(2)]);

test.each([
  ['PNG', png, 4],
  ['JPEG', jpegWithThumbnail, 0],
  ['GIF', () => GIF, 1],
  ['WebP', () => encoded('webp'), 0],
])('a %s passes whole or padded, and is refused wherever it is cut', (_name, make, spareBytes) => {
  const bytes = make();
  expect(inspectPicture(skia, bytes)).toHaveProperty('width');
  expect(inspectPicture(skia, Buffer.concat([bytes, new Uint8Array(50)]))).toHaveProperty('width');
  for (let length = 4; length < bytes.length - spareBytes; length++) {
    expect(inspectPicture(skia, bytes.subarray(0, length))).toMatchObject({ detail: 'cutShort' });
    expect(decodePicture(skia, bytes.subarray(0, length))).toBeNull();
  }
});

test('a picture over the limit, and a file that is none, are told apart', () => {
  const huge = Buffer.from(GIF);
  huge.writeUInt16LE(8000, 6);
  huge.writeUInt16LE(5001, 8);
  expect(inspectPicture(skia, huge)).toMatchObject({ reason: 'pictureTooLarge' });
  expect(inspectPicture(skia, bytesOf('文字'))).toMatchObject({ reason: 'notPicture', detail: undefined });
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
