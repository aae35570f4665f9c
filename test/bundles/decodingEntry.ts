import { chooseCharset, decoderFor } from '../../engine/source/encoding';

function decode(values: number[]) {
  const bytes = Uint8Array.from(values);
  const { encoding, label, firstByte } = chooseCharset(bytes, 'auto');
  return { encoding, text: decoderFor(label).decode(bytes.subarray(firstByte)) };
}

Object.assign(globalThis, { decode });
