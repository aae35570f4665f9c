import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { PROJECT, scratchFolder } from '../folders';
import { runExpo } from './expoCli';

/** All that Expo gives Hermes. Node's and the browser's know Shift_JIS, and would hide a decoder that leans on them. */
class Utf8OnlyDecoder extends TextDecoder {
  constructor(label = 'utf-8', options?: TextDecoderOptions) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

const bundle = join(scratchFolder(), 'decoding.android.js');
const phone: Record<string, any> = { TextDecoder: Utf8OnlyDecoder, TextEncoder, performance };

beforeAll(() => {
  const entry = join(PROJECT, 'test', 'bundles', 'decodingEntry.ts');
  runExpo(
    PROJECT,
    'export:embed',
    '--platform=android',
    '--dev=false',
    `--entry-file=${entry}`,
    `--bundle-output=${bundle}`,
  );
  runInNewContext(readFileSync(bundle, 'utf8'), phone);
});

describe("the decoding code in Metro's Android bundle, with only a UTF-8 TextDecoder", () => {
  test.each([
    ['sjis', [0x93, 0x8c, 0x8b, 0x9e]],
    ['utf8', [0xe6, 0x9d, 0xb1, 0xe4, 0xba, 0xac]],
    ['utf16', [0xff, 0xfe, 0x71, 0x67, 0xac, 0x4e]],
  ])('decodes %s', async (encoding, bytes) => {
    expect(await phone.decode(bytes)).toEqual({ encoding, text: '東京' });
  });

  test("leaves the platform's decoder in place", () => {
    expect(phone.TextDecoder).toBe(Utf8OnlyDecoder);
  });
});
