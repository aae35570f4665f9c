/** For each typed mark, the combining accent that it stands for and the letters that take it. */
const ACCENTS: [mark: string, accent: string, letters: string][] = [
  ['`', '\u0300', 'aeinouAEINOU'],
  ["'", '\u0301', 'aceilmnorsuyzACEILMNORSUYZ'],
  ['^', '\u0302', 'aceghijosuACEGHIJOSU'],
  ['~', '\u0303', 'aeinouAEINOU'],
  [':', '\u0308', 'aeiouyAEIOU'],
  ['&', '\u030a', 'auAU'],
  ['_', '\u0304', 'aeiouAEIOU'],
  [',', '\u0327', 'cstCST'],
];

/** Letters that Unicode does not compose. */
const OTHERS = 'd/đ h/ħ i/ɨ l/ł o/ø D/Đ L/Ł O/Ø s&ß ae&æ AE&Æ oe&œ OE&Œ';

const LETTERS = new Map<string, string>([
  ...ACCENTS.flatMap(([mark, accent, letters]) =>
    [...letters].map((letter) => [letter + mark, (letter + accent).normalize('NFC')] as const),
  ),
  ...OTHERS.split(' ').map((entry) => [entry.slice(0, -1), entry.slice(-1)] as const),
]);

/** The accented letter typed at `at`, and how many characters it takes. */
export function accentAt(source: string, at: number): { letter: string; length: number } | null {
  for (const length of [3, 2]) {
    const letter = LETTERS.get(source.slice(at, at + length));
    if (letter) return { letter, length };
  }
  return null;
}
