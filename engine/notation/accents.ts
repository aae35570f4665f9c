import type { Substitute } from './substitutes';

/** For each typed mark, the combining accent that it stands for and the letters that take it. */
const ACCENTS: [mark: string, accent: string, letters: string][] = [
  ['`', '\u0300', 'aeinouAEINOU'],
  ["'", '\u0301', 'aeiouyAEIOUY'],
  ['^', '\u0302', 'aceghijosuACEGHIJOSU'],
  ['~', '\u0303', 'aeinouAEINOU'],
  [':', '\u0308', 'aeiouyAEIOU'],
  ['&', '\u030a', 'auAU'],
  ['_', '\u0304', 'aeiouAEIOU'],
  [',', '\u0327', 'cC'],
];

/** Those that Unicode does not compose, each typed form followed by its character. */
const OTHERS = 'ae&æ AE&Æ oe&œ OE&Œ d/đ h/ħ i/ɨ l/ł o/ø D/Đ L/Ł O/Ø s&ß !@¡ ?@¿';

const LETTERS: ReadonlyMap<string, string> = new Map([
  ...ACCENTS.flatMap(([mark, accent, letters]) =>
    [...letters].map((letter) => [letter + mark, (letter + accent).normalize('NFC')] as const),
  ),
  ...OTHERS.split(' ').map((entry) => [entry.slice(0, -1), entry.slice(-1)] as const),
]);

/** What may be a pair. It leaves out the apostrophe of qu'il, and a comma that ends a word. */
const CANDIDATE = /[ao]e&|[AO]E&|[!?]@|[cC],(?=[A-Za-z])|[A-Za-z][`'^~:&_/](?<![qQ][uU]')/g;
const CANDIDATE_HERE = new RegExp(CANDIDATE.source, 'y');

/** The accented letter typed at `at`. */
export function accentAt(source: string, at: number): Substitute | null {
  CANDIDATE_HERE.lastIndex = at;
  const text = LETTERS.get(CANDIDATE_HERE.exec(source)?.[0] ?? '');
  return text ? { text, end: CANDIDATE_HERE.lastIndex } : null;
}

export const withAccents = (typed: string): string =>
  typed.replace(CANDIDATE, (pair) => LETTERS.get(pair) ?? pair);
