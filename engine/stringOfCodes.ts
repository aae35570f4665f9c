/** An engine's stack holds only so many arguments. */
const ARGUMENTS_AT_ONCE = 4096;

/** The text of some UTF-16 code units. */
export function stringOfCodes(codes: Uint16Array | number[]): string {
  let text = '';
  for (let at = 0; at < codes.length; at += ARGUMENTS_AT_ONCE)
    text += Reflect.apply(String.fromCharCode, null, codes.slice(at, at + ARGUMENTS_AT_ONCE));
  return text;
}
