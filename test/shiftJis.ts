import { TextDecoder } from 'node:util';

/** From Node's own table, so that the app's decoder is checked against another's work. */
function twoByteCodes(): Map<string, number[]> {
  const decoder = new TextDecoder('shift_jis');
  const codes = new Map<string, number[]>();
  for (let lead = 0x81; lead <= 0xea; lead++) {
    for (let trail = 0x40; trail <= 0xfc; trail++) {
      codes.set(decoder.decode(Uint8Array.of(lead, trail)), [lead, trail]);
    }
  }
  return codes;
}

export function inShiftJis(text: string): Uint8Array {
  const codes = twoByteCodes();
  return Uint8Array.from([...text].flatMap((character) => codes.get(character) ?? character.charCodeAt(0)));
}
