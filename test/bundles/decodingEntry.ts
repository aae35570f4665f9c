import { Pacer } from '../../engine/pacing';
import { decoderFor, detectCharset } from '../../engine/source/encoding';

async function decode(values: number[]) {
  const bytes = Uint8Array.from(values);
  const { encoding, label, firstByte } = await detectCharset(
    async (start, end) => bytes.subarray(start, end),
    'auto',
    new Pacer(),
  );
  return { encoding, text: decoderFor(label).decode(bytes.subarray(firstByte)) };
}

Object.assign(globalThis, { decode });
