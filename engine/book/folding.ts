// Folding writes text so that the spellings which a reader takes for the same are equal.
import { LRUCache } from 'lru-cache';
import { once } from '../once';
import { stringOfCodes } from '../stringOfCodes';
import KANJI_FORMS from './kanjiForms.json';

/** Pairs of a character and what it folds to, beyond what widths, cases and katakana give. */
const SAME_AS = [
  'ぁあ ぃい ぅう ぇえ ぉお っつ ゃや ゅゆ ょよ ゎわ ゕか ゖけ ゐい ゑえ',
  'ㇰく ㇱし ㇲす ㇳと ㇴぬ ㇵは ㇶひ ㇷふ ㇸへ ㇹほ ㇺむ ㇻら ㇼり ㇽる ㇾれ ㇿろ',
  // A keyboard types one of each of these, and a text holds the other.
  '〜~ −- —― ‖∥ ’\' ‘\' “" ”" 〝" 〟"',
  ...KANJI_FORMS.pairs,
];

const KATAKANA = /[ァ-ヶヽヾ]/;
const KATAKANA_SHIFT = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
const KANA = /[ぁ-ゖ]/;
const ORDINARY_KANJI = /[一-鿿]/;
const VARIATION_SELECTOR = /[\ufe00-\ufe0f\u{e0100}-\u{e01ef}]/u;
const VOICING = '\u3099';
/** A spacing mark such as ゛ decomposes into a space and the combining one. */
const SPACE_BEFORE_VOICING = /^ (?=[\u3099\u309a])/;
const LEANS_ON_PREVIOUS = /^[\u0300-\u036f\u3099\u309aゝゞ]$/;

const sameAs = once(
  () => new Map(SAME_AS.flatMap((row) => row.split(' ')).map((pair) => [...pair] as [string, string])),
);
/** For the characters that `foldedUnits` cannot hold. */
const foldedCharacters = new LRUCache<string, string>({ max: 1024 });
/** For each unit met so far that folds to one unit whatever stands before it, that unit. Otherwise 0. */
const foldedUnits = new Uint16Array(0x10000);

function foldLetter(letter: string): string {
  const plain = KATAKANA.test(letter) ? String.fromCharCode(letter.charCodeAt(0) - KATAKANA_SHIFT) : letter;
  return sameAs().get(plain) ?? plain;
}

function foldAlone(character: string): string {
  // Normalising is slow on a phone, and changes none of the thousands of ordinary kanji.
  if (ORDINARY_KANJI.test(character)) return foldLetter(character);
  if (VARIATION_SELECTOR.test(character)) return '';
  const letters = character.normalize('NFKD').replace(SPACE_BEFORE_VOICING, '').toLowerCase();
  return Array.from(letters, foldLetter).join('').normalize('NFC');
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded !== undefined) return folded;
  folded = foldAlone(character);
  const isSimple = character.length === 1 && folded.length === 1 && !LEANS_ON_PREVIOUS.test(folded);
  const isHalf = character >= '\ud800' && character <= '\udfff';
  if (isSimple && !isHalf) foldedUnits[character.charCodeAt(0)] = folded.charCodeAt(0);
  else foldedCharacters.set(character, folded);
  return folded;
}

/** A folded character together with the combining mark or the repeat mark after it. */
function joinMark(previous: string, mark: string): string {
  if (mark !== 'ゝ' && mark !== 'ゞ') return (previous + mark).normalize('NFC');
  if (!KANA.test(previous)) return previous + mark;
  return previous + (mark === 'ゞ' ? (previous + VOICING).normalize('NFC')[0] : previous);
}

interface Folded {
  text: string;
  /** For each of its units, and for its end, the index in the original text. */
  origins: number[];
}

export function fold(original: string): Folded {
  const table = foldedUnits;
  const { length } = original;
  const units: number[] = [];
  const origins: number[] = [];
  let count = 0;
  for (let index = 0; index < length;) {
    const unit = table[original.charCodeAt(index)];
    if (unit !== 0) {
      units[count] = unit;
      origins[count++] = index++;
      continue;
    }
    const character = String.fromCodePoint(original.codePointAt(index)!);
    let folded = foldCharacter(character);
    if (count > 0 && LEANS_ON_PREVIOUS.test(folded)) {
      const joined = joinMark(String.fromCharCode(units[count - 1]), folded);
      units[count - 1] = joined.charCodeAt(0);
      folded = joined.slice(1);
    }
    for (let i = 0; i < folded.length; i++) {
      units[count] = folded.charCodeAt(i);
      origins[count++] = index;
    }
    index += character.length;
  }
  origins[count] = length;
  return { text: stringOfCodes(units), origins };
}

export const foldForSearch = (text: string): string => fold(text).text;
